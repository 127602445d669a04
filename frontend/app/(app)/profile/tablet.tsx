import { isStaff } from '@carehome/contract/roles';
import { route } from '../../../screens/shell/Route';
import { TabletCodeScreen } from '../../../screens/tablets/TabletCodeScreen';

export default route(TabletCodeScreen, isStaff);
