import { closeCodes } from '@carehome/contract/events';
import { limits } from '@carehome/contract/limits';
import { decodeJwt, SignJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadSecret } from '../../src/config/Secret';
import { loadSettings } from '../../src/config/Settings';
import { Signer } from '../../src/security/Signer';
import { createClient, openSocket } from '../support/TestClient';
import { addMember, createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const newRelative = () => addMember(server, home.admin, 'relative', { residents: [home.resident] });

async function tokenLasting(seconds, member) {
    const key = new Signer(await loadSecret(loadSettings(server.env))).bytes('access token');
    return new SignJWT(decodeJwt(member.tokens.access_token))
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(`${seconds}s`)
        .sign(key);
}

test('events carry ids only and reach just those who may read the item', async () => {
    const { admin, employee, resident, otherResident } = home;
    const limited = await newRelative();
    await admin.must.patch(`/members/${limited.id}`, { links: [{ resident_id: resident.id, health_notes: false }] });
    const listeners = { colleague: home.colleague, relative: home.relative, limited, unlinked: home.otherRelative };
    const sockets = Object.fromEntries(
        await Promise.all(Object.entries(listeners).map(async ([who, member]) => [who, await member.openSocket()])),
    );

    const hidden = await writeEntry(employee, resident, { staff_only: true });
    await employee.must.post(`/diary/${hidden.id}/comments`, { text: 'For staff' });
    const health = await writeEntry(employee, resident, { category: 'health_note', client_id: 'once' });
    await writeEntry(employee, resident, { category: 'health_note', client_id: 'once' });
    await employee.must.patch(`/diary/${health.id}`, { version: 1, text: 'Changed' });
    await employee.must.post(`/diary/${health.id}/withdraw`, { reason: 'Mistake' });
    // Events come in order, so these two mark the end.
    const [last, lastOther] = [await writeEntry(employee, resident), await writeEntry(employee, otherResident)];
    for (const [who, socket] of Object.entries(sockets))
        await socket.heard({ id: who === 'unlinked' ? lastOther.id : last.id });

    const before = (who) =>
        sockets[who].messages.filter(({ id }) => id && id !== last.id && id !== lastOther.id).map(({ type }) => type);
    const ofHealthNote = ['diary.created', 'diary.updated', 'diary.withdrawn'];
    expect(before('colleague')).toEqual(['diary.created', 'comment.created', ...ofHealthNote]);
    expect(before('relative')).toEqual(ofHealthNote);
    expect(sockets.relative.ofType('diary.withdrawn')).toMatchObject([{ actor_id: null }]);
    expect([before('limited'), before('unlinked')]).toEqual([[], []]);
    expect(await sockets.relative.heard({ id: last.id })).toEqual({
        type: 'diary.created',
        id: last.id,
        resident_id: resident.id,
        actor_id: employee.id,
    });
});

test('a member who loses sight of something is told to look again, without its id', async () => {
    const relative = await newRelative();
    const entry = await writeEntry(home.employee, home.resident);
    const socket = await relative.openSocket();
    await home.employee.must.patch(`/diary/${entry.id}`, { version: 1, staff_only: true });
    await socket.heard({ type: 'resident.changed', resident_id: home.resident.id });
    await home.admin.must.patch(`/members/${relative.id}`, { links: [] });
    await socket.heard({ type: 'access.changed' });
    expect(socket.ofType('diary.updated')).toEqual([]);
});

test('sign-out and removal close the socket', async () => {
    const [leaving, removed] = [await newRelative(), await newRelative()];
    const sockets = [await leaving.openSocket(), await removed.openSocket()];
    await leaving.must.post('/auth/sign-out');
    await home.admin.must.delete(`/members/${removed.id}`);
    sockets.push(await removed.openSocket());
    for (const socket of sockets) expect(await socket.closed()).toBe(closeCodes.sessionEnded);
});

test('a token’s expiry closes the socket and the API, unless a newer one was sent', async () => {
    const access_token = await tokenLasting(5, home.relative);
    const [lapsing, renewed] = [await openSocket(server, access_token), await openSocket(server, access_token)];
    renewed.send({ type: 'auth', token: home.relative.tokens.access_token });

    expect(await lapsing.closed()).toBe(closeCodes.tokenNeeded);
    await expect.poll(async () => (await createClient(server, { access_token }).get('/me')).status).toBe(401);
    renewed.send({ type: 'ping' });
    await renewed.heard({ type: 'pong' });
});

test('the token may come in a header, and nothing is answered without one', async () => {
    const withHeader = await openSocket(server, undefined, {
        headers: { authorization: `Bearer ${home.relative.tokens.access_token}` },
    });
    await withHeader.heard({ type: 'ready' });
    const without = await openSocket(server);
    without.send({ type: 'ping' });
    expect([await without.closed(), without.messages]).toEqual([closeCodes.tokenNeeded, []]);
});

test.each([
    ['is not JSON', ['{'], closeCodes.badMessage],
    ['is nested too deeply', [`{"type":"ping","a":${'['.repeat(20)}${']'.repeat(20)}}`], closeCodes.badMessage],
    ['is too long', [JSON.stringify({ type: 'ping', padding: 'x'.repeat(limits.socketMessageBytes) })], 1009],
    ['is one too many', Array(limits.socketMessagesPer10s).fill('{"type":"ping"}'), closeCodes.overLimit],
])('a message that %s closes the socket', async (_, messages, code) => {
    const { socket, closed } = await home.colleague.openSocket();
    for (const message of messages) socket.send(message);
    expect(await closed()).toBe(code);
});

test('a member has a limited number of sockets', async () => {
    const member = await newRelative();
    const sockets = await Promise.all(Array.from({ length: limits.socketsPerMember + 1 }, () => member.openSocket()));
    expect(sockets.map(({ closeCode }) => closeCode).filter(Boolean)).toEqual([closeCodes.overLimit]);
});

test('family hear nothing when a comment leaves an entry that is hidden from them', async () => {
    const { admin, employee, relative, resident } = home;
    const hidden = await writeEntry(employee, resident, { staff_only: true });
    const comment = await employee.must.post(`/diary/${hidden.id}/comments`, { text: 'Between us' });
    const [family, staff] = await Promise.all([relative.openSocket(), employee.openSocket()]);
    await admin.must.delete(`/comments/${comment.id}`);
    await staff.heard({ type: 'resident.changed' });
    await family.heard({ id: (await writeEntry(employee, resident)).id });
    expect(family.ofType('resident.changed')).toEqual([]);
    for (const socket of [family, staff]) socket.close();
});
