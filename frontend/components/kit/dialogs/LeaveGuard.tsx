import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
    when: boolean;
    /** In place of the question about unsaved text. */
    question?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Asks before the back button or gesture throws typed text away. */
export function LeaveGuard({ when, question }: Props) {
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
            {...question}
            danger
            onConfirm={() => navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
        />
    );
}
