import { queuedReport } from '@carehome/contract/reports';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ageEntry, createHome, writeEntry } from '../support/TestHome';
import { report, writeComment, writePost } from '../support/TestPosts';
import { startServer } from '../support/TestServer';
import { addPhoto, addVideo, filesOf } from '../support/TestUploads';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const anEntry = (fields) => writeEntry(home.employee, home.resident, fields);
const decide = ({ id }, outcome, reason) => home.admin.patch(`/reports/${id}`, { outcome, reason });
const queuedOn = async (item) =>
    (await home.admin.must.get('/reports?limit=200')).items.filter((queued) => queued.target_id === item.id);

const ofResident = { author_name: 'Cara Carer', resident_name: 'Edith Example' };
const kinds = [
    {
        name: 'a comment on an entry',
        type: 'comment',
        reader: 'relative',
        make: async () => writeComment(home.employee, await anEntry(), 'Rude'),
        list: (item) => `/diary/${item.target_id}/comments`,
        shows: { ...ofResident, text: 'Rude', page_type: 'diary' },
        onlyHidden: true,
        event: 'resident.changed',
    },
    {
        name: 'a comment on a post',
        type: 'comment',
        reader: 'colleague',
        make: async () => writeComment(home.employee, await writePost(home.employee), 'Rude'),
        list: (item) => `/posts/${item.target_id}/comments`,
        shows: { resident_name: null, text: 'Rude', page_type: 'post' },
        event: 'intranet.changed',
    },
    {
        name: 'a photo',
        type: 'photo',
        reader: 'residentLogin',
        make: () => addPhoto(home.employee, home.resident, { caption: 'Asleep' }),
        list: () => `/residents/${home.resident.id}/photos`,
        shows: { ...ofResident, text: 'Asleep', media_key: expect.any(String) },
        event: 'resident.changed',
    },
    {
        name: 'a video',
        type: 'video',
        reader: 'relative',
        make: () => addVideo(home.employee, home.resident),
        list: () => `/residents/${home.resident.id}/messages`,
        shows: { ...ofResident, media_key: expect.any(String) },
        event: 'resident.changed',
    },
    {
        name: 'a post',
        type: 'post',
        reader: 'colleague',
        make: () => writePost(home.employee),
        list: () => '/posts',
        shows: { title: 'Fire drill', text: 'On Friday at ten.', page_type: 'post' },
        event: 'intranet.changed',
    },
];

describe.each(kinds)('$name', ({ type, reader, make, list, shows, onlyHidden, event }) => {
    const listedFor = async (member, item) =>
        (await member.must.get(list(item))).items.find(({ id }) => id === item.id);

    test('is queued, stays visible, and is left alone by a dismissal', async () => {
        const item = await make();
        const made = await report(home[reader], type, item);
        const [queued] = await queuedOn(item);
        expect(queuedReport.parse(queued)).toMatchObject({ reporter_name: home[reader].name, item: shows });
        expect(await listedFor(home[reader], item)).toBeDefined();

        expect((await decide(made, 'dismissed')).body).toMatchObject({ state: 'resolved', outcome: 'dismissed' });
        expect(await queuedOn(item)).toEqual([]);
        expect(await listedFor(home[reader], item)).toBeDefined();
    });

    test('once hidden, is left to admins, and open screens are told', async () => {
        const item = await make();
        const socket = await home[reader].openSocket();
        await decide(await report(home[reader], type, item), 'hidden');
        await socket.heard({ type: event });
        socket.close();

        expect(await listedFor(home[reader], item)).toBeUndefined();
        expect(await listedFor(home.employee, item)).toBeUndefined();
        expect(await listedFor(home.admin, item)).toMatchObject({ hidden: true });
        await expect(report(home[reader], type, item)).rejects.toThrow('404');
    });

    test(
        onlyHidden ? 'is hidden where it would be deleted' : 'once deleted, is gone for everyone, with its files',
        async () => {
            const item = await make();
            const socket = await home[reader].openSocket();
            const made = await report(home[reader], type, item);
            for (const { body } of [await decide(made, 'deleted'), await decide(made, 'deleted')])
                expect(body.outcome).toBe(onlyHidden ? 'hidden' : 'deleted');
            await socket.heard({ type: event });
            socket.close();

            expect(await listedFor(home.admin, item)).toEqual(onlyHidden && { ...item, hidden: true });
            if (item.media_key) expect(filesOf(server, item.media_key)).toEqual([]);
        },
    );

    test('cannot be reported by a member who does not see it', async () => {
        await expect(report(home.otherRelative, type, await make())).rejects.toThrow('404');
    });
});

