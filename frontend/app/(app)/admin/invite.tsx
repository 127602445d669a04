import { AdminInviteScreen } from '../../../screens/admin/AdminInviteScreen';
import { route } from '../../../screens/shell/Route';

export default route(AdminInviteScreen);
