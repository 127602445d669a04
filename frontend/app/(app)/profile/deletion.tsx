import { DeletionOwnScreen } from '../../../screens/deletion/DeletionOwnScreen';
import { route } from '../../../screens/shell/Route';

export default route(DeletionOwnScreen);
