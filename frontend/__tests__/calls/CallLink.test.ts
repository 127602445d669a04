import { CallLink } from '../../services/calls/CallLink';
import { phone } from '../support/standIns/webRtc';

let sent, participants, link;
function open(offers) {
    const mesh = {
        callId: 'call',
        iceServers: () => [],
        outgoing: () => ({ audio: null, video: null, participants }),
        send: (signal) => sent.push(signal),
    };
    link = new CallLink(mesh, 'other', offers, () => undefined);
    return pass(0);
}
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);
const summary = () => sent.map(({ type, attempt }) => `${type} ${attempt}`);
const states = () => phone.connections.map(({ connectionState }) => connectionState);

beforeEach(() => {
    jest.useFakeTimers();
    [sent, participants, phone.connections] = [[], 2, []];
});
afterEach(() => {
    link.close();
    jest.useRealTimers();
});

test('an offer that is never answered is reported and made afresh, and a late answer to it is ignored', async () => {
    await open(true);
    await pass(20_000);
    expect(summary()).toEqual(['call.offer 1', 'call.candidate 1', 'call.offer 2', 'call.candidate 2']);
    expect([link.status, states()]).toEqual(['failed', ['closed', 'new']]);

    link.receive({ type: 'call.answer', attempt: 1, sdp: 'late' });
    await pass(40_000);
    expect(phone.connections[1].remoteDescription).toBeNull();
    phone.connections[1].become('connected');
    await pass(60_000);
    expect([link.status, states()]).toEqual(['connected', ['closed', 'connected']]);
});

test('a short outage is waited out, and a long one gets a new connection', async () => {
    await open(true);
    for (const state of ['connected', 'disconnected']) phone.connections[0].become(state);
    await pass(5000);
    phone.connections[0].become('connected');
    await pass(60_000);
    expect(states()).toEqual(['connected']);
    phone.connections[0].become('disconnected');
    await pass(8000);
    expect(states()).toEqual(['closed', 'new']);
});

test('the answering side never offers, and follows each new offer', async () => {
    await open(false);
    await pass(20_000);
    expect([link.status, sent]).toEqual(['failed', []]);
    for (const attempt of [1, 2]) {
        link.receive({ type: 'call.offer', attempt, sdp: 'an offer' });
        link.receive({ type: 'call.candidate', attempt, candidate: { candidate: String(attempt) } });
        await pass(0);
    }
    expect(summary()).toEqual(['call.answer 1', 'call.candidate 1', 'call.answer 2', 'call.candidate 2']);
    expect(states()).toEqual(['closed', 'new']);
    expect(phone.connections[1].candidates).toEqual([{ candidate: '2' }]);
});

test('the picture shrinks as people join, and grows again as they leave', async () => {
    await open(true);
    const scales = [];
    for (participants of [2, 3, 4, 5, 8, 2]) {
        link.update();
        await pass(0);
        scales.push(phone.connections[0].senderOf('video').parameters.encodings[0].scaleResolutionDownBy);
    }
    expect(scales).toEqual([1, 2, 2, 4, 4, 1]);
});
