import { ApiError } from '../api/ApiError';

/** A failed request is routine, since the next reconnect repeats it. */
export function reportInBackground(error: unknown): void {
    if (!(error instanceof ApiError)) console.error(error);
}

/** For work that nobody waits on. */
export const inBackground = (work: Promise<unknown>): void => void work.catch(reportInBackground);
