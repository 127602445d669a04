import type { SentInvite } from '@carehome/contract/invites';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useMe } from '../../hooks/useAccount';
import { dayKey, formatDay } from '../../services/TimeFormat';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

export function AdminInviteCodeDialog({ invite, onClose }: { invite: SentInvite; onClose: () => void }) {
    const { t } = useTranslation(['admin', 'common']);
    const styles = useStyles();
    const day = formatDay(dayKey(invite.expires_at, useMe().facility.time_zone));
    return (
        <Dialog title={t('invite.codeTitle')} onClose={onClose} persistent>
            <AppText tone="soft">{t('invite.codeMessage', { email: invite.email, day })}</AppText>
            <AppText testID="invite-code" tone="action" selectable center style={styles.code}>
                {invite.code}
            </AppText>
            <AppText variant="caption" tone="soft">
                {t('invite.codeNote')}
            </AppText>
            <Button label={t('common:done')} onPress={onClose} />
        </Dialog>
    );
}

const useStyles = themedStyles(({ colors, type }) => ({
    code: {
        ...type.title,
        letterSpacing: 1,
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: colors.actionWash,
    },
}));
