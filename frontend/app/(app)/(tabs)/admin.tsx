import { AdminScreen } from '../../../screens/admin/AdminScreen';
import { route } from '../../../screens/shell/Route';

export default route(AdminScreen);
