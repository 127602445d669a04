import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/useConnection';
import { useDeletionRequest, useHomeDay, useOwnDeletion } from '../../hooks/useDeletion';
import { Banner, ErrorBanner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { ConfirmDialog } from '../kit/Question';

/** The state of the member's own request, and the button that makes one. It works before consent too. */
export function DeletionRequestPanel({ variant }: { variant: 'danger' | 'quiet' }) {
    const { t } = useTranslation('deletion');
    const { online } = useConnection();
    const day = useHomeDay();
    const { items, error, refresh } = useOwnDeletion();
    const request = useDeletionRequest();
    const [asking, setAsking] = useState(false);
    const [latest] = items;
    return (
        <>
            <ErrorBanner error={error} onRetry={refresh} />
            {latest?.state === 'rejected' && latest.handled_at && latest.reason && (
                <Banner
                    tone="caution"
                    title={t('own.rejectedTitle')}
                    message={t('own.rejected', { day: day(latest.handled_at), reason: latest.reason })}
                />
            )}
            {latest?.state === 'pending' ? (
                <Banner
                    icon={Clock}
                    title={t('own.pendingTitle')}
                    message={t('own.pending', { asked: day(latest.requested_at), due: day(latest.due_at) })}
                />
            ) : (
                <Button label={t('own.ask')} variant={variant} disabled={!online} onPress={() => setAsking(true)} />
            )}
            {asking && (
                <ConfirmDialog
                    title={t('own.askTitle')}
                    message={t('own.askMessage')}
                    confirmLabel={t('own.send')}
                    danger
                    onConfirm={() => request.send({ body: {} })}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
