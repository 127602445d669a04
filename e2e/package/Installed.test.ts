import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { heicFile } from '../../backend/test/support/MediaFiles';
import { inviteFirstAdmin, inviteMember, writeEntry } from '../../backend/test/support/TestHome';
import { ROOT } from '../../backend/test/support/TestServer';
import { addVideo, upload } from '../../backend/test/support/TestUploads';
import { useSite } from '../support/Site';

const run = promisify(execFile);
const folder = mkdtempSync(join(tmpdir(), 'carehome-installed-'));
const program = join(folder, 'bin/carehome');

beforeAll(async () => {
    const { stdout } = await run('npm', ['pack', '--json', '--pack-destination', folder], { cwd: ROOT });
    const tarball = join(folder, JSON.parse(stdout)[0].filename);
    await run('npm', ['install', '--global', '--prefix', folder, '--prefer-offline', '--no-audit', tarball], {
        cwd: folder,
    });
});
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const site = useSite({ program, dataDir: join(folder, 'data') });

test('installed from its tarball, carehome serves the diary with its web app and backs it up', async () => {
    const admin = await inviteFirstAdmin(site.server);
    const resident = await admin.must.post('/residents', { name: 'Edith Example' });
    const employee = await inviteMember(site.server, admin, 'employee');
    const relative = await inviteMember(site.server, admin, 'relative', { residents: [resident] });
    // The HEIC decoder, the video reader and the PDF writer each load files of their own.
    const photo_key = await upload(employee, { content_type: 'image/heic' }, await heicFile());
    const { occurred_at } = await writeEntry(employee, resident, { text: 'Soup and a roll.', photo_key });
    await addVideo(relative, resident);
    const day = occurred_at.slice(0, 10);
    const pdf = await employee.must.get(`/residents/${resident.id}/diary/export?from=${day}&to=${day}&format=pdf`);
    expect(String(pdf)).toMatch(/^%PDF/);

    const app = await site.open(null);
    await app.signIn(relative);
    await app.page.getByText('Soup and a roll.').waitFor();

    await run(program, ['backup-key'], { cwd: folder, env: site.server.env });
    const { stdout } = await run(program, ['backup', 'home.backup'], { cwd: folder, env: site.server.env });
    expect(stdout).toContain('Backed up');
});
