import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const inks = { primary: 'onAction', secondary: 'action', quiet: 'action', danger: 'alert' } as const;

interface Props {
    label: string;
    onPress: () => void;
    variant?: keyof typeof inks;
    icon?: LucideIcon;
    busy?: boolean;
    disabled?: boolean;
    /** Hugs its text instead of filling the line. */
    compact?: boolean;
    accessibilityLabel?: string;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled, compact, ...props }: Props) {
    const styles = useStyles();
    const { colors } = useTheme();
    const ink = inks[variant];
    return (
        <Touchable
            aria-label={props.accessibilityLabel ?? label}
            aria-busy={busy}
            disabled={disabled}
            // Not disabled while busy, which would drop the keyboard's focus.
            onPress={() => busy || onPress()}
            style={[styles.button, styles[variant], compact && styles.compact]}
        >
            {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon icon={icon} tone={ink} />}
            <AppText variant={compact ? 'label' : 'body'} tone={ink} bold center>
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = themedStyles(({ colors, target }) => ({
    button: {
        minHeight: target + space.xs,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.gutter,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
    },
    compact: { minHeight: target, maxWidth: '100%', alignSelf: 'flex-start', paddingHorizontal: space.lg },
    primary: { backgroundColor: colors.action },
    secondary: { backgroundColor: colors.actionWash },
    quiet: {},
    danger: { backgroundColor: colors.alertWash, borderWidth: 1, borderColor: colors.alert },
}));
