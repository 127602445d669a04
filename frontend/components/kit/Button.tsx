import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { FLOATING_HEIGHT, radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const inks = { primary: 'onAction', secondary: 'action', quiet: 'action', danger: 'alert' } as const;

interface ButtonProps {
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

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled, compact, ...props }: ButtonProps) {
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

interface IconButtonProps {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
    filled?: boolean;
    badge?: number;
    disabled?: boolean;
}

export function IconButton({ label, icon, onPress, filled, badge = 0, disabled }: IconButtonProps) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            disabled={disabled}
            style={[styles.round, filled && styles.filled]}
        >
            <Icon icon={icon} tone={filled ? 'onAction' : 'text'} />
            {badge > 0 && (
                <View style={styles.badge}>
                    <CountBadge count={badge} />
                </View>
            )}
        </Touchable>
    );
}

interface FloatingActionProps {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
    disabled?: boolean;
}

export function FloatingAction({ label, icon, ...control }: FloatingActionProps) {
    const styles = useStyles();
    const { crowded } = useTheme();
    return (
        <Touchable {...control} aria-label={label} style={styles.action}>
            {!crowded && <Icon icon={icon} tone="onAction" size={26} />}
            <AppText variant={crowded ? 'caption' : 'body'} tone="onAction" bold numberOfLines={1}>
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
    round: {
        width: target,
        height: target,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    filled: { backgroundColor: colors.action },
    badge: { position: 'absolute', top: -2, right: -2 },
    action: {
        minHeight: Math.max(FLOATING_HEIGHT, target),
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.gutter,
        paddingRight: space.xl,
        borderRadius: radius.pill,
        backgroundColor: colors.action,
        boxShadow: `0 4px 12px ${colors.shadow}`,
    },
}));
