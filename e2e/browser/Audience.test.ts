import { expect, test } from 'vitest';
import { addMember, newAddress, writeEntry } from '../../backend/test/support/TestHome';
import { countReadySockets, reopen } from '../support/device';
import { confirm, press } from '../support/dialogs';
import { button, shown } from '../support/diary';
import { editPath, entriesOf, noteField, pendingCards, saveNote, textsOf } from '../support/editor';
import { useSite } from '../support/Site';

const site = useSite();
const staffOnly = (app) => app.page.getByRole('switch', { name: 'Staff only' });
const byAdmin = (home, entry, fields) =>
    home.admin.must.patch(`/diary/${entry.id}`, { version: entry.version, reason: 'Checked', ...fields });
const refile = (home, entry) =>
    home.admin.must.post(`/diary/${entry.id}/refile`, { resident_id: home.otherResident.id, reason: 'Wrong' });

test('the editor’s line follows the switch for a resident whose relative has not signed in yet', async () => {
    const home = await site.createHome();
    const rosa = await home.admin.must.post('/residents', { name: 'Rosa' });
    await home.admin.must.post('/invites', { email: newAddress(), role: 'relative', resident_ids: [rosa.id] });
    const app = await site.open(home.employee, { path: `/write?resident=${rosa.id}` });

    expect(await staffOnly(app).innerText()).toContain(
        'Off. Staff will be able to read this, and so will family who join later.',
    );
    await staffOnly(app).click();
    expect(await staffOnly(app).innerText()).toContain('Only staff will be able to read this.');
});

test('the comment box says who will read it, and words begun for staff stay with staff', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident, { staff_only: true });
    const app = await site.open(home.colleague, { path: `/entry/${entry.id}` });
    await shown(app, 'Only staff will be able to read this.').waitFor();
    await app.page.getByLabel('Write a comment').fill('The son was rude');
    await byAdmin(home, entry, { staff_only: false });
    await shown(app, 'Edited:').waitFor();
    await button(app, 'Send comment').click();

    expect(await app.page.getByTestId('comment').innerText()).toContain('Staff only');
    await shown(app, 'Staff, Edith Example and Robin Example will be able to read this').waitFor();
    await app.screenshot('comment-readers');
    for (let more = 0; more < 2; more++)
        await addMember(site.server, home.admin, 'relative', { residents: [home.resident] });
    await app.page.reload();
    await shown(app, 'Staff and 4 of the family will be able to read this').waitFor();
    const relative = await site.open(home.relative, { path: `/entry/${entry.id}` });
    await shown(relative, 'No comments yet.').waitFor();
    await shown(relative, 'all family who can read this entry will see your comment').waitFor();
});

test.each(['while she types', 'while her change is queued', 'while her text is put aside'])(
    '"Save my version" keeps an admin’s narrowing that came %s',
    async (when) => {
        const home = await site.createHome();
        const entry = await writeEntry(home.employee, home.resident);
        const app = await site.open(home.employee, { path: editPath(entry) });
        await noteField(app).fill('Ate well, with help.');
        if (when.includes('queued')) await app.setOffline(true).then(() => saveNote(app));
        if (when.includes('aside')) await button(app, 'Back').click();
        await byAdmin(home, entry, { staff_only: true, category: 'health_note' });
        if (when.includes('queued')) await app.setOffline(false).then(() => button(app, 'Compare').click());
        if (when.includes('aside')) await app.goto(editPath(entry));

        await button(app, 'Save my version').waitFor();
        await expect.poll(() => staffOnly(app).getAttribute('aria-checked')).toBe('true');
        await app.screenshot('editor-conflict-narrowed');
        await saveNote(app, 'Save my version');
        await expect
            .poll(() => entriesOf(home.admin, home.resident))
            .toMatchObject([{ text: 'Ate well, with help.', staff_only: true, category: 'health_note' }]);
    },
);

test('she can still share it on purpose after the admin’s narrowing', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident);
    const app = await site.open(home.employee, { path: editPath(entry) });
    await noteField(app).fill('Fit to share now.');
    await byAdmin(home, entry, { staff_only: true });
    await shown(app, 'Only staff will be able to read this.').waitFor();
    await staffOnly(app).click();
    await saveNote(app, 'Save my version');
    await expect.poll(() => textsOf(home.relative, home.resident)).toEqual(['Fit to share now.']);
});

