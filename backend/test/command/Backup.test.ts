import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { tryLock } from 'fs-native-extensions';
import {
    closeSync,
    openSync,
    existsSync,
    mkdirSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
    writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { nextRelease } from '../support/NextRelease';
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
import { withFaults } from '../support/TestDisk';
import { carehome, startServer } from '../support/TestServer';
import { filesOf } from '../support/TestUploads';

const scratch = useScratch();
const file = scratch('home.backup');
const key = scratch('home.key');
const restore = (from, env, program?) => carehome(['restore', from, '--key', key, '--moving'], env, program);
let server, home, source, withoutKey;

beforeAll(async () => {
    server = await startServer();
    home = await fillHome(server);
    source = await contentsOf(server);
    withoutKey = await carehome(['backup', file], server.env);
    await makeKey(server, key);
    expect(await carehome(['backup', file], server.env)).toMatchObject(succeeded);
});
afterAll(() => server?.stop());

/** The contents of every file below a folder, unzipped if it is zipped. */
const bytesUnder = (folder) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => readFileSync(join(entry.parentPath, entry.name)))
        .map((bytes) => (bytes[0] === 0x1f && bytes[1] === 0x8b ? gunzipSync(bytes) : bytes));
const secretOf = ({ dataDir }) => readFileSync(join(dataDir, 'keys/secret'), 'utf8').trim();

test('there is no backup without a key, whose secret half is shown once and not kept', async () => {
    expect(withoutKey).toMatchObject(refusedAs('"carehome backup-key"'));
    const secret = readFileSync(key, 'utf8').trim().split('\n').at(-1);
    const publicHalf = () => readFileSync(join(server.dataDir, 'backup-key.pub'), 'utf8').trim();
    expect(await carehome(['backup-key'], server.env)).toMatchObject({ ...refusedAs('--replace'), stdout: '' });
    expect(publicHalf()).toBe(await identityToRecipient(secret));
    expect(bytesUnder(server.dataDir).filter((bytes) => bytes.includes(secret))).toEqual([]);

    const other = { DATA_DIR: scratch('rekeyed') };
    await carehome(['backup-key'], other);
    const { stdout } = await carehome(['backup-key', '--replace'], other);
    expect(readFileSync(join(other.DATA_DIR, 'backup-key.pub'), 'utf8').trim()).toBe(
        await identityToRecipient(stdout.trim().split('\n').at(-1)),
    );
});

test('the file alone gives away nothing', () => {
    const bytes = readFileSync(file);
    expect(bytes.subarray(0, 21).toString()).toBe('age-encryption.org/v1');
    for (const plain of [secretOf(server), 'manifest.json', 'PRIVATE KEY', home.photoBytes.subarray(0, 40)])
        expect(bytes.includes(plain)).toBe(false);
});

test('a key that is missing, mistyped or another is named as the cause, and one copied from paper is read', async () => {
    const secret = readFileSync(key, 'utf8').trim().split('\n').at(-1);
    const env = { DATA_DIR: scratch('untouched') };
    const withKey = (content, from = file) => {
        writeFileSync(scratch('tried.key'), content);
        return carehome(['restore', from, '--key', scratch('tried.key')], env);
    };
    expect(await carehome(['restore', file], env)).toMatchObject(refusedAs('is encrypted. Pass --key'));
    const pasted = await carehome(['restore', file, '--key', secret], env);
    expect(pasted).toMatchObject(refusedAs('name of a file'));
    expect(pasted.stderr).not.toContain(secret);
    expect(await withKey(await identityToRecipient(secret))).toMatchObject(refusedAs('holds no key'));
    expect(await withKey(secret.slice(0, -1))).toMatchObject(refusedAs('mistyped or cut short'));
    expect(await withKey(await generateX25519Identity())).toMatchObject(refusedAs('is not the one'));

    // Only the right key gets as far as the damage.
    writeFileSync(scratch('cut'), readFileSync(file).subarray(0, 1000));
    const typed = `\uFEFFMy key:\r\n${secret.toLowerCase().replace(/.{6}/g, '$& ')}\r\n`;
    expect(await withKey(Buffer.from(typed, 'utf16le'), scratch('cut'))).toMatchObject(refusedAs('damaged, cut short'));
    expect(existsSync(env.DATA_DIR)).toBe(false);
});

test('a running server’s backup is its owner’s alone, and restores row for row and file for file', async () => {
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(readdirSync(join(server.dataDir, 'media/incoming'))).toEqual([]);

    expect(await restore(file, { DATA_DIR: scratch('restored') })).toMatchObject(succeeded);
    const restored = await started({ dataDir: scratch('restored') });
    await expectContents(restored, source);
    await expectHomeToWork(restored, home);
}, 180_000);

