import { closeCodes } from '@carehome/contract/events';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createClient, refusal } from '../support/TestClient';
import { addMember, createFacility, createHome, newAddress, openSession, signIn } from '../support/TestHome';
import { holdJob, runJob } from '../support/TestJobs';
import { startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();
const endAccess = ({ id }, access_ends_at, admin = home.admin) => admin.patch(`/members/${id}`, { access_ends_at });
const logOf = async ({ id }) => (await home.admin.must.get(`/audit-log?member_id=${id}`)).items;

test('an admin sees a member’s devices and ends one, which is logged and leaves the others', async () => {
    const carer = await addMember(server, home.admin, 'employee');
    const lost = createClient(server, await openSession(server, carer, 'Lost phone'));
    const socket = await lost.openSocket();
    const { items } = await home.admin.must.get(`/members/${carer.id}/sessions`);
    expect(items).toMatchObject([{ device_name: 'Lost phone', current: false }, { device_name: null }]);

    await home.admin.must.delete(`/sessions/${items[0].id}`);
    expect(await socket.closed()).toBe(closeCodes.sessionEnded);
    expect([(await lost.get('/me')).status, (await carer.get('/me')).status]).toEqual([401, 200]);
    expect(await logOf(carer)).toMatchObject([
        { action: 'session_ended', actor_id: home.admin.id, details: { device_name: 'Lost phone' } },
    ]);
});

describe('the end of access', () => {
    test('holds from its instant, before any timed job has run, and then is a removal', async () => {
        await holdJob(server, 'end-access');
        const agency = await addMember(server, home.admin, 'employee');
        const socket = await agency.openSocket();
        await endAccess(agency, inSeconds(3600));
        expect(Date.parse((await agency.must.get('/me')).access_ends_at)).toBeGreaterThan(Date.now());

        await endAccess(agency, inSeconds(1));
        await expect.poll(() => agency.get('/residents')).toMatchObject(refusal(401, 'signed_out'));
        expect(await server.sqlAs(agency, 'select from residents')).toEqual([]);
        const spare = await openSession(server, agency);
        expect((await createClient(server).post('/auth/refresh', spare)).status).toBe(401);
        await createClient(server).must.post('/auth/request-code', { email: agency.email });
        expect(await server.sql('select from sign_in_codes where email = $1', [agency.email])).toEqual([]);

        await runJob(server, 'end-access');
        expect(await socket.closed()).toBe(closeCodes.sessionEnded);
        expect((await logOf(agency)).map(({ action }) => action)).toEqual([
            'member_removed',
            'access_end_changed',
            'access_end_changed',
        ]);
        expect(await home.admin.must.post(`/members/${agency.id}/restore`)).toMatchObject({
            status: 'active',
            access_ends_at: null,
        });
        await signIn(server, agency.email);
    });

    test('can be lifted, and stays through a change that does not name it', async () => {
        const agency = await addMember(server, home.admin, 'employee');
        await endAccess(agency, inSeconds(3600));
        expect((await home.admin.must.patch(`/members/${agency.id}`, { role: 'admin' })).access_ends_at).not.toBeNull();
        expect((await endAccess(agency, null)).body.access_ends_at).toBeNull();
    });

    test('passes from an invite to its member, and the invite lasts no longer', async () => {
        const invite = { email: newAddress(), role: 'employee' };
        expect(await home.admin.post('/invites', { ...invite, access_ends_at: inSeconds(-1) })).toMatchObject(
            refusal(400, 'access_has_ended'),
        );
        await home.admin.must.post('/invites', { ...invite, access_ends_at: inSeconds(3600) });
        const { code, expires_at, access_ends_at } = await home.admin.must.post('/invites', invite);
        expect(expires_at).toBe(access_ends_at);
        expect(await (await signIn(server, invite.email, code)).must.get('/me')).toMatchObject({ access_ends_at });
    });

    test('never leaves a home without an admin', async () => {
        const { admin } = await createFacility(server);
        const locum = await addMember(server, admin, 'admin');
        expect((await endAccess(locum, inSeconds(3600), admin)).status).toBe(200);
        for (const answer of [
            await endAccess(admin, inSeconds(3600), locum),
            await locum.delete(`/members/${admin.id}`),
        ])
            expect(answer).toMatchObject(refusal(409, 'last_admin'));
    });
});

test('members and open invites can be looked up by address', async () => {
    const { email } = await home.admin.must.post('/invites', { email: newAddress(), role: 'employee' });
    await home.admin.must.post('/invites', { email: newAddress(), role: 'employee' });
    const find = async (list, address) => (await home.admin.must.get(`/${list}?email=${address.toUpperCase()}`)).items;
    expect(await find('invites', email)).toMatchObject([{ email }]);
    expect(await find('members', home.relative.email)).toMatchObject([{ id: home.relative.id }]);
    expect(await find('members', email)).toEqual([]);
});
