import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { FLOATING_HEIGHT, radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
    disabled?: boolean;
}

export function FloatingAction({ label, icon, ...control }: Props) {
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
