import fs, { mkdtempSync, rmSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openEmbeddedDatabase } from '../../src/config/database/EmbeddedDatabase';
import { createLogger } from '../../src/config/Logger';

const synced = [];
const realFsync = fs.fsyncSync;
fs.fsyncSync = (descriptor) => {
    realFsync(descriptor);
    synced.push(fs.fstatSync(descriptor).ino);
};
syncBuiltinESMExports();

const folder = mkdtempSync(join(tmpdir(), 'carehome-embedded-'));
let database;
beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    database = await openEmbeddedDatabase(folder, createLogger());
    await database.system.query(sql`create table notes (text text)`);
});
afterAll(async () => {
    await database.close();
    rmSync(folder, { recursive: true });
});

test('each commit syncs the write-ahead log before it is acknowledged', async () => {
    const walFolder = join(folder, 'database', 'pg_wal');
    synced.length = 0;
    for (let commits = 1; commits <= 5; commits++) {
        await database.system.query(sql`insert into notes values ('Ate well.')`);
        const wal = fs.readdirSync(walFolder).map((name) => fs.statSync(join(walFolder, name)).ino);
        expect(synced.filter((inode) => wal.includes(inode))).toHaveLength(commits);
    }
});

test('rewriting a table again and again does not grow it', async () => {
    const measure = async () =>
        (
            await database.system.query(
                sql`select pg_relation_size('notes')::float8 as size, (select redo_lsn::text from pg_control_checkpoint()) as checkpoint`,
            )
        )[0];
    await database.system.query(sql`insert into notes select repeat('x', 1000) from generate_series(1, 10000)`);
    const first = await measure();
    for (let round = 0; round < 4; round++) {
        await database.system.query(sql`update notes set text = text`);
        const { checkpoint } = await measure();
        await vi.advanceTimersToNextTimerAsync();
        await expect.poll(async () => (await measure()).checkpoint).not.toBe(checkpoint);
    }
    expect((await measure()).size).toBeLessThan(first.size * 2.5);
});
