import { ResidentPickerScreen } from '../../screens/residents/ResidentPickerScreen';

export default function ResidentPickerRoute() {
    return <ResidentPickerScreen />;
}
