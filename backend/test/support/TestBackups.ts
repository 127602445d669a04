import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll, expect, onTestFinished } from 'vitest';
import { createDatabase } from './Postgres';
import { createClient, send } from './TestClient';
import { createHome, inviteMember, signIn, writeEntry } from './TestHome';
import { carehome, startServer } from './TestServer';
import { addPhoto, addVideo, upload } from './TestUploads';

/** Answers with a function that names paths in a folder that lasts as long as the test file. */
export function useScratch() {
    const folder = mkdtempSync(join(tmpdir(), 'carehome-backup-'));
    afterAll(() => rmSync(folder, { recursive: true, force: true }));
    return (...names) => join(folder, ...names);
}

export const succeeded = { status: 0, stderr: '' };
export const refusedAs = (words) => ({ status: 1, stderr: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)) });

/** Keeps all that `backup-key` prints in a file, as an operator might. */
export async function makeKey(server, keyFile) {
    const made = await carehome(['backup-key'], server.env);
    expect(made).toMatchObject(succeeded);
    writeFileSync(keyFile, made.stdout);
    return keyFile;
}

/** A server for one test. */
export async function started(options?) {
    const server = await startServer(options);
    onTestFinished(() => server.stop());
    return server;
}

/** The settings of a place to restore into, on the suite's engine. */
export async function emptyPlace(DATA_DIR) {
    const cluster = process.env.TEST_POSTGRES_URL;
    return { DATA_DIR, DATABASE_URL: cluster ? await createDatabase(cluster) : '' };
}

export const serveFrom = (env) => started({ dataDir: env.DATA_DIR, env });

/** Changes what the server knows of its last good backup. */
export function changeLastBackup(server, change) {
    const file = join(server.dataDir, 'media/last-backup.json');
    writeFileSync(
        file,
        JSON.stringify({ last_good: { ...JSON.parse(readFileSync(file, 'utf8')).last_good, ...change } }),
    );
}

export const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

/** A home with awkward text, an edit, more rows than one batch holds, and a file of each kind. */
export async function fillHome(server) {
    // Timed jobs would change rows between a backup and its comparison.
    await server.sql(`update job_runs set due_at = now() + interval '1 day'`);
    const home = await createHome(server);
    const { employee, relative, resident } = home;
    await inviteMember(server, home.admin, 'employee');
    const text = 'Said "no" \\ twice,\n\t(NULL) \\N \'; שלום 🌻';
    const entry = await writeEntry(employee, resident, { text, photo_key: await upload(employee) });
    await employee.must.patch(`/diary/${entry.id}`, { version: entry.version, category: 'mood' });
    await relative.must.post(`/diary/${entry.id}/comments`, { text });
    await addVideo(relative, resident);
    const photo = await addPhoto(relative, resident, { caption: text });
    // A member's photo closes a circle of foreign keys.
    const avatar = await upload(relative, { purpose: 'avatar' });
    await server.sqlAs(relative, 'update members set avatar_key = $1 where id = $2', [avatar, relative.id]);
    await server.sql(
        `insert into audit_log (facility_id, action, details)
        select $1, 'filler', case when n = 1 then 'null' else to_jsonb(n / 7.0) end from generate_series(1, 5100) n`,
        [home.id],
    );
    return { ...home, entry, photoBytes: (await send(server, 'GET', photo.url)).body };
}

/** Each table's rows as JSON, which is not the form that a backup uses. */
export async function rowsOf(server) {
    const tables = await server.sql(`select tablename from pg_tables where schemaname = 'public'`);
    const rows = {};
    for (const { tablename } of tables) {
        const found = await server.transaction([
            [`set local timezone = 'UTC'`],
            [`select to_jsonb(t.*)::text as row from ${tablename} t`],
        ]);
        rows[tablename] = found.map(({ row }) => row).sort();
    }
    return rows;
}

/** What a restore lifts while it loads, and must put back. */
const guardsOf = (server) =>
    server.sql(`
        select * from (
            select conname || pg_get_constraintdef(oid) as guard from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
            union all select tgrelid::regclass || tgname || tgenabled::text from pg_trigger where not tgisinternal
        ) guards order by guard collate "C"`);

export function filesUnder(dataDir, folders = ['keys', 'tls', 'media/files']) {
    const files = folders
        .flatMap((folder) => readdirSync(join(dataDir, folder), { recursive: true, withFileTypes: true }))
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name));
    const hashOf = (file) => createHash('sha256').update(readFileSync(file)).digest('hex');
    return Object.fromEntries(files.map((file) => [relative(dataDir, file), hashOf(file)]));
}

export const contentsOf = async (server) => ({
    ...(await rowsOf(server)),
    guards: (await guardsOf(server)).map(({ guard }) => guard),
    files: filesUnder(server.dataDir),
});

export async function expectContents(server, wanted) {
    const found = await contentsOf(server);
    expect(Object.keys(found).sort()).toEqual(Object.keys(wanted).sort());
    for (const part of Object.keys(wanted)) expect.soft(found[part], part).toEqual(wanted[part]);
}

export async function expectHomeToWork(server, home) {
    const member = await signIn(server, home.relative.email);
    const [photo] = (await member.must.get(`/residents/${home.resident.id}/photos`)).items;
    expect((await send(server, 'GET', photo.url)).body).toEqual(home.photoBytes);
    expect((await member.get(`/residents/${home.otherResident.id}/diary`)).status).toBe(404);

    const stillSignedIn = createClient(server, home.employee.tokens);
    expect(await writeEntry(stillSignedIn, home.resident)).toMatchObject({ version: 1 });
}
