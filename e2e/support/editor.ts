import type { App } from './App';
import { button, shown } from './diary';

export const editPath = (entry) => `/write?resident=${entry.resident_id}&entry=${entry.id}`;

export const noteField = (app: App) => app.page.getByRole('textbox', { name: 'Note', exact: true });

/** From the diary: add, category, type. */
export async function typeNote(app: App, text: string, category = 'Meal') {
    await button(app, 'Add entry').click();
    await noteField(app).waitFor();
    await app.page.getByRole('radio', { name: category }).filter({ visible: true }).last().click();
    await noteField(app).fill(text);
}

export async function saveNote(app: App, label = 'Save') {
    await button(app, label).click();
    await noteField(app).waitFor({ state: 'detached' });
}

export async function writeNote(app: App, text: string, category?: string) {
    await typeNote(app, text, category);
    await saveNote(app);
}

export async function choosePhoto(app: App, buffer: Buffer) {
    const chooser = app.page.waitForEvent('filechooser');
    await button(app, 'Choose photo').click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await shown(app, 'Remove photo').waitFor();
}

export const pendingCards = (app: App) => app.page.getByTestId('pending-note').filter({ visible: true });

/** Every key and value in the browser's databases and web storage, with bytes read as text. */
export const rawStorage = (app: App): Promise<[key: string, value: string][]> =>
    app.page.evaluate(`(async () => {
        const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const found = [...Object.entries(localStorage), ...Object.entries(sessionStorage), ['cookie', document.cookie]];
        for (const { name } of await indexedDB.databases()) {
            const database = await done(indexedDB.open(name));
            for (const storeName of database.objectStoreNames) {
                const store = database.transaction(storeName).objectStore(storeName);
                const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
                const text = (value) => ArrayBuffer.isView(value) ? new TextDecoder().decode(value) : JSON.stringify(value);
                found.push(...keys.map((key, index) => [key, text(values[index])]));
            }
            database.close();
        }
        for (const cache of await Promise.all((await caches.keys()).map((name) => caches.open(name)))) {
            for (const request of await cache.keys()) found.push([request.url, await (await cache.match(request)).text()]);
        }
        return found;
    })()`);

export const storedCount = async (app: App, kind: 'draft' | 'typed' | 'photo') =>
    (await rawStorage(app)).filter(([key]) => key.includes(`/outbox/${kind}/`)).length;

/** Oldest first. */
export const entriesOf = async (reader, resident) =>
    (await reader.must.get(`/residents/${resident.id}/diary?limit=200`)).items.reverse();

export const textsOf = async (reader, resident) => (await entriesOf(reader, resident)).map(({ text }) => text);
