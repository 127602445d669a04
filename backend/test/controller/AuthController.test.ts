import { decodeJwt } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createClient } from '../support/TestClient';
import { addMember, inviteFirstAdmin, mailsTo, newAddress, requestCode, signIn } from '../support/TestHome';
import { startServer } from '../support/TestServer';

let server, visitor, admin, setupAnswers;
beforeAll(async () => {
    server = await startServer();
    visitor = createClient(server);
    const [, token] = /\/setup#(\S+)/.exec(server.output());
    const setUp = (fields) =>
        visitor.post('/setup', {
            token,
            name: 'First House',
            time_zone: ' europe/london ',
            admin_name: 'Ada',
            admin_email: newAddress(),
            ...fields,
        });
    setupAnswers = {
        forged: await setUp({ token: `${Date.now() + 1e6}.${token.split('.')[1]}` }),
        badZone: await setUp({ time_zone: 'Europe/Atlantis' }),
        racing: await Promise.all([setUp(), setUp()]),
    };
    admin = await inviteFirstAdmin(server);
});
afterAll(() => server.stop());

const verify = async (fields) => (await visitor.post('/auth/verify', fields)).body.code ?? 'signed in';
const invite = (email) => admin.must.post('/invites', { email, role: 'employee' });
const refresh = ({ refresh_token }) => visitor.post('/auth/refresh', { refresh_token });
const wrong = (code) => (code === '000000' ? '111111' : '000000');

test('the set-up link works once, and only as printed', async () => {
    const { forged, badZone, racing } = setupAnswers;
    expect(forged.body.code).toBe('setup_refused');
    expect(Object.keys(badZone.body.fields)).toEqual(['time_zone']);
    expect(racing.map(({ status }) => status).sort()).toEqual([200, 403]);
    const first = createClient(server, racing.find(({ status }) => status === 200).body);
    expect(await first.must.get('/me')).toMatchObject({
        role: 'admin',
        consent_at: null,
        facility: { time_zone: 'Europe/London' },
    });
});

describe('codes', () => {
    test('an address and its codes pass in any case and with stray spaces', async () => {
        const email = newAddress();
        const sent = await invite(` ${email.toUpperCase()} `);
        const code = await requestCode(server, email);
        expect(mailsTo(server, email).join()).toContain(sent.code);
        expect(mailsTo(server, email).join()).toContain(code);
        const typed = {
            email: `${email.toUpperCase()}\u00a0`,
            code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
            invite_code: sent.code.toLowerCase().replaceAll('-', ' '),
        };
        expect(await verify(typed)).toBe('signed in');
        expect(await verify(typed)).toBe('code_refused');
    });

    test('an unknown address gets the same answer and no mail', async () => {
        const email = newAddress();
        expect(await visitor.post('/auth/request-code', { email })).toMatchObject({ status: 200, body: {} });
        expect(mailsTo(server, email)).toEqual([]);
        expect(await verify({ email, code: '000000' })).toBe('code_refused');
    });

    test.each([
        [4, 'signed in'],
        [5, 'code_locked'],
    ])('after %i wrong tries at once the right code gives "%s"', async (tries, result) => {
        const { email } = await addMember(server, admin, 'employee');
        const code = await requestCode(server, email);
        await Promise.all(Array.from({ length: tries }, () => verify({ email, code: wrong(code) })));
        expect(await verify({ email, code })).toBe(result);
    });

    test('the sixth try is a 429 for a known and an unknown address alike, until a new code is asked for', async () => {
        const { email: known } = await addMember(server, admin, 'employee');
        for (const email of [known, newAddress()]) {
            const statuses = [];
            for (let tries = 0; tries < 7; tries++) {
                if (tries % 6 === 0) await visitor.must.post('/auth/request-code', { email });
                statuses.push((await visitor.post('/auth/verify', { email, code: '000000' })).status);
            }
            expect(statuses).toEqual([401, 401, 401, 401, 401, 429, 401]);
        }
    });

    test('a code lasts 10 minutes', async () => {
        const { email } = await addMember(server, admin, 'employee');
        const code = await requestCode(server, email);
        await server.sql(`update sign_in_codes set expires_at = expires_at - interval '10 minutes' where email = $1`, [
            email,
        ]);
        expect(await verify({ email, code })).toBe('code_refused');
    });

    test('one address is throttled without locking out others on the same connection', async () => {
        const email = newAddress();
        const statuses = [];
        for (let tries = 0; tries < 11; tries++)
            statuses.push((await visitor.post('/auth/request-code', { email })).status);
        expect(statuses).toEqual([...Array(10).fill(200), 429]);
        expect((await visitor.post('/auth/request-code', { email: newAddress() })).status).toBe(200);
    });

    test('no code or token is stored as it is', async () => {
        const email = newAddress();
        const sent = await invite(email);
        const code = await requestCode(server, email);
        const [{ stored }] = await server.sql(`select concat(
            (select json_agg(i) from invites i), (select json_agg(code_hash) from sign_in_codes), (select json_agg(s) from sessions s)) as stored`);
        expect(stored).toContain(email);
        for (const secret of [
            sent.code,
            sent.code.replaceAll('-', ''),
            `"${code}"`,
            admin.tokens.refresh_token.split('.')[2],
        ]) {
            expect(stored).not.toContain(secret);
        }
    });
});

