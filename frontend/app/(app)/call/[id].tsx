import { CallScreen } from '../../../screens/calls/CallScreen';
import { route } from '../../../screens/shell/Route';

export default route(CallScreen);
