import { isStaff } from '@carehome/contract/roles';
import { useLocalSearchParams } from 'expo-router';
import { RoleGuard } from '../../../../components/RoleGuard';
import { DiaryVersionsScreen } from '../../../../screens/diary/DiaryVersionsScreen';

export default function VersionsRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
        <RoleGuard allow={isStaff}>
            <DiaryVersionsScreen id={id} />
        </RoleGuard>
    );
}
