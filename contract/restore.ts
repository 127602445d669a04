import * as z from 'zod';
import { entry } from './diary';
import type { Endpoints } from './endpoint';
import { instant, nothing } from './fields';

export const LATEST_ENTRIES = 50;

export const restoreReview = z.object({
    /** When the backup was made. Null for a home that no restore has closed. */
    restored_from: instant.nullable(),
    /** The last that the home received, newest first. */
    entries: z.array(entry),
});
export type RestoreReview = z.infer<typeof restoreReview>;

export const restoreEndpoints = {
    notice: {
        method: 'GET',
        path: '/closed',
        summary: 'Whether a home on this server is closed after a restore',
        access: 'public',
        response: z.object({ closed: z.boolean() }),
    },
    review: {
        method: 'GET',
        path: '/restore',
        summary: 'The time of the restored backup, and the home’s latest entries',
        access: 'admin',
        response: restoreReview,
    },
    reopen: {
        method: 'POST',
        path: '/reopen',
        summary: 'Open the home to all its members again after a restore',
        access: 'admin',
        response: nothing,
    },
} as const satisfies Endpoints;
