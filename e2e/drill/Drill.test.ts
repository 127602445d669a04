import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, inject, test } from 'vitest';
import { createDatabase } from '../../backend/test/support/Postgres';
import {
    fillHome,
    filesUnder,
    makeKey,
    serveFrom,
    started,
    succeeded,
    useScratch,
} from '../../backend/test/support/TestBackups';
import { createClient, openSocket, send } from '../../backend/test/support/TestClient';
import { createHome, mailsTo, newAddress, requestCode, signIn, writeEntry } from '../../backend/test/support/TestHome';
import { runJob } from '../../backend/test/support/TestJobs';
import { carehome, COMMAND, ROOT } from '../../backend/test/support/TestServer';
import { addVideo } from '../../backend/test/support/TestUploads';

const scratch = useScratch();
const ENGINES = {
    embedded: async () => ({ DATABASE_URL: '' }),
    PostgreSQL: async () => ({ DATABASE_URL: await createDatabase(inject('postgresUrl')) }),
};
const MEMBERS = ['admin', 'employee', 'colleague', 'relative', 'otherRelative', 'residentLogin'];

async function erase(admin, member) {
    const request = await member.must.post('/deletion-requests', {});
    await admin.must.patch(`/deletion-requests/${request.id}`, { state: 'done' });
}

test.each(Object.keys(ENGINES))(
    'on %s: back up, change access, lose the folder, restore with the key',
    async (engine) => {
        const lost = await started({ env: await ENGINES[engine]() });
        const setUpToken = /setup#(\S+)/.exec(lost.output())[1];
        const home = await fillHome(lost);
        const { employee, colleague, relative, otherRelative, resident } = home;
        const diary = `/residents/${resident.id}/diary`;
        const misfiled = await writeEntry(employee, resident, { text: 'This is about Samuel.' });
        const invite = await home.admin.must.post('/invites', { email: newAddress(), role: 'employee' });
        const before = {
            inviteeCode: await requestCode(lost, invite.email),
            adminCode: await requestCode(lost, home.admin.email),
            tabletCode: (await employee.must.post(`/residents/${home.otherResident.id}/tablet-code`, {})).code,
            link: (await home.admin.must.get(`/media/${home.entry.photo_key}/links`)).url,
        };
        const [backup, key] = [scratch(`${engine}.backup`), await makeKey(lost, scratch(`${engine}.key`))];
        expect(await carehome(['backup', backup], lost.env)).toMatchObject(succeeded);

        const changeAccess = async (admin) => {
            await admin.must.delete(`/members/${colleague.id}`);
            await admin.must.patch(`/members/${relative.id}`, { links: [] });
            await admin.must.delete(`/invites/${invite.id}`);
            await admin.must.post(`/diary/${misfiled.id}/withdraw`, { reason: 'Wrong resident' });
        };
        await changeAccess(home.admin);
        await erase(home.admin, otherRelative);
        await employee.must.post('/auth/sign-out', {});
        await lost.kill();
        rmSync(lost.dataDir, { recursive: true });

        const env = { ...lost.env, ...(await ENGINES[engine]()) };
        expect(await carehome(['restore', backup, '--key', key], env)).toMatchObject(succeeded);
        const server = await serveFrom(env);
        expect(server.ca, 'devices still trust it').toBe(lost.ca);
        const visitor = createClient(server);

        async function expectNothingOldToWork() {
            for (const { tokens } of MEMBERS.map((name) => home[name])) {
                expect((await createClient(server, tokens).get(diary)).status).toBe(401);
                expect((await visitor.post('/auth/refresh', tokens)).status).toBe(401);
                expect((await openSocket(server, tokens.access_token)).closeCode).toBeDefined();
            }
            const invitee = { email: invite.email, code: before.inviteeCode, invite_code: invite.code };
            const setup = {
                token: setUpToken,
                name: 'Mine',
                time_zone: 'UTC',
                admin_email: newAddress(),
                admin_name: 'Me',
            };
            const answers = [
                await visitor.post('/auth/verify', invitee),
                await visitor.post('/auth/verify', { email: home.admin.email, code: before.adminCode }),
                await visitor.post('/auth/tablet', { code: before.tabletCode }),
                await visitor.post('/setup', setup),
                await send(server, 'GET', before.link),
            ];
            expect(answers.map(({ body }) => body.code)).toEqual([
                'code_refused',
                'code_refused',
                'tablet_code_refused',
                'setup_refused',
                'link_expired',
            ]);
        }
        await expectNothingOldToWork();
        for (const table of ['sessions', 'sign_in_codes', 'tablet_codes', 'notification_mails', 'waiting_mails'])
            expect(await server.sql(`select 1 from ${table}`), table).toEqual([]);

        // Neither asking for a code nor anything that an admin does mails anyone else.
        const others = [invite, ...MEMBERS.slice(1).map((name) => home[name])].map(({ email }) => email);
        for (const email of others) await visitor.must.post('/auth/request-code', { email });
        const admin = await signIn(server, home.admin.email);
        await addVideo(admin, resident);
        await server.sql('update notification_mails set due_at = now()');
        await runJob(server, 'mail-notifications');
        await expect.poll(() => server.sql('select 1 from notification_mails')).toEqual([]);

        expect((await admin.must.get('/restore')).entries[0]).toMatchObject({ id: misfiled.id, text: misfiled.text });
        expect((await admin.must.get(`/members/${relative.id}`)).links).toHaveLength(1);
        await changeAccess(admin);
        await admin.must.put(`/members/${otherRelative.id}/email`, { email: newAddress() });
        await admin.must.delete(`/members/${otherRelative.id}`);
        expect(others.flatMap((email) => mailsTo(server, email))).toEqual([]);
        await admin.must.post('/reopen', {});
        await expect
            .poll(() => mailsTo(server, otherRelative.email))
            .toEqual([expect.stringContaining('address was changed')]);

        await expectNothingOldToWork();
        expect((await (await signIn(server, relative.email)).get(diary)).status).toBe(404);
        const { items } = await (await signIn(server, employee.email)).must.get(diary);
        expect(items).toMatchObject([
            { id: misfiled.id, text: null },
            { id: home.entry.id, text: home.entry.text },
        ]);
    },
);

