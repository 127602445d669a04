import type { Envelope } from '@carehome/contract/events';
import { EventEmitter } from 'node:events';
import type { Actor } from '../../config/database/Database';

/** One signed-in socket. */
export interface Connection {
    actor: Actor;
    memberId: string;
    facilityId: string;
    send(message: Envelope): void;
    close(code: number): void;
}

type MessageHandler = (connection: Connection, message: Envelope) => void | Promise<void>;

/** The sockets that this server holds. */
export class Connections extends EventEmitter<{ opened: [Connection]; closed: [Connection] }> {
    /** What to do with each type of message. A connection's messages are handled one after another. */
    readonly handlers = new Map<string, MessageHandler>();
    private readonly byMember = new Map<string, Set<Connection>>();
    private readonly membersByFacility = new Map<string, Set<string>>();

    add(connection: Connection): void {
        const { memberId, facilityId } = connection;
        this.byMember.set(memberId, (this.byMember.get(memberId) ?? new Set<Connection>()).add(connection));
        this.membersByFacility.set(
            facilityId,
            (this.membersByFacility.get(facilityId) ?? new Set<string>()).add(memberId),
        );
        this.emit('opened', connection);
    }

    remove(connection: Connection): void {
        const own = this.byMember.get(connection.memberId);
        if (!own?.delete(connection)) return;
        if (own.size === 0) {
            this.byMember.delete(connection.memberId);
            this.membersByFacility.get(connection.facilityId)?.delete(connection.memberId);
        }
        this.emit('closed', connection);
    }

    all(): Connection[] {
        return [...this.byMember.values()].flatMap((own) => [...own]);
    }

    of(memberId: string): Connection[] {
        return [...(this.byMember.get(memberId) ?? [])];
    }

    membersIn(facilityId: string): string[] {
        return [...(this.membersByFacility.get(facilityId) ?? [])];
    }

    sendTo(memberId: string, message: Envelope): void {
        for (const connection of this.of(memberId)) connection.send(message);
    }
}