test.runIf(inject('long'))(
    'a later release restores an earlier backup and migrates it, and not the other way round',
    async () => {
        const program = nextRelease({
            'rules/residents.sql': ['room', 'bedroom'],
            'rules/history.sql': ['r.room', 'r.bedroom'],
            'migrations/999_next.sql': `
        alter table residents rename column room to bedroom;
        create table counted (id integer generated always as identity, rooms text, twice integer generated always as (id * 2) stored);
        insert into counted (rooms) select string_agg(bedroom, ',' order by bedroom) from residents;`,
        });
        const [env, again] = [{ DATA_DIR: scratch('upgraded') }, { DATA_DIR: scratch('upgraded-again') }];
        expect(await restore(file, env, program)).toMatchObject(succeeded);
        expect(await carehome(['backup', scratch('next.backup')], env, program)).toMatchObject(succeeded);

        expect(await restore(scratch('next.backup'), again)).toMatchObject(refusedAs('newer release'));
        expect(existsSync(again.DATA_DIR)).toBe(false);

        expect(await restore(scratch('next.backup'), again, program)).toMatchObject(succeeded);
        const upgraded = await started({ dataDir: again.DATA_DIR, program });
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
    [
        'its last piece gone',
        (bytes) => bytes.subarray(0, bytes.indexOf('\n', bytes.indexOf('\n--- ') + 1) + 17 + 65_552),
    ],
    ['nothing in it', () => ''],
])('a file with %s is refused and nothing is made', async (_, damage) => {
    writeFileSync(scratch('damaged'), damage(readFileSync(file)));
    const result = await restore(scratch('damaged'), { DATA_DIR: scratch('untouched') });
    expect(result).toMatchObject(refusedAs('damaged, cut short'));
    expect(existsSync(scratch('untouched'))).toBe(false);
});

test('a data folder or a media folder in use is refused and stays as it was', async () => {
    const sharedMedia = { DATA_DIR: scratch('untouched'), MEDIA_DIR: join(server.dataDir, 'media') };
    for (const env of [server.env, sharedMedia])
        expect(await restore(file, env)).toMatchObject(refusedAs('is not empty'));
    await expectContents(server, source);
    expect(existsSync(scratch('untouched'))).toBe(false);
});

test('backup overwrites nothing, and refuses a folder that holds no home', async () => {
    mkdirSync(scratch('kept'));
    writeFileSync(scratch('kept/notes.txt'), 'Mine');
    const before = filesUnder(scratch(), ['kept']);
    expect(await carehome(['backup', scratch('kept/notes.txt')], server.env)).toMatchObject(refusedAs('exists'));
    const wrongFolder = await carehome(['backup', scratch('kept/new')], { DATA_DIR: scratch('kept') });
    expect(wrongFolder).toMatchObject(refusedAs('no home in'));
    expect(filesUnder(scratch(), ['kept'])).toEqual(before);
});

test('a backup that is killed leaves nothing readable, and the next one clears up after it', async () => {
    const [folder, incoming] = [scratch('nightly'), join(server.dataDir, 'media/incoming')];
    mkdirSync(folder);
    const env = { ...server.env, ...withFaults({ killAt: 'rename .*partial' }) };
    expect((await carehome(['backup', join(folder, 'monday')], env)).stdout).toBe('');
    expect(readdirSync(folder)).toEqual([expect.stringMatching(/partial$/)]);
    for (const bytes of [...bytesUnder(folder), ...bytesUnder(incoming)])
        expect([bytes.includes('Edith Example'), bytes.includes(secretOf(server))]).toEqual([false, false]);

    expect(await carehome(['backup', join(folder, 'tuesday')], server.env)).toMatchObject(succeeded);
    expect([readdirSync(folder), readdirSync(incoming)]).toEqual([['tuesday'], []]);
});

test('a backup waits its turn', async () => {
    const lock = openSync(join(server.dataDir, 'media/backup.lock'), 'a');
    expect(tryLock(lock)).toBe(true);
    const second = await carehome(['backup', scratch('second')], server.env);
    closeSync(lock);
    expect(second).toMatchObject(refusedAs('Another backup or restore is running'));
});

test('a backup that would take a disk’s last tenth is refused, and leaves no file', async () => {
    mkdirSync(scratch('tight'));
    const onDisk = (freeMegabytes) =>
        carehome(['backup', scratch('tight/home')], {
            ...server.env,
            ...withFaults({ freeMegabytes, totalMegabytes: 1000 }),
        });
    expect(await onDisk(100.001)).toMatchObject(refusedAs('would fill the disk'));
    expect([readdirSync(scratch('tight')), readdirSync(join(server.dataDir, 'media/incoming'))]).toEqual([[], []]);
    expect(await onDisk(110)).toMatchObject(succeeded);
});

test('a photo lost from the disk fails the command until the loss is accepted, and the rest is still saved', async () => {
    const warnings = async () => (await home.admin.must.get('/status')).warnings;
    for (const path of filesOf(server, home.entry.photo_key)) rmSync(path);
    const result = await carehome(['backup', scratch('partial')], server.env);
    expect(result).toMatchObject(refusedAs(`no file for 1 of .*${home.entry.photo_key}`));
    expect(existsSync(scratch('partial'))).toBe(true);
    expect(await warnings()).toContain('database_damaged');

    expect(await carehome(['backup', scratch('accepted'), '--accept-loss'], server.env)).toMatchObject(succeeded);
    expect(await carehome(['backup', scratch('later')], server.env)).toMatchObject(succeeded);
    expect(await warnings()).not.toContain('database_damaged');
});
