import { AdminInvitesScreen } from '../../../screens/admin/AdminInvitesScreen';

export default function AdminInvitesRoute() {
    return <AdminInvitesScreen />;
}
