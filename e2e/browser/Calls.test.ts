import { beforeAll, expect, test } from 'vitest';
import { addCall, inMinutes, joinCall, moveCall } from '../../backend/test/support/TestCalls';
import { addMember } from '../../backend/test/support/TestHome';
import { accessProblems } from '../support/access';
import { openDevices, WATCH_CALLS } from '../support/CallProbe';
import { button, shown } from '../support/diary';
import { useSite } from '../support/Site';

// The other participants here are bare sockets. Real media is tested in e2e/network/Calls.test.ts.
const site = useSite();
const BOTH = ['camera', 'microphone'];

let home;
beforeAll(async () => {
    home = await site.createHome();
});

/** A resident of the test's own, so that it sees no other test's calls. */
async function newFamily() {
    const resident = await home.admin.must.post('/residents', { name: 'Edith Example' });
    const add = (role, name) => addMember(site.server, home.admin, role, { name, residents: [resident] });
    const [relative, login] = await Promise.all([add('relative', 'Robin Example'), add('resident', 'Edith Example')]);
    return { resident, relative, login, add };
}

async function openCalls(member, options = {}) {
    const app = await site.open(member, { path: '/calls', ...options });
    await app.page.evaluate(`{ ${WATCH_CALLS} }`);
    return app;
}

async function review(app, name) {
    await app.screenshot(name);
    expect(await accessProblems(app.page)).toEqual([]);
}

test('acceptance check 7: Join is disabled until 10 minutes before the start, by the server’s clock', async () => {
    const { resident, relative } = await newFamily();
    const call = await addCall(home.employee, resident, [relative], { starts_at: inMinutes(20) });
    const app = await site.open(null, { permissions: BOTH });
    // By this device's own clock, Join would be open already.
    await app.context.clock.install({ time: Date.now() + 15 * 60_000 });
    await app.signIn(relative);
    await app.goto('/calls');
    await shown(app, 'You can join 10 minutes before the start.').waitFor();
    expect(await button(app, 'Join').isDisabled()).toBe(true);
    await app.screenshot('calls-waiting');

    const untilOpen = Date.parse(call.starts_at) - 10 * 60_000 - Date.now();
    await app.context.clock.fastForward(untilOpen - 60_000);
    expect(await button(app, 'Join').isDisabled()).toBe(true);
    await app.context.clock.fastForward(70_000);
    await moveCall(site.server, call, '10 minutes');
    await expect.poll(() => button(app, 'Join').isEnabled()).toBe(true);

    await button(app, 'Join').click();
    await shown(app, 'Waiting for others to join').waitFor();
    await button(app, 'Leave').click();
    await button(app, 'End call').click();
    await shown(app, 'No calls planned').waitFor();
});

test('acceptance check 8: with the camera denied, it explains, offers the settings and joins audio-only', async () => {
    const { resident, relative } = await newFamily();
    const call = await addCall(home.employee, resident, [relative], { starts_at: inMinutes(5) });
    const carer = await joinCall(home.employee, call);
    const app = await openCalls(relative, { permissions: ['microphone'] });
    await shown(app, 'In progress').waitFor();
    await button(app, 'Join').click();

    await shown(app, 'This app is not allowed to use the camera.').waitFor();
    await review(app, 'call-camera-denied');
    await button(app, 'Open settings').click();
    await shown(app, /Allow the camera and the microphone/).waitFor();
    await button(app, 'Close').click();
    expect(carer.names()).toEqual(['Cara Carer']);

    await button(app, 'Join audio-only').click();
    await expect
        .poll(() => carer.ofType('call.seats').at(-1).seats[1])
        .toMatchObject({ name: 'Robin Example', camera: false, microphone: true });
    expect(await openDevices(app.page)).toEqual(['audio']);
    await review(app, 'call-audio-only');

    await app.context.grantPermissions(BOTH);
    await button(app, 'Camera on').click();
    await expect.poll(() => carer.ofType('call.seats').at(-1).seats[1].camera).toBe(true);
    await button(app, 'Leave').click();
    await expect.poll(carer.names).toEqual(['Cara Carer']);
    await expect.poll(() => openDevices(app.page)).toEqual([]);
});

