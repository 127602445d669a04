import { AdminMemberScreen } from '../../../../screens/admin/AdminMemberScreen';
import { route } from '../../../../screens/shell/Route';

export default route(AdminMemberScreen);
