import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { jpegFile } from '../support/MediaFiles';
import { addCall, inMinutes } from '../support/TestCalls';
import {
    addMember,
    createFacility,
    createHome,
    inviteMember,
    newAddress,
    requestCode,
    writeEntry,
} from '../support/TestHome';
import { holdJobs, runJob } from '../support/TestJobs';
import { report, writeComment, writePost } from '../support/TestPosts';
import { actingAs, startServer } from '../support/TestServer';
import { addPhoto, addVideo, filesOf, startUpload, upload } from '../support/TestUploads';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const ask = (member, body = {}) => member.must.post('/deletion-requests', body);
const decide = (request, body, admin = home.admin) => admin.patch(`/deletion-requests/${request.id}`, body);
const addRelative = (name, options?) =>
    inviteMember(server, home.admin, 'relative', { name, residents: [home.resident], ...options });

/** The tables, mail files and media files in which any of these can be found. */
async function placesOf(traces) {
    const holds = (text) => traces.some((trace) => text.toLowerCase().includes(trace.toLowerCase()));
    const places = [];
    for (const { tablename } of await server.sql(`select tablename from pg_tables where schemaname = 'public'`)) {
        const rows = await server.sql(`select t::text as text from ${tablename} t`);
        if (rows.some(({ text }) => holds(text))) places.push(tablename);
    }
    for (const folder of ['mail', 'media']) {
        const entries = readdirSync(join(server.dataDir, folder), { recursive: true, withFileTypes: true });
        const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
        if (paths.some((path) => holds(path + readFileSync(path, 'latin1')))) places.push(`${folder}/`);
    }
    return places.sort();
}

/** A member who has left their name, two addresses and files wherever they can. */
async function busyMember(role, name) {
    const member = await inviteMember(server, home.admin, role, {
        name,
        residents: role === 'relative' ? [home.resident] : [],
    });
    const email = newAddress();
    await home.admin.must.put(`/members/${member.id}/email`, { email });
    await requestCode(server, email);
    await member.must.patch('/me/notifications', { diary_entry: false });

    const entry = await writeEntry(home.employee, home.resident);
    await writeComment(member, entry, `Love, ${name}`);
    await report(member, 'diary', entry, `${name} objects`);
    const photo = await addPhoto(member, home.resident, { caption: `${name} in the garden` });
    await report(home.employee, 'photo', photo, `${name} should not post this`);
    const video = await addVideo(member, home.resident);
    const avatar = await upload(member, { purpose: 'avatar' });
    await member.must.patch('/me', { avatar_key: avatar });
    const bytes = await jpegFile();
    const unfinished = await startUpload(member, bytes, { purpose: 'photo', resident_id: home.resident.id });
    await member.must.put(unfinished.upload_url, bytes);
    await decide(await ask(member), { state: 'rejected', reason: `Dear ${name}, please call us first.` });

    const traces = [name, member.email, email, photo.media_key, video.media_key, avatar, unfinished.media_key];
    return { member, entry, traces };
}

test('a request is due in a month, is made once, and may be made again after a rejection with a reason', async () => {
    const member = await addRelative('Rita Rejected');
    const [request, twin] = await Promise.all([ask(member), ask(member)]);
    expect(twin.id).toBe(request.id);
    await server.sql(`update deletion_requests set requested_at = '2027-01-31T10:00Z' where id = $1`, [request.id]);
    expect((await home.admin.must.get('/deletion-requests')).items).toMatchObject([
        { member_name: 'Rita Rejected', member_email: member.email, due_at: '2027-02-28T10:00:00+00:00' },
    ]);
    await server.sql(`update deletion_requests set requested_at = '2020-01-01' where id = $1`, [request.id]);

    expect((await decide(request, { state: 'rejected', reason: '  ' })).body.fields).toHaveProperty('reason');
    expect((await decide(request, { state: 'rejected', reason: 'An inquiry is open.' })).status).toBe(200);
    expect((await decide(request, { state: 'rejected', reason: 'A retry.' })).status).toBe(200);
    expect((await decide(request, { state: 'done' })).body.code).toBe('deletion_handled');
    expect((await home.admin.must.get('/deletion-requests')).items).toEqual([]);

    await ask(member);
    expect((await member.must.get('/me/deletion-requests')).items).toMatchObject([
        { state: 'pending' },
        { state: 'rejected', reason: 'An inquiry is open.', handled_by: home.admin.id },
    ]);
});

