import { AdminInviteScreen } from '../../../screens/admin/AdminInviteScreen';

export default function AdminInviteRoute() {
    return <AdminInviteScreen />;
}
