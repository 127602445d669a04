import type { CallJoin, CallSignal } from '@carehome/contract/callSignals';
import type { Notice } from '../../repository/system/EventRepository';
import type { Core } from '../Core';
import type { Connection } from '../events/Connections';
import { CallCourier } from './CallCourier';
import { CallRoom } from './CallRoom';

type Work = (room: CallRoom) => unknown;

/** The calls that this server's sockets are in. */
export class CallService {
    private readonly rooms = new Map<string, { room: CallRoom; queue: Promise<unknown> }>();
    private readonly courier: CallCourier;

    constructor(private readonly core: Core) {
        this.courier = new CallCourier(core.database.system);
    }

    join(connection: Connection, join: CallJoin): Promise<void> {
        return this.inTurn(join.call_id, (room) => room.join(connection, join));
    }

    leave(connection: Connection, callId: string): Promise<void> {
        return this.inTurn(callId, (room) => room.leave(connection));
    }

    async relay(connection: Connection, signal: CallSignal): Promise<void> {
        const room = this.rooms.get(signal.call_id)?.room;
        const from = room?.seatOf(connection);
        if (!room || !from) return;
        const relayed = { ...signal, from };
        if (!room.deliver(relayed)) await this.courier.send(relayed);
    }

    hear(notice: Notice): void {
        if (notice.type === 'call.seats') this.inOpenRoom(notice.id, (room) => room.refresh());
        if (notice.type === 'access.changed') this.inEveryRoom((room) => room.refresh());
        const signal = this.courier.receive(notice);
        if (signal) this.inOpenRoom(signal.call_id, (room) => room.deliverFromAfar(signal));
    }

    forget(connection: Connection): void {
        this.inEveryRoom((room) => room.forget(connection));
    }

    renewSeats(): void {
        this.inEveryRoom((room) => room.renew());
    }

    private inEveryRoom(work: Work): void {
        for (const callId of this.rooms.keys()) this.inOpenRoom(callId, work);
    }

    private inOpenRoom(callId: string, work: Work): void {
        if (!this.rooms.has(callId)) return;
        this.inTurn(callId, work).catch((err) => this.core.log.error({ err }, 'A call could not be kept current'));
    }

    /** One thing at a time in each room, so that a participant hears of a newcomer before the newcomer's offer. */
    private async inTurn(callId: string, work: Work): Promise<void> {
        const entry = this.rooms.get(callId) ?? { room: new CallRoom(this.core, callId), queue: Promise.resolve() };
        this.rooms.set(callId, entry);
        const turn = entry.queue.then(() => work(entry.room));
        const queue = Promise.allSettled([turn]);
        entry.queue = queue;
        try {
            await turn;
        } finally {
            if (entry.queue === queue && entry.room.isEmpty()) this.rooms.delete(callId);
        }
    }
}
