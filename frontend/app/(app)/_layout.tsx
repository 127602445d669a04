import { SessionGuard } from '../../screens/shell/SessionGuard';
import { ShellStack } from '../../screens/shell/ShellStack';

function SignedIn() {
    return (
        <>
            <ShellStack />
        </>
    );
}

export default function AppLayout() {
    return (
        <SessionGuard allow={['signed_in']}>
            <SignedIn />
        </SessionGuard>
    );
}
