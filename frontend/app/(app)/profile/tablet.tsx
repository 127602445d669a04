import { isStaff } from '@carehome/contract/roles';
import { RoleGuard } from '../../../screens/shell/RoleGuard';
import { TabletCodeScreen } from '../../../screens/tablets/TabletCodeScreen';

export default function TabletCodeRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <TabletCodeScreen />
        </RoleGuard>
    );
}
