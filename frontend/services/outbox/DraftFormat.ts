import { category, wording, type Wording } from '@carehome/contract/entryContent';
import * as z from 'zod';

const photo = z.discriminatedUnion('kind', [
    /** Whatever the entry has, which for a new note is nothing. */
    z.object({ kind: z.literal('unchanged') }),
    z.object({ kind: z.literal('none') }),
    z.object({ kind: z.literal('stored'), key: z.string() }),
    z.object({ kind: z.literal('local'), id: z.string(), contentType: z.string() }),
]);
export type NotePhoto = z.infer<typeof photo>;

/** An entry's wording, and what a device keeps with it. */
export const noteFormat = wording.omit({ staff_only: true }).extend({
    staffOnly: wording.shape.staff_only,
    reason: z.string().nullable(),
    /** On the believed clock; null is the moment of Save. */
    happenedAt: z.number().nullable(),
    /** When an entry that the server has happened, on the server's clock. Without it, a change leaves that time alone. */
    occurredAt: z.number().nullish(),
    photo,
});
export type Note = z.infer<typeof noteFormat>;

/** The version of an entry that a change is made to, and what that version says. */
const target = z.object({ id: z.string(), version: z.number(), note: noteFormat });
export type Target = z.infer<typeof target>;

/** A saved note, until the server has all of it. */
export const draftFormat = z.object({
    format: z.literal(1),
    id: z.string(),
    clientId: z.string(),
    memberId: z.string(),
    residentId: z.string(),
    /** The place in the queue, which a clock cannot be trusted with. */
    order: z.number(),
    saved: z.object({ wall: z.number(), ticks: z.number(), run: z.string(), believed: z.number() }),
    /** Counts the author's changes. */
    revision: z.number(),
    note: noteFormat,
    /** Null until the server has confirmed that the entry exists. */
    target: target.nullable(),
    /** The entry that this new one is written in place of, until the server has said where that is filed by now. */
    insteadOf: target.nullish(),
    /** A request with no answer yet, which may have reached the server. Stored before it leaves. */
    attempt: z.object({ revision: z.number(), note: noteFormat }).nullable(),
    textSent: z.boolean(),
    /** The local photo that the entry is waiting for. */
    declaredPhoto: z.string().nullable(),
    uploaded: z.object({ photoId: z.string(), key: z.string() }).nullable(),
    /** Set when the note was discarded too late to be simply dropped. */
    withdrawReason: z.string().nullable(),
    refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
    /** The half-typed text that this draft took the place of. */
    typedToken: z.string().nullable(),
});
export type Draft = z.infer<typeof draftFormat>;

/** What an editor was opened on: nothing, an entry, a queued note, or a queued note and its entry's newest version. */
const basis = z.object({ residentId: z.string(), draft: draftFormat.nullable(), target: target.nullable() });
export type Basis = z.infer<typeof basis>;

/** Text still in the editor. It is never sent. */
export const typedFormat = z.object({
    format: z.literal(1),
    /** The id of the draft, entry or resident that the editor was opened with. */
    slot: z.string(),
    token: z.string(),
    basis,
    note: noteFormat.extend({ category: category.nullable() }),
});
export type Typed = z.infer<typeof typedFormat>;
export type TypedNote = Typed['note'];

const typedWording = wording.extend({ category: category.nullable() });

/** A note's wording under the API's names. */
export const wordingOf = <Of extends TypedNote>(note: Of) =>
    typedWording.parse({ ...note, staff_only: note.staffOnly }) as Omit<Wording, 'category'> & Pick<Of, 'category'>;
