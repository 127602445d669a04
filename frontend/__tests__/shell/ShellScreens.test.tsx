import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { accounts } from '../../services/account/AccountService';
import { useAppearanceStore } from '../../store/appearanceStore';
import { palettes } from '../../styles/palette';
import { openApp } from '../support/app';
import { createHome, mailedCode } from '../support/server';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

let home;
beforeAll(async () => {
    home = await createHome();
});

test('acceptance check 1: an invited relative consents, then sees only their resident', async () => {
    const email = `newcomer-${home.id}@example.org`;
    await openApp(home.admin, '/admin/residents');
    await press('Add resident');
    await type('Name', 'Zoë Newly');
    await press('Save');
    await press(/Zoë Newly/);
    await press('Invite a relative');
    await type('E-mail address', email);
    await press('Send invite');
    const inviteCode = (await screen.findByTestId('invite-code')).props.children;
    await act(() => accounts.signOut());

    await type('E-mail address', ` ${email.toUpperCase()} `);
    await press('Send code');
    await screen.findByLabelText('Sign-in code');
    await type('Sign-in code', await mailedCode(email));
    await press('Sign in');
    await screen.findByText(/Enter the invite code too/);
    await type('Invite code', inviteCode.toLowerCase());
    await press('Sign in');

    await screen.findByText('What is collected');
    expect(screen.queryByRole('tab')).toBeNull();
    await type('Your name', 'Nell Newly');
    await press('I agree');
    await screen.findByText('Zoë Newly');
    expect(screen.queryByRole('button', { name: /Change resident/ })).toBeNull();
    expect(screen.queryByText(/Edith|Samuel/)).toBeNull();
});

test.each(['/admin', '/admin/members'])('an employee has no Admin tab, and %s leads Home', async (path) => {
    const app = await openApp(home.employee);
    await screen.findByText('Edith Example');
    if (screen.queryByRole('tab', { name: 'More' })) await press('More', 'tab');
    await screen.findByText('Profile');
    expect(screen.queryByText('Admin')).toBeNull();
    if (screen.queryByText('Cancel')) await press('Cancel');
    act(() => router.navigate('/profile'));
    await screen.findByText('Text size');
    act(() => router.navigate(path));
    await waitFor(() => expect(app.getPathname()).toBe('/diary'));
});

test('the picker searches by room and sets the current resident', async () => {
    await openApp(home.employee);
    await press(/Change resident/);
    await type('Search name or room', '7');
    expect(screen.queryByRole('button', { name: /Edith/ })).toBeNull();
    await press(/Samuel Sample/);
    expect(await screen.findByRole('button', { name: /Change resident/ })).toHaveTextContent(/Samuel Sample/);
});

test('an admin withholds health notes from one relative', async () => {
    await openApp(home.admin, '/admin/members');
    await press(/Robin Example/);
    await type('Relation to Edith Example', 'Son');
    await press('Health notes of Edith Example', 'switch');
    await press('Save changes');
    await screen.findByLabelText('Search members');
    expect((await home.admin.must.get(`/members/${home.relative.id}`)).links).toEqual([
        { resident_id: home.resident.id, relation: 'Son', health_notes: false },
    ]);
});

test('a resident gets large text, can choose the dark theme and signs out', async () => {
    await openApp(home.residentLogin, '/profile');
    expect(await screen.findByText('Your sessions')).toHaveStyle({ fontSize: 24, color: palettes.light.text });
    await press('Dark', 'radio');
    expect(screen.getByText('Your sessions')).toHaveStyle({ color: palettes.dark.text });
    await act(() => useAppearanceStore.setState({ mode: 'automatic' }));

    await press('Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByRole('button', { name: 'Send code' });
});
