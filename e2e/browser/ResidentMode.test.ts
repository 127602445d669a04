import { expect, test } from 'vitest';
import { writeEntry } from '../../backend/test/support/TestHome';
import { addPhoto } from '../../backend/test/support/TestUploads';
import { accessProblems } from '../support/access';
import { button, entryCards, shown } from '../support/diary';
import { byTestId, CAMERA, inDialog, onVideo, record } from '../support/media';
import { useSite } from '../support/Site';
import { openTab } from '../support/tabs';

const site = useSite();

const NOT_FOR_RESIDENTS = /^(Add|Record|Delete|Edit|Withdraw|Report|Options|Send|Call now|Schedule)/;

test('a carer signs a tablet in, the resident looks and listens, and an admin signs it out', async () => {
    const home = await site.createHome();
    const resident = home.otherResident;
    await writeEntry(home.employee, resident);
    await addPhoto(home.employee, resident, { caption: 'In the garden' });
    const relative = await site.open(home.otherRelative, { path: '/messages', permissions: CAMERA });
    await record(relative);
    await button(relative, 'Send').click();

    const carer = await site.open(home.employee, { path: '/profile/tablet' });
    await button(carer, /^Samuel Sample/).click();
    await button(carer, 'Make a code').click();
    const code = await byTestId(carer, 'tablet-code').innerText();
    await carer.screenshot('tablet-code');

    const tablet = await site.open(null, { size: 'tablet' });
    await button(tablet, 'Sign in a resident’s tablet').click();
    await tablet.page.getByLabel('Tablet code').fill('AAAA-AAAA-AAAA-AAAA');
    await button(tablet, 'Sign in').click();
    await shown(tablet, 'That code is wrong').waitFor();
    await tablet.page.getByLabel('Tablet code').fill(code.toLowerCase());
    await button(tablet, 'Sign in').click();
    await button(tablet, /agree/i).click();

    async function expectOnlyLooking(name) {
        await tablet.screenshot(`resident-${name}`);
        expect(await button(tablet, NOT_FOR_RESIDENTS).allInnerTexts(), name).toEqual([]);
        for (const control of await button(tablet, /./).all()) {
            expect((await control.boundingBox())!.height, await control.innerText()).toBeGreaterThanOrEqual(72);
        }
        expect(await accessProblems(tablet.page), name).toEqual([]);
    }

    await entryCards(tablet).waitFor();
    await expectOnlyLooking('diary');
    await openTab(tablet.page, 'Gallery');
    const picture = tablet.page.getByRole('img', { name: 'In the garden' }).filter({ visible: true });
    await picture.waitFor();
    await expectOnlyLooking('gallery');
    await byTestId(tablet, 'gallery-photo').click();
    await button(tablet, 'Next photo').waitFor();
    await picture.waitFor();
    await expectOnlyLooking('photo');
    await button(tablet, 'Back').click();

    await openTab(tablet.page, 'Messages');
    const play = button(tablet, /^Play the message from Sam Sample/);
    expect((await play.boundingBox())!.height).toBeGreaterThan(120);
    await expectOnlyLooking('messages');
    await play.click();
    await button(tablet, 'Play again').waitFor();
    expect(await onVideo(tablet, 'video.controls')).toBe(false);
    await expectOnlyLooking('player');
    await relative.goto('/messages');
    await shown(relative, 'Seen by Samuel Sample').waitFor();
    await tablet.goto(`/message/new?resident=${resident.id}`);
    await entryCards(tablet).waitFor();

    const admin = await site.open(home.admin, { path: `/admin/members/${home.employee.id}` });
    await button(admin, /^Remove/).click();
    await shown(admin, 'This member signed these tablets in').waitFor();
    await admin.screenshot('tablet-remove-carer');
    await inDialog(admin, 'Sign out the tablet of Samuel Sample').click();
    await inDialog(admin, 'Sign out').click();
    await shown(tablet, 'You were signed out').waitFor();
    await admin.goto('/admin/tablets');
    await shown(admin, 'No tablet is signed in').waitFor();
}, 240_000);
