import { expect, test } from 'vitest';
import type { App } from '../support/App';
import { button, shown } from '../support/diary';
import { entriesOf, noteField, pendingCards, storedCount, typeNote, writeNote } from '../support/editor';
import { useSite } from '../support/Site';
import { openTab } from '../support/tabs';

const site = useSite();
const NOTES = ['Night note one', 'Night note two', 'Night note three'];
const byAuthor = (author) => NOTES.map((text) => ({ text, author_id: author.id }));

async function enterPin(app: App, prompt: string, pin: string) {
    await shown(app, prompt).waitFor();
    for (const digit of pin) await button(app, digit).click();
}

async function choosePin(app: App, pin: string) {
    await enterPin(app, 'Choose a PIN', pin);
    await enterPin(app, 'Enter it again', pin);
}

async function switchIn(app: App, name: string, pin: string) {
    await button(app, new RegExp(name)).click();
    await enterPin(app, 'Enter your PIN', pin);
    await button(app, 'Add entry').waitFor();
}

/** Both carers have a PIN, and the first is using the phone. */
async function sharedPhone(home) {
    const app = await site.open(home.colleague, { path: '/profile/device' });
    await button(app, 'Share this device').click();
    await choosePin(app, '739204');
    await shown(app, 'Change my PIN').waitFor();
    await app.goto('/diary');
    await shown(app, 'No entries yet').waitFor();
    await button(app, 'Lock and switch person').click();
    await button(app, 'Sign in by e-mail').click();
    await app.signIn(home.employee);
    await choosePin(app, '482916');
    await shown(app, 'No entries yet').waitFor();
    return app;
}

async function signOut(app: App) {
    await openTab(app.page, 'Profile');
    await button(app, /^Sign out/).click();
    await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test.each([
    ['locks', (app: App) => button(app, 'Lock and switch person').click()],
    ['signs out', signOut],
])('a carer queues 3 notes and %s: the next sees none, and they arrive under the first', async (_how, leave) => {
    const home = await site.createHome();
    const app = await sharedPhone(home);
    await app.setOffline(true);
    for (const text of NOTES) await writeNote(app, text);
    await typeNote(app, 'Night note half typed');
    await shown(app, 'Writing as Cara Carer').waitFor();
    await button(app, 'Back').click();
    await leave(app);

    await switchIn(app, 'Noor Nurse', '739204');
    await shown(app, 'No entries yet').waitFor();
    expect(await app.page.content()).not.toMatch(/Night note|not sent yet/);
    await button(app, 'Add entry').click();
    await shown(app, 'Writing as Noor Nurse').waitFor();
    expect(await noteField(app).inputValue()).toBe('');
    await app.setOffline(false);

    await expect.poll(() => entriesOf(home.admin, home.resident)).toMatchObject(byAuthor(home.employee));
    await expect.poll(() => storedCount(app, 'draft')).toBe(0);
});

test('a removed carer’s notes are neither posted nor deleted, and arrive once she is restored', async () => {
    const home = await site.createHome();
    const app = await site.open(home.employee);
    await shown(app, 'No entries yet').waitFor();
    await app.setOffline(true);
    for (const text of NOTES) await writeNote(app, text);
    expect(await pendingCards(app).count()).toBe(3);
    await home.admin.must.delete(`/members/${home.employee.id}`);

    await app.setOffline(false);
    await shown(app, '3 unsent notes are kept on this device').waitFor();
    expect(await app.page.content()).not.toContain('Night note');
    expect(await entriesOf(home.admin, home.resident)).toEqual([]);
    expect(await storedCount(app, 'draft')).toBe(3);

    await home.admin.must.post(`/members/${home.employee.id}/restore`, {});
    await app.signIn(home.employee);
    await expect.poll(() => entriesOf(home.admin, home.resident)).toMatchObject(byAuthor(home.employee));
});
