import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { nextRelease } from '../support/NextRelease';
import {
    contentsOf,
    expectContents,
    expectHomeToWork,
    filesUnder,
    fillHome,
    refusedAs,
    succeeded,
    useScratch,
} from '../support/TestBackups';
import { carehome, startServer } from '../support/TestServer';
import { filesOf } from '../support/TestUploads';

const scratch = useScratch();
const file = scratch('home.backup');
let server, home, source;

beforeAll(async () => {
    server = await startServer();
    home = await fillHome(server);
    source = await contentsOf(server);
    expect(await carehome(['backup', file], server.env)).toMatchObject(succeeded);
});
afterAll(() => server?.stop());

test('a running server’s backup is its owner’s alone, and restores row for row and file for file', async () => {
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(readdirSync(join(server.dataDir, 'media/incoming'))).toEqual([]);

    expect(await carehome(['restore', file], { DATA_DIR: scratch('restored') })).toMatchObject(succeeded);
    const restored = await startServer({ dataDir: scratch('restored') });
    onTestFinished(() => restored.stop());
    await expectContents(restored, source);
    await expectHomeToWork(restored, home);
}, 180_000);

test.runIf(inject('long'))(
    'a later release restores an earlier backup and migrates it, and not the other way round',
    async () => {
        const program = nextRelease({
            'rules/residents.sql': ['room', 'bedroom'],
            'migrations/999_next.sql': `
        alter table residents rename column room to bedroom;
        create table counted (id integer generated always as identity, rooms text, twice integer generated always as (id * 2) stored);
        insert into counted (rooms) select string_agg(bedroom, ',' order by bedroom) from residents;`,
        });
        const [env, again] = [{ DATA_DIR: scratch('upgraded') }, { DATA_DIR: scratch('upgraded-again') }];
        expect(await carehome(['restore', file], env, program)).toMatchObject(succeeded);
        expect(await carehome(['backup', scratch('next.backup')], env, program)).toMatchObject(succeeded);

        expect(await carehome(['restore', scratch('next.backup')], again)).toMatchObject(refusedAs('newer release'));
        expect(existsSync(again.DATA_DIR)).toBe(false);

        expect(await carehome(['restore', scratch('next.backup')], again, program)).toMatchObject(succeeded);
        const upgraded = await startServer({ dataDir: again.DATA_DIR, program });
        onTestFinished(() => upgraded.stop());
        await upgraded.sql('insert into counted default values');
        expect(await upgraded.sql('select * from counted order by id')).toEqual([
            { id: 1, rooms: '4,7', twice: 2 },
            { id: 2, rooms: null, twice: 4 },
        ]);
    },
    180_000,
);

test.each([
    ['one changed bit', (bytes) => bytes.map((byte, place) => (place === bytes.length >> 1 ? byte ^ 1 : byte))],
    ['a missing end', (bytes) => bytes.subarray(0, -1)],
    ['nothing in it', () => ''],
])('a file with %s is refused and nothing is made', async (_, damage) => {
    writeFileSync(scratch('damaged'), damage(readFileSync(file)));
    const result = await carehome(['restore', scratch('damaged')], { DATA_DIR: scratch('untouched') });
    expect(result).toMatchObject(refusedAs('damaged, cut short'));
    expect(existsSync(scratch('untouched'))).toBe(false);
});

test('a data folder or a media folder in use is refused and stays as it was', async () => {
    const sharedMedia = { DATA_DIR: scratch('untouched'), MEDIA_DIR: join(server.dataDir, 'media') };
    for (const env of [server.env, sharedMedia])
        expect(await carehome(['restore', file], env)).toMatchObject(refusedAs('is not empty'));
    await expectContents(server, source);
    expect(existsSync(scratch('untouched'))).toBe(false);
});

test('backup overwrites nothing, and refuses a folder that holds no home', async () => {
    mkdirSync(scratch('kept'));
    writeFileSync(scratch('kept/notes.txt'), 'Mine');
    const before = filesUnder(scratch(), ['kept']);
    expect(await carehome(['backup', scratch('kept/notes.txt')], server.env)).toMatchObject(refusedAs('exists'));
    const wrongFolder = await carehome(['backup', scratch('kept/new')], { DATA_DIR: scratch('kept') });
    expect(wrongFolder).toMatchObject(refusedAs('no home to back up'));
    expect(filesUnder(scratch(), ['kept'])).toEqual(before);
});

test('a photo lost from the disk fails the command, and the rest is still saved', async () => {
    for (const path of filesOf(server, home.entry.photo_key)) rmSync(path);
    const result = await carehome(['backup', scratch('partial')], server.env);
    expect(result).toMatchObject(refusedAs(`no file for 1 of .*${home.entry.photo_key}`));
    expect(existsSync(scratch('partial'))).toBe(true);
});
