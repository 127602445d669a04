import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createDatabase, runStatements, startPostgres } from '../support/Postgres';
import { changeLastBackup, makeKey, refusedAs, started, succeeded, useScratch } from '../support/TestBackups';
import { createHome, writeEntry } from '../support/TestHome';
import { runJob } from '../support/TestJobs';
import { writePost } from '../support/TestPosts';
import { carehome, startServer } from '../support/TestServer';
import { addPhoto } from '../support/TestUploads';

const PAGE = 8192;
const scratch = useScratch();
// A cluster of this file's own, since it is stopped and its files are damaged.
let postgres, stopped, files, clusterFolder;

beforeAll(async () => {
    postgres = process.env.TEST_POSTGRES_URL && (await startPostgres());
    const env = { DATABASE_URL: postgres ? await createDatabase(postgres.url) : '' };
    stopped = await startServer({ env });
    const { employee, relative, resident } = await createHome(stopped);
    await stopped.sqlAs(
        employee,
        `insert into diary_entries (resident_id, category, text) select $1, 'meal', repeat('Ate well. ', 30) from generate_series(1, 300)`,
        [resident.id],
    );
    const [entry] = await stopped.sql('select id from diary_entries');
    await relative.must.post(`/diary/${entry.id}/comments`, { text: 'Good.' });
    await makeKey(stopped, scratch('key'));
    const relations = await stopped.sql(`select relname, pg_relation_filepath(oid) as path from pg_class`);
    files = Object.fromEntries(relations.map(({ relname, path }) => [relname, path]));
    if (postgres) clusterFolder = (await runStatements(postgres.url, [['show data_directory']]))[0].data_directory;
    await stopped.kill('SIGTERM');
});
afterAll(async () => {
    await stopped?.stop();
    if (postgres) postgres.stop();
});

let copies = 0;
/** The stopped home, which has never been backed up, with one of its database's files changed. */
function damaged(relation, damage) {
    const DATA_DIR = scratch(`copy-${++copies}`);
    cpSync(stopped.dataDir, DATA_DIR, { recursive: true });
    const file = join(clusterFolder ?? join(DATA_DIR, 'database'), files[relation]);
    const rewrite = (change) => {
        if (postgres) postgres.halt();
        const before = readFileSync(file);
        writeFileSync(file, change(Buffer.from(before)));
        if (postgres) postgres.resume();
        return before;
    };
    const whole = rewrite(damage);
    onTestFinished(() => void rewrite(() => whole));
    const folder = scratch(`backups-${copies}`);
    mkdirSync(folder);
    const env = { DATA_DIR, DATABASE_URL: stopped.env.DATABASE_URL };
    const backup = (name, ...options) => carehome(['backup', join(folder, name), ...options], env);
    return { env, backup, folder, written: () => readdirSync(folder) };
}

const cutInHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length / PAGE / 2) * PAGE);
const fillPage = (page, byte) => (bytes) => bytes.fill(byte, page * PAGE, (page + 1) * PAGE);

test.each([
    ['the diary’s file cut in half', 'diary_entries', cutInHalf, 'diary_entries holds 1\\d\\d of its 300 rows'],
    ['a page of the diary zeroed', 'diary_entries', fillPage(2, 0), 'diary_entries holds 2\\d\\d of its 300 rows'],
    ['a page of the diary overwritten', 'diary_entries', fillPage(2, 0x55), 'invalid page'],
    ['the comments zeroed', 'comments', fillPage(0, 0), 'comments holds 0 of its 1 rows'],
    ['the homes zeroed', 'facilities', fillPage(0, 0), 'facilities has lost rows'],
])('with %s, a backup fails and leaves no file', async (_, relation, damage, cause) => {
    const { env, backup, written } = damaged(relation, damage);
    expect(await backup('first')).toMatchObject(refusedAs(`database is damaged: .*${cause}`));
    expect([written(), readdirSync(join(env.DATA_DIR, 'media/incoming'))]).toEqual([[], []]);
});

test('the doctor finds lost rows too, and once the loss is accepted backups succeed again', async () => {
    const { env, backup, folder } = damaged('diary_entries', fillPage(2, 0));
    expect((await carehome(['doctor'], env)).stdout).toMatch(/^FAIL +database +.* of its 300 rows/m);
    expect(await backup('accepted', '--accept-loss')).toMatchObject(succeeded);

    // Its indexes still point at the lost rows, so the manual has it restored.
    const rebuilt = { DATA_DIR: scratch('rebuilt') };
    const restore = ['restore', join(folder, 'accepted'), '--key', scratch('key'), '--moving'];
    expect(await carehome(restore, rebuilt)).toMatchObject(succeeded);
    expect(await carehome(['backup', join(folder, 'later')], rebuilt)).toMatchObject(succeeded);
}, 180_000);

test('with only an index damaged the backup fails, but is written, since restoring it is the cure', async () => {
    const { backup, written } = damaged('diary_by_time', fillPage(1, 0));
    expect(await backup('whole')).toMatchObject(refusedAs('was written.*index of diary_entries is damaged'));
    expect(written()).toEqual(['whole']);
});

test('a running home may delete what it likes but entries, and newer entries do not hide a loss', async () => {
    const server = await started();
    const { admin, employee, relative, resident } = await createHome(server);
    const backup = (name) => carehome(['backup', scratch(name)], server.env);
    await makeKey(server, scratch('running.key'));
    const entry = await writeEntry(employee, resident);
    await relative.must.post(`/diary/${entry.id}/comments`, { text: 'Good.' });
    await addPhoto(relative, resident);
    await admin.must.delete(`/posts/${(await writePost(admin)).id}`);
    const request = await relative.must.post('/deletion-requests', {});
    await admin.must.patch(`/deletion-requests/${request.id}`, { state: 'done' });
    const lost = await writeEntry(employee, resident);
    await runJob(server, 'sum-up-tallies');
    await expect.poll(() => server.sql('select name from row_counts group by name having count(*) > 1')).toEqual([]);
    expect(await backup('good')).toMatchObject(succeeded);

    // As when an older copy of the database, whole in itself, has been put in its place.
    changeLastBackup(server, { entries: 3 });
    expect(await backup('older')).toMatchObject(refusedAs('holds 2 diary entries, and held 3'));
    expect((await admin.must.get('/status')).warnings).toContain('database_damaged');
    changeLastBackup(server, { entries: 2 });

    await server.sql('delete from diary_entries where id = $1', [lost.id]);
    await Promise.all([1, 2].map(() => writeEntry(employee, resident)));
    expect(await backup('short')).toMatchObject(refusedAs('diary_entries holds 3 of its 4 rows'));
}, 180_000);
