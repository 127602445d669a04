import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember, createFacility, createHome, mailsTo, newAddress, signIn, writeEntry } from '../support/TestHome';
import { carehome, startServer } from '../support/TestServer';

let server, home, admin;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server, { name: 'Main House' });
    ({ admin } = home);
});
afterAll(() => server.stop());

const codeOf = async (answer) => (await answer).body.code;

test('a change of link or role takes effect on the next request, and is logged', async () => {
    const { resident, employee } = home;
    const member = await addMember(server, admin, 'relative', { residents: [resident] });
    const note = await writeEntry(employee, resident, { category: 'health_note' });
    const statusAfter = async (change) => {
        await admin.must.patch(`/members/${member.id}`, change);
        return (await member.get(`/diary/${note.id}/comments`)).status;
    };

    expect(await statusAfter({ links: [{ resident_id: resident.id, relation: 'Son' }] })).toBe(200);
    expect(await statusAfter({ links: [{ resident_id: resident.id, health_notes: false }] })).toBe(404);
    expect(await statusAfter({ role: 'employee' })).toBe(200);
    expect(await statusAfter({ role: 'relative', links: [] })).toBe(404);

    const log = (await admin.must.get('/audit-log')).items.filter(({ member_id }) => member_id === member.id).reverse();
    expect(log.map(({ action }) => action)).toEqual([
        'link_added',
        'link_changed',
        'link_changed',
        'role_changed',
        'link_removed',
        'role_changed',
    ]);
    expect(log[3]).toMatchObject({ actor_name: 'Ada Admin', details: { from: 'relative', to: 'employee' } });
});

test('health notes stay withheld when a change of links does not mention them', async () => {
    const member = await addMember(server, admin, 'relative');
    const [kept, added] = [home.resident, home.otherResident].map(({ id }) => ({ resident_id: id }));
    const withheld = { ...kept, relation: 'Son', health_notes: false };
    await admin.must.patch(`/members/${member.id}`, { links: [withheld] });
    const { links } = await admin.must.patch(`/members/${member.id}`, { links: [kept, added] });
    expect(links).toEqual(expect.arrayContaining([withheld, { ...added, relation: null, health_notes: true }]));
});

test('of two changes of links at once, one stands, never both', async () => {
    const member = await addMember(server, admin, 'relative');
    const path = `/members/${member.id}`;
    for (let round = 0; round < 15; round++) {
        await admin.must.patch(path, { links: [] });
        await Promise.all(
            [home.resident, home.otherResident].map(({ id }) =>
                admin.must.patch(path, { links: [{ resident_id: id }] }),
            ),
        );
        expect((await admin.must.get(path)).links).toHaveLength(1);
    }
});

test('a link to another facility’s resident is refused, and the old links stay', async () => {
    const foreign = await (await createFacility(server)).admin.must.post('/residents', { name: 'Far Away' });
    expect((await admin.patch(`/members/${home.relative.id}`, { links: [{ resident_id: foreign.id }] })).status).toBe(
        404,
    );
    expect(
        (await admin.post('/invites', { email: newAddress(), role: 'relative', resident_ids: [foreign.id] })).status,
    ).toBe(404);
    expect((await home.relative.must.get('/residents')).items.map(({ id }) => id)).toEqual([home.resident.id]);
});

test('a resident has one sign-in, which sees one record', async () => {
    const both = [home.resident, home.otherResident].map(({ id }) => ({ resident_id: id }));
    expect(await codeOf(admin.patch(`/members/${home.residentLogin.id}`, { links: both }))).toBe('one_resident_needed');
    expect(await codeOf(admin.patch(`/members/${home.relative.id}`, { role: 'resident' }))).toBe('resident_has_login');
    expect((await home.residentLogin.must.get('/residents')).items).toMatchObject([
        { member_id: home.residentLogin.id, readers: [] },
    ]);
});

test('family still see the name of an author who is no longer staff', async () => {
    const carer = await addMember(server, admin, 'employee', { name: 'Former Carer' });
    const { id } = await writeEntry(carer, home.resident);
    await admin.must.patch(`/members/${carer.id}`, { role: 'relative' });
    expect((await home.relative.must.get(`/diary/${id}`)).author_name).toBe('Former Carer');
    expect((await carer.get(`/diary/${id}`)).status).toBe(404);
});

test('a removed member is out at once, and signs in as the same member when restored', async () => {
    const carer = await addMember(server, admin, 'employee');
    await admin.must.delete(`/members/${carer.id}`);
    expect((await carer.get('/me')).status).toBe(401);
    await admin.must.post(`/members/${carer.id}/restore`);
    expect((await carer.post('/auth/refresh', carer.tokens)).status).toBe(401);
    expect((await signIn(server, carer.email)).id).toBe(carer.id);
});

test.each([true, false])(
    'a new invite to a removed member’s address asks first (same person: %s)',
    async (same_person) => {
        const { id, email } = await addMember(server, admin, 'employee');
        expect(await codeOf(admin.post('/invites', { email, role: 'relative' }))).toBe('address_taken');
        await admin.must.delete(`/members/${id}`);
        expect(await codeOf(admin.post('/invites', { email, role: 'relative' }))).toBe('address_was_member');

        const joined = await signIn(
            server,
            email,
            (await admin.must.post('/invites', { email, role: 'relative', same_person })).code,
        );
        expect(joined.id === id).toBe(same_person);
        expect((await joined.must.get('/me')).role).toBe('relative');
        expect(await codeOf(admin.post(`/members/${id}/restore`))).toBe(same_person ? undefined : 'cannot_restore');
    },
);

test('an invite that was left open does not let a removed member back in', async () => {
    const { id, email } = await addMember(server, admin, 'employee');
    await admin.must.delete(`/members/${id}`);
    await admin.must.post('/invites', { email, role: 'employee', same_person: true });
    await admin.must.post(`/members/${id}/restore`);
    await admin.must.delete(`/members/${id}`);
    expect((await admin.must.get('/invites')).items.map((invite) => invite.email)).not.toContain(email);
});

test('a changed address signs in, and the old one is told', async () => {
    const member = await addMember(server, admin, 'relative');
    const email = newAddress();
    expect(await codeOf(admin.put(`/members/${member.id}/email`, { email: home.employee.email }))).toBe(
        'address_taken',
    );
    await admin.must.put(`/members/${member.id}/email`, { email });
    expect(mailsTo(server, member.email).join()).toContain('no longer signs in');
    expect((await admin.must.get('/audit-log')).items[0]).toMatchObject({
        action: 'address_changed',
        member_id: member.id,
    });
    expect((await signIn(server, email)).id).toBe(member.id);
});

test('the last admin stays, even when two remove each other at once', async () => {
    const { admin: first } = await createFacility(server);
    expect(await codeOf(first.delete(`/members/${first.id}`))).toBe('last_admin');
    expect(await codeOf(first.patch(`/members/${first.id}`, { role: 'employee' }))).toBe('last_admin');

    const second = await addMember(server, first, 'admin');
    const answers = await Promise.all([first.delete(`/members/${second.id}`), second.delete(`/members/${first.id}`)]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
});

test('the operator rescues a home by inviting a new admin', async () => {
    await createFacility(server);
    const email = newAddress();
    expect(await carehome(['invite-admin', '--email', email], server.env)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('Main House'),
    });
    const { stdout } = await carehome(['invite-admin', '--email', email, '--facility', 'main house'], server.env);
    const rescuer = await signIn(server, email, stdout.trim().split('\n').at(-1));
    expect(await rescuer.must.get('/me')).toMatchObject({ role: 'admin', facility_id: home.id });
});
