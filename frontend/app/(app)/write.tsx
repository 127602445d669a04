import { isStaff } from '@carehome/contract/roles';
import { EditorScreen } from '../../screens/diary/editor/EditorScreen';
import { route } from '../../screens/shell/Route';

export default route(EditorScreen, isStaff);
