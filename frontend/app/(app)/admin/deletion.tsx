import { DeletionQueueScreen } from '../../../screens/deletion/DeletionQueueScreen';
import { route } from '../../../screens/shell/Route';

export default route(DeletionQueueScreen);
