import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the back button or gesture throws typed text away. */
export function LeaveGuard({ when }: { when: boolean }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(when, ({ data }) => setLeaving(data.action));
    if (!leaving) return null;
    return (
        <ConfirmDialog
            title={t('leave.title')}
            message={t('leave.message')}
            confirmLabel={t('leave.confirm')}
            cancelLabel={t('leave.stay')}
            danger
            onConfirm={() => navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
        />
    );
}
