import Settings from 'lucide-react-native/icons/settings';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/ScreenState';
import type { CameraProblem } from './MessageCameraTypes';

export function MessageCameraHelp({ problem, onRetry }: { problem: CameraProblem; onRetry: () => void }) {
    const { t } = useTranslation(['messages', 'common']);
    // A page cannot open the browser's settings, so it says where they are.
    const toSettings =
        Platform.OS === 'web' ? (
            <Banner message={t('recorder.browserSteps')} />
        ) : (
            <Button label={t('recorder.openSettings')} icon={Settings} onPress={() => void Linking.openSettings()} />
        );
    return (
        <>
            <EmptyState
                icon={VideoOff}
                tone="caution"
                title={t(`recorder.problems.${problem}.title`)}
                message={t(`recorder.problems.${problem}.message`)}
            />
            {problem === 'denied' && toSettings}
            <Button label={t('common:retry')} variant="secondary" onPress={onRetry} />
        </>
    );
}
