import sql from 'sql-template-tag';
import type { Queryable } from '../../config/database/Database';

const CLOCK_JOB = 'watch-clock';

export async function registerJobs(system: Queryable, names: string[]): Promise<void> {
    await system.query(sql`
        insert into job_runs (name, started_at) select unnest(${[CLOCK_JOB, ...names]}::text[]), now()
        on conflict do nothing`);
}

/** A job that began in the future was scheduled by a wrong clock. */
const IS_DUE = sql`(due_at <= now() or app.is_ahead(started_at))`;

/** Answers with the seconds by which the clock has jumped. See rules/clock.sql. */
export async function watchClock(system: Queryable): Promise<number> {
    const [watched] = await system.query<{ jump: number }>(sql`
        update job_runs set due_at = now() + interval '1 second', started_at = now()
        where name = ${CLOCK_JOB} and ${IS_DUE}
        returning internal.watch_clock() as jump`);
    return watched?.jump ?? 0;
}

/** Moves each due job to its next time. Of two servers that try at once, the row lock lets one succeed. */
export async function claimDueJobs(
    system: Queryable,
    jobs: { name: string; everySeconds: number }[],
): Promise<string[]> {
    const claimed = await system.query<{ name: string }>(sql`
        update job_runs set due_at = now() + make_interval(secs => job.seconds), started_at = now()
        from unnest(${jobs.map((job) => job.name)}::text[], ${jobs.map((job) => job.everySeconds)}::integer[]) job (name, seconds)
        where job_runs.name = job.name and ${IS_DUE} and internal.settled_now() = now()
        returning job.name`);
    return claimed.map((job) => job.name);
}

export async function ping(system: Queryable): Promise<void> {
    await system.query(sql`select`);
}
