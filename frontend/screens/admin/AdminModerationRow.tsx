import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/kit/Row';
import { useReportQueue } from '../../hooks/useReports';

/** Leads to the moderation queue, and says how much waits there. */
export function AdminModerationRow() {
    const { t } = useTranslation('moderation');
    const { items, hasMore } = useReportQueue();
    const count = items.length;
    const waiting = hasMore ? t('queue.waitingOver', { count }) : t('queue.waiting', { count });
    return (
        <Row
            icon={Flag}
            tone={count > 0 ? 'caution' : undefined}
            label={t('queue.title')}
            detail={count > 0 ? waiting : t('queue.detail')}
            onPress={() => router.push('/admin/moderation')}
        />
    );
}
