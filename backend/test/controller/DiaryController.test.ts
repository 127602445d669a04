import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { refusal } from '../support/TestClient';
import { addMember, ageEntry, createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';
import { upload } from '../support/TestUploads';

const HOUR = 3_600_000;
const at = (offset) => new Date(Date.now() + offset).toISOString();

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const write = (fields) => writeEntry(home.employee, home.resident, fields);
const newResident = () => home.admin.must.post('/residents', { name: 'New Resident' });
const texts = async (member, resident, query = '') =>
    (await member.must.get(`/residents/${resident.id}/diary?${query}`)).items.map(({ text }) => text);

describe('writing', () => {
    test('a relative reads what the carer wrote', async () => {
        const { id } = await write({ text: '  Soup and bread.\n', client_id: 'first' });
        expect(await home.relative.must.get(`/diary/${id}`)).toMatchObject({
            text: 'Soup and bread.',
            category: 'meal',
            author_name: 'Cara Carer',
            client_id: null,
            version: 1,
            edited_at: null,
        });
    });

    test('one client_id gives one entry, also when sent many times at once, and belongs to its author', async () => {
        const resident = await newResident();
        const send = (author) => writeEntry(author, resident, { client_id: 'twice' });
        const copies = await Promise.all(Array.from({ length: 10 }, () => send(home.employee)));
        expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
        expect((await send(home.colleague)).id).not.toBe(copies[0].id);
        expect(await texts(home.admin, resident)).toHaveLength(2);
    });

    test('text is counted in code points and never cut short', async () => {
        expect((await write({ text: '😀'.repeat(2000) })).text).toBe('😀'.repeat(2000));
        for (const text of ['😀'.repeat(2001), ' \n ', 'a\0b', 'half \ud83d', undefined]) {
            const { status, body } = await home.employee.post(`/residents/${home.resident.id}/diary`, {
                category: 'meal',
                text,
            });
            expect([status, Object.keys(body.fields)]).toEqual([400, ['text']]);
            expect(body.message).toContain('text');
        }
    });

    test.each([
        ['is 3 days ahead', { occurred_at: at(71 * HOUR), device_time: at(72 * HOUR) }, -1, false],
        ['is at 1970', { occurred_at: '1970-01-01T00:00:00Z', device_time: '1970-01-01T02:00:00Z' }, -2, false],
        ['saved 30 hours ago', { occurred_at: at(-30 * HOUR) }, -30, false],
        ['names the future', { occurred_at: at(5 * HOUR) }, 0, true],
        ['names 1970 alone', { occurred_at: '1970-01-01T00:00:00Z' }, 0, true],
        ['is unreadable', { occurred_at: 'Invalid Date' }, 0, true],
    ])('a device whose clock %s gets a sensible time', async (_, times, hours, uncertain) => {
        const entry = await write(times);
        expect((Date.parse(entry.occurred_at) - Date.parse(entry.created_at)) / HOUR).toBeCloseTo(hours, 1);
        expect(entry.time_uncertain).toBe(uncertain);
    });

    test('an archived resident takes only notes saved before the archiving', async () => {
        const resident = await newResident();
        const before = await writeEntry(home.employee, resident, { client_id: 'before' });
        await home.admin.must.patch(`/residents/${resident.id}`, { archived: true });
        const post = (fields) =>
            home.employee.post(`/residents/${resident.id}/diary`, { category: 'mood', text: 'Calm.', ...fields });

        expect(await post({})).toMatchObject(refusal(409, 'resident_archived'));
        expect(await post({ occurred_at: at(-HOUR), saved_at: at(1000) })).toMatchObject(
            refusal(409, 'resident_archived'),
        );
        expect((await post({ occurred_at: at(-HOUR) })).status).toBe(201);
        expect((await post({ client_id: 'before' })).body.id).toBe(before.id);
        expect((await home.admin.patch(`/diary/${before.id}`, { version: 1, text: 'x', reason: 'y' })).status).toBe(
            409,
        );
        expect((await home.admin.post(`/diary/${before.id}/comments`, { text: 'x' })).status).toBe(409);

        await home.admin.must.patch(`/residents/${resident.id}`, { archived: false });
        expect((await post({})).status).toBe(201);
    });
});

describe('correcting', () => {
    test('after 24 hours only an admin can edit, with a reason, and the author stays', async () => {
        const entry = await write();
        await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, text: 'Ate half.' });
        await ageEntry(server, entry, '25 hours');
        const edit = (member, reason) => member.patch(`/diary/${entry.id}`, { version: 2, text: 'Ate all.', reason });

        expect(await edit(home.employee)).toMatchObject(refusal(409, 'edit_window_closed'));
        expect(await edit(home.admin, ' ')).toMatchObject({
            status: 400,
            body: { fields: { reason: expect.any(String) } },
        });
        expect((await edit(home.admin, 'Carer told me')).body).toMatchObject({
            author_id: home.employee.id,
            edited_at: expect.any(String),
        });

        expect((await home.colleague.must.get(`/diary/${entry.id}/versions`)).items).toMatchObject([
            { version: 1, change: 'written', text: 'Ate well.', changed_by_name: 'Cara Carer', reason: null },
            { version: 2, change: 'edited', text: 'Ate half.', changed_by_name: 'Cara Carer', reason: null },
            { version: 3, change: 'edited', text: 'Ate all.', changed_by_name: 'Ada Admin', reason: 'Carer told me' },
        ]);
    });

    test('of two editors at once, one gets a conflict', async () => {
        const { id } = await write();
        const answers = await Promise.all([
            home.employee.patch(`/diary/${id}`, { version: 1, text: 'Mine' }),
            home.admin.patch(`/diary/${id}`, { version: 1, text: 'Theirs', reason: 'Typo' }),
        ]);
        expect(answers.map(({ body }) => body.code ?? body.version).sort()).toEqual([2, 'version_conflict']);
    });

    test('repeating an edit or a withdrawal adds no version, even once the window has closed', async () => {
        const entry = await write();
        const edit = () => home.employee.must.patch(`/diary/${entry.id}`, { version: 1, text: 'Again' });
        await edit();
        await ageEntry(server, entry, '25 hours');
        expect((await edit()).version).toBe(2);
        const withdraw = () => home.admin.must.post(`/diary/${entry.id}/withdraw`, { reason: 'Mistake' });
        expect([(await withdraw()).version, (await withdraw()).version]).toEqual([3, 3]);
    });

    test('family see only that an entry was withdrawn, staff see what it said', async () => {
        const { id } = await write({ text: 'Meant for another diary' });
        await home.relative.must.post(`/diary/${id}/comments`, { text: 'Is this right?' });
        const withdrawn = await home.employee.must.post(`/diary/${id}/withdraw`, { reason: 'Not hers' });

        expect(withdrawn).toMatchObject({ text: null, withdrawn_text: 'Meant for another diary', comment_count: 1 });
        expect(await home.relative.must.get(`/diary/${id}`)).toMatchObject({
            text: null,
            withdrawn_text: null,
            comment_count: 0,
        });
        expect(await texts(home.relative, home.resident, 'q=another')).toEqual([]);
        expect(await home.relative.post(`/diary/${id}/comments`, { text: 'Hm' })).toMatchObject(
            refusal(409, 'entry_withdrawn'),
        );
        expect(await home.employee.patch(`/diary/${id}`, { version: 2, text: 'x' })).toMatchObject(
            refusal(409, 'entry_withdrawn'),
        );
    });

    test('family learn neither the category nor the author of a withdrawn entry, nor can they filter for it', async () => {
        const { id } = await write({ category: 'health_note', occurred_at: 'unreadable' });
        await home.employee.must.patch(`/diary/${id}`, { version: 1, text: 'A fall' });
        const withdrawn = await home.employee.must.post(`/diary/${id}/withdraw`, { reason: 'Not hers' });
        expect(withdrawn).toMatchObject({ category: 'health_note', author_name: 'Cara Carer', time_uncertain: true });

        const blank = {
            id,
            category: null,
            author_id: null,
            author_name: null,
            edited_at: null,
            time_uncertain: false,
        };
        const diary = `/residents/${home.resident.id}/diary`;
        const exported = await home.relative.must.get(`${diary}/export?from=2000-01-01&to=2100-01-01&format=json`);
        expect(await home.relative.must.get(`/diary/${id}`)).toMatchObject(blank);
        expect(exported.entries).toContainEqual(expect.objectContaining(blank));
        const filtered = async (member) => (await member.must.get(`${diary}?category=health_note`)).items;
        expect([await filtered(home.relative), await filtered(home.colleague)]).toMatchObject([[], [{ id }]]);
    });

    test('a declared photo finds its entry however often that was refiled', async () => {
        const entry = await write({ photo_pending: true });
        const refile = ({ id }, resident) =>
            home.admin.must.post(`/diary/${id}/refile`, { resident_id: resident.id, reason: 'Wrong resident' });
        const { id } = await refile(await refile(entry, await newResident()), await newResident());
        const photo_key = await upload(home.employee);
        expect(await home.employee.must.put(`/diary/${entry.id}/photo`, { photo_key })).toMatchObject({
            id,
            photo_key,
        });
    });

    test('a photo that an edit brings ends the wait for the declared one', async () => {
        const { id } = await write({ photo_pending: true });
        const photo_key = await upload(home.employee);
        const edited = await home.employee.must.patch(`/diary/${id}`, { version: 1, photo_key });
        expect(edited).toMatchObject({ photo_key, photo_pending: false });
        expect(await home.employee.put(`/diary/${id}/photo`, { photo_key: null })).toMatchObject(
            refusal(409, 'photo_not_expected'),
        );
        const both = { version: 2, photo_key, photo_pending: true, text: 'With its photo' };
        expect(await home.employee.must.patch(`/diary/${id}`, both)).toMatchObject({ photo_key, photo_pending: false });
    });

    test('"wrong resident" files one copy with the same author and deadline, and leaves the comments', async () => {
        const entry = await write({ text: 'Went to the barber' });
        await ageEntry(server, entry, '23 hours');
        const original = await home.employee.must.get(`/diary/${entry.id}`);
        await home.relative.must.post(`/diary/${entry.id}/comments`, { text: 'Barber?' });
        const refile = (resident_id) =>
            home.admin.post(`/diary/${entry.id}/refile`, { resident_id, reason: 'Wrong resident' });

        expect((await refile(randomUUID())).status).toBe(404);
        expect(await refile(home.resident.id)).toMatchObject(refusal(400, 'same_resident'));
        const { body: copy } = await refile(home.otherResident.id);
        expect((await refile(home.otherResident.id)).body.id).toBe(copy.id);

        const { author_id, editable_until, occurred_at } = original;
        expect(copy).toMatchObject({ author_id, editable_until, occurred_at, comment_count: 0 });
        expect(await texts(home.otherRelative, home.otherResident, 'q=barber')).toEqual(['Went to the barber']);
        expect((await home.relative.must.get(`/diary/${entry.id}`)).text).toBeNull();
        expect((await home.admin.must.get(`/diary/${copy.id}/versions`)).items).toMatchObject([
            { change: 'written', changed_by: home.employee.id },
            { change: 'refiled', changed_by: home.admin.id },
        ]);
    });

    test('giving up a declared photo is no edit, however late', async () => {
        const entry = await write({ photo_pending: true });
        await ageEntry(server, entry, '30 hours');
        expect((await home.admin.put(`/diary/${entry.id}/photo`, { photo_key: null })).status).toBe(409);
        expect(await home.employee.must.put(`/diary/${entry.id}/photo`, { photo_key: null })).toMatchObject({
            photo_pending: false,
            version: 1,
            edited_at: null,
        });
    });
});

