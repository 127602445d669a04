import { isStaff } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { DiaryVersionsScreen } from '../../../../screens/diary/DiaryVersionsScreen';
import { RoleGuard } from '../../../../screens/shell/RoleGuard';

export default function VersionsRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <RoleGuard allow={isStaff}>
            <DiaryVersionsScreen id={id} />
        </RoleGuard>
    );
}
