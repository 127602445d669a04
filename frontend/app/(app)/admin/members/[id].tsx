import { useLocalSearchParams } from 'expo-router';
import { AdminMemberScreen } from '../../../../screens/admin/AdminMemberScreen';

export default function AdminMemberRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <AdminMemberScreen id={id} />;
}
