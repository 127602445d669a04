import Video from 'lucide-react-native/icons/video';
import { AppText } from '../../components/kit/AppText';
import { Icon } from '../../components/kit/Icon';
import { Touchable } from '../../components/kit/Touchable';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

export function CallBigJoin({ label, ...control }: { label: string; disabled?: boolean; onPress: () => void }) {
    const styles = useStyles();
    return (
        <Touchable {...control} aria-label={label} style={styles.button}>
            <Icon icon={Video} tone="onAction" size={72} />
            <AppText variant="title" role="none" aria-level={undefined} tone="onAction">
                {label}
            </AppText>
        </Touchable>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    button: {
        minHeight: 200,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        borderRadius: radius.dialog,
        backgroundColor: colors.action,
    },
}));
