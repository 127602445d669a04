import { AdminMembersScreen } from '../../../../screens/admin/AdminMembersScreen';

export default function AdminMembersRoute() {
    return <AdminMembersScreen />;
}
