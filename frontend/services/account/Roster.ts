import { me } from '@carehome/contract/me';
import * as z from 'zod';
import { withMutex } from '../storage/Mutex';
import { SealedStorage } from '../storage/SealedStorage';

/** A member who has signed in on this device. */
const deviceUser = z.object({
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
export type DeviceUser = z.infer<typeof deviceUser>;

/** Who is signed in on this device. All of a browser's tabs follow it. */
const storedRoster = z
    .object({
        version: z.literal(1),
        shared: z.boolean(),
        activeId: z.string().nullable(),
        /** When someone last touched a shared device. */
        touchedAt: z.number(),
        seats: z.array(deviceUser),
    })
    .transform(({ seats, ...rest }) => ({ ...rest, users: seats }));
export type Roster = z.output<typeof storedRoster>;

/** Version 1 has its own name for the users. */
const asStored = ({ users, ...rest }: Roster) => ({ ...rest, seats: users });

const KEY = 'roster';
const storage = new SealedStorage('device');

export const emptyRoster = (): Roster => ({ version: 1, shared: false, activeId: null, touchedAt: 0, users: [] });

export const userOf = ({ users }: Roster, memberId: string | null): DeviceUser | undefined =>
    users.find((candidate) => candidate.me.id === memberId);

/** Takes the member off the screen and the PIN pad. */
export function closeUser(state: Roster, closing: DeviceUser, standing: 'draining' | 'ended'): void {
    Object.assign(closing, { standing, pin: null, residentId: null });
    if (state.activeId === closing.me.id) state.activeId = null;
}

/** Reads the roster, lets `change` alter it, stores it if it differs, and hands it to `follow`, all in one turn. */
export const changeRoster = (
    change: (state: Roster) => void,
    follow: (state: Roster) => Promise<void>,
): Promise<void> =>
    withMutex(KEY, async () => {
        const state = (await storage.readOrNull(KEY, storedRoster)) ?? emptyRoster();
        const before = JSON.stringify(state);
        change(state);
        try {
            if (JSON.stringify(state) !== before) await storage.write(KEY, asStored(state));
        } finally {
            // A full disk must not keep the screen from locking.
            await follow(state);
        }
    });

export const onRosterChange = (listener: () => void): (() => void) => storage.onChange(listener);
