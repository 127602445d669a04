import type { Entry } from '@carehome/contract/diary';
import type { Basis, Draft, Note, TypedNote } from './DraftFormat';
import {
    changeDropped,
    mayBeInDiary,
    onlyPhotoLeft,
    photoDropped,
    presumedDelivered,
    revised,
    samePhoto,
} from './DraftRules';
import { DraftSender } from './DraftSender';
import { DraftStore, type StoreContents } from './DraftStore';
import type { OutboxPorts, PhotoFile } from './OutboxPorts';
import { RetryLoop } from './RetryLoop';

/** The queued note was changed in another tab since the editor opened it. */
export class DraftChangedError extends Error {
    constructor(readonly draft: Draft) {
        super('This note was changed in another window.');
    }
}

/** An editor's content. `file` holds the bytes of a photo that was picked in it. */
export interface Writing<Content> {
    slot: string;
    basis: Basis;
    note: Content;
    file: PhotoFile | null;
}

export interface OutboxEvents {
    onChange(): void;
    onDelivered(entry: Entry, draft: Draft): void;
}

/** One member's way from the editor to the diary. Every save takes it, online or not. */
export class Outbox {
    private readonly store: DraftStore;
    private readonly texts: RetryLoop;
    private readonly photos: RetryLoop;
    private loading?: Promise<void>;
    private sending = false;

    constructor(
        private readonly ports: OutboxPorts,
        events: OutboxEvents,
    ) {
        this.store = new DraftStore(ports, events.onChange);
        const sender = new DraftSender(ports, this.store, events.onDelivered);
        this.photos = new RetryLoop(() => sender.uploadPhotos(() => this.wake()), ports.clock);
        this.texts = new RetryLoop(async () => {
            const finished = await sender.sendTexts();
            if (this.sending) this.photos.wake();
            await this.store.removeUnusedPhotos().catch(ports.reportError);
            return finished;
        }, ports.clock);
        ports.storage.onChange((key) => {
            this.store.follow(key).then((isNew) => isNew && this.wake(), ports.reportError);
        });
    }

    get contents(): StoreContents {
        return this.store.contents;
    }

    load(): Promise<void> {
        this.loading ??= this.store.load().catch((error: unknown) => {
            this.loading = undefined;
            throw error;
        });
        return this.loading;
    }

    /** Sending is on for as long as the member has a session on this device. */
    setSending(sending: boolean): void {
        this.sending = sending;
        if (sending) return this.wake();
        this.texts.stop();
        this.photos.stop();
    }

    /** Tries now, without waiting out the backoff. */
    wake(): void {
        if (this.sending) this.texts.wake();
    }

    /** Returns once the note is on the device. With `asNewEntry`, a change that cannot be made becomes an entry. */
    async save({ slot, basis, note, file }: Writing<Note>, { asNewEntry = false } = {}): Promise<Draft> {
        await this.load();
        const draft = await this.store.exclusively(async () => {
            const typed = await this.store.readTyped(slot);
            const next = asNewEntry ? await this.rewritten(basis, note) : await this.written(basis, note);
            await this.store.keepPhoto(next.note, file);
            await this.store.put(next.id, { ...next, typedToken: typed?.token ?? null });
            // The note is safe by now, so Save must not fail; the next load clears the text instead.
            if (typed) await this.store.putTyped(slot, null).catch(this.ports.reportError);
            return next;
        });
        this.wake();
        return draft;
    }

    /** Turns a refused change into an entry of its own. */
    async saveAsNewEntry(draft: Draft): Promise<void> {
        await this.store.exclusively(async () => {
            const stored = await this.store.read(draft.id);
            if (!stored?.refusal) return;
            const basis = { residentId: stored.residentId, draft: stored, target: null };
            await this.store.put(stored.id, await this.rewritten(basis, stored.note));
        });
        this.wake();
    }

