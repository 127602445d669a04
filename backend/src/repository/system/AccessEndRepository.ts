import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

export async function removeMembersWhoseAccessEnded(system: Queryable): Promise<void> {
    await system.query(
        sql`update members set status = 'removed' where access_ends_at <= now() and status <> 'removed'`,
    );
}
