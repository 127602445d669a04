import { beforeAll, expect, test } from 'vitest';
import { writeEntry } from '../../backend/test/support/TestHome';
import { writePost } from '../../backend/test/support/TestPosts';
import { accessProblems } from '../support/access';
import { button, shown } from '../support/diary';
import { useSite } from '../support/Site';

const site = useSite();
let home;
beforeAll(async () => {
    home = await site.createHome();
});

async function openSettings(member, script) {
    const app = await site.open(member);
    await app.context.addInitScript(script);
    const connected = new Promise<void>((resolve) =>
        app.page.on('websocket', (socket) =>
            socket.on('framereceived', ({ payload }) => String(payload).includes('"ready"') && resolve()),
        ),
    );
    await app.goto('/profile/notifications');
    await connected;
    return app;
}

test('without the permission, synced notes show as one notice in the app, which opens their resident', async () => {
    const app = await openSettings(home.colleague, 'delete window.Notification');
    await shown(app, 'appear only inside the app').waitFor();
    expect(await accessProblems(app.page)).toEqual([]);
    await Promise.all(['One', 'Two', 'Three'].map((text) => writeEntry(home.employee, home.otherResident, { text })));

    const notice = button(app, /3 new diary entries.*Samuel Sample/);
    await notice.waitFor();
    await app.screenshot('notification-notice');
    await notice.click();
    await button(app, /Samuel Sample.*Change resident/).waitFor();
    await shown(app, 'Three').waitFor();
    expect(await app.page.getByTestId('notice').count()).toBe(0);
});

test('with the permission the browser shows it, and a click opens the post', async () => {
    // A test cannot see or click the system's own tray.
    const tray = `window.raised = [];
        window.Notification = class {
            static permission = 'granted';
            constructor(title) { this.title = title; raised.push(this); }
            close() {}
        };`;
    const app = await openSettings(home.employee, tray);
    const post = await writePost(home.admin, { pinned: true });
    await expect.poll(() => app.page.evaluate('raised.map(({ title }) => title)')).toEqual(['New pinned post']);
    await app.page.evaluate('raised[0].onclick()');
    await app.page.waitForURL(`**/post/${post.id}`);
});
