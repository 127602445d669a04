import { SessionGuard } from '../screens/shell/SessionGuard';

export default function StartRoute() {
    return <SessionGuard allow={[]} />;
}
