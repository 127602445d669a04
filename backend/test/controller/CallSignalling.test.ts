import { closeCodes } from '@carehome/contract/events';
import { createHmac, randomBytes } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { aCall, ATTENDEES } from '../access/callAccess';
import { MEMBERS } from '../access/callers';
import { addCall, joinCall, joinOn } from '../support/TestCalls';
import { openSocket } from '../support/TestClient';
import { addMember, createFacility, createHome, signIn } from '../support/TestHome';
import { startServer } from '../support/TestServer';

// Nothing here connects to the relay: the server only names it.
const TURN = { TURN_URLS: 'turn:relay.test:3478', TURN_SECRET: randomBytes(32).toString('hex') };

let server, home;
beforeAll(async () => {
    server = await startServer({ env: TURN });
    home = await createHome(server);
    home.foreignAdmin = (await createFacility(server)).admin;
});
afterAll(() => server.stop());

const sockets = [];
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));
async function join(member, call, fields?) {
    const socket = await joinCall(member, call, fields);
    sockets.push(socket);
    return socket;
}

const startCall = (...invitees) => addCall(home.employee, home.resident, invitees);
const newRelative = (name) => addMember(server, home.admin, 'relative', { name, residents: [home.resident] });

/** A socket's messages are handled in order, so all that it sent earlier has been dealt with by the pong. */
async function settled(socket) {
    const before = socket.ofType('pong').length;
    socket.send({ type: 'ping' });
    await expect.poll(() => socket.ofType('pong').length).toBeGreaterThan(before);
}

const SIGNALS = [
    { type: 'call.offer', sdp: 'an offer' },
    { type: 'call.answer', sdp: 'an answer' },
    { type: 'call.candidate', candidate: { candidate: 'a candidate', sdpMid: '0', sdpMLineIndex: 0 } },
];

describe('roles', () => {
    test('each message does something for an attendee, and nothing for anyone else', async () => {
        const call = await aCall(home);
        const listener = await join(await addMember(server, home.admin, 'employee', { name: 'Listener' }), call);
        const outcomes = {};
        for (const caller of MEMBERS) {
            listener.messages.length = 0;
            const socket = await join(home[caller], call);
            const forged = { call_id: call.id, to: listener.seat, from: listener.seat, attempt: 0 };
            for (const signal of SIGNALS) socket.send({ ...signal, ...forged });
            socket.leave();
            await settled(socket);
            await settled(listener);
            const relayed = listener.messages.filter(({ from }) => from);
            expect(relayed.filter(({ from }) => from !== socket.seat)).toEqual([]);
            const toldOfSeats = socket.ofType('call.seats').length > 0;
            outcomes[caller] = [socket.answer.code ?? 'joined', relayed.length, toldOfSeats];
        }
        const expected = (caller) => (ATTENDEES.includes(caller) ? ['joined', 3, true] : ['not_found', 0, false]);
        expect(outcomes).toEqual(Object.fromEntries(MEMBERS.map((caller) => [caller, expected(caller)])));
        expect(await server.sql('select id from call_seats where call_id = $1', [call.id])).toEqual([
            { id: listener.seat },
        ]);
    });

    test('a socket without a token cannot join', async () => {
        const socket = await openSocket(server);
        socket.send({ type: 'call.join', call_id: (await aCall(home)).id });
        expect(await socket.closed()).toBe(closeCodes.tokenNeeded);
    });

    test('a signal reaches only its seat, only in its own call, and only while its sender is in it', async () => {
        const [call, other] = [await startCall(home.relative), await startCall()];
        const [sender, receiver] = [await join(home.employee, call), await join(home.relative, call)];
        const [bystander, stranger] = [await join(home.admin, call), await join(home.colleague, other)];
        stranger.offer(receiver.seat, 'from another call');
        stranger.send({ type: 'call.offer', call_id: call.id, to: receiver.seat, attempt: 0, sdp: 'without a seat' });
        sender.offer(stranger.seat, 'to another call');
        sender.offer(receiver.seat, 'wanted');
        sender.leave();
        sender.offer(receiver.seat, 'after leaving');
        for (const socket of [sender, stranger, receiver, bystander]) await settled(socket);
        expect(
            [receiver, bystander, stranger].map((socket) => socket.ofType('call.offer').map(({ sdp }) => sdp)),
        ).toEqual([['wanted'], [], []]);
    });
});

