import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { heicFile, twoHalves } from '../../backend/test/support/MediaFiles';
import { writeEntry } from '../../backend/test/support/TestHome';
import { upload } from '../../backend/test/support/TestUploads';
import { serviceWorkerReady, storedCache } from '../support/device';
import { button, shown } from '../support/diary';
import { useSite } from '../support/Site';

const site = useSite();
let home;
beforeAll(async () => {
    home = await site.createHome();
});

const openEditor = (options = {}) =>
    site.open(home.employee, { path: `/write?resident=${home.resident.id}`, ...options });
const entryPhoto = (app) => app.page.getByRole('img', { name: 'Photo with this entry' }).filter({ visible: true });

async function choose(app, name, mimeType, buffer) {
    const chooser = app.page.waitForEvent('filechooser');
    await button(app, 'Choose photo').click();
    await (await chooser).setFiles({ name, mimeType, buffer });
}

/** Saves the note, and answers with its photo as a relative gets it. */
async function save(app, text) {
    await button(app, 'Remove photo').waitFor();
    await app.page.getByRole('radio', { name: 'Activity' }).click();
    await app.page.getByRole('textbox', { name: 'Note' }).fill(text);
    await button(app, 'Save').click();

    const keyOf = async () => {
        const { items } = await home.relative.must.get(`/residents/${home.resident.id}/diary`);
        return items.find((entry) => entry.text === text)?.photo_key;
    };
    await expect.poll(keyOf, { timeout: 60_000 }).toBeTruthy();
    const key = await keyOf();
    const { url } = await home.relative.must.get(`/media/${key}/links`);
    return { key, ...(await sharp(await home.relative.must.get(url)).metadata()) };
}

test('a wrong file is refused with its cause, and a sideways photo is downscaled before it is sent', async () => {
    const app = await openEditor();
    await choose(app, 'notes.txt', 'text/plain', Buffer.from('Dear Edith'));
    await shown(app, 'not a JPEG, PNG or HEIC').waitFor();
    await choose(app, 'broken.jpg', 'image/jpeg', Buffer.from([0xff, 0xd8, 0xff, 0]));
    await shown(app, 'This photo is damaged').waitFor();
    await app.screenshot('media-refused');

    const sideways = await twoHalves(3000, 1500).withMetadata({ orientation: 6 }).jpeg({ quality: 100 }).toBuffer();
    await choose(app, 'IMG_0001.JPG', 'image/jpeg', sideways);
    await app.page.getByRole('img', { name: 'Photo with this note' }).waitFor();
    const { key, width, height } = await save(app, 'Painting');

    expect([width, height]).toEqual([1024, 2048]);
    const [{ size }] = await site.server.sql('select size from media where key = $1', [key]);
    expect(size).toBeLessThan(sideways.length / 2);
    await entryPhoto(app).first().waitFor();
});

test('a HEIC that the browser cannot decode is sent as it is, also when the system does not know its type', async () => {
    const app = await openEditor({ theme: 'dark' });
    await choose(app, 'IMG_0002.HEIC', 'application/octet-stream', heicFile(1));
    await shown(app, 'Photo attached').waitFor();
    await app.screenshot('media-heic');
    expect(await save(app, 'Singing')).toMatchObject({ format: 'jpeg', width: 32, height: 64 });
});

test('a photo that was seen shows offline, and one that failed to load can be tried again', async () => {
    const { employee, otherRelative, otherResident } = home;
    const write = async (text) => writeEntry(employee, otherResident, { text, photo_key: await upload(employee) });
    await write('Baking');
    const app = await site.open(otherRelative, { size: 'tablet' });
    await entryPhoto(app).waitFor();
    await serviceWorkerReady(app);

    await app.context.route('**/api/media/*/links', (route) =>
        route.fulfill({ status: 500, json: { code: 'server_error', message: 'Down' } }),
    );
    await write('Bingo');
    await shown(app, 'Photo not loaded').waitFor();
    await app.screenshot('media-failed');
    await expect.poll(() => storedCache(app)).toContain('Bingo');

    await app.setOffline(true);
    await app.page.reload();
    await shown(app, 'Shows when back online').waitFor();
    await expect.poll(() => entryPhoto(app).count()).toBe(1);
    await app.screenshot('media-offline');

    await app.setOffline(false);
    await shown(app, 'Photo not loaded').waitFor();
    await app.context.unrouteAll();
    await button(app, 'Load the photo again').click();
    await expect.poll(() => entryPhoto(app).count()).toBe(2);
});