    keepTyped({ slot, basis, note, file }: Writing<TypedNote>): Promise<void> {
        return this.store.exclusively(async () => {
            await this.store.keepPhoto(note, file);
            await this.store.putTyped(slot, { format: 1, slot, token: this.ports.newId(), basis, note });
        });
    }

    async forgetTyped(slot: string): Promise<void> {
        await this.store.exclusively(() => this.store.putTyped(slot, null));
        await this.store.removeUnusedPhotos();
    }

    readPhoto(note: Pick<Note, 'photo'>): Promise<PhotoFile | null> {
        return this.store.readPhoto(note);
    }

    async retry(id: string): Promise<void> {
        // The server clears away uploads that nothing uses, so an old one is not relied on.
        await this.store.update(id, (draft) => (draft.refusal ? { ...draft, refusal: null, uploaded: null } : draft));
        this.wake();
    }

    /**
     * Discards what `seen` showed: a new note, a change or a photo. A new note that may have arrived is withdrawn for
     * `reason`. False if a change or photo went through first.
     */
    async discard(seen: Draft, reason: string): Promise<boolean> {
        const inTime = await this.store.exclusively(async () => {
            const stored = await this.store.read(seen.id);
            if (stored && stored.revision !== seen.revision) throw new DraftChangedError(stored);
            if (seen.withdrawReason || !seen.target) {
                const draft = stored ?? presumedDelivered(seen);
                const withdrawing = mayBeInDiary(draft) && !seen.withdrawReason;
                await this.store.put(
                    seen.id,
                    withdrawing ? { ...revised(draft, draft.note), withdrawReason: reason } : null,
                );
                return true;
            }
            if (!stored?.target || onlyPhotoLeft(stored) !== onlyPhotoLeft(seen)) return false;
            await this.store.put(
                seen.id,
                onlyPhotoLeft(stored) ? photoDropped(stored) : changeDropped(stored, stored.target),
            );
            return true;
        });
        this.wake();
        return inTime;
    }

    removeUnreadable(key: string): Promise<void> {
        return this.store.removeUnreadable(key);
    }

    private async written({ residentId, draft: seen, target }: Basis, note: Note): Promise<Draft> {
        if (!seen) return { ...this.newDraft(residentId, note), target };
        const stored = await this.store.read(seen.id);
        if (stored?.withdrawReason) return this.newDraft(residentId, note);
        if (stored && stored.revision !== seen.revision) throw new DraftChangedError(stored);
        const draft = stored ?? presumedDelivered(seen);
        // An untouched photo may have been delivered since the editor opened.
        const next = revised(draft, { ...note, photo: samePhoto(note, seen.note) ? draft.note.photo : note.photo });
        return target && !stored?.attempt ? { ...next, residentId, target, attempt: null } : next;
    }

    /** A refused draft is replaced in one write, so that its text is never in two places or in none. */
    private async rewritten({ residentId, draft: seen, target }: Basis, note: Note): Promise<Draft> {
        const stored = seen && (await this.store.read(seen.id));
        if (stored && stored.revision !== seen?.revision) throw new DraftChangedError(stored);
        const draft = {
            ...this.newDraft(residentId, { ...note, reason: null, occurredAt: null }),
            insteadOf: target ?? seen?.target,
        };
        return stored?.refusal ? { ...draft, id: stored.id, revision: stored.revision + 1 } : draft;
    }

    private newDraft(residentId: string, note: Note): Draft {
        const id = this.ports.newId();
        return {
            format: 1,
            id,
            clientId: id,
            memberId: this.ports.memberId,
            residentId,
            order: (this.contents.drafts.at(-1)?.order ?? 0) + 1,
            saved: this.ports.clock.read(),
            revision: 1,
            note,
            target: null,
            attempt: null,
            textSent: false,
            declaredPhoto: null,
            uploaded: null,
            withdrawReason: null,
            refusal: null,
            typedToken: null,
        };
    }
}
