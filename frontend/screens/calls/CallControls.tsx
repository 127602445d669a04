import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import type { CallDevices, OwnMedia } from '../../services/calls/CallDevices';
import { goBack } from '../../services/runtime/Navigation';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

const inks = { plain: 'text', off: 'onAction', leave: 'onAction' } as const;

interface ControlProps {
    label: string;
    icon: LucideIcon;
    look?: keyof typeof inks;
    disabled?: boolean;
    onPress: () => void;
}

function CallControl({ label, icon, look = 'plain', ...control }: ControlProps) {
    const styles = useStyles();
    const { crowded, target } = useTheme();
    return (
        <Touchable {...control} aria-label={label} style={styles.control}>
            <View style={[styles.disc, styles[look]]}>
                <Icon icon={icon} tone={inks[look]} size={target / 2 + 2} />
            </View>
            {!crowded && (
                <AppText variant="caption" center>
                    {label}
                </AppText>
            )}
        </Touchable>
    );
}

export function CallControls({ devices, own }: { devices: CallDevices; own: OwnMedia }) {
    const { t } = useTranslation('calls');
    const styles = useStyles();
    const heard = own.audio !== null && !own.muted;
    const seen = own.video !== null;
    return (
        <View style={styles.bar}>
            <CallControl
                label={t(heard ? 'room.mute' : 'room.unmute')}
                icon={heard ? Mic : MicOff}
                look={heard ? 'plain' : 'off'}
                onPress={() => devices.toggleMicrophone()}
            />
            <CallControl
                label={t(seen ? 'room.cameraOff' : 'room.cameraOn')}
                icon={seen ? Video : VideoOff}
                look={seen ? 'plain' : 'off'}
                onPress={() => devices.toggleCamera()}
            />
            <CallControl
                label={t('room.switchCamera')}
                icon={SwitchCamera}
                disabled={!seen}
                onPress={() => devices.switchCamera()}
            />
            <CallControl label={t('room.leave')} icon={PhoneOff} look="leave" onPress={goBack} />
        </View>
    );
}

const useStyles = themedStyles(({ colors, target }) => ({
    bar: { width: '100%', maxWidth: 640, alignSelf: 'center', flexDirection: 'row', paddingTop: space.xs },
    control: { flex: 1, alignItems: 'center', gap: space.xs },
    disc: {
        width: Math.max(56, target),
        height: Math.max(56, target),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    plain: { backgroundColor: colors.raised },
    off: { backgroundColor: colors.text },
    leave: { backgroundColor: colors.alert },
}));
