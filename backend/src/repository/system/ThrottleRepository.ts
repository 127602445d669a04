import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';
import { readOne } from '../Queries';

/** Counts one more hit on a key and answers how many its window now holds. */
export async function countHit(system: Queryable, key: string, windowSeconds: number): Promise<number> {
    // A window that ends later than a new one would was opened by a wrong clock.
    const isOpen = sql`t.resets_at > now() and t.resets_at <= excluded.resets_at + app.clock_slack()`;
    const { hits } = await readOne<{ hits: number }>(
        system,
        sql`
            insert into throttles as t values (${key}, 1, now() + make_interval(secs => ${windowSeconds}))
            on conflict (key) do update
            set hits = case when ${isOpen} then t.hits + 1 else 1 end,
                resets_at = case when ${isOpen} then t.resets_at else excluded.resets_at end
            returning hits`,
    );
    return hits;
}

export async function forgetHits(system: Queryable, key: string): Promise<void> {
    await system.query(sql`delete from throttles where key = ${key}`);
}
