import { ConnectionBanner } from '../../components/ConnectionBanner';
import { useDiaryLive } from '../../hooks/useDiary';
import { SessionGuard } from '../../screens/shell/SessionGuard';
import { ShellStack } from '../../screens/shell/ShellStack';

function SignedIn() {
    useDiaryLive();
    return (
        <>
            <ConnectionBanner />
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
