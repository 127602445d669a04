import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

export async function registerJobs(system: Queryable, names: string[]): Promise<void> {
    await system.query(sql`insert into job_runs (name) select unnest(${names}::text[]) on conflict do nothing`);
}

/** Moves each due job to its next time. Of two servers that try at once, the row lock lets one succeed. */
export async function claimDueJobs(
    system: Queryable,
    jobs: { name: string; everySeconds: number }[],
): Promise<string[]> {
    const claimed = await system.query<{ name: string }>(sql`
        update job_runs set due_at = now() + make_interval(secs => job.seconds)
        from unnest(${jobs.map((job) => job.name)}::text[], ${jobs.map((job) => job.everySeconds)}::integer[]) job (name, seconds)
        where job_runs.name = job.name and due_at <= now()
        returning job.name`);
    return claimed.map((job) => job.name);
}

export async function ping(system: Queryable): Promise<void> {
    await system.query(sql`select`);
}
