import type { LucideIcon } from 'lucide-react-native';
import { radius, space } from '../../../styles/scales';
import { themedStyles } from '../../../styles/themedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
    label: string;
    icon?: LucideIcon;
    selected?: boolean;
    onPress: () => void;
    role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, icon, selected = false, onPress, role = 'button' }: Props) {
    const styles = useStyles();
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : selected}
            onPress={onPress}
            style={[styles.chip, selected && styles.selected]}
        >
            {icon && <Icon icon={icon} tone={selected ? 'onAction' : 'action'} />}
            <AppText variant="label" tone={selected ? 'onAction' : 'text'}>
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = themedStyles(({ colors, target }) => ({
    chip: {
        minHeight: target,
        minWidth: target,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.raised,
    },
    selected: { backgroundColor: colors.action },
}));
