import { notificationRules, type NotificationType } from '@carehome/contract/notifications';
import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';
import type { Notice } from './EventRepository';

const mailedTypes = Object.entries(notificationRules)
    .filter(([, { mail }]) => mail)
    .map(([type, { event, to }]) => `('${type}', '${event}', '${to}')`);

/** The part of the contract's table that the database needs, to queue a mail in the transaction of its cause. */
export const MAILED_TYPES_RULE = `
    create function internal.mailed_types() returns table (type text, event text, audience text) immutable language sql
    begin atomic values ${mailedTypes.join()}; end`;

interface DueMails {
    type: NotificationType;
    item_id: string;
    /** By member id. */
    addresses: Record<string, string>;
}

/** Those of the members who have not turned this type off. */
export async function whoWants(system: Queryable, type: NotificationType, memberIds: string[]): Promise<string[]> {
    if (memberIds.length === 0) return [];
    const rows = await system.query<{ id: string }>(sql`
        select id from unnest(${memberIds}::uuid[]) id
        where not exists (select from notification_mutes where member_id = id and type = ${type})`);
    return rows.map((row) => row.id);
}

/** Those of an audience who are told in the app, and not by mail alone. */
export async function readAudience(system: Queryable, name: string, notice: Notice): Promise<string[]> {
    const rows = await system.query<{ member_id: string }>(sql`
        select member_id from internal.audience(${name}, ${notice.facility_id}, ${notice.id}, ${notice.resident_id})
        where not mail_only`);
    return rows.map((row) => row.member_id);
}

export async function remindOfDueCalls(system: Queryable): Promise<void> {
    await system.query(sql`select internal.remind_of_calls()`);
}

export async function cancelMails(system: Queryable, type: NotificationType, itemId: string, memberIds: string[]) {
    await system.query(sql`
        delete from notification_mails
        where type = ${type} and item_id = ${itemId} and member_id = any (${memberIds}::uuid[])`);
}

/** Takes the due mails out of the queue, so that no other server sends them, and answers with those still wanted. */
export const takeDueMails = (system: Queryable) =>
    system.query<DueMails>(sql`
        with due as (delete from notification_mails where due_at <= now() returning *)
        select type, item_id, json_object_agg(member_id, email) as addresses
        from due join member_addresses using (member_id)
        where (member_id, type) not in (select member_id, type from notification_mutes)
            and not exists (select from calls where id = item_id and not internal.call_is_on(calls))
        group by type, item_id`);
