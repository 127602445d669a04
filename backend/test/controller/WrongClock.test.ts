import { expect, inject, test, vi } from 'vitest';
import { inDays } from '../support/TestCertificates';
import { jpegFile } from '../support/MediaFiles';
import { addCall, inMinutes, joinCall, moveCall } from '../support/TestCalls';
import { createClient, send } from '../support/TestClient';
import { startWithClock, ticks } from '../support/TestClock';
import { createHome, mailsTo, newAddress, requestCode, signIn, writeEntry } from '../support/TestHome';
import { holdJob } from '../support/TestJobs';
import { createSmtp, waitingMail } from '../support/TestSmtp';
import { addPhoto, startUpload, upload } from '../support/TestUploads';

// Each test sits through many of the server's 2-second ticks.
vi.setConfig({ testTimeout: 180_000 });
const long = inject('long');

/** What an app does when its token is refused. */
async function refresh(...members) {
    for (const member of members)
        member.tokens = await member.must.post('/auth/refresh', { refresh_token: member.tokens.refresh_token });
}

async function unreadOf(relative) {
    const [{ unread_count: unread }] = (await relative.must.get('/residents')).items;
    return unread;
}

const markRead = (member, entry) =>
    member.must.put(`/residents/${entry.resident_id}/diary/read`, { read_until: entry.created_at });

const allJobsDue = (server) => server.sql(`update job_runs set due_at = now() where name <> 'mail-warnings'`);

/** Each column that holds a time more than a minute ahead. */
async function timesAhead(server) {
    const columns = await server.sql(`
        select table_name as relation, column_name as name from information_schema.columns
        where table_schema = 'public' and data_type = 'timestamp with time zone'`);
    const ahead = {};
    for (const { relation, name } of columns) {
        const [{ hours }] = await server.sql(`
            select ceil(extract(epoch from max(${name}) - now()) / 3600 - 0.02)::integer as hours from ${relation}`);
        if (hours > 0) ahead[`${relation}.${name}`] = hours;
    }
    return ahead;
}

async function expectJobsToRun(server, { employee, relative, resident }) {
    const call = await addCall(employee, resident, [relative], { starts_at: inMinutes(9) });
    await expect.poll(() => server.sql('select from call_reminders where call_id = $1', [call.id])).toHaveLength(1);
    await moveCall(server, call, '-2 hours');
    await expect.poll(async () => (await employee.must.get(`/calls/${call.id}`)).state).toBe('ended');
}

test.each(long ? [1, 365] : [1])(
    'after some seconds %i days ahead, jobs run, new notes are new, and nothing keeps the wrong time',
    async (days) => {
        const server = await startWithClock();
        const home = await createHome(server);
        const { admin, employee, relative, resident } = home;
        const before = await writeEntry(employee, resident);

        await server.setClock(days);
        await ticks(server);
        await refresh(admin, employee, relative);
        const saved = await writeEntry(employee, resident);
        const during = await employee.must.patch(`/diary/${saved.id}`, { version: 1, text: 'Ate very well.' });
        await markRead(relative, during);
        await employee.must.patch('/me', { display_name: 'Cara Wed' });
        await relative.must.post(`/diary/${during.id}/comments`, { text: 'Good.' });
        const { url } = await addPhoto(relative, resident);
        await addCall(employee, resident, [relative]);
        await employee.must.post('/posts', { title: 'Lunch', body_html: '<p>At noon.</p>' });
        await admin.must.post('/invites', { email: newAddress(), role: 'employee' });
        await admin.must.put(`/members/${home.colleague.id}/email`, { email: newAddress() });
        await admin.must.post(`/residents/${home.otherResident.id}/tablet-code`, {});
        await requestCode(server, admin.email);
        await ticks(server);

        await server.setClock(0);
        expect([(await employee.get('/me')).status, (await send(server, 'GET', url)).status]).toEqual([401, 403]);
        await refresh(employee, relative);
        const after = await writeEntry(employee, resident);
        await ticks(server);
        expect((await writeEntry(employee, home.otherResident)).author_name).toBe('Cara Wed');

        const { items } = await relative.must.get(`/residents/${resident.id}/diary`);
        expect(items.map(({ id }) => id).sort()).toEqual([after.id, during.id, before.id].sort());
        expect(items.find(({ id }) => id === during.id)).toMatchObject({
            text: 'Ate very well.',
            time_uncertain: true,
        });
        expect(items.filter(({ id }) => id !== during.id)).toEqual([
            await relative.must.get(`/diary/${after.id}`),
            expect.objectContaining({ created_at: before.created_at, time_uncertain: false }),
        ]);
        const [{ read_until: readUntil }] = (await relative.must.get('/residents')).items;
        expect([before, after].map((entry) => Date.parse(entry.created_at) > Date.parse(readUntil))).toEqual([
            false,
            true,
        ]);
        expect(await timesAhead(server)).toEqual({
            'invites.expires_at': 336,
            'job_runs.due_at': 1,
            'mail_removals.due_at': 25,
            'sign_in_codes.expires_at': 1,
            'tablet_codes.expires_at': 1,
            'throttles.resets_at': 24,
        });
        expect(server.output()).toContain('The clock jumped back');
        await expectJobsToRun(server, home);
    },
);

