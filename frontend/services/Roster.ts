import { me } from '@carehome/contract/me';
import * as z from 'zod';
import { withLock } from './DeviceLock';
import { SealedStorage } from './SealedStorage';

const seat = z.object({
    me,
    /**
     * - `open`: signed in, whether in use or locked.
     * - `draining`: signed out, with the session kept until its notes are sent and the server has been told.
     * - `ended`: the session is gone; listed only while drafts remain.
     */
    standing: z.enum(['open', 'draining', 'ended']),
    pin: z.object({ salt: z.string(), hash: z.string(), tries: z.number() }).nullable(),
    residentId: z.string().nullable(),
    /** The server's clock less the device's, in milliseconds. */
    clockOffset: z.number(),
});
export type Seat = z.infer<typeof seat>;

/** Who is signed in on this device. All of a browser's tabs follow it. */
const roster = z.object({
    version: z.literal(1),
    shared: z.boolean(),
    activeId: z.string().nullable(),
    /** When someone last touched a shared device. */
    touchedAt: z.number(),
    seats: z.array(seat),
});
export type Roster = z.infer<typeof roster>;

const KEY = 'roster';
const storage = new SealedStorage('device');

export const emptyRoster = (): Roster => ({ version: 1, shared: false, activeId: null, touchedAt: 0, seats: [] });

export const seatOf = ({ seats }: Roster, memberId: string | null): Seat | undefined =>
    seats.find((candidate) => candidate.me.id === memberId);

/** Takes the member off the screen and the PIN pad. */
export function closeSeat(state: Roster, closing: Seat, standing: 'draining' | 'ended'): void {
    Object.assign(closing, { standing, pin: null, residentId: null });
    if (state.activeId === closing.me.id) state.activeId = null;
}

/** Reads the roster, lets `change` alter it, stores it if it differs, and hands it to `follow`, all in one turn. */
export const changeRoster = (
    change: (state: Roster) => void,
    follow: (state: Roster) => Promise<void>,
): Promise<void> =>
    withLock(KEY, async () => {
        const state = (await storage.readOrNull(KEY, roster)) ?? emptyRoster();
        const before = JSON.stringify(state);
        change(state);
        try {
            if (JSON.stringify(state) !== before) await storage.write(KEY, state);
        } finally {
            // A full disk must not keep the screen from locking.
            await follow(state);
        }
    });

export const onRosterChange = (listener: () => void): (() => void) => storage.onChange(listener);
