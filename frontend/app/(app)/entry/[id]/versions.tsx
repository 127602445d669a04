import { isStaff } from '@carehome/contract/roles';
import { DiaryVersionsScreen } from '../../../../screens/diary/DiaryVersionsScreen';
import { route } from '../../../../screens/shell/Route';

export default route(DiaryVersionsScreen, isStaff);
