import { LockScreen } from '../../screens/device/LockScreen';
import { route } from '../../screens/shell/Route';

export default route(LockScreen);
