/** Makes a timed job due, so that the server runs it within seconds. No job runs long while the clock goes unwatched. */
export const runJob = (server, name) =>
    server.sql(`update job_runs set due_at = now() where name in ($1, 'watch-clock')`, [name]);

/** Keeps every timed job from running until `runJob` asks for it. */
export const holdJobs = (server) => server.sql(`update job_runs set due_at = now() + interval '1 hour'`);

/** Keeps one timed job from running until `runJob` asks for it, whatever the clock does. */
export const holdJob = (server, name) =>
    server.sql(`update job_runs set due_at = now() + interval '100 years' where name = $1`, [name]);
