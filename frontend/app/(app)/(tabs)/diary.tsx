import { DiaryScreen } from '../../../screens/diary/DiaryScreen';
import { route } from '../../../screens/shell/Route';

export default route(DiaryScreen);
