import type { ServerWarning } from '@carehome/contract/status';
import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';
import { readOne } from '../Queries';

interface Admin {
    id: string;
    email: string;
}

const ADMINS = sql`
    select id, email from members join member_addresses on member_id = id where role = 'admin' and status <> 'removed'`;

/** The longest-standing first. */
export const listAdmins = (system: Queryable) => system.query<Admin>(sql`${ADMINS} order by consent_at, email`);

/** When the first home was made. */
export const firstHomeAt = async (system: Queryable) =>
    (await readOne<{ time: string | null }>(system, sql`select min(created_at) as time from facilities`)).time;

/** Forgets the warnings that have cleared, and answers with the mails that are due, which no other server then sends. */
export const claimWarningMails = (system: Queryable, standing: ServerWarning[]) =>
    system.query<Admin & { warning: ServerWarning }>(sql`
        with admins as (${ADMINS}),
        cleared as (
            delete from mailed_warnings where warning <> all (${standing}::text[]) or member_id not in (select id from admins)
        ),
        claimed as (
            insert into mailed_warnings select id, unnest(${standing}::text[]) from admins on conflict do nothing returning *
        )
        select id, email, warning from claimed join admins on id = member_id`);

export async function releaseWarningMail(system: Queryable, memberId: string, warning: ServerWarning): Promise<void> {
    await system.query(sql`delete from mailed_warnings where member_id = ${memberId} and warning = ${warning}`);
}
