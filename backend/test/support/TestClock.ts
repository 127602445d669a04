import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabase, runStatements } from './Postgres';
import { createAuthority, scratchFile, scratchFolder, writePair } from './TestCertificates';
import { startServer } from './TestServer';
import { waitFor } from './waiting';

/** A PostgreSQL database whose now() can be replaced, which leaves the others of its cluster alone. */
async function shiftableDatabase(superuserUrl) {
    const url = await createDatabase(superuserUrl);
    const asSuperuser = Object.assign(new URL(url), { username: new URL(superuserUrl).username }).href;
    const clocks = { now: 'stable', clock_timestamp: 'volatile' };
    const run = (statement) =>
        runStatements(
            asSuperuser,
            Object.entries(clocks).map((clock) => [statement(...clock)]),
            { transaction: true },
        );
    await run((name) => `alter function pg_catalog.${name} rename to real_${name}`);
    const shift = (milliseconds) =>
        run(
            (name, kind) => `create or replace function pg_catalog.${name}() returns timestamptz ${kind} language sql
                return real_${name}() + interval '${milliseconds / 1000} seconds'`,
        );
    return { url, shift };
}

/** A server, for one test, with `setClock(days)` to put it and its database that far from the real time. */
export async function startWithClock(days = 0, env = {}) {
    const file = scratchFile('0');
    const postgres = process.env.TEST_POSTGRES_URL && (await shiftableDatabase(process.env.TEST_POSTGRES_URL));
    async function setClock(days) {
        const milliseconds = Math.round(days * 86_400_000);
        writeFileSync(`${file}.new`, String(milliseconds));
        renameSync(`${file}.new`, file);
        if (postgres) await postgres.shift(milliseconds);
    }
    await setClock(days);

    // Valid on both clocks, so that the test can call the server throughout.
    const authority = await createAuthority(['localhost']);
    const started = await startServer({
        env: {
            ...writePair(scratchFolder(), await authority.issue(undefined, { from: -380, until: 800 })),
            ...(postgres && { DATABASE_URL: postgres.url }),
            TEST_CLOCK_FILE: file,
            ...env,
        },
        nodeOptions: ['--liftoff-only', '--import', join(import.meta.dirname, 'shiftedClock.mjs')],
    });
    onTestFinished(() => started.stop());
    return { ...started, ca: authority.ca, setClock };
}

/** Returns once the server has read its clock twice more, and so has started whatever jobs it would. */
export async function ticks(server) {
    const reading = async () => String((await server.sql('select read_at::text from clock'))[0].read_at);
    for (let tick = 0; tick < 2; tick++) {
        const before = await reading();
        await waitFor(async () => (await reading()) !== before, 'a reading of the clock');
    }
}
