import { ConnectionBanner } from '../../components/ConnectionBanner';
import { useDiaryLive } from '../../hooks/useDiary';
import { usePostsLive } from '../../hooks/usePosts';
import { CallRinger } from '../../screens/calls/CallRinger';
import { SessionGuard } from '../../screens/shell/SessionGuard';
import { ShellStack } from '../../screens/shell/ShellStack';

function SignedIn() {
    useDiaryLive();
    usePostsLive();
    return (
        <>
            <ConnectionBanner />
            <ShellStack />
            <CallRinger />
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
