import type { Entry } from './diary';
import type { Role } from './roles';

const MINUTE = 60_000;
const LATE_AFTER = 15 * MINUTE;
const CLOCK_SLACK = 2 * MINUTE;
const OLDEST_BELIEVABLE = 90 * 24 * 60 * MINUTE;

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

export const arrivedLate = (entry: Pick<Entry, 'created_at' | 'occurred_at'>): boolean =>
    Date.parse(entry.created_at) - Date.parse(entry.occurred_at) > LATE_AFTER;

/**
 * Moves a time from a device's clock to the server's. The answer is null when it lies in the future or beyond belief.
 * A device within the slack counts as right: so small a difference is mostly the request's own travel time, and
 * correcting for it would shuffle notes saved in quick succession.
 */
export function correctDeviceTime(time: string, deviceNow: string | null | undefined, now: number): number | null {
    const drift = deviceNow ? now - Date.parse(deviceNow) : 0;
    const corrected = Date.parse(time) + (Math.abs(drift) <= CLOCK_SLACK ? 0 : drift);
    const believable = corrected <= now + CLOCK_SLACK && corrected >= now - OLDEST_BELIEVABLE;
    return believable ? Math.min(corrected, now) : null;
}
