import { AdminLogScreen } from '../../../screens/admin/AdminLogScreen';

export default function AdminLogRoute() {
    return <AdminLogScreen />;
}
