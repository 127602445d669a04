import { mayContribute } from '@carehome/contract/roles';
import { MessageRecorderScreen } from '../../../screens/messages/MessageRecorderScreen';
import { route } from '../../../screens/shell/Route';

export default route(MessageRecorderScreen, mayContribute);
