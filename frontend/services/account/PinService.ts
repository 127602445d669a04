import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomUUID } from 'expo-crypto';
import { inBackground } from '../runtime/Background';
import { confirmAccess } from './AccessWatch';
import { accounts } from './AccountService';
import { closeUser, userOf } from './Roster';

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
        const user = userOf(roster, roster.activeId);
        if (!user) return;
        user.pin = { salt, hash: hashOf(pin, salt), tries: 0 };
        Object.assign(roster, { shared: true, touchedAt: Date.now() });
    });
}

/**
 * Needs no network. The last wrong try signs that member out; their queued notes are still sent.
 * `triesLeft` is null for a member who is no longer signed in here.
 */
export async function unlock(memberId: string, pin: string): Promise<{ unlocked: boolean; triesLeft: number | null }> {
    const outcome = { unlocked: false, triesLeft: null as number | null };
    await confirmAccess(memberId);
    // The try is stored before it is judged, so that neither a full disk nor closing the app gives a free one.
    await accounts.changeUser(memberId, (user) => user.pin && user.pin.tries++);
    await accounts.changeUser(memberId, (user, roster) => {
        if (!user.pin) return;
        outcome.triesLeft = Math.max(0, PIN_TRIES - user.pin.tries);
        outcome.unlocked = user.pin.tries <= PIN_TRIES && hashOf(pin, user.pin.salt) === user.pin.hash;
        if (outcome.unlocked) {
            user.pin.tries = 0;
            Object.assign(roster, { activeId: memberId, touchedAt: Date.now() });
        } else if (outcome.triesLeft === 0) closeUser(roster, user, 'draining');
    });
    inBackground(accounts.settle());
    return outcome;
}

/** Leaves the device to the member in use, and signs everyone else out. */
export async function stopSharing(): Promise<void> {
    await accounts.change((roster) => {
        if (!roster.activeId) return;
        roster.shared = false;
        for (const user of roster.users) {
            if (user.me.id === roster.activeId) user.pin = null;
            else if (user.standing === 'open') closeUser(roster, user, 'draining');
        }
    });
    inBackground(accounts.settle());
}
