import { Mutex } from 'async-mutex';

const mutexes = new Map<string, Mutex>();

/** Runs `work` while nothing else on this device holds `name`. Taking the same name again inside it never returns. */
export function withMutex<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    const mutex = mutexes.get(name) ?? new Mutex();
    mutexes.set(name, mutex);
    return mutex.runExclusive(work);
}
