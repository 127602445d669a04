import { createStore, del, get, keys, promisifyRequest } from 'idb-keyval';
import type * as Phone from './DeviceShelves';

// AsyncStorage on the web is localStorage, which a tab may read stale and which reaches the disk seconds late.
function shelf(name: Phone.ShelfName): Phone.Shelf {
    const store = createStore(`carehome-${name}`, name);
    return {
        get: async (key) => (await get<Uint8Array>(key, store)) ?? null,
        set: (key, bytes) =>
            store('readonly', ({ transaction: { db } }) => {
                const flushed = db.transaction(name, 'readwrite', { durability: 'strict' });
                flushed.objectStore(name).put(bytes, key);
                return promisifyRequest(flushed);
            }),
        remove: (key) => del(key, store),
        keys: () => keys<string>(store),
    };
}

export const shelves: typeof Phone.shelves = { entries: shelf('entries'), blobs: shelf('blobs') };
