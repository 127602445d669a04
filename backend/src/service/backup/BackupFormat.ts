import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { create, extract } from 'tar';
import * as z from 'zod';
import { StartError } from '../../config/StartError';

// A backup is a tar file, followed by one line with the SHA-256 of all that comes before it.
export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
/** As they are named in the data folder. */
export const KEY_FOLDERS = ['keys', 'tls'];

const manifest = z.object({
    format: z.literal(FORMAT),
    created_at: z.string(),
    migrations: z.array(z.string()),
    tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), batches: z.number() })),
    sequences: z.array(z.object({ name: z.string(), value: z.string() })),
    /** Keys of photos and videos whose file was not on the disk. */
    lost_media: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifest>;

export const batchFile = (folder: string, table: number, batch: number) =>
    join(folder, 'rows', `${table}-${batch}.json.gz`);

const lastLine = (sha256: string) => `carehome backup sha256 ${sha256}\n`;
const LAST_LINE_BYTES = lastLine('0'.repeat(64)).length;

export const newerRelease = () => new StartError('This backup comes from a newer release. Upgrade the server first.');

export async function packBackup(folder: string, file: string): Promise<void> {
    await pipeline(
        create({ cwd: folder, portable: true, strict: true, maxReadSize: 1024 * 1024 }, await readdir(folder)),
        async function* (archive: AsyncIterable<Buffer>) {
            const hash = createHash('sha256');
            for await (const chunk of archive) {
                hash.update(chunk);
                yield chunk;
            }
            yield lastLine(hash.digest('hex'));
        },
        createWriteStream(file, { flags: 'wx', mode: 0o600, flush: true }),
    );
}

export async function verifyBackup(file: string): Promise<void> {
    const archiveBytes = (await stat(file)).size - LAST_LINE_BYTES;
    if (archiveBytes > 0) {
        const hash = createHash('sha256');
        for await (const chunk of createReadStream(file, { end: archiveBytes - 1 })) hash.update(chunk);
        if ((await text(createReadStream(file, { start: archiveBytes }))) === lastLine(hash.digest('hex'))) return;
    }
    throw new StartError(`${file} is damaged, cut short or not a backup. Nothing was changed.`);
}

export async function unpackBackup(file: string, folder: string): Promise<void> {
    await extract({
        file,
        cwd: folder,
        strict: true,
        preserveOwner: false,
        // Without this, tar would go by the file's name and unpack "x.br" as Brotli.
        brotli: false,
        zstd: false,
        filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
}

export async function readManifest(folder: string): Promise<Manifest> {
    const found = JSON.parse(await readFile(join(folder, MANIFEST), 'utf8'));
    if (found.format > FORMAT) throw newerRelease();
    return manifest.parse(found);
}
