import type { Call } from '@carehome/contract/calls';
import { useKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { LeaveGuard } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import { CallSession, type CallView } from '../../services/calls/CallSession';
import { inBackground } from '../../services/runtime/Background';
import { goBack } from '../../services/runtime/Navigation';
import { useCallStore } from '../../store/callStore';
import { space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { CallControls } from './CallControls';
import { CallDeviceBanner, CallDeviceHelp } from './CallDeviceHelp';
import { CallStage } from './CallStage';

interface Props {
    id: string;
    call: Call | undefined;
}

function CallInProgress({ call, session, view }: { call: Call | undefined; session: CallSession; view: CallView }) {
    const { t } = useTranslation('calls');
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const { phase, own, others, hadCompany } = view;
    const unreachable = others.filter(({ status }) => status === 'failed').map(({ name }) => name);

    function summary() {
        if (phase !== 'joined') return t('room.joining');
        if (others.length > 0) return t('room.present', { count: others.length + 1 });
        return t(hadCompany ? 'room.alone' : 'room.waiting');
    }

    return (
        <View style={[styles.room, { paddingBottom: bottom + space.sm }]}>
            <View style={styles.header}>
                <AppText variant="title" numberOfLines={1}>
                    {call?.resident_name ?? t('room.title')}
                </AppText>
                <AppText variant="caption" tone="soft" aria-live="polite">
                    {summary()}
                </AppText>
            </View>
            {view.reconnecting && <Banner tone="caution" message={t('room.reconnecting')} />}
            {unreachable.length > 0 && (
                <Banner tone="alert" message={t('room.unreachable', { names: unreachable.join(', ') })} />
            )}
            {phase !== 'preparing' && <CallDeviceBanner problems={own.problems} />}
            <CallStage own={own} others={others} />
            <CallControls devices={session.devices} own={own} />
            <LeaveGuard
                when={phase === 'joined' && !hadCompany && call?.at_once === false}
                question={{
                    title: t('room.lastTitle'),
                    message: t('room.lastMessage'),
                    confirmLabel: t('room.end'),
                    cancelLabel: t('room.stay'),
                }}
            />
        </View>
    );
}

/** The member is in the call for as long as this is in view, so that no camera runs behind another screen. */
export function CallRoom({ id, call }: Props) {
    const { t } = useTranslation(['calls', 'common']);
    const [session] = useState(() => new CallSession(id));
    const view = useStore(session.view);
    useFocusEffect(
        useCallback(() => {
            inBackground(session.start());
            return () => {
                session.close();
                useCallStore.setState(({ joinedId }) => ({ joinedId: joinedId === id ? null : joinedId }));
            };
        }, [session, id]),
    );

    if (view.refusal) {
        return (
            <Screen title={t('room.title')}>
                <EmptyState
                    icon={PhoneOff}
                    title={view.refusal.code === 'not_found' ? t('room.gone') : view.refusal.message}
                    action={{ label: t('common:close'), onPress: goBack }}
                />
            </Screen>
        );
    }
    if (view.phase === 'blocked') {
        return (
            <CallDeviceHelp
                problems={view.own.problems}
                onJoin={() => session.join()}
                onRetry={() => inBackground(session.start())}
            />
        );
    }
    return <CallInProgress call={call} session={session} view={view} />;
}

const useStyles = themedStyles(({ colors }) => ({
    room: { flex: 1, gap: space.sm, padding: space.sm, backgroundColor: colors.page },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: space.md,
        paddingHorizontal: space.md,
    },
}));
