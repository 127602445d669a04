import { ModerationScreen } from '../../../screens/moderation/ModerationScreen';
import { route } from '../../../screens/shell/Route';

export default route(ModerationScreen);
