import { authEndpoints, type Tokens } from '@carehome/contract/auth';
import { meEndpoints, type Me } from '@carehome/contract/me';
import { isStaff } from '@carehome/contract/roles';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useResidentStore } from '../../store/residentStore';
import { useSession, type Session } from '../../store/sessionStore';
import { createApi } from '../api/ApiClient';
import { inBackground } from '../runtime/Background';
import { Signal } from '../runtime/Signal';
import { dropCachesExcept } from '../storage/CacheBudget';
import { withMutex } from '../storage/Mutex';
import { Account } from './Account';
import { changeRoster, closeUser, emptyRoster, onRosterChange, userOf, type Roster, type DeviceUser } from './Roster';

export const IDLE_LOCK_MS = 5 * 60_000;

const offsetOf = (me: Me) => Date.parse(me.server_time) - Date.now();
const openMembers = ({ users }: Roster) => users.filter((user) => user.standing === 'open').map((user) => user.me);
const openIds = (roster: Roster) => openMembers(roster).map(({ id }) => id);

/** A member without a PIN has no way back in but an e-mail code. */
function lockRoster(roster: Roster): void {
    if (!roster.shared) return;
    const leaving = userOf(roster, roster.activeId);
    if (leaving && !leaving.pin) closeUser(roster, leaving, 'draining');
    roster.activeId = null;
}

/** Setting the clock back counts as time away too. */
export const isIdle = (touchedAt: number): boolean => Math.abs(Date.now() - touchedAt) >= IDLE_LOCK_MS;

/** The members signed in on this device, and which of them is using it. */
export class AccountService {
    private readonly changed = new Signal();
    private readonly wiped = new Signal<[account: Account, reason: 'signed_out' | 'access']>();
    readonly onChange = this.changed.subscribe;
    readonly onWipe = this.wiped.subscribe;

    private readonly known = new Map<string, Account>();
    private readonly counters: ((account: Account) => Promise<number>)[] = [];
    private roster = emptyRoster();

    /** Answers with the function that stops following other tabs. */
    start(): () => void {
        const stops = [
            onRosterChange(() => inBackground(this.change(() => undefined))),
            useResidentStore.subscribe(({ residentId }) => this.rememberResident(residentId)),
        ];
        inBackground(this.open());
        return () => stops.forEach((stop) => stop());
    }

    active(): Account | null {
        return useSession.getState().account;
    }

    /** In use or locked. */
    signedIn(): Me[] {
        return openMembers(this.roster);
    }

    of(id: string): Account {
        const account = this.known.get(id) ?? new Account(id, () => this.markEnded(id));
        this.known.set(id, account);
        return account;
    }

    senders(): Account[] {
        return this.roster.users.filter((user) => user.standing !== 'ended').map((user) => this.of(user.me.id));
    }

    /** While `count` is above zero, a signed-out member's session stays open and an ended one's drafts are counted. */
    countUnsentWith(count: (account: Account) => Promise<number>): void {
        this.counters.push(count);
    }

    async signIn(tokens: Tokens): Promise<void> {
        const given = async () => tokens.access_token;
        const me = await createApi({ accessToken: given, renew: given }).call(meEndpoints.read);
        const account = this.of(me.id);
        await withMutex(`session-${me.id}`, async () => {
            const hasOlderSession = this.senders().includes(account) && !(await account.tokens.holds(tokens));
            if (hasOlderSession) await Promise.allSettled([account.api.call(authEndpoints.signOut)]);
            await account.tokens.replace(tokens, () =>
                this.change((roster) => {
                    lockRoster(roster);
                    const others = roster.users.filter((user) => user.me.id !== me.id);
                    for (const user of others) {
                        if (!roster.shared && user.standing === 'open') closeUser(roster, user, 'draining');
                    }
                    const user: DeviceUser = {
                        me,
                        standing: 'open',
                        pin: null,
                        residentId: null,
                        clockOffset: offsetOf(me),
                    };
                    Object.assign(roster, { users: [...others, user], activeId: me.id, touchedAt: Date.now() });
                }),
            );
        });
        useSession.setState({ ended: false });
        inBackground(this.settle());
    }

    /** Returns once the cache is wiped. The session itself ends when its notes are sent and the server is in reach. */
    async signOut(): Promise<void> {
        await this.changeUser(this.roster.activeId, (user, roster) => closeUser(roster, user, 'draining'));
        inBackground(this.settle());
    }

    lock(): void {
        inBackground(this.change(lockRoster).then(() => this.settle()));
    }

    /** Locks a shared device unless it was touched lately, here at `touchedAt` or in another tab. */
    lockIfIdle(touchedAt: number): Promise<void> {
        return this.change((roster) => {
            if (roster.shared && !isIdle(touchedAt)) roster.touchedAt = Math.max(roster.touchedAt, touchedAt);
            else if (isIdle(roster.touchedAt)) lockRoster(roster);
        });
    }

    setMe(me: Me): Promise<void> {
        const clockOffset = offsetOf(me);
        return this.changeUser(me.id, (user, roster) => {
            // Nothing looks through a locked member's cache for what only staff may read.
            const demoted = isStaff(user.me.role) && !isStaff(me.role);
            Object.assign(user, { me, clockOffset });
            if (demoted && user.standing === 'open' && roster.activeId !== me.id) closeUser(roster, user, 'draining');
        });
    }

