import { isAdmin } from '../../../../constants/tabs';
import { DiaryReadersScreen } from '../../../../screens/diary/DiaryReadersScreen';
import { route } from '../../../../screens/shell/Route';

export default route(DiaryReadersScreen, isAdmin);
