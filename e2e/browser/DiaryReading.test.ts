import { expect, test } from 'vitest';
import { writeEntry } from '../../backend/test/support/TestHome';
import { button, dateEntry, entryCards, shown } from '../support/diary';
import { useSite } from '../support/Site';

const site = useSite();

const cardTexts = (app) => entryCards(app).allInnerTexts();
const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const holding = (...texts) => texts.map((text) => expect.stringContaining(text));

async function search(app, words) {
    await app.page.getByPlaceholder('Search the diary').fill(words);
}

test('acceptance check 2: a relative sees "No entries yet" and no add button', async () => {
    const home = await site.createHome();
    const [relative, carer] = await Promise.all([site.open(home.relative), site.open(home.employee)]);

    await shown(relative, 'No entries yet').waitFor();
    await button(carer, 'Add entry').waitFor();
    expect(await button(relative, 'Add entry').count()).toBe(0);
    await relative.screenshot('diary-empty');

    await relative.goto('/handover');
    await relative.page.waitForURL('**/diary');
});

test('a carer’s note reaches a relative’s open screen as new, and a staff-only one never does', async () => {
    const home = await site.createHome();
    const [relative, carer] = await Promise.all([site.open(home.relative), site.open(home.employee)]);
    await shown(relative, 'No entries yet').waitFor();

    await writeEntry(home.colleague, home.resident, { text: 'Keys are in the office.', staff_only: true });
    await button(carer, 'Add entry').click();
    await carer.page.getByRole('radio', { name: 'Meal' }).filter({ visible: true }).click();
    await carer.page.getByRole('textbox').filter({ visible: true }).first().fill('Two helpings of crumble.');
    // From Save until it is an entry, the note is in the list exactly once.
    await carer.page.evaluate(`
        window.counts = [];
        new MutationObserver(() => {
            const list = document.querySelector('[data-testid=diary-list]');
            const count = (list?.textContent ?? '').split('Two helpings').length - 1;
            if (count !== (counts.at(-1) ?? 0)) counts.push(count);
        }).observe(document.body, { childList: true, subtree: true });`);
    await button(carer, 'Save').click();

    await expect.poll(() => cardTexts(relative)).toEqual([expect.stringMatching(/Meal.*New.*crumble.*Cara Carer/s)]);
    await expect
        .poll(() => cardTexts(carer))
        .toEqual([expect.stringMatching(/crumble.*You can edit until/s), expect.stringMatching(/Staff only.*Keys/s)]);
    expect(await carer.page.evaluate('counts')).toEqual([1]);

    const unread = async () => (await home.relative.must.get('/residents')).items[0].unread_count;
    await expect.poll(unread).toBe(0);
    expect(await cardTexts(relative)).toEqual(holding('New'));
});

test('notes in the repeated hour sort in order and differ, and Sydney sees the home’s days', async () => {
    const home = await site.createHome();
    const times = { Evening: '2027-10-30T21:00Z', First: '2027-10-31T00:45Z', Second: '2027-10-31T01:15Z' };
    for (const [text, time] of Object.entries(times)) {
        await dateEntry(site.server, await writeEntry(home.employee, home.resident, { text }), time);
    }
    const [london, sydney] = await Promise.all([
        site.open(home.employee),
        site.open(home.relative, { timeZone: 'Australia/Sydney' }),
    ]);

    const repeatedHour = [expect.stringMatching(/01:15 GMT.*Second/s), expect.stringMatching(/01:45 BST.*First/s)];
    await expect.poll(() => cardTexts(london)).toEqual([...repeatedHour, expect.stringMatching(/22:00\n.*Evening/s)]);
    await expect.poll(() => cardTexts(sydney)).toEqual([...repeatedHour, expect.stringMatching(/22:00 BST.*Evening/s)]);
    // In Sydney all three fall on the 31st.
    expect(await sydney.page.getByTestId('diary-day').count()).toBe(2);
    expect(await sydney.page.getByTestId('diary-list').innerText()).toMatch(
        /Second.*First.*(30 October|Today|Yesterday).*Evening/s,
    );
});

