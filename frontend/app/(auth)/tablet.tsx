import { SignInTabletScreen } from '../../screens/auth/SignInTabletScreen';
import { route } from '../../screens/shell/Route';

export default route(SignInTabletScreen);
