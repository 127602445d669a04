import { expect, test } from 'vitest';
import { newAddress, writeEntry } from '../../backend/test/support/TestHome';
import { accessProblems } from '../support/access';
import { useSite } from '../support/Site';
import { openTab } from '../support/tabs';

const site = useSite();

const press = (page, name) => page.getByRole('button', { name }).last().click();
const dialogGone = (page) => page.getByRole('dialog').waitFor({ state: 'detached' });

async function confirm(page, name) {
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    await dialogGone(page);
}

test('a resident is added once though the reply is lost, then edited, archived and restored', async () => {
    const home = await site.createHome();
    const app = await site.open(home.admin, { path: '/admin/residents' });
    const { page } = app;
    const stored = async () =>
        (await home.admin.must.get('/residents')).items.filter(({ name }) => name === 'Zoë Ørsted');

    await press(page, 'Add resident');
    await press(page, 'Save');
    await page.getByText('Fill this in.').waitFor();
    await page.getByRole('textbox', { name: 'Name' }).fill(' Zoë Ørsted ');
    app.link.dropReplies();
    await press(page, 'Save');
    await expect.poll(stored).toHaveLength(1);
    app.link.cut();
    await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).waitFor();
    app.link.restore();
    await confirm(page, 'Try again');
    expect(await stored()).toHaveLength(1);

    await page.getByRole('searchbox').fill('orsted ZOE');
    await press(page, 'Zoë Ørsted');
    await press(page, 'Edit resident');
    await page.getByLabel('Room (optional)').fill('12b');
    await confirm(page, 'Save');
    await press(page, /Zoë Ørsted.*Room 12b/);
    await press(page, 'Archive');
    await confirm(page, 'Archive');
    await press(page, /Zoë Ørsted.*Archived/);
    await press(page, 'Restore');
    await confirm(page, 'Restore');
    expect(await stored()).toMatchObject([{ room: '12b', archived: false }]);
});

test('links, the health-note switch, address, removal and restoring all reach the server and the log', async () => {
    const home = await site.createHome();
    await writeEntry(home.employee, home.resident, { category: 'health_note' });
    const { page } = await site.open(home.admin, { path: '/admin/members' });

    await press(page, 'Robin Example');
    await page.getByLabel('Relation to Edith Example').fill('Son');
    await page.getByRole('switch', { name: 'Health notes of Edith Example' }).press('Space');
    await page.getByRole('checkbox', { name: 'Samuel Sample' }).press('Space');
    await press(page, 'Back');
    await confirm(page, 'Keep editing');
    await press(page, 'Save changes');
    await press(page, /Robin Example.*Edith Example, Samuel Sample/);
    expect((await home.relative.must.get(`/residents/${home.resident.id}/diary`)).items).toEqual([]);
    await expect.poll(() => page.getByLabel('Relation to Edith Example').inputValue()).toBe('Son');

    await press(page, 'Change e-mail address');
    await page.getByLabel('New e-mail address').fill(home.employee.email);
    await page.keyboard.press('Enter');
    await page.getByText('This address already belongs to a member.').waitFor();
    const email = newAddress();
    await page.getByLabel('New e-mail address').fill(email);
    await confirm(page, 'Save');
    await page.getByText(email).waitFor();

    await press(page, 'Remove member');
    await confirm(page, 'Remove member');
    expect((await home.relative.get('/me')).status).toBe(401);
    await press(page, 'Restore member');
    await confirm(page, 'Restore member');
    await press(page, 'Back');

    await press(page, 'Ada Admin');
    await page.getByRole('radio', { name: 'Employee' }).click();
    await press(page, 'Save changes');
    await page.getByText('A home needs an admin.').waitFor();
    await press(page, 'Back');
    await confirm(page, 'Leave');
    await page.getByRole('searchbox').waitFor();

    await press(page, 'Back');
    await openTab(page, 'Admin');
    await press(page, 'Access log');
    for (const line of ['Robin Example restored', 'Robin Example linked to Samuel Sample', 'Health notes withheld']) {
        await page.getByText(line).first().waitFor();
    }
});

