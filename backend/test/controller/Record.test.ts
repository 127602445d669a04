import { truncateSync, writeFileSync } from 'node:fs';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MediaStore } from '../../src/service/media/MediaStore';
import { pdfText } from '../support/PdfText';
import { refusal } from '../support/TestClient';
import { addMember, ageEntry, createHome, inviteMember, writeEntry } from '../support/TestHome';
import { writeComment, writePost } from '../support/TestPosts';
import { startServer } from '../support/TestServer';
import { upload } from '../support/TestUploads';

let server, home;
beforeAll(async () => {
    server = await startServer();
});
beforeEach(async () => {
    home = await createHome(server, { timeZone: 'UTC' });
});
afterAll(() => server.stop());

const HOUR = 3_600_000;
const ALWAYS = 'from=2000-01-01&to=2100-01-01';
const write = (fields?) => writeEntry(home.employee, home.resident, fields);
const refile = (entry, resident) =>
    home.employee.must.post(`/diary/${entry.id}/refile`, { resident_id: resident.id, reason: 'Wrong door' });
const historyOf = async ({ id }, query = '') => (await home.colleague.must.get(`/diary/${id}/versions?${query}`)).items;
const commentsOf = async (member, { id }) => (await member.must.get(`/diary/${id}/comments`)).items;
const download = (member, query, resident = home.resident) =>
    member.get(`/residents/${resident.id}/diary/export?${query}`);
const asJson = async (member, query = ALWAYS, resident?) =>
    (await download(member, `${query}&format=json`, resident)).body;
const asText = async (member, query = ALWAYS, resident?) =>
    pdfText((await download(member, query, resident)).body).replaceAll('\n', '');

describe('refiling', () => {
    test('carries the whole history to the copy, names the other resident and links the two', async () => {
        const entry = await write({ text: 'Ate all.' });
        await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, text: 'Ate half.' });
        const copy = await refile(entry, home.otherResident);

        const before = [
            { step: 1, change: 'written', text: 'Ate all.' },
            { step: 2, change: 'edited', text: 'Ate half.' },
        ];
        const move = (direction, entry_id, resident_name, room) => ({
            step: 3,
            change: 'refiled',
            text: 'Ate half.',
            reason: 'Wrong door',
            moved: { direction, entry_id, resident_name, room },
        });
        expect(await historyOf(entry)).toMatchObject([...before, move('to', copy.id, 'Samuel Sample', '7')]);
        expect(await historyOf(copy)).toMatchObject([...before, move('from', entry.id, 'Edith Example', '4')]);
        expect(await home.colleague.must.get(`/diary/${entry.id}`)).toMatchObject({ refiled_to: copy.id });
        expect(copy).toMatchObject({ refiled_from: entry.id, version: 1 });

        expect(await asText(home.admin, ALWAYS, home.otherResident)).toMatch(
            /Version 1, written.*Ate all.*Version 2, edited.*Version 3, moved from the diary of Edith Example/,
        );
        expect(await asText(home.admin)).toContain('moved to the diary of Samuel Sample (room 7)');
    });

    test('tells neither family of the other', async () => {
        const entry = await write();
        const copy = await refile(entry, home.otherResident);
        expect(JSON.stringify(await asJson(home.relative))).not.toMatch(new RegExp(`Samuel|${copy.id}`));
        expect(JSON.stringify(await asJson(home.otherRelative, ALWAYS, home.otherResident))).not.toMatch(
            new RegExp(`Edith|${entry.id}`),
        );
    });

    test('there and back keeps every step, page by page', async () => {
        const copy = await refile(await write(), home.otherResident);
        await home.employee.must.patch(`/diary/${copy.id}`, { version: 1, text: 'Changed' });
        const back = await refile(copy, home.resident);
        const first = await home.colleague.must.get(`/diary/${back.id}/versions?limit=2`);
        const steps = [...first.items, ...(await historyOf(back, `cursor=${first.next_cursor}`))];
        expect(steps.map(({ step, change, moved }) => [step, change, moved?.resident_name])).toEqual([
            [1, 'written', undefined],
            [2, 'refiled', 'Edith Example'],
            [3, 'edited', undefined],
            [4, 'refiled', 'Samuel Sample'],
        ]);
    });
});

