import { isStaff } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { IntranetPostScreen } from '../../../../screens/intranet/IntranetPostScreen';
import { RoleGuard } from '../../../../screens/shell/RoleGuard';

export default function PostRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <RoleGuard allow={isStaff}>
            <IntranetPostScreen id={id} />
        </RoleGuard>
    );
}
