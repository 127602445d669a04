import { afterAll, beforeAll, expect, test } from 'vitest';
import { changeLastBackup, hoursAgo, makeKey, succeeded, useScratch } from '../support/TestBackups';
import { createClient } from '../support/TestClient';
import { faultyDisk } from '../support/TestDisk';
import { addMember, createHome, mailsTo } from '../support/TestHome';
import { runJob } from '../support/TestJobs';
import { carehome, startServer } from '../support/TestServer';

const scratch = useScratch();
let server, home, deputy;

const disk = faultyDisk();
/** In gigabytes. */
const setDisk = (free, total = 100) => disk.set({ freeMegabytes: free * 1024, totalMegabytes: total * 1024 });

beforeAll(async () => {
    setDisk(50);
    server = await startServer({ env: disk.env });
    home = await createHome(server);
    deputy = await addMember(server, home.admin, 'admin');
});
afterAll(() => server.stop().then(disk.mend));

const warnings = async () => (await home.admin.must.get('/status')).warnings.filter((name) => name !== 'no_relay');
const mailed = (member, subject) => mailsTo(server, member.email).filter((mail) => mail.includes(subject)).length;

/** A job does not start while it is running, so its second start shows that its first has ended. */
async function mailWarnings() {
    for (let run = 0; run < 2; run++) {
        await runJob(server, 'mail-warnings');
        await expect
            .poll(() => server.sql(`select 1 from job_runs where name = 'mail-warnings' and due_at <= now()`))
            .toEqual([]);
    }
}

test('a filling disk is mailed to each admin once, also over a restart, and again when it has cleared and returns', async () => {
    const counts = () => [home.admin, deputy, home.employee].map((member) => mailed(member, 'disk is filling up'));
    expect(await warnings()).toEqual([]);
    setDisk(9);
    expect(await warnings()).toEqual(['disk_filling']);
    await mailWarnings();
    expect(counts()).toEqual([1, 1, 0]);
    await server.restart();
    await mailWarnings();
    expect(counts()).toEqual([1, 1, 0]);

    setDisk(11);
    await mailWarnings();
    expect([await warnings(), counts()]).toEqual([[], [1, 1, 0]]);
    setDisk(9);
    await expect.poll(() => runJob(server, 'mail-warnings').then(counts)).toEqual([2, 2, 0]);
}, 120_000);

test('a small disk counts as filling in its last fifth', async () => {
    setDisk(4.1, 20);
    expect(await warnings()).toEqual([]);
    setDisk(3.9, 20);
    expect(await warnings()).toEqual(['disk_filling']);
    setDisk(50);
});

// PostgreSQL's disk is its own, and shows only in its errors.
test.skipIf(process.env.TEST_POSTGRES_URL)('a full disk fails the health check until there is room', async () => {
    const health = async () => (await createClient(server).get('/health')).status;
    setDisk(0.001);
    expect(await health()).toBe(507);
    expect(await warnings()).toContain('disk_full');
    setDisk(50);
    expect(await health()).toBe(200);
});

test('two days without a good backup are warned of and mailed, and a wrong clock does not silence that', async () => {
    await server.sql('update facilities set created_at = $1', [hoursAgo(47)]);
    expect(await warnings()).toEqual([]);
    await server.sql('update facilities set created_at = $1', [hoursAgo(49)]);
    expect(await warnings()).toEqual(['backup_overdue']);
    await runJob(server, 'mail-warnings');
    await expect.poll(() => mailed(home.admin, 'No backup has succeeded for two days')).toBe(1);

    await makeKey(server, scratch('key'));
    expect(await carehome(['backup', scratch('backup')], server.env)).toMatchObject(succeeded);
    expect(await warnings()).toEqual([]);
    for (const [hours, expected] of [
        [47, []],
        [49, ['backup_overdue']],
        [-8760, ['backup_overdue']],
    ]) {
        changeLastBackup(server, { created_at: hoursAgo(hours) });
        expect(await warnings(), `${hours} hours ago`).toEqual(expected);
    }
});