test('the age and tar programs open a backup, with all that backup-key printed as the key file', async () => {
    const server = await started();
    await fillHome(server);
    const key = await makeKey(server, scratch('standard.key'));
    expect(await carehome(['backup', scratch('standard')], server.env)).toMatchObject(succeeded);

    mkdirSync(scratch('opened'));
    execFileSync('age', ['--decrypt', '--identity', key, '--output', scratch('standard.tar'), scratch('standard')]);
    execFileSync('tar', ['-xf', scratch('standard.tar'), '-C', scratch('opened')]);
    const { format, tables } = JSON.parse(readFileSync(scratch('opened/manifest.json'), 'utf8'));
    const residents = tables.findIndex(({ name }) => name === 'public.residents');
    expect(format).toBe(2);
    expect(gunzipSync(readFileSync(scratch(`opened/rows/${residents}-0.json.gz`))).toString()).toContain(
        'Edith Example',
    );
    expect(filesUnder(scratch('opened'), ['files'])).toEqual(filesUnder(`${server.dataDir}/media`, ['files']));
});

test('the manual’s nightly script keeps the newest 14, and deletes nothing after a failure', async () => {
    const server = await started();
    const { employee, resident } = await createHome(server);
    await writeEntry(employee, resident);
    await makeKey(server, scratch('nightly.key'));
    const folder = scratch('nightly');
    mkdirSync(folder);
    const earlier = Array.from({ length: 16 }, (_, day) => `day ${day + 10}.backup`);
    for (const [day, name] of earlier.entries()) {
        writeFileSync(`${folder}/${name}`, 'An earlier backup');
        utimesSync(`${folder}/${name}`, day * 86_400, day * 86_400);
    }
    const [script] = /^#!\/bin\/sh$[^]*?(?=^END$)/m.exec(readFileSync(`${ROOT}/docs/technical/backup.md`, 'utf8'));
    const here = script
        .replace('/var/backups/carehome', folder)
        .replace('carehome-admin', `${process.execPath} ${COMMAND}`);
    const night = () => spawnSync('sh', ['-c', here], { env: server.env }).status;

    expect(night()).toBe(0);
    const kept = readdirSync(folder).sort();
    expect(kept).toEqual([expect.stringMatching(/^\d{4}-.*\.backup$/), ...earlier.slice(3)]);

    writeFileSync(`${folder}/a fifteenth.backup`, 'By hand');
    await server.sql('delete from diary_entries');
    expect(night()).toBe(1);
    expect(readdirSync(folder).sort()).toEqual([...kept, 'a fifteenth.backup'].sort());
});
