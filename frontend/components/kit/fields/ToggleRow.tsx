import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius } from '../../../styles/scales';
import { themedStyles } from '../../../styles/themedStyles';
import { Row } from '../Row';

interface Props {
    label: string;
    detail?: string;
    icon?: LucideIcon;
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

/** The whole row is the switch, so the track is only drawn: a real one inside would be a second control. */
export function ToggleRow({ value, onChange, ...row }: Props) {
    const styles = useStyles();
    return (
        <Row
            {...row}
            role="switch"
            aria-label={row.label}
            accessibilityHint={row.detail}
            aria-checked={value}
            onPress={() => onChange(!value)}
            trailing={
                <View style={[styles.track, value && styles.trackOn]}>
                    <View style={value ? styles.thumbOn : styles.thumb} />
                </View>
            }
        />
    );
}

const useStyles = themedStyles(({ colors }) => ({
    track: {
        width: 52,
        height: 32,
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.outline,
        borderRadius: radius.pill,
        backgroundColor: colors.raised,
    },
    trackOn: { borderColor: colors.action, backgroundColor: colors.action },
    thumb: { width: 18, height: 18, marginLeft: 5, borderRadius: radius.pill, backgroundColor: colors.outline },
    thumbOn: { width: 24, height: 24, marginLeft: 22, borderRadius: radius.pill, backgroundColor: colors.onAction },
}));
