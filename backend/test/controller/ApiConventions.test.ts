import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addCall, inMinutes } from '../support/TestCalls';
import { addMember, createHome, newAddress, writeEntry } from '../support/TestHome';
import { writePost } from '../support/TestPosts';
import { startServer } from '../support/TestServer';

let server, home, diary;
beforeAll(async () => {
    server = await startServer({ env: { TZ: 'America/Los_Angeles' } });
    home = await createHome(server, { timeZone: 'Asia/Tokyo' });
    diary = `/residents/${home.resident.id}/diary`;
});
afterAll(() => server.stop());

const outcomeOf = ({ status, body }) => [status, body.code];
const minuteOf = (instant) => new Date(instant).toISOString().slice(0, 16);

describe('input as scripts write it', () => {
    test('a choice is accepted in any letter case and with stray spaces', async () => {
        const { admin, employee, relative } = home;
        const entry = await writeEntry(employee, home.resident, { category: ' Health_Note ' });
        expect(entry.category).toBe('health_note');
        await employee.must.patch(`/diary/${entry.id}`, { version: 1, category: 'MOOD' });
        expect((await relative.must.get(`${diary}?category=Mood`)).items).toMatchObject([{ id: entry.id }]);

        expect((await admin.must.post('/invites', { email: newAddress(), role: 'Relative ' })).role).toBe('relative');
        await employee.must.post('/media/uploads', { purpose: 'Avatar', content_type: 'image/png', size: 1 });
        const { id } = await relative.must.post('/reports', { target_type: 'Diary', target_id: entry.id, reason: 'x' });
        expect((await admin.must.patch(`/reports/${id}`, { outcome: 'Dismissed' })).outcome).toBe('dismissed');
        const request = await relative.must.post('/deletion-requests', {});
        const rejection = { state: 'Rejected', reason: 'Asked by mistake' };
        expect((await admin.must.patch(`/deletion-requests/${request.id}`, rejection)).state).toBe('rejected');
    });

    test('a blank query parameter and a null client_id count as absent', async () => {
        const { id } = await writeEntry(home.employee, home.resident, { client_id: null });
        expect((await home.relative.must.get(`${diary}?q=&category=&cursor=&limit=`)).items[0].id).toBe(id);
    });

    test.each(['%Z', '%:00Z', '%:00.000000+00:00', '%+0000', ' %z '])(
        'a time written as "%s" is read',
        async (form) => {
            const [later, earlier] = [minuteOf(inMinutes(90)), minuteOf(inMinutes(-90))];
            const call = await addCall(home.relative, home.resident, [], { starts_at: form.replace('%', later) });
            const entry = await writeEntry(home.employee, home.resident, { occurred_at: form.replace('%', earlier) });
            expect([call.starts_at, entry.occurred_at].map(minuteOf)).toEqual([later, earlier]);
        },
    );

    test('a note’s time without an offset is on the home’s clock, wherever the server stands', async () => {
        const earlier = inMinutes(-90);
        const inTokyo = (instant) => new Date(Date.parse(instant) + 9 * 3_600_000).toISOString().slice(0, -1);
        for (const device_time of [undefined, inMinutes(0), inTokyo(inMinutes(0))]) {
            const entry = await writeEntry(home.employee, home.resident, {
                occurred_at: inTokyo(earlier),
                device_time,
            });
            expect(Math.abs(Date.parse(entry.occurred_at) - Date.parse(earlier))).toBeLessThan(60_000);
        }
    });

    test('a note’s time in a form that can be read in two ways is marked as uncertain', async () => {
        const occurred_at = new Date(inMinutes(-3000)).toLocaleString('en-US');
        expect((await writeEntry(home.employee, home.resident, { occurred_at })).time_uncertain).toBe(true);
    });
});

describe('refusals', () => {
    test('who may call comes before what was sent', async () => {
        const removed = await addMember(server, home.admin, 'employee');
        await home.admin.must.delete(`/members/${removed.id}`);
        const unconsented = await addMember(server, home.admin, 'employee', { consent: false });
        const hugePhoto = { purpose: 'avatar', content_type: 'image/png', size: 10 ** 9 };

        const answers = [
            await removed.post(diary, {}),
            await removed.post('/media/uploads', hugePhoto),
            await unconsented.post(diary, {}),
            await home.relative.post('/posts', { title: 'Empty', body_html: '<img>' }),
            await home.employee.post('/invites', {}),
            await home.admin.post('/invites', {}),
        ];
        expect(answers.map(outcomeOf)).toEqual([
            [401, 'signed_out'],
            [401, 'signed_out'],
            [403, 'consent_required'],
            [403, 'not_allowed'],
            [403, 'not_allowed'],
            [400, 'bad_input'],
        ]);
    });

    test('a client_id that was used somewhere else is refused, so that nothing passes for saved', async () => {
        const { employee, resident, otherResident } = home;
        const entries = [await writeEntry(employee, resident), await writeEntry(employee, otherResident)];
        const ways = [
            ({ resident_id }) => [`/residents/${resident_id}/diary`, { category: 'meal', text: 'Soup' }],
            ({ resident_id }) => [`/residents/${resident_id}/calls`, { invitee_ids: [] }],
            ({ id }) => [`/diary/${id}/comments`, { text: 'Noted' }],
            ({ id }) => ['/reports', { target_type: 'diary', target_id: id, reason: 'Unkind' }],
        ];
        for (const way of ways) {
            const send = ([path, body]) => employee.post(path, { ...body, client_id: 'reused' });
            const first = await send(way(entries[0]));
            expect(outcomeOf(await send(way(entries[1])))).toEqual([409, 'client_id_reused']);
            expect((await send(way(entries[0]))).body.id).toBe(first.body.id);
        }
    });

    test.each([
        ['/me/sessions', [true, true]],
        ['/me/sessions', [1e300, 1]],
        ['/posts', ['x', 'y', 'z']],
    ])('%s refuses the made-up cursor %j', async (path, values) => {
        const cursor = Buffer.from(JSON.stringify(values)).toString('base64url');
        expect(outcomeOf(await home.employee.get(`${path}?cursor=${cursor}`))).toEqual([400, 'bad_input']);
    });
});

test('a post and an invite name their home', async () => {
    expect((await writePost(home.employee)).facility_id).toBe(home.id);
    expect(await home.admin.must.post('/invites', { email: newAddress(), role: 'employee' })).toMatchObject({
        facility_id: home.id,
        used_at: null,
    });
});
