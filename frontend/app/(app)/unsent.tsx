import { UnsentScreen } from '../../screens/diary/unsent/UnsentScreen';
import { route } from '../../screens/shell/Route';

export default route(UnsentScreen);
