import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { inkOf, toneColors, type Tone } from '../../styles/palette';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: LucideIcon }) {
    const styles = useStyles();
    const { colors, type } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: toneColors(colors, tone).wash }]}>
            {icon && <Icon icon={icon} tone={inkOf(tone)} size={type.label.fontSize} />}
            <AppText variant="caption" tone={inkOf(tone)} bold>
                {label}
            </AppText>
        </View>
    );
}

/** `label` is read out in place of the bare number. */
export function CountBadge({ count, label }: { count: number; label?: string }) {
    const styles = useStyles();
    if (count === 0) return null;
    return (
        <View role={label ? 'img' : undefined} aria-label={label} style={styles.count}>
            <AppText variant="caption" tone="onAction" bold>
                {count > 99 ? '99+' : count}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles(({ colors, type }) => ({
    badge: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radius.card,
    },
    count: {
        minWidth: type.caption.lineHeight + 4,
        paddingHorizontal: 7,
        paddingVertical: 2,
        alignItems: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.action,
    },
}));
