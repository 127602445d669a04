import type { SentInvite } from '@carehome/contract/invites';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { CodeToCopy } from '../../components/kit/CodeToCopy';
import { Dialog } from '../../components/kit/Dialog';
import { useMe } from '../../hooks/useAccount';
import { dayKey, formatDay } from '../../services/text/TimeFormat';

export function AdminInviteCodeDialog({ invite, onClose }: { invite: SentInvite; onClose: () => void }) {
    const { t } = useTranslation(['admin', 'common']);
    const day = formatDay(dayKey(invite.expires_at, useMe().facility.time_zone));
    return (
        <Dialog title={t('invite.codeTitle')} onClose={onClose} persistent>
            <AppText tone="soft">{t('invite.codeMessage', { email: invite.email, day })}</AppText>
            <CodeToCopy testID="invite-code" code={invite.code} />
            <AppText variant="caption" tone="soft">
                {invite.mail && `${t(`invite.mail.${invite.mail}`)} `}
                {t('invite.codeNote')}
            </AppText>
            <Button label={t('common:done')} onPress={onClose} />
        </Dialog>
    );
}
