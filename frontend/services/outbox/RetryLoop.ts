import { backoff } from '../api/Backoff';
import type { OutboxClock } from './OutboxPorts';

const LONGEST_WAIT = 60_000;

/** Runs a job, one run at a time, and again after ever longer waits until it says that it has finished. */
export class RetryLoop {
    private running = false;
    private wokenMeanwhile = false;
    private stopped = false;
    private failures = 0;
    private cancelWait?: () => void;

    constructor(
        private readonly job: () => Promise<boolean>,
        private readonly clock: OutboxClock,
    ) {}

    wake(): void {
        this.stopped = false;
        this.failures = 0;
        if (this.running) this.wokenMeanwhile = true;
        else void this.run();
    }

    stop(): void {
        this.stopped = true;
        this.cancelWait?.();
    }

    private async run(): Promise<void> {
        this.cancelWait?.();
        this.running = true;
        this.wokenMeanwhile = false;
        const finished = await this.job();
        this.running = false;
        if (this.stopped) return;
        if (this.wokenMeanwhile) return this.run();
        if (finished) return;
        this.cancelWait = this.clock.after(backoff(this.failures++, LONGEST_WAIT), () => void this.run());
    }
}
