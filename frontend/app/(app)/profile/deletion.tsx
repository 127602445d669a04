import { DeletionOwnScreen } from '../../../screens/deletion/DeletionOwnScreen';

export default function DeletionOwnRoute() {
    return <DeletionOwnScreen />;
}
