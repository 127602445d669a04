import { expect, test } from 'vitest';
import { newAddress, writeEntry } from '../../backend/test/support/TestHome';
import { confirm, press } from '../support/dialogs';
import { useSite } from '../support/Site';
import { openTab } from '../support/tabs';

const site = useSite();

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
    await confirm(page, 'Change role');
    await page.getByText('A home needs an admin').waitFor();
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
    await app.page.reload();
    await app.page.getByRole('button', { name: /Samuel Sample.*Change resident/ }).waitFor();
});

test('the Admin tab warns of what the server lacks', async () => {
    const home = await site.createHome();
    const app = await site.open(home.admin, { path: '/admin' });
    const { page } = app;
    await page.getByText('Calls have no relay').waitFor();
    expect(await page.getByText('No e-mail is going out').count()).toBe(0);

    // A server that people can sign in to on localhost has none of the other faults.
    const status = {
        warnings: ['certificate_expiring', 'mail_not_sent', 'mail_failing'],
        certificate_expires_at: '2031-06-30T23:30:00.000+00:00',
    };
    await app.context.route('**/api/status', (route) => route.fulfill({ json: status }));
    await page.reload();
    for (const title of ['certificate ends on 1 Jul 2031', 'No e-mail is going out', 'E-mail is failing']) {
        await page.getByText(title).waitFor();
    }
    expect(await page.getByText('Calls have no relay').count()).toBe(0);

    await openTab(page, 'Profile');
    expect(await page.getByText('E-mail is failing').isVisible(), 'the tab left behind').toBe(false);
});
