import { mayContribute } from '@carehome/contract/roles';
import { CallFormScreen } from '../../../screens/calls/CallFormScreen';
import { route } from '../../../screens/shell/Route';

export default route(CallFormScreen, mayContribute);