describe('a diary entry', () => {
    test('is hidden by making it staff-only, with a reason in its history, also after 24 hours', async () => {
        const entry = await anEntry();
        await ageEntry(server, entry, '30 hours');
        const made = await report(home.relative, 'diary', entry);

        expect((await decide(made, 'hidden')).body.code).toBe('reason_required');
        expect(await queuedOn(entry)).toMatchObject([{ item: { ...ofResident, text: 'Ate well.', hidden: false } }]);

        expect((await decide(made, 'hidden', 'Names another resident')).status).toBe(200);
        expect((await home.relative.get(`/diary/${entry.id}`)).status).toBe(404);
        expect((await home.employee.must.get(`/diary/${entry.id}/versions`)).items.at(-1)).toMatchObject({
            staff_only: true,
            reason: 'Names another resident',
            changed_by: home.admin.id,
        });
    });

    test('is deleted by withdrawing it', async () => {
        const entry = await anEntry();
        await decide(await report(home.relative, 'diary', entry), 'deleted', 'Untrue');
        expect(await home.relative.must.get(`/diary/${entry.id}`)).toMatchObject({ text: null, withdrawn_text: null });
        expect(await home.employee.must.get(`/diary/${entry.id}`)).toMatchObject({ withdrawn_text: 'Ate well.' });
    });

    test('of an archived resident is refused, and its report stays open', async () => {
        const resident = await home.admin.must.post('/residents', { name: 'Former Resident' });
        const entry = await writeEntry(home.employee, resident);
        const made = await report(home.colleague, 'diary', entry);
        await home.admin.must.patch(`/residents/${resident.id}`, { archived: true });

        expect((await decide(made, 'deleted', 'Untrue')).body.code).toBe('resident_archived');
        expect(await queuedOn(entry)).toHaveLength(1);
    });

    test('that is staff-only cannot be reported by family, nor as another kind', async () => {
        const entry = await anEntry({ staff_only: true });
        await expect(report(home.relative, 'diary', entry)).rejects.toThrow('404');
        await expect(report(home.colleague, 'post', entry)).rejects.toThrow('404');
    });
});

test('one decision resolves every report on the item; it can be repeated but not changed', async () => {
    const post = await writePost(home.employee);
    const [first, second] = [await report(home.colleague, 'post', post), await report(home.admin, 'post', post)];
    await decide(first, 'dismissed');
    expect(await queuedOn(post)).toEqual([]);

    const later = await report(home.colleague, 'post', post);
    expect((await decide(first, 'dismissed')).status).toBe(200);
    expect((await decide(second, 'deleted')).body.code).toBe('report_resolved');
    expect(await queuedOn(post)).toMatchObject([{ id: later.id }]);
});

test('of two different decisions at once, one holds', async () => {
    const post = await writePost(home.employee);
    const made = await report(home.colleague, 'post', post);
    const [dismissal, deletion] = await Promise.all([decide(made, 'dismissed'), decide(made, 'deleted')]);
    expect([dismissal.status, deletion.status].sort()).toEqual([200, 409]);
    expect((await home.admin.get(`/posts/${post.id}`)).status).toBe(deletion.status === 200 ? 404 : 200);
});

test('a report outlives its item, and can still be resolved', async () => {
    const photo = await addPhoto(home.relative, home.resident);
    const made = await report(home.employee, 'photo', photo);
    await home.relative.must.delete(`/photos/${photo.id}`);
    expect(await queuedOn(photo)).toMatchObject([{ item: null }]);
    expect((await decide(made, 'deleted')).status).toBe(200);
});

test('a retried report is filed once, and the item’s author hears nothing of it', async () => {
    const [admin, author] = await Promise.all([home.admin.openSocket(), home.employee.openSocket()]);
    const entry = await anEntry();
    const body = { client_id: 'once', target_type: 'diary', target_id: entry.id, reason: 'Unkind' };
    const { id } = await home.relative.must.post('/reports', body);
    await home.relative.must.post('/reports', body);
    expect(await queuedOn(entry)).toHaveLength(1);

    await admin.heard({ type: 'report.changed', id });
    await author.heard({ id: (await anEntry()).id });
    expect(author.ofType('report.changed')).toEqual([]);
});
