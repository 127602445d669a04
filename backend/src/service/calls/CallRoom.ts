import type { CallState } from '@carehome/contract/calls';
import { callSeat, type CallJoin, type CallNews, type RelayedSignal } from '@carehome/contract/callSignals';
import { closeCodes } from '@carehome/contract/events';
import { randomUUID } from 'node:crypto';
import { takeSeat } from '../../repository/CallRepository';
import { freeSeats, readSeats, renewSeats, type HeldSeat } from '../../repository/system/CallSeatRepository';
import { whoCanSee } from '../../repository/system/EventRepository';
import { iceServersFor } from '../../security/CallRelayCredentials';
import { refusalOf } from '../../security/DatabaseRefusals';
import { Refusal } from '../../security/Refusal';
import type { Core } from '../Core';
import type { Connection } from '../events/Connections';

const tell = (connection: Connection, news: CallNews) => connection.send(news);

/** One call as this server sees it: the database's seats, and those of them that its own sockets hold. */
export class CallRoom {
    private seats: HeldSeat[] = [];
    private announced = '';
    /** Each socket, with the id under which the database knows it. */
    private readonly present = new Map<Connection, string>();

    constructor(
        private readonly core: Core,
        private readonly callId: string,
    ) {}

    isEmpty(): boolean {
        return this.present.size === 0;
    }

    seatOf(connection: Connection): string | undefined {
        return this.seats.find((seat) => seat.connection_id === this.present.get(connection))?.id;
    }

    async join(connection: Connection, join: CallJoin): Promise<void> {
        const { database, settings } = this.core;
        const connectionId = this.present.get(connection) ?? randomUUID();
        try {
            const { seat_id, closes_at } = await takeSeat(database.as(connection.actor, 'member'), join, connectionId);
            this.present.set(connection, connectionId);
            const ice_servers = iceServersFor(settings, seat_id, closes_at);
            tell(connection, { type: 'call.joined', call_id: this.callId, seat_id, ice_servers });
        } catch (error) {
            const refusal = refusalOf(error);
            if (refusal?.status !== 404 && refusal?.status !== 409) throw error;
            return this.turnAway(connection, refusal);
        }
        this.announced = '';
        await this.refresh();
    }

    async leave(connection: Connection): Promise<void> {
        const connectionId = this.present.get(connection);
        if (!connectionId) return;
        this.present.delete(connection);
        await freeSeats(this.core.database.system, this.callId, [connectionId]);
    }

    /** Its seat is no longer renewed, and so is freed unless the member comes back soon. */
    forget(connection: Connection): void {
        this.present.delete(connection);
    }

    async renew(): Promise<void> {
        await renewSeats(this.core.database.system, this.callId, [...this.present.values()]);
        await this.refresh();
    }

    /** Puts out whoever may no longer see the call, and tells the rest who is in it. */
    async refresh(): Promise<void> {
        if (this.isEmpty()) return;
        const { system } = this.core.database;
        const { state, seats } = await readSeats(system, this.callId);
        const members = [
            ...seats.map((seat) => seat.member_id),
            ...[...this.present.keys()].map((connection) => connection.memberId),
        ];
        const allowed = await whoCanSee(system, 'calls', this.callId, members);
        const outsiders = seats.filter((seat) => !allowed.includes(seat.member_id)).map((seat) => seat.connection_id);
        if (outsiders.length > 0) await freeSeats(system, this.callId, outsiders);
        this.seats = seats.filter((seat) => allowed.includes(seat.member_id));

        for (const connection of this.present.keys()) {
            if (!allowed.includes(connection.memberId)) this.turnAway(connection, new Refusal('not_found'));
            else if (!this.seatOf(connection)) this.explainLostSeat(connection, state);
        }
        this.announce();
    }

    /** False if the seat that it is for is another server's. A signal from or to an empty seat goes nowhere. */
    deliver(signal: RelayedSignal): boolean {
        if (!this.isTaken(signal.from) || !this.isTaken(signal.to)) return true;
        const receiver = [...this.present.keys()].find((connection) => this.seatOf(connection) === signal.to);
        receiver?.send(signal);
        return receiver !== undefined;
    }

    /** A newcomer's offer may cross from another server ahead of the news of their seat. */
    async deliverFromAfar(signal: RelayedSignal): Promise<void> {
        if (!this.isTaken(signal.from)) await this.refresh();
        this.deliver(signal);
    }

    private isTaken(seatId: string): boolean {
        return this.seats.some((seat) => seat.id === seatId);
    }

    private announce(): void {
        const seats = this.seats.map((seat) => callSeat.parse(seat));
        if (JSON.stringify(seats) === this.announced) return;
        this.announced = JSON.stringify(seats);
        for (const connection of this.present.keys()) {
            tell(connection, { type: 'call.seats', call_id: this.callId, seats });
        }
    }

    private explainLostSeat(connection: Connection, state: CallState): void {
        if (state === 'ended' || state === 'cancelled') return this.turnAway(connection, new Refusal(`call_${state}`));
        if (this.seats.some((seat) => seat.member_id === connection.memberId)) {
            return this.turnAway(connection, new Refusal('call_joined_elsewhere'));
        }
        // It ran out while the database was out of reach, or its session ended. A new socket settles which.
        this.forget(connection);
        connection.close(closeCodes.tryAgain);
    }

    private turnAway(connection: Connection, { code, message }: Refusal): void {
        this.forget(connection);
        tell(connection, { type: 'call.refused', call_id: this.callId, code, message });
    }
}
