import type { NotificationPayload, NotificationType } from '@carehome/contract/notifications';
import type { Logger } from '../../config/Logger';
import type { Connections } from '../events/Connections';

export interface PushSender {
    send(memberId: string, type: NotificationType, payload: NotificationPayload): void;
}

/** Uses no vendor: it logs the notification, and raises it in each app of the member's that this server holds. */
export const localPushSender = (connections: Connections, log: Logger): PushSender => ({
    send(memberId, type, payload) {
        log.info({ member: memberId, type, item: payload.id }, 'Notification');
        connections.sendTo(memberId, { type: 'notification', notification: { type, payload } });
    },
});
