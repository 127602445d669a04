import { meEndpoints, type Me } from '@carehome/contract/me';
import { useConnectionStore } from '../../store/connectionStore';
import { inBackground } from '../runtime/Background';
import { accounts } from './AccountService';
import { closeUser } from './Roster';

const WATCH_MS = 20_000;
const LONGEST_WAIT_MS = 3000;

/** A session that has ended closes its member by itself, as on any request. Offline, the last answer stands. */
async function check(known: Me, locked: boolean): Promise<void> {
    const account = accounts.of(known.id);
    const hasEnded = (me: Me) => me.access_ends_at !== null && Date.parse(me.access_ends_at) <= account.serverNow();
    // The member in use has a socket, which tells of every change.
    if (!locked && !hasEnded(known)) return;

    const online = useConnectionStore.getState().state === 'online';
    const me = online ? await account.api.call(meEndpoints.read).catch(() => known) : known;
    if (me !== known && (me.role !== known.role || me.access_ends_at !== known.access_ends_at || hasEnded(me)))
        await accounts.setMe(me);
    if (!hasEnded(me)) return;
    // The end may have been put off meanwhile, so the session is kept for her queued notes.
    await accounts.changeUser(me.id, (user, roster) => user.standing === 'open' && closeUser(roster, user, 'draining'));
    inBackground(accounts.settle());
}

export function checkAccess(): void {
    for (const me of accounts.signedIn()) inBackground(check(me, me.id !== accounts.active()?.id));
}

/** Before a PIN opens what the device holds. A dead spot delays that only briefly. */
export async function confirmAccess(memberId: string): Promise<void> {
    const me = accounts.signedIn().find(({ id }) => id === memberId);
    if (me) await Promise.race([check(me, true), new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS))]);
}

/** Lets a device learn within a minute that someone has lost access, also while it is locked. */
export function startAccessWatch(): () => void {
    const timer = setInterval(checkAccess, WATCH_MS);
    return () => clearInterval(timer);
}
