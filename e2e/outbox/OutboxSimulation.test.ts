import { afterEach, expect, inject, test, vi } from 'vitest';
import { DraftStore } from '../../frontend/services/outbox/DraftStore';
import { SimulatedShift } from './support/SimulatedShift';
import { SimulatedWorld, type Sabotage } from './support/SimulatedWorld';

const SCHEDULES = inject('long') ? 10_000 : 500;

async function simulate(schedules: number, sabotage: Sabotage = (ports) => ports) {
    const seen: Record<string, number> = {};
    for (let seed = 1; seed <= schedules; seed++) {
        await new SimulatedShift(new SimulatedWorld(seed, seen, sabotage)).run().catch((error) => {
            throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
        });
    }
    return seen;
}

afterEach(() => vi.restoreAllMocks());

test(`no note is lost, doubled or misattributed in ${SCHEDULES} schedules`, { timeout: 300_000 }, async () => {
    const seen = await simulate(SCHEDULES);

    for (const hazard of [
        'lost request',
        'lost reply',
        'request overtaken by its retry',
        'crash before a write',
        'crash after a write',
        'full storage',
        'restart',
        'token expiry',
        'clock jump',
        'user switch',
        'change to a note in doubt',
        'discard of a note in doubt',
        'needs attention: resident_archived',
    ]) {
        expect(seen[hazard], hazard).toBeGreaterThan(SCHEDULES / 100);
    }
});

test('it catches a retry that takes a new id', async () => {
    const newIdEachTime: Sabotage = (ports) => ({
        ...ports,
        api: {
            call: (endpoint, sent) =>
                ports.api.call(
                    endpoint,
                    sent?.body?.client_id ? { ...sent, body: { ...sent.body, client_id: ports.newId() } } : sent,
                ),
        },
    });

    await expect(simulate(200, newIdEachTime)).rejects.toThrow(/doubled|lost/);
});

test('it catches an outbox that forgets that a request may have arrived', async () => {
    const put = DraftStore.prototype.put;
    vi.spyOn(DraftStore.prototype, 'put').mockImplementation(function (this: DraftStore, id, draft) {
        return put.call(this, id, draft && { ...draft, attempt: null });
    });

    await expect(simulate(1000)).rejects.toThrow(/lost/);
});

test('it catches a Save that answers before the note is stored', async () => {
    const unawaitedWrite: Sabotage = (ports) => ({
        ...ports,
        storage: {
            ...ports.storage,
            write: async (key, value) => void ports.storage.write(key, value).catch(ports.reportError),
        },
    });

    await expect(simulate(200, unawaitedWrite)).rejects.toThrow(/lost|left in the outbox/);
});
