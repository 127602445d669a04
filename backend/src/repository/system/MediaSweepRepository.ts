import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

export const UNFINISHED_HOURS = 24;
/** Long enough for a device that confirmed a photo and then stayed offline over a holiday. */
const UNATTACHED_HOURS = 7 * 24;

export async function deleteAbandonedUploads(system: Queryable): Promise<void> {
    await system.query(sql`
        delete from media
        where not attached and started_at < now() - make_interval(
            hours => case status when 'ready' then ${UNATTACHED_HOURS}::integer else ${UNFINISHED_HOURS}::integer end)`);
}

/** For files written while their row may have been deleted, and its removal already done. */
export async function queueIfOrphaned(system: Queryable, key: string): Promise<void> {
    await system.query(sql`
        insert into media_removals select ${key}::uuid where not exists (select from media where key = ${key})
        on conflict do nothing`);
}

export async function queuedRemovals(system: Queryable): Promise<string[]> {
    const rows = await system.query<{ key: string }>(sql`select key from media_removals`);
    return rows.map((row) => row.key);
}

export async function finishRemovals(system: Queryable, keys: string[]): Promise<void> {
    await system.query(sql`delete from media_removals where key = any (${keys}::uuid[])`);
}
