import type { Invite } from '@carehome/contract/invites';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { useMoment } from '../../hooks/useClock';
import { useResidents } from '../../hooks/useResidents';
import { residentNames } from '../../services/text/ResidentText';

export type InviteTerms = Pick<Invite, 'role' | 'resident_ids' | 'health_notes' | 'access_ends_at'>;

/** What an invite gives its holder, in one line. */
export function useInviteTerms(): (terms: InviteTerms) => string {
    const { t } = useTranslation(['admin', 'common']);
    const { residents } = useResidents();
    const moment = useMoment();
    return ({ role, resident_ids, health_notes, access_ends_at }) =>
        [
            t(`common:roles.${role}`),
            residentNames(residents, resident_ids),
            !health_notes && t('log.healthWithheld'),
            access_ends_at && t('end.short', { when: moment(access_ends_at) }),
        ]
            .filter(Boolean)
            .join(' · ');
}

export function AdminInviteSummary({ invite }: { invite: Invite }) {
    const terms = useInviteTerms()(invite);
    return (
        <View>
            <AppText bold>{invite.email}</AppText>
            <AppText variant="caption" tone="soft">
                {invite.display_name ? `${invite.display_name} · ${terms}` : terms}
            </AppText>
        </View>
    );
}
