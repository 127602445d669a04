import { expect, test } from 'vitest';
import { writeEntry } from '../../backend/test/support/TestHome';
import { hostileHtml, report, writeComment, writePost } from '../../backend/test/support/TestPosts';
import { addPhoto } from '../../backend/test/support/TestUploads';
import { button, shown } from '../support/diary';
import { byTestId, CAMERA, onVideo, record } from '../support/media';
import { useSite } from '../support/Site';

const site = useSite();

const pathOf = (app) => new URL(app.page.url()).pathname;
const article = (app) => app.page.frameLocator('iframe').locator('article');
const dialogButton = (app, name) => app.page.getByRole('dialog').getByRole('button', { name, exact: true });
const feedTitles = (app) => app.page.getByTestId('post').getByRole('heading').allTextContents();

async function choose(app, menu, action) {
    await button(app, menu).click();
    await dialogButton(app, action).click();
    await app.page.getByRole('heading', { name: /\?$/ }).waitFor();
    await dialogButton(app, action).click();
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('acceptance check 9: a relative’s deep link to the intranet is refused and leads Home', async () => {
    const home = await site.createHome();
    const post = await writePost(home.employee);
    const app = await site.open(home.relative);

    for (const path of ['/intranet', `/post/${post.id}`, `/post/${post.id}/comments`, '/post/new']) {
        await app.goto(path);
        await shown(app, 'No entries yet').waitFor();
        expect(pathOf(app), path).toBe('/diary');
        expect(await app.page.getByText(/Intranet|Fire drill/).count()).toBe(0);
    }
    expect((await home.relative.get('/posts')).status).toBe(403);
});

test('a carer writes a formatted post; a colleague gets it live, sees it pinned, and reads it offline', async () => {
    const home = await site.createHome();
    const older = await writePost(home.admin);
    const reader = await site.open(home.colleague, { path: '/intranet', size: 'tablet', theme: 'dark' });
    const app = await site.open(home.employee, { path: '/intranet' });
    const { keyboard } = app.page;
    const text = app.page.getByRole('textbox', { name: 'Text', exact: true });
    const focused = () => expect.poll(() => text.evaluate((box) => box.matches(':focus'))).toBe(true);
    async function toggle(name) {
        await app.page.getByRole('checkbox', { name }).click();
        await focused();
    }

    await button(app, 'New post').click();
    await text.waitFor();
    await button(app, 'Publish').click();
    await expect.poll(() => app.page.getByText('Fill this in.').count()).toBe(2);
    await app.page.getByLabel('Title').fill('Tea & <cake>');
    await text.click();
    await keyboard.type('Come on ');
    await toggle('Bold');
    await keyboard.type('Friday');
    await toggle('Bold');
    await toggle('Italic');
    await keyboard.type(' please');
    await toggle('Italic');
    await keyboard.press('Enter');
    await toggle('Bulleted list');
    await keyboard.type('Scones\n');
    await button(app, 'Link').click();
    await app.page.getByLabel(/Web address/).fill('example.org/menu');
    await app.page.getByLabel(/Text to show/).fill('The menu');
    await button(app, 'Save link').click();
    await focused();
    await app.screenshot('intranet-editor');

    await app.setOffline(true);
    await shown(app, 'You can publish once you are back online.').waitFor();
    await app.setOffline(false);
    await button(app, 'Publish').click();
    await expect.poll(() => feedTitles(app)).toEqual(['Tea & <cake>', 'Fire drill']);
    await expect.poll(() => feedTitles(reader)).toEqual(['Tea & <cake>', 'Fire drill']);
    expect((await home.admin.must.get('/posts')).items[0].body_html).toBe(
        '<p>Come on <b>Friday</b><i> please</i></p><ul><li>Scones</li><li><a href="https://example.org/menu">The menu</a></li></ul>',
    );

    await home.admin.must.patch(`/posts/${older.id}`, { pinned: true });
    await writeComment(home.admin, older);
    await button(reader, '1 comment').waitFor();
    expect(await feedTitles(reader)).toEqual(['Fire drill', 'Tea & <cake>']);
    await app.screenshot('intranet-feed');
    await reader.screenshot('intranet-feed-tablet-dark');

    await reader.setOffline(true);
    await shown(reader, 'Tea & <cake>').click();
    await article(reader).getByRole('link', { name: 'The menu' }).waitFor();
    expect(await reader.page.frameLocator('iframe').locator('h1').textContent()).toBe('Tea & <cake>');
    expect(await article(reader).evaluate((body) => getComputedStyle(body).color)).toBe('rgb(255, 255, 255)');
    await reader.screenshot('intranet-post-tablet-dark');
});

test('a post with a script, an event handler, a javascript: link and a remote image runs and loads nothing', async () => {
    const home = await site.createHome();
    // The app's own policy allows pictures from its server, so only the frame's policy stops these.
    const hostile = `${hostileHtml(site.server.url)}<a href="${site.server.url}/api/health">Good link</a>`;
    const cleaned = await writePost(home.admin, { body_html: hostile });
    // As if the server's cleaning had failed: the frame must hold by itself.
    const uncleaned = await writePost(home.admin);
    await site.server.sql('update posts set body_html = $2 where id = $1', [uncleaned.id, hostile]);
    const app = await site.open(home.employee);
    const outcomes = [];
    app.context.on('requestfinished', (request) => request.url().includes('/tracker/') && outcomes.push('loaded'));
    app.context.on(
        'requestfailed',
        (request) => request.url().includes('/tracker/') && outcomes.push(request.failure()?.errorText),
    );

    async function tryEverything(post) {
        await app.goto(`/post/${post.id}`);
        await article(app).getByText('Plain words').click();
        const frame = await (await app.page.locator('iframe').elementHandle()).contentFrame();
        expect(await frame.title()).toBe('Fire drill');

        const opened = app.context.waitForEvent('page');
        await article(app).getByRole('link', { name: 'Good link' }).click();
        const tab = await opened;
        await tab.waitForURL('**/api/health');
        expect(await tab.evaluate('opener')).toBeNull();
        await tab.close();

        await article(app).getByText('Tempting link').click();
        expect(await frame.title()).toBe('Fire drill');
        expect(await app.page.evaluate('window.ran')).toBeUndefined();
        expect(pathOf(app)).toBe(`/post/${post.id}`);
    }

    await app.context.addInitScript(`addEventListener('message', ({ data }) => data === 'ran' && (window.ran = true))`);
    await tryEverything(cleaned);
    await app.screenshot('intranet-post');
    expect(outcomes).toEqual([]);

    await tryEverything(uncleaned);
    // Chromium announces a request before its policy stops it.
    expect(outcomes.filter((outcome) => outcome !== 'csp')).toEqual([]);
});

test('a relative reports a comment and an entry, which leave their open screen when an admin acts', async () => {
    const home = await site.createHome();
    const entry = await writeEntry(home.employee, home.resident, { text: 'Quarrelled with Samuel at lunch.' });
    await writeComment(home.colleague, entry, 'Serves him right');
    await writeComment(home.relative, entry, 'What happened?');
    const app = await site.open(home.relative, { path: `/entry/${entry.id}` });
    const admin = await site.open(home.admin, { path: '/admin' });
    const card = (text) => admin.page.getByTestId('report').filter({ hasText: text });

    for (const kind of ['comment', 'entry']) {
        await button(app, `Report this ${kind}`).click();
        await app.page.getByLabel('What is wrong?').fill(`An unkind ${kind}`);
        await button(app, 'Send report').click();
        await button(app, 'Done').click();
    }
    await app.screenshot('moderation-entry');
    await shown(admin, '2 reports to review').click();
    await card('An unkind comment').getByText('Serves him right').waitFor();
    await admin.screenshot('moderation-queue');

    await card('An unkind comment').getByRole('button', { name: 'Hide' }).click();
    await dialogButton(admin, 'Hide').click();
    await app.page.getByText('Serves him right').waitFor({ state: 'detached' });

    await button(admin, 'Make staff only').click();
    await admin.page.getByLabel(/^Reason/).fill('Names another resident');
    await dialogButton(admin, 'Make staff only').click();
    await app.page.getByText('Quarrelled').waitFor({ state: 'detached' });
    await shown(admin, 'Nothing to review').waitFor();

    await report(home.relative, 'photo', await addPhoto(home.employee, home.resident, { caption: 'Asleep' }));
    await card('Asleep').locator('img').first().waitFor();
    await admin.screenshot('moderation-media');
    await card('Asleep').getByRole('button', { name: 'Delete' }).click();
    await dialogButton(admin, 'Delete').click();
    await card('Asleep').waitFor({ state: 'detached' });
    expect((await home.relative.must.get(`/residents/${home.resident.id}/photos`)).items).toEqual([]);
});

test('an admin watches a reported video in the queue, which does not count as seen, and hides it', async () => {
    const home = await site.createHome();
    const sender = await site.open(home.relative, { path: '/messages', permissions: CAMERA });
    await record(sender);
    await button(sender, 'Send').click();
    await byTestId(sender, 'video-message').waitFor();
    const messages = async () => (await home.employee.must.get(`/residents/${home.resident.id}/messages`)).items;
    await report(home.employee, 'video', (await messages())[0]);

    const admin = await site.open(home.admin, { path: '/admin/moderation' });
    await button(admin, 'Watch the video').click();
    await expect.poll(() => onVideo(admin, 'video.videoWidth > 0 && video.currentTime > 0.5')).toBe(true);
    await admin.screenshot('moderation-video');
    expect((await messages())[0].seen_by).toEqual([]);

    await button(admin, 'Hide').click();
    await dialogButton(admin, 'Hide').click();
    await shown(admin, 'Nothing to review').waitFor();
    expect(await messages()).toEqual([]);
});

test('an admin hides, shows and deletes a post while a carer has it open', async () => {
    const home = await site.createHome();
    const post = await writePost(home.colleague);
    const app = await site.open(home.employee, { path: '/intranet' });
    const admin = await site.open(home.admin, { path: `/post/${post.id}`, size: 'small', theme: 'dark' });

    await button(app, 'Comment').click();
    await app.page.getByLabel('Write a comment').fill('I am off that day');
    await button(app, 'Send comment').click();
    await button(admin, '1 comment').waitFor();
    await app.screenshot('intranet-comments');

    await choose(admin, 'Options for this post', 'Hide');
    await shown(app, 'This post is not available').waitFor();
    await app.page.getByText('On Friday at ten.').waitFor({ state: 'detached' });
    await admin.screenshot('intranet-post-small-dark');

    await choose(admin, 'Options for this post', 'Show again');
    await shown(app, 'I am off that day').waitFor();

    await choose(admin, 'Options for this post', 'Delete');
    await shown(admin, 'No posts yet').waitFor();
    await button(app, 'Go to the intranet').click();
    await shown(app, 'No posts yet').waitFor();
});
