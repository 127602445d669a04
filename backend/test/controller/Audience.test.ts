import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { refusal } from '../support/TestClient';
import { addMember, createFacility, createHome, newAddress, signIn, writeEntry } from '../support/TestHome';
import { writeComment } from '../support/TestPosts';
import { startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const write = (fields?) => writeEntry(home.employee, home.resident, fields);
const change = (entry, fields) => home.employee.must.patch(`/diary/${entry.id}`, { version: entry.version, ...fields });
const link = (member, ...links) => home.admin.must.patch(`/members/${member.id}`, { links });
const toEdith = (fields?) => ({ resident_id: home.resident.id, ...fields });
const reads = async (member, entry) => (await member.get(`/diary/${entry.id}`)).status === 200;

async function withheldRelative() {
    const relative = await addMember(server, home.admin, 'relative');
    await link(relative, toEdith({ health_notes: false }));
    return relative;
}

/** The comments on an entry, as the list, the count and the export each give them. */
async function commentsFor(member, entry) {
    const listed = (await member.must.get(`/diary/${entry.id}/comments`)).items.map(({ text }) => text);
    const file = await member.must.get(
        `/residents/${entry.resident_id}/diary/export?from=2000-01-01&to=2100-01-01&format=json`,
    );
    expect(file.entries.find(({ id }) => id === entry.id).comments.map(({ text }) => text)).toEqual(listed);
    expect((await member.must.get(`/diary/${entry.id}`)).comment_count).toBe(listed.length);
    return listed;
}

describe('a comment', () => {
    test('on a staff-only entry stays with staff when the entry is shared', async () => {
        const entry = await write({ staff_only: true });
        const secret = await writeComment(home.colleague, entry, 'Between us');
        await change(entry, { staff_only: false });
        await writeComment(home.colleague, entry, 'For all');

        expect(await commentsFor(home.relative, entry)).toEqual(['For all']);
        expect(await commentsFor(home.admin, entry)).toEqual(['Between us', 'For all']);
        expect(secret.staff_only).toBe(true);
        const complaint = { target_type: 'comment', target_id: secret.id, reason: 'Seen' };
        expect((await home.relative.post('/reports', complaint)).status).toBe(404);
    });

    test('on a health note stays with those who read health notes when the category changes', async () => {
        const distant = await withheldRelative();
        const entry = await write({ category: 'health_note' });
        await writeComment(home.relative, entry, 'Is it the heart again?');
        await change(entry, { category: 'other' });

        expect(await commentsFor(distant, entry)).toEqual([]);
        expect(await commentsFor(home.relative, entry)).toEqual(['Is it the heart again?']);
    });

    test('that was typed before the entry was shared is as narrow as its writer was told, and never wider', async () => {
        const socket = await home.relative.openSocket();
        const [shared, kept] = [await write(), await write({ staff_only: true })];
        await home.colleague.must.post(`/diary/${shared.id}/comments`, { text: 'Late', staff_only: true });
        await home.colleague.must.post(`/diary/${kept.id}/comments`, { text: 'Wishful', staff_only: false });
        await change(kept, { staff_only: false });
        await socket.heard({ type: 'diary.updated', id: kept.id });
        socket.close();

        for (const entry of [shared, kept]) expect(await commentsFor(home.relative, entry)).toEqual([]);
        expect(socket.ofType('comment.created')).toEqual([]);
    });
});

describe('withheld health notes', () => {
    test('outlive an unlink and a time as staff, until a change names them', async () => {
        const [relative, entry] = [await withheldRelative(), await write({ category: 'health_note' })];
        await link(relative);
        for (const role of ['employee', 'relative']) await home.admin.must.patch(`/members/${relative.id}`, { role });

        expect(await link(relative, toEdith())).toMatchObject({
            links: [{ health_notes: false }],
            health_notes_withheld: [home.resident.id],
        });
        expect(await reads(relative, entry)).toBe(false);
        await link(relative, toEdith({ health_notes: true }));
        expect(await reads(relative, entry)).toBe(true);
    });

    test('outlive a removal and a new invite', async () => {
        const [relative, entry] = [await withheldRelative(), await write({ category: 'health_note' })];
        await link(relative);
        await home.admin.must.delete(`/members/${relative.id}`);
        const { email } = relative;
        const { code } = await home.admin.must.post('/invites', {
            email,
            role: 'relative',
            resident_ids: [home.resident.id],
            same_person: true,
            health_notes: true,
        });
        expect(await reads(await signIn(server, email, code), entry)).toBe(false);
    });

    test('can be set on the invite, also one that is replaced without a word about them', async () => {
        const [plain, entry] = [await write(), await write({ category: 'health_note' })];
        const invite = { email: newAddress(), role: 'relative', resident_ids: [home.resident.id] };
        await home.admin.must.post('/invites', { ...invite, health_notes: false });
        const relative = await signIn(server, invite.email, (await home.admin.must.post('/invites', invite)).code);
        await relative.must.post('/me/consent', {});
        expect([await reads(relative, plain), await reads(relative, entry)]).toEqual([true, false]);
    });

    test('are not readable by the rest of the family in plain SQL', async () => {
        const distant = await withheldRelative();
        const asRelative = (table) =>
            server.sqlAs(home.relative, `select * from ${table} where member_id = $1`, [distant.id]);
        expect(Object.keys((await asRelative('resident_links'))[0])).toEqual([
            'facility_id',
            'member_id',
            'resident_id',
            'relation',
        ]);
        expect(await asRelative('withheld_health_notes')).toEqual([]);
    });
});

describe('an address with an open invite', () => {
    test.each(['this home', 'another home'])(
        'from %s is refused to a member, until the invite is revoked',
        async (from) => {
            const inviter = from === 'this home' ? home.admin : (await createFacility(server)).admin;
            const invite = await inviter.must.post('/invites', { email: newAddress(), role: 'relative' });
            const carer = await addMember(server, home.admin, 'employee');
            const move = () =>
                home.admin.put(`/members/${carer.id}/email`, { email: ` ${invite.email.toUpperCase()}` });

            expect(await move()).toMatchObject({
                status: 409,
                body: { code: 'address_invited', fields: { email: expect.stringContaining('open invite') } },
            });
            await inviter.must.delete(`/invites/${invite.id}`);
            expect((await move()).status).toBe(200);
        },
    );

    test('for someone else keeps its removed holder from being restored', async () => {
        const carer = await addMember(server, home.admin, 'employee');
        await home.admin.must.delete(`/members/${carer.id}`);
        const invite = (same_person) =>
            home.admin.must.post('/invites', { email: carer.email, role: 'relative', same_person });

        await invite(false);
        expect(await home.admin.post(`/members/${carer.id}/restore`)).toMatchObject(refusal(409, 'address_invited'));
        await invite(true);
        expect((await home.admin.post(`/members/${carer.id}/restore`)).status).toBe(200);
    });
});
