import { IntranetScreen } from '../../../screens/intranet/IntranetScreen';
import { route } from '../../../screens/shell/Route';

export default route(IntranetScreen);
