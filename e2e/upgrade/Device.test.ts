import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT, startServer } from '../../backend/test/support/TestServer';
import { App } from '../support/App';
import { chromiumArgs, findChromium, trustedKeys } from '../support/Chromium';
import { storedCache } from '../support/device';
import { button, shown } from '../support/diary';
import { entriesOf, noteField, pendingCards, saveNote, storedCount } from '../support/editor';
import { Link } from '../support/Link';
import { openTab } from '../support/tabs';
import { loadRelease, RELEASE } from './support/Release';

const old = await loadRelease();
const PIN = '739204';

async function enterPin(app, prompt) {
    await shown(app, prompt).waitFor();
    for (const digit of PIN) await button(app, digit).click();
}

async function expectToRun(app, root) {
    const script = await app.page.locator('script[src*=entry]').getAttribute('src');
    expect(readFileSync(join(root, 'dist/web/index.html'), 'utf8')).toContain(script);
}

/** A carer's shared phone on the released app, offline, with unsent work of each kind, while the server is upgraded. */
async function phoneWithUnsentWork() {
    const released = await old.startServer();
    onTestFinished(() => released.stop());
    const home = await old.createHome(released);
    await old.writeEntry(home.employee, home.resident, { text: 'Ate a little.' });
    const launchOptions = {
        executablePath: findChromium(),
        args: chromiumArgs(await trustedKeys(released.url, released.ca)),
    };
    // With no service worker, the test decides when the page changes release.
    const options = { persistent: true, serviceWorkers: 'block' };
    const app = new App(await Link.open(released.url), { server: released, launchOptions }, options);
    onTestFinished(() => app.close());
    await app.start();
    await old.App.prototype.signIn.call(app, home.employee);
    await app.goto('/profile/device');
    await button(app, 'Share this device').click();
    for (const prompt of ['Choose a PIN', 'Enter it again']) await enterPin(app, prompt);
    await shown(app, 'Change my PIN').waitFor();

    await app.goto('/diary');
    await shown(app, 'Ate a little.').waitFor();
    await expect.poll(() => storedCache(app)).toContain('Ate a little.');
    await old.openTab(app.page, 'Gallery');
    await button(app, 'Add photo').click();
    const chooser = app.page.waitForEvent('filechooser');
    await button(app, 'Choose photo').click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await old.jpegFile() });
    await app.page.getByLabel('Caption (optional)').fill('Baking');
    await app.page.route('**/api/media/uploads', (request) => request.abort(), { times: 1 });
    await button(app, 'Upload').click();
    await shown(app, 'Failed to send').waitFor();

    await app.setOffline(true);
    await old.openTab(app.page, 'Diary');
    await shown(app, 'Ate a little.').click();
    await button(app, 'Edit').click();
    await old.noteField(app).fill('Ate it all.');
    await old.saveNote(app);
    await button(app, 'Back').click();
    await old.typeNote(app, 'Picked gooseberries 🌻', 'Activity');
    await old.choosePhoto(app, await old.jpegFile());
    await old.saveNote(app);
    await old.typeNote(app, 'Sore heel.', 'Health note');
    await app.page.getByRole('switch', { name: 'Staff only' }).click();
    await old.saveNote(app);
    await old.typeNote(app, 'Seemed lightheaded at', 'Mood');
    await button(app, 'Back').click();
    await expect.poll(() => Promise.all(['draft', 'typed'].map((kind) => storedCount(app, kind)))).toEqual([3, 1]);

    await released.kill('SIGTERM');
    const server = await startServer({ dataDir: released.dataDir, env: { PORT: released.env.PORT } });
    onTestFinished(() => server.stop());
    return { app, home };
}

function expectQueuedNotes({ admin, employee, resident }) {
    const notes = [
        { text: 'Ate it all.', version: 2 },
        { text: 'Picked gooseberries 🌻', category: 'activity', photo_key: expect.any(String), staff_only: false },
        { text: 'Sore heel.', category: 'health_note', staff_only: true },
    ];
    return expect
        .poll(() => entriesOf(admin, resident), { timeout: 90_000 })
        .toMatchObject(notes.map((note) => ({ ...note, author_id: employee.id, time_uncertain: false })));
}

test('the released app’s queued notes reach today’s server', async () => {
    const { app, home } = await phoneWithUnsentWork();
    await app.setOffline(false);

    await expectQueuedNotes(home);
    await expect.poll(() => storedCount(app, 'draft')).toBe(0);
    await expectToRun(app, RELEASE);
    expect(app.problems).toEqual([]);
});

test('today’s app opens what the released one stored: a PIN, a cache, queued and half-typed notes, a photo', async () => {
    const { app, home } = await phoneWithUnsentWork();
    await button(app, 'Lock and switch person').click();
    await button(app, /Cara Carer/).waitFor();
    await app.page.goto('about:blank');
    await app.page.route('**/api/**', (request) => request.abort());
    await app.setOffline(false);
    await app.goto('/');
    await expectToRun(app, ROOT);

    await button(app, /Cara Carer/).click();
    await enterPin(app, 'Enter your PIN');
    await shown(app, 'Ate a little.').waitFor();
    await expect.poll(() => pendingCards(app).count()).toBe(3);
    await app.screenshot('upgrade-queued');
    await app.page.unrouteAll();
    await expectQueuedNotes(home);

    await button(app, 'Add entry').click();
    expect(await noteField(app).inputValue()).toBe('Seemed lightheaded at');
    await saveNote(app);
    await expect
        .poll(async () => (await entriesOf(home.admin, home.resident))[3])
        .toMatchObject({ text: 'Seemed lightheaded at', category: 'mood' });
    await openTab(app.page, 'Gallery');
    await button(app, 'Try again').click();
    await app.page.getByRole('img', { name: 'Baking', exact: true }).waitFor();
    await expect
        .poll(async () => (await home.admin.must.get(`/residents/${home.resident.id}/photos`)).items)
        .toMatchObject([{ caption: 'Baking', status: 'ready' }]);
    expect(app.problems).toEqual([]);
});
