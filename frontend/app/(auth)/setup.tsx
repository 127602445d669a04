import { SetupScreen } from '../../screens/auth/SetupScreen';
import { route } from '../../screens/shell/Route';

export default route(SetupScreen);
