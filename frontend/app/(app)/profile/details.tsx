import { ProfileDetailsScreen } from '../../../screens/profile/ProfileDetailsScreen';

export default function ProfileDetailsRoute() {
    return <ProfileDetailsScreen />;
}
