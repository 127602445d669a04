import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { changeLastBackup, filesUnder, hoursAgo, makeKey, useScratch } from '../support/TestBackups';
import { faultyDisk, withFaults } from '../support/TestDisk';
import { createAuthority, scratchFolder, writePair } from '../support/TestCertificates';
import { createHome, writeEntry } from '../support/TestHome';
import { carehome, startServer } from '../support/TestServer';
import { freePort } from '../support/waiting';

const CHECKS = ['certificate', 'mail', 'disk', 'clock', 'database', 'relay', 'backup'];
const PUBLIC_URL = 'https://care.test';
const scratch = useScratch();
const authority = await createAuthority(['care.test']);
const received = [];
const smtp = new SMTPServer({
    ...(await authority.issue()),
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
        received.push(envelope.rcptTo[0].address);
        stream.resume().on('end', done);
    },
});
const roomyDisk = faultyDisk();
afterAll(roomyDisk.mend);
let server, home, withoutKey;

const certificate = async (validity?) => writePair(scratchFolder(), await authority.issue(undefined, validity));

/** Its status, and each check's line by the check's name. */
async function doctor(env, ...options) {
    const { status, stdout, stderr } = await carehome(['doctor', ...options], env);
    const lines = stdout.trimEnd().split('\n');
    const names = lines.map((line) => line.split(/ +/)[1]);
    expect([names, stderr]).toEqual([CHECKS, '']);
    const failing = names.filter((_, place) => lines[place].startsWith('FAIL'));
    return { status, failing, ...Object.fromEntries(names.map((name, place) => [name, lines[place]])) };
}

beforeAll(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    roomyDisk.set({ freeMegabytes: 50_000 });
    server = await startServer({ env: roomyDisk.env });
    home = await createHome(server);
    await writeEntry(home.employee, home.resident);
    withoutKey = await doctor(server.env);
    await makeKey(server, scratch('key'));
    await carehome(['backup', scratch('backup')], server.env);
});
afterAll(() => Promise.all([server?.stop(), smtp.close()]));

const wellSetUp = async () => ({
    ...server.env,
    ...(await certificate()),
    PUBLIC_URL,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    TURN_URLS: 'turns:relay.care.test:5349',
    TURN_SECRET: randomBytes(32).toString('hex'),
});

test('a new home on localhost fails only for having no backup key', () => {
    expect(withoutKey).toMatchObject({ status: 1, failing: ['backup'], backup: expect.stringContaining('backup-key') });
});

test('a healthy home passes, and its first admin or the given address gets a test message', async () => {
    const report = await doctor(await wellSetUp());
    expect(CHECKS.filter((name) => !report[name].startsWith('ok'))).toEqual([]);
    expect(report).toMatchObject({ status: 0, database: expect.stringContaining('1 diary entries') });
    await doctor(await wellSetUp(), '--mail-to', ' Operator@Example.org ');
    expect(received).toEqual([home.admin.email, 'operator@example.org']);
});

test.each([
    ['certificate', 'Renew the files', () => certificate({ until: 20 })],
    ['certificate', 'does not cover other.test', () => ({ PUBLIC_URL: 'https://other.test' })],
    ['mail', 'Set it, or nobody gets', () => ({ SMTP_URL: '' })],
    ['mail', 'cannot be reached', async () => ({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` })],
    ['disk', 'Free some space', () => withFaults({ freeMegabytes: 5000 })],
    ['relay', 'public name', () => ({ TURN_URLS: 'turn:127.0.0.1:3478?transport=tcp' })],
])('%s alone fails with “%s”', async (check, advice, change) => {
    const report = await doctor({ ...(await wellSetUp()), ...(await change()) });
    expect(report).toMatchObject({ status: 1, failing: [check], [check]: expect.stringContaining(advice) });
});

test('a clock that is behind the last record fails, until a newer one is stored', async () => {
    await server.sql(`update diary_entries set created_at = now() + interval '1 day'`);
    expect(await doctor(server.env)).toMatchObject({ failing: ['clock'], clock: expect.stringContaining('set-ntp') });
    await writeEntry(home.employee, home.resident);
    expect((await doctor(server.env)).failing).toEqual([]);
});

test('it works with the server stopped, finds an old backup, and changes no key under the wrong settings', async () => {
    await server.kill('SIGTERM');
    changeLastBackup(server, { created_at: hoursAgo(49) });
    const keys = filesUnder(server.dataDir, ['keys', 'tls']);
    const report = await doctor({ ...(await wellSetUp()), TLS_CERT_FILE: '', TLS_KEY_FILE: '' });
    expect(report).toMatchObject({ status: 1, failing: ['backup'], database: expect.stringMatching(/^ok/) });
    expect(filesUnder(server.dataDir, ['keys', 'tls'])).toEqual(keys);
});

test('in a folder with no home it says so, and makes nothing', async () => {
    const report = await doctor({ DATA_DIR: scratch('nowhere') });
    expect(report).toMatchObject({ status: 1, database: expect.stringContaining('no home in') });
    expect(existsSync(scratch('nowhere'))).toBe(false);
});
