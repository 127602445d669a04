import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../support/Postgres';
import { filesUnder, refusedAs, useScratch } from '../support/TestBackups';
import { createHome, writeEntry } from '../support/TestHome';
import { carehome, COMMAND, startServer, withEmptyDatabase } from '../support/TestServer';
import { freePort, waitFor } from '../support/waiting';

const postgres = process.env.TEST_POSTGRES_URL;
const scratch = useScratch();
let server, home, entry;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
    entry = await writeEntry(home.employee, home.resident);
    await server.kill('SIGTERM');
});
afterAll(() => server.stop());

/** A command that opens the home as the server does, and that ends by itself if it is wrongly let through. */
const open = (env) => carehome(['invite-admin', '--email', 'new@example.org'], env);

async function expectRefusal(words, settings = {}) {
    const env = { ...server.env, ...settings };
    const before = filesUnder(env.DATA_DIR, ['.']);
    expect(await open(env)).toMatchObject(refusedAs(words));
    expect(await carehome(['serve'], env)).toMatchObject(refusedAs(words));
    expect(filesUnder(env.DATA_DIR, ['.'])).toEqual(before);
}

function setAside(...names) {
    const [path, aside] = [join(server.dataDir, ...names), scratch(names.at(-1))];
    renameSync(path, aside);
    onTestFinished(() => renameSync(aside, path));
}

test.skipIf(postgres)('a database without its PG_VERSION is not made afresh', async () => {
    setAside('database', 'PG_VERSION');
    await expectRefusal('PG_VERSION is missing.*carehome restore');
});

test.skipIf(postgres)('a missing database is not replaced by an empty one', async () => {
    setAside('database');
    await expectRefusal('database is missing.*carehome restore');
});

test.skipIf(postgres).each(['engine', 'keys/secret', 'media/files/ab/photo'])(
    '%s alone is enough to tell that a home was there',
    async (name) => {
        const dataDir = scratch(crypto.randomUUID());
        cpSync(join(server.dataDir, 'engine'), join(dataDir, name));
        await expectRefusal('database is missing', { DATA_DIR: dataDir });
    },
);

test('a restore that was killed is not served', async () => {
    mkdirSync(join(server.dataDir, 'restoring'));
    onTestFinished(() => rmSync(join(server.dataDir, 'restoring'), { recursive: true }));
    await expectRefusal('restore .* has not finished');
});

test.runIf(postgres)(
    'a home in PostgreSQL is not started without DATABASE_URL, even beside an embedded database',
    async () => {
        await expectRefusal('DATABASE_URL is not set', { DATABASE_URL: '' });
        await withEmptyDatabase(server.dataDir);
        onTestFinished(() => rmSync(join(server.dataDir, 'database'), { recursive: true }));
        await expectRefusal('DATABASE_URL is not set', { DATABASE_URL: '' });
    },
);

test.runIf(postgres)('a home is not started against an empty PostgreSQL database', async () => {
    const DATABASE_URL = await createDatabase(postgres);
    await expectRefusal('is empty.*Correct DATABASE_URL', { DATABASE_URL });
    await expectRefusal('is empty.*Unset DATABASE_URL', {
        DATABASE_URL,
        DATA_DIR: await withEmptyDatabase(scratch('embedded')),
    });
});

test('the home is whole once the cause is put right', async () => {
    await server.restart();
    expect(await home.relative.must.get(`/diary/${entry.id}`)).toMatchObject({ text: entry.text });
});

test.skipIf(postgres)('a first start that failed, and then one that was killed, do not stop the next', async () => {
    const env = { DATA_DIR: scratch('first'), PORT: await freePort() };
    const DATABASE_URL = `postgres://nobody@127.0.0.1:${await freePort()}/none`;
    expect(await open({ ...env, DATABASE_URL })).toMatchObject(refusedAs('Cannot use the database'));

    const killed = spawn(process.execPath, [COMMAND, 'serve'], { env, stdio: 'ignore' });
    await waitFor(() => existsSync(scratch('first', 'database.new')), 'the first start to begin');
    killed.kill('SIGKILL');
    await once(killed, 'exit');
    expect(await open(env)).toMatchObject(refusedAs('none yet'));
});

test.runIf(postgres)('two servers can make their first start at once, in one folder', async () => {
    const env = { DATA_DIR: scratch('shared'), DATABASE_URL: await createDatabase(postgres) };
    expect(await Promise.all([open(env), open(env)])).toMatchObject([refusedAs('none yet'), refusedAs('none yet')]);
});
