import type { Rendition } from '@carehome/contract/media';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { link, mkdir, open, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { codeOf } from '../../config/DataFolder';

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

const RESERVE_BYTES = 500 * 1024 * 1024;
const RESERVE_SHARE = 0.05;

const PRIVATE_FILE = { mode: 0o600, flush: true };
const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

/**
 * Files on disk, by media key. Uploads land in `incoming/<key>/` and only checked files reach `files/`, where nothing is
 * ever overwritten.
 */
export class MediaStore {
    constructor(readonly root: string) {}

    pathOf(key: string, rendition: Rendition): string {
        return join(this.root, 'files', key.slice(0, 2), `${key}.${rendition}`);
    }

    /** Uploads stop a little before the disk is full, since the database needs that room to go on taking notes. */
    async hasRoomFor(size: number): Promise<boolean> {
        const { bavail, blocks, bsize } = await statfs(this.root);
        return bavail * bsize - size > Math.min(RESERVE_BYTES, blocks * bsize * RESERVE_SHARE);
    }

    /** Streams an upload to disk. It counts as received only once the last byte is written. */
    async receive(key: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
        await mkdir(this.incomingOf(key), PRIVATE_FOLDER);
        const part = this.scratchPath(key);
        try {
            await pipeline(bytes, createWriteStream(part, PRIVATE_FILE));
            await rename(part, this.receivedPath(key));
        } finally {
            await rm(part, { force: true });
        }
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
