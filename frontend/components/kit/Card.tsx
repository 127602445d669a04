import { View, type ViewProps } from 'react-native';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

export function Card({ style, ...props }: ViewProps) {
    const styles = useStyles();
    return <View {...props} style={[styles.card, style]} />;
}

const useStyles = themedStyles(({ colors }) => ({
    card: {
        gap: space.md,
        padding: space.lg,
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
}));
