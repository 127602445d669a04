import { callEndpoints, type Call } from '@carehome/contract/calls';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { useTheme } from '../../contexts/ThemeContext';
import { useMe } from '../../hooks/useAccount';
import { useCallsLive } from '../../hooks/useCalls';
import { useServerNow } from '../../hooks/useClock';
import { useList } from '../../hooks/useList';
import { startRinging } from '../../services/calls/CallPlatform';
import { useCallStore } from '../../store/callStore';
import { space } from '../../styles/scales';
import { CallBigJoin } from './CallBigJoin';
import { openCall } from './CallNavigation';

const RINGS_FOR_MS = 90_000;

function CallRingDialog({ call, onClose }: { call: Call; onClose: () => void }) {
    const { t } = useTranslation('calls');
    const { residentMode } = useTheme();
    useEffect(startRinging, []);
    function answer() {
        onClose();
        openCall(call.id);
    }
    const join = { label: t('join'), onPress: answer };
    return (
        <Dialog title={t('ring.title', { name: call.creator_name ?? t('relative') })} persistent onClose={onClose}>
            {!residentMode && <AppText tone="soft">{t('ring.about', { name: call.resident_name })}</AppText>}
            {/* Declining takes the focus, so that a key pressed just as it rings cannot turn the camera on. */}
            <View style={{ gap: space.sm, flexDirection: 'column-reverse' }}>
                <Button label={t('ring.decline')} variant="quiet" onPress={onClose} />
                {residentMode ? <CallBigJoin {...join} /> : <Button {...join} icon={Video} />}
            </View>
        </Dialog>
    );
}

/** Keeps the lists of calls current, and rings on any screen for a call started at once. */
export function CallRinger() {
    useCallsLive();
    const me = useMe();
    const now = useServerNow(5000);
    const { items } = useList(callEndpoints.mine);
    const joinedId = useCallStore((state) => state.joinedId);
    const [handled, setHandled] = useState<string[]>([]);
    if (joinedId && !handled.includes(joinedId)) setHandled([...handled, joinedId]);

    const call = items.find(
        ({ id, at_once, created_by, starts_at }) =>
            at_once && created_by !== me.id && now < Date.parse(starts_at) + RINGS_FOR_MS && !handled.includes(id),
    );
    if (!call || joinedId) return null;
    return <CallRingDialog key={call.id} call={call} onClose={() => setHandled([...handled, call.id])} />;
}
