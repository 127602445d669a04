import { AdminLogScreen } from '../../../screens/admin/AdminLogScreen';
import { route } from '../../../screens/shell/Route';

export default route(AdminLogScreen);
