import { notificationRules } from '@carehome/contract/notifications';
import { whoCanSee } from '../../repository/system/EventRepository';
import { takeDueMails } from '../../repository/system/NotificationQueueRepository';
import type { Core } from '../Core';

const HOUR_MS = 3_600_000;

/** Mails those whom no server could reach in the app. */
export async function sendDueMails({ database, mail, settings }: Core): Promise<void> {
    for (const { type, item_id: id, addresses } of await takeDueMails(database.system)) {
        const rule = notificationRules[type];
        // An earlier release may have queued a type that is mailed no longer.
        if (!rule?.mail) continue;
        const { table, subject, opening, hours } = rule.mail;
        const link = settings.publicUrl + rule.path({ id, resident_id: null, count: 1 });
        const text = `${opening}\n${link}\n\nYou can turn these mails off in the app, under Profile and Notifications.\n`;
        const readers = await whoCanSee(database.system, table, id, Object.keys(addresses));
        for (const [memberId, to] of Object.entries(addresses)) {
            if (readers.includes(memberId))
                await mail.send({ to, subject, text, expiresAt: new Date(Date.now() + hours * HOUR_MS) });
        }
    }
}
