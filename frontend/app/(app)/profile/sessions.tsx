import { ProfileSessionsScreen } from '../../../screens/profile/ProfileSessionsScreen';
import { route } from '../../../screens/shell/Route';

export default route(ProfileSessionsScreen);
