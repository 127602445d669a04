import { closeCodes, itemEvent, type Envelope } from '@carehome/contract/events';
import { typesRaisedBy } from '@carehome/contract/notifications';
import { EventEmitter } from 'node:events';
import { identify } from '../../repository/SessionRepository';
import { whoCanSee, type Notice } from '../../repository/system/EventRepository';
import { refusalOf } from '../../security/DatabaseRefusals';
import type { Core } from '../Core';
import type { Connections } from './Connections';

function messageOf(notice: Notice): Envelope | undefined {
    if (notice.type === 'resident.changed') return { type: notice.type, resident_id: notice.resident_id };
    // Who withdrew an entry is for its history, which only staff read.
    const actorId = notice.type === 'diary.withdrawn' ? null : notice.actor_id;
    return itemEvent.safeParse({ ...notice, actor_id: actorId, target_id: notice.target_id ?? undefined }).data;
}

/**
 * Passes the database's notices on to this server's sockets.
 * It emits `notice` for each one, and `delivered` with the connected members who may see its item.
 */
export class EventService extends EventEmitter<{ notice: [Notice]; delivered: [Notice, string[]] }> {
    // One queue for each facility keeps its events in order without making the others wait.
    private readonly queues = new Map<string, Promise<void>>();

    constructor(
        private readonly core: Core,
        private readonly connections: Connections,
    ) {
        super();
    }

    start(): Promise<void> {
        return this.core.database.listen({
            onNotice: (payload) => this.receive(JSON.parse(payload) as Notice),
            onGap: () => void this.recover(),
        });
    }

    private receive(notice: Notice): void {
        this.emit('notice', notice);
        if (notice.type === 'session.ended') {
            const ended = this.connections.all().filter(({ actor }) => actor.sessionId === notice.id);
            for (const connection of ended) connection.close(closeCodes.sessionEnded);
        } else if (notice.type === 'access.changed') {
            this.connections.sendTo(notice.id, { type: notice.type, resident_id: null });
        } else {
            const earlier = this.queues.get(notice.facility_id) ?? Promise.resolve();
            const delivery = earlier.then(() => this.deliver(notice));
            this.queues.set(
                notice.facility_id,
                delivery.catch((err) => this.core.log.error({ err }, 'An event was not delivered')),
            );
        }
    }

    private async deliver(notice: Notice): Promise<void> {
        const connected = this.connections.membersIn(notice.facility_id);
        if (connected.length === 0) return;
        const message = messageOf(notice);
        if (!message && typesRaisedBy(notice.type).length === 0) return;
        const readers = await whoCanSee(this.core.database.system, notice.relation, notice.id, connected);
        if (message) for (const memberId of readers) this.connections.sendTo(memberId, message);
        this.emit('delivered', notice, readers);
    }

    /** Any notice may have been missed, the end of a session among them. */
    private async recover(): Promise<void> {
        for (const connection of this.connections.all()) {
            try {
                await identify(this.core.database.as(connection.actor, 'member'));
                connection.send({ type: 'ready' });
            } catch (error) {
                connection.close(
                    refusalOf(error)?.code === 'signed_out' ? closeCodes.sessionEnded : closeCodes.tryAgain,
                );
            }
        }
    }
}
