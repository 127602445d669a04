import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PhotoButtons } from '../../components/media/PhotoButtons';
import { ThemeProvider } from '../../contexts/ThemeContext';
import '../../locales/i18n';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const JPEG = '\xff\xd8\xff original';
const HEIC = '\0\0\0\x18ftypheic';

function cacheFile(name, content) {
    const file = new File(Paths.cache, name);
    file.write(new Uint8Array(Buffer.from(content, 'latin1')));
    return file;
}

let onPicked, context;
beforeEach(() => {
    onPicked = jest.fn();
    const image = { saveAsync: async () => ({ uri: cacheFile('small', 'downscaled').uri }), release: jest.fn() };
    context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    render(
        <ThemeProvider>
            <PhotoButtons onPicked={onPicked} />
        </ThemeProvider>,
    );
});

function choose(content, facts = {}) {
    const asset = { uri: cacheFile('picked', content).uri, width: 3000, height: 4000, fileSize: 5_000_000, ...facts };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
    fireEvent.press(screen.getByRole('button', { name: 'Choose photo' }));
}

async function picked() {
    await waitFor(() => expect(onPicked).toHaveBeenCalled());
    const [[{ bytes, contentType }]] = onPicked.mock.calls;
    return [Buffer.from(bytes).toString('latin1'), contentType];
}

const leftOnDisk = () => ['picked', 'small'].filter((name) => new File(Paths.cache, name).exists);

test('a photo is downscaled along its longer edge, and no copy stays on disk', async () => {
    choose(JPEG);
    expect(await picked()).toEqual(['downscaled', 'image/jpeg']);
    expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
    expect(leftOnDisk()).toEqual([]);
});

test('a HEIC that the device cannot decode goes on as it is', async () => {
    context.renderAsync.mockRejectedValue(new Error('No decoder'));
    choose(HEIC);
    expect(await picked()).toEqual([HEIC, 'image/heic']);
});

test.each([
    [/over 15 MB/, JPEG, { fileSize: 16 * 1024 * 1024 }],
    [/over 100 megapixels/, JPEG, { width: 12_000, height: 9000 }],
    [/not a JPEG, PNG or HEIC/, 'GIF89a', {}],
])('a refusal says %s', async (cause, content, facts) => {
    choose(content, facts);
    await screen.findByText(cause);
    expect(onPicked).not.toHaveBeenCalled();
    expect(leftOnDisk()).toEqual([]);
});

test('a denied camera is explained, with a way to the settings', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
});
