import { isStaff } from '@carehome/contract/roles';
import { RoleGuard } from '../../components/RoleGuard';
import { EditorScreen } from '../../screens/editor/EditorScreen';

export default function WriteRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <EditorScreen />
        </RoleGuard>
    );
}
