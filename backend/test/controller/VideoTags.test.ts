import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { videoFile } from '../support/MediaFiles';
import { filmIn, iphoneMov, tagsIn } from '../support/TaggedVideos';
import { refusal, send } from '../support/TestClient';
import { faultyDisk } from '../support/TestDisk';
import { createHome } from '../support/TestHome';
import { holdJobs, runJob } from '../support/TestJobs';
import { startServer } from '../support/TestServer';
import { addVideo, filesOf, upload } from '../support/TestUploads';

const disk = faultyDisk();
const mov = iphoneMov();
let server, home;
beforeAll(async () => {
    server = await startServer({ env: disk.env });
    home = await createHome(server);
    await holdJobs(server);
});
afterEach(disk.mend);
afterAll(() => server.stop());

const fetchAsStaff = async (key, headers?) =>
    send(server, 'GET', (await home.employee.must.get(`/media/${key}/links`)).url, { headers });
const isListed = async (key) => (await server.sql('select from tagged_videos where key = $1', [key])).length > 0;

/** A video as a release that kept the tags has left it. */
async function storedVideo(bytes = mov) {
    const { id, media_key: key } = await addVideo(home.relative, home.resident);
    const [file] = filesOf(server, key);
    writeFileSync(file, bytes);
    await server.sql('insert into tagged_videos values ($1)', [key]);
    return { id, key, file };
}

async function expectClean(bytes, original = mov) {
    expect(tagsIn(bytes)).toEqual([]);
    expect(await filmIn(bytes)).toEqual(await filmIn(original));
}

test('others get an uploaded video without its tags, and no copy with them stays on the disk', async () => {
    for (const bytes of [mov, await videoFile({ tagged: true }), await videoFile({ tagged: true, format: 'webm' })]) {
        const key = await upload(home.relative, { purpose: 'video', resident_id: home.resident.id }, bytes);
        await expectClean((await fetchAsStaff(key)).body, bytes);
        expect(filesOf(server, key).map((file) => tagsIn(readFileSync(file)))).toEqual([[]]);
    }
});

test('a stored video is cleaned before anyone gets a byte of it', async () => {
    const { key } = await storedVideo();
    const halves = await Promise.all(['0-999', '1000-'].map((range) => fetchAsStaff(key, { range: `bytes=${range}` })));
    await expectClean(Buffer.concat(halves.map(({ body }) => body)));
});

test('stored videos are cleaned unasked; one that a backup holds stays whole, and a damaged one is kept but withheld', async () => {
    const cutShort = (await videoFile({ tagged: true, format: 'webm' })).subarray(0, -50);
    const damaged = await storedVideo(cutShort);
    const { key, file } = await storedVideo();
    const heldByBackup = join(server.dataDir, 'held');
    linkSync(file, heldByBackup);

    await runJob(server, 'clean-videos');
    await expect.poll(() => isListed(key)).toBe(false);
    await expectClean(readFileSync(file));
    expect(filesOf(server, key)).toEqual([file]);
    expect(readFileSync(heldByBackup).equals(mov)).toBe(true);

    expect(await fetchAsStaff(damaged.key)).toMatchObject(refusal(400, 'video_damaged'));
    expect(readFileSync(damaged.file).equals(cutShort)).toBe(true);
});

test.each([{ freeMegabytes: 400 }, { writesTo: '/incoming/' }])(
    'a disk with %o leaves a stored video as it was, until there is room',
    async (faults) => {
        const { key, file } = await storedVideo();
        disk.set(faults);
        expect(await fetchAsStaff(key)).toMatchObject(refusal(507, 'storage_full'));
        expect(filesOf(server, key)).toEqual([file]);
        expect(readFileSync(file).equals(mov)).toBe(true);

        disk.mend();
        await expectClean((await fetchAsStaff(key)).body);
    },
);

// The embedded engine runs one transaction at a time, so nothing can come between there.
test.runIf(process.env.TEST_POSTGRES_URL)(
    'the swap waits while a backup takes hold of the files, and does not bring back a video deleted meanwhile',
    async () => {
        const { id, key, file } = await storedVideo();
        const backup = new pg.Client(server.env.DATABASE_URL);
        await backup.connect();
        onTestFinished(() => backup.end());
        await backup.query('begin; lock table media_removals in share mode');

        const fetching = fetchAsStaff(key);
        const waiting = `select from pg_locks where not granted and relation = 'media_removals'::regclass
            and database = (select oid from pg_database where datname = current_database())`;
        await expect.poll(() => server.sql(waiting)).not.toEqual([]);
        expect(readFileSync(file).equals(mov)).toBe(true);

        await backup.query('delete from video_messages where id = $1', [id]);
        rmSync(file);
        await backup.query('commit');
        expect((await fetching).status).toBe(404);
        expect(existsSync(file)).toBe(false);
    },
);
