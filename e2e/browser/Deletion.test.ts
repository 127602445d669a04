import { beforeAll, expect, test } from 'vitest';
import { jpegFile } from '../../backend/test/support/MediaFiles';
import { addMember, writeEntry } from '../../backend/test/support/TestHome';
import { writeComment } from '../../backend/test/support/TestPosts';
import { addPhoto, filesOf } from '../../backend/test/support/TestUploads';
import { button, shown } from '../support/diary';
import { useSite } from '../support/Site';
import { openTab } from '../support/tabs';

const site = useSite();
let home;
beforeAll(async () => {
    home = await site.createHome();
});

const pictures = (app) => app.page.locator('img').filter({ visible: true });

async function askForDeletion(app) {
    await button(app, 'Request deletion').click();
    await button(app, 'Send request').click();
    await shown(app, 'Deletion requested').waitFor();
}

test('acceptance check 10: a relative requests deletion, an admin marks it done, and the name and photos go', async () => {
    const { admin, employee, relative, resident } = home;
    const entry = await writeEntry(employee, resident);
    await writeComment(relative, entry, 'Love from all of us');
    const photos = [await addPhoto(relative, resident), await addPhoto(relative, resident)];
    const carer = await site.open(employee, { path: '/gallery' });
    await expect.poll(() => pictures(carer).count()).toBe(2);

    const leaver = await site.open(relative);
    await openTab(leaver.page, 'Profile');
    await button(leaver, /Delete my data/).click();
    await askForDeletion(leaver);
    await leaver.screenshot('deletion-requested');

    const office = await site.open(admin, { size: 'tablet', theme: 'dark' });
    await openTab(office.page, 'Admin');
    await button(office, /Deletion requests.*1 waiting/).click();
    await button(office, 'Delete data of Robin Example').waitFor();
    await office.screenshot('deletion-queue');
    await button(office, 'Delete data of Robin Example').click();
    await shown(office, '2 photos').waitFor();
    await office.screenshot('deletion-preview');
    await button(office, 'Delete and mark done').click();
    await shown(office, 'No requests are waiting').waitFor();

    await leaver.page.waitForURL('**/sign-in');
    await expect.poll(() => pictures(carer).count()).toBe(0);
    await expect.poll(() => photos.flatMap((photo) => filesOf(site.server, photo.media_key))).toEqual([]);
    await carer.goto(`/entry/${entry.id}`);
    await shown(carer, 'Deleted user').waitFor();
    expect(await carer.page.locator('body').innerText()).not.toMatch(/Robin|Love from/);
});

test('someone who will not consent can ask for deletion instead', async () => {
    const member = await addMember(site.server, home.admin, 'relative', { consent: false });
    const app = await site.open(member);
    await askForDeletion(app);
    expect((await member.must.get('/me/deletion-requests')).items).toMatchObject([{ state: 'pending' }]);
});

test('a member sets their name and photo, and an open app loses both when they are erased', async () => {
    const { admin, colleague, residentLogin, resident } = home;
    const app = await site.open(colleague, { path: '/profile' });
    await button(app, /Name and photo/).click();
    const chooser = app.page.waitForEvent('filechooser');
    await button(app, 'Choose photo').click();
    await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await jpegFile(400, 400) });
    await button(app, 'Remove photo').waitFor();
    await app.page.getByLabel('Your name').fill('Noor Haddad');
    await app.screenshot('profile-details');
    await button(app, 'Save').click();
    await app.page.waitForURL('**/profile');
    await shown(app, 'Noor Haddad').waitFor();
    await pictures(app).waitFor();
    await app.screenshot('profile-with-photo');

    const entry = await writeEntry(colleague, resident);
    const reader = await site.open(residentLogin, { path: `/entry/${entry.id}` });
    await shown(reader, 'Noor Haddad').waitFor();
    await pictures(reader).waitFor();
    const request = await colleague.must.post('/deletion-requests', {});
    await admin.must.patch(`/deletion-requests/${request.id}`, { state: 'done' });
    await shown(reader, 'Deleted user').waitFor();
    await expect.poll(() => pictures(reader).count()).toBe(0);
});