test('erasing a relative leaves their name, addresses and files nowhere, and tells every open app', async () => {
    const { member, entry, traces } = await busyMember('relative', 'Zelda Quillfeather');
    const own = await addCall(member, home.resident, [home.relative], { starts_at: inMinutes(60) });
    const invited = await addCall(home.relative, home.resident, [member], { starts_at: inMinutes(60) });
    const kept = await addPhoto(home.relative, home.resident);
    const [theirs, bystander] = await Promise.all([member.openSocket(), home.otherRelative.openSocket()]);
    const request = await ask(member);
    expect(await placesOf(traces)).toEqual(
        expect.arrayContaining(['mail/', 'media/', 'comments', 'deletion_requests', 'reports', 'sign_in_codes']),
    );
    expect(await home.admin.must.get(`/deletion-requests/${request.id}/preview`)).toMatchObject({
        photos: 1,
        videos: 1,
        comments: 1,
        calls: 1,
        diary_entries: 0,
        last_admin: false,
    });

    const { body } = await decide(request, { state: 'done', reason: 'Goodbye, Zelda Quillfeather' });
    expect(body).toMatchObject({ state: 'done', member_name: 'Deleted user', member_email: null });
    expect(await placesOf(traces)).toEqual([]);

    expect((await member.get('/me')).status).toBe(401);
    expect(await theirs.closed()).toBe(4003);
    await bystander.heard({ type: 'resident.changed', resident_id: null });
    expect((await home.relative.must.get(`/diary/${entry.id}/comments`)).items).toMatchObject([
        { author_name: 'Deleted user', text: null },
    ]);
    expect((await home.relative.must.get(`/residents/${home.resident.id}/photos`)).items).toMatchObject([
        { id: kept.id },
    ]);
    expect(filesOf(server, kept.media_key)).toHaveLength(2);
    expect((await home.relative.must.get(`/calls/${own.id}`)).state).toBe('cancelled');
    expect((await home.relative.must.get(`/calls/${invited.id}`)).invitee_ids).toEqual([]);
    expect((await home.admin.must.get(`/members/${member.id}`)).links).toEqual([]);
    expect((await home.admin.post(`/members/${member.id}/restore`)).body.code).toBe('cannot_restore');
    expect((await home.admin.must.get('/audit-log')).items[0]).toMatchObject({ action: 'member_erased' });
    expect((await decide(request, { state: 'done' })).status).toBe(200);
    bystander.close();
});

test('a carer’s entries and her comments on entries stay as written, with their photos and under the name "Deleted user"', async () => {
    const { member, traces } = await busyMember('employee', 'Osric Thistlewood');
    const [shown, unused] = [await upload(member), await upload(member)];
    const entry = await writeEntry(member, home.resident, { text: 'Walked with Osric Thistlewood.', photo_key: shown });
    await writePost(member, { title: 'A farewell from Osric Thistlewood' });
    const request = await ask(member);
    expect(await home.admin.must.get(`/deletion-requests/${request.id}/preview`)).toMatchObject({
        diary_entries: 1,
        posts: 1,
    });

    await decide(request, { state: 'done' });
    expect(await placesOf([...traces, unused])).toEqual(['comments', 'diary_entries']);
    expect(await home.relative.must.get(`/diary/${entry.id}`)).toMatchObject({
        author_name: 'Deleted user',
        text: entry.text,
        photo_key: shown,
        version: 1,
    });
    expect(filesOf(server, shown)).toHaveLength(2);
});

