import { isStaff } from '@carehome/contract/roles';
import { IntranetCommentsScreen } from '../../../../screens/intranet/IntranetCommentsScreen';
import { route } from '../../../../screens/shell/Route';

export default route(IntranetCommentsScreen, isStaff);
