import sql from 'sql-template-tag';
import type { Queryable } from '../../config/Database';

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
