import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { emptyPlace, makeKey, refusedAs, serveFrom, succeeded, useScratch } from '../support/TestBackups';
import { withFaults } from '../support/TestDisk';
import { createClient, refusal } from '../support/TestClient';
import { addMember, createHome, mailsTo, newAddress, openSession, signIn, writeEntry } from '../support/TestHome';
import { carehome, startServer } from '../support/TestServer';

const scratch = useScratch();
const SERVER_SECRET = randomBytes(32).toString('hex');
const restore = (env, ...options) => carehome(['restore', scratch('backup'), '--key', scratch('key'), ...options], env);
let live, home, nextDoor, deputy, entries, backupTime, place, restored, server, admin;

beforeAll(async () => {
    live = await startServer({ env: { SERVER_SECRET } });
    [home, nextDoor] = [await createHome(live), await createHome(live)];
    deputy = await addMember(live, home.admin, 'admin');
    await live.sqlAs(
        home.employee,
        `insert into diary_entries (resident_id, category, text) select $1, 'meal', 'Earlier.' from generate_series(1, 60)`,
        [home.resident.id],
    );
    entries = [await writeEntry(home.employee, home.resident), await writeEntry(home.employee, home.otherResident)];
    await writeEntry(nextDoor.employee, nextDoor.resident);
    await makeKey(live, scratch('key'));
    expect(await carehome(['backup', scratch('backup')], live.env)).toMatchObject(succeeded);
    backupTime = (await home.admin.must.get('/status')).last_backup_at;

    place = await emptyPlace(scratch('restored'));
    restored = await restore({ ...place, SERVER_SECRET });
    server = await startServer({ dataDir: place.DATA_DIR, env: place });
    admin = await signIn(server, home.admin.email);
}, 240_000);
afterAll(() => Promise.all([live?.stop(), server?.stop()]));

const isClosed = async (at) => (await createClient(at).must.get('/closed')).closed;

test('the command names the backup’s time and who can sign in', () => {
    expect(restored.status).toBe(0);
    for (const words of [backupTime, 'closed', home.admin.email, deputy.email])
        expect(restored.stdout).toContain(words);
});

test('a trial restore shares no secret with the live home, and will not be given that one again', async () => {
    expect(readFileSync(join(place.DATA_DIR, 'keys/secret'), 'utf8')).not.toContain(SERVER_SECRET);
    expect((await createClient(live, admin.tokens).get('/me')).status).toBe(401);
    expect(restored.stderr).toContain('SERVER_SECRET is the one from before the restore');

    await server.kill('SIGTERM');
    await expect(serveFrom({ ...place, SERVER_SECRET })).rejects.toThrow('SERVER_SECRET is the one from before');
    await server.restart();
});

test('an admin is shown the backup’s time and the latest entries of their own home', async () => {
    expect((await admin.must.get('/me')).facility.closed_at).toEqual(expect.any(String));
    const review = await admin.must.get('/restore');
    expect(Date.parse(review.restored_from)).toBe(Date.parse(backupTime));
    expect(review.entries).toHaveLength(50);
    expect(review.entries.slice(0, 2)).toMatchObject(entries.toReversed().map(({ id, text }) => ({ id, text })));
});

test('the database itself gives nobody else a session or a row', async () => {
    await expect(openSession(server, home.employee)).rejects.toThrow('home_closed');
    for (const member of [home.employee, home.relative, home.residentLogin]) {
        for (const table of ['diary_entries', 'residents', 'members'])
            expect(await server.sqlAs(member, `select 1 from ${table}`), table).toEqual([]);
    }

    await live.sql('update facilities set closed_at = now() where id = $1', [nextDoor.id]);
    expect(await nextDoor.employee.get('/me')).toMatchObject(refusal(403, 'home_closed'));
});

