import { randomBytes } from 'node:crypto';
import { expect, inject, onTestFinished, test } from 'vitest';
import { rowsOf } from '../support/TestBackups';
import { createClient } from '../support/TestClient';
import { addMember, createFacility, mailsTo, newAddress } from '../support/TestHome';
import { holdJob, runJob } from '../support/TestJobs';
import { carehome, startServer } from '../support/TestServer';
import { createSmtp, nextMinute, reply, startSmtp, waitingMail } from '../support/TestSmtp';

async function open(smtp, env = {}) {
    const server = await startServer({ env: { SMTP_URL: smtp?.url ?? '', ...env } });
    onTestFinished(() => server.stop());
    await holdJob(server, 'mail-warnings');
    const { admin } = await createFacility(server);
    const invite = (fields = {}) => admin.must.post('/invites', { email: newAddress(), role: 'employee', ...fields });
    return {
        server,
        admin,
        invite,
        async inviteMany(count) {
            const invites = [];
            while (invites.length < count) invites.push(await invite());
            return invites;
        },
        askForCode: ({ email }) => createClient(server).must.post('/auth/request-code', { email }),
        states: async () => (await admin.must.get('/invites?limit=100')).items.map(({ mail }) => mail),
        warns: async () => (await admin.must.get('/status')).warnings.includes('mail_failing'),
        drained: () => expect.poll(() => waitingMail(server), { timeout: 40_000 }).toEqual([]),
    };
}

const UNPACED = { MAIL_PER_MINUTE: '1000' };
const times = (count, value) => Array(count).fill(value);
const codeIn = ({ raw }) => /code is (\S+)/.exec(raw)[1];

test('70 invites wait unreadable while the mail server is down, outlast a kill, and each arrives once', async () => {
    const smtp = await createSmtp();
    const { server, admin, inviteMany, askForCode, states, warns, drained } = await open(smtp, UNPACED);
    const invites = await inviteMany(70);
    await askForCode(admin);
    expect([invites.map(({ mail }) => mail), await states()]).toEqual([times(70, 'waiting'), times(70, 'waiting')]);
    await expect.poll(warns).toBe(true);
    const stored = await rowsOf(server);
    await server.kill();
    const killedAt = new Date();

    await smtp.listen();
    await server.restart();
    // A mail that the killed server had taken is left to it for a while.
    await server.sql(`update waiting_mails set taken_at = taken_at - interval '90 seconds' where taken_at < $1`, [
        killedAt,
    ]);
    await drained();
    expect(invites.map(({ email }) => smtp.to(email).map(codeIn))).toEqual(invites.map(({ code }) => [code]));
    expect(await states()).toEqual(times(70, 'sent'));
    await expect.poll(warns).toBe(false);

    const [code] = smtp.to(admin.email).map(codeIn);
    await createClient(server).must.post('/auth/verify', { email: admin.email, code });
    const sealed = stored.waiting_mails.flatMap((row) => JSON.parse(row).sealed.split('.'));
    const readable = [
        JSON.stringify(stored),
        ...sealed.map((part) => Buffer.from(part, 'base64url')),
        server.output(),
    ].join();
    expect(invites.filter(({ code }) => readable.includes(code))).toEqual([]);
    expect(readable).not.toContain('code is');
    expect(server.output()).not.toContain('@example.org');
});

test.runIf(inject('long'))(
    '70 invites all pass a limit of 10 a minute, and sign-in codes go at once in between',
    async () => {
        const smtp = await startSmtp();
        let inThisMinute = 0;
        const refused = [];
        smtp.answer = (address) =>
            ++inThisMinute > 10 ? (refused.push(address), reply(450, '4.7.1 Too many')) : undefined;
        const { server, admin, inviteMany, askForCode, states, warns } = await open(smtp);
        const invites = await inviteMany(70);
        const countOf = async (state) => (await states()).filter((mail) => mail === state).length;

        for (let minute = 1; minute <= 9; minute++) {
            await expect.poll(() => countOf('sent')).toBe(Math.min(8 * minute, 70));
            await askForCode(admin);
            await expect.poll(() => smtp.to(admin.email)).toHaveLength(minute);
            inThisMinute = 0;
            await nextMinute(server);
        }
        expect(smtp.received.map(({ to }) => to).filter((to) => to !== admin.email)).toEqual(
            invites.map(({ email }) => email),
        );
        expect([refused, await warns()]).toEqual([[], false]);
    },
    120_000,
);

