import assert from 'node:assert/strict';
import type { Entry } from '@carehome/contract/diary';
import type { Basis, Draft, Note } from '../../../frontend/services/outbox/DraftFormat';
import { onlyPhotoLeft, targetOf } from '../../../frontend/services/outbox/DraftRules';
import { HOUR, type Carer, type SimulatedWorld } from './SimulatedWorld';

const RESIDENTS = ['rosa', 'sam', 'tomas'];
const TIME_SLACK = 4 * 60_000;

/** What the carer has reason to expect of one note. After a crash under her finger, either outcome is right. */
interface Promised {
    tag: number;
    author: string;
    resident: string;
    savedAt: number;
    /** Null stands for no entry, or a withdrawn one. */
    texts: (string | null)[];
    photos: (string | null)[];
    everyText: string[];
    everyPhoto: (string | null)[];
    inOrder: boolean;
}

const tagOf = (text: string) => parseInt(text);

/** Two carers share the phone for a shift; then the weather clears and the diary is held against what they did. */
export class SimulatedShift {
    private readonly promises = new Map<number, Promised>();
    private carer: Carer;
    private serial = 0;
    private clockJumps = 0;

    constructor(private readonly world: SimulatedWorld) {
        this.carer = world.carers[0]!;
    }

    async run(): Promise<void> {
        const { world } = this;
        const actions = [this.write, this.write, this.write, this.change, this.change, this.edit, this.discard];
        for (let turn = 0; turn < 10; turn++) {
            await (world.chance(0.65) ? world.pick(actions)!.call(this) : this.disturb());
            await this.linger();
        }
        await this.finish();
        this.check();
    }

    private async linger(): Promise<void> {
        while (this.world.chance(0.75)) await this.world.step();
    }

    private async open() {
        const tab = this.world.pick(this.world.tabs)!;
        const outbox = tab.outboxes.of(this.carer);
        const opened = (await this.world.tap(tab, outbox.load())) === 'done';
        for (const draft of outbox.contents.drafts) assert.equal(draft.memberId, this.carer.id, 'misattributed');
        return { tab, outbox, opened };
    }

    private compose(tag: number, from?: Note) {
        const serial = ++this.serial;
        const choice = this.world.pick(['keep', 'keep', 'keep', 'add', from ? 'remove' : 'keep'] as const)!;
        const photos = {
            keep: from?.photo ?? { kind: 'unchanged' },
            add: { kind: 'local', id: `photo-${serial}.`, contentType: 'image/jpeg' },
            remove: { kind: 'none' },
        } as const;
        const note: Note = {
            ...{ category: 'meal', staffOnly: false, reason: null, happenedAt: null },
            text: `${tag} wording ${serial}`,
            photo: photos[choice],
        };
        const file = choice === 'add' ? { bytes: Uint8Array.of(serial), contentType: 'image/jpeg' } : null;
        return { note, file, photo: { keep: undefined, add: `key-${serial}`, remove: null }[choice] };
    }

    private async write(): Promise<void> {
        const { world } = this;
        const { tab, outbox, opened } = await this.open();
        if (!opened) return;
        const residentId = world.pick(RESIDENTS)!;
        const { note, file, photo } = this.compose(++this.serial);
        const basis = { residentId, draft: null, target: null };
        const writing = { slot: `slot-${this.serial}`, basis, note, file };
        if (world.chance(0.5)) {
            const kept = await world.tap(tab, outbox.keepTyped(writing));
            if (kept !== 'done' || world.chance(0.3)) return world.count('half-typed note');
        }
        const savedAt = world.now;
        const outcome = await world.tap(tab, outbox.save(writing));
        if (outcome === 'declined') return;
        world.count('note');
        const tag = tagOf(note.text);
        this.promises.set(tag, {
            ...{ tag, author: this.carer.id, resident: residentId, savedAt, inOrder: world.tabs.length === 1 },
            texts: outcome === 'done' ? [note.text] : [note.text, null],
            photos: [photo ?? null],
            everyText: [note.text],
            everyPhoto: [null, photo ?? null],
        });
        if (outcome === 'crashed') await this.saveAgainIfOffered(writing);
    }

