import { AdminInvitesScreen } from '../../../screens/admin/AdminInvitesScreen';
import { route } from '../../../screens/shell/Route';

export default route(AdminInvitesScreen);
