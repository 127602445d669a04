import { limits } from '@carehome/contract/limits';
import { useKeepAwake } from 'expo-keep-awake';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/kit/Badge';
import { Button, IconButton } from '../../components/kit/Button';
import { palettes } from '../../styles/palette';
import { column, space } from '../../styles/scales';
import { MessageCamera } from './MessageCamera';
import { formatLength } from './MessageTexts';
import type { MessageRecorder } from './useMessageRecorder';

export function MessageViewfinder({ camera, stage, start, stop, fail }: MessageRecorder) {
    const { t } = useTranslation('messages');
    const [facing, setFacing] = useState<'front' | 'back'>('front');
    const [ready, setReady] = useState(false);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const recording = stage.name === 'recording';
    const seconds = recording ? stage.seconds : 0;
    const timer = t('recorder.timer', { elapsed: formatLength(seconds), limit: formatLength(limits.videoSeconds) });

    function switchCamera() {
        setReady(false);
        setFacing(facing === 'front' ? 'back' : 'front');
    }

    return (
        <>
            <View style={styles.stage}>
                <MessageCamera
                    key={facing}
                    ref={camera}
                    facing={facing}
                    onReady={() => setReady(true)}
                    onProblem={fail}
                />
                <View role="timer" style={styles.timer}>
                    <Badge
                        label={timer}
                        tone={recording ? 'alert' : 'neutral'}
                        icon={recording ? CircleDot : undefined}
                    />
                </View>
            </View>
            <View style={styles.controls}>
                <View style={styles.main}>
                    <Button
                        label={t(recording ? 'recorder.stop' : 'recorder.start')}
                        icon={recording ? Square : CircleDot}
                        variant={recording ? 'danger' : 'primary'}
                        disabled={!ready}
                        // A double tap must not end a recording before its first frame.
                        onPress={recording ? () => seconds > 0 && stop() : start}
                    />
                </View>
                <IconButton
                    label={t('recorder.switchCamera')}
                    icon={SwitchCamera}
                    disabled={recording}
                    onPress={switchCamera}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, alignItems: 'center', backgroundColor: palettes.dark.page },
    timer: { marginTop: space.md },
    controls: { ...column, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg },
    main: { flex: 1 },
});
