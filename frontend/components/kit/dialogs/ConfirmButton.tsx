import { useState } from 'react';
import { useConnection } from '../../../hooks/useConnection';
import { Button } from '../Button';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
    label: string;
    /** Names the item too, since a list has one of these buttons on each. */
    accessibilityLabel: string;
    variant?: 'secondary' | 'quiet';
    title: string;
    message: string;
    onConfirm: () => unknown;
}

/** Ends something on the server for good, after asking. */
export function ConfirmButton({ label, accessibilityLabel, variant = 'secondary', ...question }: Props) {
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
