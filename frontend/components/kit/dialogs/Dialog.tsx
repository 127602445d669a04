import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../../styles/scales';
import { themedStyles } from '../../../styles/themedStyles';
import { AppText } from '../AppText';

interface Props {
    title: string;
    onClose: () => void;
    /** Holds typed text, so a stray tap outside must not close it. */
    persistent?: boolean;
    children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, persistent, children }: Props) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View
                    style={StyleSheet.absoluteFill}
                    onStartShouldSetResponder={() => !persistent}
                    onResponderRelease={onClose}
                />
                <View
                    style={[styles.panel, { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md }]}
                >
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <AppText variant="heading">{title}</AppText>
                        {children}
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.md,
        backgroundColor: colors.scrim,
    },
    panel: {
        width: '100%',
        maxWidth: 460,
        flexShrink: 1,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.hairline,
        borderRadius: radius.dialog,
        backgroundColor: colors.card,
    },
    content: { gap: space.lg, padding: space.gutter },
}));
