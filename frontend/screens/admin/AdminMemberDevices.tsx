import { memberEndpoints } from '@carehome/contract/members';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { ErrorBanner } from '../../components/kit/Banner';
import { LoadingState } from '../../components/kit/ScreenState';
import { SessionCard } from '../../components/people/SessionCard';
import { useList, useWholeList } from '../../hooks/useList';

export function AdminMemberDevices({ memberId }: { memberId: string }) {
    const { t } = useTranslation('admin');
    const sessions = useList(memberEndpoints.listSessions, { params: { id: memberId } }, { fresh: true });
    const { items, loading, error, refresh } = useWholeList(sessions);
    return (
        <>
            <AppText variant="heading">{t('devices.title')}</AppText>
            {loading && <LoadingState />}
            {!loading && !error && (
                <AppText tone="soft">{t(items.length > 0 ? 'devices.hint' : 'devices.none')}</AppText>
            )}
            {items.map((session) => (
                <SessionCard key={session.id} session={session} />
            ))}
            <ErrorBanner error={error} onRetry={refresh} />
        </>
    );
}