describe('reading', () => {
    test('paging through 500 entries with shared timestamps, while others are added, shows each once', async () => {
        const resident = await newResident();
        const stored = await server.sql(
            `insert into diary_entries (facility_id, resident_id, author_id, category, text, occurred_at)
             select $1, $2, $3, 'other', n::text, now() - (1 + n / 120) * interval '1 hour' from generate_series(1, 500) n returning id`,
            [home.id, resident.id, home.employee.id],
        );
        const seen = [];
        let cursor = '';
        do {
            const page = await home.colleague.must.get(`/residents/${resident.id}/diary?limit=25&cursor=${cursor}`);
            seen.push(...page.items.map(({ id }) => id));
            cursor = page.next_cursor;
            await writeEntry(home.employee, resident);
        } while (cursor);
        expect(seen.toSorted()).toEqual(stored.map(({ id }) => id).sort());
    });

    test.each([
        'cursor=nonsense',
        `cursor=${Buffer.from('["x","y"]').toString('base64url')}`,
        'limit=0',
        'limit=201',
        'until=soon',
    ])('%s is bad input', async (query) =>
        expect(await home.relative.get(`/residents/${home.resident.id}/diary?${query}`)).toMatchObject(
            refusal(400, 'bad_input'),
        ),
    );

    test('search ignores case and accents in any script, and takes symbols literally', async () => {
        const resident = await newResident();
        const notes = [
            'Crème brûlée',
            'Ο ΚΑΦΈΣ',
            'Ёлка в саду',
            'Ate 50% of it',
            'file_name',
            `<script>"it's"</script>`,
            'back\\slash {a,b}',
        ];
        for (const text of notes) await writeEntry(home.employee, resident, { text });
        const searches = [' BRULEE  creme ', 'καφες', 'елка', '%', '_', '<script>"it’s"', '\\slash {a,'];
        for (const [place, q] of searches.entries()) {
            expect(await texts(home.employee, resident, new URLSearchParams({ q }))).toEqual([notes[place]]);
        }
    });

    test('the repeated hour of a clock change sorts by real time, within the home’s day', async () => {
        const resident = await newResident();
        for (const time of ['2027-10-31T01:15Z', '2027-10-30T22:59Z', '2027-10-31T00:45Z', '2027-10-30T23:00Z']) {
            const { id } = await writeEntry(home.employee, resident, {
                text: time,
                category: time.includes('31T') ? 'mood' : 'meal',
            });
            await server.sql('update diary_entries set occurred_at = $2::text::timestamptz where id = $1', [id, time]);
        }
        expect(await texts(home.employee, resident, 'category=mood')).toEqual([
            '2027-10-31T01:15Z',
            '2027-10-31T00:45Z',
        ]);
        expect(await texts(home.employee, resident, 'until=2027-10-30')).toEqual(['2027-10-30T22:59Z']);
    });

    test('unread goes by time of receipt and leaves out what is hidden', async () => {
        const resident = await newResident();
        const relative = await addMember(server, home.admin, 'relative', { residents: [resident] });
        const unread = async () => (await relative.must.get('/residents')).items[0].unread_count;
        const first = await writeEntry(home.employee, resident);
        await writeEntry(home.employee, resident, { staff_only: true });
        expect(await unread()).toBe(1);
        await relative.must.put(`/residents/${resident.id}/diary/read`, { read_until: first.created_at });
        expect(await unread()).toBe(0);
        await writeEntry(home.employee, resident, { occurred_at: at(-30 * HOUR) });
        expect(await unread()).toBe(1);
    });

    test('the handover holds late arrivals and names who has no entry', async () => {
        const [busy, quiet] = [await newResident(), await newResident()];
        await writeEntry(home.employee, busy, { text: 'late', occurred_at: at(-30 * HOUR) });
        await ageEntry(server, await writeEntry(home.employee, quiet, { text: 'older' }), '13 hours');
        const handover = async (hours) => {
            const { items } = await home.colleague.must.get(`/handover?hours=${hours}`);
            return [busy, quiet].map(({ id }) => items.find((row) => row.id === id).entries.map(({ text }) => text));
        };
        expect(await handover(12)).toEqual([['late'], []]);
        expect(await handover(24)).toEqual([['late'], ['older']]);
    });
});
