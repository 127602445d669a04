import { authEndpoints, type Session } from '@carehome/contract/auth';
import { memberEndpoints } from '@carehome/contract/members';
import { tabletEndpoints } from '@carehome/contract/tablets';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useAccount';
import { useWrite } from '../../hooks/useWrite';
import { formatMoment } from '../../services/text/TimeFormat';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Cluster } from '../kit/Cluster';
import { ConfirmButton } from '../kit/Question';

export function SessionCard({ session }: { session: Session }) {
    const { t } = useTranslation('profile');
    const zone = useMe().facility.time_zone;
    const end = useWrite(authEndpoints.endSession, {
        invalidates: [authEndpoints.listSessions, memberEndpoints.listSessions, tabletEndpoints.list],
    });
    const device = session.device_name ?? t('sessions.unnamed');
    return (
        <Card>
            <Cluster>
                <AppText bold>{device}</AppText>
                {session.current && <Badge tone="good" label={t('sessions.current')} />}
            </Cluster>
            <AppText variant="caption" tone="soft">
                {t('sessions.times', {
                    started: formatMoment(session.created_at, zone),
                    used: formatMoment(session.last_used_at, zone),
                })}
            </AppText>
            {!session.current && (
                <ConfirmButton
                    label={t('sessions.end')}
                    accessibilityLabel={t('sessions.endOn', { device })}
                    title={t('sessions.endTitle', { device })}
                    message={t('sessions.endMessage')}
                    onConfirm={() => end.send({ params: { id: session.id } })}
                />
            )}
        </Card>
    );
}
