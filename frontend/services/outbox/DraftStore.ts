import { SealedRecords } from '../storage/SealedRecords';
import { draftFormat, typedFormat, type Draft, type Note, type Typed } from './DraftFormat';
import { localPhotoId, nextStep } from './DraftRules';
import type { OutboxPorts, PhotoFile } from './OutboxPorts';

const PHOTOS = 'outbox/photo/';

export interface StoreContents {
    loaded: boolean;
    /** Oldest first. */
    drafts: Draft[];
    typed: Typed[];
    /** The storage keys of what could not be opened. */
    unreadable: string[];
    /** Why the server takes no texts, or no photos, for now. They are tried again all the same. */
    delays: { texts?: string; photos?: string };
}

/** One member's drafts, half-typed texts and photos. */
export class DraftStore {
    private readonly drafts: SealedRecords<Draft>;
    private readonly typed: SealedRecords<Typed>;
    private loaded = false;
    private delays: StoreContents['delays'] = {};
    private snapshot?: StoreContents;

    constructor(
        private readonly ports: OutboxPorts,
        private readonly listener: () => void,
    ) {
        this.drafts = new SealedRecords(ports, 'outbox/draft/', draftFormat);
        this.typed = new SealedRecords(ports, 'outbox/typed/', typedFormat);
    }

    get contents(): StoreContents {
        return (this.snapshot ??= {
            loaded: this.loaded,
            drafts: [...this.drafts.held.values()].sort((one, other) => one.order - other.order),
            typed: [...this.typed.held.values()],
            unreadable: this.kinds.flatMap(({ prefix, unreadable }) => [...unreadable].map((id) => prefix + id)),
            delays: this.delays,
        });
    }

    /** Every read that leads to a write happens inside this, so that no tab overwrites another. */
    exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
        return this.ports.withMutex(`outbox-write-${this.ports.memberId}`, work);
    }

    /** Takes the lock once for each entry, so that a long queue never keeps Save waiting. */
    async load(): Promise<void> {
        for (const kind of this.kinds)
            for (const id of await kind.ids()) await this.exclusively(() => kind.refresh(id));
        for (const { slot } of this.typed.held.values()) await this.forgetTypedIfSaved(slot);
        this.loaded = true;
        this.onChange();
    }

    /** Follows another tab's write. True if it brought something new to send. */
    async follow(key: string): Promise<boolean> {
        let isNew = false;
        await this.withRecord(key, async (kind, id) => {
            const known = this.drafts.held.get(id)?.revision;
            const record = await kind.refresh(id);
            isNew = record !== null && this.drafts.held.get(id)?.revision !== known;
        });
        return isNew;
    }

    read(id: string): Promise<Draft | null> {
        return this.drafts.read(id);
    }

    /** Null, or a draft with nothing left to send, removes it. */
    async put(id: string, draft: Draft | null): Promise<void> {
        await this.drafts.put(id, draft && nextStep(draft) !== 'done' ? draft : null);
        if (this.drafts.held.size === 0) this.delays = {};
        this.onChange();
    }

    setDelay(of: keyof StoreContents['delays'], cause?: string): void {
        if (this.delays[of] === cause) return;
        this.delays = { ...this.delays, [of]: cause };
        this.onChange();
    }

    update(id: string, change: (draft: Draft) => Draft | null): Promise<void> {
        return this.exclusively(async () => {
            const draft = await this.read(id);
            if (draft) await this.put(id, change(draft));
        });
    }

    readTyped(slot: string): Promise<Typed | null> {
        return this.typed.refresh(slot);
    }

    async putTyped(slot: string, typed: Typed | null): Promise<void> {
        await this.typed.put(slot, typed);
        this.onChange();
    }

    async keepPhoto(note: Pick<Note, 'photo'>, file: PhotoFile | null): Promise<void> {
        const id = localPhotoId(note);
        if (!id || !file) return;
        const kept = await this.ports.storage.blobKeys(PHOTOS + id);
        if (kept.length === 0) await this.ports.storage.writeBlob(PHOTOS + id, file.bytes);
    }

    async readPhoto({ photo }: Pick<Note, 'photo'>): Promise<PhotoFile | null> {
        if (photo.kind !== 'local') return null;
        try {
            const bytes = await this.ports.storage.readBlob(PHOTOS + photo.id);
            return bytes && { bytes, contentType: photo.contentType };
        } catch (error) {
            this.ports.reportError(error);
            return null;
        }
    }

    removeUnreadable(key: string): Promise<void> {
        return this.withRecord(key, async (kind, id) => {
            await kind.refresh(id);
            if (kind.unreadable.has(id)) await kind.put(id, null);
        });
    }

    async removeUnusedPhotos(): Promise<void> {
        if ((await this.unusedPhotos()).length === 0) return;
        await this.exclusively(async () => {
            // Another tab may have just saved the note that uses one.
            for (const kind of this.kinds) await kind.refreshAll();
            for (const key of await this.unusedPhotos()) await this.ports.storage.removeBlob(key);
        });
        this.onChange();
    }

    private async unusedPhotos(): Promise<string[]> {
        if (this.kinds.some(({ unreadable }) => unreadable.size > 0)) return [];
        const keys = await this.ports.storage.blobKeys(PHOTOS);
        const used = new Set(
            [...this.drafts.held.values(), ...this.typed.held.values()].map(({ note }) => localPhotoId(note)),
        );
        return keys.filter((key) => !used.has(key.slice(PHOTOS.length)));
    }

    /** After a crash inside Save the text is both queued and half typed, and would be saved a second time. */
    private forgetTypedIfSaved(slot: string): Promise<void> {
        return this.exclusively(async () => {
            const typed = await this.readTyped(slot);
            const saved = [...this.drafts.held.values()].some((draft) => draft.typedToken === typed?.token);
            if (saved) await this.putTyped(slot, null);
        });
    }

    private onChange(): void {
        this.snapshot = undefined;
        this.listener();
    }

    private get kinds(): SealedRecords<object>[] {
        return [this.drafts, this.typed];
    }

    /** Does nothing for a storage key that is not a draft's or a half-typed text's. */
    private async withRecord(key: string, work: (kind: SealedRecords<object>, id: string) => Promise<unknown>) {
        const kind = this.kinds.find(({ prefix }) => key.startsWith(prefix));
        if (!kind) return;
        await this.exclusively(() => work(kind, key.slice(kind.prefix.length)));
        this.onChange();
    }
}
