import 'react-native-gesture-handler/jestSetup';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pickPhoto } from '../../services/media/PhotoPicker';
import { openApp } from '../support/app';
import { createHome } from '../support/server';
import { setOnline } from '../support/standIns/netInfo';
import { cutWire, restoreWire } from '../support/wire';
import { photoFile } from './photoFile';
import { press } from './press';

// The picker and the downscaler have their own tests.
jest.mock('../../services/media/PhotoPicker', () => ({
    ...jest.requireActual('../../services/media/PhotoPicker'),
    pickPhoto: jest.fn(),
}));

let home;
beforeEach(async () => {
    home = await createHome();
    pickPhoto.mockResolvedValue(photoFile());
});
afterEach(restoreWire);

const listed = async () => (await home.admin.must.get(`/residents/${home.resident.id}/photos`)).items;

async function add(caption) {
    await press('Add photo');
    await press('Choose photo');
    fireEvent.changeText(await screen.findByLabelText('Caption (optional)'), caption);
    await press('Upload');
    const tile = await screen.findByRole('link', { name: caption });
    await waitFor(() => expect(screen.queryAllByTestId('gallery-upload').length).toBe(0));
    return tile;
}

const pictures = () =>
    screen.UNSAFE_queryAllByType(Image).map(({ props }) => `${props.contentFit} ${props.source.uri.split(';')[0]}`);

const swipe = (translationX) =>
    fireGestureHandler(getByGestureTestId('gallery-swipe'), [
        { state: State.BEGAN },
        { state: State.END, translationX },
    ]);

test('acceptance check 4: a relative uploads photos, swipes between them and deletes one', async () => {
    await openApp(home.relative, '/gallery');
    await screen.findByText('No photos yet');
    await add('Older');
    fireEvent.press(await add('Newer'));
    expect(await listed()).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);

    await screen.findByText('Newer');
    await waitFor(() => swipe(-120));
    await screen.findByText('Older');
    await press('Delete photo');
    await press('Delete');
    await screen.findByRole('link', { name: 'Newer' });
    await waitFor(() => expect(screen.queryAllByRole('link', { name: 'Older' }).length).toBe(0));
    expect(await listed()).toMatchObject([{ caption: 'Newer' }]);
});

test('acceptance check 11: offline, cached photos stay under the banner, and upload is disabled', async () => {
    await openApp(home.relative, '/gallery');
    await add('Baking');
    await waitFor(() => expect(pictures()).toEqual(['cover data:image/jpeg']));

    await cutWire();
    setOnline(false);
    await screen.findByText(/^Offline/);
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
    fireEvent.press(screen.getByRole('link', { name: 'Baking' }));
    await screen.findByText(/^Robin Example · /);
    await waitFor(() => expect(pictures()).toContain('contain data:image/jpeg'));
});
