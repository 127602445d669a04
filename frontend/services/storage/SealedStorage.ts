import type * as z from 'zod';
import { cacheArea, inPlaceOfCaches, storeInCache } from './CacheBudget';
import { loadCipher } from './DeviceCipher';
import { shelves, type ShelfName } from './DeviceShelves';
import { otherTabs } from './OtherTabs';

/** The first byte of everything stored. */
const FORMAT = 1;

const FULL = /quota|disk is full|SQLITE_FULL|ENOSPC|no space|out of space|enough space/i;

export class StorageFullError extends Error {
    override readonly name = 'StorageFullError';
}

export class UnreadableError extends Error {
    override readonly name = 'UnreadableError';
}

const isFull = (error: unknown) => FULL.test(String(error));
const utf8 = (text: string) => new TextEncoder().encode(text);

/** Encrypted JSON entries and binary blobs within one area of the device. Keys are stored in the clear. */
export class SealedStorage {
    private readonly prefix: string;

    constructor(area: string) {
        this.prefix = `${area}/`;
    }

    async read<Schema extends z.ZodType>(key: string, schema: Schema): Promise<z.output<Schema> | null> {
        const bytes = await this.open('entries', key);
        if (!bytes) return null;
        const parsed = schema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
        if (!parsed.success) throw new UnreadableError(`${key} has an unknown shape.`);
        return parsed.data;
    }

    /** For what can be had again: an unreadable entry counts as a missing one. */
    async readOrNull<Schema extends z.ZodType>(key: string, schema: Schema): Promise<z.output<Schema> | null> {
        try {
            return await this.read(key, schema);
        } catch (error) {
            if (error instanceof UnreadableError) return null;
            throw error;
        }
    }

    write(key: string, value: unknown): Promise<void> {
        return this.seal('entries', key, utf8(JSON.stringify(value)));
    }

    async remove(key: string): Promise<void> {
        await shelves.entries.remove(this.prefix + key);
        otherTabs.announce(this.prefix + key);
    }

    keys(prefix = ''): Promise<string[]> {
        return this.list('entries', prefix);
    }

    readBlob(key: string): Promise<Uint8Array | null> {
        return this.open('blobs', key);
    }

    writeBlob(key: string, bytes: Uint8Array): Promise<void> {
        return this.seal('blobs', key, bytes);
    }

    removeBlob(key: string): Promise<void> {
        return shelves.blobs.remove(this.prefix + key);
    }

    blobKeys(prefix = ''): Promise<string[]> {
        return this.list('blobs', prefix);
    }

    /** Tells of what other browser tabs write or remove here. */
    onChange(listener: (key: string) => void): () => void {
        return otherTabs.subscribe((changed) => {
            if (changed.startsWith(this.prefix)) listener(changed.slice(this.prefix.length));
        });
    }

    protected async store(shelf: ShelfName, fullKey: string, bytes: Uint8Array): Promise<void> {
        const write = () => shelves[shelf].set(fullKey, bytes);
        try {
            await write().catch((error: unknown) => (isFull(error) ? inPlaceOfCaches(write) : Promise.reject(error)));
        } catch (error) {
            throw isFull(error) ? new StorageFullError('This device’s storage is full.', { cause: error }) : error;
        }
    }

    private async seal(shelf: ShelfName, key: string, plain: Uint8Array): Promise<void> {
        const fullKey = this.prefix + key;
        const sealed = await (await loadCipher()).seal(plain, utf8(fullKey));
        const stored = new Uint8Array(1 + sealed.length);
        stored[0] = FORMAT;
        stored.set(sealed, 1);
        await this.store(shelf, fullKey, stored);
        otherTabs.announce(fullKey);
    }

    private async open(shelf: ShelfName, key: string): Promise<Uint8Array | null> {
        const fullKey = this.prefix + key;
        const stored = await shelves[shelf].get(fullKey);
        if (!stored) return null;
        if (stored[0] !== FORMAT) throw new UnreadableError(`${key} has an unknown format.`);
        const cipher = await loadCipher();
        try {
            return await cipher.open(stored.slice(1), utf8(fullKey));
        } catch (error) {
            throw new UnreadableError(`${key} is damaged.`, { cause: error });
        }
    }

    private async list(shelf: ShelfName, prefix: string): Promise<string[]> {
        const all = await shelves[shelf].keys();
        return all.filter((key) => key.startsWith(this.prefix + prefix)).map((key) => key.slice(this.prefix.length));
    }
}

/** Copies of what the server holds. Any may be evicted, and a write is skipped when there is no room for it. */
export class SealedCache extends SealedStorage {
    /** False from sign-out on, so that an answer still under way is not stored after the wipe. */
    accepting = false;

    constructor(memberId: string) {
        super(cacheArea(memberId));
    }

    protected override async store(shelf: ShelfName, fullKey: string, bytes: Uint8Array): Promise<void> {
        try {
            await storeInCache(shelf, fullKey, bytes, () => this.accepting);
        } catch (error) {
            // The older copy may hold something that has since been withdrawn.
            await shelves[shelf].remove(fullKey);
            if (!isFull(error)) throw error;
        }
    }
}
