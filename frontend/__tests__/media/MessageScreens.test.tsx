import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { accounts } from '../../services/account/AccountService';
import { createApi } from '../../services/api/ApiClient';
import { uploadMedia } from '../../services/media/MediaUpload';
import { openApp } from '../support/app';
import { createHome, videoFile } from '../support/server';
import { cutWire, restoreWire } from '../support/wire';
import { lens } from './camera';
import { press } from './press';

jest.mock('expo-camera', () => require('./camera'));

let home, restoreClock;
beforeEach(async () => {
    home = await createHome();
    Object.assign(lens, { granted: true, bytes: await videoFile() });
});
afterEach(() => {
    restoreWire();
    restoreClock?.();
});

const listed = async () => (await home.admin.must.get(`/residents/${home.resident.id}/messages`)).items;
const PLAY = /^Play the message from/;

function passTime(clock, seconds) {
    const { now } = clock;
    clock.now = () => now.call(clock) + seconds * 1000;
    restoreClock = () => (clock.now = now);
}

async function recordToTheLimit() {
    await openApp(home.relative, '/messages');
    await press('Record');
    await press('Start recording');
    await screen.findByRole('button', { name: 'Stop recording' });
    passTime(performance, 180);
    await screen.findByText(/^The recording stopped at 3 minutes/);
}

async function openPlayer(member) {
    const token = async () => home.employee.tokens.access_token;
    const details = { client_id: 'one', purpose: 'video', resident_id: home.resident.id };
    await uploadMedia(createApi({ accessToken: token, renew: token }), details, { ...lens, contentType: 'video/mp4' });
    await openApp(member, '/messages');
    await press(PLAY);
    return screen.findByTestId('video');
}

test('acceptance checks 5 and 6: recording stops at 180 s, a cut upload fails, and a retry sends it', async () => {
    await recordToTheLimit();
    expect(lens.options).toMatchObject({ codec: 'avc1', maxDuration: 180 });
    expect(screen.getByTestId('video').props.source).toBe(lens.file.uri);

    await cutWire();
    await press('Send');
    await screen.findByText('Failed to send');
    await waitFor(() => expect(lens.file.exists).toBe(false));
    restoreWire();
    await press('Try again');
    await screen.findByText('Sent');
    expect(await listed()).toMatchObject([{ status: 'ready', duration_s: 5 }]);
});

test('a refused file names its cause, and can only be discarded', async () => {
    lens.bytes = await videoFile({ picture: false });
    await recordToTheLimit();
    await press('Send');
    await screen.findByText(/^This file has no picture/);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

    await press('Discard');
    await screen.findByText('Discard this recording?');
    await press('Discard');
    await screen.findByText('No video messages yet');
    expect(await accounts.active().storage.blobKeys()).toEqual([]);
});

test('a denied camera is explained, with a way to the settings', async () => {
    lens.granted = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openApp(home.relative, `/message/new?resident=${home.resident.id}`);
    await screen.findByText('Allow the camera and microphone');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
});

test('a resident plays with one big button, which marks the message seen, and an expired link is renewed', async () => {
    const video = await openPlayer(home.residentLogin);
    const { player, nativeControls } = video.props;
    expect(nativeControls).toBe(false);
    player.currentTime = 3;
    fireEvent(video, 'firstFrameRender');
    await waitFor(async () => expect((await listed())[0].seen_by).toEqual([home.residentLogin.id]));
    await press('Pause');
    await screen.findByRole('button', { name: 'Play' });

    passTime(Date, 15 * 60);
    player.status = 'error';
    await waitFor(() => expect(screen.getByTestId('video').props.player).not.toBe(player));
    fireEvent(screen.getByTestId('video'), 'firstFrameRender');
    await waitFor(() => expect(screen.getByTestId('video').props.player.currentTime).toBe(3));
});

test('sound without a picture is stopped and explained, and does not count as seen', async () => {
    (await openPlayer(home.relative)).props.player.currentTime = 2;
    await screen.findByText('This device cannot play this video');
    expect(screen.queryByTestId('video')).toBeNull();
    expect((await listed())[0].seen_by).toEqual([]);
});
