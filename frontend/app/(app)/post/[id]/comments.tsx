import { isStaff } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { IntranetCommentsScreen } from '../../../../screens/intranet/IntranetCommentsScreen';
import { RoleGuard } from '../../../../screens/shell/RoleGuard';

export default function CommentsRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <RoleGuard allow={isStaff}>
            <IntranetCommentsScreen id={id} />
        </RoleGuard>
    );
}
