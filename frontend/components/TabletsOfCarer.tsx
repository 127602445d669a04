import { useTranslation } from 'react-i18next';
import { useTablets } from '../hooks/useTablets';
import { useWholeList } from '../hooks/useWholeList';
import { Banner } from './Banner';
import { ErrorBanner } from './ErrorBanner';
import { TabletCard } from './TabletCard';

/** For an admin who is about to remove a member, who might still hold one of these tablets. */
export function TabletsOfCarer({ memberId }: { memberId: string }) {
    const { t } = useTranslation('tablets');
    const { items, error, refresh } = useWholeList(useTablets(memberId));
    return (
        <>
            <ErrorBanner error={error} onRetry={refresh} />
            {items.length > 0 && <Banner tone="caution" message={t('list.ofCarer')} />}
            {items.map((tablet) => (
                <TabletCard key={tablet.id} tablet={tablet} />
            ))}
        </>
    );
}
