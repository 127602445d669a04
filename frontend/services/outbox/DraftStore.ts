import type * as z from 'zod';
import { draftFormat, typedFormat, type Draft, type Note, type Typed } from './DraftFormat';
import { localPhotoId, nextStep } from './DraftRules';
import type { OutboxPorts, PhotoFile } from './OutboxPorts';

const DRAFTS = 'outbox/draft/';
const TYPED = 'outbox/typed/';
const PHOTOS = 'outbox/photo/';

export interface StoreContents {
    loaded: boolean;
    /** Oldest first. */
    drafts: Draft[];
    typed: Typed[];
    /** The storage keys of what could not be opened. */
    unreadable: string[];
}

/** One member's drafts, half-typed texts and photos. Storage is the truth; `contents` is a copy for the screens. */
export class DraftStore {
    private readonly drafts = new Map<string, Draft>();
    private readonly typed = new Map<string, Typed>();
    private readonly unreadable = new Set<string>();
    private loaded = false;
    private snapshot?: StoreContents;

    constructor(
        private readonly ports: OutboxPorts,
        private readonly listener: () => void,
    ) {}

    get contents(): StoreContents {
        return (this.snapshot ??= {
            loaded: this.loaded,
            drafts: [...this.drafts.values()].sort((one, other) => one.order - other.order),
            typed: [...this.typed.values()],
            unreadable: [...this.unreadable],
        });
    }

    /** Every read that leads to a write happens inside this, so that no tab overwrites another. */
    exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
        return this.ports.withMutex(`outbox-write-${this.ports.memberId}`, work);
    }

    /** Takes the lock once for each entry, so that a long queue never keeps Save waiting. */
    async load(): Promise<void> {
        for (const key of await this.allKeys()) await this.exclusively(() => this.refresh(key));
        for (const { slot } of this.typed.values()) await this.forgetTypedIfSaved(slot);
        this.loaded = true;
        this.onChange();
    }

    /** Follows another tab's write. True if it brought something new to send. */
    async follow(key: string): Promise<boolean> {
        if (!key.startsWith(DRAFTS) && !key.startsWith(TYPED)) return false;
        const known = this.drafts.get(key);
        await this.exclusively(() => this.refresh(key));
        this.onChange();
        const draft = this.drafts.get(key);
        return draft !== undefined && draft.revision !== known?.revision;
    }

    read(id: string): Promise<Draft | null> {
        return this.ports.storage.read(DRAFTS + id, draftFormat);
    }

    /** Null, or a draft with nothing left to send, removes it. */
    async put(id: string, draft: Draft | null): Promise<void> {
        const key = DRAFTS + id;
        if (draft && nextStep(draft) !== 'done') {
            await this.ports.storage.write(key, draft);
            this.drafts.set(key, draft);
        } else {
            await this.ports.storage.remove(key);
            this.drafts.delete(key);
        }
        this.onChange();
    }

    update(id: string, change: (draft: Draft) => Draft | null): Promise<void> {
        return this.exclusively(async () => {
            const draft = await this.read(id);
            if (draft) await this.put(id, change(draft));
        });
    }

    async readTyped(slot: string): Promise<Typed | null> {
        await this.refresh(TYPED + slot);
        return this.typed.get(TYPED + slot) ?? null;
    }

    async putTyped(slot: string, typed: Typed | null): Promise<void> {
        const key = TYPED + slot;
        await (typed ? this.ports.storage.write(key, typed) : this.ports.storage.remove(key));
        if (typed) this.typed.set(key, typed);
        else this.typed.delete(key);
        this.unreadable.delete(key);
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

    async removeUnreadable(key: string): Promise<void> {
        await this.exclusively(async () => {
            await this.refresh(key);
            if (!this.unreadable.has(key)) return;
            await this.ports.storage.remove(key);
            this.unreadable.delete(key);
        });
        this.onChange();
    }

    async removeUnusedPhotos(): Promise<void> {
        if ((await this.unusedPhotos()).length === 0) return;
        await this.exclusively(async () => {
            // Another tab may have just saved the note that uses one.
            for (const key of await this.allKeys()) await this.refresh(key);
            for (const key of await this.unusedPhotos()) await this.ports.storage.removeBlob(key);
        });
        this.onChange();
    }

    private async unusedPhotos(): Promise<string[]> {
        if (this.unreadable.size > 0) return [];
        const keys = await this.ports.storage.blobKeys(PHOTOS);
        const used = new Set([...this.drafts.values(), ...this.typed.values()].map(({ note }) => localPhotoId(note)));
        return keys.filter((key) => !used.has(key.slice(PHOTOS.length)));
    }

    /** After a crash inside Save the text is both queued and half typed, and would be saved a second time. */
    private forgetTypedIfSaved(slot: string): Promise<void> {
        return this.exclusively(async () => {
            const typed = await this.readTyped(slot);
            const saved = [...this.drafts.values()].some((draft) => draft.typedToken === typed?.token);
            if (saved) await this.putTyped(slot, null);
        });
    }

    private onChange(): void {
        this.snapshot = undefined;
        this.listener();
    }

    private async allKeys(): Promise<Set<string>> {
        const stored = [...(await this.ports.storage.keys(DRAFTS)), ...(await this.ports.storage.keys(TYPED))];
        return new Set([...stored, ...this.drafts.keys(), ...this.typed.keys(), ...this.unreadable]);
    }

    private refresh(key: string): Promise<void> {
        return key.startsWith(DRAFTS)
            ? this.copy(key, draftFormat, this.drafts)
            : this.copy(key, typedFormat, this.typed);
    }

    private async copy<Value>(key: string, format: z.ZodType<Value>, copies: Map<string, Value>): Promise<void> {
        try {
            const value = await this.ports.storage.read(key, format);
            if (value) copies.set(key, value);
            else copies.delete(key);
            this.unreadable.delete(key);
        } catch (error) {
            if (!this.unreadable.has(key)) this.ports.reportError(error);
            copies.delete(key);
            this.unreadable.add(key);
        }
    }
}