test('inviting a removed member’s address asks whether it is the same person; invites are resent and revoked', async () => {
    const home = await site.createHome();
    await home.admin.must.delete(`/members/${home.colleague.id}`);
    const { page } = await site.open(home.admin, { path: '/admin/invites' });
    await page.getByText('No pending invites').waitFor();

    await press(page, 'Invite');
    await page.getByLabel('E-mail address').fill(home.colleague.email);
    await page.getByRole('radio', { name: 'Resident' }).click();
    await press(page, 'Send invite');
    await page.getByText('Choose the one resident who will sign in.').waitFor();
    await page.getByRole('radio', { name: 'Employee' }).click();
    await press(page, 'Send invite');
    await press(page, 'Yes, the same person');
    const firstCode = await page.getByTestId('invite-code').innerText();
    await confirm(page, 'Done');

    await press(page, 'Resend');
    expect(await page.getByTestId('invite-code').innerText()).not.toBe(firstCode);
    await confirm(page, 'Done');
    await press(page, 'Revoke');
    await confirm(page, 'Revoke');
    await page.getByText('No pending invites').waitFor();
});

test('the picker reaches past the first page, counts unread entries and is remembered', async () => {
    const home = await site.createHome();
    await site.server.sql(
        `insert into residents (facility_id, name) select $1, 'Filler ' || number from generate_series(1, 210) number`,
        [home.id],
    );
    await writeEntry(home.colleague, home.otherResident);
    const app = await site.open(home.employee);
    await press(app.page, /Edith Example.*1 other has new entries/);
    await app.page.getByRole('searchbox').fill('samuel');
    await press(app.page, 'Samuel Sample Room 7 1 new');
    await app.page.getByText('Ate well.').waitFor();
    // Not a reload, which on a busy machine can cut off the write of the choice.
    const later = await app.context.newPage();
    await later.goto(site.server.url);
    await later.getByRole('button', { name: /Samuel Sample.*Change resident/ }).waitFor();
});

test.each([
    { size: 'phone', theme: 'light', text: 'Standard' },
    { size: 'tablet', theme: 'dark', text: 'Standard' },
    { size: 'small', theme: 'dark', text: 'Largest' },
])(
    'account and admin screens are accessible on a $size screen in $theme with $text text',
    async ({ text, ...look }) => {
        const home = await site.createHome();
        await home.admin.must.post('/residents', {
            name: 'Maximiliana Featherstonehaugh-Cholmondeley',
            room: 'Garden wing 12',
        });
        await home.admin.must.post('/invites', {
            email: newAddress(),
            role: 'relative',
            resident_ids: [home.resident.id],
        });
        await writeEntry(home.employee, home.otherResident);
        const app = await site.open(home.admin, look);
        const { page } = app;

        async function check(name, shown) {
            await page.getByText(shown).filter({ visible: true }).first().waitFor();
            await app.screenshot(`${name}-${look.size}`);
            expect.soft(await accessProblems(page), name).toEqual([]);
        }

        await openTab(page, 'Profile');
        await page.getByRole('radio', { name: text }).click();
        await page.reload();
        await page.getByRole('radio', { name: text, checked: true }).waitFor();
        await check('profile', 'Your sessions');
        await press(page, 'Your sessions');
        await check('sessions', 'This device');
        await press(page, 'Back');
        await openTab(page, 'Diary');
        await check('home', 'No entries yet');
        await press(page, 'Change resident');
        await check('picker', 'Samuel Sample');
        await press(page, 'Back');

        await openTab(page, 'Admin');
        await check('admin', 'Access log');
        expect(await page.getByText('No entries yet').isVisible(), 'the tab left behind').toBe(false);
        for (const [row, name, shown] of [
            ['Invite a member', 'invite', 'Samuel Sample'],
            ['Pending invites', 'invites', 'Valid until'],
            ['Access log', 'log', 'linked to'],
        ]) {
            await press(page, row);
            await check(name, shown);
            await press(page, 'Back');
        }
        await press(page, /^Members/);
        await check('members', 'Robin Example');
        await press(page, 'Robin Example');
        await check('member', 'Relation to');
        await press(page, 'Remove member');
        await check('confirm', 'They lose access');
        await page.keyboard.press('Escape');
        await dialogGone(page);
        await app.goto('/admin/residents');
        await press(page, 'Edith Example');
        await check('menu', 'Invite a relative');
    },
);