describe('when it happened', () => {
    test('is corrected as a version, once, which also makes it certain', async () => {
        const entry = await write({ occurred_at: 'unknown' });
        const time = new Date(Date.parse(entry.created_at) - 3 * HOUR).toISOString();
        const correct = (occurred_at) => home.employee.must.patch(`/diary/${entry.id}`, { version: 1, occurred_at });

        const corrected = await correct(time);
        expect(corrected).toMatchObject({ version: 2, time_uncertain: false, editable_until: entry.editable_until });
        expect(await correct(` ${time.slice(0, -1).replace('T', ' ')}`)).toEqual(corrected);
        expect((await historyOf(entry)).map(({ occurred_at }) => Date.parse(occurred_at))).toEqual([
            Date.parse(entry.occurred_at),
            Date.parse(time),
        ]);
        expect(await asText(home.admin)).toMatch(/Version 1.*Happened.*Version 2.*Happened/);
    });

    test('cannot be put after the receipt, or be unreadable', async () => {
        const entry = await write();
        const correct = (occurred_at) => home.employee.patch(`/diary/${entry.id}`, { version: 1, occurred_at });
        for (const time of [new Date(Date.now() + HOUR), new Date(0)])
            expect(await correct(time)).toMatchObject(refusal(400, 'time_impossible'));
        expect((await correct('teatime')).body.fields).toHaveProperty('occurred_at');
    });
});

describe('comments', () => {
    test('that staff wrote on an entry survive their erasure; those as a relative or on a post do not', async () => {
        const [entry, post, member] = [await write(), await writePost(home.admin), home.relative];
        await writeComment(member, entry, 'As a son');
        await home.admin.must.patch(`/members/${member.id}`, { role: 'employee' });
        await writeComment(member, entry, 'As a carer');
        await writeComment(member, post, 'On the intranet');
        const request = await member.must.post('/deletion-requests', {});
        expect(await home.admin.must.get(`/deletion-requests/${request.id}/preview`)).toMatchObject({
            comments: 2,
            diary_comments: 1,
        });
        await home.admin.must.patch(`/deletion-requests/${request.id}`, { state: 'done' });

        expect(await commentsOf(home.residentLogin, entry)).toMatchObject([
            { text: null },
            { text: 'As a carer', author_name: 'Deleted user' },
        ]);
        expect((await home.admin.must.get(`/posts/${post.id}/comments`)).items).toMatchObject([{ text: null }]);
    });

    test('on an entry are hidden, never deleted, by an admin', async () => {
        const entry = await write();
        await home.admin.must.delete(`/comments/${(await writeComment(home.relative, entry, 'Rude')).id}`);
        expect(await commentsOf(home.admin, entry)).toMatchObject([{ text: 'Rude', hidden: true }]);
        expect(await commentsOf(home.relative, entry)).toEqual([]);
    });

    test('can be taken back by the relative who wrote them, also twice, and open screens are told', async () => {
        const entry = await write();
        const [own, carers] = [
            await writeComment(home.relative, entry, 'Oops'),
            await writeComment(home.employee, entry, 'Noted'),
        ];
        const socket = await home.colleague.openSocket();
        for (let tap = 0; tap < 2; tap++) await home.relative.must.delete(`/comments/${own.id}`);
        await socket.heard({ type: 'resident.changed', resident_id: home.resident.id });
        socket.close();

        for (const member of [home.relative, home.employee])
            expect((await member.delete(`/comments/${carers.id}`)).status).toBe(403);
        expect(await commentsOf(home.admin, entry)).toMatchObject([{ text: null }, { text: 'Noted' }]);
    });
});

