import { View } from 'react-native';
import { radius } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';

/** `label` is read out in place of the bare number. */
export function CountBadge({ count, label }: { count: number; label?: string }) {
    const styles = useStyles();
    if (count === 0) return null;
    return (
        <View role={label ? 'img' : undefined} aria-label={label} style={styles.badge}>
            <AppText variant="caption" tone="onAction" bold>
                {count > 99 ? '99+' : count}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles(({ colors, type }) => ({
    badge: {
        minWidth: type.caption.lineHeight + 4,
        paddingHorizontal: 7,
        paddingVertical: 2,
        alignItems: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.action,
    },
}));
