import { isStaff } from '@carehome/contract/roles';
import { IntranetEditorScreen } from '../../../screens/intranet/IntranetEditorScreen';
import { RoleGuard } from '../../../screens/shell/RoleGuard';

export default function NewPostRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <IntranetEditorScreen />
        </RoleGuard>
    );
}
