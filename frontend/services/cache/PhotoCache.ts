import { mediaEndpoints, type Rendition } from '@carehome/contract/media';
import type { Account } from '../account/Account';
import { accounts } from '../account/AccountService';
import { isRefusal } from '../api/ApiError';
import { ownServerUrl } from '../api/ServerAddress';
import { socket } from '../api/SocketService';
import { Signal } from '../runtime/Signal';
import { UnreadableError } from '../storage/SealedStorage';

const PREFIX = 'photo/';

/** After each of these, a photo that the member could see may be out of their reach. */
const RECHECK_AFTER = ['ready', 'access.changed', 'resident.changed', 'diary.withdrawn', 'diary.updated'];

const nameOf = (mediaKey: string, rendition: Rendition) => `${PREFIX}${mediaKey}/${rendition}`;
const keyOf = (name: string) => name.slice(PREFIX.length, name.lastIndexOf('/'));

/** Tells what is on screen to let go of a photo. A null key means every photo. */
export const photoDropped = new Signal<[account: Account, mediaKey: string | null]>();

const downloads = new WeakMap<Account, Map<string, Promise<Uint8Array>>>();

function downloadsOf(account: Account) {
    const running = downloads.get(account) ?? new Map<string, Promise<Uint8Array>>();
    downloads.set(account, running);
    return running;
}

async function download({ api }: Account, key: string, rendition: Rendition, knownUrl?: string | null) {
    const follow = async (url: string) => {
        const token = new URL(ownServerUrl(url)).searchParams.get('token') ?? '';
        return (await api.download(mediaEndpoints.fetchFile, { params: { key, rendition }, query: { token } })).bytes;
    };
    const freshUrl = async () => {
        const links = await api.call(mediaEndpoints.links, { params: { key } });
        return rendition === 'full' ? links.url : (links.thumbnail_url ?? links.url);
    };
    try {
        return await follow(knownUrl ?? (await freshUrl()));
    } catch (error) {
        if (!isRefusal(error, 'link_expired')) throw error;
        return follow(await freshUrl());
    }
}

export async function cachedPhoto(
    account: Account,
    mediaKey: string,
    rendition: Rendition,
): Promise<Uint8Array | null> {
    try {
        return await account.cache.readBlob(nameOf(mediaKey, rendition));
    } catch (error) {
        if (error instanceof UnreadableError) return null;
        throw error;
    }
}

/** A JPEG from the member's sealed cache, or else from the server. `knownUrl` is a signed link that a list gave. */
export async function loadPhoto(
    account: Account,
    mediaKey: string,
    rendition: Rendition,
    knownUrl?: string | null,
): Promise<Uint8Array> {
    const cached = await cachedPhoto(account, mediaKey, rendition);
    if (cached) return cached;

    const name = nameOf(mediaKey, rendition);
    const running = downloadsOf(account);
    const earlier = running.get(name);
    if (earlier) return earlier;

    const own = download(account, mediaKey, rendition, knownUrl);
    running.set(name, own);
    try {
        const bytes = await own;
        await account.cache.writeBlob(name, bytes);
        // A photo that was dropped while on its way must not come back into the cache.
        if (running.get(name) !== own) await account.cache.removeBlob(name);
        return bytes;
    } finally {
        if (running.get(name) === own) running.delete(name);
    }
}

export async function dropPhoto(account: Account, mediaKey: string): Promise<void> {
    const names = [nameOf(mediaKey, 'full'), nameOf(mediaKey, 'thumbnail')];
    for (const name of names) downloadsOf(account).delete(name);
    await Promise.all(names.map((name) => account.cache.removeBlob(name)));
    photoDropped.emit(account, mediaKey);
}

/** Asks the server which of the cached photos the member may still see, and drops the rest. */
export async function recheckPhotos(account: Account): Promise<void> {
    const names = [...downloadsOf(account).keys(), ...(await account.cache.blobKeys(PREFIX))];
    const keys = [...new Set(names.map(keyOf))];
    if (keys.length === 0) return;
    const readable = new Set((await account.api.call(mediaEndpoints.readable, { body: { keys } })).keys);
    await Promise.all(keys.filter((key) => !readable.has(key)).map((key) => dropPhoto(account, key)));
}

socket.subscribe(async ({ type }) => {
    const account = accounts.active();
    if (account && RECHECK_AFTER.includes(type)) await recheckPhotos(account);
});

accounts.onWipe((account, reason) => {
    downloadsOf(account).clear();
    if (reason === 'access') photoDropped.emit(account, null);
});
