import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';

export interface PhotoFrameProps {
    label: string;
    style?: StyleProp<ViewStyle>;
    contentFit?: ImageContentFit;
}

const useStyles = themedStyles(({ colors }) => ({
    frame: { overflow: 'hidden' },
    empty: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        padding: space.sm,
        backgroundColor: colors.raised,
    },
}));

/** Draws a picture, or its children while there is none. expo-image's own cache is off, since it is not sealed. */
export function PhotoFrame({
    uri,
    label,
    style,
    contentFit = 'cover',
    children,
}: PhotoFrameProps & { uri: string | undefined; children: ReactNode }) {
    const styles = useStyles();
    if (!uri) return <View style={[styles.frame, styles.empty, style]}>{children}</View>;
    return (
        <View style={[styles.frame, style]}>
            <Image
                source={{ uri }}
                accessible
                accessibilityLabel={label}
                cachePolicy="none"
                contentFit={contentFit}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
