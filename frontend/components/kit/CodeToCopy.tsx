import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';

/** A code that someone reads out or types into another device. */
export function CodeToCopy({ code, testID }: { code: string; testID?: string }) {
    const styles = useStyles();
    return (
        <AppText testID={testID} tone="action" selectable center style={styles.code}>
            {code}
        </AppText>
    );
}

const useStyles = themedStyles(({ colors, type }) => ({
    code: {
        ...type.title,
        letterSpacing: 1,
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: colors.actionWash,
    },
}));