test('what a tighter limit turns away is tried again, and the warning stays while any of it waits', async () => {
    const smtp = await startSmtp();
    const { server, admin, inviteMany, askForCode, states, warns, drained } = await open(smtp);
    smtp.answer = (address) =>
        smtp.received.length >= 2 && address !== admin.email ? reply(554, '5.7.0 Rate limit') : undefined;
    await inviteMany(4);
    await expect.poll(warns).toBe(true);
    await askForCode(admin);
    await expect.poll(() => waitingMail(server)).toHaveLength(2);
    expect([await states(), await warns()]).toEqual([['waiting', 'waiting', 'sent', 'sent'], true]);

    smtp.answer = () => undefined;
    await nextMinute(server);
    await drained();
    expect([await states(), smtp.received.length]).toEqual([times(4, 'sent'), 5]);
    await expect.poll(warns).toBe(false);
});

test('a sign-in code passes an invite that hangs, and the answer waits for no mail server', async () => {
    const smtp = await startSmtp();
    const { server, admin, invite, askForCode } = await open(smtp);
    const slow = await addMember(server, admin, 'employee');
    const hanging = [];
    smtp.answer = (address) => (address === admin.email ? undefined : new Promise((resolve) => hanging.push(resolve)));
    await invite();
    await expect.poll(() => hanging).toHaveLength(1);
    await askForCode(admin);
    await expect.poll(() => smtp.received).toMatchObject([{ to: admin.email }]);
    await askForCode(slow);
    await expect.poll(() => hanging).toHaveLength(2);
});

test('the answer to a request for a code is held back for a known and an unknown address alike', async () => {
    const { server, admin, askForCode } = await open();
    for (const email of [admin.email, newAddress()]) {
        const started = performance.now();
        await askForCode({ email });
        // A lower bound, which no slow machine can miss.
        expect(performance.now() - started).toBeGreaterThan(240);
    }
    expect(mailsTo(server, admin.email)).toHaveLength(1);
});

test('only the mail that is still wanted goes out when the mail server is back', async () => {
    const smtp = await createSmtp();
    const { server, admin, invite, inviteMany, askForCode, drained } = await open(smtp, UNPACED);
    const [revoked, replaced, resent, used] = await inviteMany(4);
    await admin.must.delete(`/invites/${revoked.id}`);
    const replacement = await invite({ email: replaced.email });
    const again = await admin.must.post(`/invites/${resent.id}/resend`);
    await server.sql('select internal.accept_invite($1)', [used.id]);

    const [moved, erased, removed] = await Promise.all([1, 2, 3].map(() => addMember(server, admin, 'employee')));
    const erasedLater = { email: newAddress() };
    await Promise.all([moved, erased, removed, admin].map(askForCode));
    await askForCode(admin);
    await admin.must.put(`/members/${moved.id}/email`, { email: newAddress() });
    await admin.must.put(`/members/${erased.id}/email`, erasedLater);
    await askForCode(erasedLater);
    const request = await erased.must.post('/deletion-requests', {});
    await admin.must.patch(`/deletion-requests/${request.id}`, { state: 'done' });
    await admin.must.delete(`/members/${removed.id}`);
    expect(await waitingMail(server)).toEqual([replaced, resent, moved, admin].map(({ email }) => email).sort());

    await smtp.listen();
    await nextMinute(server);
    await drained();
    expect(smtp.received).toHaveLength(4);
    expect([replaced, resent].map(({ email }) => codeIn(smtp.to(email)[0]))).toEqual([replacement.code, again.code]);
    expect(smtp.to(moved.email)[0].raw).toContain('no longer signs in');
    await createClient(server).must.post('/auth/verify', { email: admin.email, code: codeIn(smtp.to(admin.email)[0]) });
});

