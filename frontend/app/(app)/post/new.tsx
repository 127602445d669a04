import { isStaff } from '@carehome/contract/roles';
import { IntranetEditorScreen } from '../../../screens/intranet/IntranetEditorScreen';
import { route } from '../../../screens/shell/Route';

export default route(IntranetEditorScreen, isStaff);
