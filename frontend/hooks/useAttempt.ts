import { useState } from 'react';

/** Runs a button's work, and keeps whether it is under way and why it last failed. */
export function useAttempt(work: () => unknown) {
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<unknown>(null);

    async function run() {
        setBusy(true);
        setError(null);
        try {
            await work();
        } catch (failure) {
            setError(failure);
        } finally {
            setBusy(false);
        }
    }

    return { run, busy, error };
}
