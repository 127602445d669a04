// When unsent work, a note or a file, may be on the server although this device has had no answer.
import { isRefusal, type ApiError } from './ApiError';

/** `attempt` is stored before the request that would publish the work leaves, so that no crash can forget it. */
export const mayHaveArrived = (work: { attempt: object | null }): boolean => work.attempt !== null;

/** The only failure that takes an attempt back. It says nothing about an earlier one. */
export const isTurnedDown = (error: unknown): error is ApiError => isRefusal(error) && !error.transient;