describe('invites', () => {
    test('a first sign-in needs its own invite code, and asking for it does not use up the e-mail code', async () => {
        const email = newAddress();
        const [own, another] = [await invite(email), await invite(newAddress())];
        const code = await requestCode(server, email);
        expect(await verify({ email, code })).toBe('invite_required');
        expect(await verify({ email, code, invite_code: another.code })).toBe('invite_refused');
        expect(await verify({ email, code, invite_code: own.code })).toBe('signed in');
    });

    test('an invite lasts 14 days, and resending replaces its code', async () => {
        const email = newAddress();
        const sent = await invite(email);
        expect(Date.parse(sent.expires_at) - Date.parse(sent.created_at)).toBe(14 * 86_400_000);
        const code = await requestCode(server, email);
        await server.sql(`update invites set expires_at = now() - interval '1 second' where id = $1`, [sent.id]);
        expect(await verify({ email, code, invite_code: sent.code })).toBe('invite_refused');

        const resent = await admin.must.post(`/invites/${sent.id}/resend`);
        expect(await verify({ email, code, invite_code: sent.code })).toBe('invite_refused');
        expect(await verify({ email, code, invite_code: resent.code })).toBe('signed in');
    });

    test('a retry keeps the code, and revoking ends it', async () => {
        const body = { email: newAddress(), role: 'admin', client_id: 'once' };
        const [first, second] = [await admin.must.post('/invites', body), await admin.must.post('/invites', body)];
        expect([second.id, second.code]).toEqual([first.id, first.code]);
        const code = await requestCode(server, body.email);
        await admin.must.delete(`/invites/${first.id}`);
        expect(await verify({ email: body.email, code, invite_code: first.code })).toBe('invite_refused');
    });
});

describe('sessions', () => {
    test('an access token lasts 15 minutes and cannot be altered', async () => {
        const [header, payload, signature] = admin.tokens.access_token.split('.');
        const claims = decodeJwt(admin.tokens.access_token);
        expect(claims.exp - claims.iat).toBe(900);
        const longer = Buffer.from(JSON.stringify({ ...claims, exp: claims.exp + 1 })).toString('base64url');
        for (const access_token of [
            `${header}.${longer}.${signature}`,
            `${header}.${payload}.`,
            admin.tokens.refresh_token,
        ]) {
            expect((await createClient(server, { access_token }).get('/me')).status).toBe(401);
        }
    });

    test('a refresh can be repeated until its successor is used, and after that it ends the session', async () => {
        const { tokens: first } = await addMember(server, admin, 'employee');
        await refresh(first);
        const { body: second } = await refresh(first);
        const { body: third } = await refresh(second);
        expect((await createClient(server, third).get('/me')).status).toBe(200);

        expect((await refresh(first)).status).toBe(401);
        expect((await createClient(server, third).get('/me')).status).toBe(401);
        expect((await refresh(third)).status).toBe(401);
    });

    test('a made-up refresh token ends nothing', async () => {
        const member = await addMember(server, admin, 'employee');
        expect((await refresh({ refresh_token: member.tokens.refresh_token.replace('.0.', '.1.') })).status).toBe(401);
        expect((await refresh(member.tokens)).status).toBe(200);
    });

    test('refreshes are throttled for one session alone', async () => {
        const member = await addMember(server, admin, 'employee');
        const answers = await Promise.all(Array.from({ length: 31 }, () => refresh(member.tokens)));
        expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
        expect((await refresh(admin.tokens)).status).toBe(200);
    });

    test.each([
        [59, 200],
        [61, 401],
    ])('after %i days unused a refresh answers %i', async (days, status) => {
        const member = await addMember(server, admin, 'employee');
        await server.sql('update sessions set last_used_at = now() - make_interval(days => $2) where member_id = $1', [
            member.id,
            days,
        ]);
        expect((await refresh(member.tokens)).status).toBe(status);
    });

    test('a member sees their sessions and ends one', async () => {
        const phone = await addMember(server, admin, 'relative');
        const tablet = await signIn(server, phone.email);
        const { items } = await phone.must.get('/me/sessions');
        expect(items.map(({ current }) => current)).toEqual([false, true]);
        await phone.must.delete(`/sessions/${items[0].id}`);
        expect([(await tablet.get('/me')).status, (await phone.get('/me')).status]).toEqual([401, 200]);
    });
});
