import { SetupScreen } from '../../screens/auth/SetupScreen';

export default function SetupRoute() {
    return <SetupScreen />;
}
