import { isStaff } from '@carehome/contract/roles';
import { RoleGuard } from '../../../components/RoleGuard';
import { SharedDeviceScreen } from '../../../screens/device/SharedDeviceScreen';

export default function SharedDeviceRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <SharedDeviceScreen />
        </RoleGuard>
    );
}
