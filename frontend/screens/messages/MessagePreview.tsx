import Send from 'lucide-react-native/icons/send';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { ConfirmDialog } from '../../components/kit/Question';
import { EmptyState } from '../../components/kit/ScreenState';
import { VideoPlayer } from '../../components/media/VideoPlayer';
import { useAttempt } from '../../hooks/useAttempt';
import { describeUploadError, discardQuestion } from '../../services/uploads/UploadTexts';
import { column, space } from '../../styles/scales';

interface Props {
    uri: string;
    timeUp: boolean;
    onSend: () => Promise<void>;
    onDiscard: () => void;
}

export function MessagePreview({ uri, timeUp, onSend, onDiscard }: Props) {
    const { t } = useTranslation(['messages', 'gallery']);
    const [unplayable, setUnplayable] = useState(false);
    const [discarding, setDiscarding] = useState(false);
    const send = useAttempt(onSend);
    return (
        <>
            {timeUp && <Banner flush message={t('recorder.timeUp')} />}
            {unplayable ? (
                <EmptyState icon={VideoOff} tone="caution" title={t('player.unplayable.title')} />
            ) : (
                <VideoPlayer uri={uri} onFailure={() => setUnplayable(true)} />
            )}
            {Boolean(send.error) && <Banner flush tone="alert" message={describeUploadError(send.error)} />}
            <View style={styles.controls}>
                <View style={styles.choice}>
                    <Button
                        label={t('gallery:upload.discard')}
                        variant="secondary"
                        disabled={send.busy}
                        onPress={() => setDiscarding(true)}
                    />
                </View>
                <View style={styles.choice}>
                    <Button label={t('recorder.send')} icon={Send} busy={send.busy} onPress={send.run} />
                </View>
            </View>
            {discarding && (
                <ConfirmDialog
                    {...discardQuestion('video')}
                    danger
                    onConfirm={onDiscard}
                    onClose={() => setDiscarding(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: { ...column, flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.lg },
    choice: { flexGrow: 1 },
});