test.each(long ? ['while it runs', 'at a start'] : ['while it runs'])(
    'some seconds a year ahead, %s, delete and end nothing',
    async (when) => {
        const smtp = await createSmtp();
        const server = await startWithClock(0, { SMTP_URL: smtp.url });
        await holdJob(server, 'mail-warnings');
        const { admin, employee, relative, resident } = await createHome(server);
        const invite = await admin.must.post('/invites', { email: newAddress(), role: 'employee' });
        await createClient(server).must.post('/auth/request-code', { email: admin.email });
        await upload(employee);
        const bytes = await jpegFile();
        const unfinished = await startUpload(employee, bytes);
        await employee.must.put(unfinished.upload_url, bytes);
        await addCall(employee, resident, [relative], { starts_at: inMinutes(365 * 24 * 60 - 1) });
        await addCall(employee, resident, [relative], { starts_at: inMinutes(600) });
        await joinCall(relative, await addCall(relative, resident, []));
        const kept = async () =>
            (
                await server.sql(`select
                (select count(*) from sessions)::int as sessions, (select count(*) from invites)::int as invites,
                (select count(*) from sign_in_codes)::int as codes, (select count(*) from media)::int as media,
                (select count(*) from waiting_mails)::int as mails, (select count(*) from call_seats)::int as seats,
                (select count(*) from call_reminders r join calls on id = call_id where not at_once)::int as reminded,
                (select string_agg(state, ' ' order by state) from calls) as calls`)
            )[0];
        const wanted = {
            sessions: 6,
            invites: 1,
            codes: 1,
            media: 2,
            mails: 2,
            seats: 1,
            reminded: 0,
            calls: 'live scheduled scheduled',
        };
        expect(await kept()).toEqual(wanted);

        if (when === 'at a start') await server.kill();
        await server.setClock(365);
        if (when === 'at a start') await server.restart();
        await refresh(employee);
        await ticks(server);
        await ticks(server);
        expect(await kept()).toEqual(wanted);

        await server.setClock(0);
        await refresh(employee);
        await allJobsDue(server);
        await ticks(server);
        // The restart closed the seat's socket, so its call may end by now.
        const { seats, calls, ...lasting } = wanted;
        expect(await kept()).toMatchObject(when === 'at a start' ? lasting : { ...lasting, seats, calls });
        await employee.must.post(`/media/${unfinished.media_key}/confirm`, {});
        await server.kill('SIGTERM');
        await smtp.listen();
        await server.restart();
        await expect.poll(() => waitingMail(server)).toEqual([]);
        expect(smtp.received.map(({ to }) => to).sort()).toEqual([admin.email, invite.email]);
    },
);

