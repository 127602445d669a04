import { isStaff } from '@carehome/contract/roles';
import { SharedDeviceScreen } from '../../../screens/device/SharedDeviceScreen';
import { RoleGuard } from '../../../screens/shell/RoleGuard';

export default function SharedDeviceRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <SharedDeviceScreen />
        </RoleGuard>
    );
}
