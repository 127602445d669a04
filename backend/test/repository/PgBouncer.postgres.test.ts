import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/config/database/DatabaseEngine';
import { createLogger } from '../../src/config/Logger';
import { createDatabase, startPgBouncer } from '../support/Postgres';
import { createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';

let pooler;
beforeAll(async () => {
    pooler = await startPgBouncer(await createDatabase(process.env.TEST_POSTGRES_URL));
});
afterAll(() => pooler.stop());

test('a home runs through PgBouncer in session mode, also on connections that it used before a restart', async () => {
    const server = await startServer({ env: { DATABASE_URL: pooler.url } });
    onTestFinished(() => server.stop());
    const { employee, relative, otherRelative, resident } = await createHome(server);
    await Promise.all(Array.from({ length: 12 }, () => writeEntry(employee, resident)));
    await server.restart();

    const socket = await relative.openSocket();
    const entry = await writeEntry(employee, resident);
    await socket.heard({ type: 'diary.created', id: entry.id });
    expect((await relative.must.get(`/residents/${resident.id}/diary`)).items).toHaveLength(13);
    expect((await otherRelative.get(`/diary/${entry.id}`)).status).toBe(404);
});

test('every connection has our settings before its first statement', async () => {
    const database = await openDatabase({ databaseUrl: pooler.url }, createLogger());
    onTestFinished(() => database.close());
    const settings = sql`
        select pg_backend_pid() as pid, pg_sleep(0.05), concat_ws(' ', current_setting('timezone'), current_setting('enable_sort'),
            current_setting('plan_cache_mode'), current_setting('carehome.batch_events', true)) as line`;
    const rows = (await Promise.all([1, 2, 3].map(() => database.system.query(settings)))).flat();
    expect(new Set(rows.map(({ pid }) => pid)).size).toBeGreaterThan(1);
    expect(rows.map(({ line }) => line)).toEqual(Array(3).fill('UTC off force_generic_plan on'));
});
