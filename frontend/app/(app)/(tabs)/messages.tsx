import { MessagesScreen } from '../../../screens/messages/MessagesScreen';
import { route } from '../../../screens/shell/Route';

export default route(MessagesScreen);
