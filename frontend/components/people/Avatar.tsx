import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from '../kit/AppText';
import { MediaPhoto } from '../media/MediaPhoto';

function initialsOf(name: string): string {
    const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}\p{M}*/u) ?? []);
    return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** A photo is drawn over the initials once it has loaded. */
export function Avatar({ name, size = 44, photoKey }: { name: string; size?: number; photoKey?: string | null }) {
    const styles = useStyles();
    const fontSize = Math.max(15, Math.round(size * 0.38));
    return (
        <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}>
            <AppText tone="action" bold allowFontScaling={false} style={{ fontSize, lineHeight: fontSize + 4 }}>
                {initialsOf(name)}
            </AppText>
            {photoKey && (
                <MediaPhoto mediaKey={photoKey} size="thumbnail" label={name} quiet style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.actionWash },
}));
