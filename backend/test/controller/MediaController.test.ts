import { limits } from '@carehome/contract/limits';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, utimesSync } from 'node:fs';
import { request } from 'node:https';
import { dirname, join } from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { linkExpiry, MediaSigner } from '../../src/security/MediaSigner';
import { Signer } from '../../src/security/Signer';
import { heicFile, jpegFile, twoHalves, videoFile } from '../support/MediaFiles';
import { refusal, send } from '../support/TestClient';
import { addMember, createFacility, createHome, writeEntry } from '../support/TestHome';
import { runJob } from '../support/TestJobs';
import { startServer } from '../support/TestServer';
import { addPhoto, filesOf, startUpload, tryUpload, upload } from '../support/TestUploads';

let server, home, jpeg;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
    jpeg = await jpegFile();
});
afterAll(() => server.stop());

const fetchLink = (url, headers?) => send(server, 'GET', url, { headers });
const linksOf = (member, key) => member.must.get(`/media/${key}/links`);
const statusOf = async (key) => (await server.sql('select status from media where key = $1', [key]))[0]?.status;

async function stored(bytes, link = 'url') {
    const key = await upload(home.employee, {}, bytes);
    return (await fetchLink((await linksOf(home.employee, key))[link])).body;
}

/** The size, and whether the top left and bottom right corners are red or blue. */
async function looks(bytes) {
    const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
    const colourAt = (offset) => (data[offset] > data[offset + 2] ? 'red' : 'blue');
    return `${info.width}x${info.height} ${colourAt(0)} ${colourAt(data.length - 3)}`;
}

describe('photos', () => {
    test.each([
        [1, '80x40 red blue'],
        [2, '80x40 blue red'],
        [5, '40x80 red blue'],
        [6, '40x80 red blue'],
        [8, '40x80 blue red'],
    ])('a JPEG with orientation %i is stored upright, without its location', async (orientation, expected) => {
        const tagged = await twoHalves()
            .withMetadata({ orientation })
            .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
            .jpeg()
            .toBuffer();
        const key = await upload(home.employee, {}, tagged);
        const { body } = await fetchLink((await linksOf(home.employee, key)).url);

        expect(await looks(body)).toBe(expected);
        expect(filesOf(server, key)).toHaveLength(2);
        for (const file of filesOf(server, key)) {
            const { exif, xmp, iptc } = await sharp(file).metadata();
            expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
        }
    });

    test('a large photo is downscaled and gets a thumbnail', async () => {
        const large = await jpegFile(4000, 1000);
        expect(await looks(await stored(large))).toBe('2048x512 red blue');
        expect(await looks(await stored(large, 'thumbnail_url'))).toBe('640x160 red blue');
    });

    test('a HEIC is decoded and turned once, though it was declared a JPEG', async () => {
        expect(await looks(await stored(heicFile()))).toBe('64x32 red blue');
        expect(await looks(await stored(heicFile(1)))).toBe('32x64 blue red');
    });

    test('a PNG’s transparent parts become white', async () => {
        const background = { r: 0, g: 0, b: 0, alpha: 0 };
        const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background } })
            .png()
            .toBuffer();
        expect(
            (
                await sharp(await stored(clear))
                    .raw()
                    .toBuffer()
            )[0],
        ).toBe(255);
    });

    async function pngClaiming(width, height) {
        const png = await twoHalves().png().toBuffer();
        png.writeUInt32BE(width, 16);
        png.writeUInt32BE(height, 20);
        png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
        return png;
    }

    test.each([
        ['text', 'not_a_photo', async () => Buffer.from('Dear Edith')],
        ['an SVG', 'not_a_photo', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
        ['a GIF', 'not_a_photo', () => twoHalves().gif().toBuffer()],
        ['an AVIF', 'not_a_photo', () => twoHalves().avif().toBuffer()],
        ['a video', 'not_a_photo', () => videoFile()],
        ['half a JPEG', 'photo_damaged', async () => (await jpegFile(800, 800)).subarray(0, 2000)],
        ['a cut-off HEIC', 'photo_damaged', async () => heicFile().subarray(0, -20)],
        ['a picture of 101 megapixels', 'photo_too_many_pixels', () => pngClaiming(10_100, 10_000)],
    ])('%s is refused as %s, and leaves no file', async (_name, code, make) => {
        const { key, ...answer } = await tryUpload(home.employee, await make());
        expect(answer).toMatchObject(refusal(400, code));
        expect(await statusOf(key)).toBe('failed');
        expect(filesOf(server, key)).toEqual([]);
    });
});

