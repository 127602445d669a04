import { diaryEndpoints } from '@carehome/contract/diary';
import { editRight } from '@carehome/contract/diaryRules';
import { useMemo, useState } from 'react';
import { useMe } from '../../../hooks/useAccount';
import { useServerNow } from '../../../hooks/useClock';
import { useItem } from '../../../hooks/useItem';
import { useOutbox } from '../../../hooks/useOutbox';
import type { Basis } from '../../../services/outbox/DraftFormat';
import { mayBeInDiary, sameWording, targetOf } from '../../../services/outbox/DraftRules';

/** The entry, or the copy that has taken its place in another resident's diary. */
function useLastFiling(id: string | undefined) {
    const [copyId, setCopyId] = useState<string>();
    const { item } = useItem(diaryEndpoints.read, { params: { id: copyId ?? id ?? '' } }, { enabled: Boolean(id) });
    if (!item?.refiled_to) return item;
    setCopyId(item.refiled_to);
    return undefined;
}

/** Follows what happens to a note while it is in the editor: sent, changed by another, refiled, withdrawn or past its window. */
export function useEditorStanding(opened: Basis) {
    const me = useMe();
    const now = useServerNow(5000);
    const queued = useOutbox().drafts.find(({ id }) => id === opened.draft?.id);
    const [draft, setDraft] = useState(opened.draft);
    if (queued && queued !== draft) setDraft(queued);

    const base = opened.target ?? draft?.target;
    const entry = useLastFiling(base?.id);
    const moved = Boolean(entry && entry.id !== base?.id);
    const residentId = entry?.resident_id ?? draft?.residentId ?? opened.residentId;
    const right = entry && editRight(entry, me, now);
    const refusal = draft?.refusal?.code;
    const withdrawn = Boolean(entry?.withdrawn_at) || (refusal === 'entry_withdrawn' && !moved);
    const windowClosed = right === 'window_closed' || refusal === 'edit_window_closed';
    const closed = withdrawn ? 'withdrawn' : windowClosed ? 'window' : null;

    const newer = useMemo(() => {
        if (!entry || !base || (!moved && entry.version <= base.version) || draft?.attempt) return null;
        return targetOf(entry);
    }, [entry, base, moved, draft]);
    const changedInOtherTab = draft && opened.draft && !sameWording(draft.note, opened.draft.note) ? draft.note : null;
    // A change that has left the queue is in the entry.
    const entryBefore = draft && !queued ? draft.note : base?.note;
    const ownChange = newer && draft && !draft.refusal && sameWording(newer.note, draft.note);
    const onlyMoved = newer?.version === 1 && entryBefore && sameWording(newer.note, entryBefore);
    // Half-typed text keeps the version that it started from, so that it meets the same conflict when it returns.
    const saveOnto: Basis = { residentId, draft, target: newer ?? opened.target };

    return {
        entry,
        residentId,
        moved,
        saveOnto,
        closed,
        /** What the note has come to say since the editor opened, and what it said before that. */
        latest: newer?.note ?? changedInOtherTab,
        before: newer ? entryBefore : opened.draft?.note,
        theirs: closed ? null : newer && !ownChange && !onlyMoved ? newer.note : changedInOtherTab,
        needsReason: !closed && (right === 'with_reason' || refusal === 'reason_required'),
        editableUntil: !closed && right === 'free' ? entry?.editable_until : undefined,
        /** The entry whose time a change here would correct. */
        corrects: closed ? undefined : base,
        /** Until the server answers, nobody knows which time it has. */
        timeInDoubt: !closed && !base && Boolean(draft && (mayBeInDiary(draft) || !queued)),
    } as const;
}
