import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomUUID } from 'expo-crypto';
import { accounts } from './AccountService';
import { inBackground } from './Background';
import { closeSeat, seatOf } from './Roster';

export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;

// No hash can shield a million PINs from someone who holds the storage key. That key and the count of tries do.
const hashOf = (pin: string, salt: string) => bytesToHex(hmac(sha256, utf8ToBytes(salt), utf8ToBytes(pin)));

/** A run such as 123456, or a repeat such as 111111 or 121212, is what a colleague would try first. */
export const isGuessable = (pin: string): boolean =>
    /^(\d{1,3})\1+$/.test(pin) || '01234567890'.includes(pin) || '09876543210'.includes(pin);

/** Gives the member in use this PIN, which also marks the device as shared. */
export function choosePin(pin: string): Promise<void> {
    const salt = randomUUID();
    return accounts.change((roster) => {
        const seat = seatOf(roster, roster.activeId);
        if (!seat) return;
        seat.pin = { salt, hash: hashOf(pin, salt), tries: 0 };
        Object.assign(roster, { shared: true, touchedAt: Date.now() });
    });
}

/** Needs no network. The last wrong try signs that member out; their queued notes are still sent. */
export async function unlock(memberId: string, pin: string): Promise<{ unlocked: boolean; triesLeft: number }> {
    const outcome = { unlocked: false, triesLeft: 0 };
    // The try is stored before it is judged, so that neither a full disk nor closing the app gives a free one.
    await accounts.changeSeat(memberId, (seat) => seat.pin && seat.pin.tries++);
    await accounts.changeSeat(memberId, (seat, roster) => {
        if (!seat.pin) return;
        outcome.triesLeft = Math.max(0, PIN_TRIES - seat.pin.tries);
        outcome.unlocked = seat.pin.tries <= PIN_TRIES && hashOf(pin, seat.pin.salt) === seat.pin.hash;
        if (outcome.unlocked) {
            seat.pin.tries = 0;
            Object.assign(roster, { activeId: memberId, touchedAt: Date.now() });
        } else if (outcome.triesLeft === 0) closeSeat(roster, seat, 'draining');
    });
    inBackground(accounts.settle());
    return outcome;
}

/** Leaves the device to the member in use, and signs everyone else out. */
export async function stopSharing(): Promise<void> {
    await accounts.change((roster) => {
        if (!roster.activeId) return;
        roster.shared = false;
        for (const seat of roster.seats) {
            if (seat.me.id === roster.activeId) seat.pin = null;
            else if (seat.standing === 'open') closeSeat(roster, seat, 'draining');
        }
    });
    inBackground(accounts.settle());
}
