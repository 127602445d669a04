import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../styles/scales';
import { themedStyles } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';

interface DialogProps {
    title: string;
    onClose: () => void;
    /** Holds typed text, so a stray tap outside must not close it. */
    persistent?: boolean;
    children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, persistent, children }: DialogProps) {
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

interface DialogButtonsProps {
    confirmLabel: string;
    cancelLabel?: string;
    danger?: boolean;
    busy: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

export function DialogButtons({ confirmLabel, cancelLabel, danger, busy, onConfirm, onCancel }: DialogButtonsProps) {
    const { t } = useTranslation();
    // Cancel comes first for the keyboard, so that opening a dialog and pressing Enter destroys nothing.
    return (
        <View style={{ gap: space.sm, flexDirection: 'column-reverse' }}>
            <Button label={cancelLabel ?? t('cancel')} variant="quiet" onPress={onCancel} />
            <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
        </View>
    );
}

export interface MenuAction {
    label: string;
    icon: LucideIcon;
    danger?: boolean;
    onPress: () => void;
}

export function ActionMenu({ title, actions, onClose }: { title: string; actions: MenuAction[]; onClose: () => void }) {
    const { t } = useTranslation();
    return (
        <Dialog title={title} onClose={onClose}>
            <View style={{ marginHorizontal: -space.lg }}>
                {actions.map(({ label, icon, danger, onPress }) => (
                    <Row
                        key={label}
                        label={label}
                        icon={icon}
                        tone={danger ? 'alert' : 'action'}
                        trailing={null}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </View>
            <Button label={t('cancel')} variant="secondary" onPress={onClose} />
        </Dialog>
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
