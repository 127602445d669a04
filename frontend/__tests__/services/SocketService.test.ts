import { closeCodes } from '@carehome/contract/events';
import { SocketService } from '../../services/api/SocketService';

let lines, socket, credentials, heard, token;

class FakeLine {
    sent = [];
    closed = false;
    constructor(url) {
        this.url = url;
        lines.push(this);
    }
    send = (text) => this.sent.push(JSON.parse(text));
    close = () => (this.closed = true);
    say = (message) => this.onmessage({ data: JSON.stringify(message) });
}

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function accept() {
    const line = lines.at(-1);
    line.onopen();
    await pass(0);
    line.say({ type: 'ready' });
    return line;
}

beforeEach(() => {
    jest.useFakeTimers();
    globalThis.WebSocket = FakeLine;
    [lines, heard, token] = [[], [], 'first'];
    credentials = { accessToken: async () => token, renew: jest.fn(async () => (token = 'renewed')) };
    socket = new SocketService();
    socket.subscribe((message) => heard.push(message));
    socket.use(credentials);
});

afterEach(() => {
    socket.use(null);
    jest.useRealTimers();
});

test('the token goes in the first message, and any kind of message passes once the server is ready', async () => {
    expect(socket.send({ type: 'call.join' })).toBe(false);
    const line = await accept();
    expect(socket.send({ type: 'call.offer', sdp: 'x' })).toBe(true);
    line.onmessage({ data: 'not json' });
    line.say({ type: 'call.answer', sdp: 'y' });

    expect(line.url).toMatch(/^wss:\/\/[^?]+\/api\/socket$/);
    expect(line.sent).toEqual([
        { type: 'auth', token: 'first' },
        { type: 'call.offer', sdp: 'x' },
    ]);
    expect(heard).toEqual([{ type: 'ready' }, { type: 'call.answer', sdp: 'y' }]);
});

test('a socket that answers its pings is kept, and one that goes silent is replaced within 60 s', async () => {
    const line = await accept();
    for (let beat = 0; beat < 6; beat++) {
        await pass(20);
        line.say({ type: 'pong' });
    }
    expect([line.closed, line.sent.filter(({ type }) => type === 'ping').length]).toEqual([false, 6]);

    await pass(55);
    expect([line.closed, lines.length]).toEqual([true, 2]);
});

test('the waits between failed tries grow, and stop growing at 30 s', async () => {
    const waits = [];
    for (let failure = 0; failure < 8; failure++) {
        const [count, since] = [lines.length, Date.now()];
        lines.at(-1).onclose({ code: 1006 });
        while (lines.length === count) await pass(0.1);
        waits.push(Date.now() - since);
    }
    expect(waits[0]).toBeLessThanOrEqual(1000);
    expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(15_000);
    expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);
});

test('waking skips the wait, and gives a doubted socket 10 s', async () => {
    lines[0].onclose({ code: 1006 });
    socket.wake();
    expect(lines).toHaveLength(2);

    const line = await accept();
    socket.wake();
    await pass(10);
    expect(line.closed).toBe(true);
});

test('a newer token is presented on the open socket', async () => {
    const line = await accept();
    token = 'second';
    await pass(40);
    expect(line.sent.filter(({ type }) => type === 'auth').map((auth) => auth.token)).toEqual(['first', 'second']);
});

test.each([closeCodes.tokenNeeded, closeCodes.sessionEnded])('close code %d renews the token', async (code) => {
    (await accept()).onclose({ code });
    await pass(1);
    expect(credentials.renew.mock.calls).toEqual([['first']]);
    expect((await accept()).sent).toEqual([{ type: 'auth', token: 'renewed' }]);
});

test('after a switch of member, nothing from the old socket is heard', async () => {
    const old = await accept();
    socket.use({ ...credentials, accessToken: async () => 'colleague' });
    old.say({ type: 'diary.created' });

    expect([old.closed, heard]).toEqual([true, [{ type: 'ready' }]]);
    expect((await accept()).sent).toEqual([{ type: 'auth', token: 'colleague' }]);
});
