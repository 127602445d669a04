import type { Entry } from '@carehome/contract/diary';
import type { Basis, Typed, TypedNote } from '../../../services/outbox/DraftFormat';
import { targetOf, UNCHANGED } from '../../../services/outbox/DraftRules';
import type { StoreContents } from '../../../services/outbox/DraftStore';

export type EditorAddress = { resident?: string; entry?: string; draft?: string };

export interface Opening {
    slot: string;
    basis: Basis;
    /** What the note said before anything was typed. */
    original: TypedNote;
    /** What was typed when this editor was last left. */
    restored: TypedNote | null;
}

const BLANK: TypedNote = {
    category: null,
    text: '',
    staffOnly: false,
    reason: null,
    happenedAt: null,
    photo: UNCHANGED,
};

function basisOf(address: EditorAddress, { drafts }: Pick<StoreContents, 'drafts'>, entry?: Entry): Basis | null {
    // An entry with a change or photo still queued is edited through that draft.
    const draft = drafts.find(
        ({ id, clientId, target }) =>
            id === address.draft || (entry && (target?.id === entry.id || clientId === entry.client_id)),
    );
    if (draft) return { residentId: draft.residentId, draft, target: null };
    if (entry) return { residentId: entry.resident_id, draft: null, target: targetOf(entry) };
    return address.resident && !address.draft ? { residentId: address.resident, draft: null, target: null } : null;
}

export function openingOf(
    address: EditorAddress,
    contents: Pick<StoreContents, 'drafts' | 'typed'>,
    entry?: Entry,
): Opening | null {
    const slot = address.draft ?? address.entry ?? address.resident;
    const typed = contents.typed.find((kept) => kept.slot === slot);
    const basis = typed?.basis ?? basisOf(address, contents, entry);
    if (!slot || !basis) return null;
    const original = basis.draft?.note ?? (basis.target ? { ...basis.target.note, photo: UNCHANGED } : BLANK);
    return { slot, basis, original, restored: typed?.note ?? null };
}

export function addressOf({ slot, basis }: Typed): EditorAddress {
    if (slot === basis.residentId) return { resident: slot };
    return { resident: basis.residentId, [slot === basis.draft?.id ? 'draft' : 'entry']: slot };
}
