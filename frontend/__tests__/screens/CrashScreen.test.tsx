import { fireEvent, screen } from '@testing-library/react-native';
import { reportError } from '../../services/runtime/CrashReports';
import { openApp, signIn } from '../support/app';
import { createHome } from '../support/server';

const mockBroken = { frame: false };
jest.mock('../../services/runtime/CrashReports');
jest.mock('../../screens/profile/ProfileSessionsScreen', () => ({
    ProfileSessionsScreen() {
        throw new Error('A broken screen');
    },
}));
jest.mock('../../screens/shell/ConnectionBanner', () => ({
    ConnectionBanner() {
        if (mockBroken.frame) throw new Error('A broken layout');
        return null;
    },
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

let home;
beforeAll(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    home = await createHome();
});

test('a screen that throws is reported, and leads back Home', async () => {
    await openApp(home.relative, '/profile/sessions');
    await press('Go to Home');
    await screen.findByText('No entries yet');
    expect(reportError).toHaveBeenCalledWith(new Error('A broken screen'));
});

test('a layout that throws is reported, and can be tried again', async () => {
    mockBroken.frame = true;
    await openApp(null);
    await signIn(home.relative);
    await screen.findByText('This screen stopped working');
    mockBroken.frame = false;
    await press('Try again');
    await screen.findByText('No entries yet');
    expect(reportError).toHaveBeenCalledWith(new Error('A broken layout'));
});
