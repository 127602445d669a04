import { text } from '@carehome/contract/fields';
import { limits } from '@carehome/contract/limits';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAttempt } from '../../hooks/useAttempt';
import { useConnection } from '../../hooks/useConnection';
import { useForm } from '../../hooks/useForm';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Dialog, DialogButtons } from './Dialog';
import { Field } from './Field';

interface ConfirmDialogProps {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    danger?: boolean;
    /** The dialog closes when this succeeds, and shows the cause when it fails. */
    onConfirm: () => unknown;
    onClose: () => void;
    children?: ReactNode;
}

export function ConfirmDialog({ title, message, onConfirm, onClose, children, ...buttons }: ConfirmDialogProps) {
    const confirm = useAttempt(async () => {
        await onConfirm();
        onClose();
    });
    return (
        <Dialog title={title} onClose={onClose}>
            {message && <AppText tone="soft">{message}</AppText>}
            {children}
            <ErrorBanner error={confirm.error} />
            <DialogButtons {...buttons} busy={confirm.busy} onConfirm={confirm.run} onCancel={onClose} />
        </Dialog>
    );
}

interface FormDialogProps extends Omit<ConfirmDialogProps, 'message' | 'onConfirm'> {
    form: Pick<ReturnType<typeof useForm>, 'dirty' | 'failure' | 'isSubmitting' | 'submit'>;
}

export function FormDialog({ title, form, onClose, children, ...buttons }: FormDialogProps) {
    return (
        <Dialog title={title} onClose={onClose} persistent={form.dirty}>
            {children}
            <ErrorBanner error={form.failure} onRetry={form.submit} />
            <DialogButtons {...buttons} busy={form.isSubmitting} onConfirm={form.submit} onCancel={onClose} />
        </Dialog>
    );
}

const schema = z.object({ reason: text(limits.reason) });

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
    label: string;
    onConfirm: (reason: string) => unknown;
}

export function ReasonDialog({ message, label, onConfirm, onClose, children, ...dialog }: ReasonDialogProps) {
    const form = useForm({
        schema,
        initialValues: { reason: '' },
        async onSubmit({ reason }) {
            await onConfirm(reason);
            onClose();
        },
    });
    return (
        <FormDialog {...dialog} form={form} onClose={onClose}>
            {message && <AppText tone="soft">{message}</AppText>}
            {children}
            <Field label={label} limit={limits.reason} multiline {...form.field('reason')} />
        </FormDialog>
    );
}

interface ConfirmButtonProps {
    label: string;
    /** Names the item too, since a list has one of these buttons on each. */
    accessibilityLabel: string;
    variant?: 'secondary' | 'quiet';
    title: string;
    message: string;
    onConfirm: () => unknown;
}

/** Ends something on the server for good, after asking. */
export function ConfirmButton({ label, accessibilityLabel, variant = 'secondary', ...question }: ConfirmButtonProps) {
    const { online } = useConnection();
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Button
                label={label}
                accessibilityLabel={accessibilityLabel}
                variant={variant}
                compact
                disabled={!online}
                onPress={() => setAsking(true)}
            />
            {asking && <ConfirmDialog {...question} confirmLabel={label} danger onClose={() => setAsking(false)} />}
        </>
    );
}

interface LeaveGuardProps {
    when: boolean;
    /** In place of the question about unsaved text. */
    question?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Asks before the back button or gesture throws typed text away. */
export function LeaveGuard({ when, question }: LeaveGuardProps) {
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
