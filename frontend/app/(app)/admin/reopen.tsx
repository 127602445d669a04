import { AdminReopenScreen } from '../../../screens/admin/AdminReopenScreen';
import { route } from '../../../screens/shell/Route';

export default route(AdminReopenScreen);
