import { AdminResidentsScreen } from '../../../screens/admin/AdminResidentsScreen';
import { route } from '../../../screens/shell/Route';

export default route(AdminResidentsScreen);
