import { Piscina } from 'piscina';

const IDLE_MS = 30_000;

/**
 * Runs the default export of a `*Worker.ts` file on a thread of its own, one task at a time, so that the diary's
 * requests never wait behind it. The thread ends when idle, which gives its memory back.
 */
export const workerQueue = <Task, Result>(name: `${string}Worker`, heapMegabytes = 1024) =>
    new Piscina<Task, Result>({
        filename: new URL(`./${name}.js`, import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: IDLE_MS,
        resourceLimits: { maxOldGenerationSizeMb: heapMegabytes, maxYoungGenerationSizeMb: 8 },
    });
