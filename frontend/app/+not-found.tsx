import { NotFoundScreen } from '../screens/shell/NotFoundScreen';
import { route } from '../screens/shell/Route';

export default route(NotFoundScreen);
