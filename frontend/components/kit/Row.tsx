import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { Tone } from '../../styles/palette';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
    label: string;
    detail?: string;
    icon?: LucideIcon;
    tone?: Tone;
    /** Replaces the chevron of a row that can be pressed; null leaves the place empty. */
    trailing?: ReactNode;
    onPress?: () => void;
    disabled?: boolean;
}

export function Row({ label, detail, icon, tone, trailing, onPress, ...control }: Props) {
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

const useStyles = themedStyles(({ target }) => ({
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
}));
