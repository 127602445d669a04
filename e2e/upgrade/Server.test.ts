import { readFileSync, writeFileSync } from 'node:fs';
import { expect, inject, onTestFinished, test } from 'vitest';
import { nextRelease } from '../../backend/test/support/NextRelease';
import { createDatabase } from '../../backend/test/support/Postgres';
import { refusedAs, succeeded, useScratch } from '../../backend/test/support/TestBackups';
import { createClient } from '../../backend/test/support/TestClient';
import { signIn, writeEntry } from '../../backend/test/support/TestHome';
import { carehome, startServer } from '../../backend/test/support/TestServer';
import { upload } from '../../backend/test/support/TestUploads';
import { loadRelease } from './support/Release';
import { fillReleasedHome, whatIsMissing } from './support/ReleasedHome';
import { catalogOf, expectWhole, lookAt } from './support/Wholeness';

const old = await loadRelease();
const scratch = useScratch();
const ENGINES = {
    embedded: async () => ({ DATABASE_URL: '' }),
    PostgreSQL: async () => ({ DATABASE_URL: await createDatabase(inject('postgresUrl')) }),
};

async function started(start, options) {
    const server = await start(options);
    onTestFinished(() => server.stop());
    return server;
}

/** A home that the release has filled, backed up to `backup` and stopped. */
async function releasedHome(engine, backup?) {
    const env = await ENGINES[engine]();
    const server = await started(old.startServer, { env });
    const home = await fillReleasedHome(old, server);
    expect(await whatIsMissing(server)).toEqual([]);
    const before = await lookAt(server, home);
    if (backup) expect(await old.carehome(['backup', backup], server.env)).toMatchObject(succeeded);
    await server.kill('SIGTERM');
    return { home, before, place: { env, dataDir: server.dataDir } };
}

/** What was begun under the release can be finished, and its rules hold. */
async function expectToGoOn(server, { employee, colleague, relative, resident, edited, awaitingPhoto, invite }) {
    const [carer, other] = [employee, colleague].map(({ tokens }) => createClient(server, tokens));
    expect(await writeEntry(carer, resident, { client_id: 'first' })).toMatchObject({ id: edited.id });
    const change = { version: 3, text: 'Said maybe.' };
    expect((await other.patch(`/diary/${edited.id}`, change)).status).toBe(403);
    expect(await carer.must.patch(`/diary/${edited.id}`, change)).toMatchObject({ version: 4 });
    const photo = { photo_key: await upload(carer) };
    expect(await carer.must.put(`/diary/${awaitingPhoto.id}/photo`, photo)).toMatchObject(photo);
    await createClient(server).must.post('/auth/refresh', relative.tokens);
    await signIn(server, invite.email, invite.code);
}

test.each(Object.keys(ENGINES))('a released home on %s opens whole, and so does its backup', async (engine) => {
    const backup = scratch(`${engine}.backup`);
    const { home, before, place } = await releasedHome(engine, backup);
    const fresh = await catalogOf(await started(startServer, { env: await ENGINES[engine]() }));
    const restored = { env: await ENGINES[engine](), dataDir: scratch(engine) };
    expect(
        await carehome(['restore', backup, '--moving'], { ...restored.env, DATA_DIR: restored.dataDir }),
    ).toMatchObject(succeeded);

    for (const options of [place, restored]) {
        const server = await started(startServer, options);
        await expectWhole(server, home, before);
        expect(await catalogOf(server)).toEqual(fresh);
        await expectToGoOn(server, home);
    }
});

test.each(Object.keys(ENGINES))('a released backup restores closed on %s, and with no key', async (engine) => {
    const backup = scratch(`${engine}-closed.backup`);
    const { home, place } = await releasedHome(engine, backup);
    const env = { ...(await ENGINES[engine]()), DATA_DIR: scratch(`${engine}-closed`) };
    writeFileSync(scratch('cut'), readFileSync(backup).subarray(0, -1));
    expect(await carehome(['restore', scratch('cut')], env)).toMatchObject(refusedAs('damaged, cut short'));
    expect(await carehome(['restore', backup], env)).toMatchObject(succeeded);

    const server = await started(startServer, { env, dataDir: env.DATA_DIR });
    expect((await createClient(server, home.admin.tokens).get('/me')).status).toBe(401);
    const admin = await signIn(server, home.admin.email);
    expect((await admin.must.get('/restore')).entries).toContainEqual(expect.objectContaining({ id: home.edited.id }));
    await admin.must.post('/reopen', {});
    await signIn(server, home.relative.email);

    // One from before the upgrade's first start, when there are no tallies yet, and one from after it.
    for (const [name, settings] of Object.entries({ before: { ...place.env, DATA_DIR: place.dataDir }, after: env })) {
        await carehome(['backup-key'], settings);
        expect(await carehome(['backup', scratch(`${engine}-${name}`)], settings)).toMatchObject(succeeded);
    }
    // The tallies include what the release stored.
    await server.sql(`delete from diary_versions where ended_as = 'withdrawn'`);
    expect(await carehome(['backup', scratch('short')], env)).toMatchObject(refusedAs('diary_versions holds'));
});

test('it catches a migration that drops a row, and an edit that reaches only fresh databases', async () => {
    const program = nextRelease({
        'migrations/999_next.sql': `delete from diary_versions where ended_as = 'withdrawn'`,
        'migrations/003_diary.sql': ['between 1 and 2000', 'between 1 and 3000'],
    });
    const { home, before, place } = await releasedHome('PostgreSQL');
    const server = await started(startServer, { ...place, program });
    const fresh = await started(startServer, { env: await ENGINES.PostgreSQL(), program });

    await expect(expectWhole(server, home, before)).rejects.toThrow('rows lost from diary_versions');
    const upgraded = await catalogOf(server);
    expect((await catalogOf(fresh)).filter((line) => !upgraded.includes(line))).toEqual([
        expect.stringContaining('3000'),
    ]);
});
