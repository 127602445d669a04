import { isStaff } from '@carehome/contract/roles';
import { IntranetPostScreen } from '../../../../screens/intranet/IntranetPostScreen';
import { route } from '../../../../screens/shell/Route';

export default route(IntranetPostScreen, isStaff);
