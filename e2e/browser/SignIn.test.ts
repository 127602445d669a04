import { expect, test } from 'vitest';
import { addMember, mailedCode, mailsTo, newAddress, signIn, writeEntry } from '../../backend/test/support/TestHome';
import { waitFor } from '../../backend/test/support/waiting';
import { accessProblems } from '../support/access';
import { useSite } from '../support/Site';

const site = useSite();

const press = (page, name) => page.getByRole('button', { name }).last().click();
const pathOf = (page) => new URL(page.url()).pathname;

async function askForCode(page, email) {
    const since = site.server.output().length;
    await press(page, 'Send code');
    return mailedCode(site.server, email, since);
}

// First, because a server prints its set-up link only while it has no home.
test('acceptance check 1: a new home’s admin invites a relative, who consents and sees only that resident', async () => {
    const adminEmail = newAddress('founder');
    const setupLink = await waitFor(() => /https:\S+\/setup#\S+/.exec(site.server.output())?.[0], 'the set-up link');
    const admin = await site.open(null, { path: setupLink });
    const { page } = admin;
    await page.getByLabel('Name of the home').fill('Larch House');
    await page.getByLabel('Your name').fill('Ada Admin');
    await page.getByLabel('Your e-mail address').fill(adminEmail);
    await page.getByLabel('Time zone').fill('Narnia');
    await press(page, 'Create home');
    await page.getByText('Enter a time zone such as Europe/London.').waitFor();
    await expect.poll(() => page.locator(':focus').getAttribute('aria-label')).toBe('Time zone');
    await admin.screenshot('setup');
    await page.getByLabel('Time zone').fill('europe/london');
    await press(page, 'Create home');
    await press(page, 'I agree');

    await page.getByText('No residents yet').waitFor();
    await admin.screenshot('no-residents');
    for (const name of ['Bert Other', 'Edith O’Neil']) {
        await press(page, 'Add resident');
        await page.getByRole('textbox', { name: 'Name' }).fill(name);
        await press(page, 'Save');
        await page.getByRole('button', { name }).waitFor();
    }
    await press(page, 'Edith O’Neil');
    await press(page, 'Invite a relative');
    await page.getByLabel('E-mail address').fill('robin+care@example.org');
    await press(page, 'Send invite');
    const inviteCode = await page.getByTestId('invite-code').innerText();
    await admin.screenshot('invite-code');
    await press(page, 'Done');
    await page.getByRole('heading', { name: 'Residents', exact: true }).waitFor();

    const mail = await waitFor(() => mailsTo(site.server, 'robin+care@example.org')[0], 'the invite');
    const relative = await site.open(null, { path: /https:\S+/.exec(mail)[0] });
    expect(await relative.page.getByLabel('E-mail address').inputValue()).toBe('robin+care@example.org');
    await relative.screenshot('sign-in');
    expect(await accessProblems(relative.page)).toEqual([]);
    await relative.page.getByLabel('Sign-in code').fill(await askForCode(relative.page, 'robin+care@example.org'));
    expect(await relative.page.getByLabel('Invite code').inputValue()).toBe(inviteCode);
    await press(relative.page, /^Sign in$/);

    await relative.page.getByText('What is collected').waitFor();
    await relative.goto('/diary');
    await relative.page.getByText('Who sees it').waitFor();
    await relative.screenshot('consent');
    await relative.page.getByLabel('Your name').fill('Robin O’Neil');
    await press(relative.page, 'I agree');

    await relative.page.getByText('Edith O’Neil').first().waitFor();
    expect(await relative.page.getByRole('button', { name: 'Change resident' }).count()).toBe(0);
    await relative.goto('/residents');
    await relative.page.getByRole('button', { name: 'Edith O’Neil' }).waitFor();
    expect(await relative.page.getByText('Bert Other').count()).toBe(0);
    const members = await (await signIn(site.server, adminEmail)).must.get('/members');
    expect(members.items.map((member) => member.display_name)).toEqual(['Ada Admin', 'Robin O’Neil']);
});

test('sign-in explains a bad address, an unreachable server and a wrong code, and keeps what was typed', async () => {
    const { relative } = await site.createHome();
    const app = await site.open(null, { theme: 'dark' });
    const { page } = app;
    await page.getByLabel('E-mail address').fill('robin at example');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').getByText('Enter an address such as').waitFor();

    await page.getByLabel('E-mail address').fill(` ${relative.email.toUpperCase()} `);
    app.link.cut();
    await press(page, 'Send code');
    await page.getByText('The server cannot be reached').waitFor();
    await app.screenshot('sign-in-unreachable');
    app.link.restore();
    const since = site.server.output().length;
    await press(page, 'Try again');
    const code = await mailedCode(site.server, relative.email, since);

    const wrong = code === '111111' ? '222222' : '111111';
    await page.getByLabel('Sign-in code').fill(wrong);
    await page.keyboard.press('Enter');
    await page.getByText('That code is wrong').waitFor();
    expect(await page.getByLabel('Sign-in code').inputValue()).toBe(wrong);
    await app.screenshot('sign-in-refused');
    expect(await accessProblems(page)).toEqual([]);
    await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await page.keyboard.press('Enter');
    await page.getByRole('tab', { name: 'Diary' }).waitFor();

    for (const path of ['/admin', '/sign-in', '/consent']) {
        await app.goto(path);
        await expect.poll(() => pathOf(page)).toBe('/diary');
    }
    expect(await page.getByRole('tab', { name: 'Admin' }).count()).toBe(0);
    await app.goto('/no/such/page');
    await press(page, 'Go to Home');
    await expect.poll(() => pathOf(page)).toBe('/diary');
});

test('a member ends another session, declines consent, or is removed, and each device signs out', async () => {
    const home = await site.createHome();
    const app = await site.open(home.employee, { path: '/profile/sessions' });
    await app.page.getByText('This device').waitFor();
    await press(app.page, 'End session on Unnamed device');
    await app.page.getByRole('dialog').getByRole('button', { name: 'End session' }).click();
    await expect.poll(() => app.page.getByText('Unnamed device').count()).toBe(0);
    expect((await home.employee.get('/me')).status).toBe(401);

    await home.admin.must.delete(`/members/${home.employee.id}`);
    await app.page.getByRole('button', { name: 'Send code' }).waitFor();

    await app.signIn(await addMember(site.server, home.admin, 'relative', { consent: false }));
    await press(app.page, 'Sign out');
    await expect.poll(() => pathOf(app.page)).toBe('/sign-in');
});

test('a link opened while signed out is followed after sign-in and consent, and not by the next member', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident, { text: 'Sang in the choir.' });
    const newcomer = await addMember(site.server, home.admin, 'relative', {
        residents: [home.resident],
        consent: false,
    });
    const app = await site.open(null, { path: `/entry/${entry.id}` });
    const { page } = app;
    await app.signIn(newcomer);
    await press(page, 'I agree');
    await page.getByRole('heading', { name: 'Diary entry' }).waitFor();
    await page.getByText('Sang in the choir.').waitFor();
    expect(page.url()).toBe(`${site.server.url}/entry/${entry.id}`);

    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Profile' }).click();
    await press(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await app.signIn(home.employee);
    await page.getByRole('button', { name: 'Add entry' }).waitFor();
    expect(pathOf(page)).toBe('/diary');
});

test('a held link keeps its query, and leads Home when it is for another role', async () => {
    const home = await site.createHome();
    const path = `/write?resident=${home.otherResident.id}`;
    const carer = await site.open(null, { path });
    await carer.signIn(home.employee);
    await carer.page.getByRole('heading', { name: 'Samuel Sample' }).waitFor();

    const relative = await site.open(null, { path });
    await relative.signIn(home.relative);
    await relative.page.getByText('No entries yet').waitFor();
});
