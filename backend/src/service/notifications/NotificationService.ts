import { notificationRules, typesRaisedBy, type NotificationType } from '@carehome/contract/notifications';
import type { Notice } from '../../repository/system/EventRepository';
import { cancelMails, readAudience, whoWants } from '../../repository/system/NotificationQueueRepository';
import type { Core } from '../Core';
import { NotificationBursts, type Burst } from './NotificationBursts';
import type { PushSender } from './PushSender';

/** Decides, by the contract's table, which of the members connected to this server are notified of an event. */
export class NotificationService {
    private readonly bursts = new NotificationBursts((type, burst) => this.inBackground(this.push(type, burst)));

    constructor(
        private readonly core: Core,
        private readonly sender: PushSender,
    ) {}

    /** `readers` are the connected members whom the row policies show the item. */
    onDelivered(notice: Notice, readers: string[]): void {
        const others = readers.filter((id) => id !== notice.actor_id);
        for (const type of typesRaisedBy(notice.type)) this.inBackground(this.notify(type, notice, others));
    }

    close(): void {
        this.bursts.close();
    }

    private async notify(type: NotificationType, notice: Notice, readers: string[]): Promise<void> {
        const { system } = this.core.database;
        const { to, gathered, mail } = notificationRules[type];
        const { id, resident_id } = notice;
        if (mail) await cancelMails(system, type, id, readers);
        const audience = to === 'readers' ? readers : await readAudience(system, to, notice);
        const told = readers.filter((memberId) => audience.includes(memberId));
        if (gathered) this.bursts.add(type, notice, told);
        else await this.push(type, new Map(told.map((memberId) => [memberId, { id, resident_id, count: 1 }])));
    }

    private async push(type: NotificationType, payloads: Burst): Promise<void> {
        const wanting = new Set(await whoWants(this.core.database.system, type, [...payloads.keys()]));
        for (const [memberId, payload] of payloads) {
            if (wanting.has(memberId)) this.sender.send(memberId, type, payload);
        }
    }

    private inBackground(work: Promise<void>): void {
        work.catch((err) => this.core.log.error({ err }, 'A notification was not sent'));
    }
}