test('an admin can let nobody in by an invite, a tablet or a change of role, but can invite another admin', async () => {
    const closed = refusal(403, 'home_closed');
    expect(await admin.post('/invites', { email: newAddress(), role: 'employee' })).toMatchObject(closed);
    expect(await admin.post(`/residents/${home.otherResident.id}/tablet-code`, {})).toMatchObject(closed);

    const demoted = await signIn(server, deputy.email);
    await admin.must.patch(`/members/${deputy.id}`, { role: 'employee' });
    expect((await demoted.get('/me')).status).toBe(401);

    const email = newAddress();
    const { stdout } = await carehome(['invite-admin', '--email', email, '--facility', home.id], server.env);
    await signIn(server, email, stdout.trim().split('\n').at(-1));
});

test('others get no code and the usual answer, and asking often does not keep them out after the reopening', async () => {
    const { email } = home.employee;
    for (let time = 0; time < 10; time++)
        expect(await createClient(server).must.post('/auth/request-code', { email })).toEqual({});
    expect(mailsTo(server, email)).toEqual([]);

    const socket = await admin.openSocket();
    await Promise.all([1, 2].map(() => admin.must.post('/reopen', {})));
    await socket.heard({ type: 'access.changed' });
    expect((await admin.must.get('/me')).facility.closed_at).toBeNull();
    const log = (await admin.must.get('/audit-log')).items.filter(({ action }) => action.startsWith('home_'));
    expect(log).toMatchObject([{ action: 'home_reopened', actor_id: admin.id }, { action: 'home_restored' }]);
    await writeEntry(await signIn(server, email), home.resident);
});

test('each home of a server is reopened by its own admin', async () => {
    await expect(openSession(server, nextDoor.employee)).rejects.toThrow('home_closed');
    expect(await isClosed(server)).toBe(true);
    await (await signIn(server, nextDoor.admin.email)).must.post('/reopen', {});
    expect(await isClosed(server)).toBe(false);
});

test('the restored home goes on making backups with the same key', async () => {
    expect(await carehome(['backup', scratch('next')], server.env)).toMatchObject(succeeded);
    const publicHalf = ({ dataDir }) => readFileSync(join(dataDir, 'backup-key.pub'), 'utf8');
    expect(publicHalf(server)).toBe(publicHalf(live));
});

test.each([
    ...(inject('long')
        ? [
              ['as it begins to unpack', 'mkdtemp .*backup-'],
              ['as it changes the secret', 'rename .*keys/secret'],
              ['before it places the keys', 'cp .*keys'],
              ['before it places the media', 'rename .*/files$'],
          ]
        : []),
    ['at its last step', 'rm .*/restoring$'],
])(
    'a restore killed %s is marked as unfinished, and has left no open home',
    async (when, killAt) => {
        const env = await emptyPlace(scratch(when));
        expect((await restore({ ...env, ...withFaults({ killAt }) })).stdout).toBe('');
        const mark = join(env.DATA_DIR, 'restoring');
        expect(existsSync(mark)).toBe(true);
        await expect(serveFrom(env)).rejects.toThrow('has not finished');

        if (existsSync(join(env.DATA_DIR, 'keys'))) {
            expect(await restore(env)).toMatchObject(refusedAs('is not empty'));
            expect(readFileSync(join(env.DATA_DIR, 'keys/secret'), 'utf8')).not.toContain(SERVER_SECRET);
            if (!existsSync(join(env.DATA_DIR, 'media/files'))) return;
            rmSync(mark, { recursive: true });
            expect(await isClosed(await serveFrom(env))).toBe(true);
        } else {
            // A second try that fails keeps the mark.
            expect((await carehome(['restore', scratch('backup')], env)).status).toBe(1);
            expect(existsSync(mark)).toBe(true);
            expect(await restore(await emptyPlace(env.DATA_DIR))).toMatchObject(succeeded);
            expect([existsSync(mark), readdirSync(join(env.DATA_DIR, 'media/incoming'))]).toEqual([false, []]);
        }
    },
    180_000,
);
