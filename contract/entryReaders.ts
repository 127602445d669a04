import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, instant, listOf } from './fields';
import { role } from './roles';

/** `until` is null while it lasts. */
const span = z.object({ from: instant, until: instant.nullable() });
export type Span = z.infer<typeof span>;

/** How long something lasted, rounded up to the minute: the days, hours and minutes that are not zero. */
export function lengthOf(from: string, until: string) {
    const minutes = Math.max(1, Math.ceil((Date.parse(until) - Date.parse(from)) / 60_000));
    const parts = [
        { unit: 'day', count: Math.floor(minutes / (24 * 60)) },
        { unit: 'hour', count: Math.floor(minutes / 60) % 24 },
        { unit: 'minute', count: minutes % 60 },
    ] as const;
    return parts.filter(({ count }) => count > 0);
}

/** Someone who could read the entry, and so may have received or opened it. The signs below never show that they did not. */
export const entryReader = span.extend({
    member_id: id,
    /** As it was then, and today's if that is another. */
    name: z.string(),
    name_now: z.string().nullable(),
    role,
    /** Their app has marked this diary as read up to the entry's receipt or beyond. */
    opened_diary: z.boolean(),
    commented: z.boolean(),
    /** Exports by or for them that may hold the entry. */
    exported_at: z.array(instant),
});
export type EntryReader = z.infer<typeof entryReader>;

/** `shared` is when the entry was neither staff-only nor withdrawn. The list is always whole. */
export const entryReaders = listOf(entryReader).extend({ shared: z.array(span) });
export type EntryReaders = z.infer<typeof entryReaders>;

export const entryReaderEndpoints = {
    list: {
        method: 'GET',
        path: '/diary/:id/readers',
        summary: 'Which of the family could read an entry, and for how long',
        access: 'admin',
        params: byId,
        response: entryReaders,
    },
    print: {
        method: 'GET',
        path: '/diary/:id/readers/pdf',
        summary: 'The same as a page to print, without the entry’s text',
        access: 'admin',
        params: byId,
    },
} as const satisfies Endpoints;
