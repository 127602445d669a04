import { text } from '@carehome/contract/fields';
import { limits } from '@carehome/contract/limits';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useForm } from '../../../hooks/useForm';
import { AppText } from '../AppText';
import { Field } from '../fields/Field';
import { ErrorBanner } from '../page/ErrorBanner';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

const schema = z.object({ reason: text(limits.reason) });

interface Props {
    title: string;
    message?: string;
    label: string;
    confirmLabel: string;
    danger?: boolean;
    onConfirm: (reason: string) => unknown;
    onClose: () => void;
    children?: ReactNode;
}

export function ReasonDialog({ title, message, label, onConfirm, onClose, children, ...buttons }: Props) {
    const form = useForm({
        schema,
        initialValues: { reason: '' },
        async onSubmit({ reason }) {
            await onConfirm(reason);
            onClose();
        },
    });
    return (
        <Dialog title={title} onClose={onClose} persistent={form.dirty}>
            {message && <AppText tone="soft">{message}</AppText>}
            {children}
            <Field label={label} limit={limits.reason} multiline {...form.field('reason')} />
            <ErrorBanner error={form.failure} />
            <DialogButtons {...buttons} busy={form.isSubmitting} onConfirm={form.submit} onCancel={onClose} />
        </Dialog>
    );
}