test('a relative far away schedules on their own clock, sees the home’s too, and cancels', async () => {
    const { resident, relative } = await newFamily();
    const app = await openCalls(relative, { timeZone: 'Asia/Tokyo', theme: 'dark' });
    const { page } = app;
    await button(app, 'Schedule a call').click();
    const invitee = (name) => page.getByRole('checkbox', { name });
    expect(await invitee('Edith Example').isChecked()).toBe(true);
    await invitee('Edith Example').click();
    await invitee('Noor Nurse').click();
    await page.getByRole('radio', { name: '45 min' }).click();

    await page.getByLabel('Time on your clock').fill('half past');
    await button(app, 'Schedule').click();
    await shown(app, 'Enter a time such as 14:30.').waitFor();
    await page.getByLabel('Time on your clock').fill('6.30 pm');
    await button(app, /^Day:/).click();
    await button(app, 'Next month').click();
    await page.getByRole('dialog').getByText('15', { exact: true }).click();
    await shown(app, /^15 \w+, (09|10):30 .+ at the home$/).waitFor();
    await app.screenshot('call-schedule');
    await button(app, 'Schedule').click();

    await page.getByTestId('call-card').waitFor();
    expect(await page.getByTestId('call-card').innerText()).toMatch(/15 .+18:30\n+15 \w+, (09|10):30 .+ at the home/);
    await app.screenshot('calls-list');
    expect((await relative.must.get(`/residents/${resident.id}/calls`)).items).toMatchObject([
        { starts_at: expect.stringContaining('-15T09:30:00'), duration_min: 45, invitee_ids: [home.colleague.id] },
    ]);

    await button(app, 'Cancel call').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel call' }).click();
    await shown(app, 'No calls planned').waitFor();
    await page.getByRole('radio', { name: 'Past' }).click();
    await shown(app, 'Cancelled').waitFor();
});

test('a call started at once rings on the resident’s tablet, which has one big Join', async () => {
    const { relative, login } = await newFamily();
    const tablet = await openCalls(login, { size: 'tablet', permissions: BOTH });
    const phone = await openCalls(relative, { permissions: BOTH });
    await shown(tablet, 'No calls planned').waitFor();
    await button(phone, 'Call now').click();
    await button(phone, 'Start call').click();

    await shown(tablet, 'Robin Example is calling').waitFor();
    await review(tablet, 'call-ringing');
    await button(tablet, 'Not now').click();
    await shown(tablet, 'In progress').waitFor();
    expect((await button(tablet, 'Join').boundingBox()).height).toBeGreaterThanOrEqual(200);
    expect(await button(tablet, /Call now|Schedule|Cancel/).count()).toBe(0);
    await review(tablet, 'calls-resident');

    const [call] = (await relative.must.get('/calls')).items;
    const laptop = await joinCall(relative, call, { microphone: false });
    await shown(phone, 'You have joined this call on another device.').waitFor();
    await button(tablet, 'Join').click();
    await tablet.page.getByRole('group', { name: 'Robin Example, muted' }).waitFor();
    await button(tablet, 'Mute').click();
    await expect.poll(() => laptop.ofType('call.seats').at(-1).seats[1].microphone).toBe(false);
    await review(tablet, 'call-resident');
});

test('a link turns no camera on, and a ninth participant is told that the call is full', async () => {
    const { resident, relative, login, add } = await newFamily();
    const cousins = await Promise.all(['Al', 'Bo', 'Cy', 'Di'].map((name) => add('relative', `${name} Example`)));
    const call = await addCall(home.employee, resident, [relative, login, ...cousins], { starts_at: inMinutes(5) });
    const eight = [...cousins, login, home.employee, home.colleague, home.admin];
    const [leaver] = await Promise.all(eight.map((member) => joinCall(member, call)));

    const app = await openCalls(relative, {
        path: `/call/${call.id}`,
        permissions: BOTH,
        size: 'small',
        theme: 'dark',
    });
    await button(app, 'Join').waitFor();
    expect(await openDevices(app.page)).toEqual([]);
    await button(app, 'Join').click();
    await shown(app, 'This call is full. It has room for 8 people.').waitFor();
    await expect.poll(() => openDevices(app.page)).toEqual([]);

    leaver.leave();
    await app.goto(`/call/${call.id}`);
    await button(app, 'Join').click();
    await shown(app, '8 in the call').waitFor();
    await review(app, 'call-eight');
});