describe('uploading', () => {
    const start = (member, fields) =>
        member.post('/media/uploads', { purpose: 'diary', content_type: 'image/jpeg', size: 10, ...fields });

    test('a file over its limit is refused before it is sent', async () => {
        const video = { purpose: 'video', resident_id: home.resident.id };
        expect((await start(home.employee, { size: limits.photoBytes })).status).toBe(201);
        expect(await start(home.employee, { size: limits.photoBytes + 1 })).toMatchObject(
            refusal(413, 'photo_too_large'),
        );
        expect((await start(home.employee, { ...video, size: limits.videoBytes })).status).toBe(201);
        expect(await start(home.employee, { ...video, size: 2 ** 40 })).toMatchObject(refusal(413, 'video_too_large'));
    });

    test('who may start an upload for what', async () => {
        const { admin: stranger } = await createFacility(server);
        const statuses = (fields) =>
            Promise.all(
                [home.admin, home.employee, home.relative, home.residentLogin, home.otherRelative, stranger].map(
                    async (member) => (await start(member, fields)).status,
                ),
            );
        const resident_id = home.resident.id;
        expect(await statuses({ purpose: 'diary', resident_id })).toEqual([201, 201, 403, 403, 404, 404]);
        expect(await statuses({ purpose: 'diary' })).toEqual([201, 201, 403, 403, 403, 201]);
        expect(await statuses({ purpose: 'photo', resident_id })).toEqual([201, 201, 201, 403, 404, 404]);
        expect(await statuses({ purpose: 'video', resident_id })).toEqual([201, 201, 201, 403, 404, 404]);
        expect(await statuses({ purpose: 'avatar' })).toEqual(Array(6).fill(201));
        expect(await statuses({ purpose: 'photo' })).toEqual(Array(6).fill(400));
    });

    test.each(['application/json', 'text/plain', 'video/webm;codecs=vp8,opus'])(
        'the bytes arrive unparsed under the type %s',
        async (type) => {
            const { upload_url, media_key } = await startUpload(home.employee, jpeg);
            await home.employee.must.put(upload_url, jpeg, { 'content-type': type });
            expect((await home.employee.post(`/media/${media_key}/confirm`)).status).toBe(200);
        },
    );

    test('more or fewer bytes than declared are refused, and a retry with the same client_id then works', async () => {
        const { upload_url, media_key } = await startUpload(home.employee, jpeg, { client_id: 'retried' });
        const put = (bytes) => home.employee.put(upload_url, bytes);
        expect(await put(Buffer.alloc(300_000))).toMatchObject(refusal(413, 'upload_too_large'));
        expect(await put(jpeg.subarray(1))).toMatchObject(refusal(400, 'upload_incomplete'));
        expect(await home.employee.post(`/media/${media_key}/confirm`)).toMatchObject(
            refusal(400, 'upload_incomplete'),
        );
        expect(filesOf(server, media_key)).toEqual([]);

        expect(await upload(home.employee, { client_id: 'retried' })).toBe(media_key);
        expect(await startUpload(home.employee, jpeg, { client_id: 'retried' })).toMatchObject({
            media_key,
            status: 'ready',
        });
        expect(await start(home.employee, { client_id: 'retried', purpose: 'avatar' })).toMatchObject(
            refusal(409, 'client_id_reused'),
        );
        expect(await upload(home.colleague, { client_id: 'retried' })).not.toBe(media_key);
    });

    /** A PUT that has sent all but its last byte. */
    async function stalledPut({ upload_url, media_key }, bytes) {
        const before = filesOf(server, media_key).length;
        const put = request(upload_url, { method: 'PUT', ca: server.ca, headers: { 'content-length': bytes.length } });
        put.on('error', () => undefined).write(bytes.subarray(0, -1));
        await expect.poll(() => filesOf(server, media_key)).toHaveLength(before + 1);
        return put;
    }

    test('a connection cut midway fails the upload and leaves no file', async () => {
        const started = await startUpload(home.employee, jpeg);
        (await stalledPut(started, jpeg)).destroy();
        await expect.poll(() => statusOf(started.media_key)).toBe('failed');
        expect(filesOf(server, started.media_key)).toEqual([]);
    });

    test('one address takes only a few PUTs at once, so that they cannot pass the daily limit by', async () => {
        const started = await startUpload(home.employee, jpeg);
        const stalled = [];
        while (stalled.length < 4) stalled.push(await stalledPut(started, jpeg));
        expect(await home.employee.put(started.upload_url, jpeg)).toMatchObject(refusal(429, 'too_many_tries'));

        for (const put of stalled) put.destroy();
        await expect.poll(async () => (await home.employee.put(started.upload_url, jpeg)).status).toBe(200);
    });

    test('a confirmed file cannot be overwritten, not even by a PUT that began before', async () => {
        const video = await videoFile();
        const other = Buffer.alloc(video.length);
        const started = await startUpload(home.employee, video, { purpose: 'video', resident_id: home.resident.id });
        await home.employee.must.put(started.upload_url, video);
        const late = await stalledPut(started, other);
        await home.employee.must.post(`/media/${started.media_key}/confirm`);

        const [answer] = await once(late.end(other.subarray(-1)), 'response');
        expect(answer.resume().statusCode).toBe(409);
        expect(await home.employee.put(started.upload_url, other)).toMatchObject(refusal(409, 'already_confirmed'));
        expect(filesOf(server, started.media_key).map((file) => readFileSync(file))).toEqual([video]);
    });

    test('confirming many times at once succeeds each time, and only for the uploader', async () => {
        const { upload_url, media_key } = await startUpload(home.employee, jpeg);
        await home.employee.must.put(upload_url, jpeg);
        const confirm = async (member) => (await member.post(`/media/${media_key}/confirm`)).status;
        expect(await confirm(home.admin)).toBe(404);
        expect(await Promise.all(Array(6).fill(home.employee).map(confirm))).toEqual(Array(6).fill(200));
        expect(filesOf(server, media_key)).toHaveLength(2);
    });
});

