import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

const SHUT_OUT = sql`
    select from facilities f join members m on m.facility_id = f.id
    where closed_at is not null and m.status <> 'removed' and internal.is_shut_out(f.id, m.role)`;

export async function closeHomes(system: Queryable, backupTime: string): Promise<void> {
    await system.query(sql`select internal.close_homes(${backupTime}::text::timestamptz)`);
}

export const isAnyoneShutOut = async (system: Queryable) => (await system.query(sql`${SHUT_OUT} limit 1`)).length > 0;

export async function isShutOut(system: Queryable, email: string): Promise<boolean> {
    const found = await system.query(
        sql`${SHUT_OUT} and m.id = (select member_id from member_addresses where email = ${email})`,
    );
    return found.length > 0;
}
