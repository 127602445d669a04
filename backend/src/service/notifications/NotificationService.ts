import type { NotificationType } from '@carehome/contract/notifications';
import { whoCanSee } from '../../repository/system/EventRepository';
import {
    cancelMails,
    findCallToRemindOf,
    findPostAuthor,
    whoWants,
} from '../../repository/system/NotificationQueueRepository';
import type { Connections } from '../Connections';
import type { Core } from '../Core';
import type { Notice } from '../EventService';
import { NotificationBursts, type Burst } from './NotificationBursts';
import type { PushSender } from './PushSender';

/** Decides which of the members connected to this server are notified of an event. */
export class NotificationService {
    private readonly bursts = new NotificationBursts((burst) => this.inBackground(this.push('diary_entry', burst)));

    constructor(
        private readonly core: Core,
        private readonly connections: Connections,
        private readonly sender: PushSender,
    ) {}

    /** `readers` are the connected members whom the row policies show the item. */
    onDelivered(notice: Notice, readers: string[]): void {
        const others = readers.filter((id) => id !== notice.actor_id);
        if (notice.type === 'diary.created') this.bursts.add(notice, others);
        if (notice.type === 'message.created') this.inBackground(this.announceVideo(notice, others));
        if (notice.type === 'post.pinned') this.inBackground(this.announcePin(notice, others));
    }

    onNotice(notice: Notice): void {
        if (notice.type === 'call.reminder') this.inBackground(this.remind(notice));
    }

    close(): void {
        this.bursts.close();
    }

    private get system() {
        return this.core.database.system;
    }

    private async announceVideo(notice: Notice, readers: string[]): Promise<void> {
        await cancelMails(this.system, notice.id, readers);
        await this.pushOne('video_message', notice, readers);
    }

    private async announcePin(notice: Notice, readers: string[]): Promise<void> {
        const author = await findPostAuthor(this.system, notice.id);
        const others = readers.filter((id) => id !== author);
        await this.pushOne('pinned_post', notice, others);
    }

    private async remind(notice: Notice): Promise<void> {
        const call = await findCallToRemindOf(this.system, notice.id);
        if (!call) return;
        const connected = call.member_ids.filter((id) => this.connections.of(id).length > 0);
        await cancelMails(this.system, notice.id, connected);
        // A call started at once is already ringing in every open app.
        if (call.at_once) return;
        await this.pushOne('call_reminder', notice, await whoCanSee(this.system, 'calls', notice.id, connected));
    }

    private pushOne(type: NotificationType, { id, resident_id }: Notice, memberIds: string[]): Promise<void> {
        return this.push(type, new Map(memberIds.map((memberId) => [memberId, { id, resident_id, count: 1 }])));
    }

    private async push(type: NotificationType, payloads: Burst): Promise<void> {
        const wanting = new Set(await whoWants(this.system, type, [...payloads.keys()]));
        for (const [memberId, payload] of payloads) {
            if (wanting.has(memberId)) this.sender.send(memberId, type, payload);
        }
    }

    private inBackground(work: Promise<void>): void {
        work.catch((err) => this.core.log.error({ err }, 'A notification was not sent'));
    }
}
