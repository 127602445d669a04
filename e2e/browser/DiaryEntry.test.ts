import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ageEntry, writeEntry } from '../../backend/test/support/TestHome';
import { upload } from '../../backend/test/support/TestUploads';
import { storedCache } from '../support/device';
import { button, entryCards, shown } from '../support/diary';
import { useSite } from '../support/Site';

const site = useSite();

const comments = (app) => app.page.getByTestId('comment').allInnerTexts();

/** Every key in the browser's databases. Their values are sealed, but a cached photo's key names it. */
const storedKeys = (app) =>
    app.page.evaluate(`(async () => {
        const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const keys = [];
        for (const { name } of await indexedDB.databases()) {
            const database = await done(indexedDB.open(name));
            for (const store of database.objectStoreNames) {
                keys.push(...(await done(database.transaction(store).objectStore(store).getAllKeys())));
            }
            database.close();
        }
        return keys.join(' ');
    })()`);

async function giveReason(app, reason, confirm) {
    await app.page.getByRole('textbox', { name: 'Reason' }).fill(reason);
    await button(app, confirm).click();
}

test('family and staff talk under an entry, and a comment whose answer was lost is not doubled', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident, { text: 'Sang along to the radio all morning.' });
    const app = await site.open(home.relative);
    await button(app, 'Comment').click();
    const field = app.page.getByRole('textbox', { name: 'Write a comment' });
    await shown(app, 'No comments yet.').waitFor();
    expect(await button(app, /Edit|Withdraw|History/).count()).toBe(0);

    await field.fill('x'.repeat(501));
    await button(app, 'Send comment').click();
    await shown(app, 'Use at most 500 characters.').waitFor();

    const stored = async () => (await home.employee.must.get(`/diary/${entry.id}/comments`)).items.length;
    await field.fill('Which songs?');
    app.link.dropReplies();
    await button(app, 'Send comment').click();
    await expect.poll(stored).toBe(1);
    app.link.cut();
    await shown(app, 'You can comment again when you are back online.').waitFor();
    expect(await button(app, 'Send comment').isDisabled()).toBe(true);
    expect(await field.inputValue()).toBe('Which songs?');

    app.link.restore();
    await button(app, 'Try again').click();
    await expect.poll(() => field.inputValue()).toBe('');
    await home.employee.must.post(`/diary/${entry.id}/comments`, { text: 'Mostly show tunes.' });
    await expect
        .poll(() => comments(app))
        .toEqual([
            expect.stringMatching(/You.*Which songs/s),
            expect.stringMatching(/Cara Carer · Staff.*show tunes/s),
        ]);
    await app.screenshot('diary-comments');

    await button(app, 'Back').click();
    await button(app, '2 comments').waitFor();
});

test('a withdrawn entry’s text and photo leave a relative’s open screen and photo cache, and its link dies', async () => {
    const home = await site.createHome();
    const photoKey = await upload(home.employee);
    const entry = await writeEntry(home.employee, home.resident, { text: 'In the garden.', photo_key: photoKey });
    const { url } = await home.relative.must.get(`/media/${photoKey}/links`);
    const [relative, carer] = await Promise.all([
        site.open(home.relative),
        site.open(home.employee, { path: `/entry/${entry.id}` }),
    ]);
    await expect.poll(() => storedKeys(relative)).toContain(photoKey);
    await expect.poll(() => storedCache(relative)).toContain('In the garden.');
    await button(relative, 'Comment').click();
    const photos = relative.page.locator('img[src^="data:image/jp"]');
    await photos.filter({ visible: true }).first().waitFor();
    expect((await home.relative.get(url)).status).toBe(200);

    await button(carer, 'Withdraw').click();
    await giveReason(carer, 'Shows another resident.', 'Withdraw entry');

    await shown(relative, 'This entry was withdrawn.').waitFor();
    expect(await relative.page.content()).not.toMatch(/In the garden|another resident/);
    expect(await photos.count()).toBe(0);
    await expect.poll(() => storedKeys(relative)).not.toContain(photoKey);
    await expect.poll(() => storedCache(relative)).not.toContain('In the garden.');
    expect([403, 404]).toContain((await home.relative.get(url)).status);

    const struck = () => shown(carer, 'In the garden.').evaluate((text) => getComputedStyle(text).textDecorationLine);
    await expect.poll(struck).toBe('line-through');
});

