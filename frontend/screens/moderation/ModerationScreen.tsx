import type { QueuedReport } from '@carehome/contract/reports';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/kit/PagedList';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { useReportQueue } from '../../hooks/useReports';
import { ModerationCard } from './ModerationCard';

export function ModerationScreen() {
    const { t } = useTranslation('moderation');
    const queue = useReportQueue();
    const onSameItem = (report: QueuedReport) => queue.items.filter((other) => other.target_id === report.target_id);
    const firstOnEachItem = queue.items.filter((report) => onSameItem(report)[0] === report);

    return (
        <Screen title={t('queue.title')} scroll={false}>
            <PagedList
                list={queue}
                items={firstOnEachItem}
                renderItem={({ item }) => <ModerationCard first={item} reports={onSameItem(item)} />}
                empty={<EmptyState icon={ShieldCheck} title={t('queue.empty')} message={t('queue.emptyHint')} />}
            />
        </Screen>
    );
}
