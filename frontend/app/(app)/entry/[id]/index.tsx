import { DiaryEntryScreen } from '../../../../screens/diary/DiaryEntryScreen';
import { route } from '../../../../screens/shell/Route';

export default route(DiaryEntryScreen);
