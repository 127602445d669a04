import { ProfileScreen } from '../../../screens/profile/ProfileScreen';
import { route } from '../../../screens/shell/Route';

export default route(ProfileScreen);
