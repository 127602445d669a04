import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { pdfText } from '../support/PdfText';
import { addMember, createHome, writeEntry } from '../support/TestHome';
import { holdJobs } from '../support/TestJobs';
import { writeComment } from '../support/TestPosts';
import { actingAs, startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
});
beforeEach(async () => {
    home = await createHome(server);
});
afterAll(() => server.stop());

/** Steps within one millisecond count as overlapping. */
const apart = async (step) => (await setTimeout(3), step());
const write = (fields?) => apart(() => writeEntry(home.employee, home.resident, fields));
const withdraw = ({ id }) => apart(() => home.employee.must.post(`/diary/${id}/withdraw`, { reason: 'Mistake' }));
const change = ({ id, version }, fields) =>
    apart(() => home.employee.must.patch(`/diary/${id}`, { version, ...fields }));
const relative = (name, options?) =>
    apart(() => addMember(server, home.admin, 'relative', { name, residents: [home.resident], ...options }));
const link = ({ id }, ...links) => apart(() => home.admin.must.patch(`/members/${id}`, { links }));
const readersOf = ({ id }) => home.admin.must.get(`/diary/${id}/readers`);
const namesOf = async (entry) => (await readersOf(entry)).items.map(({ name }) => name);
const exportFor = (member, days = 'from=2000-01-01&to=2100-01-01') =>
    apart(() => member.must.get(`/residents/${home.resident.id}/diary/export?${days}&format=json`));

test('everyone who could read it for a moment is listed, and nobody who could not', async () => {
    await link(await relative('Unlinked before'));
    await home.admin.must.delete(`/members/${(await relative('Removed before')).id}`);
    await relative('No consent', { consent: false });
    const [unlinked, removed, erased, returned] = [
        await relative('Unlinked since'),
        await relative('Removed since'),
        await relative('Erased'),
        await relative('Returned'),
    ];
    await home.admin.must.delete(`/members/${returned.id}`);

    const entry = await write();
    await link(unlinked);
    await link(await relative('Linked briefly'));
    await home.admin.must.delete(`/members/${removed.id}`);
    await home.admin.must.post(`/members/${returned.id}/restore`);
    await home.admin.must.patch(`/deletion-requests/${(await erased.must.post('/deletion-requests', {})).id}`, {
        state: 'done',
    });
    const { withdrawn_at } = await withdraw(entry);
    await relative('Linked after');

    expect(await namesOf(entry)).toEqual([
        'Deleted user',
        'Edith Example',
        'Linked briefly',
        'Removed since',
        'Returned',
        'Robin Example',
        'Unlinked since',
    ]);
    const { shared, items } = await readersOf(entry);
    expect(shared).toEqual([{ from: entry.created_at, until: withdrawn_at }]);
    expect(items.find(({ member_id }) => member_id === home.relative.id)).toMatchObject(shared[0]);
    expect(Date.parse(items.at(-1).until)).toBeLessThan(Date.parse(withdrawn_at));
});

test('a narrowing counts by the switches of the time', async () => {
    await link(home.relative, { resident_id: home.resident.id, health_notes: false });
    const [always, later] = [await write({ category: 'health_note' }), await write()];
    const narrowed = await change(later, { category: 'health_note' });
    await withdraw(always);
    expect(await namesOf(always)).toEqual(['Edith Example']);
    expect((await readersOf(later)).items).toMatchObject([
        { name: 'Edith Example', until: null },
        { name: 'Robin Example', until: narrowed.edited_at },
    ]);

    const secret = await write({ staff_only: true });
    expect(await readersOf(secret)).toMatchObject({ shared: [], items: [] });
    const opened = await change(secret, { staff_only: false });
    const closed = await change(opened, { staff_only: true });
    expect((await readersOf(secret)).shared).toEqual([{ from: opened.edited_at, until: closed.edited_at }]);
});

test('each side of a refile has its own family', async () => {
    const entry = await write();
    const copy = await home.employee.must.post(`/diary/${entry.id}/refile`, {
        resident_id: home.otherResident.id,
        reason: 'Wrong',
    });
    expect([await namesOf(entry), await namesOf(copy)]).toEqual([['Edith Example', 'Robin Example'], ['Sam Sample']]);
});

test('it tells who opened the diary, commented or exported, also on a page to print', async () => {
    const [handed, other] = [await relative('Handed a copy'), await relative('Other days')];
    await exportFor(other);
    const entry = await write({ text: 'Private words' });
    await home.relative.must.put(`/residents/${home.resident.id}/diary/read`, { read_until: entry.created_at });
    await writeComment(home.relative, entry);
    await exportFor(home.relative);
    await exportFor(home.admin, `from=2000-01-01&to=2100-01-01&as_member=${handed.id}`);
    await exportFor(other, 'from=2001-01-01&to=2001-12-31');
    await withdraw(entry);
    await exportFor(other);

    const signs = (await readersOf(entry)).items.map(({ name, opened_diary, commented, exported_at }) => [
        name,
        opened_diary,
        commented,
        exported_at.length,
    ]);
    expect(signs).toEqual([
        ['Edith Example', false, false, 0],
        ['Handed a copy', false, false, 1],
        ['Other days', false, false, 0],
        ['Robin Example', true, true, 1],
    ]);
    const printed = pdfText(await home.admin.must.get(`/diary/${entry.id}/readers/pdf`)).replaceAll('\n', '');
    expect(printed).toMatch(
        /Diary of Edith Example.*withdrawn.*\(1 minute\).*Robin Example.*Has opened.*Commented.*An export/,
    );
    expect(printed).not.toContain('Private words');
});

test('an export that was read before the withdrawal counts, though it is logged after it', async () => {
    const entry = await write();
    const began_at = await apart(() => new Date());
    await withdraw(entry);
    const details = { from: '2000-01-01', to: '2100-01-01', began_at };
    await apart(() =>
        server.transaction([
            actingAs(home.relative),
            ['select app.log_export($1, $2::text::jsonb)', [home.resident.id, JSON.stringify(details)]],
        ]),
    );
    expect((await readersOf(entry)).items.at(-1).exported_at).toHaveLength(1);
});

test('reading a diary, an entry or its readers writes nothing', async () => {
    await holdJobs(server);
    const entry = await write();
    const tables = await server.sql(
        `select tablename from pg_tables where schemaname = 'public' and tablename not in ('job_runs', 'clock')`,
    );
    const rowVersions = () =>
        Promise.all(
            tables.map(({ tablename }) => server.sql(`select xmin::text, xmax::text from ${tablename} order by ctid`)),
        );
    const before = await rowVersions();
    for (const path of [`/residents/${home.resident.id}/diary`, `/diary/${entry.id}`, `/diary/${entry.id}/comments`])
        await home.relative.must.get(path);
    await readersOf(entry);
    expect(await rowVersions()).toEqual(before);
});
