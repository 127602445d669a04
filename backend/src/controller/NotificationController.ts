import { notificationEndpoints } from '@carehome/contract/notifications';
import { changeNotificationSettings, readNotificationSettings } from '../repository/NotificationRepository';
import { remindOfDueCalls } from '../repository/system/NotificationQueueRepository';
import { sendDueMails } from '../service/notifications/NotificationMail';
import { NotificationService } from '../service/notifications/NotificationService';
import { localPushSender } from '../service/notifications/PushSender';
import type { Wiring } from './Route';

export function wireNotifications({ route, app, core, connections, events, jobs }: Wiring): void {
    route(notificationEndpoints.readSettings, ({ db }) => readNotificationSettings(db));
    route(notificationEndpoints.changeSettings, async ({ db, body }) => {
        await changeNotificationSettings(db, body);
        return readNotificationSettings(db);
    });

    const notifications = new NotificationService(core, localPushSender(connections, core.log));
    events.on('delivered', (notice, readers) => notifications.onDelivered(notice, readers));
    app.addHook('onClose', async () => notifications.close());

    jobs.add({ name: 'remind-of-calls', everySeconds: 5, run: () => remindOfDueCalls(core.database.system) });
    jobs.add({ name: 'mail-notifications', everySeconds: 5, run: () => sendDueMails(core) });
}