test.each(['half typed', 'put aside', 'queued'])(
    'a change that is %s follows its entry to the right resident',
    async (state) => {
        const home = await site.createHome();
        const entry = await writeEntry(home.employee, home.resident);
        const app = await site.open(home.employee, { path: editPath(entry) });
        await noteField(app).fill('Ate half.');
        if (state === 'queued') await app.setOffline(true).then(() => saveNote(app));
        if (state === 'put aside') await button(app, 'Back').click();
        await refile(home, entry);

        if (state === 'queued') await app.setOffline(false);
        else {
            if (state === 'put aside') await app.goto('/unsent').then(() => button(app, 'Continue writing').click());
            await shown(
                app,
                'moved to the diary of Samuel Sample (Room 7), and your change goes with it. Staff and Sam Sample',
            ).waitFor();
            await shown(app, 'Room 7 · Edit entry').waitFor();
            await app.screenshot('editor-moved');
            await saveNote(app);
        }
        await expect.poll(() => textsOf(home.otherRelative, home.otherResident)).toEqual(['Ate half.']);
        expect(await textsOf(home.relative, home.resident)).toEqual([null]);
        await expect.poll(() => pendingCards(app).count()).toBe(0);
    },
);

test('a notice covers no title or Back, and waits while the editor is open', async () => {
    const home = await site.createHome();
    const app = await site.open(home.employee, { size: 'small' });
    await app.context.addInitScript('delete window.Notification');
    let told = false;
    app.page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => (told ||= payload.includes('"notification"'))),
    );
    await reopen(app);
    const notice = app.page.getByTestId('notice');
    async function expectBelow(...controls) {
        const { y } = await notice.boundingBox();
        for (const box of await Promise.all(controls.map((control) => control.boundingBox())))
            expect(box.y + box.height).toBeLessThanOrEqual(y);
    }

    await button(app, 'Add entry').click();
    await noteField(app).waitFor();
    await writeEntry(home.colleague, home.otherResident);
    await expect.poll(() => told).toBe(true);
    await noteField(app).pressSequentially('Slept', { delay: 100 });
    expect(await notice.count()).toBe(0);

    await button(app, 'Back').click();
    await expectBelow(button(app, /Edith Example.*Change resident/));
    await app.screenshot('notice-below-title');
    await button(app, /half-typed/).dispatchEvent('click');
    await shown(app, 'Not saved yet').waitFor();
    await expectBelow(button(app, 'Back'), shown(app, 'Unsent notes'));
});

test('a change of role asks first and says what they will see, and a link made again keeps health notes withheld', async () => {
    const home = await site.createHome();
    const { id } = home.relative;
    for (const links of [[{ resident_id: home.resident.id, health_notes: false }], []])
        await home.admin.must.patch(`/members/${id}`, { links });
    const app = await site.open(home.admin, { path: `/admin/members/${id}` });
    const { page } = app;
    const stored = () => home.admin.must.get(`/members/${id}`);

    await page.getByRole('radio', { name: 'Admin' }).click();
    await press(page, 'Save changes');
    expect(await page.getByRole('dialog').innerText()).toMatch(
        /Make Robin Example an admin\?.*every resident’s diary, with staff-only entries, health notes/s,
    );
    await app.screenshot('admin-role-question');
    await confirm(page, 'Cancel');
    expect((await stored()).role).toBe('relative');

    await page.getByRole('radio', { name: 'Relative' }).click();
    await page.getByRole('checkbox', { name: 'Edith Example' }).click();
    await shown(app, 'Withheld from this member').waitFor();
    await press(page, 'Save changes');
    await expect.poll(stored).toMatchObject({ role: 'relative', links: [{ health_notes: false }] });
});

test('saving a member undoes nothing that another admin narrowed while the form was open', async () => {
    const home = await site.createHome();
    const change = (fields) => home.admin.must.patch(`/members/${home.relative.id}`, fields);
    await change({ links: [home.resident, home.otherResident].map(({ id }) => ({ resident_id: id })) });
    const app = await site.open(home.admin);
    const { page } = app;
    const readySockets = countReadySockets(app);
    await app.goto(`/admin/members/${home.relative.id}`);
    await expect.poll(readySockets).toBe(1);
    await page.getByLabel('Relation to Edith Example').fill('Son');
    const { access_ends_at } = await change({
        links: [{ resident_id: home.resident.id, health_notes: false }],
        access_ends_at: '2100-01-01T00:00Z',
    });

    await press(page, 'Save changes');
    await expect
        .poll(() => home.admin.must.get(`/members/${home.relative.id}`))
        .toMatchObject({ links: [{ relation: 'Son', health_notes: false }], access_ends_at });
});
