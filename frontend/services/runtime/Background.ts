import { ApiError } from '../api/ApiError';

/** For work that nobody waits on. A failed request is routine, since the next reconnect repeats it. */
export function inBackground(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
        if (!(error instanceof ApiError)) console.error(error);
    });
}
