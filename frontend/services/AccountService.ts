import { authEndpoints, type Tokens } from '@carehome/contract/auth';
import { meEndpoints, type Me } from '@carehome/contract/me';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useResidentStore } from '../store/residentStore';
import { useSession, type Session } from '../store/sessionStore';
import { Account } from './Account';
import { createApi } from './ApiClient';
import { inBackground } from './Background';
import { dropCachesExcept } from './CacheBudget';
import { withLock } from './DeviceLock';
import { changeRoster, closeSeat, emptyRoster, onRosterChange, seatOf, type Roster, type Seat } from './Roster';
import { Signal } from './Signal';

export const IDLE_LOCK_MS = 5 * 60_000;

const offsetOf = (me: Me) => Date.parse(me.server_time) - Date.now();
const openIds = ({ seats }: Roster) => seats.filter((seat) => seat.standing === 'open').map((seat) => seat.me.id);

/** A member without a PIN has no way back in but an e-mail code. */
function lockRoster(roster: Roster): void {
    if (!roster.shared) return;
    const leaving = seatOf(roster, roster.activeId);
    if (leaving && !leaving.pin) closeSeat(roster, leaving, 'draining');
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

    senders(): Account[] {
        return this.roster.seats.filter((seat) => seat.standing !== 'ended').map((seat) => this.account(seat.me.id));
    }

    /** While `count` is above zero, a signed-out member's session stays open and an ended one's drafts are counted. */
    countUnsentWith(count: (account: Account) => Promise<number>): void {
        this.counters.push(count);
    }

    async signIn(tokens: Tokens): Promise<void> {
        const given = async () => tokens.access_token;
        const me = await createApi({ accessToken: given, renew: given }).call(meEndpoints.read);
        const account = this.account(me.id);
        await withLock(`session-${me.id}`, async () => {
            const hasOlderSession = this.senders().includes(account) && !(await account.tokens.holds(tokens));
            if (hasOlderSession) await Promise.allSettled([account.api.call(authEndpoints.signOut)]);
            await account.tokens.replace(tokens, () =>
                this.change((roster) => {
                    lockRoster(roster);
                    const others = roster.seats.filter((seat) => seat.me.id !== me.id);
                    for (const seat of others) {
                        if (!roster.shared && seat.standing === 'open') closeSeat(roster, seat, 'draining');
                    }
                    const seat: Seat = { me, standing: 'open', pin: null, residentId: null, clockOffset: offsetOf(me) };
                    Object.assign(roster, { seats: [...others, seat], activeId: me.id, touchedAt: Date.now() });
                }),
            );
        });
        useSession.setState({ ended: false });
        inBackground(this.settle());
    }

    /** Returns once the cache is wiped. The session itself ends when its notes are sent and the server is in reach. */
    async signOut(): Promise<void> {
        await this.changeSeat(this.roster.activeId, (seat, roster) => closeSeat(roster, seat, 'draining'));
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
        return this.changeSeat(me.id, (seat) => Object.assign(seat, { me, clockOffset }));
    }

    /** Also how the device learns that a locked member was removed. */
    async refreshMembers(): Promise<void> {
        const reads = openIds(this.roster).map((id) => this.account(id).api.call(meEndpoints.read));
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
        for (const { me, standing } of this.roster.seats) {
            if (standing === 'open') continue;
            const account = this.account(me.id);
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

    changeSeat(memberId: string | null, change: (seat: Seat, roster: Roster) => void): Promise<void> {
        return this.change((roster) => {
            const seat = seatOf(roster, memberId);
            if (seat) change(seat, roster);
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

    private account(id: string): Account {
        const account = this.known.get(id) ?? new Account(id, () => this.markEnded(id));
        this.known.set(id, account);
        return account;
    }

    private async markEnded(id: string): Promise<void> {
        await this.changeSeat(id, (seat, roster) => {
            if (roster.activeId === id) useSession.setState({ ended: true });
            closeSeat(roster, seat, 'ended');
        });
        inBackground(this.settle());
    }

    private async unsentOf(account: Account): Promise<number> {
        const counts = await Promise.all(this.counters.map((count) => count(account)));
        return counts.reduce((sum, count) => sum + count, 0);
    }

    private release(account: Account): Promise<void> {
        return withLock(`session-${account.id}`, async () => {
            await this.change(() => undefined);
            const seat = seatOf(this.roster, account.id);
            if (!seat || seat.standing === 'open' || (await this.unsentOf(account)) > 0) return;
            if (seat.standing === 'draining') await account.api.call(authEndpoints.signOut);
            await account.tokens.replace(null, () =>
                this.change((roster) => {
                    roster.seats = roster.seats.filter(({ me }) => me.id !== account.id);
                }),
            );
        });
    }

    private rememberResident(residentId: string | null): void {
        const id = this.active()?.id ?? null;
        if (id) inBackground(this.changeSeat(id, (seat) => Object.assign(seat, { residentId })));
    }

    private async follow(roster: Roster): Promise<void> {
        const standings = ({ seats, activeId }: Roster) => `${activeId} ${seats.map((s) => s.me.id + s.standing)}`;
        const moved = standings(roster) !== standings(this.roster);
        const open = openIds(roster);
        const closed = openIds(this.roster).filter((id) => !open.includes(id));
        const before = this.active();
        this.roster = roster;

        for (const { me, clockOffset } of roster.seats) this.account(me.id).clockOffset = clockOffset;
        for (const account of this.known.values()) {
            account.cache.accepting = open.includes(account.id);
            if (moved) account.tokens.reread();
        }
        await this.show(roster);

        if (closed.length > 0) await dropCachesExcept(open);
        for (const account of closed.map((id) => this.account(id))) {
            account.data.clear();
            this.wiped.emit(account, 'signed_out');
        }
        if (moved || before !== this.active()) this.changed.emit();
    }

    private async show(roster: Roster): Promise<void> {
        const seat = seatOf(roster, roster.activeId);
        const inUse = seat && (!roster.shared || seat.pin) ? seat : undefined;
        const account = inUse ? this.account(inUse.me.id) : null;
        const people = roster.seats.filter(({ pin }) => pin).map(({ me }) => ({ id: me.id, name: me.display_name }));

        if (inUse && account && account !== this.active()) {
            if (this.active()) useSession.setState({ status: 'starting', account: null, me: null });
            await account.data.restore();
            useResidentStore.setState({ residentId: inUse.residentId });
        }
        const status = inUse ? 'signed_in' : seat || people.length > 0 ? 'locked' : 'signed_out';
        useSession.setState((was): Partial<Session> => ({
            status,
            account,
            me: replaceEqualDeep(was.me, inUse?.me ?? null),
            shared: roster.shared,
            people: replaceEqualDeep(was.people, people),
            needsPin: Boolean(seat && !inUse),
        }));
    }
}

export const accounts = new AccountService();
