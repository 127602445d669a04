import { route } from '../../../screens/shell/Route';
import { TabletListScreen } from '../../../screens/tablets/TabletListScreen';

export default route(TabletListScreen);
