import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../styles/themedStyles';
import { AppText } from './AppText';

function initialsOf(name: string): string {
    const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}\p{M}*/u) ?? []);
    return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** `children` is the person's photo, drawn over their initials. */
export function Avatar({ name, size = 44, children }: { name: string; size?: number; children?: ReactNode }) {
    const styles = useStyles();
    const fontSize = Math.max(15, Math.round(size * 0.38));
    return (
        <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}>
            <AppText tone="action" bold allowFontScaling={false} style={{ fontSize, lineHeight: fontSize + 4 }}>
                {initialsOf(name)}
            </AppText>
            {children && <View style={StyleSheet.absoluteFill}>{children}</View>}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.actionWash },
}));