test('a home that was set up a year ahead works at once when the clock is put right', async () => {
    const server = await startWithClock(365);
    // The test makes the first tokens itself.
    vi.setSystemTime(inDays(365));
    const home = await createHome(server).finally(() => vi.useRealTimers());
    const { admin, employee, relative, resident } = home;
    const invite = await admin.must.post('/invites', { email: newAddress(), role: 'employee' });
    await markRead(relative, await writeEntry(home.colleague, resident));
    const ask = () => createClient(server).post('/auth/request-code', { email: employee.email });
    await Promise.all(Array.from({ length: 10 }, ask));
    expect((await ask()).status).toBe(429);
    await ticks(server);

    await server.setClock(0);
    await refresh(admin, employee, relative);
    await signIn(server, employee.email);
    await signIn(server, invite.email, invite.code);
    const entry = await writeEntry(employee, resident);
    const readUntil = async () => Date.parse((await relative.must.get('/residents')).items[0].read_until);
    expect(await readUntil()).toBeLessThan(Date.parse(entry.created_at));
    await markRead(relative, entry);
    expect(await readUntil()).toBe(Date.parse(entry.created_at));
    await expectJobsToRun(server, home);
});

test.runIf(long)('some seconds years behind change no note, mark, invite or session', async () => {
    const server = await startWithClock();
    const { admin, employee, relative, resident } = await createHome(server);
    await admin.must.post('/invites', { email: newAddress(), role: 'employee' });
    await markRead(relative, await writeEntry(employee, resident));
    const stored = () =>
        server.sql(`
            select (select json_agg(e) from diary_entries e) as entries, (select json_agg(i) from invites i) as invites,
                (select json_agg(last_used_at order by id) from sessions) as sessions`);
    const before = await stored();

    await server.setClock(-20_000);
    await refresh(relative);
    await ticks(server);
    await server.setClock(0);
    await refresh(admin);
    await allJobsDue(server);
    await ticks(server);
    const [after] = await stored();
    expect(after).toEqual({ ...before[0], sessions: expect.any(Array) });
    expect(after.sessions.filter((time) => before[0].sessions.includes(time))).toHaveLength(5);
    await refresh(relative);
    expect(await unreadOf(relative)).toBe(0);
});

test.runIf(long)(
    'a clock that is years behind for long enough to be believed costs no session, invite or waiting mail',
    async () => {
        const server = await startWithClock(0, { SMTP_URL: (await createSmtp()).url });
        const { admin } = await createHome(server);
        await admin.must.post('/invites', { email: newAddress(), role: 'employee' });
        for (const days of [-20_000, 0]) {
            await server.setClock(days);
            await ticks(server);
            await server.sql(`update clock set steady_since = steady_since - interval '1 hour'`);
            await allJobsDue(server);
            await ticks(server);
        }
        await refresh(admin);
        expect((await admin.must.get('/invites')).items).toMatchObject([{ mail: 'waiting' }]);
    },
);

test.runIf(long)('a jump that holds is believed, and then what has expired goes', async () => {
    const server = await startWithClock();
    const { admin } = await createHome(server);
    const { email } = await admin.must.post('/invites', { email: newAddress(), role: 'employee' });
    const left = async () => [
        (await server.sql('select from sessions union all select from invites')).length,
        mailsTo(server, email).length,
    ];
    await server.setClock(365);
    await ticks(server);
    await server.sql(`update clock set steady_since = steady_since - interval '58 minutes'`);
    await ticks(server);
    expect(await left()).toEqual([7, 1]);
    await server.sql(`update clock set steady_since = steady_since - interval '2 minutes'`);
    await expect.poll(left).toEqual([0, 0]);
});

test('an access whose end a wrong clock has passed is refused meanwhile, and is not lost', async () => {
    const server = await startWithClock();
    const { admin, employee } = await createHome(server);
    await admin.must.patch(`/members/${employee.id}`, { access_ends_at: inDays(7) });

    await server.setClock(365);
    await ticks(server);
    await allJobsDue(server);
    await refresh(employee);
    expect((await employee.get('/me')).status).toBe(401);
    await ticks(server);

    await server.setClock(0);
    await refresh(employee);
    expect((await employee.must.get('/me')).status).toBe('active');
});
