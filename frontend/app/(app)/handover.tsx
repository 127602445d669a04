import { isStaff } from '@carehome/contract/roles';
import { DiaryHandoverScreen } from '../../screens/diary/DiaryHandoverScreen';
import { route } from '../../screens/shell/Route';

export default route(DiaryHandoverScreen, isStaff);