    async refreshMembers(): Promise<void> {
        const reads = openIds(this.roster).map((id) => this.of(id).api.call(meEndpoints.read));
        for (const read of reads) inBackground(read.then((me) => this.setMe(me)));
        await Promise.allSettled(reads);
    }

    /** The member may now see less than before. */
    async dropCachedFiles(account: Account): Promise<void> {
        await Promise.all((await account.cache.blobKeys()).map((key) => account.cache.removeBlob(key)));
        this.wiped.emit(account, 'access');
    }

    /** Counts the sealed drafts, and in the background forgets each signed-out member who has nothing left to send. */
    async settle(): Promise<void> {
        let sealedDrafts = 0;
        for (const { me, standing } of this.roster.users) {
            if (standing === 'open') continue;
            const account = this.of(me.id);
            const unsent = await this.unsentOf(account);
            if (unsent === 0) inBackground(this.release(account));
            else if (standing === 'ended') sealedDrafts += unsent;
        }
        useSession.setState({ sealedDrafts });
    }

    /** Alters the stored roster, and brings this tab in line with it. */
    change(change: (roster: Roster) => void): Promise<void> {
        return changeRoster(change, (roster) => this.follow(roster));
    }

    changeUser(memberId: string | null, change: (user: DeviceUser, roster: Roster) => void): Promise<void> {
        return this.change((roster) => {
            const user = userOf(roster, memberId);
            if (user) change(user, roster);
        });
    }

    private async open(): Promise<void> {
        try {
            await this.lockIfIdle(0);
        } finally {
            if (useSession.getState().status === 'starting') useSession.setState({ status: 'signed_out' });
        }
        // A crash may have come between a sign-out and its wipe.
        await dropCachesExcept(openIds(this.roster));
        await Promise.all([this.settle(), this.refreshMembers()]);
    }

    private async markEnded(id: string): Promise<void> {
        await this.changeUser(id, (user, roster) => {
            if (roster.activeId === id) useSession.setState({ ended: true });
            closeUser(roster, user, 'ended');
        });
        inBackground(this.settle());
    }

    private async unsentOf(account: Account): Promise<number> {
        const counts = await Promise.all(this.counters.map((count) => count(account)));
        return counts.reduce((sum, count) => sum + count, 0);
    }

    private release(account: Account): Promise<void> {
        return withMutex(`session-${account.id}`, async () => {
            await this.change(() => undefined);
            const user = userOf(this.roster, account.id);
            if (!user || user.standing === 'open' || (await this.unsentOf(account)) > 0) return;
            if (user.standing === 'draining') await account.api.call(authEndpoints.signOut);
            await account.tokens.replace(null, () =>
                this.change((roster) => {
                    roster.users = roster.users.filter(({ me }) => me.id !== account.id);
                }),
            );
        });
    }

    private rememberResident(residentId: string | null): void {
        const id = this.active()?.id ?? null;
        if (id) inBackground(this.changeUser(id, (user) => Object.assign(user, { residentId })));
    }

    private async follow(roster: Roster): Promise<void> {
        const standings = ({ users, activeId }: Roster) =>
            `${activeId} ${users.map(({ me, standing }) => me.id + standing)}`;
        const moved = standings(roster) !== standings(this.roster);
        const open = openIds(roster);
        const closed = openIds(this.roster).filter((id) => !open.includes(id));
        const before = this.active();
        this.roster = roster;

        for (const { me, clockOffset } of roster.users) this.of(me.id).clockOffset = clockOffset;
        for (const account of this.known.values()) {
            account.cache.accepting = open.includes(account.id);
            if (moved) account.tokens.reread();
        }
        await this.show(roster);

        if (closed.length > 0) await dropCachesExcept(open);
        for (const account of closed.map((id) => this.of(id))) {
            account.data.clear();
            this.wiped.emit(account, 'signed_out');
        }
        if (moved || before !== this.active()) this.changed.emit();
    }

    private async show(roster: Roster): Promise<void> {
        const user = userOf(roster, roster.activeId);
        const inUse = user && (!roster.shared || user.pin) ? user : undefined;
        const account = inUse ? this.of(inUse.me.id) : null;
        const people = roster.users.filter(({ pin }) => pin).map(({ me }) => ({ id: me.id, name: me.display_name }));

        if (inUse && account && account !== this.active()) {
            if (this.active()) useSession.setState({ status: 'starting', account: null, me: null });
            await account.data.restore();
            useResidentStore.setState({ residentId: inUse.residentId });
        }
        const status = inUse ? 'signed_in' : user || people.length > 0 ? 'locked' : 'signed_out';
        useSession.setState((was): Partial<Session> => ({
            status,
            account,
            me: replaceEqualDeep(was.me, inUse?.me ?? null),
            shared: roster.shared,
            people: replaceEqualDeep(was.people, people),
            needsPin: Boolean(user && !inUse),
        }));
    }
}

export const accounts = new AccountService();
