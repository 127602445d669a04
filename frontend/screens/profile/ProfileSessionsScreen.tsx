import { authEndpoints, type Session } from '@carehome/contract/auth';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/kit/AppText';
import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { Cluster } from '../../components/kit/Cluster';
import { PagedList } from '../../components/kit/PagedList';
import { ConfirmButton } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { useMe } from '../../hooks/useAccount';
import { useList } from '../../hooks/useList';
import { useWrite } from '../../hooks/useWrite';
import { formatMoment } from '../../services/text/TimeFormat';

function SessionCard({ session }: { session: Session }) {
    const { t } = useTranslation('profile');
    const zone = useMe().facility.time_zone;
    const end = useWrite(authEndpoints.endSession, { invalidates: [authEndpoints.listSessions] });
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

export function ProfileSessionsScreen() {
    const { t } = useTranslation('profile');
    const list = useList(authEndpoints.listSessions, { query: {} }, { persist: false });
    return (
        <Screen title={t('sessions.title')} scroll={false}>
            <PagedList
                list={list}
                header={<AppText tone="soft">{t('sessions.intro')}</AppText>}
                empty={<EmptyState icon={MonitorSmartphone} title={t('sessions.none')} />}
                renderItem={({ item }) => <SessionCard session={item} />}
            />
        </Screen>
    );
}