describe('seats', () => {
    test('nine joins at once admit eight, and the ninth gets in when one leaves', async () => {
        const relatives = await Promise.all(['A', 'B', 'C', 'D'].map(newRelative));
        const invitees = [...relatives, home.relative, home.residentLogin];
        const call = await startCall(...invitees);
        const nine = [...invitees, home.employee, home.colleague, home.admin];
        sockets.push(...(await Promise.all(nine.map((member) => member.openSocket()))));
        await Promise.all(sockets.map((socket) => joinOn(socket, call)));

        const [ninth, ...more] = sockets.filter(({ seat }) => !seat);
        expect([ninth.answer.code, more]).toEqual(['call_full', []]);
        const leaver = sockets.find(({ seat }) => seat);
        leaver.leave();
        await settled(leaver);
        await expect.poll((await joinOn(ninth, call)).names).toHaveLength(8);
    });

    test('a dropped socket gets its seat back, and one that stays away frees it', async () => {
        const call = await startCall(home.relative);
        const [stayer, dropped] = [await join(home.employee, call), await join(home.relative, call)];
        dropped.socket.terminate();
        const back = await join(home.relative, call, { seat_id: dropped.seat, microphone: false });
        expect(back.seat).toBe(dropped.seat);
        await expect
            .poll(() => stayer.ofType('call.seats').at(-1).seats[1])
            .toMatchObject({ id: dropped.seat, microphone: false });

        back.socket.terminate();
        const age = () =>
            server.sql(`update call_seats set seen_at = now() - interval '21 seconds' where id = $1`, [back.seat]);
        await expect.poll(() => age().then(stayer.names), { interval: 500, timeout: 30_000 }).toEqual(['Cara Carer']);
        const renewed = "select seen_at > joined_at + interval '1 second' as renewed from call_seats where id = $1";
        await expect.poll(() => server.sql(renewed, [stayer.seat])).toEqual([{ renewed: true }]);
    });

    test('a second device takes over the seat, and the first cannot take it back by reconnecting', async () => {
        const call = await startCall(home.relative);
        const phone = await join(home.relative, call);
        const tablet = await join(await signIn(server, home.relative.email), call);
        await phone.heard({ type: 'call.refused', code: 'call_joined_elsewhere' });
        expect((await join(home.relative, call, { seat_id: phone.seat })).answer.code).toBe('call_joined_elsewhere');
        expect(tablet.names()).toEqual(['Robin Example']);
    });

    test.each([
        ['removed', (member) => home.admin.must.delete(`/members/${member.id}`)],
        ['unlinked', (member) => home.admin.must.patch(`/members/${member.id}`, { links: [] })],
    ])('a member who is %s mid-call is dropped', async (_, change) => {
        const member = await newRelative('Leaver');
        const call = await startCall(member);
        const [stayer, leaver] = [await join(home.employee, call), await join(member, call)];
        await expect.poll(stayer.names).toEqual(['Cara Carer', 'Leaver']);
        await change(member);
        await expect.poll(stayer.names).toEqual(['Cara Carer']);
        await expect.poll(() => leaver.closeCode ?? leaver.ofType('call.refused')[0]).toBeDefined();

        stayer.offer(leaver.seat);
        await settled(stayer);
        expect(leaver.ofType('call.offer')).toEqual([]);
        expect(await server.sql('select 1 from call_seats where member_id = $1', [member.id])).toEqual([]);
    });
});

test('a participant gets relay credentials that name no member and last no longer than the call', async () => {
    const call = await startCall();
    const { answer, seat } = await join(home.employee, call);
    const username = `${Math.ceil(Date.parse(call.starts_at) / 1000) + (30 + 15) * 60}:${seat}`;
    const credential = createHmac('sha1', TURN.TURN_SECRET).update(username).digest('base64');
    expect(answer.ice_servers).toEqual([{ urls: [TURN.TURN_URLS], username, credential }]);
    expect((await home.admin.must.get('/status')).warnings).not.toContain('no_relay');
});
