import { ConsentScreen } from '../screens/auth/ConsentScreen';
import { SessionGuard } from '../screens/shell/SessionGuard';

export default function ConsentRoute() {
    return (
        <SessionGuard allow={['consenting']}>
            <ConsentScreen />
        </SessionGuard>
    );
}
