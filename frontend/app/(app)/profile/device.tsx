import { isStaff } from '@carehome/contract/roles';
import { SharedDeviceScreen } from '../../../screens/device/SharedDeviceScreen';
import { route } from '../../../screens/shell/Route';

export default route(SharedDeviceScreen, isStaff);