    /** After a crash the editor may offer the text again, and the carer then saves it. */
    private async saveAgainIfOffered(writing: { slot: string; basis: Basis; note: Note }): Promise<void> {
        const calm = this.world.calm;
        this.world.calm = true;
        const tab = this.world.tabs.at(-1)!;
        this.world.restart(tab);
        const fresh = this.world.tabs.at(-1)!;
        const outbox = fresh.outboxes.of(this.carer);
        await this.world.tap(fresh, outbox.load());
        if (outbox.contents.typed.some(({ slot }) => slot === writing.slot)) {
            await this.world.tap(fresh, outbox.save({ ...writing, file: null }));
            this.promises.get(tagOf(writing.note.text))!.texts = [writing.note.text];
        }
        this.world.calm = calm;
    }

    private async change(): Promise<void> {
        const opening = await this.open();
        const draft = this.world.pick(opening.outbox.contents.drafts.filter((queued) => !queued.withdrawReason));
        if (!draft || !opening.opened) return;
        await this.rewrite(opening, draft.note, { residentId: draft.residentId, draft, target: null });
    }

    private async edit(): Promise<void> {
        const opening = await this.open();
        const queued = [...this.world.device.entries.values()].filter((value) => typeof value === 'string');
        const settled = (entry: Entry) =>
            entry.text && !queued.some((json) => json.includes(`"${tagOf(entry.text!)} `));
        const entry = this.world.pick(
            this.world.server.entries.filter((e) => e.author_id === this.carer.id && settled(e)),
        );
        if (!entry || !opening.opened) return;
        const target = targetOf(entry);
        const from = { ...target.note, photo: { kind: 'unchanged' } } as const;
        await this.rewrite(opening, from, { residentId: entry.resident_id, draft: null, target });
    }

    private async rewrite({ tab, outbox }: Awaited<ReturnType<typeof this.open>>, from: Note, basis: Basis) {
        // The note may leave while the editor is open.
        await this.linger();
        if (!tab.alive) return;
        const promised = this.promises.get(tagOf(from.text))!;
        const { note, file, photo } = this.compose(promised.tag, from);
        const outcome = await this.world.tap(tab, outbox.save({ slot: 'change', basis, note, file }));
        if (outcome === 'declined') return;
        this.world.count(basis.draft?.attempt ? 'change to a note in doubt' : 'change');
        promised.everyText.push(note.text);
        promised.texts = outcome === 'done' ? [note.text] : [note.text, ...promised.texts];
        if (photo === undefined) return;
        promised.everyPhoto.push(photo);
        promised.photos = outcome === 'done' ? [photo] : [photo, ...promised.photos];
    }

    private async discard(): Promise<void> {
        const { tab, outbox, opened } = await this.open();
        const draft = this.world.pick(outbox.contents.drafts.filter((queued) => !queued.withdrawReason));
        await this.linger();
        if (!draft || !opened || !tab.alive) return;
        const outcome = await this.world.tap(tab, outbox.discard(draft, 'Discarded'));
        if (outcome === 'declined') return;
        this.world.count(draft.attempt ? 'discard of a note in doubt' : 'discard');
        const promised = this.promises.get(tagOf(draft.note.text))!;
        const texts = this.textsAfterDiscard(draft, promised);
        promised.texts = outcome === 'done' ? texts : [...texts, ...promised.texts];
        promised.photos = [...promised.everyPhoto];
    }

    private textsAfterDiscard(draft: Draft, promised: Promised): (string | null)[] {
        if (!draft.target) return [null];
        if (onlyPhotoLeft(draft) || draft.note.text === draft.target.note.text) return promised.texts;
        return promised.everyText.filter((text) => text !== draft.note.text);
    }

    private disturb(): void {
        const { world } = this;
        const other = world.carers.find((carer) => carer !== this.carer)!;
        const disturbances = {
            'dead spot': () => (world.online = !world.online),
            restart: () => world.restart(world.pick(world.tabs)!),
            'token expiry': () => (world.pick(world.carers)!.tokenExpired = true),
            'user switch': () => ((this.carer = other).hasSession = true),
            'ended session': () => (other.hasSession = false),
            'archived resident': () => world.server.archived.add(world.pick(RESIDENTS)!),
            'clock jump': () => this.jumpClock(),
            'hours passing': () => this.passHours(),
        };
        const [name, happen] = world.pick(Object.entries(disturbances))!;
        world.count(name);
        happen();
        world.sessionsChanged();
    }

