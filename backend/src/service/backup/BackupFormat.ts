import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { StartError } from '../../config/StartError';

export const FORMAT = 2;
export const MANIFEST = 'manifest.json';
/** As they are named in the data folder. */
export const KEY_FOLDERS = ['keys', 'tls'];

/** What the next backup is held to. */
export const baseline = z.object({
    created_at: z.string(),
    /** Format 1 has neither of these two. */
    entries: z.number().default(0),
    /** How many rows each table was short of its tally. */
    lost_rows: z.record(z.string(), z.number()).default({}),
    /** Keys of photos and videos whose file was not on the disk. */
    lost_media: z.array(z.string()),
});
export type Baseline = z.infer<typeof baseline>;

const manifest = baseline.extend({
    format: z.literal([1, FORMAT]),
    migrations: z.array(z.string()),
    tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), batches: z.number() })),
    sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Manifest = z.infer<typeof manifest>;

export const batchName = (table: number, batch: number) => `rows/${table}-${batch}.json.gz`;

export const newerRelease = () => new StartError('This backup comes from a newer release. Upgrade the server first.');

export async function readManifest(folder: string): Promise<Manifest> {
    const found = JSON.parse(await readFile(join(folder, MANIFEST), 'utf8'));
    if (found.format > FORMAT) throw newerRelease();
    return manifest.parse(found);
}
