import { isStaff } from '@carehome/contract/roles';
import { EditorScreen } from '../../screens/diary/editor/EditorScreen';
import { RoleGuard } from '../../screens/shell/RoleGuard';

export default function WriteRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <EditorScreen />
        </RoleGuard>
    );
}
