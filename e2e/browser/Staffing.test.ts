import { expect, test } from 'vitest';
import { createClient } from '../../backend/test/support/TestClient';
import { newAddress, openSession } from '../../backend/test/support/TestHome';
import { accessProblems } from '../support/access';
import { confirm, press } from '../support/dialogs';
import { shown } from '../support/diary';
import { useSite } from '../support/Site';

const site = useSite();

test('an admin ends the session on a lost phone, and gives a carer’s access an end', async () => {
    const home = await site.createHome();
    const lost = createClient(site.server, await openSession(site.server, home.employee, 'Lost phone'));
    const app = await site.open(home.admin, { path: `/admin/members/${home.employee.id}`, size: 'tablet' });
    const { page } = app;
    await press(page, 'End session on Lost phone');
    await confirm(page, 'End session');
    await expect.poll(() => page.getByText('Lost phone', { exact: true }).count()).toBe(0);
    expect([(await lost.get('/me')).status, (await home.employee.get('/me')).status]).toEqual([401, 200]);

    await press(page, 'Access ends');
    await confirm(page, 'In 12 hours');
    await shown(app, 'They are then removed.').waitFor();
    await app.screenshot('admin-member');
    await press(page, 'Save changes');
    const hoursLeft = async () =>
        (Date.parse((await home.employee.must.get('/me')).access_ends_at) - Date.now()) / 3_600_000;
    await expect.poll(hoursLeft).toBeCloseTo(12, 1);
});

test.each(['Add to it', 'Replace it'])(
    'a second invite to one address shows the first, and offers "%s"',
    async (choice) => {
        const home = await site.createHome();
        const email = newAddress();
        await home.admin.must.post('/invites', {
            email,
            role: 'relative',
            display_name: 'Pat',
            resident_ids: [home.resident.id],
            health_notes: false,
        });
        const app = await site.open(home.admin, { path: `/admin/invite?resident=${home.otherResident.id}` });
        const { page } = app;
        const stored = async () => (await home.admin.must.get('/invites')).items;
        await page.getByLabel('E-mail address').fill(` ${email.toUpperCase()}`);
        await press(page, 'Access ends');
        await confirm(page, 'In a week');
        await press(page, 'Send invite');

        expect(await page.getByRole('dialog').innerText()).toContain(
            'Pat · Relative · Edith Example · Health notes withheld',
        );
        expect(await accessProblems(page)).toEqual([]);
        await app.screenshot('invite-open');
        expect(await stored()).toMatchObject([{ resident_ids: [home.resident.id] }]);
        await press(page, choice);
        await page.getByTestId('invite-code').waitFor();
        await confirm(page, 'Done');
        await page.waitForURL((url) => url.pathname !== '/admin/invite');

        const added = {
            display_name: 'Pat',
            resident_ids: [home.resident.id, home.otherResident.id],
            health_notes: false,
        };
        const replaced = { resident_ids: [home.otherResident.id], health_notes: true };
        expect(await stored()).toMatchObject([
            { ...(choice === 'Add to it' ? added : replaced), access_ends_at: expect.any(String) },
        ]);
    },
);

test('inviting a relative who is a member already offers to link them', async () => {
    const home = await site.createHome();
    const app = await site.open(home.admin, { path: `/admin/invite?resident=${home.otherResident.id}` });
    const { page } = app;
    await page.getByLabel('E-mail address').fill(home.relative.email);
    await page.getByRole('switch', { name: 'Health notes' }).click();
    await press(page, 'Send invite');
    expect(await page.getByRole('dialog').innerText()).toMatch(
        /Robin Example is a member already.*Samuel Sample \(Room 7\), without health notes/s,
    );
    await app.screenshot('invite-link');
    await confirm(page, 'Link them');
    await page.waitForURL((url) => url.pathname !== '/admin/invite');

    const { links } = await home.admin.must.get(`/members/${home.relative.id}`);
    expect(Object.fromEntries(links.map((link) => [link.resident_id, link.health_notes]))).toEqual({
        [home.resident.id]: true,
        [home.otherResident.id]: false,
    });
    expect((await home.admin.must.get('/invites')).items).toEqual([]);
});
