import { VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useVideoPlayback, type PlaybackOptions } from '../../hooks/useVideoPlayback';
import { palettes } from '../../styles/palette';
import { column, space } from '../../styles/scales';
import { Button } from '../kit/Button';

const BUTTONS = {
    paused: { text: 'play', icon: Play },
    playing: { text: 'pause', icon: Pause },
    ended: { text: 'again', icon: RotateCcw },
} as const;

/** Fills its parent. Residents get one large button in place of the platform's small controls. */
export function VideoPlayer(options: PlaybackOptions) {
    const { t } = useTranslation(['messages', 'common']);
    const { residentMode } = useTheme();
    const { viewProps, showing, state, toggle } = useVideoPlayback(options);
    const { text, icon } = BUTTONS[state];
    return (
        <>
            <View style={styles.stage}>
                <VideoView
                    {...viewProps}
                    nativeControls={!residentMode}
                    contentFit="contain"
                    playsInline
                    fullscreenOptions={{ enable: true }}
                    style={styles.video}
                />
                {!showing && (
                    <ActivityIndicator
                        size="large"
                        color={palettes.dark.text}
                        aria-label={t('common:loading')}
                        style={styles.waiting}
                    />
                )}
            </View>
            {residentMode && (
                <View style={styles.control}>
                    <Button label={t(`player.${text}`)} icon={icon} onPress={toggle} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, backgroundColor: palettes.dark.page },
    video: { position: 'absolute', width: '100%', height: '100%' },
    waiting: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    control: { ...column, padding: space.gutter },
});
