import { AdminMembersScreen } from '../../../../screens/admin/AdminMembersScreen';
import { route } from '../../../../screens/shell/Route';

export default route(AdminMembersScreen);
