import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { serverOrigin } from '../../services/api/ServerAddress';
import { untouchedFor } from '../../services/runtime/Activity';
import { openApp } from '../support/app';
import { createHome, sql } from '../support/server';
import { phone } from '../support/standIns/webRtc';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const openTracks = () => phone.tracks.filter(({ released }) => !released);

let home, carer;
beforeAll(async () => {
    home = await createHome();
});

beforeEach(async () => {
    jest.clearAllMocks();
    Object.assign(phone, { allowed: { audio: true, video: true }, tracks: [], connections: [] });
    await sql(`update calls set state = 'ended' where facility_id = $1`, [home.id]);
});
afterEach(() => carer?.socket.close());

const addCall = (minutes?) =>
    home.employee.must.post(`/residents/${home.resident.id}/calls`, {
        starts_at: minutes && new Date(Date.now() + minutes * 60_000).toISOString(),
        invitee_ids: [home.relative.id],
    });

/** The carer's end of the call, as a bare socket. */
async function joinAsCarer(call) {
    const socket = new WebSocket(`${serverOrigin().replace('https', 'wss')}/api/socket`);
    const heard = [];
    const send = (message) => socket.send(JSON.stringify({ call_id: call.id, ...message }));
    socket.onmessage = ({ data }) => heard.push(JSON.parse(data));
    socket.onopen = () => {
        send({ type: 'auth', token: home.employee.tokens.access_token });
        send({ type: 'call.join' });
    };
    const last = (type) => heard.findLast((message) => message.type === type);
    carer = { socket, send, last, seats: () => last('call.seats').seats };
    await waitFor(() => expect(carer.seats()).toHaveLength(1));
}

/** Plays the carer's half of the handshake, whichever of the two offers. */
async function connect() {
    await waitFor(() => expect(carer.seats()).toHaveLength(2));
    const [own, { id: to }] = carer.seats();
    if (own.id < to) carer.send({ type: 'call.offer', to, attempt: 1, sdp: 'from the carer' });
    await waitFor(() => expect(carer.last('call.candidate')).toBeDefined());
    if (own.id > to) carer.send({ type: 'call.answer', to, attempt: 1, sdp: 'from the carer' });
    await waitFor(() => expect(phone.connections[0].remoteDescription?.sdp).toBe('from the carer'));
    act(() => phone.connections[0].become('connected'));
    return phone.connections[0];
}

test('a call rings, then runs on the loudspeaker with its controls and keeps a shared phone unlocked', async () => {
    await openApp(home.relative);
    const call = await addCall();
    await joinAsCarer(call);
    await screen.findByText('Cara Carer is calling');
    expect(InCallManager.startRingtone).toHaveBeenCalledTimes(1);
    await press('Join');
    const connection = await connect();
    expect(InCallManager.stopRingtone).toHaveBeenCalledTimes(1);
    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
    expect(useKeepAwake).toHaveBeenCalled();
    expect(screen.getAllByTestId('rtc-view').map(({ props }) => props.mirror)).toEqual([false, true]);

    await press('Mute');
    await waitFor(() => expect(carer.seats()[1].microphone).toBe(false));
    expect(connection.senderOf('audio').track.enabled).toBe(false);
    await press('Switch camera');
    await waitFor(() => expect(connection.senderOf('video').track.constraints.facingMode).toBe('environment'));
    await press('Camera off');
    await waitFor(() => expect(carer.seats()[1].camera).toBe(false));
    expect([connection.senderOf('video').track, openTracks().length]).toEqual([null, 1]);

    const idleSince = Date.now();
    await waitFor(() => expect(untouchedFor()).toBeLessThan(Date.now() - idleSince - 100));

    await press('Leave');
    await waitFor(() => expect(carer.seats()).toHaveLength(1));
    expect([connection.connectionState, openTracks()]).toEqual(['closed', []]);
    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Cara Carer is calling')).toBeNull();
});

test('acceptance check 8: a denied camera leads to the system settings, or to joining audio-only', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phone.allowed.video = false;
    await joinAsCarer(await addCall(5));
    await openApp(home.relative, '/calls');
    await screen.findByText('In progress');
    await press('Join');
    await screen.findByText('This app is not allowed to use the camera.');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await press('Join audio-only');
    const connection = await connect();
    expect(carer.seats()[1]).toMatchObject({ camera: false, microphone: true });
    expect(connection.senderOf('audio').track).toBe(openTracks()[0]);
    expect(connection.senderOf('video').track).toBeNull();

    act(() => connection.become('failed'));
    await screen.findByText(/Cannot connect to Cara Carer/);
});

test('a camera that fails is reported, and opening another screen leaves the call', async () => {
    await joinAsCarer(await addCall(5));
    await openApp(home.relative, '/calls');
    await screen.findByText('In progress');
    await press('Join');
    await connect();
    act(() => phone.tracks.find(({ kind }) => kind === 'video').onended());
    await screen.findByText('The camera is missing, or another app is using it.');
    await waitFor(() => expect(carer.seats()[1].camera).toBe(false));

    act(() => router.push('/profile/sessions'));
    await waitFor(() => expect(carer.seats()).toHaveLength(1));
    expect(openTracks()).toEqual([]);
});

test('a call is scheduled with the resident invited, and cannot be joined early', async () => {
    await openApp(home.relative, '/calls');
    await press('Schedule a call');
    const time = await screen.findByLabelText(/^Time/);
    const suggested = time.props.value;
    await press('Schedule');
    await screen.findByText('You can join 10 minutes before the start.');
    expect(screen.getByText(new RegExp(`, ${suggested}$`))).toBeOnTheScreen();
    expect(screen.getByText('Invited: Edith Example')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});
