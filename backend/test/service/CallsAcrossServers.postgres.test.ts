import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCall, joinOn } from '../support/TestCalls';
import { openSocket } from '../support/TestClient';
import { addMember, createHome } from '../support/TestHome';
import { startServer } from '../support/TestServer';

let servers, home, relatives;
beforeAll(async () => {
    const first = await startServer();
    servers = [first, await startServer({ dataDir: first.dataDir, env: { DATABASE_URL: first.env.DATABASE_URL } })];
    home = await createHome(first);
    const add = (name) => addMember(first, home.admin, 'relative', { name, residents: [home.resident] });
    relatives = await Promise.all(['A', 'B', 'C', 'D', 'E', 'F'].map(add));
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

/** Sockets on each server in turn. */
const connect = (members) =>
    Promise.all(members.map((member, index) => openSocket(servers[index % 2], member.tokens.access_token)));

test('nine joins at once on two servers admit exactly eight, and eight leaves at once end the call', async () => {
    const sockets = await connect([...relatives, home.employee, home.colleague, home.admin]);
    for (let round = 0; round < 10; round++) {
        const call = await addCall(home.employee, home.resident, relatives);
        await Promise.all(sockets.map((socket) => joinOn(socket, call)));
        expect(sockets.flatMap(({ answer }) => answer.code ?? [])).toEqual(['call_full']);
        const seated = sockets.filter(({ seat }) => seat);
        await expect.poll(() => seated.map((socket) => socket.names()?.length)).toEqual(Array(8).fill(8));
        for (const socket of seated) socket.leave();
        await expect.poll(async () => (await home.admin.must.get(`/calls/${call.id}`)).state).toBe('ended');
    }
});

test('signals far larger than a notice cross whole and in order, after the news of their sender', async () => {
    const call = await addCall(home.employee, home.resident, [home.relative]);
    const [sender, receiver] = await connect([home.employee, home.relative]);
    await joinOn(receiver, call);
    await joinOn(sender, call);
    const offers = ['a=same\r\n'.repeat(5000), 'short', 'é"𝄞\\'.repeat(5000), 'short'];
    for (const sdp of offers) sender.offer(receiver.seat, sdp);

    await expect.poll(() => receiver.ofType('call.offer').length).toBe(offers.length);
    expect(receiver.ofType('call.offer')).toMatchObject(offers.map((sdp) => ({ sdp, from: sender.seat })));
    const firstOffer = receiver.messages.findIndex(({ type }) => type === 'call.offer');
    expect(receiver.messages.slice(0, firstOffer)).toContainEqual(
        expect.objectContaining({ seats: [expect.anything(), expect.objectContaining({ id: sender.seat })] }),
    );
});

test('a member unlinked on one server is dropped on the other', async () => {
    const call = await addCall(home.employee, home.resident, [home.relative]);
    const [stayer, leaver] = await connect([home.employee, home.relative]);
    for (const socket of [stayer, leaver]) await joinOn(socket, call);
    await expect.poll(stayer.names).toHaveLength(2);
    await home.admin.must.patch(`/members/${home.relative.id}`, { links: [] });
    await leaver.heard({ type: 'call.refused', code: 'not_found' });
    await expect.poll(stayer.names).toEqual(['Cara Carer']);
});

test('a participant whose server dies keeps their seat on the other', async () => {
    const call = await addCall(home.employee, home.resident, []);
    const [stayer, mover] = await connect([home.employee, home.colleague]);
    for (const socket of [stayer, mover]) await joinOn(socket, call);
    await servers[1].kill();
    const [moved] = await connect([home.colleague]);
    expect((await joinOn(moved, call, { seat_id: mover.seat })).seat).toBe(mover.seat);
    await expect.poll(moved.names).toHaveLength(2);
    stayer.offer(mover.seat);
    await moved.heard({ type: 'call.offer', from: stayer.seat });
});
