import type { NotificationType } from '@carehome/contract/notifications';
import sql from 'sql-template-tag';
import type { Queryable } from '../../config/Database';
import { findOne } from '../Queries';

type MailedType = Extract<NotificationType, 'video_message' | 'call_reminder'>;

interface DueMails {
    type: MailedType;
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

export const findPostAuthor = async (system: Queryable, id: string) =>
    (await findOne<{ author_id: string }>(system, sql`select author_id from posts where id = ${id}`))?.author_id;

export async function remindOfDueCalls(system: Queryable): Promise<void> {
    await system.query(sql`select internal.remind_of_calls()`);
}

export const findCallToRemindOf = (system: Queryable, id: string) =>
    findOne<{ member_ids: string[]; at_once: boolean }>(
        system,
        sql`select internal.whom_to_remind(calls) as member_ids, at_once from calls where id = ${id}`,
    );

export async function cancelMails(system: Queryable, itemId: string, memberIds: string[]): Promise<void> {
    await system.query(
        sql`delete from notification_mails where item_id = ${itemId} and member_id = any (${memberIds}::uuid[])`,
    );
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
