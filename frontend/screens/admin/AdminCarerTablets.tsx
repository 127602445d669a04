import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/kit/Banner';
import { TabletCard } from '../../components/tablets/TabletCard';
import { useWholeList } from '../../hooks/useList';
import { useTablets } from '../../hooks/useTablets';

/** For an admin who is about to remove a member, who might still hold one of these tablets. */
export function AdminCarerTablets({ memberId }: { memberId: string }) {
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
