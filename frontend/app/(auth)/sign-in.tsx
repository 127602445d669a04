import { SignInScreen } from '../../screens/auth/SignInScreen';
import { route } from '../../screens/shell/Route';

export default route(SignInScreen);
