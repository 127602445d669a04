import { diaryExport, MAX_EXPORTED_ENTRIES } from '@carehome/contract/diaryExport';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { pdfText } from '../support/PdfText';
import { addMember, createFacility, createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';
import { upload } from '../support/TestUploads';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const ALWAYS = 'from=2000-01-01&to=2100-01-01';
const newResident = (name = 'New Resident') => home.admin.must.post('/residents', { name });
const download = (member, resident, query) => member.get(`/residents/${resident.id}/diary/export?${query}`);
const asJson = async (member, resident, days = ALWAYS) =>
    diaryExport.parse((await download(member, resident, `${days}&format=json`)).body);
const asPdf = async (member, resident, days = ALWAYS) => (await download(member, resident, days)).body;
const picturesIn = (pdf) => pdf.toString('latin1').split('/Subtype /Image').length - 1;

const addEntriesAt = (resident, times) =>
    server.sql(
        `insert into diary_entries (facility_id, resident_id, author_id, category, text, occurred_at, created_at)
        select $1, $2, $3, 'other', 'At ' || time, time::timestamptz, time::timestamptz from unnest($4::text[]) time`,
        [home.id, resident.id, home.employee.id, times],
    );

test('staff get versions and withdrawals, and family only what is shared with them', async () => {
    const { employee, relative, resident } = home;
    const write = async (text, fields?) =>
        writeEntry(employee, resident, { text, photo_key: await upload(employee), ...fields });
    const edited = await write('Earlier wording');
    await home.admin.must.patch(`/diary/${edited.id}`, { version: 1, text: 'Later wording', reason: 'Muddled words' });
    await relative.must.post(`/diary/${edited.id}/comments`, { text: 'Lovely news' });
    const withdrawn = await write('Mistaken note');
    await relative.must.post(`/diary/${withdrawn.id}/comments`, { text: 'Quoting the mistake' });
    await employee.must.post(`/diary/${withdrawn.id}/withdraw`, { reason: 'Other person' });
    await write('Between carers', { staff_only: true });
    await write('Blood pressure', { category: 'health_note' });
    await writeEntry(employee, home.otherResident, { text: 'Next door' });
    const distant = await addMember(server, home.admin, 'relative', { residents: [resident] });
    await home.admin.must.patch(`/members/${distant.id}`, {
        links: [{ resident_id: home.resident.id, health_notes: false }],
    });

    const shared = ['Later wording', 'Lovely news'];
    const forStaff = [
        'Earlier wording',
        'Muddled words',
        'Mistaken note',
        'Quoting the mistake',
        'Other person',
        'Between carers',
    ];
    const everything = [...shared, 'Blood pressure', ...forStaff, 'Next door'];
    for (const [member, expected, pictures] of [
        [home.colleague, [...shared, 'Blood pressure', ...forStaff], 4],
        [relative, [...shared, 'Blood pressure'], 2],
        [home.residentLogin, [...shared, 'Blood pressure'], 2],
        [distant, shared, 1],
    ]) {
        const pdf = await asPdf(member, resident);
        const json = (await download(member, resident, `${ALWAYS}&format=json`)).body;
        for (const file of [pdfText(pdf), JSON.stringify(json)]) {
            expect(everything.filter((words) => file.includes(words))).toEqual(expected);
        }
        expect(pdfText(pdf)).toContain('This entry was withdrawn');
        expect(picturesIn(pdf)).toBe(pictures);
    }
    expect((await asJson(employee, resident)).entries[0].versions).toMatchObject([
        { version: 1, change: 'written', changed_by_name: 'Cara Carer' },
        { version: 2, change: 'edited', changed_by_name: 'Ada Admin', reason: 'Muddled words' },
    ]);
});

test('a comment that an admin hid is in nobody’s export', async () => {
    const resident = await newResident();
    const entry = await writeEntry(home.employee, resident);
    const comment = (text) => home.employee.must.post(`/diary/${entry.id}/comments`, { text });
    await comment('Kind');
    await server.sql('update comments set hidden = true where id = $1', [(await comment('Unkind')).id]);
    expect((await asJson(home.admin, resident)).entries[0].comments).toMatchObject([{ text: 'Kind' }]);
});

test('each export is logged, and a refused one is not', async () => {
    const resident = await newResident();
    const { admin: stranger } = await createFacility(server);
    for (const outsider of [home.relative, stranger])
        expect((await download(outsider, resident, ALWAYS)).status).toBe(404);
    for (const days of [
        'from=2027-02-02&to=2027-02-01',
        'from=2027-02-30&to=2027-03-01',
        'from=0000-01-01&to=2027-03-01',
        '',
    ]) {
        expect((await download(home.employee, resident, days)).status, days).toBe(400);
    }

    const { headers } = await download(home.employee, resident, 'from=2027-02-01&to=2027-02-28');
    expect(headers).toMatchObject({
        'content-type': 'application/pdf',
        'content-disposition': 'attachment; filename="diary-2027-02-01-2027-02-28.pdf"',
    });
    const { items } = await home.admin.must.get('/audit-log');
    expect(items.filter((record) => record.resident_id === resident.id)).toMatchObject([
        {
            action: 'diary_exported',
            actor_id: home.employee.id,
            details: { from: '2027-02-01', to: '2027-02-28', format: 'pdf' },
        },
    ]);
});

test('a day is the home’s day, and the hour that repeats can be told apart', async () => {
    const resident = await newResident();
    const within = ['2027-10-30T23:00Z', '2027-10-31T00:45Z', '2027-10-31T01:15Z', '2027-10-31T23:59:59.999Z'];
    await addEntriesAt(resident, ['2027-11-01T00:00Z', ...within.toReversed(), '2027-10-30T22:59:59.999Z']);
    const day = 'from=2027-10-31&to=2027-10-31';

    expect((await asJson(home.employee, resident, day)).entries.map(({ text }) => text)).toEqual(
        within.map((time) => `At ${time}`),
    );
    expect(pdfText(await asPdf(home.employee, resident, day))).toMatch(
        /Sunday,? 31 October 2027\n00:00 BST.*01:45 BST.*01:15 GMT.*23:59 GMT/s,
    );
});

test('names in any script print, and markup, wildcards and quotes stay plain text', async () => {
    const resident = await newResident('Ελένη Иванова-Żółć');
    const text = `<script>alert("x")</script> 100% a_b it's (half \\ open`;
    await writeEntry(home.employee, resident, { text });
    const printed = pdfText(await asPdf(home.employee, resident));
    expect(printed).toContain('Care diary: Ελένη Иванова-Żółć');
    expect(printed).toContain(text);
    expect(printed).not.toContain('U+');
});

test('a long diary comes whole, and one past the limit is refused', async () => {
    const resident = await newResident();
    await addEntriesAt(resident, Array(450).fill('2027-03-01T09:00Z'));
    const { entries } = await asJson(home.employee, resident);
    expect(new Set(entries.map(({ id }) => id)).size).toBe(450);
    expect(entries).toHaveLength(450);

    await server.transaction([
        ['alter table diary_entries disable trigger user'],
        [
            `insert into diary_entries (facility_id, resident_id, author_id, category, text)
            select $1, $2, $3, 'other', 'More' from generate_series(450, ${MAX_EXPORTED_ENTRIES})`,
            [home.id, resident.id, home.employee.id],
        ],
        ['alter table diary_entries enable trigger user'],
    ]);
    expect(await download(home.employee, resident, ALWAYS)).toMatchObject({
        status: 413,
        body: { code: 'export_too_large' },
    });
});
