import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/kit/Row';
import { useDeletionQueue, useHomeDay } from '../../hooks/useDeletion';

/** Leads to the deletion requests, and says when the next one is due. */
export function AdminDeletionRow() {
    const { t } = useTranslation('deletion');
    const day = useHomeDay();
    const { items, hasMore } = useDeletionQueue('pending');
    const [next] = items;
    const waiting = hasMore ? 'queue.waitingOver' : 'queue.waiting';
    return (
        <Row
            icon={Trash2}
            tone={next && 'caution'}
            label={t('queue.title')}
            detail={next ? t(waiting, { count: items.length, due: day(next.due_at) }) : t('queue.detail')}
            onPress={() => router.push('/admin/deletion')}
        />
    );
}
