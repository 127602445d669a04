import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pickPhoto } from '../../services/media/PhotoPicker';
import { photoFile } from '../media/photoFile';
import { openApp } from '../support/app';
import { createHome } from '../support/server';

jest.mock('../../services/media/PhotoPicker', () => ({
    ...jest.requireActual('../../services/media/PhotoPicker'),
    pickPhoto: jest.fn(),
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

let home;
beforeAll(async () => {
    home = await createHome();
});

test('a member changes their name and photo, and removes the photo again', async () => {
    const me = () => home.employee.must.get('/me');
    pickPhoto.mockResolvedValue(await photoFile());
    await openApp(home.employee, '/profile');
    await press(/Name and photo/);
    fireEvent.changeText(await screen.findByLabelText('Your name'), ' ');
    await press('Save');
    await screen.findByText('Fill this in.');

    fireEvent.changeText(screen.getByLabelText('Your name'), 'Cara Lind');
    await press('Choose photo');
    await screen.findByLabelText('Your new photo');
    await press('Save');
    await screen.findByText('Cara Lind');
    expect(await me()).toMatchObject({ display_name: 'Cara Lind', avatar_key: expect.any(String) });

    await press(/Name and photo/);
    await press('Remove photo');
    await press('Save');
    await waitFor(() => expect(screen.queryByLabelText('Your name')).not.toBeOnTheScreen());
    expect((await me()).avatar_key).toBeNull();
});

test('a member asks for deletion and sees why it was rejected', async () => {
    await openApp(home.relative, '/profile');
    await press(/Delete my data/);
    await press('Request deletion');
    await press('Send request');
    await screen.findByText('Deletion requested');

    const [{ id }] = (await home.admin.must.get('/deletion-requests')).items;
    await home.admin.must.patch(`/deletion-requests/${id}`, { state: 'rejected', reason: 'An inquiry is open.' });
    await screen.findByText(/An inquiry is open\./);
    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeEnabled();
});

test('an admin records a removed member’s request and erases them, but is not offered to erase the last admin', async () => {
    const { admin, otherRelative } = home;
    await admin.must.delete(`/members/${otherRelative.id}`);
    await admin.must.post('/deletion-requests', {});
    await openApp(admin, '/admin');
    await screen.findByText(/1 waiting/);
    router.push(`/admin/members/${otherRelative.id}`);
    await press('Record a deletion request');
    await press('Record request');

    await press('Delete data of Ada Admin');
    await screen.findByText(/A home needs an admin/);
    expect(screen.queryByRole('button', { name: 'Delete and mark done' })).toBeNull();
    await press('Close');

    await press('Delete data of Sam Sample');
    await press('Delete and mark done');
    await waitFor(() => expect(screen.queryByText('Sam Sample')).not.toBeOnTheScreen());
    fireEvent.press(screen.getByRole('radio', { name: 'Done' }));
    await screen.findByText('Deleted user');
});
