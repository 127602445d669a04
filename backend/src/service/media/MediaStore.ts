import type { Rendition } from '@carehome/contract/media';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { link, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { codeOf } from '../../config/DataFolder';
import { roomOn } from '../../config/DiskRoom';

/** Gives `instead` where a file operation fails with `code`. */
const onCode =
    <T>(code: string, instead: T) =>
    (error: unknown): T => {
        if (codeOf(error) === code) return instead;
        throw error;
    };

async function flush(path: string): Promise<void> {
    const handle = await open(path, 'r');
    try {
        await handle.sync();
    } finally {
        await handle.close();
    }
}

// Windows cannot flush a folder, and NTFS journals names by itself.
const flushFolder = (path: string) => (process.platform === 'win32' ? Promise.resolve() : flush(path));

const PRIVATE_FILE = { mode: 0o600, flush: true };
const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

/**
 * Files on disk, by media key. Uploads land in `incoming/<key>/` and only checked files reach `files/`, where no file is
 * ever written to.
 */
export class MediaStore {
    constructor(readonly root: string) {}

    pathOf(key: string, rendition: Rendition): string {
        return join(this.root, 'files', key.slice(0, 2), `${key}.${rendition}`);
    }

    hasRoomFor(size: number): boolean {
        return roomOn(this.root).forUploads > size;
    }

    /** Lends a name for a file on the same disk, and removes whatever is left under it. */
    async withScratch<Result>(key: string, work: (path: string) => Promise<Result>): Promise<Result> {
        await mkdir(this.incomingOf(key), PRIVATE_FOLDER);
        const path = this.scratchPath(key);
        try {
            return await work(path);
        } finally {
            await rm(path, { force: true });
        }
    }

    /** Streams an upload to disk. It counts as received only once the last byte is written. */
    receive(key: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
        return this.withScratch(key, async (part) => {
            await pipeline(bytes, createWriteStream(part, PRIVATE_FILE));
            await rename(part, this.receivedPath(key));
        });
    }

    /** Gives the received file a name of its own, so that another PUT cannot swap it between its check and its keeping. */
    claim(key: string): Promise<string | null> {
        const claimed = this.scratchPath(key);
        return link(this.receivedPath(key), claimed).then(() => claimed, onCode('ENOENT', null));
    }

    /** Makes a claimed file, or bytes made from it, permanent. Once this resolves they survive a power cut. */
    async keep(key: string, rendition: Rendition, content: string | Uint8Array): Promise<void> {
        const source = typeof content === 'string' ? content : this.scratchPath(key);
        if (typeof content !== 'string') await writeFile(source, content, PRIVATE_FILE);

        const target = this.pathOf(key, rendition);
        const created = await mkdir(dirname(target), PRIVATE_FOLDER);
        await link(source, target).catch(onCode('EEXIST', undefined));
        await flushFolder(dirname(target));
        if (created) await Promise.all([join(this.root, 'files'), this.root].map(flushFolder));
    }

    /** Puts a flushed file in a kept one's place, in one step. Whoever has the old one open or linked keeps all of it. */
    async replace(key: string, rendition: Rendition, source: string): Promise<void> {
        const target = this.pathOf(key, rendition);
        await rename(source, target);
        await flushFolder(dirname(target));
    }

    discardIncoming(key: string): Promise<void> {
        return rm(this.incomingOf(key), { recursive: true, force: true, maxRetries: 3 });
    }

    async remove(key: string): Promise<void> {
        const full = this.pathOf(key, 'full');
        await rm(full, { force: true });
        await rm(this.pathOf(key, 'thumbnail'), { force: true });
        await this.discardIncoming(key);
        await flushFolder(dirname(full)).catch(onCode('ENOENT', undefined));
    }

    /** Removes what uploads and crashes left in `incoming/` before a time. */
    async sweepIncoming(before: number): Promise<void> {
        for (const key of await readdir(this.incomingOf('')).catch(onCode('ENOENT', []))) {
            const folder = await stat(this.incomingOf(key)).catch(onCode('ENOENT', null));
            if (folder && folder.mtimeMs < before) await this.discardIncoming(key);
        }
    }

    private incomingOf(key: string): string {
        return join(this.root, 'incoming', key);
    }

    private receivedPath(key: string): string {
        return join(this.incomingOf(key), 'received');
    }

    private scratchPath(key: string): string {
        return join(this.incomingOf(key), randomUUID());
    }
}
