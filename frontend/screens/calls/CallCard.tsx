import { callEndpoints, callLimits, isJoinable, isOver, joinOpensAt, type Call } from '@carehome/contract/calls';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Badge } from '../../components/kit/Badge';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Cluster } from '../../components/kit/Cluster';
import { ConfirmDialog } from '../../components/kit/Question';
import { useTheme } from '../../contexts/ThemeContext';
import { useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import { useWrite } from '../../hooks/useWrite';
import { deviceZone, formatMoment } from '../../services/text/TimeFormat';
import { space } from '../../styles/scales';
import { CallBigJoin } from './CallBigJoin';
import { atHome } from './CallTime';

interface Props {
    call: Call;
    /** The server's clock. */
    now: number;
    onJoin: (id: string) => void;
}

function CallStateBadge({ call, now }: Omit<Props, 'onJoin'>) {
    const { t } = useTranslation('calls');
    if (call.state === 'cancelled') return <Badge label={t('states.cancelled')} tone="caution" />;
    if (isOver(call, now)) return <Badge label={t('states.ended')} />;
    return call.state === 'live' && <Badge label={t('states.live')} tone="good" />;
}

function CallCancelButton({ call, disabled }: { call: Call; disabled: boolean }) {
    const { t } = useTranslation('calls');
    const [asking, setAsking] = useState(false);
    const cancel = useWrite(callEndpoints.cancel, { invalidates: [callEndpoints.list, callEndpoints.read] });
    return (
        <>
            <Button label={t('cancel.action')} variant="quiet" disabled={disabled} onPress={() => setAsking(true)} />
            {asking && (
                <ConfirmDialog
                    title={t('cancel.title')}
                    message={t('cancel.message')}
                    confirmLabel={t('cancel.action')}
                    cancelLabel={t('cancel.keep')}
                    danger
                    onConfirm={() => cancel.send({ params: { id: call.id } })}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}

export function CallCard({ call, now, onJoin }: Props) {
    const { t } = useTranslation('calls');
    const me = useMe();
    const { online } = useConnection();
    const { residentMode } = useTheme();
    const own = call.created_by === me.id;
    const homeTime = atHome(call.starts_at, me.facility.time_zone);
    const creator = own ? t('fromYou') : t('from', { name: call.creator_name ?? t('relative') });
    const join = { label: t('join'), disabled: !online || !isJoinable(call, now), onPress: () => onJoin(call.id) };

    return (
        <Card testID="call-card">
            <View style={{ gap: space.xs }}>
                <Cluster style={{ justifyContent: 'space-between', alignItems: 'center' }}>
                    <AppText variant="heading">{formatMoment(call.starts_at, deviceZone(), now)}</AppText>
                    <CallStateBadge call={call} now={now} />
                </Cluster>
                {homeTime && <AppText tone="soft">{homeTime}</AppText>}
                <AppText>
                    {residentMode ? creator : `${creator} · ${t('minutes', { count: call.duration_min })}`}
                </AppText>
                {!residentMode && call.invitee_names.length > 0 && (
                    <AppText variant="caption" tone="soft">
                        {t('invited', { names: call.invitee_names.join(', ') })}
                    </AppText>
                )}
            </View>
            {!isOver(call, now) && (
                <View style={{ gap: space.xs }}>
                    {residentMode ? <CallBigJoin {...join} /> : <Button {...join} icon={Video} />}
                    {now < joinOpensAt(call) && (
                        <AppText variant="caption" tone="soft" center>
                            {t('opensBefore', { count: callLimits.opensMinutesBefore })}
                        </AppText>
                    )}
                    {own && <CallCancelButton call={call} disabled={!online} />}
                </View>
            )}
        </Card>
    );
}
