import { expect, test } from 'vitest';
import { jpegFile } from '../../backend/test/support/MediaFiles';
import type { App } from '../support/App';
import { serviceWorkerReady } from '../support/device';
import { button, entryCards, shown } from '../support/diary';
import {
    choosePhoto,
    entriesOf,
    noteField,
    pendingCards,
    rawStorage,
    saveNote,
    storedCount,
    textsOf,
    typeNote,
    writeNote,
} from '../support/editor';
import { useSite } from '../support/Site';

const site = useSite();
const HOUR = 3_600_000;

async function openDiary(options = {}) {
    const home = await site.createHome();
    const app = await site.open(home.employee, options);
    await shown(app, 'No entries yet').waitFor();
    return { home, app };
}

/** The link swallows the answer to the next new entry, and everything after it. */
const loseReplyToNextEntry = (app: App) =>
    app.context.route('**/api/residents/*/diary', async (route) => {
        if (route.request().method() !== 'POST') return route.fallback();
        app.link.dropReplies();
        await route.fallback();
    });

async function restoreLink(app: App) {
    await app.context.unrouteAll({ behavior: 'ignoreErrors' });
    app.link.cut();
    app.link.restore();
}

const drained = (app: App) => expect.poll(() => storedCount(app, 'draft'), { timeout: 40_000 }).toBe(0);

test('the reply is lost and the app restarts: one entry, one event, an empty outbox', async () => {
    const { home, app } = await openDiary({ persistent: true });
    const socket = await home.relative.openSocket();
    await loseReplyToNextEntry(app);

    await writeNote(app, 'Ate all of her porridge');
    await expect.poll(() => textsOf(home.relative, home.resident)).toEqual(['Ate all of her porridge']);
    expect(await storedCount(app, 'draft')).toBe(1);
    app.link.restore({ leaveSilent: true });
    await app.killAndReopen();

    await drained(app);
    await entryCards(app).waitFor();
    expect(await textsOf(home.relative, home.resident)).toEqual(['Ate all of her porridge']);
    expect(await pendingCards(app).count()).toBe(0);
    expect(socket.ofType('diary.created')).toHaveLength(1);
    socket.close();
});

test('12 notes for 5 residents arrive in order when the link is cut during the seventh', async () => {
    const home = await site.createHome();
    const residents = [home.resident, home.otherResident];
    for (const name of ['Ivy Third', 'Jon Fourth', 'Kit Fifth']) {
        residents.push(await home.admin.must.post('/residents', { name }));
    }
    const app = await site.open(home.employee);
    const notes = Array.from({ length: 12 }, (_, index) => ({
        text: `Note ${index + 1}`,
        resident: residents[index % 5],
    }));
    const arrived = async () => (await Promise.all(residents.map((resident) => textsOf(home.admin, resident)))).flat();

    for (const { text, resident } of notes) {
        await button(app, /Change resident/).click();
        await button(app, new RegExp(`^${resident.name}`))
            .last()
            .click();
        if (text === 'Note 7') {
            await drained(app);
            await loseReplyToNextEntry(app);
        }
        await writeNote(app, text);
        if (text === 'Note 7') {
            await expect.poll(arrived).toContain(text);
            app.link.cut();
        }
    }
    await shown(app, '6 notes not sent yet').click();
    await expect.poll(() => pendingCards(app).count()).toBe(6);
    await app.screenshot('outbox-unsent');
    await restoreLink(app);

    await shown(app, 'Everything is sent').waitFor();
    const inOrder = residents.flatMap((resident) => notes.filter((note) => note.resident === resident));
    expect(await arrived()).toEqual(inOrder.map(({ text }) => text));
    expect(await storedCount(app, 'draft')).toBe(0);
});

test('"ate half" is changed to "ate all" after its reply was lost', async () => {
    const { home, app } = await openDiary();
    await loseReplyToNextEntry(app);
    await writeNote(app, 'ate half');
    await expect.poll(() => textsOf(home.relative, home.resident)).toEqual(['ate half']);
    app.link.cut();

    await button(app, 'Change').click();
    await noteField(app).fill('ate all');
    await saveNote(app);
    await restoreLink(app);

    await drained(app);
    expect(await textsOf(home.relative, home.resident)).toEqual(['ate all']);
    await expect.poll(() => entryCards(app).allInnerTexts()).toEqual([expect.stringContaining('ate all')]);
});

