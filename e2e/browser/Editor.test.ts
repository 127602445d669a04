import { expect, test } from 'vitest';
import { ageEntry, writeEntry } from '../../backend/test/support/TestHome';
import { button, entryCards, shown } from '../support/diary';
import {
    editPath,
    entriesOf,
    noteField,
    pendingCards,
    saveNote,
    storedCount,
    textsOf,
    typeNote,
    writeNote,
} from '../support/editor';
import { useSite } from '../support/Site';

const site = useSite();

test('acceptance check 3: a meal entry reaches the relative, and its edit 25 hours later is blocked', async () => {
    const home = await site.createHome();
    const [carer, relative] = await Promise.all([site.open(home.employee), site.open(home.relative)]);

    await button(carer, 'Add entry').click();
    await shown(carer, 'Room 4 · New entry').waitFor();
    await carer.screenshot('editor-new');
    await carer.page.getByRole('radio', { name: 'Meal' }).click();
    await carer.page.keyboard.type('Finished her soup');
    await button(carer, 'Save').dblclick();
    await shown(relative, 'Finished her soup').waitFor();

    const [entry, ...others] = await entriesOf(home.employee, home.resident);
    expect([entry.category, others]).toEqual(['meal', []]);
    await ageEntry(site.server, entry, '25 hours');
    await carer.goto(`/entry/${entry.id}`);
    await shown(carer, 'The 24 hours for changing this entry are over').waitFor();
    expect(await button(carer, 'Edit').count()).toBe(0);
    await carer.goto(editPath(entry));
    await button(carer, 'Save as a new entry').waitFor();
    expect(await button(carer, 'Save').count()).toBe(0);
    const late = await home.employee.patch(`/diary/${entry.id}`, { version: 1, text: 'Changed' });
    expect([late.status, late.body.code]).toEqual([409, 'edit_window_closed']);
});

test('the editor names its readers, refuses a bad note beside its field, and takes an earlier time', async () => {
    const home = await site.createHome();
    const app = await site.open(home.employee, { theme: 'dark' });
    await button(app, 'Add entry').click();
    await button(app, 'Save').click();
    await shown(app, 'Choose a category.').waitFor();
    await shown(app, 'Fill this in.').waitFor();

    await app.page.getByRole('radio', { name: 'Mood' }).click();
    await noteField(app).fill('🙂'.repeat(2001));
    await shown(app, 'Use at most 2000 characters.').waitFor();
    await noteField(app).fill('🙂'.repeat(2000));
    await shown(
        app,
        'Off. Staff, Edith Example and Robin Example will be able to read this, and so will family who join later.',
    ).waitFor();
    await app.page.getByRole('switch', { name: /Staff only/ }).click();
    await shown(app, 'Only staff will be able to read this.').waitFor();

    await button(app, /When it happened/).click();
    await app.page.getByRole('textbox', { name: 'Time' }).fill('teatime');
    await button(app, 'Set time').click();
    await shown(app, 'Enter a time such as').waitFor();
    await app.screenshot('editor-time');
    await button(app, '2 hours ago').click();
    await app.screenshot('editor-dark');
    await saveNote(app);

    await entryCards(app).waitFor();
    const [entry] = await entriesOf(home.employee, home.resident);
    expect(entry).toMatchObject({ text: '🙂'.repeat(2000), staff_only: true, category: 'mood' });
    expect((Date.parse(entry.created_at) - Date.parse(entry.occurred_at)) / 3_600_000).toBeCloseTo(2, 1);
    expect(await storedCount(app, 'typed')).toBe(0);
});

test('an admin gives a reason to edit another’s entry, which a colleague cannot open at all', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident);
    const colleague = await site.open(home.colleague, { path: editPath(entry) });
    await shown(colleague, 'There is nothing to change here').waitFor();

    const app = await site.open(home.admin, { path: editPath(entry) });
    await noteField(app).fill('Ate half.');
    await button(app, 'Save').click();
    await shown(app, 'Fill this in.').waitFor();
    await app.page.getByRole('textbox', { name: 'Reason for the change' }).fill('The kitchen says so');
    await saveNote(app);

    await expect
        .poll(async () => (await home.admin.must.get(`/diary/${entry.id}/versions`)).items.at(-1))
        .toMatchObject({ text: 'Ate half.', reason: 'The kitchen says so' });
});

test('when the window closes mid-edit, the text is kept and one tap makes it a new entry', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident);
    const app = await site.open(home.employee, { path: editPath(entry) });
    await noteField(app).fill('Ate well, and had seconds.');
    await shown(app, 'You can edit until').waitFor();

    await ageEntry(site.server, entry, '25 hours');
    await saveNote(app);
    await shown(app, 'Needs attention').waitFor();
    await shown(app, 'Ate well, and had seconds.').waitFor();
    await app.screenshot('outbox-attention');
    await button(app, 'Save as a new entry').click();

    await expect.poll(() => textsOf(home.relative, home.resident)).toEqual(['Ate well.', 'Ate well, and had seconds.']);
    await expect.poll(() => pendingCards(app).count()).toBe(0);
});

test.each(['phone', 'tablet'] as const)('two editors get both texts side by side on a %s', async (size) => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident);
    const app = await site.open(home.employee, { path: editPath(entry), size });
    await noteField(app).fill('Ate well, with help.');
    // On the phone the change is queued before the other arrives; on the tablet it arrives mid-edit.
    if (size === 'phone') await app.setOffline(true).then(() => saveNote(app));
    await home.admin.must.patch(`/diary/${entry.id}`, { version: 1, text: 'Ate very little.', reason: 'Checked' });
    if (size === 'phone') await app.setOffline(false).then(() => button(app, 'Compare').click());

    const theirs = app.page.getByRole('group', { name: 'Their version' });
    const mine = app.page.getByRole('group', { name: 'Your version' });
    expect(await theirs.innerText()).toContain('Ate very little.');
    expect(await mine.innerText()).toContain('Ate well, with help.');
    expect((await theirs.boundingBox())!.y).toBe((await mine.boundingBox())!.y);
    expect(await textsOf(home.admin, home.resident)).toEqual(['Ate very little.']);
    await app.screenshot(`editor-conflict-${size}`);
    await saveNote(app, 'Save my version');

    await expect
        .poll(() => entriesOf(home.admin, home.resident))
        .toMatchObject([{ text: 'Ate well, with help.', version: 3 }]);
});

test('with full storage Save says so and keeps the text; a note discarded offline leaves no trace', async () => {
    const home = await site.createHome();
    const app = await site.open(home.employee, { size: 'small' });
    await shown(app, 'No entries yet').waitFor();
    await app.setOffline(true);
    await writeNote(app, 'Meant for somebody else');
    await button(app, 'Discard').click();
    await shown(app, 'It has not been sent').waitFor();
    await button(app, 'Yes, discard').click();
    await expect.poll(() => pendingCards(app).count()).toBe(0);

    await app.page.evaluate(`window.realPut = IDBObjectStore.prototype.put;
        IDBObjectStore.prototype.put = () => { throw new DOMException('Full', 'QuotaExceededError'); }; undefined`);
    await typeNote(app, 'Drank 200 ml');
    await button(app, 'Save').click();
    await shown(app, 'storage is full, so the note is not saved').waitFor();
    await app.screenshot('editor-full');
    expect(await noteField(app).inputValue()).toBe('Drank 200 ml');

    await app.page.evaluate('IDBObjectStore.prototype.put = window.realPut; undefined');
    await saveNote(app);
    await app.setOffline(false);
    await expect.poll(() => textsOf(home.admin, home.resident)).toEqual(['Drank 200 ml']);
});
