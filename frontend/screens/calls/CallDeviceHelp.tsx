import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/ScreenState';
import type { OwnMedia } from '../../services/calls/CallDevices';

type Problems = OwnMedia['problems'];

function useDeviceHelp({ audio, video }: Problems) {
    const { t } = useTranslation(['calls', 'common']);
    const [explaining, setExplaining] = useState(false);
    const close = () => setExplaining(false);
    // A page cannot open the browser's settings, so it says where they are.
    const openSettings = () => (Platform.OS === 'web' ? setExplaining(true) : void Linking.openSettings());
    return {
        message: [video && t(`devices.video.${video}`), audio && t(`devices.audio.${audio}`)].filter(Boolean).join(' '),
        settings: [audio, video].includes('denied')
            ? { label: t('devices.openSettings'), onPress: openSettings }
            : undefined,
        instructions: explaining && (
            <Dialog title={t('devices.browserTitle')} onClose={close}>
                <AppText>{t('devices.browserSteps')}</AppText>
                <Button label={t('common:close')} variant="secondary" onPress={close} />
            </Dialog>
        ),
    };
}

/** During a call. */
export function CallDeviceBanner({ problems }: { problems: Problems }) {
    const { message, settings, instructions } = useDeviceHelp(problems);
    if (!message) return null;
    return (
        <>
            <Banner tone="caution" message={message} action={settings} />
            {instructions}
        </>
    );
}

interface Props {
    problems: Problems;
    onJoin: () => void;
    onRetry: () => void;
}

/** Before joining. */
export function CallDeviceHelp({ problems, onJoin, onRetry }: Props) {
    const { t } = useTranslation(['calls', 'common']);
    const { message, settings, instructions } = useDeviceHelp(problems);
    const onlyOne = problems.audio ? 'audio' : 'video';
    const missing = problems.audio && problems.video ? 'both' : onlyOne;
    return (
        <Screen title={t('room.title')}>
            <EmptyState
                icon={missing === 'audio' ? MicOff : VideoOff}
                tone="caution"
                title={t(`devices.title.${missing}`)}
                message={message}
            />
            <Button label={t(`devices.joinWithout.${missing}`)} onPress={onJoin} />
            {settings && <Button {...settings} icon={Settings} variant="secondary" />}
            <Button label={t('common:retry')} variant="quiet" onPress={onRetry} />
            {instructions}
        </Screen>
    );
}
