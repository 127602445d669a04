import { inviteEndpoints, type Invite, type SentInvite } from '@carehome/contract/invites';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/kit/Badge';
import { ErrorBanner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Cluster } from '../../components/kit/Cluster';
import { PagedList } from '../../components/kit/PagedList';
import { ConfirmButton } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { useAccount, useMe } from '../../hooks/useAccount';
import { useAttempt } from '../../hooks/useAttempt';
import { useConnection } from '../../hooks/useConnection';
import { useList } from '../../hooks/useList';
import { useWrite } from '../../hooks/useWrite';
import { inBackground } from '../../services/runtime/Background';
import { dayKey, formatDay } from '../../services/text/TimeFormat';
import { AdminInviteAction } from './AdminInviteAction';
import { AdminInviteCodeDialog } from './AdminInviteCodeDialog';
import { AdminInviteSummary } from './AdminInviteSummary';

const MAIL_CHECK_MS = 5000;
const MAIL_TONES = { sent: 'good', waiting: 'caution', failed: 'alert' } as const;

const refreshes = { invalidates: [inviteEndpoints.list] };

function InviteCard({ invite, onResent }: { invite: Invite; onResent: (invite: SentInvite) => void }) {
    const { t } = useTranslation('admin');
    const zone = useMe().facility.time_zone;
    const expired = Date.parse(invite.expires_at) <= useAccount().serverNow();
    const { online } = useConnection();
    const { id, email } = invite;
    const resend = useWrite(inviteEndpoints.resend, refreshes);
    const revoke = useWrite(inviteEndpoints.revoke, refreshes);
    const resending = useAttempt(async () => onResent(await resend.send({ params: { id } })));
    return (
        <Card>
            <AdminInviteSummary invite={invite} />
            <Cluster>
                <Badge
                    tone={expired ? 'caution' : 'neutral'}
                    label={t(expired ? 'invites.expired' : 'invites.until', {
                        day: formatDay(dayKey(invite.expires_at, zone)),
                    })}
                />
                {invite.mail && <Badge tone={MAIL_TONES[invite.mail]} label={t(`invites.mail.${invite.mail}`)} />}
            </Cluster>
            <ErrorBanner error={resending.error} />
            <Cluster>
                <Button
                    label={t('invites.resend')}
                    accessibilityLabel={t('invites.resendTo', { email })}
                    variant="secondary"
                    compact
                    busy={resending.busy}
                    disabled={!online}
                    onPress={resending.run}
                />
                <ConfirmButton
                    label={t('invites.revoke')}
                    accessibilityLabel={t('invites.revokeFor', { email })}
                    variant="quiet"
                    title={t('invites.revokeTitle')}
                    message={t('invites.revokeMessage', { email })}
                    onConfirm={() => revoke.send({ params: { id } })}
                />
            </Cluster>
        </Card>
    );
}

export function AdminInvitesScreen() {
    const { t } = useTranslation('admin');
    const list = useList(inviteEndpoints.list, { query: {} }, { persist: true, fresh: true });
    const account = useAccount();
    const [resent, setResent] = useState<SentInvite | null>(null);

    // No event tells that a mail has gone out.
    const waiting = list.items.some(({ mail }) => mail === 'waiting');
    useEffect(() => {
        if (!waiting) return;
        const timer = setInterval(() => inBackground(account.invalidate(inviteEndpoints.list)), MAIL_CHECK_MS);
        return () => clearInterval(timer);
    }, [account, waiting]);

    return (
        <Screen title={t('invites.title')} scroll={false} floating={<AdminInviteAction />}>
            <PagedList
                list={list}
                empty={<EmptyState icon={Mail} title={t('invites.none')} message={t('invites.noneMessage')} />}
                renderItem={({ item }) => <InviteCard invite={item} onResent={setResent} />}
            />
            {resent && <AdminInviteCodeDialog invite={resent} onClose={() => setResent(null)} />}
        </Screen>
    );
}
