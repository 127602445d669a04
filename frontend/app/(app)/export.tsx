import { DiaryExportScreen } from '../../screens/diary/DiaryExportScreen';
import { route } from '../../screens/shell/Route';

export default route(DiaryExportScreen);
