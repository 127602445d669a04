import { beforeAll, expect, test } from 'vitest';
import { addMember, writeEntry } from '../../backend/test/support/TestHome';
import { reopen, storedCache } from '../support/device';
import { button, entryCards, shown } from '../support/diary';
import { useSite } from '../support/Site';

const site = useSite();
let home;

beforeAll(async () => {
    home = await site.createHome();
});

async function newFamily(text: string) {
    const resident = await home.admin.must.post('/residents', { name: 'Vera Visitor' });
    const relative = await addMember(site.server, home.admin, 'relative', { residents: [resident] });
    return { resident, relative, entry: await writeEntry(home.employee, resident, { text }) };
}

function countRefreshes(app) {
    let count = 0;
    app.context.on('response', (response) => response.url().endsWith('/auth/refresh') && count++);
    return () => count;
}

test('removal signs the app out at once and wipes its cache', async () => {
    const { relative } = await newFamily('Sang along');
    const app = await site.open(relative);
    await reopen(app);
    await expect.poll(() => storedCache(app)).toContain('Sang along');

    await home.admin.must.delete(`/members/${relative.id}`);
    await shown(app, 'You were signed out').waitFor();
    expect(await app.page.content()).not.toContain('Sang along');
    await expect.poll(() => storedCache(app)).toBe('');
});

test('when the token expires offline, outbox, lists and socket wake to one refresh', async () => {
    const app = await site.open(home.employee);
    await app.context.clock.install();
    const readySockets = await reopen(app);
    await button(app, 'Add entry').click();
    await app.setOffline(true);
    await app.page.getByRole('radio', { name: 'Meal' }).filter({ visible: true }).last().click();
    await app.page.locator('textarea').fill('Queued before expiry');
    await button(app, /^Save/).click();
    await shown(app, 'Offline').waitFor();

    await app.context.clock.fastForward('20:00');
    const refreshes = countRefreshes(app);
    await app.setOffline(false);
    await entryCards(app).getByText('Queued before expiry').waitFor();
    await expect.poll(readySockets).toBe(2);
    expect(refreshes()).toBe(1);
});

test('two tabs stay signed in through several expiries, and sign out together', async () => {
    const { relative, resident } = await newFamily('In both tabs');
    const app = await site.open(relative);
    await app.context.clock.install();
    await reopen(app);
    const second = await app.context.newPage();
    await second.goto(app.page.url());
    await second.getByText('In both tabs').waitFor();

    const refreshes = countRefreshes(app);
    for (const round of [1, 2, 3]) {
        await app.context.clock.setSystemTime(Date.now() + round * 20 * 60_000);
        await writeEntry(home.employee, resident, { text: `Round ${round}` });
        for (const page of [app.page, second]) await page.getByText(`Round ${round}`).waitFor();
        expect(refreshes()).toBe(round);
    }

    await second.goto(`${site.server.url}/profile`);
    await second.getByRole('button', { name: 'Sign out' }).click();
    await second.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await app.page.getByLabel('E-mail address').waitFor();
});

test('what is withdrawn or unlinked while a relative is offline leaves the stored cache, older pages too', async () => {
    const { relative, resident, entry } = await newFamily('Oldest, to be withdrawn');
    for (let day = 1; day <= 35; day++) await writeEntry(home.employee, resident, { text: `Lunch ${day}` });
    const app = await site.open(relative);
    await shown(app, 'Lunch 35').waitFor();
    await expect
        .poll(async () => {
            await entryCards(app).last().scrollIntoViewIfNeeded();
            return storedCache(app);
        })
        .toContain(entry.text);

    await app.setOffline(true);
    await home.employee.must.post(`/diary/${entry.id}/withdraw`, { reason: 'Mistake' });
    await shown(app, 'Offline').waitFor();
    expect(await storedCache(app)).toContain(entry.text);
    await app.setOffline(false);
    await expect.poll(() => storedCache(app)).not.toContain(entry.text);
    expect(await storedCache(app)).toContain('Lunch 35');

    await app.setOffline(true);
    await home.admin.must.patch(`/members/${relative.id}`, { links: [] });
    await app.setOffline(false);
    await expect.poll(() => storedCache(app)).not.toMatch(/Lunch|Vera/);
    await expect.poll(() => app.page.content()).not.toMatch(/Lunch|Vera/);
});

test('a socket that goes silent is noticed within 60 s, and what was missed appears', async () => {
    const { relative, resident, entry } = await newFamily('Ate half');
    const app = await site.open(relative);
    await app.context.clock.install();
    await reopen(app);
    await shown(app, 'Ate half').waitFor();
    let socketsOpened = 0;
    await app.page.exposeFunction('socketOpened', () => socketsOpened++);
    await app.page.evaluate(
        'window.WebSocket = class extends WebSocket { constructor(url) { super(url); socketOpened(); } }; 0',
    );

    app.link.goSilent();
    await writeEntry(home.employee, resident, { text: 'Missed meanwhile' });
    await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, text: 'Ate all' });
    app.link.restore({ leaveSilent: true });
    await app.context.clock.runFor(55_000);
    await expect.poll(() => socketsOpened, { timeout: 4000 }).toBeGreaterThan(0);

    // The browser tries its dead pooled connections first, and each must time out.
    await expect
        .poll(
            async () => {
                await app.context.clock.runFor(2000);
                return (await entryCards(app).allInnerTexts()).join();
            },
            { interval: 250, timeout: 90_000 },
        )
        .toMatch(/Missed meanwhile.*Ate all/s);
});
