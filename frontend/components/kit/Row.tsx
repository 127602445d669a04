import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palette';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Touchable } from './Touchable';

interface RowProps extends AccessibilityProps {
    label: string;
    detail?: string;
    icon?: LucideIcon;
    tone?: Tone;
    /** Replaces the chevron of a row that can be pressed; null leaves the place empty. */
    trailing?: ReactNode;
    onPress?: () => void;
    disabled?: boolean;
}

export function Row({ label, detail, icon, tone, trailing, onPress, ...control }: RowProps) {
    const styles = useStyles();
    const { crowded } = useTheme();
    const content = (
        <>
            {icon && !crowded && <IconTile icon={icon} tone={tone} />}
            <View style={styles.texts}>
                <AppText tone={tone === 'alert' ? 'alert' : 'text'} bold>
                    {label}
                </AppText>
                {Boolean(detail) && (
                    <AppText variant="caption" tone="soft">
                        {detail}
                    </AppText>
                )}
            </View>
            {trailing === undefined ? onPress && <Icon icon={ChevronRight} /> : trailing}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable {...control} onPress={onPress} style={styles.row}>
            {content}
        </Touchable>
    );
}

interface ToggleRowProps {
    label: string;
    detail?: string;
    icon?: LucideIcon;
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

/** The whole row is the switch, so the track is only drawn: a real one inside would be a second control. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps) {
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

export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
    const styles = useStyles();
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View style={styles.group}>
            {title && (
                <AppText variant="heading" tone="soft" style={styles.title}>
                    {title}
                </AppText>
            )}
            <Card style={styles.card}>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <View style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
            </Card>
        </View>
    );
}

const useStyles = themedStyles(({ target, colors, type }) => ({
    row: {
        minHeight: target + space.md,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.card,
    },
    texts: { flex: 1 },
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
    group: { gap: space.sm },
    title: { ...type.label, paddingHorizontal: space.xs },
    card: { padding: 0, gap: 0 },
    divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.hairline },
}));
