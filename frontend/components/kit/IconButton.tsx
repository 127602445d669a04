import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
    filled?: boolean;
    badge?: number;
    disabled?: boolean;
}

export function IconButton({ label, icon, onPress, filled, badge = 0, disabled }: Props) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            disabled={disabled}
            style={[styles.button, filled && styles.filled]}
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

const useStyles = themedStyles(({ colors, target }) => ({
    button: {
        width: target,
        height: target,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    filled: { backgroundColor: colors.action },
    badge: { position: 'absolute', top: -2, right: -2 },
}));
