import { galleryPhoto } from '@carehome/contract/gallery';
import { videoMessage } from '@carehome/contract/messages';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { jpegFile, videoFile } from '../support/MediaFiles';
import { refusal, send } from '../support/TestClient';
import { addMember, createFacility, createHome } from '../support/TestHome';
import { startServer } from '../support/TestServer';
import { addPhoto, addVideo, filesOf, startUpload, tryUpload, upload } from '../support/TestUploads';

let server, home, stranger;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
    stranger = (await createFacility(server)).admin;
});
afterAll(() => server.stop());

const fetchLink = (url, headers?) => send(server, 'GET', url, { headers });

describe.each([
    { list: 'photos', purpose: 'photo', add: addPhoto, file: jpegFile, schema: galleryPhoto, event: 'photo.created' },
    {
        list: 'messages',
        purpose: 'video',
        add: addVideo,
        file: videoFile,
        schema: videoMessage,
        event: 'message.created',
    },
])('$list', ({ list, purpose, add, file, schema, event }) => {
    const itemsOf = async (member, resident = home.resident, query = '') =>
        member.must.get(`/residents/${resident.id}/${list}?${query}`);
    const findIn = async (member, key) => (await itemsOf(member)).items.find((item) => item.media_key === key);

    test('others see an item, and hear of it, only once it is ready', async () => {
        const sockets = await Promise.all(
            [home.residentLogin, home.otherRelative].map((member) => member.openSocket()),
        );
        const bytes = await file();
        const fields = { purpose, resident_id: home.resident.id, client_id: `slow ${purpose}` };
        const { media_key: key, upload_url } = await startUpload(home.relative, bytes, fields);
        expect(await findIn(home.relative, key)).toMatchObject({ status: 'uploading', url: null });

        await home.relative.put(upload_url, bytes.subarray(1));
        expect(await findIn(home.relative, key)).toMatchObject({ status: 'failed', url: null });
        expect(await findIn(home.admin, key)).toBeUndefined();

        const overtaking = await add(home.employee, home.resident);
        await upload(home.relative, fields, bytes);
        const [item, second] = (await itemsOf(home.residentLogin)).items;
        expect(schema.parse(item)).toMatchObject({ media_key: key, status: 'ready' });
        expect(second.id).toBe(overtaking.id);
        expect((await fetchLink(item.url)).status).toBe(200);

        const theirs = await add(home.employee, home.otherResident);
        await Promise.all([sockets[0].heard({ type: event, id: item.id }), sockets[1].heard({ type: event })]);
        expect(sockets.map((socket) => socket.ofType(event).map(({ id }) => id))).toEqual([
            [overtaking.id, item.id],
            [theirs.id],
        ]);
        sockets.forEach((socket) => socket.close());
    });

    test('to another family and another home, nothing of it exists', async () => {
        const { id, media_key } = await add(home.relative, home.resident);
        for (const outsider of [home.otherRelative, stranger]) {
            const answers = await Promise.all([
                outsider.get(`/residents/${home.resident.id}/${list}`),
                outsider.get(`/${list}/${id}`),
                outsider.patch(`/${list}/${id}`, { hidden: true }),
                outsider.delete(`/${list}/${id}`),
                outsider.get(`/media/${media_key}/links`),
            ]);
            expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(404));
        }
    });

    test('its sender or an admin deletes it, and its files go at once', async () => {
        for (const deleter of [home.relative, home.admin]) {
            const { id, media_key, url } = await add(home.relative, home.resident);
            for (const other of [home.employee, home.residentLogin]) {
                expect(await other.delete(`/${list}/${id}`)).toMatchObject(refusal(403, 'not_allowed'));
            }
            expect(filesOf(server, media_key)).not.toEqual([]);

            await deleter.must.delete(`/${list}/${id}`);
            expect(filesOf(server, media_key)).toEqual([]);
            expect(await findIn(home.admin, media_key)).toBeUndefined();
            expect((await fetchLink(url)).status).toBe(404);
        }
    });

    test('only an admin hides it, and then only admins see it or its file', async () => {
        const { id, media_key, url } = await add(home.relative, home.resident);
        const socket = await home.relative.openSocket();
        for (const member of [home.relative, home.employee]) {
            expect(await member.patch(`/${list}/${id}`, { hidden: true })).toMatchObject(refusal(403, 'not_allowed'));
        }

        const hidden = await home.admin.must.patch(`/${list}/${id}`, { hidden: true });
        await socket.heard({ type: 'resident.changed', resident_id: home.resident.id });
        socket.close();
        expect(await findIn(home.relative, media_key)).toBeUndefined();
        expect(await findIn(home.employee, media_key)).toBeUndefined();
        expect((await fetchLink(url)).status).toBe(404);
        expect((await fetchLink(hidden.url)).status).toBe(200);

        await home.admin.must.patch(`/${list}/${id}`, { hidden: false });
        expect((await fetchLink(url)).status).toBe(200);
    });

    test('a sender who is unlinked loses it, and cannot finish an upload', async () => {
        const relative = await addMember(server, home.admin, 'relative', { residents: [home.resident] });
        const { url } = await add(relative, home.resident);
        const bytes = await file();
        const started = await startUpload(relative, bytes, { purpose, resident_id: home.resident.id });
        await relative.must.put(started.upload_url, bytes);

        await server.sql('delete from resident_links where member_id = $1', [relative.id]);
        expect((await fetchLink(url)).status).toBe(404);
        expect((await relative.post(`/media/${started.media_key}/confirm`)).status).toBe(404);
        expect(await findIn(home.admin, started.media_key)).toBeUndefined();
    });

    test('pages hold each item once, and an archived resident’s stay readable but closed', async () => {
        const resident = await home.admin.must.post('/residents', { name: 'Paged Person' });
        const ids = [];
        for (let count = 0; count < 3; count++) ids.unshift((await add(home.employee, resident)).id);
        await server.sql('update residents set archived_at = now() where id = $1', [resident.id]);

        const first = await itemsOf(home.employee, resident, 'limit=2');
        const second = await itemsOf(home.employee, resident, `limit=2&cursor=${first.next_cursor}`);
        expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
        expect(second.next_cursor).toBeNull();

        await expect(add(home.employee, resident)).rejects.toThrow('resident_archived');
        expect(await home.employee.delete(`/${list}/${ids[0]}`)).toMatchObject(refusal(409, 'resident_archived'));
        expect((await home.admin.delete(`/${list}/${ids[0]}`)).status).toBe(200);
    });
});