test('killed offline: the saved note keeps its photo, the half-typed one returns unsent, and both are sealed', async () => {
    const { home, app } = await openDiary({ persistent: true });
    await serviceWorkerReady(app);
    await app.setOffline(true);
    await typeNote(app, 'Picked gooseberries', 'Activity');
    await choosePhoto(app, await jpegFile(800, 600));
    await app.screenshot('editor-photo');
    await saveNote(app);
    await button(app, 'Add entry').click();
    await noteField(app).fill('Seemed lightheaded at');
    await expect.poll(() => storedCount(app, 'typed')).toBe(1);

    await app.killAndReopen();
    await expect
        .poll(() => pendingCards(app).allInnerTexts())
        .toEqual([expect.stringMatching(/gooseberries\s+Waiting to send\s+With a photo/)]);
    await app.screenshot('outbox-pending');
    await button(app, 'Add entry').click();
    expect(await noteField(app).inputValue()).toBe('Seemed lightheaded at');
    await app.screenshot('editor-restored');
    const stored = (await rawStorage(app)).filter(([key]) => !key.endsWith('.js')).join();
    expect(stored).toContain('/outbox/photo/');
    expect(stored).not.toMatch(/gooseberries|lightheaded|Edith|JFIF/);
    expect((await rawStorage(app)).join()).not.toMatch(/gooseberries|lightheaded/);

    await app.setOffline(false);
    await drained(app);
    expect(await entriesOf(home.relative, home.resident)).toMatchObject([
        {
            text: 'Picked gooseberries',
            photo_key: expect.any(String),
            photo_pending: false,
            version: 1,
            edited_at: null,
        },
    ]);
    await expect.poll(() => storedCount(app, 'photo')).toBe(0);
});

test.each([
    ['3 days ahead', () => Date.now() + 72 * HOUR],
    ['at 1970', () => 1000],
])('with the device clock %s the note gets the real time', async (_clock, deviceTime) => {
    const { home, app } = await openDiary();
    await app.context.clock.setSystemTime(deviceTime());
    await app.page.reload();

    await writeNote(app, 'Slept well');

    await expect.poll(() => textsOf(home.relative, home.resident)).toEqual(['Slept well']);
    const [entry] = await entriesOf(home.relative, home.resident);
    expect(await app.page.evaluate<number>('Date.now()')).toBeCloseTo(deviceTime(), -6);
    expect(entry.time_uncertain).toBe(false);
    expect(Math.abs(Date.parse(entry.occurred_at) - Date.now())).toBeLessThan(120_000);
});

test('a note that arrives 30 hours after Save is listed when it happened, with its time of receipt', async () => {
    const { home, app } = await openDiary();
    // The server's clock cannot be moved, so the device spends the night before on a clock that both agree on.
    const then = Date.now() - 30 * HOUR;
    const me = await home.employee.must.get('/me');
    await app.context.route('**/api/me', (route) =>
        route.fulfill({ json: { ...me, server_time: new Date(then).toISOString() } }),
    );
    await app.context.clock.setSystemTime(then);
    await app.page.reload();
    await shown(app, 'No entries yet').waitFor();
    app.link.cut();
    await writeNote(app, 'Restless night');
    await app.page.goto('about:blank');

    await app.context.clock.setSystemTime(Date.now());
    await restoreLink(app);
    await app.goto('/diary');

    await shown(app, 'Received: Today').waitFor();
    const [entry] = await entriesOf(home.relative, home.resident);
    expect(entry).toMatchObject({ text: 'Restless night', time_uncertain: false });
    expect((Date.parse(entry.created_at) - Date.parse(entry.occurred_at)) / HOUR).toBeCloseTo(30, 0);
});

test('two tabs send each note once, overwrite none and stay signed in', async () => {
    const { home, app } = await openDiary();
    const first = app.page;
    const second = await app.context.newPage();
    const inTab = (page) => Object.assign(Object.create(app), { page });
    await second.goto(first.url());
    await shown(inTab(second), 'No entries yet').waitFor();
    app.link.cut();
    const texts = ['One', 'Two', 'Three', 'Four'];
    for (const [index, text] of texts.entries()) await writeNote(inTab(index % 2 ? second : first), text);
    for (const page of [first, second]) await expect.poll(() => pendingCards(inTab(page)).count()).toBe(4);
    const sent: string[] = [];
    app.context.on('request', (request) => {
        if (request.method() === 'POST' && request.url().endsWith('/diary')) sent.push(request.postDataJSON().text);
    });

    app.link.restore();

    await drained(app);
    expect(sent).toEqual(texts);
    expect(await textsOf(home.relative, home.resident)).toEqual(texts);
    for (const page of [first, second]) {
        await page.reload();
        await expect.poll(() => entryCards(inTab(page)).count()).toBe(4);
    }
});
