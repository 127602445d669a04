import { DeletionQueueScreen } from '../../../screens/deletion/DeletionQueueScreen';

export default function DeletionQueueRoute() {
    return <DeletionQueueScreen />;
}
