import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

/** What `internal.emit` sends to every server when its transaction commits. */
export interface Notice {
    type: string;
    relation: string;
    facility_id: string;
    id: string;
    resident_id: string | null;
    target_id: string | null;
    actor_id: string | null;
}

/** Those of the candidates to whom the row policies show this row. */
export async function whoCanSee(
    system: Queryable,
    relation: string,
    id: string,
    candidates: string[],
): Promise<string[]> {
    if (candidates.length === 0) return [];
    const rows = await system.query<{ id: string }>(
        sql`select internal.who_can_see(${relation}::text::regclass, ${id}, ${candidates}::uuid[]) as id`,
    );
    return rows.map((row) => row.id);
}
