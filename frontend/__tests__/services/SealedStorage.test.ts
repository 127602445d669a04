import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { CACHE_BYTES, dropCachesExcept } from '../../services/storage/CacheBudget';
import { shelves } from '../../services/storage/DeviceShelves';
import { SealedCache, SealedStorage, StorageFullError, UnreadableError } from '../../services/storage/SealedStorage';

const note = z.object({ text: z.string() });
const anna = new SealedStorage('member/anna');
const ben = new SealedStorage('member/ben');
const cacheOf = (id) => Object.assign(new SealedCache(id), { accepting: true });

/** Fails as Android's AsyncStorage does past its size. */
function limitStorageTo(bytes) {
    const { set, get, keys } = shelves.entries;
    jest.spyOn(shelves.entries, 'set').mockImplementation(async (key, value) => {
        let used = value.length;
        for (const other of await keys()) if (other !== key) used += (await get(other)).length;
        if (used > bytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        await set(key, value);
    });
}

beforeEach(() => AsyncStorage.clear());
const realSet = shelves.entries.set;
afterEach(() => (shelves.entries.set = realSet));

test('entries and blobs come back as written, and lie on the device unreadable', async () => {
    const photo = new TextEncoder().encode('porridge photo');
    await anna.write('outbox/1', { text: 'porridge, Ωμέγα 🙂' });
    await anna.writeBlob('outbox/1_a%b', photo);

    expect(await anna.read('outbox/1', note)).toEqual({ text: 'porridge, Ωμέγα 🙂' });
    expect([...(await anna.readBlob('outbox/1_a%b'))]).toEqual([...photo]);
    expect([await anna.keys('outbox/'), await anna.blobKeys('outbox/')]).toEqual([['outbox/1'], ['outbox/1_a%b']]);
    for (const shelf of Object.values(shelves)) {
        for (const key of await shelf.keys())
            expect(Buffer.from(await shelf.get(key)).includes('porridge')).toBe(false);
    }

    await anna.remove('outbox/1');
    await anna.removeBlob('outbox/1_a%b');
    expect([await anna.read('outbox/1', note), await anna.readBlob('outbox/1_a%b')]).toEqual([null, null]);
});

test('one member’s entry is not listed for another, and does not open when copied to them', async () => {
    await anna.write('draft', { text: 'mine' });
    expect(await ben.keys()).toEqual([]);
    await shelves.entries.set('member/ben/draft', await shelves.entries.get('member/anna/draft'));
    await expect(ben.read('draft', note)).rejects.toThrow(UnreadableError);
});

test.each([
    ['a flipped bit', (bytes) => bytes.map((byte, at) => (at === 20 ? byte ^ 1 : byte))],
    ['a cut-off entry', (bytes) => bytes.slice(0, 9)],
    ['a later format', (bytes) => bytes.map((byte, at) => (at === 0 ? 2 : byte))],
])('%s is reported, kept, and costs no other entry', async (_name, damage) => {
    await anna.write('bad', { text: 'one' });
    await anna.write('good', { text: 'two' });
    await shelves.entries.set('member/anna/bad', damage(await shelves.entries.get('member/anna/bad')));

    await expect(anna.read('bad', note)).rejects.toThrow(UnreadableError);
    expect(await anna.read('good', note)).toEqual({ text: 'two' });
    expect(await anna.keys()).toEqual(['bad', 'good']);
});

test('an entry of the wrong shape is reported', async () => {
    await anna.write('draft', { text: 7 });
    await expect(anna.read('draft', note)).rejects.toThrow(UnreadableError);
});

test('the cache stays within its budget by evicting the oldest, whoever they belong to', async () => {
    const third = 'x'.repeat(CACHE_BYTES.entries / 3);
    await anna.write('draft', { text: 'kept' });
    await cacheOf('anna').write('first', third);
    await cacheOf('ben').write('second', third);
    await cacheOf('ben').write('third', third);

    expect([await cacheOf('anna').keys(), await cacheOf('ben').keys()]).toEqual([[], ['second', 'third']]);
    expect(await anna.keys()).toEqual(['draft']);
});

test('on a full device a draft takes the cache’s place, and the cache never a draft’s', async () => {
    limitStorageTo(3000);
    const text = 'x'.repeat(2000);
    await cacheOf('ben').write('list', text);
    expect(await cacheOf('ben').keys()).toEqual(['list']);

    await anna.write('draft', { text });
    await cacheOf('ben').write('list', text);
    expect(await cacheOf('ben').keys()).toEqual([]);

    await expect(anna.write('another', { text })).rejects.toThrow(StorageFullError);
    expect(await anna.read('draft', note)).toEqual({ text });
});

test('a wipe takes one member’s cache alone, and a late answer does not refill it', async () => {
    const [leaving, staying] = [cacheOf('anna'), cacheOf('ben')];
    await anna.write('draft', { text: 'kept' });
    await Promise.all([
        leaving.write('list', 1),
        leaving.writeBlob('photo', new Uint8Array(3)),
        staying.write('list', 1),
    ]);

    const late = leaving.write('late', 1);
    leaving.accepting = false;
    await Promise.all([dropCachesExcept(['ben']), late]);

    expect([await leaving.keys(), await leaving.blobKeys()]).toEqual([[], []]);
    expect([await staying.keys(), await anna.keys()]).toEqual([['list'], ['draft']]);
});