test('a caption holds up to 200 characters', async () => {
    const caption = '🌻'.repeat(200);
    const photo = await addPhoto(home.relative, home.resident, { caption: ` ${caption} ` });
    expect(photo).toMatchObject({ caption, uploader_name: 'Robin Example' });
    await expect(addPhoto(home.relative, home.resident, { caption: `${caption}!` })).rejects.toThrow('at most 200');
});

describe('video messages', () => {
    const asVideo = () => ({ purpose: 'video', resident_id: home.resident.id });

    test('playing marks it seen, once for each viewer', async () => {
        const { id, ...message } = await addVideo(home.relative, home.resident);
        expect(message).toMatchObject({
            duration_s: 5,
            seen_by: [],
            content_type: expect.stringMatching(/^video\/mp4; codecs="vp09/),
        });
        const viewers = [home.residentLogin, home.residentLogin, home.relative, home.employee];
        await Promise.all(viewers.map((viewer) => viewer.must.post(`/messages/${id}/seen`)));
        expect((await home.otherRelative.post(`/messages/${id}/seen`)).status).toBe(404);

        const { seen_by } = await home.relative.must.get(`/messages/${id}`);
        expect(seen_by.toSorted()).toEqual([home.residentLogin.id, home.employee.id].toSorted());
    });

    test('a player can seek', async () => {
        const video = await videoFile({ format: 'webm' });
        const key = await upload(home.relative, asVideo(), video);
        const { url, thumbnail_url } = await home.relative.must.get(`/media/${key}/links`);
        expect(thumbnail_url).toBeNull();

        expect(await fetchLink(url)).toMatchObject({ status: 200, body: video, headers: { 'accept-ranges': 'bytes' } });
        expect(await fetchLink(url, { range: 'bytes=10-19' })).toMatchObject({
            status: 206,
            body: video.subarray(10, 20),
            headers: { 'content-range': `bytes 10-19/${video.length}`, 'content-type': 'video/webm' },
        });
        expect((await fetchLink(url, { range: 'bytes=-7' })).body).toEqual(video.subarray(-7));
        expect(await fetchLink(url, { range: `bytes=${video.length}-` })).toMatchObject({
            ...refusal(416, 'range_not_satisfiable'),
            headers: { 'content-range': `bytes */${video.length}` },
        });
    });

    test('a refused video names its cause and leaves no file', async () => {
        const { key, ...answer } = await tryUpload(home.relative, await videoFile({ seconds: 200 }), asVideo());
        expect(answer).toMatchObject(refusal(400, 'video_too_long'));
        expect(filesOf(server, key)).toEqual([]);
    });
});
