import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { category, entryContent } from './entryContent';
import type { Refusals } from './errors';
import {
    aboutOne,
    clientId,
    day,
    id,
    instant,
    listOf,
    newer,
    nothing,
    optionalText,
    pageQuery,
    text,
    tidyTime,
    typedChoice,
    typedInstant,
} from './fields';
import { limits } from './limits';

export const diaryRefusals = {
    edit_window_closed: [409, 'An entry can be changed for 24 hours. Write a new one, or ask an admin.'],
    version_conflict: [409, 'Someone else changed this entry meanwhile.'],
    entry_withdrawn: [409, 'This entry was withdrawn.'],
    photo_not_expected: [409, 'This entry is not waiting for a photo.'],
    reason_required: [400, 'Give a reason for this change.'],
    same_resident: [400, 'Choose a different resident.'],
    time_impossible: [400, 'It cannot have happened after the entry was received, or over 400 days before.'],
    not_a_reader: [409, 'This member cannot read this diary now: they are not linked, not active, or staff.'],
    export_too_large: [413, 'These days hold over 20,000 entries. Export a shorter stretch at a time.'],
} as const satisfies Refusals;

export const entry = entryContent.extend({
    id,
    /** Shown to the author alone. */
    client_id: z.string().nullable(),
    resident_id: id,
    /** These three are null for family once the entry is withdrawn. */
    author_id: id.nullable(),
    /** As it was when the entry was written. */
    author_name: z.string().nullable(),
    category: category.nullable(),
    /** For staff, the author's name today, if that is another. */
    author_name_now: newer(z.string()),
    /** Null once withdrawn. */
    text: z.string().nullable(),
    /** For staff, what a withdrawn entry said. */
    withdrawn_text: z.string().nullable(),
    photo_pending: z.boolean(),
    occurred_at: instant,
    time_uncertain: z.boolean(),
    created_at: instant,
    editable_until: instant,
    edited_at: instant.nullable(),
    withdrawn_at: instant.nullable(),
    /** For staff, the entry that this one is the copy of, and the copy that took this one's place. */
    refiled_from: newer(id),
    refiled_to: newer(id),
    version: z.number(),
    comment_count: z.number(),
});
export type Entry = z.infer<typeof entry>;

export const entryText = text(limits.entryText);
export const reason = text(limits.reason);

const typedContent = entryContent.extend({ category: typedChoice(category), text: entryText, photo_key: id.nullish() });

// Any string passes, since a wrong clock must never get a note refused.
const deviceInstant = z.string().max(100).overwrite(tidyTime).nullish();

/** Times are on the device's clock; the server shifts them by its own clock less `device_time`. */
export const newEntry = typedContent.extend({
    client_id: clientId,
    staff_only: z.boolean().default(false),
    /** When it happened. */
    occurred_at: deviceInstant,
    /** When Save was pressed, if that is later than `occurred_at`. */
    saved_at: deviceInstant,
    /** When this request was sent. */
    device_time: deviceInstant,
    /** Declares one photo that will follow through `attachPhoto`. */
    photo_pending: z.boolean().default(false),
});
export type NewEntry = z.output<typeof newEntry>;

/** Repeating the change that made the current version succeeds and changes nothing, so a retry is safe. */
export const entryChange = typedContent.partial().extend({
    version: z.int32().min(1),
    photo_pending: z.boolean().optional(),
    /** Corrects when it happened. It is taken as it stands, with no shift for the device's clock. */
    occurred_at: deviceInstant,
    reason: optionalText(limits.reason),
});
export type EntryChange = z.output<typeof entryChange>;

export const entryVersion = entryContent.extend({
    /** The place in the history. That of a refiled entry begins with its original's versions. */
    step: z.number(),
    /** Starts again at 1 on the copy that a refile makes. */
    version: z.number(),
    // A newer server may know other kinds of change.
    change: z.enum(['written', 'edited', 'withdrawn', 'refiled']).catch('edited'),
    changed_by: id,
    changed_by_name: z.string(),
    changed_by_name_now: z.string().nullable(),
    changed_at: instant,
    reason: z.string().nullable(),
    occurred_at: instant,
    /** For a refile, the other diary and the entry in it. */
    moved: z
        .object({
            direction: z.enum(['from', 'to']),
            entry_id: id,
            resident_id: id,
            resident_name: z.string(),
            room: z.string().nullable(),
        })
        .nullable(),
});
export type EntryVersion = z.infer<typeof entryVersion>;

export const diaryQuery = pageQuery.extend({
    /** Every word must occur, in any case and with any accents. */
    q: optionalText(limits.searchText),
    category: typedChoice(category).optional(),
    /** Starts the list at the end of this day in the home's time zone. */
    until: day.optional(),
});
export type DiaryQuery = z.output<typeof diaryQuery>;

export const handoverQuery = pageQuery.extend({
    hours: z.coerce
        .number<number>()
        .pipe(z.literal([12, 24]))
        .default(12),
});
export type HandoverQuery = z.output<typeof handoverQuery>;

/** A resident, with the entries that happened or arrived within the hours asked for. */
export const handoverRow = z.object({ id, name: z.string(), room: z.string().nullable(), entries: z.array(entry) });
export type HandoverRow = z.infer<typeof handoverRow>;

export const diaryEndpoints = {
    list: {
        method: 'GET',
        path: '/residents/:id/diary',
        summary: 'List or search a resident’s diary, newest first',
        ...aboutOne,
        query: diaryQuery,
        response: listOf(entry),
    },
    create: {
        method: 'POST',
        path: '/residents/:id/diary',
        summary: 'Write an entry; the same client_id again gives the same entry',
        ...aboutOne,
        body: newEntry,
        response: entry,
        status: 201,
    },
    markRead: {
        method: 'PUT',
        path: '/residents/:id/diary/read',
        summary: 'Mark the entries received up to a time as read',
        ...aboutOne,
        body: z.object({ read_until: typedInstant }),
        response: nothing,
    },
    read: { method: 'GET', path: '/diary/:id', summary: 'One entry', ...aboutOne, response: entry },
    change: {
        method: 'PATCH',
        path: '/diary/:id',
        summary: 'Edit an entry, keeping the earlier version',
        ...aboutOne,
        body: entryChange,
        response: entry,
    },
    attachPhoto: {
        method: 'PUT',
        path: '/diary/:id/photo',
        summary: 'Deliver the photo declared at Save, or give it up with null; this is not an edit',
        ...aboutOne,
        body: z.object({ photo_key: id.nullable() }),
        response: entry,
    },
    withdraw: {
        method: 'POST',
        path: '/diary/:id/withdraw',
        summary: 'Withdraw an entry',
        ...aboutOne,
        body: z.object({ reason }),
        response: entry,
    },
    refile: {
        method: 'POST',
        path: '/diary/:id/refile',
        summary: 'Withdraw an entry and file its copy on the right resident; answers with the copy',
        ...aboutOne,
        body: z.object({ resident_id: id, reason }),
        response: entry,
    },
    listVersions: {
        method: 'GET',
        path: '/diary/:id/versions',
        summary: 'List an entry’s versions, oldest first, the current one included',
        ...aboutOne,
        query: pageQuery,
        response: listOf(entryVersion),
    },
    handover: {
        method: 'GET',
        path: '/handover',
        summary: 'Every resident’s last 12 or 24 hours',
        access: 'staff',
        query: handoverQuery,
        response: listOf(handoverRow),
    },
} as const satisfies Endpoints;
