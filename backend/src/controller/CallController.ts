import { callEndpoints } from '@carehome/contract/calls';
import { callJoin, callLeave, callSignal } from '@carehome/contract/callSignals';
import { cancelCall, createCall, listCalls, listInvitees, listOwnCalls, readCall } from '../repository/CallRepository';
import { endOverdueCalls, freeAbandonedSeats, renewAllSeats } from '../repository/system/CallSeatRepository';
import { CallService } from '../service/calls/CallService';
import type { Wiring } from './Route';

const TICK_SECONDS = 5;

function wireSignalling({ app, core, connections, events }: Wiring): void {
    const calls = new CallService(core);
    const { handlers } = connections;
    handlers.set('call.join', (connection, message) => calls.join(connection, callJoin.parse(message)));
    handlers.set('call.leave', (connection, message) => calls.leave(connection, callLeave.parse(message).call_id));
    for (const type of ['call.offer', 'call.answer', 'call.candidate']) {
        handlers.set(type, (connection, message) => calls.relay(connection, callSignal.parse(message)));
    }
    connections.on('closed', (connection) => calls.forget(connection));
    events.on('notice', (notice) => calls.hear(notice));

    // Not a job, which would run on one server only.
    const renewal = setInterval(() => calls.renewSeats(), TICK_SECONDS * 1000).unref();
    app.addHook('onClose', async () => clearInterval(renewal));
}

export async function wireCalls(wiring: Wiring): Promise<void> {
    const { route, core, jobs } = wiring;
    route(callEndpoints.list, ({ db, params, query }) => listCalls(db, params.id, query));
    route(callEndpoints.mine, ({ db, query }) => listOwnCalls(db, query));
    route(callEndpoints.invitees, ({ db, params, query }) => listInvitees(db, params.id, query));
    route(callEndpoints.create, ({ db, params, body }) => createCall(db, params.id, body));
    route(callEndpoints.read, ({ db, params }) => readCall(db, params.id));
    route(callEndpoints.cancel, ({ db, params }) => cancelCall(db, params.id));
    wireSignalling(wiring);

    const { system } = core.database;
    await endOverdueCalls(system);
    await renewAllSeats(system);
    jobs.add({
        name: 'end-calls',
        everySeconds: TICK_SECONDS,
        run: () => endOverdueCalls(system).then(() => freeAbandonedSeats(system)),
    });
}
