import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { jpegFile } from '../../backend/test/support/MediaFiles';
import { addPhoto, filesOf } from '../../backend/test/support/TestUploads';
import { serviceWorkerReady, storedCache } from '../support/device';
import { button, shown } from '../support/diary';
import { byTestId, inDialog } from '../support/media';
import { useSite } from '../support/Site';
import { openTab } from '../support/tabs';

const site = useSite();
let home;
beforeEach(async () => {
    home = await site.createHome();
});

const openGallery = (member, options = {}) => site.open(member, { path: '/gallery', ...options });
const tiles = (app) => byTestId(app, 'gallery-photo');
const picture = (app, name) => app.page.getByRole('img', { name, exact: true }).filter({ visible: true });
const listed = async (resident = home.resident) =>
    (await home.admin.must.get(`/residents/${resident.id}/photos`)).items;

async function choose(app, buffer, caption) {
    await button(app, 'Add photo').click();
    const chooser = app.page.waitForEvent('filechooser');
    await button(app, 'Choose photo').click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await app.page.getByLabel('Caption (optional)').fill(caption);
}

async function swipe(app, from, to) {
    const touch = await app.context.newCDPSession(app.page);
    const send = (type, x?) => touch.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 400 }] : [] });
    await send('touchStart', from);
    for (let step = 1; step <= 6; step++) await send('touchMove', from + ((to - from) * step) / 6);
    await send('touchEnd');
}

test('acceptance check 4: a relative uploads a 5 MB photo, sees it ready in the grid, and deletes it', async () => {
    const raw = { width: 2900, height: 2175, channels: 3 } as const;
    const noise = await sharp(randomBytes(raw.width * raw.height * 3), { raw })
        .jpeg({ quality: 89 })
        .toBuffer();
    expect(noise.length).toBeGreaterThan(5_000_000);
    const app = await openGallery(home.relative);
    await shown(app, 'No photos yet').waitFor();

    await choose(app, noise, 'x'.repeat(201));
    await button(app, 'Upload').click();
    await shown(app, 'Use at most 200 characters.').waitFor();
    await app.page.getByLabel('Caption (optional)').fill(' <b>Tea</b> in the garden ');
    await app.screenshot('gallery-add');
    await button(app, 'Upload').click();
    await picture(app, '<b>Tea</b> in the garden').waitFor();
    await expect.poll(() => byTestId(app, 'gallery-upload').count()).toBe(0);
    const [photo] = await listed();
    expect(photo).toMatchObject({ status: 'ready', caption: '<b>Tea</b> in the garden' });

    await tiles(app).click();
    await button(app, 'Delete photo').click();
    await inDialog(app, 'Delete').click();
    await shown(app, 'No photos yet').waitFor();
    expect(await listed()).toEqual([]);
    expect(filesOf(site.server, photo.media_key)).toEqual([]);
});

test('acceptance check 11: offline, the gallery shows its cached photos under the banner, and upload is disabled', async () => {
    await addPhoto(home.employee, home.resident, { caption: 'Baking' });
    const app = await openGallery(home.relative);
    await picture(app, 'Baking').waitFor();
    await serviceWorkerReady(app);
    await expect.poll(() => storedCache(app)).toContain('Baking');

    await app.setOffline(true);
    await app.goto('/diary');
    await openTab(app.page, 'Gallery');
    await shown(app, /^Offline/).waitFor();
    await expect.poll(() => picture(app, 'Baking').evaluate((image) => image.naturalWidth)).toBe(80);
    expect(await button(app, 'Add photo').isDisabled()).toBe(true);

    await tiles(app).click();
    await shown(app, /^Cara Carer · /).waitFor();
    await picture(app, 'Baking').waitFor();
});

test('photos arrive live and turn by swipe or button, and another’s can be reported but not deleted', async () => {
    for (const caption of ['First', 'Second']) await addPhoto(home.employee, home.resident, { caption });
    const app = await openGallery(home.relative);
    await picture(app, 'First').waitFor();
    const third = await addPhoto(home.employee, home.resident, { caption: 'Third' });
    await picture(app, 'Third').waitFor();

    await tiles(app).first().click();
    expect(await button(app, 'Previous photo').isDisabled()).toBe(true);
    await button(app, 'Next photo').click();
    await shown(app, 'Second').waitFor();
    // The gesture arrives with a script of its own.
    await app.page.locator('[style*="pinch-zoom"]').waitFor();
    await swipe(app, 320, 80);
    await shown(app, 'First').waitFor();
    await swipe(app, 80, 320);
    await shown(app, 'Second').waitFor();

    await button(app, 'Previous photo').click();
    expect(await button(app, 'Delete photo').count()).toBe(0);
    await button(app, 'Report this photo').click();
    await app.page.getByRole('textbox', { name: 'What is wrong?' }).fill('Wrong resident');
    await button(app, 'Send report').click();
    await shown(app, 'Report sent').waitFor();
    expect((await home.admin.must.get('/reports')).items).toMatchObject([{ target_id: third.id }]);

    await home.admin.must.delete(`/photos/${third.id}`);
    await shown(app, 'This photo is no longer available').waitFor();
});

test('a failed photo stays with its resident, whatever the picker does', async () => {
    const app = await openGallery(home.employee, { theme: 'dark' });
    const pick = async (name) => {
        await button(app, /Change resident$/).click();
        await button(app, new RegExp(`^${name}(?!.*Change resident)`)).click();
    };
    await choose(app, await jpegFile(), 'For Edith');
    app.link.cut();
    await button(app, 'Upload').click();
    await shown(app, 'Failed to send').waitFor();
    await app.screenshot('gallery-failed');
    app.link.restore();

    await pick('Samuel');
    await shown(app, 'No photos yet').waitFor();
    expect(await byTestId(app, 'gallery-upload').count()).toBe(0);
    await pick('Edith');
    await byTestId(app, 'gallery-upload').getByRole('button', { name: 'Try again' }).click();
    await picture(app, 'For Edith').waitFor();
    expect([(await listed()).length, (await listed(home.otherResident)).length]).toEqual([1, 0]);
});
