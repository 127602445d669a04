import { isAdmin } from '../../../constants/tabs';
import { RoleGuard } from '../../../screens/shell/RoleGuard';
import { ShellStack } from '../../../screens/shell/ShellStack';

export default function AdminLayout() {
    return (
        <RoleGuard allow={isAdmin}>
            <ShellStack />
        </RoleGuard>
    );
}
