import { beforeEach, describe, expect, test } from 'vitest';
import { writeEntry } from '../../backend/test/support/TestHome';
import { serviceWorkerReady, storedCache } from '../support/device';
import { button, shown } from '../support/diary';
import { useSite } from '../support/Site';

const CARA = '402817';
const NOOR = '913570';

const site = useSite();
let home;

beforeEach(async () => {
    home = await site.createHome();
    await writeEntry(home.employee, home.resident, { text: 'Slept well' });
});

async function tapPin(app, pin: string) {
    await app.page.getByRole('img', { name: '0 of 6 digits entered' }).waitFor();
    for (const digit of pin) await button(app, digit).click();
}

async function choosePin(app, pin: string) {
    await tapPin(app, pin);
    await shown(app, 'Enter it again').waitFor();
    await tapPin(app, pin);
}

async function switchTo(app, name: string, pin: string) {
    await button(app, name).click();
    await tapPin(app, pin);
    await button(app, 'Add entry').waitFor();
}

async function openShared(options = {}) {
    const app = await site.open(home.employee, options);
    await expect.poll(() => storedCache(app), { timeout: 60_000 }).toContain('Slept well');
    await app.goto('/profile/device');
    await button(app, 'Share this device').click();
    await choosePin(app, CARA);
    await shown(app, 'Can switch in here').waitFor();
    return app;
}

test('two carers switch by PIN, offline too, and five wrong PINs need an e-mail code', async () => {
    const app = await openShared();
    await app.screenshot('device-shared');
    await button(app, 'Lock and switch person').click();
    await button(app, 'Sign in by e-mail').click();
    await app.signIn(home.colleague);
    await tapPin(app, '123456');
    await shown(app, 'too easy to guess').waitFor();
    await choosePin(app, NOOR);
    await shown(app, 'Slept well').waitFor();

    await serviceWorkerReady(app);
    await app.setOffline(true);
    await button(app, 'Lock and switch person').click();
    await shown(app, 'Who is using this device?').waitFor();
    await app.goto('/diary');
    await shown(app, 'Who is using this device?').waitFor();
    expect(await app.page.content()).not.toMatch(/Slept well|Edith/);
    await app.screenshot('device-locked');

    await switchTo(app, 'Cara Carer', CARA);
    await button(app, 'Add entry').click();
    await shown(app, 'Writing as Cara Carer').waitFor();
    await app.page.goBack();
    await button(app, 'Lock and switch person').click();

    await button(app, 'Noor Nurse').click();
    for (const triesLeft of [4, 3, 2, 1]) {
        await app.page.keyboard.type(CARA);
        await shown(app, `Wrong PIN. ${triesLeft} tr`).waitFor();
    }
    await app.screenshot('device-wrong-pin');
    await tapPin(app, CARA);
    await shown(app, 'Noor Nurse needs an e-mail code').waitFor();
    expect([await button(app, 'Noor Nurse').count(), await button(app, 'Cara Carer').count()]).toEqual([0, 1]);
});

test('typing keeps the app open, five idle minutes lock it, and the half-typed note is kept', async () => {
    const app = await openShared({ size: 'tablet', theme: 'dark' });
    await app.context.clock.install();
    await app.goto('/diary');
    await button(app, 'Add entry').click();
    const note = app.page.locator('textarea');
    await note.fill('Half');
    for (const more of [' a', ' note']) {
        await app.context.clock.fastForward('04:00');
        await note.pressSequentially(more);
    }

    await app.context.clock.fastForward('05:00');
    await shown(app, 'Who is using this device?').waitFor();
    expect(await note.count()).toBe(0);
    await button(app, 'Cara Carer').click();
    await app.screenshot('device-pin-tablet');
    await tapPin(app, CARA);
    await button(app, 'Add entry').click();
    await expect.poll(() => note.inputValue()).toBe('Half a note');
});

describe('a carer who loses access while the phone lies locked', () => {
    const admin = () => home.admin.must;
    const remove = () => admin().delete(`/members/${home.employee.id}`);

    async function openLocked() {
        const app = await openShared();
        await button(app, 'Lock and switch person').click();
        await button(app, 'Cara Carer').waitFor();
        return app;
    }

    async function expectGone(app) {
        await button(app, 'Cara Carer').waitFor({ state: 'detached', timeout: 60_000 });
        await expect.poll(() => storedCache(app)).toBe('');
    }

    test.each([
        ['a removal', remove],
        [
            'an ended session',
            async () =>
                admin().delete(`/sessions/${(await admin().get(`/members/${home.employee.id}/sessions`)).items[0].id}`),
        ],
        ['a change to a relative', () => admin().patch(`/members/${home.employee.id}`, { role: 'relative' })],
    ])('is gone from it, with her cache, within a minute of %s', async (_cause, cause) => {
        const app = await openLocked();
        await cause();
        await expectGone(app);
    });

    test('sees no flash of the diary if she enters her PIN at once', async () => {
        const app = await openLocked();
        await button(app, 'Cara Carer').click();
        for (const digit of CARA.slice(0, -1)) await button(app, digit).click();
        await app.page
            .evaluate(`new MutationObserver(() => (window.flashed ||= /Slept well|Edith/.test(document.body.textContent)))
            .observe(document.body, { childList: true, subtree: true })`);
        await remove();
        await app.page.keyboard.type(CARA.slice(-1));

        await shown(app, 'You were signed out').waitFor();
        expect(await app.page.evaluate('window.flashed')).toBe(false);
        expect(await app.page.getByText('Cara Carer').count()).toBe(0);
    });

    test('is gone when her access ends, even offline', async () => {
        await admin().patch(`/members/${home.employee.id}`, { access_ends_at: new Date(Date.now() + 3_600_000) });
        const app = await openLocked();
        await app.context.clock.install();
        await app.page.reload();
        await button(app, 'Cara Carer').waitFor();
        await app.setOffline(true);
        await app.context.clock.fastForward('01:00:30');
        await expectGone(app);
    });
});
