import { LockScreen } from '../../screens/device/LockScreen';

export default function UnlockRoute() {
    return <LockScreen />;
}
