import { notificationPath } from '@carehome/contract/notifications';
import { whoCanSee } from '../../repository/system/EventRepository';
import { takeDueMails } from '../../repository/system/NotificationQueueRepository';
import type { Core } from '../Core';

const HOUR_MS = 3_600_000;

/** They name no resident, sender or home, since an inbox is outside the home's control. */
const MAILS = {
    video_message: {
        table: 'video_messages',
        subject: 'A new video message in Care Home',
        opening: 'There is a new video message. Watch it in the app:',
        keptMs: 24 * HOUR_MS,
    },
    call_reminder: {
        table: 'calls',
        subject: 'Your video call in Care Home',
        opening: 'You have a video call that starts within 10 minutes, or has just begun. Join it in the app:',
        keptMs: HOUR_MS,
    },
};

/** Mails those whom no server could reach in the app. */
export async function sendDueMails({ database, mail, settings }: Core): Promise<void> {
    for (const { type, item_id: id, addresses } of await takeDueMails(database.system)) {
        const { table, subject, opening, keptMs } = MAILS[type];
        const link = settings.publicUrl + notificationPath({ type, payload: { id, resident_id: null, count: 1 } });
        const text = `${opening}\n${link}\n\nYou can turn these mails off in the app, under Profile and Notifications.\n`;
        const readers = await whoCanSee(database.system, table, id, Object.keys(addresses));
        for (const [memberId, to] of Object.entries(addresses)) {
            if (readers.includes(memberId))
                await mail.send({ to, subject, text, expiresAt: new Date(Date.now() + keptMs) });
        }
    }
}
