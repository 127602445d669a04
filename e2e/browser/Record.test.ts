import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { pdfText } from '../../backend/test/support/PdfText';
import { writeEntry } from '../../backend/test/support/TestHome';
import { report, writeComment } from '../../backend/test/support/TestPosts';
import { confirm, press } from '../support/dialogs';
import { button, dateEntry, entryCards, shown } from '../support/diary';
import { saveNote } from '../support/editor';
import { useSite } from '../support/Site';

const site = useSite();
const HOUR = 3_600_000;

async function downloaded(app, label) {
    const download = app.page.waitForEvent('download');
    await button(app, label).click();
    return readFileSync(await (await download).path());
}

test('after a refile an admin follows the entry, its history and who had it, and finds it in the log', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident, { text: 'Ate all.' });
    await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, text: 'Ate half.' });
    await writeComment(home.relative, entry);
    await home.employee.must.patch('/me', { display_name: 'Cara Wed' });
    const app = await site.open(home.admin, { path: `/entry/${entry.id}` });
    const { page } = app;
    await shown(app, 'Cara Carer (now Cara Wed)').waitFor();

    await press(page, 'Wrong resident');
    await press(page, 'Samuel Sample');
    expect(await page.getByRole('dialog').innerText()).toMatch(
        /Samuel Sample \(Room 7\)\?.*Staff and Sam Sample will be able to read this/s,
    );
    await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong door');
    await confirm(page, 'Move entry');
    await button(app, 'Moved from the diary of Edith Example (Room 4)').waitFor();
    await button(app, 'History').click();
    await shown(app, 'Edited by Cara Carer (now Cara Wed)').waitFor();
    await shown(app, 'Moved from the diary of Edith Example (Room 4) by Ada Admin').waitFor();
    await app.screenshot('history-refiled');
    await button(app, 'Open the original').click();
    await button(app, 'Moved to the diary of Samuel Sample (Room 7)').waitFor();
    await app.screenshot('entry-refiled');
    await button(app, 'History').click();
    await shown(app, 'Moved to the diary of Samuel Sample (Room 7) by Ada Admin').waitFor();
    await button(app, 'Back').click();

    await button(app, 'Who had it').click();
    await expect
        .poll(() => page.getByTestId('reader').allInnerTexts())
        .toEqual([
            expect.stringContaining('Edith Example'),
            expect.stringMatching(/Robin Example.*minute.*Commented/s),
        ]);
    await app.screenshot('entry-readers');
    expect(pdfText(await downloaded(app, 'PDF to print'))).toContain('Robin Example');

    await app.goto('/admin/log');
    await press(page, 'Filter by resident');
    await press(page, 'Samuel Sample');
    await press(page, 'Filter by person');
    await press(page, 'Cara Wed');
    await expect
        .poll(() => page.getByTestId('log-record').allInnerTexts())
        .toEqual([expect.stringContaining('An entry by Cara Wed moved from Edith Example to Samuel Sample')]);
    await press(page, 'Only Samuel Sample');
    await shown(app, 'Cara Carer to Cara Wed').waitFor();
    await app.screenshot('log-filtered');
});

test('a carer corrects when it happened, and the entry moves in a relative’s open diary', async () => {
    const home = await site.createHome();
    const hourAgo = new Date(Date.now() - HOUR).toISOString();
    await dateEntry(site.server, await writeEntry(home.employee, home.resident, { text: 'Lunch' }), hourAgo);
    const entry = await writeEntry(home.employee, home.resident, { text: 'Breakfast' });
    const [app, relative] = await Promise.all([
        site.open(home.employee, { path: `/entry/${entry.id}` }),
        site.open(home.relative),
    ]);
    const order = async () =>
        (await entryCards(relative).allInnerTexts()).map((text) => /Lunch|Breakfast/.exec(text)[0]);
    await expect.poll(order).toEqual(['Breakfast', 'Lunch']);

    await button(app, 'Edit').click();
    await button(app, /When it happened/).click();
    await button(app, '2 hours ago').click();
    await saveNote(app);
    await expect.poll(order).toEqual(['Lunch', 'Breakfast']);
    await button(app, 'History').click();
    await shown(app, 'When it happened changed from').waitFor();
});

test('a relative takes back her comment, and an admin can only hide one', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident);
    await writeComment(home.relative, entry, 'Too hasty');
    await report(home.relative, 'comment', await writeComment(home.employee, entry, 'Rude'));
    const [relative, admin] = await Promise.all(
        [home.relative, home.admin].map((member) => site.open(member, { path: `/entry/${entry.id}` })),
    );
    await shown(admin, 'Too hasty').waitFor();

    await button(relative, 'Take back your comment').click();
    await confirm(relative.page, 'Take it back');
    for (const app of [relative, admin]) await shown(app, 'This comment was deleted.').waitFor();

    for (const open of [
        () => button(admin, 'Options for this comment').click(),
        () => admin.goto('/admin/moderation'),
    ]) {
        await open();
        await button(admin, 'Hide').waitFor();
        expect(await button(admin, 'Delete').count()).toBe(0);
    }
});

test('an admin exports what one relative may see', async () => {
    const home = await site.createHome();
    await writeEntry(home.employee, home.resident, { text: 'Between us', staff_only: true });
    await writeEntry(home.employee, home.resident, { text: 'For all' });
    const app = await site.open(home.admin, { path: '/export' });
    await app.page.getByRole('radio', { name: 'Robin Example' }).click();
    await app.page.getByRole('radio', { name: '7 days' }).click();
    await shown(app, 'exactly what Robin Example can read').waitFor();
    await app.screenshot('export-for-relative');
    const printed = pdfText(await downloaded(app, 'Export'));
    expect([printed.includes('For all'), printed.includes('Between us')]).toEqual([true, false]);
});

test('a name that a colleague has is refused beside its field', async () => {
    const home = await site.createHome();
    const app = await site.open(home.employee, { path: '/profile/details' });
    await app.page.getByRole('textbox').fill('noor nurse');
    await button(app, 'Save').click();
    await shown(app, 'Another member of staff has this name.').waitFor();
});
