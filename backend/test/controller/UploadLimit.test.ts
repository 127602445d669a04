import { limits } from '@carehome/contract/limits';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { jpegFile } from '../support/MediaFiles';
import { refusal } from '../support/TestClient';
import { createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';
import { addPhoto, filesOf, startUpload, upload } from '../support/TestUploads';

let server, home;
beforeAll(async () => {
    server = await startServer();
});
beforeEach(async () => {
    home = await createHome(server);
});
afterAll(() => server.stop());

const OVER = refusal(429, 'upload_limit');
const start = (member, size, fields?) =>
    member.post('/media/uploads', {
        purpose: 'video',
        resident_id: home.resident.id,
        content_type: '',
        size,
        ...fields,
    });
const dateUploads = (member, shift) =>
    server.sql('update media set started_at = now() + $2::text::interval where uploader_id = $1', [member.id, shift]);
const addRows = (member, count) =>
    server.sql(
        `insert into media (facility_id, uploader_id, purpose, size) select $1, $2, 'diary', 1 from generate_series(1, $3)`,
        [home.id, member.id, count],
    );

test('a member’s bytes stop at the limit, however many uploads start at once, and nobody else’s do', async () => {
    const fitting = Math.floor(limits.uploadBytesPerDay / limits.videoBytes);
    const answers = await Promise.all(
        Array.from({ length: fitting + 8 }, () => start(home.relative, limits.videoBytes)),
    );
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(fitting);

    const left = limits.uploadBytesPerDay % limits.videoBytes;
    expect(await start(home.relative, left + 1)).toMatchObject(OVER);
    expect(await start(home.relative, left, { client_id: 'last' })).toMatchObject({ status: 201 });
    expect(await start(home.relative, left, { client_id: 'last' })).toMatchObject({ status: 201 });
    expect(await start(home.relative, left + 1, { client_id: 'last' })).toMatchObject(OVER);
    expect((await home.relative.must.get(`/residents/${home.resident.id}/messages`)).items).toHaveLength(fitting + 1);
    expect(await start(home.employee, limits.videoBytes)).toMatchObject({ status: 201 });
});

test('a member’s files stop at the limit; a note’s text still goes, and its photo follows a day later', async () => {
    const { employee, resident } = home;
    await addRows(employee, limits.uploadsPerDay - 1);
    await upload(employee);
    const refused = await start(employee, 1, { purpose: 'diary' });
    expect(refused).toMatchObject(OVER);
    expect(refused.body.message).toContain(
        `${limits.uploadBytesPerDay / 2 ** 30} GB, or ${limits.uploadsPerDay.toLocaleString('en')} photos`,
    );
    expect(await writeEntry(employee, resident, { photo_pending: true })).toMatchObject({ version: 1 });

    await dateUploads(employee, '-23 hours');
    expect(await start(employee, 1)).toMatchObject(OVER);
    await dateUploads(employee, '-25 hours');
    await upload(employee);
});

test('neither a deleted file counts, nor one dated by a clock that was ahead', async () => {
    const photo = await addPhoto(home.relative, home.resident);
    await addRows(home.relative, limits.uploadsPerDay - 1);
    await home.relative.must.delete(`/photos/${photo.id}`);
    expect(await start(home.relative, 1)).toMatchObject({ status: 201 });
    await dateUploads(home.relative, '1 year');
    expect(await start(home.relative, 1)).toMatchObject({ status: 201 });
});

test('an upload that is started again as a smaller one does not keep its bytes on the disk', async () => {
    const jpeg = await jpegFile();
    const { upload_url, media_key } = await startUpload(home.employee, jpeg, { client_id: 'shrunk' });
    await home.employee.must.put(upload_url, jpeg);
    await startUpload(home.employee, jpeg, { client_id: 'shrunk', size: 1 });
    expect(filesOf(server, media_key)).toEqual([]);
});
