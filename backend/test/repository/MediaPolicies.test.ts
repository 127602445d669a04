import { afterAll, beforeAll, expect, test } from 'vitest';
import { jpegFile } from '../support/MediaFiles';
import { addMember, createFacility, createHome, writeEntry } from '../support/TestHome';
import { runJob } from '../support/TestJobs';
import { startServer } from '../support/TestServer';
import { addPhoto, addVideo, filesOf, startUpload, upload } from '../support/TestUploads';

let server, home, members;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
    const residents = [home.resident];
    const { admin, employee, colleague, relative, otherRelative, residentLogin } = home;
    members = {
        admin,
        employee,
        colleague,
        relative,
        residentLogin,
        otherRelative,
        withoutHealthNotes: await addMember(server, admin, 'relative', { residents }),
        withoutConsent: await addMember(server, admin, 'relative', { residents, consent: false }),
        stranger: (await createFacility(server)).admin,
    };
    await server.sql(
        'insert into withheld_health_notes select facility_id, member_id, resident_id from resident_links where member_id = $1',
        [members.withoutHealthNotes.id],
    );
});
afterAll(() => server.stop());

const STAFF = ['admin', 'employee', 'colleague'];
const FAMILY = ['relative', 'residentLogin', 'withoutHealthNotes'];

async function whoSees(key, table = 'media', column = 'key') {
    const seeing = [];
    for (const [name, member] of Object.entries(members)) {
        const rows = await server.sqlAs(member, `select 1 from ${table} where ${column} = $1`, [key]);
        if (rows.length > 0) seeing.push(name);
    }
    return seeing;
}

const entryWithPhoto = async (fields, author = home.employee) =>
    writeEntry(author, home.resident, { photo_key: await upload(author), ...fields });

test('a diary photo is visible exactly where its entry or a version of it is', async () => {
    expect(await whoSees(await upload(home.employee))).toEqual(['employee']);
    expect(await whoSees((await entryWithPhoto()).photo_key)).toEqual([...STAFF, ...FAMILY]);
    expect(await whoSees((await entryWithPhoto({ staff_only: true })).photo_key)).toEqual(STAFF);
    expect(await whoSees((await entryWithPhoto({ category: 'health_note' })).photo_key)).toEqual([
        ...STAFF,
        'relative',
        'residentLogin',
    ]);

    const withdrawn = await entryWithPhoto();
    await home.employee.must.post(`/diary/${withdrawn.id}/withdraw`, { reason: 'Wrong photo' });
    expect(await whoSees(withdrawn.photo_key)).toEqual(STAFF);
});

test('a carer who is no longer staff loses the photos that they took', async () => {
    const carer = await addMember(server, home.admin, 'employee');
    const { photo_key } = await entryWithPhoto({}, carer);
    await server.sql(`update members set role = 'relative' where id = $1`, [carer.id]);
    expect(await server.sqlAs(carer, 'select 1 from media where key = $1', [photo_key])).toEqual([]);
});

test.each([
    ['photos', 'photo', addPhoto],
    ['video_messages', 'video', addVideo],
])('%s and their files follow the resident, the status and the hidden flag', async (table, purpose, add) => {
    const bothSee = async (key, expected) => {
        expect(await whoSees(key, table, 'media_key')).toEqual(expected);
        expect(await whoSees(key)).toEqual(expected);
    };
    const unfinished = await startUpload(home.relative, await jpegFile(), { purpose, resident_id: home.resident.id });
    await bothSee(unfinished.media_key, ['relative']);

    const { id, media_key } = await add(home.relative, home.resident);
    await bothSee(media_key, [...STAFF, ...FAMILY]);
    await server.sqlAs(home.admin, `update ${table} set hidden = true where id = $1`, [id]);
    await bothSee(media_key, ['admin']);
});

test('an avatar is visible where its member is, and its files go when it is replaced', async () => {
    const setAvatar = (member, key) =>
        server.sqlAs(member, 'update members set avatar_key = $1 where id = app.member_id()', [key]);
    const key = await upload(home.relative, { purpose: 'avatar' });
    await setAvatar(home.relative, key);
    expect(await whoSees(key)).toEqual([...STAFF, ...FAMILY]);
    await expect(setAvatar(home.employee, key)).rejects.toThrow('photo_not_ready');
    await expect(setAvatar(home.employee, await upload(home.employee))).rejects.toThrow('photo_not_ready');

    await setAvatar(home.relative, null);
    await runJob(server, 'remove-files');
    await expect.poll(() => filesOf(server, key)).toEqual([]);
});

test('not even its uploader can reopen a ready file, or insert one that is ready', async () => {
    const key = await upload(home.admin);
    await expect(
        server.sqlAs(home.admin, `update media set status = 'uploading' where key = $1`, [key]),
    ).rejects.toThrow('already_confirmed');
    await expect(
        server.sqlAs(home.admin, `insert into media (purpose, size, status) values ('diary', 1, 'ready')`),
    ).rejects.toThrow('permission denied');
});

test('deleting a member’s media rows takes their items and queues their files, but never a diary photo', async () => {
    const carer = await addMember(server, home.admin, 'employee');
    const { photo_key } = await entryWithPhoto({}, carer);
    const avatar = await upload(carer, { purpose: 'avatar' });
    await server.sql('update members set avatar_key = $1 where id = $2', [avatar, carer.id]);
    const items = [await addPhoto(carer, home.resident), await addVideo(carer, home.resident)];
    const keys = [avatar, ...items.map((item) => item.media_key)];

    await expect(server.sql('delete from media where uploader_id = $1', [carer.id])).rejects.toThrow('foreign key');
    const queued = await server.transaction([
        [`delete from media where uploader_id = $1 and not (purpose = 'diary' and attached)`, [carer.id]],
        ['select key from media_removals'],
    ]);
    expect(queued.map((row) => row.key)).toEqual(expect.arrayContaining(keys));
    expect(await whoSees(keys[1], 'photos', 'media_key')).toEqual([]);
    expect(await whoSees(keys[2], 'video_messages', 'media_key')).toEqual([]);

    await runJob(server, 'remove-files');
    await expect.poll(() => keys.flatMap((key) => filesOf(server, key))).toEqual([]);
    expect(filesOf(server, photo_key)).toHaveLength(2);
});
