import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../../styles/scales';
import { Button } from '../Button';

interface Props {
    confirmLabel: string;
    cancelLabel?: string;
    danger?: boolean;
    busy: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

export function DialogButtons({ confirmLabel, cancelLabel, danger, busy, onConfirm, onCancel }: Props) {
    const { t } = useTranslation();
    // Cancel comes first for the keyboard, so that opening a dialog and pressing Enter destroys nothing.
    return (
        <View style={{ gap: space.sm, flexDirection: 'column-reverse' }}>
            <Button label={cancelLabel ?? t('cancel')} variant="quiet" onPress={onCancel} />
            <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
        </View>
    );
}
