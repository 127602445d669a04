import { setImmediate as settle } from 'node:timers/promises';
import { ApiError } from '../../../frontend/services/api/ApiError';
import type { OutboxPorts } from '../../../frontend/services/outbox/OutboxPorts';
import { OutboxService } from '../../../frontend/services/outbox/OutboxService';
import { MemoryDevice, never, type Run } from './MemoryDevice';
import { ModelServer, refusal } from './ModelServer';

export const HOUR = 3_600_000;
const FULL = new Error('Storage is full.');

export interface Carer {
    id: string;
    hasSession: boolean;
    tokenExpired: boolean;
}

export interface Tab extends Run {
    outboxes: OutboxService<Carer>;
}

export type Sabotage = (ports: OutboxPorts) => OutboxPorts;

/** A shared phone, a bad network and a server, where the seed alone decides what happens next. */
export class SimulatedWorld {
    now = Date.UTC(2027, 0, 6);
    /** How far the device's clock is out. */
    skew = 0;
    online = true;
    /** Once calm, nothing new goes wrong. */
    calm = false;
    readonly device = new MemoryDevice();
    readonly server = new ModelServer(() => this.now);
    readonly carers: Carer[] = ['ana', 'ben'].map((id) => ({ id, hasSession: true, tokenExpired: false }));
    readonly errors: unknown[] = [];
    readonly tabs: Tab[];
    private ticks = 0;
    private knownSkew = 0;
    private ids = 0;
    private readonly events: (() => void)[] = [];
    private readonly timers = new Set<() => void>();
    private state: number;

    constructor(
        seed: number,
        readonly seen: Record<string, number>,
        private readonly sabotage: Sabotage,
    ) {
        this.state = Math.imul(seed, 0x9e3779b1) || 1;
        this.tabs = Array.from({ length: this.chance(0.3) ? 2 : 1 }, () => this.openTab());
    }

    random(): number {
        this.state ^= this.state << 13;
        this.state ^= this.state >>> 17;
        this.state ^= this.state << 5;
        return (this.state >>> 0) / 2 ** 32;
    }

    chance(odds: number): boolean {
        return this.random() < odds;
    }

    pick<Item>(items: readonly Item[]): Item | undefined {
        return items[Math.floor(this.random() * items.length)];
    }

    count(what: string): void {
        this.seen[what] = (this.seen[what] ?? 0) + 1;
    }

    /** The clock ticks on unless the device sleeps. */
    pass(milliseconds: number, asleep: boolean): void {
        this.now += milliseconds;
        if (!asleep) this.ticks += milliseconds;
    }

    /** Marks a contact at which the app learns how far its clock is out. */
    learnSkew(): void {
        this.knownSkew = this.skew;
    }

    /** No request is under way that could be answered. */
    get idle(): boolean {
        return this.events.length === 0;
    }

    restart(tab: Tab): void {
        this.device.kill(tab);
        this.tabs[this.tabs.indexOf(tab)] = this.openTab();
    }

    sessionsChanged(): void {
        for (const tab of this.tabs) tab.outboxes.sendFor(this.carers.filter((carer) => carer.hasSession));
    }

    /** Lets one waiting thing happen, in any order. False when nothing waits. */
    async step(): Promise<boolean> {
        const timer = this.events.length === 0 || this.chance(0.1) ? this.pick([...this.timers]) : undefined;
        if (timer) this.timers.delete(timer);
        const event = timer ?? this.events.splice(Math.floor(this.random() * this.events.length), 1)[0];
        event?.();
        await settle();
        return event !== undefined || this.events.length + this.timers.size > 0;
    }

    /** Runs the world until the carer's tap is answered, or the app has died under it. */
    async tap(tab: Tab, action: Promise<unknown>): Promise<'done' | 'declined' | 'crashed'> {
        let outcome: 'done' | 'declined' | undefined;
        action.then(
            (answer) => (outcome = answer === false ? 'declined' : 'done'),
            (error) => {
                outcome = 'declined';
                if (error !== FULL && !error.draft) this.errors.push(error);
            },
        );
        await settle();
        while (!outcome && tab.alive) if (!(await this.step()) && !outcome && tab.alive) throw new Error('deadlock');
        return outcome ?? 'crashed';
    }

    private fault(what: string, odds: number): boolean {
        if (this.calm || !this.chance(odds)) return false;
        this.count(what);
        return true;
    }

    private openTab(): Tab {
        const run = `run-${this.ids++}`;
        const tab: Tab = {
            alive: true,
            outboxes: new OutboxService((carer) => this.sabotage(this.ports(tab, run, carer))),
            atWrite: (moment) => {
                if (!tab.alive) return;
                if (this.fault(`crash ${moment} a write`, 0.02)) return this.restart(tab);
                if (moment === 'before' && this.fault('full storage', 0.01)) throw FULL;
                if (this.fault('slow write', 0.05)) return new Promise((resolve) => this.events.push(resolve));
            },
        };
        this.events.push(() => tab.outboxes.sendFor(this.carers.filter((carer) => carer.hasSession)));
        return tab;
    }

    private ports(tab: Tab, run: string, carer: Carer): OutboxPorts {
        return {
            memberId: carer.id,
            storage: this.device.storage(tab, carer.id),
            withMutex: this.device.mutexes(tab),
            newId: () => `id-${this.ids++}.`,
            reportError: (error) => error !== FULL && this.errors.push(error),
            clock: {
                read: () => {
                    const wall = this.now + this.skew;
                    return { wall, ticks: this.ticks, run, believed: wall - this.knownSkew };
                },
                after: (_milliseconds, action) => {
                    const timer = () => tab.alive && action();
                    this.timers.add(timer);
                    return () => this.timers.delete(timer);
                },
            },
            api: {
                call: (endpoint, ...[sent]) =>
                    this.travel(tab, carer, () => this.server.answer(carer.id, endpoint, sent as never) as never),
            },
            upload: (_id, file) => this.travel(tab, carer, () => `key-${file.bytes[0]}`),
        };
    }

    private travel<Answer>(tab: Tab, carer: Carer, serve: () => Answer): Promise<Answer> {
        if (!tab.alive) return never;
        return new Promise((resolve, reject) => {
            const reply = (deliver: () => void) => this.events.push(() => tab.alive && deliver());
            const fail = (error: unknown) => reply(() => reject(error));
            const arrive = () => {
                try {
                    const answer = serve();
                    return () => resolve(answer);
                } catch (error) {
                    return () => reject(error);
                }
            };
            this.events.push(() => {
                if (!this.online || this.fault('lost request', 0.07)) return fail(new ApiError('unreachable'));
                if (!carer.hasSession || carer.tokenExpired) {
                    carer.tokenExpired = false;
                    return fail(refusal('signed_out'));
                }
                if (this.fault('busy server', 0.04))
                    return fail(refusal(this.pick(['unavailable', 'too_many_tries'])!));
                if (this.fault('login page', 0.02)) return fail(new ApiError(this.pick(['not_api', 'certificate'])!));
                if (this.fault('request overtaken by its retry', 0.05)) {
                    this.events.push(() => this.events.push(() => this.events.push(arrive)));
                    return fail(new ApiError('timeout'));
                }
                const deliver = arrive();
                if (this.fault('lost reply', 0.12)) fail(new ApiError('timeout'));
                else reply(deliver);
            });
        });
    }
}
