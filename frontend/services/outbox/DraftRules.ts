// How a draft moves from state to state. Nothing here touches storage or the network.
import type { Entry } from '@carehome/contract/diary';
import { mayHaveArrived } from '../api/Arrival';
import {
    noteFormat,
    wordingOf,
    type Draft,
    type Note,
    type NotePhoto,
    type Target,
    type TypedNote,
} from './DraftFormat';

const REMOVED_PHOTO = 'removed';
export const UNCHANGED: NotePhoto = { kind: 'unchanged' };

export const localPhotoId = ({ photo }: Pick<Note, 'photo'>): string | null =>
    photo.kind === 'local' ? photo.id : null;

export const samePhoto = (one: TypedNote, other: TypedNote): boolean =>
    one.photo.kind === other.photo.kind && localPhotoId(one) === localPhotoId(other);

// A field that an older draft lacks is the same as an empty one.
const spelled = (note: TypedNote) => JSON.stringify(wordingOf(note), (_field, value) => value ?? undefined);
export const sameWording = (one: TypedNote, other: TypedNote): boolean =>
    spelled(one) === spelled(other) && (!one.occurredAt || !other.occurredAt || one.occurredAt === other.occurredAt);

const MERGED_FIELDS = noteFormat.omit({ reason: true, photo: true }).keyof().options;

/** Carries what `mine` changed of `from` over to `onto`. Every other field says what `onto` says. */
export function rebased<Mine extends TypedNote>(mine: Mine, from: TypedNote, onto: TypedNote): Mine {
    const untouched = MERGED_FIELDS.filter((field) => (mine[field] ?? null) === (from[field] ?? null));
    return { ...mine, ...Object.fromEntries(untouched.map((field) => [field, onto[field]])) };
}

const isHealthNote = ({ category }: Note) => category === 'health_note';
const isWider = (note: Note, than: Note) =>
    (than.staffOnly && !note.staffOnly) || (isHealthNote(than) && !isHealthNote(note));

export const targetOf = (entry: Entry): Target => ({
    id: entry.id,
    version: entry.version,
    note: noteFormat.parse({
        ...entry,
        category: entry.category ?? 'other',
        text: entry.text ?? entry.withdrawn_text ?? '',
        staffOnly: entry.staff_only,
        reason: null,
        happenedAt: null,
        occurredAt: Date.parse(entry.occurred_at),
        photo: entry.photo_key ? { kind: 'stored', key: entry.photo_key } : { kind: 'none' },
    }),
});

export const mayBeInDiary = (draft: Draft): boolean => draft.target !== null || mayHaveArrived(draft);

export const photoIsDeclared = (draft: Draft): boolean =>
    draft.declaredPhoto !== null && draft.declaredPhoto === localPhotoId(draft.note);

export type Step =
    'locate' | 'create' | 'change' | 'withdraw' | 'upload' | 'attach' | 'give_up_photo' | 'wait' | 'done';

export function nextStep(draft: Draft): Step {
    if (draft.refusal) return 'wait';
    if (!draft.target) return draft.insteadOf ? 'locate' : 'create';
    if (draft.withdrawReason) return 'withdraw';
    if (draft.attempt) return 'change';
    const photoAsIs = draft.note.photo.kind === 'unchanged' || photoIsDeclared(draft);
    if (!draft.textSent && !(photoAsIs && sameWording(draft.note, draft.target.note))) return 'change';
    if (!draft.declaredPhoto) return 'done';
    if (!photoIsDeclared(draft)) return 'give_up_photo';
    return draft.uploaded?.photoId === draft.declaredPhoto ? 'attach' : 'upload';
}

export const onlyPhotoLeft = (draft: Draft): boolean =>
    ['upload', 'attach', 'give_up_photo'].includes(nextStep({ ...draft, refusal: null }));

/** A draft that left the queue while somebody was looking at it. Repeating its request finds the entry again. */
export const presumedDelivered = (seen: Draft): Draft => ({
    ...seen,
    attempt: onlyPhotoLeft(seen) ? null : attempted(seen).attempt,
    note: { ...seen.note, photo: UNCHANGED },
});

export const revised = (draft: Draft, note: Note): Draft => ({
    ...draft,
    note,
    revision: draft.revision + 1,
    textSent: false,
    withdrawReason: null,
    refusal: null,
});

