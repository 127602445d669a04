import type { Entry } from '@carehome/contract/diary';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { outboxes, startOutboxes } from '../services/outbox/AppOutbox';
import type { Draft } from '../services/outbox/DraftFormat';
import { nextStep, onlyPhotoLeft } from '../services/outbox/DraftRules';
import { inBackground } from '../services/runtime/Background';
import { useAccount } from './useAccount';

const SENT_SHOWN_MS = 5000;

export interface PendingNote {
    draft: Draft;
    /** The server has it, and the list is about to. */
    sent?: boolean;
}

export const useOutboxSending = (): void => useEffect(startOutboxes, []);

/** The outbox of the member in front of the screen, and what it holds. */
export function useOutbox() {
    const outbox = outboxes.of(useAccount());
    useEffect(() => inBackground(outbox.load()), [outbox]);
    const contents = useSyncExternalStore(outboxes.changed.subscribe, () => outbox.contents);
    return { outbox, ...contents };
}

export function useUnsentCount() {
    const { drafts, typed, unreadable } = useOutbox();
    return {
        unsent: drafts.length + unreadable.length,
        attention: drafts.filter((draft) => draft.refusal).length + unreadable.length,
        halfTyped: typed.length,
    };
}

/** Why the server cannot take this draft for now, if it has said so. */
export function useDelay(draft: Draft): string | undefined {
    const outbox = outboxes.of(useAccount());
    const of = nextStep(draft) === 'upload' ? 'photos' : 'texts';
    return useSyncExternalStore(outboxes.changed.subscribe, () => outbox.contents.delays[of]);
}

function useJustSent(): Draft[] {
    const account = useAccount();
    const [sent, setSent] = useState<Draft[]>([]);
    useEffect(
        () =>
            outboxes.delivered.subscribe((_entry, author, draft) => {
                if (author === account && !draft.target && !draft.withdrawReason) setSent((held) => [...held, draft]);
            }),
        [account],
    );
    useEffect(() => {
        if (sent.length === 0) return;
        const timer = setTimeout(() => setSent([]), SENT_SHOWN_MS);
        return () => clearTimeout(timer);
    }, [sent]);
    return sent;
}

/** The member's own notes for one resident that `entries` do not show yet, newest first. */
export function usePendingNotes(residentId: string, entries: Entry[]): PendingNote[] {
    const { drafts } = useOutbox();
    const justSent = useJustSent();
    return useMemo(() => {
        const isListed = (draft: Draft) =>
            entries.some((entry) => entry.client_id === draft.clientId || entry.id === draft.target?.id);
        const addsNothing = (draft: Draft) =>
            !draft.refusal && (onlyPhotoLeft(draft) || (!draft.target && draft.revision === 1)) && isListed(draft);
        const sent = justSent.filter((draft) => !isListed(draft) && !drafts.some(({ id }) => id === draft.id));
        return [
            ...drafts.filter((draft) => !addsNothing(draft)).map((draft) => ({ draft })),
            ...sent.map((draft) => ({ draft, sent: true })),
        ]
            .filter(({ draft }) => draft.residentId === residentId)
            .sort((one, other) => other.draft.order - one.draft.order);
    }, [drafts, justSent, entries, residentId]);
}