test('a repeated request sends no second mail, and a resend that overtakes a slow mail is not taken for sent', async () => {
    const smtp = await startSmtp();
    const { admin, invite, states, drained } = await open(smtp);
    const request = { email: newAddress(), client_id: 'once' };
    const [first] = await Promise.all([invite(request), invite(request)]);
    await drained();
    expect(await invite(request)).toMatchObject({ code: first.code, mail: 'sent' });

    const hanging = [];
    smtp.answer = () => new Promise((resolve) => hanging.push(resolve));
    await admin.must.post(`/invites/${first.id}/resend`);
    await expect.poll(() => hanging).toHaveLength(1);
    await admin.must.post(`/invites/${first.id}/resend`);
    hanging[0]();
    await expect.poll(() => hanging).toHaveLength(2);
    expect([await states(), smtp.received.length]).toEqual([['waiting'], 2]);
});

test('a refused address fails its invite, and the warning outlasts later mail and a restart for a day', async () => {
    const smtp = await startSmtp();
    const { server, admin, invite, states, warns, drained } = await open(smtp);
    smtp.answer = (address) => (address.startsWith('typo') ? reply(550, '5.1.1 No such user') : undefined);
    const refused = await invite({ email: newAddress('typo') });
    await invite();
    await drained();
    await server.restart();
    expect([await states(), await warns()]).toEqual([['sent', 'failed'], true]);

    await server.sql(`update mail_flow set lost_at = lost_at - interval '24 hours'`);
    await expect.poll(warns).toBe(false);
    smtp.answer = () => undefined;
    await admin.must.post(`/invites/${refused.id}/resend`);
    await expect.poll(states).toEqual(['sent', 'sent']);
});

test('mail that expires while it waits is never sent, and leaves a warning', async () => {
    const smtp = await createSmtp();
    const { server, invite, states, warns, drained } = await open(smtp);
    await invite();
    await expect
        .poll(() =>
            server.sql(
                'update waiting_mails set expires_at = now() where failures > 0 and taken_at is null returning 1',
            ),
        )
        .toHaveLength(1);
    await smtp.listen();
    await nextMinute(server);
    const fresh = await invite();
    await runJob(server, 'purge-mail-files');
    await drained();
    expect([await states(), smtp.received.map(({ to }) => to)]).toEqual([['sent', 'failed'], [fresh.email]]);
    await expect.poll(warns).toBe(true);
});

test('mail that a new secret cannot open is dropped at the start, and other mail goes on', async () => {
    const smtp = await createSmtp();
    const { server, admin, inviteMany, askForCode } = await open(smtp);
    await inviteMany(12);
    server.env.SERVER_SECRET = randomBytes(32).toString('hex');
    await server.kill('SIGTERM');
    await smtp.listen();
    const since = server.output().length;
    await server.restart();
    expect(await waitingMail(server)).toEqual([]);
    expect(await server.sql('select distinct mail from invites')).toEqual([{ mail: 'failed' }]);

    await askForCode(admin);
    await expect.poll(() => smtp.received).toMatchObject([{ to: admin.email }]);
    expect(server.output().slice(since)).not.toMatch(/"level":(50|"error")/);
});

test('a command tries its own mail, and leaves what waits to the server', async () => {
    const smtp = await createSmtp();
    const { server, invite, drained } = await open(smtp);
    const waiting = await invite();
    await server.kill('SIGTERM');
    const [filed, queued] = [newAddress(), newAddress()];
    await carehome(['invite-admin', '--email', filed], { ...server.env, SMTP_URL: '' });
    const { stderr } = await carehome(['invite-admin', '--email', queued], server.env);
    expect(stderr).toContain('Mail is not going out');
    expect([waiting.email, filed].map((email) => mailsTo(server, email).length)).toEqual([0, 1]);

    await smtp.listen();
    await server.restart();
    await drained();
    expect(smtp.received.map(({ to }) => to)).toEqual([waiting.email, queued]);
});

test('with no SMTP_URL, an invite counts as sent on localhost only', async () => {
    expect((await (await open()).invite()).mail).toBe('sent');

    const started = await startServer({ env: { PUBLIC_URL: 'https://care.test' } });
    onTestFinished(() => started.stop());
    const server = { ...started, url: `https://localhost:${started.port}` };
    await holdJob(server, 'mail-warnings');
    const { admin } = await createFacility(server);
    const invite = await admin.must.post('/invites', { email: newAddress(), role: 'employee' });
    expect([invite.mail, mailsTo(server, invite.email).length]).toEqual(['failed', 1]);
    expect((await admin.must.get('/status')).warnings).toContain('mail_not_sent');
    expect(server.output()).toContain('No mail is going out');
});
