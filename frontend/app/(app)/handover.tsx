import { isStaff } from '@carehome/contract/roles';
import { RoleGuard } from '../../components/RoleGuard';
import { DiaryHandoverScreen } from '../../screens/diary/DiaryHandoverScreen';

export default function HandoverRoute() {
    return (
        <RoleGuard allow={isStaff}>
            <DiaryHandoverScreen />
        </RoleGuard>
    );
}