test('an entry made staff-only leaves a relative’s open screen', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident, { text: 'Spoke to the solicitor.' });
    const app = await site.open(home.relative);
    await button(app, 'Comment').click();
    await shown(app, 'No comments yet.').waitFor();

    await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, staff_only: true });
    await button(app, 'Go to the diary').click();
    await shown(app, 'No entries yet').waitFor();
    expect(await app.page.content()).not.toContain('solicitor');
});

test('staff see who changed what and why, and move an entry to the right resident', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident, { text: 'Drank one cup of tea.' });
    const app = await site.open(home.employee, { path: `/entry/${entry.id}` });
    const change = { version: 1, text: 'Drank three cups of tea.', category: 'health_note', reason: 'Fluid chart.' };
    await button(app, 'Edit').waitFor();
    await home.admin.must.patch(`/diary/${entry.id}`, change);
    await shown(app, 'Edited: ').waitFor();
    await app.screenshot('diary-entry');

    await button(app, 'History').click();
    for (const text of [
        'Written by Cara Carer',
        'Edited by Ada Admin',
        'Reason: Fluid chart.',
        'from Meal to Health note',
    ]) {
        await shown(app, text).waitFor();
    }
    const decoration = (word) => shown(app, word).evaluate((text) => getComputedStyle(text).textDecorationLine);
    expect([await decoration(/^one$/), await decoration(/^three$/)]).toEqual(['line-through', 'underline']);
    await app.screenshot('diary-versions');

    await button(app, 'Back').click();
    await button(app, 'Wrong resident').click();
    await button(app, /Samuel Sample/).click();
    await giveReason(app, 'Wrong room.', 'Move entry');
    await app.page.waitForURL((url) => !url.pathname.includes(entry.id));
    await shown(app, 'Samuel Sample').waitFor();
    const copies = await home.otherRelative.must.get(`/residents/${home.otherResident.id}/diary`);
    expect(copies.items).toMatchObject([{ text: 'Drank three cups of tea.', author_name: 'Cara Carer' }]);
});

test('after 24 hours a carer is told why there is no Edit, and an archived diary is read-only', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident);
    await ageEntry(site.server, entry, '25 hours');
    const app = await site.open(home.employee);
    await button(app, 'Comment').click();
    await shown(app, 'The 24 hours for changing this entry are over.').waitFor();
    expect(await button(app, /Edit|Withdraw|Wrong resident/).count()).toBe(0);

    await home.admin.must.patch(`/residents/${home.resident.id}`, { archived: true });
    await button(app, 'Send comment').waitFor({ state: 'detached' });
    const relative = await site.open(home.relative);
    await shown(relative, 'Edith Example is archived.').waitFor();
    await entryCards(relative).waitFor();
});

test('the handover lists who has no entry first, widens to 24 hours and follows new notes', async () => {
    const home = await site.createHome();
    await writeEntry(home.employee, home.resident, { text: 'Slept through.' });
    await ageEntry(
        site.server,
        await writeEntry(home.employee, home.otherResident, { text: 'Long walk.' }),
        '13 hours',
    );
    const app = await site.open(home.colleague);
    await button(app, 'Handover').click();

    await shown(app, '1 resident has no entry yet').waitFor();
    expect(await app.page.getByTestId('handover-resident').allInnerTexts()).toEqual([
        expect.stringMatching(/Samuel Sample.*Room 7 · No entry yet/s),
        expect.stringContaining('Edith Example'),
    ]);
    await app.screenshot('diary-handover');

    await writeEntry(home.employee, home.otherResident, { text: 'Porridge.' });
    await shown(app, 'Every resident has an entry.').waitFor();
    expect(await entryCards(app).count()).toBe(2);
    await app.page.getByRole('radio', { name: 'Last 24 hours' }).click();
    await shown(app, 'Long walk.').waitFor();
});

test('a relative downloads what they may read, as a PDF and as JSON', async () => {
    const home = await site.createHome();
    await writeEntry(home.employee, home.resident, { text: 'Enjoyed the quiz.' });
    await writeEntry(home.employee, home.resident, { text: 'For staff alone.', staff_only: true });
    const app = await site.open(home.relative);
    await button(app, 'More').click();
    await button(app, 'Export diary').click();

    async function download() {
        const [file] = await Promise.all([app.page.waitForEvent('download'), button(app, 'Export').click()]);
        return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
    }

    expect(await download()).toEqual({
        name: expect.stringMatching(/^diary-.*\.pdf$/),
        content: expect.stringMatching(/^%PDF/),
    });
    await app.screenshot('diary-export');
    await app.page.getByRole('radio', { name: 'JSON data' }).click();
    const { content } = await download();
    expect(content).toContain('Enjoyed the quiz.');
    expect(content).not.toContain('For staff alone.');
});
