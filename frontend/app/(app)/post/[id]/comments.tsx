import { isStaff } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { RoleGuard } from '../../../../components/RoleGuard';
import { IntranetCommentsScreen } from '../../../../screens/intranet/IntranetCommentsScreen';

export default function CommentsRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <RoleGuard allow={isStaff}>
            <IntranetCommentsScreen id={id} />
        </RoleGuard>
    );
}
