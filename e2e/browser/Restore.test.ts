import { expect, test } from 'vitest';
import { writeEntry } from '../../backend/test/support/TestHome';
import { axeProblems, layoutProblems } from '../support/access';
import { SIZES } from '../support/App';
import { button, shown } from '../support/diary';
import { writeNote } from '../support/editor';
import { useSite } from '../support/Site';

const site = useSite();

async function look(app, name) {
    for (const size of [SIZES.tablet, { width: 1440, height: 900 }, SIZES.small, SIZES.phone]) {
        await app.page.setViewportSize(size);
        await expect.poll(() => layoutProblems(app.page)).toEqual([]);
        await app.screenshot(`restore/${name}-${size.width}`);
    }
    expect(await axeProblems(app.page)).toEqual([]);
}

test('after a restore a carer is told to wait, an admin reviews and reopens, and the carer’s waiting note is sent', async () => {
    const { admin, employee, colleague, relative, resident } = await site.createHome();
    await admin.must.patch(`/members/${relative.id}`, { links: [{ resident_id: resident.id, health_notes: false }] });
    await writeEntry(employee, resident, { text: 'Knee a little stiff.', staff_only: true });
    await writeEntry(employee, resident, { text: 'This is about Samuel.' });
    const carer = await site.open(employee);
    await shown(carer, 'This is about Samuel.').waitFor();
    await carer.setOffline(true);
    await writeNote(carer, 'Written while the server was down.');

    await site.server.sql(`select internal.close_homes('2026-07-01T02:30:00Z')`);
    await carer.setOffline(false);
    await shown(carer, 'The home is closed for a check').waitFor();
    await shown(carer, '1 unsent note is kept').waitFor();
    await look(carer, 'sign-in');
    await carer.page.getByLabel('E-mail address').fill(employee.email);
    await button(carer, 'Send code').click();
    await shown(carer, 'Check your e-mail').waitFor();
    await shown(carer, 'only admins get a code').waitFor();

    const manager = await site.open(null);
    await manager.signIn(admin);
    await shown(manager, 'The home is closed after a restore').waitFor();
    await look(manager, 'banner');
    await button(manager, 'Check and reopen').click();
    await shown(manager, /1 July 2026 at 03:30/).waitFor();
    await look(manager, 'time');

    await button(manager, 'Check the members').click();
    await shown(manager, 'Edith Example (health notes withheld)').waitFor();
    await look(manager, 'members');
    await button(manager, new RegExp(`^${colleague.name}`)).click();
    await button(manager, 'Remove member').click();
    await manager.page.getByRole('dialog').getByRole('button', { name: 'Remove member' }).click();
    await button(manager, 'Restore member').waitFor();
    await button(manager, 'Back').click();
    await shown(manager, 'Step 2 of 3').waitFor();
    await expect.poll(() => button(manager, new RegExp(`^${colleague.name}`)).count()).toBe(0);

    await button(manager, 'Check the latest entries').click();
    await shown(manager, /Staff only\s+Knee a little stiff/).waitFor();
    await button(manager, /This is about Samuel/).click();
    await button(manager, 'Withdraw').click();
    await manager.page.getByRole('dialog').getByRole('textbox').fill('Wrong resident.');
    await button(manager, 'Withdraw entry').click();
    await manager.page.getByRole('dialog').waitFor({ state: 'detached' });
    await button(manager, 'Back').click();
    await button(manager, /Cara Carer · Withdrawn/).waitFor();
    await look(manager, 'entries');

    await manager.setOffline(true);
    await expect.poll(() => button(manager, 'Reopen the home').isDisabled()).toBe(true);
    await manager.setOffline(false);
    await button(manager, 'Reopen the home').click();
    await button(manager, 'Reopen').click();
    await shown(manager, 'Tell staff and families to sign in again').waitFor();
    await look(manager, 'open');
    await button(manager, 'Go to Admin').click();
    await button(manager, /^Access log/).click();
    await shown(manager, 'The home reopened').waitFor();
    expect(await button(manager, 'Check and reopen').count()).toBe(0);

    await shown(carer, 'The home is open again').waitFor();
    await button(carer, 'Use another address').click();
    await carer.signIn(employee);
    const stored = async () => (await site.server.sql('select text from diary_entries')).map(({ text }) => text);
    await expect.poll(stored).toContain('Written while the server was down.');
});

test('the Admin tab tells of the disk and the backups in a manager’s words', async () => {
    const { admin } = await site.createHome();
    const app = await site.open(admin, { path: '/admin', theme: 'dark', serviceWorkers: 'block' });
    await site.server.sql(`update facilities set created_at = now() - interval '3 days'`);
    await app.page.reload();
    await shown(app, 'No backup has succeeded for two days').waitFor();

    const status = {
        warnings: ['disk_full', 'database_damaged', 'disk_filling', 'backup_overdue'],
        certificate_expires_at: '2031-06-30T23:30:00Z',
        last_backup_at: '2026-07-01T02:30:00Z',
    };
    await app.context.route('**/api/status', (route) => route.fulfill({ json: status }));
    await app.page.reload();
    for (const words of ['disk is full', 'records are damaged', 'disk is filling up', /Last good backup: 1 Jul.*03:30/])
        await shown(app, words).waitFor();
    await look(app, 'warnings');
});
