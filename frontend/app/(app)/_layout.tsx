import { OverlayContext } from '../../components/kit/Screen';
import { useDeletionsLive } from '../../hooks/useDeletion';
import { useDiaryLive } from '../../hooks/useDiary';
import { useNotificationsLive } from '../../hooks/useNotifications';
import { usePostsLive } from '../../hooks/usePosts';
import { CallRinger } from '../../screens/calls/CallRinger';
import { NotificationNotice } from '../../screens/notifications/NotificationNotice';
import { ClosedBanner } from '../../screens/shell/ClosedBanner';
import { ConnectionBanner } from '../../screens/shell/ConnectionBanner';
import { SessionGuard } from '../../screens/shell/SessionGuard';
import { ShellStack } from '../../screens/shell/ShellStack';

const notices = <NotificationNotice />;

function SignedIn() {
    useDiaryLive();
    usePostsLive();
    useDeletionsLive();
    useNotificationsLive();
    return (
        <>
            <ConnectionBanner />
            <ClosedBanner />
            <OverlayContext value={notices}>
                <ShellStack />
            </OverlayContext>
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
