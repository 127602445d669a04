import * as z from 'zod';
import { comment } from './comments';
import { entry, entryVersion } from './diary';
import type { Endpoints } from './endpoint';
import { aboutOne, day, id, instant, typedChoice } from './fields';
import { role } from './roles';

/** Both days are included, in the home's time zone. */
export const exportQuery = z
    .object({
        from: day,
        to: day,
        format: typedChoice(z.enum(['pdf', 'json'])).default('pdf'),
        /** For admins: holds exactly what this relative, or the resident's own sign-in, may see. */
        as_member: id.optional(),
    })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day comes before the first.' });
export type ExportQuery = z.output<typeof exportQuery>;

export const MAX_EXPORTED_ENTRIES = 20_000;

export const exportedEntry = entry
    .omit({ client_id: true, resident_id: true, withdrawn_text: true, editable_until: true, comment_count: true })
    .extend({
        /** Oldest first, the current one included. Empty unless the asker is staff. */
        versions: z.array(entryVersion),
        comments: z.array(comment),
    });
export type ExportedEntry = z.infer<typeof exportedEntry>;

/** The JSON file, and what the PDF is printed from. Entries are oldest first. */
export const diaryExport = z.object({
    format_version: z.literal(1),
    facility: z.object({ id, name: z.string(), time_zone: z.string() }),
    resident: z.object({ id, name: z.string(), room: z.string().nullable() }),
    from: day,
    to: day,
    exported_at: instant,
    exported_by: z.object({ id, name: z.string(), role }),
    /** The member whose view an admin exported. */
    exported_for: z.object({ id, name: z.string(), role }).nullable(),
    entries: z.array(exportedEntry),
    /** Entries that happened before these days, and were received, changed or commented on within them. */
    earlier_entries: z.array(exportedEntry),
});
export type DiaryExport = z.infer<typeof diaryExport>;

export const diaryExportEndpoints = {
    download: {
        method: 'GET',
        path: '/residents/:id/diary/export',
        summary: 'A resident’s diary as a PDF or JSON file, holding what the asker may see',
        ...aboutOne,
        query: exportQuery,
    },
} as const satisfies Endpoints;
