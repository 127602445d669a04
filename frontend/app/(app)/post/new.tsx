import { isStaff } from '@carehome/contract/roles';
import { RoleGuard } from '../../../components/RoleGuard';
import { IntranetEditorScreen } from '../../../screens/intranet/IntranetEditorScreen';

export default function NewPostRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <IntranetEditorScreen />
        </RoleGuard>
    );
}