test('a member can ask before consent, and an admin can ask only for one who was removed', async () => {
    const unconsented = await addRelative('Ulrich Undecided', { consent: false });
    expect((await decide(await ask(unconsented), { state: 'done' })).status).toBe(200);

    const removed = await addRelative('Rufus Removed');
    const forRemoved = { member_id: removed.id };
    expect((await home.admin.post('/deletion-requests', forRemoved)).status).toBe(403);
    await home.admin.must.delete(`/members/${removed.id}`);
    expect((await home.employee.post('/deletion-requests', forRemoved)).status).toBe(403);
    await home.admin.must.post('/invites', { email: removed.email, role: 'employee', same_person: true });
    await decide(await ask(home.admin, forRemoved), { state: 'done' });

    expect(await placesOf(['Ulrich Undecided', unconsented.email, 'Rufus Removed', removed.email])).toEqual([]);
    expect((await home.admin.post('/deletion-requests', forRemoved)).status).toBe(404);
    expect((await home.admin.post('/invites', { email: removed.email, role: 'employee' })).status).toBe(201);
});

test('the last admin cannot be erased, and nothing of theirs goes; with a second admin they can erase themselves', async () => {
    const { admin } = await createFacility(server);
    const post = await writePost(admin);
    const request = await ask(admin);
    expect((await admin.must.get(`/deletion-requests/${request.id}/preview`)).last_admin).toBe(true);
    expect((await decide(request, { state: 'done' }, admin)).body.code).toBe('last_admin');
    expect((await admin.must.get(`/posts/${post.id}`)).author_name).toBe('Ada Admin');

    await addMember(server, admin, 'admin');
    expect((await decide(request, { state: 'done' }, admin)).body).toMatchObject({ member_name: 'Deleted user' });
    expect((await admin.get('/me')).status).toBe(401);
});

test('files that cannot be removed at first are tried again', async () => {
    const member = await addRelative('Hugo Heldup');
    const { media_key } = await addPhoto(member, home.resident);
    await holdJobs(server);
    // A folder in a file's place cannot be unlinked, even by root.
    const mailFolder = join(server.dataDir, 'mail');
    const mail = readdirSync(mailFolder)
        .map((name) => join(mailFolder, name))
        .find((path) => readFileSync(path, 'utf8').includes(member.email));
    const blocked = [mail, filesOf(server, media_key)[0]];
    for (const path of blocked) {
        renameSync(path, `${server.dataDir}/held`);
        mkdirSync(path);
        renameSync(`${server.dataDir}/held`, join(path, 'held'));
    }

    expect((await decide(await ask(member), { state: 'done' })).status).toBe(200);
    const traces = [member.email, media_key];
    expect(await placesOf(traces)).toEqual(['mail/', 'mail_removals', 'media/', 'media_removals']);

    for (const path of blocked) {
        renameSync(join(path, 'held'), `${server.dataDir}/held`);
        rmSync(path, { recursive: true });
        renameSync(`${server.dataDir}/held`, path);
    }
    await Promise.all([runJob(server, 'remove-files'), runJob(server, 'remove-mail')]);
    await expect.poll(() => placesOf(traces)).toEqual([]);
});

test('a server killed between the erasure’s commit and the removal of its files finishes when it starts again', async () => {
    const { member, traces } = await busyMember('relative', 'Kasimir Halfway');
    const request = await ask(member);
    // The same statement as the route's, with the jobs held back, leaves what a kill at that moment would.
    await holdJobs(server);
    await server.transaction([
        actingAs(home.admin),
        [`update deletion_requests set state = 'done' where id = $1`, [request.id]],
    ]);
    expect(await placesOf(traces)).toEqual(['mail/', 'mail_removals', 'media/', 'media_removals']);
    await server.kill();

    await server.restart();
    await server.sql('update job_runs set due_at = now()');
    await expect.poll(() => placesOf(traces)).toEqual([]);
});
