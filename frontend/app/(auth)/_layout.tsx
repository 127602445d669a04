import { SessionGuard } from '../../screens/shell/SessionGuard';
import { ShellStack } from '../../screens/shell/ShellStack';

export default function AuthLayout() {
    return (
        <SessionGuard allow={['signed_out', 'locked']}>
            <ShellStack />
        </SessionGuard>
    );
}
