import { NotificationSettingsScreen } from '../../../screens/notifications/NotificationSettingsScreen';
import { route } from '../../../screens/shell/Route';

export default route(NotificationSettingsScreen);