describe('attaching', () => {
    const write = (photo_key) =>
        home.employee.post(`/residents/${home.resident.id}/diary`, { category: 'meal', text: 'Cake.', photo_key });

    test('an entry takes only a ready diary photo that its writer uploaded', async () => {
        const entry = await writeEntry(home.employee, home.resident, { photo_pending: true });
        const unfit = [
            (await startUpload(home.employee, jpeg)).media_key,
            await upload(home.employee, { purpose: 'avatar' }),
            (await addPhoto(home.employee, home.otherResident)).media_key,
            (await writeEntry(home.colleague, home.otherResident, { photo_key: await upload(home.colleague) }))
                .photo_key,
            crypto.randomUUID(),
        ];
        for (const photo_key of unfit) {
            const refused = refusal(409, 'photo_not_ready');
            expect(await write(photo_key)).toMatchObject(refused);
            expect(await home.employee.put(`/diary/${entry.id}/photo`, { photo_key })).toMatchObject(refused);
            expect(await home.employee.patch(`/diary/${entry.id}`, { version: 1, photo_key })).toMatchObject(refused);
        }
        const photo_key = await upload(home.employee);
        expect(await home.employee.must.put(`/diary/${entry.id}/photo`, { photo_key })).toMatchObject({ photo_key });
    });

    test('an admin’s edit keeps the carer’s photo, and a refiled copy takes it to the other family', async () => {
        const photo_key = await upload(home.employee);
        const { id } = await writeEntry(home.employee, home.resident, { photo_key });
        await home.admin.must.patch(`/diary/${id}`, { version: 1, text: 'Tea.', photo_key, reason: 'Typing error' });
        const copy = await home.admin.must.post(`/diary/${id}/refile`, {
            resident_id: home.otherResident.id,
            reason: 'Wrong room',
        });
        expect(copy.photo_key).toBe(photo_key);
        expect((await home.otherRelative.get(`/media/${photo_key}/links`)).status).toBe(200);
        expect((await home.relative.get(`/media/${photo_key}/links`)).status).toBe(404);
    });
});

