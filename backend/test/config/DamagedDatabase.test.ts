import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { refusedAs, useScratch } from '../support/TestBackups';
import { refusal } from '../support/TestClient';
import { faultyDisk } from '../support/TestDisk';
import { createHome, writeEntry } from '../support/TestHome';
import { carehome, ROOT, startServer } from '../support/TestServer';

const scratch = useScratch();
let server, home, table;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
    await writeEntry(home.employee, home.resident, { text: 'Took 5 mg.' });
    [{ table }] = await server.sql(`select pg_relation_filepath('diary_entries') as table`);
    await server.kill('SIGTERM');
});
afterAll(() => server.stop());

const open = (env) => carehome(['invite-admin', '--email', 'new@example.org'], env);
const rewrite = (file, change) => writeFileSync(file, change(readFileSync(file)));

function copyOfHome() {
    const DATA_DIR = scratch(crypto.randomUUID());
    cpSync(server.dataDir, DATA_DIR, { recursive: true });
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    return { DATA_DIR };
}

function zeroLog(folder) {
    const segments = readdirSync(join(folder, 'pg_wal')).filter((name) => name.startsWith('0'));
    for (const name of segments) rewrite(join(folder, 'pg_wal', name), (bytes) => bytes.fill(0));
}

test.each([
    [
        'a damaged pg_control',
        (db) => rewrite(join(db, 'global/pg_control'), (bytes) => bytes.fill(7, 40, 60)),
        'control file.*restore',
    ],
    ['a missing pg_control', (db) => rmSync(join(db, 'global/pg_control')), 'pg_control.*restore'],
    ['a damaged log', zeroLog, 'checkpoint record.*restore'],
    [
        'another major version',
        (db) => writeFileSync(join(db, 'PG_VERSION'), '16\n'),
        'version 16.*release that made it',
    ],
])('%s stops the start with one line that names it', async (_, damage, words) => {
    const env = copyOfHome();
    damage(join(env.DATA_DIR, 'database'));
    expect(await open(env)).toMatchObject(refusedAs(words));
});

test('a first start on a full disk says so in one line', async () => {
    const disk = faultyDisk();
    onTestFinished(disk.mend);
    disk.set({ writesTo: '/database' });
    expect(await open({ ...disk.env, DATA_DIR: scratch('new') })).toMatchObject(refusedAs('disk is full'));
});

test.each([
    ['has no fsync', `options.fs = new NodeFS(options.fs.rootDir)`],
    ['is told not to use it', `options.startParams.push('-F')`],
])('an engine that %s is not started', async (_, change) => {
    const preload = join(ROOT, 'dist', `${crypto.randomUUID()}.mjs`);
    onTestFinished(() => rmSync(preload));
    writeFileSync(
        preload,
        `import { PGlite } from '@electric-sql/pglite';
        import { NodeFS } from '@electric-sql/pglite/nodefs';
        const create = PGlite.create.bind(PGlite);
        PGlite.create = (options) => (${change}, create(options));`,
    );
    expect(await open({ ...copyOfHome(), NODE_OPTIONS: `--import "${preload}"` })).toMatchObject(
        refusedAs('does not flush'),
    );
});

test('a page with one changed byte gives an error, and not a changed note', async () => {
    rewrite(join(server.dataDir, 'database', table), (bytes) =>
        bytes.fill('9', bytes.indexOf('5 mg'), bytes.indexOf(' mg')),
    );
    await server.restart();
    const answer = await home.relative.get(`/residents/${home.resident.id}/diary`);
    expect(answer).toMatchObject(refusal(500, 'database_damaged'));
    await expect.poll(() => server.output()).toContain('invalid page in block 0');
});
