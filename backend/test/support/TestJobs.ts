/** Makes a timed job due, so that the server runs it within seconds. */
export const runJob = (server, name) => server.sql('update job_runs set due_at = now() where name = $1', [name]);

/** Keeps every timed job from running until `runJob` asks for it. */
export const holdJobs = (server) => server.sql(`update job_runs set due_at = now() + interval '1 hour'`);
