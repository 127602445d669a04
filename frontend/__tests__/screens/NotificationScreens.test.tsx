import { notificationEndpoints } from '@carehome/contract/notifications';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { accounts } from '../../services/account/AccountService';
import { socket } from '../../services/api/SocketService';
import { useResidentStore } from '../../store/residentStore';
import { openApp } from '../support/app';
import { createHome } from '../support/server';
import { system, tap } from '../support/standIns/notifications';
import { divertTo, restoreWire } from '../support/wire';

const write = (resident) =>
    home.employee.must.post(`/residents/${resident.id}/diary`, { category: 'meal', text: 'Two helpings.' });

async function openSettings(member) {
    const app = await openApp(member, '/profile/notifications');
    await screen.findByRole('switch', { name: 'Calls' });
    await waitFor(() => expect(socket.send({ type: 'ping' })).toBe(true));
    return app;
}

let home;
beforeAll(async () => {
    home = await createHome();
});

test('with the permission denied, a notice in the app opens the right resident', async () => {
    Object.assign(system, { status: 'undetermined', answer: 'denied' });
    const app = await openSettings(home.colleague);
    await screen.findByRole('button', { name: 'Open settings' });

    await write(home.otherResident);
    fireEvent.press(await screen.findByRole('button', { name: /About Samuel Sample/ }));
    await screen.findByText('Two helpings.');
    expect(app.getPathname()).toBe('/diary');
    expect(system.presented.size).toBe(0);
});

test('with the permission, the system shows it without a name or text, and a tap opens the right resident', async () => {
    Object.assign(system, { status: 'undetermined', answer: 'granted' });
    const app = await openSettings(home.admin);

    await write(home.otherResident);
    await waitFor(() => expect(system.presented.size).toBe(1));
    const [request] = system.presented.values();
    expect(request.content.title).toBe('New diary entry');
    expect(JSON.stringify(request)).not.toMatch(/Samuel|helpings|Cara/);
    expect(screen.queryByTestId('notice')).toBeNull();

    tap({ ...request, content: { data: { ...request.content.data, member_id: home.colleague.id } } });
    expect(useResidentStore.getState().residentId).toBe(home.resident.id);
    tap(request);
    await waitFor(() => expect(app.getPathname()).toBe('/diary'));
    expect(useResidentStore.getState().residentId).toBe(home.otherResident.id);
});

test('the settings leave out a type that only a newer server knows, and one that an older one lacks', async () => {
    await openSettings(home.employee);
    await divertTo((request, response) =>
        response.end(request.url.endsWith('/me/notifications') ? '{"diary_entry":false,"birthday":true}' : ''),
    );
    await accounts.active().invalidate(notificationEndpoints.readSettings).finally(restoreWire);

    await screen.findByRole('switch', { name: 'Diary entries', checked: false });
    expect(screen.getAllByRole('switch').length).toBe(1);
});

test('a call’s reminder is scheduled on the device, and follows the toggle, a cancellation and sign-out', async () => {
    system.status = 'granted';
    const startsAt = Date.now() + 3_600_000;
    const schedule = () =>
        home.employee.must.post(`/residents/${home.resident.id}/calls`, {
            starts_at: new Date(startsAt).toISOString(),
            invitee_ids: [home.relative.id],
        });
    const scheduled = (count) => waitFor(() => expect(system.scheduled.size).toBe(count));
    const toggle = () => fireEvent.press(screen.getByRole('switch', { name: 'Calls' }));
    await openSettings(home.relative);
    expect(screen.queryByRole('switch', { name: 'Pinned posts' })).toBeNull();

    const [call] = [await schedule(), await schedule()];
    await scheduled(2);
    const [{ trigger }] = system.scheduled.values();
    expect(trigger.date + accounts.active().clockOffset - (startsAt - 600_000)).toBeCloseTo(0, -4);

    toggle();
    await scheduled(0);
    expect((await home.relative.must.get('/me/notifications')).call_reminder).toBe(false);
    toggle();
    await scheduled(2);
    await home.employee.must.post(`/calls/${call.id}/cancel`);
    await scheduled(1);
    await accounts.signOut();
    await scheduled(0);
});
