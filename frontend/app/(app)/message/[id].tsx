import { MessageScreen } from '../../../screens/messages/MessageScreen';
import { route } from '../../../screens/shell/Route';

export default route(MessageScreen);
