import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { pdfText } from '../support/PdfText';
import { refusal } from '../support/TestClient';
import { addMember, createHome, inviteMember, newAddress, writeEntry } from '../support/TestHome';
import { writeComment } from '../support/TestPosts';
import { startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
});
beforeEach(async () => {
    home = await createHome(server);
});
afterAll(() => server.stop());

const rename = (member, display_name) => member.patch('/me', { display_name });
const exported = (member, format) =>
    member.must.get(`/residents/${home.resident.id}/diary/export?from=2000-01-01&to=2100-01-01&format=${format}`);
const renamesInLog = async () =>
    (await home.admin.must.get('/audit-log')).items.filter(({ action }) => action === 'name_changed');

test('the record shows each name as it was at the time, and staff also today’s', async () => {
    const { employee, relative, admin } = home;
    const entry = await writeEntry(employee, home.resident);
    await writeComment(employee, entry);
    await rename(employee, 'Cara Wed');
    await employee.must.patch(`/diary/${entry.id}`, { version: 1, text: 'Ate half.' });
    await rename(employee, 'Cara Last');

    const then = { author_name: 'Cara Carer' };
    for (const [reader, author_name_now] of [
        [relative, null],
        [admin, 'Cara Last'],
    ]) {
        const names = { ...then, author_name_now };
        expect(await reader.must.get(`/diary/${entry.id}`)).toMatchObject(names);
        expect((await exported(reader, 'json')).entries).toMatchObject([{ ...names, comments: [names] }]);
    }
    expect((await admin.must.get(`/diary/${entry.id}/versions`)).items).toMatchObject([
        { changed_by_name: 'Cara Carer', changed_by_name_now: 'Cara Last' },
        { changed_by_name: 'Cara Wed', changed_by_name_now: 'Cara Last' },
    ]);
    expect(pdfText(await exported(admin, 'pdf'))).toContain('Meal · Cara Carer (now Cara Last)');
    expect(pdfText(await exported(relative, 'pdf'))).not.toContain('Cara Last');

    const copy = await employee.must.post(`/diary/${entry.id}/refile`, {
        resident_id: home.otherResident.id,
        reason: 'Wrong',
    });
    expect(copy).toMatchObject(then);
});

test('each change of name is logged, until an erasure takes every name away', async () => {
    const entry = await writeEntry(home.employee, home.resident);
    for (const name of ['Cara Wed', 'Cara Wed', 'Cara Last']) await rename(home.employee, name);
    expect(await renamesInLog()).toMatchObject([
        { member_id: home.employee.id, details: { from: 'Cara Wed', to: 'Cara Last' } },
        { member_id: home.employee.id, details: { from: 'Cara Carer', to: 'Cara Wed' } },
    ]);

    const request = await home.employee.must.post('/deletion-requests', {});
    await home.admin.must.patch(`/deletion-requests/${request.id}`, { state: 'done' });
    expect(await home.admin.must.get(`/diary/${entry.id}`)).toMatchObject({
        author_name: 'Deleted user',
        author_name_now: null,
    });
    expect(
        JSON.stringify([
            await home.admin.must.get('/audit-log'),
            await server.sql('select * from members where id = $1', [home.employee.id]),
        ]),
    ).not.toContain('Cara');
});

test('a carer cannot take a colleague’s name, however it is spelled, nor that of one who has left', async () => {
    const leaver = await addMember(server, home.admin, 'employee', { name: 'Ольга Σοφός' });
    await home.admin.must.delete(`/members/${leaver.id}`);
    for (const name of [
        'Noor Nurse',
        ' noor  NURSE ',
        'Nöor Nurse.',
        'Noor\u200b Nurse',
        'Ｎoor\u00a0Nurse',
        'ольга ΣΟΦΟΣ',
    ])
        expect(await rename(home.employee, name), name).toMatchObject({
            status: 409,
            body: { code: 'name_taken', fields: { display_name: expect.any(String) } },
        });

    for (const name of ['CARA CARER', 'Noor Nurse B', 'Robin Example'])
        expect((await rename(home.employee, name)).status, name).toBe(200);
    expect((await rename(home.relative, 'Noor Nurse')).status).toBe(200);
    const promotion = await home.admin.patch(`/members/${home.relative.id}`, { role: 'employee' });
    expect(promotion).toMatchObject(refusal(409, 'name_taken'));
});

test('of two who take one name at once, one gets it', async () => {
    const answers = await Promise.all([rename(home.employee, 'Sam'), rename(home.colleague, 'sam')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('staff who arrive or return under a name that is taken get a number, which consent cannot undo', async () => {
    const twin = await inviteMember(server, home.admin, 'employee', { name: 'Noor Nurse', consent: false });
    expect(twin.name).toBe('Noor Nurse (2)');
    expect(await twin.post('/me/consent', { display_name: 'Noor Nurse' })).toMatchObject(refusal(409, 'name_taken'));

    await home.admin.must.delete(`/members/${home.colleague.id}`);
    await twin.must.post('/me/consent', { display_name: 'Noor Nurse' });
    expect((await home.admin.must.post(`/members/${home.colleague.id}/restore`)).display_name).toBe('Noor Nurse (2)');
});

test('nobody can be called "Deleted user"', async () => {
    const reserved = refusal(400, 'name_reserved');
    const newcomer = await addMember(server, home.admin, 'relative', { consent: false });
    expect(await rename(home.relative, 'deleted  USER')).toMatchObject(reserved);
    expect(await newcomer.post('/me/consent', { display_name: 'Deleted user' })).toMatchObject(reserved);
    expect(
        await home.admin.post('/invites', { email: newAddress(), role: 'relative', display_name: 'Deleted user' }),
    ).toMatchObject(reserved);
});
