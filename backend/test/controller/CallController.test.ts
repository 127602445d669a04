import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addCall, inMinutes, joinCall, moveCall } from '../support/TestCalls';
import { addMember, createHome } from '../support/TestHome';
import { startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

const schedule = (minutes, invitees = [home.residentLogin]) =>
    addCall(home.relative, home.resident, invitees, { starts_at: inMinutes(minutes) });
const stateOf = async (call) => (await home.admin.must.get(`/calls/${call.id}`)).state;
const idsAt = async (member, path) => (await member.must.get(path)).items.map(({ id }) => id);

describe('scheduling', () => {
    test('a call is stored once, and announced to its invitees and the staff alone', async () => {
        const sockets = await Promise.all(
            [home.relative, home.colleague, home.residentLogin].map((member) => member.openSocket()),
        );
        const fields = { client_id: 'once', starts_at: inMinutes(90), duration_min: 45 };
        const invitees = [home.relative, home.relative, home.employee];
        const call = await addCall(home.employee, home.resident, invitees, fields);
        expect(call).toMatchObject({
            state: 'scheduled',
            duration_min: 45,
            invitee_ids: [home.relative.id],
            invitee_names: ['Robin Example'],
            creator_name: 'Cara Carer',
            at_once: false,
            session_id: null,
        });
        expect(Date.parse(call.starts_at)).toBe(Date.parse(fields.starts_at));
        expect(await addCall(home.employee, home.resident, invitees, fields)).toEqual(call);

        const later = await schedule(100);
        await Promise.all(sockets.map((socket) => socket.heard({ type: 'call.state', id: later.id })));
        expect(sockets.map(({ messages }) => messages.some(({ id }) => id === call.id))).toEqual([true, true, false]);
        expect(await idsAt(home.residentLogin, `/residents/${home.resident.id}/calls`)).toEqual([later.id]);
    });

    test('without a time, or with the minute now running, it starts at once', async () => {
        for (const starts_at of [undefined, inMinutes(-0.5)]) {
            expect(await addCall(home.relative, home.resident, [], { starts_at })).toMatchObject({ at_once: true });
        }
    });

    test.each([
        ['starts_at', /has passed/, () => ({ starts_at: inMinutes(-2) })],
        ['starts_at', /within the next year/, () => ({ starts_at: '2999-01-01T10:00:00Z' })],
        ['starts_at', /date and time/, () => ({ starts_at: 'tomorrow' })],
        ['duration_min', /15 to 60/, () => ({ duration_min: 14 })],
        ['duration_min', /15 to 60/, () => ({ duration_min: 61 })],
        ['duration_min', /15 to 60/, () => ({ duration_min: 20.5 })],
        ['invitee_ids', /at most 7/, () => ({ invitee_ids: Array.from({ length: 8 }, () => crypto.randomUUID()) })],
        ['invitee_ids', /linked to this resident/, () => ({ invitee_ids: [home.otherRelative.id] })],
        ['invitee_ids', /linked to this resident/, () => ({ invitee_ids: [crypto.randomUUID()] })],
    ])('a bad %s is refused with %s', async (field, cause, change) => {
        const body = { starts_at: inMinutes(30), duration_min: 30, invitee_ids: [], ...change() };
        const answer = await home.employee.post(`/residents/${home.resident.id}/calls`, body);
        expect(answer).toMatchObject({ status: 400, body: { fields: { [field]: expect.stringMatching(cause) } } });
    });

    test('those who may see the resident are offered as invitees', async () => {
        const { items } = await home.relative.must.get(`/residents/${home.resident.id}/call-invitees`);
        expect(items.map((person) => person.display_name)).toEqual([
            'Ada Admin',
            'Cara Carer',
            'Edith Example',
            'Noor Nurse',
        ]);
    });

    test('upcoming calls list soonest first, and past ones apart', async () => {
        const add = (minutes) =>
            addCall(home.otherRelative, home.otherResident, [home.colleague], { starts_at: inMinutes(minutes) });
        const [late, dropped, soon] = [await add(300), await add(200), await add(100)];
        await home.otherRelative.must.post(`/calls/${dropped.id}/cancel`);
        const path = `/residents/${home.otherResident.id}/calls`;
        expect(await idsAt(home.admin, path)).toEqual([late.id, dropped.id, soon.id]);
        expect(await idsAt(home.admin, `${path}?when=upcoming`)).toEqual([soon.id, late.id]);
        expect(await idsAt(home.admin, `${path}?when=past`)).toEqual([dropped.id]);
        expect(await idsAt(home.colleague, '/calls')).toEqual([soon.id, late.id]);
        expect(await idsAt(home.admin, '/calls')).toEqual([]);
    });
});

describe('states', () => {
    test('acceptance check 7: the server admits nobody until 10 minutes before the start', async () => {
        const call = await schedule(20);
        await moveCall(server, call, '10 minutes 30 seconds');
        expect((await joinCall(home.relative, call)).answer.code).toBe('call_not_open');
        expect(await stateOf(call)).toBe('scheduled');
        await moveCall(server, call, '10 minutes');
        expect((await joinCall(home.relative, call)).answer.type).toBe('call.joined');
    });

    test('it is live from the first join until the last leave', async () => {
        const call = await schedule(5);
        const watcher = await home.employee.openSocket();
        const first = await joinCall(home.relative, call);
        const second = await joinCall(home.residentLogin, call);
        expect(await home.admin.must.get(`/calls/${call.id}`)).toMatchObject({
            state: 'live',
            session_id: expect.any(String),
        });
        first.leave();
        await expect.poll(second.names).toEqual(['Edith Example']);
        expect(await stateOf(call)).toBe('live');

        watcher.messages.length = 0;
        second.leave();
        await expect.poll(() => stateOf(call)).toBe('ended');
        await watcher.heard({ type: 'call.state', id: call.id });
        expect((await joinCall(home.relative, call)).answer.code).toBe('call_ended');
        expect((await home.relative.post(`/calls/${call.id}/cancel`)).body.code).toBe('call_ended');
    });

    test('it ends 15 minutes after its scheduled end, used or not', async () => {
        const [used, unused, notYet] = [await schedule(5), await schedule(5), await schedule(5)];
        const talker = await joinCall(home.relative, used);
        await moveCall(server, notYet, '-43 minutes');
        for (const call of [unused, used]) await moveCall(server, call, '-45 minutes');
        await talker.heard({ type: 'call.refused', code: 'call_ended' });
        expect(await Promise.all([used, unused, notYet].map(stateOf))).toEqual(['ended', 'ended', 'scheduled']);
    });

    test('cancelling puts everyone out, and can be repeated', async () => {
        const call = await schedule(5);
        const early = await joinCall(home.residentLogin, call);
        await home.relative.must.post(`/calls/${call.id}/cancel`);
        expect(await home.relative.must.post(`/calls/${call.id}/cancel`)).toMatchObject({ state: 'cancelled' });
        await early.heard({ type: 'call.refused', code: 'call_cancelled' });
        expect((await joinCall(home.relative, call)).answer.code).toBe('call_cancelled');
    });

    test('archiving a resident cancels their future calls and allows no new one', async () => {
        const resident = await home.admin.must.post('/residents', { name: 'Leaving Soon' });
        const relative = await addMember(server, home.admin, 'relative', { residents: [resident] });
        const future = await addCall(relative, resident, [], { starts_at: inMinutes(600) });
        const others = await schedule(600);
        await home.admin.must.patch(`/residents/${resident.id}`, { archived: true });
        expect(await Promise.all([future, others].map(stateOf))).toEqual(['cancelled', 'scheduled']);
        await expect(addCall(relative, resident, [])).rejects.toThrow('resident_archived');
    });

    test('a restart ends what is overdue at once, and keeps the seats of a call in progress', async () => {
        const [overdue, running] = [await schedule(5), await schedule(5)];
        const { seat } = await joinCall(home.relative, running);
        await server.sql(`update job_runs set due_at = now() + interval '1 hour' where name = 'end-calls'`);
        await moveCall(server, overdue, '-2 hours');
        await server.restart();
        expect(await Promise.all([overdue, running].map(stateOf))).toEqual(['ended', 'live']);
        expect((await joinCall(home.relative, running, { seat_id: seat })).seat).toBe(seat);
    });
});

test('with no relay set, admins are warned and participants get no ICE server', async () => {
    expect((await home.admin.must.get('/status')).warnings).toContain('no_relay');
    expect((await joinCall(home.relative, await schedule(5))).answer.ice_servers).toEqual([]);
});
