import { Mutex } from 'async-mutex';

const locks = new Map<string, Mutex>();

/** Runs `work` while nothing else on this device holds `name`. Taking the same name again inside it never returns. */
export function withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(work);
}
