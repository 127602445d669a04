import type { ReactNode } from 'react';
import { useAttempt } from '../../../hooks/useAttempt';
import { AppText } from '../AppText';
import { ErrorBanner } from '../page/ErrorBanner';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

interface Props {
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

export function ConfirmDialog({ title, message, onConfirm, onClose, children, ...buttons }: Props) {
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
