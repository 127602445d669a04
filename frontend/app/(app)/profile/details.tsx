import { ProfileDetailsScreen } from '../../../screens/profile/ProfileDetailsScreen';
import { route } from '../../../screens/shell/Route';

export default route(ProfileDetailsScreen);
