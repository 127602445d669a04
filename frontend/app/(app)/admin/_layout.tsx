import { RoleGuard } from '../../../components/RoleGuard';
import { isAdmin } from '../../../constants/tabs';
import { ShellStack } from '../../../screens/shell/ShellStack';

export default function AdminLayout() {
    return (
        <RoleGuard allow={isAdmin}>
            <ShellStack />
        </RoleGuard>
    );
}
