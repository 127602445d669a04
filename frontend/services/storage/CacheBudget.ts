import * as z from 'zod';
import { shelves, type ShelfName } from './DeviceShelves';
import { withMutex } from './Mutex';

const MEGABYTE = 1024 * 1024;
const PREFIX = 'cache/';
const LOCK = 'cache-budget';

/** For all members together. Android's AsyncStorage holds 6 MB, and Base64 adds a third. */
export const CACHE_BYTES: Record<ShelfName, number> = { entries: 2.25 * MEGABYTE, blobs: 100 * MEGABYTE };
const CACHE_ITEMS = 1000;

/** Key and size of what each shelf caches, oldest first. */
const ledger = z.array(z.tuple([z.string(), z.number()]));
type Ledger = z.infer<typeof ledger>;

const ledgerKey = (shelf: ShelfName) => `cache-ledger-v1/${shelf}`;

async function readLedger(shelf: ShelfName): Promise<Ledger> {
    const stored = await shelves.entries.get(ledgerKey(shelf));
    return stored ? ledger.parse(JSON.parse(new TextDecoder().decode(stored))) : [];
}

const writeLedger = (shelf: ShelfName, lines: Ledger) =>
    shelves.entries.set(ledgerKey(shelf), new TextEncoder().encode(JSON.stringify(lines)));

const isOver = (shelf: ShelfName, lines: Ledger) =>
    lines.length > CACHE_ITEMS || lines.reduce((sum, [, size]) => sum + size, 0) > CACHE_BYTES[shelf];

export const cacheArea = (memberId: string): string => `${PREFIX}${memberId}`;

/** Stores `bytes`, evicting the oldest items to stay within budget. `wanted` is asked once no wipe is under way. */
export const storeInCache = (shelf: ShelfName, key: string, bytes: Uint8Array, wanted: () => boolean): Promise<void> =>
    withMutex(LOCK, async () => {
        if (!wanted()) return;
        if (bytes.length > CACHE_BYTES[shelf]) return shelves[shelf].remove(key);

        let lines = (await readLedger(shelf)).filter(([listed]) => listed !== key);
        const added: Ledger = [[key, bytes.length]];
        if (isOver(shelf, [...lines, ...added])) {
            const present = new Set(await shelves[shelf].keys());
            lines = lines.filter(([listed]) => present.has(listed));
        }
        for (const [oldest] of [...lines]) {
            if (!isOver(shelf, [...lines, ...added])) break;
            await shelves[shelf].remove(oldest);
            lines.shift();
        }
        await writeLedger(shelf, [...lines, ...added]);
        await shelves[shelf].set(key, bytes);
    });

async function removeCached(isKept: (key: string) => boolean): Promise<void> {
    for (const shelf of Object.values(shelves)) {
        const doomed = (await shelf.keys()).filter((key) => key.startsWith(PREFIX) && !isKept(key));
        await Promise.all(doomed.map((key) => shelf.remove(key)));
    }
}

export const dropCachesExcept = (memberIds: string[]): Promise<void> =>
    withMutex(LOCK, () => removeCached((key) => memberIds.some((id) => key.startsWith(`${cacheArea(id)}/`))));

/** Empties every cache, and lets none refill before `write` has had the room. */
export const inPlaceOfCaches = (write: () => Promise<void>): Promise<void> =>
    withMutex(LOCK, async () => {
        await removeCached(() => false);
        await Promise.all([shelves.entries.remove(ledgerKey('entries')), shelves.entries.remove(ledgerKey('blobs'))]);
        await write();
    });
