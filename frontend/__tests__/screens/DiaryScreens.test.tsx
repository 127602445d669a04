import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openApp } from '../support/app';
import { createHome } from '../support/server';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const write = (home, text) =>
    home.employee.must.post(`/residents/${home.resident.id}/diary`, { category: 'meal', text });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('acceptance check 2: a relative sees "No entries yet" and no add button, then a note live, and comments', async () => {
    const home = await createHome();
    await openApp(home.relative);
    await screen.findByText('No entries yet');
    expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();

    const entry = await write(home, 'Two helpings of crumble.');
    await screen.findByText('Two helpings of crumble.');
    screen.getByText('New');

    await press('Comment');
    fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'Her favourite!');
    await press('Send comment');
    await screen.findByText('Her favourite!');
    expect((await home.employee.must.get(`/diary/${entry.id}/comments`)).items).toMatchObject([
        { text: 'Her favourite!' },
    ]);
});

test('a carer withdraws an entry from the handover and reads its history', async () => {
    const home = await createHome();
    await write(home, 'Ate well.');
    await openApp(home.employee, '/handover');
    await screen.findByText('1 resident has no entry yet');

    await press('Comment');
    await press('Withdraw');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Not today’s meal.');
    await press('Withdraw entry');
    await screen.findByText('Withdrawn');

    await press('History');
    await screen.findByText('Withdrawn by Cara Carer');
    expect(screen.getByText('Reason: Not today’s meal.')).toBeOnTheScreen();
});

test('an export goes to the share sheet, and its file goes when the screen closes', async () => {
    const home = await createHome();
    await write(home, 'Enjoyed the quiz.');
    await openApp(home.relative, '/export');

    fireEvent.press(await screen.findByRole('radio', { name: 'JSON data' }));
    await press('Export');
    await screen.findByText(/\.json is ready/);
    const [uri, options] = shareAsync.mock.lastCall;
    expect(options).toEqual({ mimeType: 'application/json' });
    expect(await new File(uri).text()).toContain('Enjoyed the quiz.');

    await press('Back');
    await waitFor(() => expect(new File(uri).exists).toBe(false));
});
