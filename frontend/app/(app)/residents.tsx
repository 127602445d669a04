import { ResidentPickerScreen } from '../../screens/residents/ResidentPickerScreen';
import { route } from '../../screens/shell/Route';

export default route(ResidentPickerScreen);
