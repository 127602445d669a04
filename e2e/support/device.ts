import { expect } from 'vitest';
import type { App } from './App';

/** What the device's cache holds, opened with the page's own key. */
export const storedCache = (app: App): Promise<string> =>
    app.page.evaluate(`(async () => {
        const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const ask = async (store, question) => {
            const database = await done(indexedDB.open('carehome-' + store));
            return done(question(database.transaction(store).objectStore(store))).finally(() => database.close());
        };
        const key = await ask('keys', (store) => store.get('storage-key'));
        let text = '';
        for (const name of await ask('entries', (store) => store.getAllKeys())) {
            const stored = name.startsWith('cache/') && (await ask('entries', (store) => store.get(name)));
            if (!stored) continue;
            const gcm = { name: 'AES-GCM', iv: stored.slice(1, 13), additionalData: new TextEncoder().encode(name) };
            text += new TextDecoder().decode(await crypto.subtle.decrypt(gcm, key, stored.slice(13)));
        }
        return text;
    })()`);

/** Resolves once the app would open with no network. */
export const serviceWorkerReady = (app: App) =>
    expect.poll(() => app.page.evaluate('Boolean(navigator.serviceWorker.controller)'), { timeout: 60_000 }).toBe(true);

/** Counts the server's `ready` messages to this page from now on. */
export function countReadySockets(app: App) {
    let count = 0;
    app.page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => payload.includes('"ready"') && count++),
    );
    return () => count;
}

/** Reloads the app, and returns when its socket is ready. */
export async function reopen(app: App) {
    const readySockets = countReadySockets(app);
    await app.goto('/diary');
    await expect.poll(readySockets).toBe(1);
    return readySockets;
}
