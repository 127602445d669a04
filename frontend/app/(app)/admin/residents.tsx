import { AdminResidentsScreen } from '../../../screens/admin/AdminResidentsScreen';

export default function AdminResidentsRoute() {
    return <AdminResidentsScreen />;
}
