import { useDeletionsLive } from '../../hooks/useDeletion';
import { useDiaryLive } from '../../hooks/useDiary';
import { usePostsLive } from '../../hooks/usePosts';
import { CallRinger } from '../../screens/calls/CallRinger';
import { NotificationNotice } from '../../screens/notifications/NotificationNotice';
import { ClosedBanner } from '../../screens/shell/ClosedBanner';
import { ConnectionBanner } from '../../screens/shell/ConnectionBanner';
import { SessionGuard } from '../../screens/shell/SessionGuard';
import { ShellStack } from '../../screens/shell/ShellStack';

function SignedIn() {
    useDiaryLive();
    usePostsLive();
    useDeletionsLive();
    return (
        <>
            <ConnectionBanner />
            <ClosedBanner />
            <ShellStack />
            <CallRinger />
            <NotificationNotice />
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