test('markup, wildcards and quotes stay text, and search ignores case and accents, also offline', async () => {
    const home = await site.createHome();
    const texts = ['<script>alert(1)</script>', 'Drank 100% of it', 'file_name', `Said "it's fine"`, 'Café with Zoë'];
    for (const text of texts) {
        await writeEntry(home.employee, home.resident, { text, category: text.includes('Zoë') ? 'activity' : 'meal' });
    }
    const app = await site.open(home.relative);
    await expect.poll(() => cardTexts(app)).toEqual(holding(...texts.toReversed()));

    await button(app, 'Search the diary').click();
    for (const [index, words] of ['<script>', '%', '_', `"it's`, ' ZOE cafe '].entries()) {
        const answered = app.page.waitForResponse((response) => response.url().includes('q='));
        await search(app, words);
        expect((await (await answered).json()).items).toHaveLength(1);
        await expect.poll(() => cardTexts(app)).toEqual(holding(texts[index]));
    }
    await app.screenshot('diary-search');

    await search(app, 'x'.repeat(201));
    await shown(app, 'Search with at most 200 characters.').waitFor();
    await button(app, 'Show all entries').click();
    await app.page.getByRole('radio', { name: 'Activity' }).click();
    await expect.poll(() => cardTexts(app)).toEqual(holding('Zoë'));

    await app.setOffline(true);
    await app.page.getByRole('radio', { name: 'Meal' }).click();
    await button(app, 'Search the diary').click();
    await search(app, 'DRANK');
    await shown(app, 'only the entries saved on this device').waitFor();
    await expect.poll(() => cardTexts(app)).toEqual(holding('100%'));
});

test('a late note shows both times and is pointed out, and a date can be jumped to', async () => {
    const home = await site.createHome();
    for (const hours of [1, 2, 3, 4]) {
        await dateEntry(site.server, await writeEntry(home.employee, home.resident), hoursAgo(hours));
    }
    const app = await site.open(home.relative);
    await entryCards(app).nth(3).waitFor();

    await writeEntry(home.employee, home.resident, { text: 'From the dead spot.', occurred_at: hoursAgo(72) });
    await button(app, 'Show').click();
    await expect.poll(() => cardTexts(app)).toEqual([expect.stringMatching(/New.*dead spot.*Received: /s)]);
    await button(app, 'Back to latest').click();

    await writeEntry(home.employee, home.resident, { text: 'Wrong clock.', occurred_at: '1999-01-01T00:00:00Z' });
    await expect.poll(async () => (await cardTexts(app))[0]).toMatch(/Wrong clock.*Time uncertain/s);

    await button(app, 'More').click();
    await button(app, 'Jump to a date').click();
    await app.page
        .getByRole('dialog')
        .getByRole('button', { name: /previous/i })
        .click();
    await app.page.getByRole('dialog').getByText('15', { exact: true }).click();
    await shown(app, /^15 .* and earlier/).waitFor();
    await shown(app, 'No entries match').waitFor();
});

test('scrolling 1,000 entries into 5,000 keeps few rows mounted, and a new one then costs no page', async () => {
    const home = await site.createHome();
    const first = await writeEntry(home.employee, home.resident, { text: 'Note 1.' });
    await site.server.sql(
        `insert into diary_entries (facility_id, resident_id, author_id, category, text, search_text, occurred_at, created_at, saved_at)
         select facility_id, resident_id, author_id, category, 'Note ' || n || '.', 'note', at, at, at
         from diary_entries, generate_series(2, 5000) n, lateral (select occurred_at - n * interval '1 hour' as at) times
         where id = $1`,
        [first.id],
    );
    const app = await site.open(home.relative);
    await shown(app, 'Note 1.').waitFor();

    const mostMounted = await app.page.getByTestId('diary-list').evaluate(async (list) => {
        let most = 0;
        while (!/Note 1\d{3}\./.test(list.textContent)) {
            list.scrollTop = list.scrollHeight;
            await new Promise((resolve) => requestAnimationFrame(resolve));
            most = Math.max(most, list.querySelectorAll('[data-testid=diary-entry]').length);
        }
        list.scrollTop = 0;
        return most;
    });
    expect(mostMounted).toBeGreaterThan(3);
    expect(mostMounted).toBeLessThan(120);

    const pagesFetched = [];
    app.page.on('request', (request) => /\/diary(\?|$)/.test(request.url()) && pagesFetched.push(request.url()));
    await writeEntry(home.employee, home.resident, { text: 'The newest.' });
    await shown(app, 'The newest.').waitFor();
    expect(pagesFetched).toEqual([]);
});
