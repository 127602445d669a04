import { claimDueJobs, registerJobs, watchClock } from '../repository/system/JobRepository';
import type { Core } from './Core';

const TICK_MS = 2000;

/**
 * A job does whatever is due when it runs, so that one run catches up after any downtime.
 * None starts while the clock has jumped ahead and is not believed yet, so a job may delete by the time.
 */
interface Job {
    name: string;
    everySeconds: number;
    run(): Promise<void>;
}

/** Of the servers that share the database, one starts each due run. A run that outlasts its interval may meet the next. */
export class JobRunner {
    private readonly jobs: Job[] = [];
    private readonly running = new Map<string, Promise<void>>();
    private timer?: NodeJS.Timeout;

    constructor(private readonly core: Core) {}

    add(job: Job): void {
        this.jobs.push(job);
    }

    async start(): Promise<void> {
        await registerJobs(
            this.core.database.system,
            this.jobs.map((job) => job.name),
        );
        await this.watchClock();
        this.timer = setInterval(() => this.track('claim', () => this.runDueJobs()), TICK_MS);
    }

    async stop(): Promise<void> {
        clearInterval(this.timer);
        while (this.running.size > 0) await Promise.all(this.running.values());
    }

    private async watchClock(): Promise<void> {
        const { database, log } = this.core;
        const seconds = Math.round(await watchClock(database.system));
        if (seconds > 0)
            log.info({ seconds }, 'The server was off, or its clock jumped ahead. Timed jobs wait a while');
        if (seconds < 0) log.warn({ seconds }, 'The clock jumped back. Check that this computer keeps its time by NTP');
    }

    private async runDueJobs(): Promise<void> {
        await this.watchClock();
        const idle = this.jobs.filter((job) => !this.running.has(job.name));
        const due = await claimDueJobs(this.core.database.system, idle);
        for (const job of idle.filter(({ name }) => due.includes(name))) this.track(job.name, job.run);
    }

    private track(name: string, work: () => Promise<void>): void {
        if (this.running.has(name)) return;
        const run = work()
            .catch((err) => this.core.log.error({ err, job: name }, 'A timed job failed and will run again'))
            .finally(() => this.running.delete(name));
        this.running.set(name, run);
    }
}
