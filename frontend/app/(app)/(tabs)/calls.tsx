import { CallsScreen } from '../../../screens/calls/CallsScreen';
import { route } from '../../../screens/shell/Route';

export default route(CallsScreen);
