import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCall, inMinutes } from '../support/TestCalls';
import { openSocket } from '../support/TestClient';
import { createHome } from '../support/TestHome';
import { mailsAbout, notificationsOn, notifiedOf, sendMails } from '../support/TestNotifications';
import { startServer } from '../support/TestServer';
import { addVideo } from '../support/TestUploads';

let servers, home;
beforeAll(async () => {
    const first = await startServer();
    servers = [first, await startServer({ dataDir: first.dataDir, env: { DATABASE_URL: first.env.DATABASE_URL } })];
    home = await createHome(first);
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

test('with two servers, each open app is notified once, and only a member on neither gets one mail', async () => {
    const { employee, colleague, relative, residentLogin, resident } = home;
    const [first, second] = servers;
    const sockets = await Promise.all([
        openSocket(first, colleague.tokens.access_token),
        openSocket(second, colleague.tokens.access_token),
        openSocket(second, residentLogin.tokens.access_token),
    ]);
    const items = [await addVideo(employee, resident)];
    for (let made = 0; made < 5; made++) {
        items.push(
            await addCall(employee, resident, [colleague, relative, residentLogin], { starts_at: inMinutes(9) }),
        );
    }
    // A slow run on one server can overlap the next run on the other.
    await Promise.all(Array.from({ length: 6 }, () => first.sql('select internal.remind_of_calls()')));
    for (const socket of sockets) for (const item of items) await notifiedOf(socket, item);
    await sendMails(first);

    const mailed = (member) => items.map((item) => mailsAbout(first, member, item).length);
    await expect.poll(() => mailed(relative)).toEqual([1, 1, 1, 1, 1, 1]);
    expect([...mailed(colleague), ...mailed(residentLogin), ...mailed(employee)]).toEqual(Array(18).fill(0));
    expect(sockets.map((socket) => notificationsOn(socket).length)).toEqual([6, 6, 6]);
});
