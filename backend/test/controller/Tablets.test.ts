import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../support/TestClient';
import { addMember, createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const newResident = () => home.admin.must.post('/residents', { name: 'Tilda Tablet' });
const askCode = (carer, resident) => carer.post(`/residents/${resident.id}/tablet-code`);
const codeFor = async (resident, carer = home.employee) => (await askCode(carer, resident)).body.code;
const enter = (code) => createClient(server).post('/auth/tablet', { code, device_name: 'Lounge tablet' });
const tabletFor = async (resident, carer?) => createClient(server, (await enter(await codeFor(resident, carer))).body);
const REFUSED = { status: 401, body: { code: 'tablet_code_refused' } };

test('a code signs a tablet in as the resident alone, and is logged with its carer', async () => {
    const resident = await newResident();
    await writeEntry(home.employee, resident, { text: 'Shared.' });
    await writeEntry(home.employee, resident, { text: 'Not shared.', staff_only: true });
    const { code, expires_at } = (await askCode(home.employee, resident)).body;
    expect(code).toMatch(/^\w{4}(-\w{4}){3}$/);
    expect((Date.parse(expires_at) - Date.now()) / 60_000).toBeCloseTo(10, 0);
    expect(JSON.stringify(await server.sql('table tablet_codes'))).not.toContain(code.slice(0, 4) + code.slice(5, 9));

    const tablet = createClient(server, (await enter(` ${code.toLowerCase().replaceAll('-', ' ')} `)).body);
    expect((await tablet.get('/residents')).body.code).toBe('consent_required');
    const me = await tablet.must.post('/me/consent', {});
    expect(me).toMatchObject({ role: 'resident', display_name: 'Tilda Tablet', email: null });
    expect((await tablet.must.get('/residents')).items).toMatchObject([{ id: resident.id, member_id: me.id }]);
    expect((await tablet.must.get(`/residents/${resident.id}/diary`)).items).toMatchObject([{ text: 'Shared.' }]);
    expect((await askCode(tablet, resident)).status).toBe(403);

    expect((await home.admin.must.get('/audit-log')).items[0]).toMatchObject({
        action: 'tablet_signed_in',
        actor_id: home.employee.id,
        member_id: me.id,
        resident_id: resident.id,
    });
});

test('a code works once, also when two tablets enter it together', async () => {
    const code = await codeFor(await newResident());
    const answers = await Promise.all([enter(code), enter(code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect(await enter(code)).toMatchObject(REFUSED);
});

test('two carers at once make one member, and only the later code counts', async () => {
    const resident = await newResident();
    const codes = await Promise.all([codeFor(resident), codeFor(resident, home.colleague)]);
    const answers = await Promise.all(codes.map(enter));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect(await server.sql('select 1 from resident_links where resident_id = $1', [resident.id])).toHaveLength(1);
});

const loginOf = async (resident) => (await server.sql('select app.login_of($1) as id', [resident.id]))[0].id;

test.each([
    ['ten minutes pass', () => server.sql(`update tablet_codes set expires_at = expires_at - interval '10 minutes'`)],
    ['its carer is removed', (_resident, carer) => home.admin.must.delete(`/members/${carer.id}`)],
    ['the resident is archived', ({ id }) => home.admin.must.patch(`/residents/${id}`, { archived: true })],
    ['their login is removed', async (resident) => home.admin.must.delete(`/members/${await loginOf(resident)}`)],
])('a code dies when %s', async (_when, happen) => {
    const [resident, carer] = await Promise.all([newResident(), addMember(server, home.admin, 'employee', {})]);
    const code = await codeFor(resident, carer);
    await happen(resident, carer);
    expect(await enter(code)).toMatchObject(REFUSED);
});

test('no code is made for a resident with an address or an invite, or one who is archived', async () => {
    const [invited, archived] = await Promise.all([newResident(), newResident()]);
    await home.admin.must.post('/invites', {
        email: 'tilda@example.org',
        role: 'resident',
        resident_ids: [invited.id],
    });
    await home.admin.must.patch(`/residents/${archived.id}`, { archived: true });
    const answers = await Promise.all([home.resident, invited, archived].map((one) => askCode(home.admin, one)));
    expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
        '409 resident_has_address',
        '409 resident_has_address',
        '409 resident_archived',
    ]);
});

test('a tablet outlives its carer, until an admin of its own home ends it', async () => {
    const carer = await addMember(server, home.admin, 'employee', { name: 'Lee Leaving' });
    const tablet = await tabletFor(await newResident(), carer);
    await tabletFor(await newResident());
    await home.admin.must.delete(`/members/${carer.id}`);
    expect((await tablet.get('/me')).status).toBe(200);

    const { items } = await home.admin.must.get(`/tablets?created_by=${carer.id}`);
    expect(items).toMatchObject([
        { resident_name: 'Tilda Tablet', created_by_name: 'Lee Leaving', device_name: 'Lounge tablet' },
    ]);
    const { admin: stranger } = await createHome(server);
    expect((await stranger.must.get('/tablets')).items).toEqual([]);
    for (const member of [stranger, home.employee]) {
        expect((await member.delete(`/sessions/${items[0].id}`)).status).toBe(404);
    }

    await home.admin.must.delete(`/sessions/${items[0].id}`);
    expect((await tablet.get('/me')).status).toBe(401);
});
