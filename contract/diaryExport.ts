import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { byId, day } from './fields';

/** Both days are included, in the home's time zone. */
export const exportQuery = z
    .object({ from: day, to: day, format: z.enum(['pdf', 'json']).default('pdf') })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day comes before the first.' });
export type ExportQuery = z.output<typeof exportQuery>;

export const diaryExportEndpoints = {
    download: {
        method: 'GET',
        path: '/residents/:id/diary/export',
        summary: 'A resident’s diary as a PDF or JSON file, holding what the asker may see',
        access: 'member',
        params: byId,
        query: exportQuery,
    },
} as const satisfies Endpoints;
