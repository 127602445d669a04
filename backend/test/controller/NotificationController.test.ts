import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCall, inMinutes, moveCall } from '../support/TestCalls';
import { addMember, createHome, writeEntry } from '../support/TestHome';
import { holdJobs } from '../support/TestJobs';
import { mailsAbout, notificationsOn, notifiedOf, remind, sendMails } from '../support/TestNotifications';
import { writePost } from '../support/TestPosts';
import { startServer } from '../support/TestServer';
import { addVideo } from '../support/TestUploads';

let server;
beforeAll(async () => {
    server = await startServer();
});
afterAll(() => server.stop());

async function connect(home, ...names) {
    return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await home[name].openSocket()])));
}

/** What each socket was sent. The answer to a ping comes after all of it. */
async function received(sockets) {
    const all = {};
    for (const [name, socket] of Object.entries(sockets)) {
        socket.send({ type: 'ping' });
        await socket.heard({ type: 'pong' });
        all[name] = notificationsOn(socket);
        socket.close();
    }
    return all;
}

const about = (type, item, resident, count = 1) => ({
    type,
    payload: { id: item.id, resident_id: resident?.id ?? null, count },
});

test('a burst of entries is one notification of ids, counting only what each member may read', async () => {
    const home = await createHome(server);
    const { admin, employee, relative, resident, otherResident } = home;
    await admin.must.patch(`/members/${relative.id}`, { links: [{ resident_id: resident.id, health_notes: false }] });
    await admin.must.patch('/me/notifications', { diary_entry: false });
    const sockets = await connect(home, 'admin', 'employee', 'colleague', 'relative', 'otherRelative', 'residentLogin');

    const [meal, health, , other] = await Promise.all([
        writeEntry(employee, resident, { text: 'Secret soup' }),
        writeEntry(employee, resident, { category: 'health_note' }),
        writeEntry(employee, resident, { staff_only: true }),
        writeEntry(employee, otherResident),
    ]);
    await notifiedOf(sockets.relative, meal);
    const anyOf = (...entries) => ({ id: expect.toBeOneOf(entries.map(({ id }) => id)) });
    expect(await received(sockets)).toEqual({
        admin: [],
        employee: [],
        colleague: [about('diary_entry', { id: expect.any(String) }, null, 4)],
        relative: [about('diary_entry', meal, resident)],
        residentLogin: [about('diary_entry', anyOf(meal, health), resident, 2)],
        otherRelative: [about('diary_entry', other, otherResident)],
    });
    expect(server.output()).toContain(`"member":"${relative.id}","type":"diary_entry"`);
    expect(server.output()).not.toContain('Secret soup');
});

test('a pinned post goes to staff other than its author and the admin who pinned it', async () => {
    const home = await createHome(server);
    const sockets = await connect(home, 'admin', 'employee', 'colleague', 'relative');
    await writePost(home.employee);
    const post = await writePost(home.employee);
    await home.admin.must.patch(`/posts/${post.id}`, { pinned: true });
    await notifiedOf(sockets.colleague, post);
    expect(await received(sockets)).toEqual({
        admin: [],
        employee: [],
        colleague: [about('pinned_post', post)],
        relative: [],
    });
});

test('a video is raised for those connected and mailed, without content, to the others who want it', async () => {
    const home = await createHome(server);
    const { admin, employee, colleague, relative, otherRelative, residentLogin, resident } = home;
    const unlinked = await addMember(server, admin, 'relative', { residents: [resident] });
    expect(await colleague.must.patch('/me/notifications', { video_message: false, call_reminder: false })).toEqual({
        diary_entry: true,
        video_message: false,
        call_reminder: false,
        pinned_post: true,
    });
    await relative.must.patch('/me/notifications', { video_message: false });
    await relative.must.patch('/me/notifications', { video_message: true });
    const sockets = await connect(home, 'residentLogin', 'otherRelative');

    // The mail must not fall due before the unlinking, however long that takes.
    await holdJobs(server);
    const video = await addVideo(employee, resident);
    await admin.must.patch(`/members/${unlinked.id}`, { links: [] });
    await notifiedOf(sockets.residentLogin, video);
    await sendMails(server);

    expect(await received(sockets)).toEqual({
        residentLogin: [about('video_message', video, resident)],
        otherRelative: [],
    });
    const everyone = [admin, employee, colleague, relative, otherRelative, residentLogin, unlinked];
    expect(everyone.flatMap((member) => mailsAbout(server, member, video).map(() => member.email))).toEqual([
        admin.email,
        relative.email,
    ]);
    const [mail] = mailsAbout(server, relative, video);
    expect(mail).toContain(`${server.url}/message/${video.id}`);
    expect(mail).not.toMatch(/Edith|Cara|Robin|Test House/);
});

test('a call is announced once, 10 minutes before, to its creator and invitees; one started at once is only mailed', async () => {
    const home = await createHome(server);
    const { employee, relative, residentLogin, resident } = home;
    const sockets = await connect(home, 'employee', 'colleague', 'residentLogin');
    const schedule = () => addCall(employee, resident, [relative, residentLogin], { starts_at: inMinutes(60) });
    const [soon, later, cancelled] = [await schedule(), await schedule(), await schedule()];
    const atOnce = await addCall(employee, resident, [relative, residentLogin]);
    await employee.must.post(`/calls/${cancelled.id}/cancel`);
    await server.sql(`update calls set created_at = now() - interval '1 hour' where id = $1`, [soon.id]);
    await moveCall(server, later, '15 minutes');
    await moveCall(server, cancelled, '9 minutes');
    await moveCall(server, soon, '9 minutes 50 seconds');

    await remind(server, soon);
    await notifiedOf(sockets.employee, soon);
    await remind(server, soon);
    await sendMails(server);

    const reminder = about('call_reminder', soon, resident);
    expect(await received(sockets)).toEqual({ employee: [reminder], colleague: [], residentLogin: [reminder] });
    const mailed = (member) => [soon, atOnce, later, cancelled].map((call) => mailsAbout(server, member, call).length);
    expect(mailed(relative)).toEqual([1, 1, 0, 0]);
    expect(mailed(residentLogin)).toEqual([0, 0, 0, 0]);
});

test('after downtime, a call that is still on gets its reminder and one that is over does not', async () => {
    const { employee, relative, resident } = await createHome(server);
    const schedule = () => addCall(employee, resident, [relative], { starts_at: inMinutes(60) });
    const [begun, over] = [await schedule(), await schedule()];
    await holdJobs(server);
    const video = await addVideo(employee, resident);
    await moveCall(server, begun, '-5 minutes');
    await moveCall(server, over, '-2 hours');
    await server.kill();

    await server.restart();
    await remind(server, begun);
    await sendMails(server);
    expect([begun, over, video].map((item) => mailsAbout(server, relative, item).length)).toEqual([1, 0, 1]);
});
