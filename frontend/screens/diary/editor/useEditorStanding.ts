import { diaryEndpoints } from '@carehome/contract/diary';
import { editRight } from '@carehome/contract/diaryRules';
import { useMemo, useState } from 'react';
import { useMe } from '../../../hooks/useAccount';
import { useServerNow } from '../../../hooks/useClock';
import { useItem } from '../../../hooks/useItem';
import { useOutbox } from '../../../hooks/useOutbox';
import type { Basis } from '../../../services/outbox/DraftFormat';
import { mayBeInDiary, sameWording, targetOf } from '../../../services/outbox/DraftRules';

/** Follows what happens to a note while it is in the editor: sent, changed by another, withdrawn or past its window. */
export function useEditorStanding(opened: Basis) {
    const me = useMe();
    const now = useServerNow(5000);
    const queued = useOutbox().drafts.find(({ id }) => id === opened.draft?.id);
    const [draft, setDraft] = useState(opened.draft);
    if (queued && queued !== draft) setDraft(queued);

    const base = opened.target ?? draft?.target;
    const { item: entry } = useItem(
        diaryEndpoints.read,
        { params: { id: base?.id ?? '' } },
        { enabled: Boolean(base) },
    );
    const right = entry && editRight(entry, me, now);
    const refusal = draft?.refusal?.code;
    const withdrawn = Boolean(entry?.withdrawn_at) || refusal === 'entry_withdrawn';
    const windowClosed = right === 'window_closed' || refusal === 'edit_window_closed';
    const closed = withdrawn ? 'withdrawn' : windowClosed ? 'window' : null;

    const newer = useMemo(() => {
        if (!entry || !base || entry.version <= base.version || draft?.attempt) return null;
        return targetOf(entry);
    }, [entry, base, draft]);
    const ownChange = newer && draft && !draft.refusal && sameWording(newer.note, draft.note);
    const changedInOtherTab = draft && opened.draft && !sameWording(draft.note, opened.draft.note) ? draft.note : null;
    // Half-typed text keeps the version that it started from, so that it meets the same conflict when it returns.
    const saveOnto: Basis = { residentId: opened.residentId, draft, target: newer ?? opened.target };

    return {
        entry,
        saveOnto,
        closed,
        theirs: closed ? null : newer && !ownChange ? newer.note : changedInOtherTab,
        needsReason: !closed && (right === 'with_reason' || refusal === 'reason_required'),
        editableUntil: !closed && right === 'free' ? entry?.editable_until : undefined,
        /** An entry's time is fixed once the server may have it. */
        timeIsFixed: !closed && Boolean(base || (draft && (mayBeInDiary(draft) || !queued))),
    } as const;
}