describe('an export', () => {
    test('of a period also lists the older entries that changed in it', async () => {
        const [edited, withdrawn, commented, hidden, untouched] = await Promise.all(
            ['Edited', 'Withdrawn', 'Commented', 'Hidden', 'Untouched'].map((text) => write({ text })),
        );
        for (const entry of [edited, withdrawn, commented, hidden, untouched]) await ageEntry(server, entry, '10 days');
        await home.admin.must.patch(`/diary/${edited.id}`, { version: 1, text: 'Put right', reason: 'Complaint' });
        await home.admin.must.patch(`/diary/${hidden.id}`, { version: 1, staff_only: true, reason: 'Private' });
        await home.admin.must.post(`/diary/${withdrawn.id}/withdraw`, { reason: 'Untrue' });
        await writeComment(home.relative, commented);
        const day = (offset) => new Date(Date.now() + offset * 24 * HOUR).toISOString().slice(0, 10);
        const lately = `from=${day(-1)}&to=${day(1)}`;
        const earlierFor = async (member, days = lately) =>
            (await asJson(member, days)).earlier_entries.map(({ id }) => id);

        expect(await earlierFor(home.employee)).toEqual([edited.id, withdrawn.id, commented.id, hidden.id]);
        expect(await earlierFor(home.relative)).toEqual([edited.id, withdrawn.id, commented.id]);
        expect(await earlierFor(home.employee, `from=${day(-5)}&to=${day(-4)}`)).toEqual([]);
        expect(await asText(home.employee, lately)).toMatch(
            /Earlier entries.*Put right.*Complaint.*0 entries in these days, and 4 entries from before/,
        );
    });

    test('by an admin for one relative is exactly that relative’s own', async () => {
        const { admin, relative, resident } = home;
        await admin.must.patch(`/members/${relative.id}`, {
            links: [{ resident_id: resident.id, health_notes: false }],
        });
        await write({ category: 'health_note', text: 'Secret' });
        const entry = await write({ staff_only: true, text: 'Secret' });
        await writeComment(home.colleague, entry, 'Secret');
        await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, staff_only: false, text: 'Open' });
        await refile(await write({ text: 'Secret' }), home.otherResident);
        const forRelative = `${ALWAYS}&as_member=${relative.id}`;

        const file = await asJson(admin, forRelative);
        expect(file).toMatchObject({ exported_by: { id: admin.id }, exported_for: { name: 'Robin Example' } });
        expect(file.entries).toEqual((await asJson(relative)).entries);
        const printed = await asText(admin, forRelative);
        expect(printed).toMatch(/shared with Robin Example.*Open/);
        expect(printed).not.toContain('Secret');
        expect((await admin.must.get('/audit-log')).items[0]).toMatchObject({
            action: 'diary_exported',
            actor_id: admin.id,
            member_id: relative.id,
        });

        expect((await download(home.employee, forRelative)).status).toBe(403);
        for (const { id } of [home.otherRelative, home.employee])
            expect(await download(admin, `${ALWAYS}&as_member=${id}`)).toMatchObject(refusal(409, 'not_a_reader'));
    });

    test('loses only the photos that cannot be read', async () => {
        const keys = [await upload(home.employee), await upload(home.employee), await upload(home.employee)];
        for (const photo_key of keys) await write({ photo_key });
        const thumbnail = (key) => new MediaStore(`${server.dataDir}/media`).pathOf(key, 'thumbnail');
        writeFileSync(thumbnail(keys[0]), 'No picture');
        truncateSync(thumbnail(keys[1]), 12);

        const { status, body } = await download(home.relative, ALWAYS);
        expect(status).toBe(200);
        expect(pdfText(body).match(/or damaged/g)).toHaveLength(2);
        expect(body.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(1);
    });
});

describe('the log', () => {
    const logged = async (query = '') => (await home.admin.must.get(`/audit-log?${query}`)).items;

    test('has refiles, and withdrawals by admins', async () => {
        const [own, others, wrong] = [await write(), await write(), await write()];
        await home.employee.must.post(`/diary/${own.id}/withdraw`, { reason: 'Mistake' });
        for (let tap = 0; tap < 2; tap++)
            await home.admin.must.post(`/diary/${others.id}/withdraw`, { reason: 'Mistake' });
        await refile(wrong, home.otherResident);

        const about = { member_id: home.employee.id, resident_name: 'Edith Example' };
        expect((await logged()).filter(({ action }) => action.startsWith('entry_'))).toMatchObject([
            {
                ...about,
                action: 'entry_refiled',
                actor_id: home.employee.id,
                details: { entry_id: wrong.id, resident_names: ['Samuel Sample'] },
            },
            { ...about, action: 'entry_withdrawn', actor_id: home.admin.id, details: { entry_id: others.id } },
        ]);
    });

    test('says who sent each invite, and drops the address once there is a member to name', async () => {
        const invite = {
            email: 'waiting@example.org',
            role: 'relative',
            resident_ids: [home.resident.id],
            client_id: 'once',
        };
        await home.admin.must.post('/invites', invite);
        const { id } = await home.admin.must.post('/invites', invite);
        const deputy = await addMember(server, home.admin, 'admin', { name: 'Dee Deputy' });
        await deputy.must.post(`/invites/${id}/resend`);
        const joined = await inviteMember(server, deputy, 'employee');

        const invites = (await logged()).filter(({ action }) => action === 'invite_sent');
        expect(invites.map(({ actor_name, member_id, details }) => [actor_name, member_id, details.email])).toEqual([
            ['Dee Deputy', joined.id, undefined],
            ['Dee Deputy', null, invite.email],
            ['Ada Admin', null, invite.email],
        ]);
    });

    test('is filtered by person and by resident', async () => {
        await refile(await write(), home.otherResident);
        await download(home.relative, ALWAYS);
        await home.relative.must.patch('/me', { display_name: 'Rob' });
        const actions = async (query) => (await logged(query)).map(({ action }) => action);

        expect(await actions(`member_id=${home.relative.id}`)).toEqual([
            'name_changed',
            'diary_exported',
            'link_added',
        ]);
        expect(await actions(`resident_id=${home.otherResident.id}`)).toEqual(['entry_refiled', 'link_added']);
        expect(await actions(`member_id=${home.employee.id}&resident_id=${home.resident.id}`)).toEqual([
            'entry_refiled',
        ]);
    });
});
