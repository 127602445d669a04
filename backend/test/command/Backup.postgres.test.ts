import { existsSync } from 'node:fs';
import { expect, inject, test } from 'vitest';
import { createDatabase } from '../support/Postgres';
import {
    contentsOf,
    expectContents,
    expectHomeToWork,
    filesUnder,
    fillHome,
    makeKey,
    refusedAs,
    started,
    succeeded,
    useScratch,
} from '../support/TestBackups';
import { createHome } from '../support/TestHome';
import { carehome } from '../support/TestServer';
import { addPhoto } from '../support/TestUploads';

const scratch = useScratch();
const EMBEDDED = '';
const newDatabase = () => createDatabase(inject('postgresUrl'));

async function moved(server, name, DATABASE_URL, key) {
    const [file, DATA_DIR] = [scratch(`${name}.backup`), scratch(name)];
    expect(await carehome(['backup', file], server.env)).toMatchObject(succeeded);
    expect(await carehome(['restore', file, '--key', key, '--moving'], { DATA_DIR, DATABASE_URL })).toMatchObject(
        succeeded,
    );
    return started({ dataDir: DATA_DIR, env: { DATABASE_URL } });
}

test('a home moves from the embedded engine into PostgreSQL and back, row for row and file for file', async () => {
    const small = await started({ env: { DATABASE_URL: EMBEDDED } });
    const home = await fillHome(small);
    const key = await makeKey(small, scratch('small.key'));
    const source = await contentsOf(small);

    const grown = await moved(small, 'grown', await newDatabase(), key);
    await expectContents(grown, source);
    await expectHomeToWork(grown, home);

    const inPostgres = await contentsOf(grown);
    const taken = { DATA_DIR: scratch('untouched'), DATABASE_URL: grown.env.DATABASE_URL };
    expect(await carehome(['restore', scratch('grown.backup'), '--key', key], taken)).toMatchObject(
        refusedAs('is not empty'),
    );
    expect(existsSync(taken.DATA_DIR)).toBe(false);

    const back = await moved(grown, 'back', EMBEDDED, key);
    await expectContents(back, inPostgres);
    await expectHomeToWork(back, home);
}, 240_000);

test('a backup taken while photos come and go has the files of exactly its rows', async () => {
    const busy = await started();
    const { employee, resident } = await createHome(busy);
    const photos = await Promise.all(Array.from({ length: 12 }, () => addPhoto(employee, resident)));

    const key = await makeKey(busy, scratch('busy.key'));

    let churning = true;
    const churn = async () => {
        while (churning) {
            await employee.must.delete(`/photos/${photos.shift().id}`);
            photos.push(await addPhoto(employee, resident));
        }
    };
    const churners = [churn(), churn(), churn()];
    const copy = await moved(busy, 'busy', await newDatabase(), key).finally(() => (churning = false));
    await Promise.all(churners);

    const ready = await copy.sql(`select key from media where status = 'ready'`);
    expect(ready.length).toBeGreaterThanOrEqual(9);
    expect(Object.keys(filesUnder(copy.dataDir, ['media/files'])).sort()).toEqual(
        ready
            .flatMap(({ key }) => ['full', 'thumbnail'].map((size) => `media/files/${key.slice(0, 2)}/${key}.${size}`))
            .sort(),
    );
}, 180_000);
