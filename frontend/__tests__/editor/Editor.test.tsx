import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openApp } from '../support/app';
import { createHome, sql } from '../support/server';
import { cutWire, restoreWire } from '../support/wire';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (text) => fireEvent.changeText(await screen.findByLabelText('Note'), text);
const entriesOf = async (reader, resident) => (await reader.must.get(`/residents/${resident.id}/diary`)).items;

async function writeMeal(text) {
    await press('Add entry');
    await type(text);
    await press('Meal', 'radio');
    await press('Save');
    await waitFor(() => expect(screen.queryAllByLabelText('Note').length).toBe(0));
}

afterEach(restoreWire);

test('acceptance check 3: a meal entry reaches the relative, and its edit 25 hours later is blocked', async () => {
    const home = await createHome();
    await openApp(home.employee);

    await writeMeal('Finished her soup');
    await screen.findByTestId('diary-entry');
    const [entry] = await entriesOf(home.relative, home.resident);
    expect(entry).toMatchObject({ category: 'meal', text: 'Finished her soup', author_id: home.employee.id });

    await sql(`update diary_entries set created_at = now() - interval '25 hours' where id = $1`, [entry.id]);
    router.push({ pathname: '/write', params: { resident: home.resident.id, entry: entry.id } });
    await screen.findByText(/The 24 hours for changing this entry are over/);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    await type('She had pudding too');
    await press('Save as a new entry');

    await screen.findByText('She had pudding too');
    await waitFor(async () => expect(await entriesOf(home.relative, home.resident)).toHaveLength(2));
    expect(await home.relative.must.get(`/diary/${entry.id}`)).toMatchObject({ text: 'Finished her soup', version: 1 });
});

test('offline, a saved note waits and is counted, and half-typed text returns without being sent', async () => {
    const home = await createHome();
    await openApp(home.employee);
    await screen.findByText('No entries yet');
    await cutWire();

    await writeMeal('Ate a little');
    await screen.findByTestId('pending-note');
    await press('Add entry');
    await type('Half a thou');
    await press('Back');
    await press(/1 note not sent yet · 1 half-typed note/);
    const sendNow = await screen.findByRole('button', { name: 'Send now' });
    restoreWire();
    fireEvent.press(sendNow);
    await waitFor(() => expect(screen.queryAllByTestId('pending-note').length).toBe(0));
    await press('Continue writing');

    expect((await screen.findByLabelText('Note')).props.value).toBe('Half a thou');
    expect(await entriesOf(home.relative, home.resident)).toMatchObject([{ text: 'Ate a little' }]);
});
