import type { DeletionRequest } from '@carehome/contract/deletion';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Badge } from '../../components/kit/Badge';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Cluster } from '../../components/kit/Cluster';
import { ReasonDialog } from '../../components/kit/Question';
import { useAccount } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useDeletionDecision, useHomeDay } from '../../hooks/useDeletion';
import { DeletionEraseDialog } from './DeletionEraseDialog';

function DeletionBadge({ request: { state, due_at, handled_at } }: { request: DeletionRequest }) {
    const { t } = useTranslation('deletion');
    const account = useAccount();
    const day = useHomeDay()(handled_at ?? due_at);
    if (state !== 'pending') {
        return <Badge tone={state === 'done' ? 'good' : 'neutral'} label={t(`queue.handled.${state}`, { day })} />;
    }
    const overdue = account.serverNow() > Date.parse(due_at);
    if (overdue) return <Badge tone="alert" icon={TriangleAlert} label={t('queue.overdue', { day })} />;
    return <Badge tone="caution" icon={Clock} label={t('queue.due', { day })} />;
}

function DeletionActions({ request }: { request: DeletionRequest }) {
    const { t } = useTranslation('deletion');
    const { online } = useConnection();
    const decision = useDeletionDecision();
    const [asking, setAsking] = useState<'erase' | 'reject' | null>(null);
    const { id, member_name: name } = request;
    const action = (verb: 'erase' | 'reject') => ({
        label: t(`queue.${verb}`),
        accessibilityLabel: t(`queue.${verb}Of`, { name }),
        disabled: !online,
        onPress: () => setAsking(verb),
    });
    return (
        <Cluster>
            <Button variant="danger" compact {...action('erase')} />
            <Button variant="secondary" compact {...action('reject')} />
            {asking === 'erase' && <DeletionEraseDialog request={request} onClose={() => setAsking(null)} />}
            {asking === 'reject' && (
                <ReasonDialog
                    title={t('reject.title', { name })}
                    message={t('reject.message')}
                    label={t('reject.label')}
                    confirmLabel={t('reject.confirm')}
                    onConfirm={(reason) => decision.send({ params: { id }, body: { state: 'rejected', reason } })}
                    onClose={() => setAsking(null)}
                />
            )}
        </Cluster>
    );
}

export function DeletionCard({ request }: { request: DeletionRequest }) {
    const { t } = useTranslation(['deletion', 'common']);
    const day = useHomeDay();
    const { member_name, member_role, member_email, requested_at, reason, state } = request;
    const who = [t(`common:roles.${member_role}`), member_email].filter(Boolean).join(' · ');
    return (
        <Card>
            <Cluster>
                <AppText variant="heading">{member_name}</AppText>
                <DeletionBadge request={request} />
            </Cluster>
            <AppText variant="caption" tone="soft">
                {`${who}\n${t('queue.asked', { day: day(requested_at) })}`}
            </AppText>
            {reason && <AppText>{t('queue.reason', { reason })}</AppText>}
            {state === 'pending' && <DeletionActions request={request} />}
        </Card>
    );
}