describe('links', () => {
    async function sharedPhoto(reader = home.relative) {
        const key = await upload(home.employee);
        const entry = await writeEntry(home.employee, home.resident, { photo_key: key });
        const links = await linksOf(reader, key);
        expect(await fetchLink(links.url)).toMatchObject({
            status: 200,
            headers: { 'content-type': 'image/jpeg', 'cache-control': 'no-store' },
        });
        return { key, entry, ...links };
    }

    test('a withdrawn entry’s old photo link stops working for family, while staff keep the photo', async () => {
        const { key, entry, url, thumbnail_url } = await sharedPhoto();
        const kept = await sharedPhoto();
        await home.employee.must.post(`/diary/${entry.id}/withdraw`, { reason: 'Wrong photo' });

        expect((await fetchLink(url)).status).toBe(404);
        expect((await fetchLink(thumbnail_url)).status).toBe(404);
        expect(await home.relative.must.post('/media/readable', { keys: [key, kept.key] })).toEqual({
            keys: [kept.key],
        });
        expect((await fetchLink((await linksOf(home.colleague, key)).url)).status).toBe(200);
    });

    test.each([{ staff_only: true }, { photo_key: null }])('a family link dies with the edit %o', async (change) => {
        const { entry, url } = await sharedPhoto();
        await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, ...change });
        expect((await fetchLink(url)).status).toBe(404);
    });

    test('a link dies with its member’s access', async () => {
        const relative = await addMember(server, home.admin, 'relative', { residents: [home.resident] });
        const { url } = await sharedPhoto(relative);
        const { upload_url } = await startUpload(relative, jpeg, { purpose: 'avatar' });
        await home.admin.must.delete(`/members/${relative.id}`);
        expect(await fetchLink(url)).toMatchObject(refusal(403, 'link_expired'));
        expect(await relative.put(upload_url, jpeg)).toMatchObject(refusal(403, 'link_expired'));
    });

    test('a link lasts 15 minutes, for one file and one use', async () => {
        const { key, url, expires_at } = await sharedPhoto();
        const other = await sharedPhoto();
        expect((Date.parse(expires_at) - Date.now()) / 60_000).toSatisfy((minutes) => minutes > 14 && minutes <= 15);

        const [subject, sessionId, expiry] = new URL(url).searchParams.get('token').split('.');
        const secret = Buffer.from(readFileSync(join(server.dataDir, 'keys/secret'), 'utf8').trim());
        const madeAgo = (minutes) =>
            new MediaSigner(new Signer(secret), server.url).address(
                'full',
                key,
                { subject, sessionId },
                linkExpiry(Date.now() - minutes * 60_000),
            );
        expect((await fetchLink(madeAgo(14))).status).toBe(200);

        for (const refused of [
            madeAgo(15),
            url.replace(`.${expiry}.`, `.${Number(expiry) + 1}.`),
            url.replace(key, other.key),
            url.replace('/full', '/thumbnail'),
            url.slice(0, -1),
        ]) {
            expect(await fetchLink(refused)).toMatchObject(refusal(403, 'link_expired'));
        }
        expect((await home.relative.put(url.replace('file/full', 'upload'), jpeg)).status).toBe(403);
    });
});

describe('clearing up', () => {
    const age = (key, interval) =>
        server.sql('update media set started_at = now() - $2::text::interval where key = $1', [key, interval]);

    test('abandoned uploads are swept, and nothing else', async () => {
        const unconfirmed = await startUpload(home.employee, jpeg);
        await home.employee.must.put(unconfirmed.upload_url, jpeg);
        const leftover = await startUpload(home.employee, jpeg);
        await home.employee.must.put(leftover.upload_url, jpeg);
        utimesSync(dirname(filesOf(server, leftover.media_key)[0]), 0, 0);
        const [unattached, waiting, attached] = await Promise.all([1, 2, 3].map(() => upload(home.employee)));
        await writeEntry(home.employee, home.resident, { photo_key: attached });
        const inGallery = (await addPhoto(home.relative, home.resident)).media_key;

        await age(unconfirmed.media_key, '25 hours');
        await age(waiting, '6 days');
        for (const key of [unattached, attached, inGallery]) await age(key, '8 days');
        await runJob(server, 'sweep-uploads');

        const keys = [unconfirmed.media_key, leftover.media_key, unattached, waiting, attached, inGallery];
        await expect.poll(() => keys.map((key) => filesOf(server, key).length)).toEqual([0, 0, 0, 2, 2, 2]);
        expect(await statusOf(unconfirmed.media_key)).toBeUndefined();
    });

    test('a file that cannot be removed stays queued through a crash, and goes once it can', async () => {
        const { id, media_key } = await addPhoto(home.relative, home.resident);
        const obstacle = filesOf(server, media_key).find((file) => file.endsWith('.full'));
        rmSync(obstacle);
        mkdirSync(obstacle);
        await home.relative.must.delete(`/photos/${id}`);
        expect(filesOf(server, media_key)).toHaveLength(1);

        await server.kill();
        rmSync(obstacle, { recursive: true });
        await server.restart();
        await runJob(server, 'remove-files');
        await expect.poll(() => server.sql('select key from media_removals')).toEqual([]);
        expect(filesOf(server, media_key)).toEqual([]);
    });
});
