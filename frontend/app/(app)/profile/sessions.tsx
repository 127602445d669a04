import { ProfileSessionsScreen } from '../../../screens/profile/ProfileSessionsScreen';

export default function ProfileSessionsRoute() {
    return <ProfileSessionsScreen />;
}