/** Takes back a change to an entry. One that may have arrived is sent again and then undone. */
export function changeDropped(draft: Draft, target: Target): Draft {
    const { reason } = draft.note;
    const keptPhoto = photoIsDeclared(draft) ? draft.note.photo : UNCHANGED;
    const photoInDoubt = draft.attempt && !samePhoto(draft.attempt.note, { ...draft.note, photo: keptPhoto });
    return revised(draft, { ...target.note, reason, photo: photoInDoubt ? target.note.photo : keptPhoto });
}

/** Null when giving the photo up was refused as well, which leaves nothing more to try. */
export const photoDropped = (draft: Draft): Draft | null =>
    draft.refusal && !localPhotoId(draft.note)
        ? null
        : { ...revised(draft, { ...draft.note, photo: UNCHANGED }), textSent: true };

export const attempted = (draft: Draft): Draft =>
    draft.attempt ? draft : { ...draft, attempt: { revision: draft.revision, note: draft.note } };

/** The server answers with whichever attempt reached it first, so that is compared with what the note says now. */
export function created(draft: Draft, entry: Entry): Draft {
    const target = targetOf(entry);
    const neverChanged = draft.revision === 1;
    const { staffOnly, category } = draft.attempt?.note ?? draft.note;
    const stillOurs =
        entry.version === 1 || [draft.note, draft.attempt?.note].some((note) => note && sameWording(note, target.note));
    const photoId = localPhotoId(draft.note);
    const hasPhoto = entry.photo_pending || entry.photo_key !== null;
    const nothingToRemove = draft.note.photo.kind === 'none' && !hasPhoto;
    return {
        ...draft,
        note: nothingToRemove ? { ...draft.note, photo: UNCHANGED } : draft.note,
        // Naming the first version, with the readers that it had, turns somebody else's edit into a conflict.
        target: stillOurs ? target : { ...target, version: 1, note: { ...target.note, staffOnly, category } },
        attempt: null,
        textSent: neverChanged,
        declaredPhoto: entry.photo_pending ? (photoId ?? REMOVED_PHOTO) : neverChanged ? photoId : null,
    };
}

export function changed(draft: Draft, sent: NonNullable<Draft['attempt']>, entry: Entry): Draft {
    return {
        ...draft,
        target: targetOf(entry),
        attempt: null,
        textSent: draft.revision === sent.revision,
        declaredPhoto: sent.note.photo.kind === 'unchanged' ? draft.declaredPhoto : localPhotoId(sent.note),
    };
}

/** An entry as it is filed now, and how often it has been edited since the version that a draft knows. */
export interface Filing {
    entry: Entry;
    edits: number;
}

/**
 * Takes a change along to the copy of its refiled entry. Null if its author must look first: someone else has edited it,
 * or the change would show it to a family whom she was never told of.
 */
export function followed(draft: Draft, { entry, edits }: Filing): Draft | null {
    const target = targetOf(entry);
    const editedByOthers = edits > 0 && !(draft.attempt && sameWording(draft.attempt.note, target.note));
    return editedByOthers || isWider(draft.note, target.note) ? null : { ...draft, target, attempt: null };
}

/** A new entry goes where the one that it stands in for is now, and is as narrow as that one was made meanwhile. */
export function located(draft: Draft, seen: Note, entry: Entry): Draft {
    const now = targetOf(entry).note;
    const note: Note = {
        ...draft.note,
        staffOnly: draft.note.staffOnly || (now.staffOnly && !seen.staffOnly),
        category: isHealthNote(now) && !isHealthNote(seen) ? now.category : draft.note.category,
    };
    return { ...draft, note, residentId: entry.resident_id, insteadOf: null };
}

export function photoSettled(draft: Draft, photoId: string | null, entry: Entry | null): Draft {
    const delivered = localPhotoId(draft.note) === photoId;
    return {
        ...draft,
        note: delivered ? { ...draft.note, photo: UNCHANGED } : draft.note,
        target:
            entry && draft.target
                ? { ...draft.target, note: { ...draft.target.note, photo: targetOf(entry).note.photo } }
                : draft.target,
        declaredPhoto: null,
    };
}

/** `before` is the draft as it was before the refused request was noted in it. Null drops the draft. */
export function refused(draft: Draft, before: Draft, refusal: NonNullable<Draft['refusal']>): Draft | null {
    // A refusal says nothing about an earlier request for the same new entry.
    const attempt = draft.target ? null : before.attempt;
    if (draft.withdrawReason && !draft.target) return null;
    const refusedRevision = nextStep(before) === 'change' ? attempted(before).attempt?.revision : before.revision;
    return { ...draft, attempt, refusal: draft.revision === refusedRevision ? refusal : null };
}
