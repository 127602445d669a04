import { isStaff } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { RoleGuard } from '../../../../components/RoleGuard';
import { IntranetPostScreen } from '../../../../screens/intranet/IntranetPostScreen';

export default function PostRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <RoleGuard allow={isStaff}>
            <IntranetPostScreen id={id} />
        </RoleGuard>
    );
}
