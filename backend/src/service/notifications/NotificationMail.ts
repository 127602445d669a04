import { notificationRules } from '@carehome/contract/notifications';
import type { Queryable } from '../../config/database/Database';
import { whoCanSee } from '../../repository/system/EventRepository';
import { takeDueMails } from '../../repository/system/NotificationQueueRepository';
import type { Core } from '../Core';

const HOUR_MS = 3_600_000;

async function queueDueMails({ mail, settings }: Core, transaction: Queryable): Promise<void> {
    for (const { type, item_id: id, addresses } of await takeDueMails(transaction)) {
        const rule = notificationRules[type];
        // An earlier release may have queued a type that is mailed no longer.
        if (!rule?.mail) continue;
        const { table, subject, opening, hours } = rule.mail;
        const link = settings.publicUrl + rule.path({ id, resident_id: null, count: 1 });
        const text = `${opening}\n${link}\n\nYou can turn these mails off in the app, under Profile and Notifications.\n`;
        const readers = await whoCanSee(transaction, table, id, Object.keys(addresses));
        for (const [memberId, to] of Object.entries(addresses)) {
            if (readers.includes(memberId))
                await mail.queue(transaction, { to, subject, text, expiresAt: new Date(Date.now() + hours * HOUR_MS) });
        }
    }
}

/** Mails those whom no server could reach in the app. A crash halfway leaves them all due. */
export const sendDueMails = (core: Core) =>
    core.database.system.transaction((transaction) => queueDueMails(core, transaction));
