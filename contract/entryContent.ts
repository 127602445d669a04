import * as z from 'zod';

export const category = z.enum(['mood', 'meal', 'activity', 'health_note', 'other'], 'Choose a category.');
export type Category = z.infer<typeof category>;

/**
 * What an entry says. Entries, changes, versions, drafts, exports and what the app and the PDF show all take their fields
 * from here. docs/technical/diary.md says how to add one.
 */
export const entryContent = z.object({
    category,
    text: z.string(),
    staff_only: z.boolean(),
    photo_key: z.string().nullable(),
});
export type EntryContent = z.infer<typeof entryContent>;
export type ContentField = keyof EntryContent;

export const CONTENT_FIELDS = entryContent.keyof().options;

/** All of it but the photo, which travels apart. */
export const wording = entryContent.omit({ photo_key: true });
export type Wording = z.infer<typeof wording>;

/** The fields that say who may read an entry are all that a withdrawal leaves in it. */
export const WITHDRAWN_CONTENT = Object.fromEntries(
    CONTENT_FIELDS.filter((field) => field !== 'category' && field !== 'staff_only').map((field) => [field, null]),
);

/** The content alone, of something that holds more. */
export const contentOf = <Holder extends Partial<Record<ContentField, unknown>>>(holder: Holder) =>
    Object.fromEntries(CONTENT_FIELDS.map((field) => [field, holder[field]])) as Pick<Holder, ContentField>;