    /** A request does not outlive its timeout, so hours pass only between requests. */
    private passHours(): void {
        if (this.world.idle) this.world.pass(this.world.pick([1, 7, 30])! * HOUR, this.world.chance(0.5));
    }

    private jumpClock(): void {
        if (!this.world.idle) return;
        this.clockJumps++;
        this.world.skew += this.world.pick([72 * HOUR, -3.3 * HOUR, 0.4 * HOUR, -this.world.now])!;
        if (this.world.chance(0.3)) this.world.learnSkew();
    }

    private async finish(): Promise<void> {
        const { world } = this;
        Object.assign(world, { calm: true, online: true });
        for (const carer of world.carers) carer.hasSession = true;
        world.server.archived.clear();
        world.sessionsChanged();
        // A tab that dies mid-request leaves its notes to the next start.
        if (world.tabs.length > 1) world.restart(world.tabs[0]!);
        for (let round = 0; round < 3; round++) {
            for (let steps = 0; await world.step(); steps++) assert.ok(steps < 2000, 'never comes to rest');
            await this.attendToRefusals();
        }
    }

    private async attendToRefusals(): Promise<void> {
        const { world } = this;
        const tab = world.tabs[0]!;
        for (const outbox of world.carers.map((carer) => tab.outboxes.of(carer))) {
            for (const draft of outbox.contents.drafts.filter(({ refusal }) => refusal)) {
                world.count(`needs attention: ${draft.refusal!.code}`);
                const entry = draft.refusal!.code === 'version_conflict' && world.server.entries[+draft.target!.id];
                const basis = entry && { residentId: draft.residentId, draft, target: targetOf(entry) };
                const note = draft.note;
                await world.tap(
                    tab,
                    basis ? outbox.save({ slot: '', basis, note, file: null }) : outbox.retry(draft.id),
                );
            }
        }
    }

    private check(): void {
        const { server, device, errors } = this.world;
        assert.deepEqual(errors, []);
        const live = server.entries.filter((entry) => entry.text !== null);
        for (const entry of live) assert.ok(this.promises.has(tagOf(entry.text!)), 'sent without being saved');
        for (const promised of this.promises.values()) {
            const [entry, ...others] = live.filter(({ text }) => tagOf(text!) === promised.tag);
            assert.equal(others.length, 0, 'doubled');
            assert.ok(promised.texts.includes(entry?.text ?? null), `lost: ${promised.texts} but ${entry?.text}`);
            if (entry) this.checkEntry(entry, promised, live);
        }
        const left = [...device.entries.keys()].filter((key) => key.includes('/draft/'));
        assert.deepEqual(left, [], 'left in the outbox');
    }

    private checkEntry(entry: Entry, promised: Promised, live: Entry[]): void {
        assert.deepEqual([entry.author_id, entry.resident_id], [promised.author, promised.resident], 'misattributed');
        assert.ok(promised.photos.includes(entry.photo_key), `photo lost: ${promised.photos} but ${entry.photo_key}`);
        assert.ok(!entry.photo_pending, 'waits for a photo for ever');
        assert.ok(!entry.staff_only, 'hidden from the family');
        if (this.clockJumps === 0) assert.ok(!entry.time_uncertain, 'uncertain with a sound clock');
        // Two jumps can cancel out, which no device can detect.
        if (this.clockJumps <= 1 && !entry.time_uncertain) {
            assert.ok(Math.abs(Date.parse(entry.occurred_at) - promised.savedAt) < TIME_SLACK, 'wrong time');
        }
        const overtakers = live
            .slice(0, live.indexOf(entry))
            .filter((other) => other.author_id === entry.author_id && other.resident_id === entry.resident_id)
            .filter((other) => tagOf(other.text!) > promised.tag);
        if (promised.inOrder && !this.world.server.everRefused) assert.deepEqual(overtakers, [], 'out of order');
    }
}
