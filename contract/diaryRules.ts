import type { Entry, NewEntry } from './diary';
import type { Role } from './roles';

const MINUTE = 60_000;
const LATE_AFTER = 15 * MINUTE;
export const TRAVEL_TIME = 5000;
export const FUTURE_SLACK = 2 * MINUTE;
export const OLDEST_BELIEVABLE = 400 * 24 * 60 * MINUTE;

/** What the screens offer; the database enforces the same rule. */
export type EditRight = 'free' | 'with_reason' | 'window_closed' | 'none';

export function editRight(entry: Entry, member: { id: string; role: Role }, now: number): EditRight {
    if (entry.withdrawn_at) return 'none';
    const own = entry.author_id === member.id;
    const open = now < Date.parse(entry.editable_until);
    if (member.role === 'admin') return own && open ? 'free' : 'with_reason';
    if (member.role !== 'employee' || !own) return 'none';
    return open ? 'free' : 'window_closed';
}

/** When its edit window opened. A refiled entry keeps its original's. */
export const firstReceipt = (entry: Pick<Entry, 'editable_until'>): number =>
    Date.parse(entry.editable_until) - 24 * 60 * MINUTE;

export const arrivedLate = (entry: Pick<Entry, 'created_at' | 'occurred_at'>): boolean =>
    Date.parse(entry.created_at) - Date.parse(entry.occurred_at) > LATE_AFTER;

/**
 * Moves a time from a device's clock to the server's. The answer is null when it lies in the future or beyond belief.
 * A difference of a few seconds is mostly the request's own travel time, and correcting for that would shuffle notes
 * saved in quick succession.
 */
export function correctDeviceTime(time: string, deviceNow: string | null | undefined, now: number): number | null {
    const drift = deviceNow ? now - Date.parse(deviceNow) : 0;
    const corrected = Date.parse(time) + (Math.abs(drift) <= TRAVEL_TIME ? 0 : drift);
    const believable = corrected <= now + FUTURE_SLACK && corrected >= now - OLDEST_BELIEVABLE;
    return believable ? Math.min(corrected, now) : null;
}

/** A new entry's times on the server's clock. Null stands for the time of receipt. */
export function timesOfEntry(entry: Pick<NewEntry, 'occurred_at' | 'saved_at' | 'device_time'>, now: number) {
    const correct = (time: string | null | undefined) => {
        const corrected = time ? correctDeviceTime(time, entry.device_time, now) : null;
        return corrected === null ? null : new Date(corrected).toISOString();
    };
    const happened = entry.occurred_at ?? entry.saved_at;
    const occurredAt = correct(happened);
    return {
        occurredAt,
        savedAt: correct(entry.saved_at ?? entry.occurred_at),
        uncertain: happened != null && occurredAt === null,
    };
}
