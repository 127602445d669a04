import { isStaff } from '@carehome/contract/roles';
import { DiaryHandoverScreen } from '../../screens/diary/DiaryHandoverScreen';
import { RoleGuard } from '../../screens/shell/RoleGuard';

export default function HandoverRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <DiaryHandoverScreen />
        </RoleGuard>
    );
}
