import { act, fireEvent, screen } from '@testing-library/react-native';
import https from 'node:https';
import { connection } from '../../services/api/ConnectionService';
import { openApp } from '../support/app';
import { createHome } from '../support/server';
import { configure, setOnline } from '../support/standIns/netInfo';
import { cutWire, restoreWire } from '../support/wire';

let home;

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function tapPin(pin) {
    await screen.findByLabelText('0 of 6 digits entered');
    for (const digit of pin) await press(digit);
}

beforeAll(async () => {
    home = await createHome();
});

afterEach(restoreWire);

test('no network, no server and a refused certificate each have their own banner', async () => {
    await openApp(home.relative);
    await screen.findByText('No entries yet');
    expect(configure.mock.calls[0][0].reachabilityUrl).toBe(`${process.env.EXPO_PUBLIC_API_URL}/health`);

    await cutWire();
    act(() => setOnline(false));
    await screen.findByText(/^Offline\. /);
    act(() => setOnline(true));
    await screen.findByText(/server is not answering/);
    https.globalAgent = new https.Agent();
    connection.check();
    await screen.findByText(/certificate is not trusted/);
    expect(screen.getByText('No entries yet')).toBeTruthy();
});

test('a carer shares the device, locks it and switches back in with their PIN', async () => {
    await openApp(home.employee, '/profile/device');
    await press('Share this device');
    await tapPin('402817');
    await tapPin('402818');
    await screen.findByText(/The two PINs differ/);
    await tapPin('402817');
    await tapPin('402817');

    await press('Lock and switch person');
    await screen.findByText('Who is using this device?');
    expect(screen.queryByText('Edith Example', { includeHiddenElements: true })).toBeNull();
    await press(/Cara Carer/);
    await tapPin('000001');
    await screen.findByText('Wrong PIN. 4 tries left.');
    await tapPin('402817');
    await screen.findByText('Edith Example');
});
