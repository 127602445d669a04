import { galleryEndpoints } from '@carehome/contract/gallery';
import { isBadFile } from '@carehome/contract/media';
import { messageEndpoints } from '@carehome/contract/messages';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { i18n } from '../../locales/i18n';
import type { Account } from '../account/Account';
import { accounts } from '../account/AccountService';
import { isRefusal } from '../api/ApiError';
import { isTurnedDown } from '../api/Arrival';
import { uploadMedia, type UploadSource } from '../media/MediaUpload';
import { inBackground } from '../runtime/Background';
import { withMutex } from '../storage/Mutex';
import { UnreadableError } from '../storage/SealedStorage';
import type { StoredUpload } from './UploadFormat';
import { measure, UploadStore } from './UploadStore';
import { describeUploadError } from './UploadTexts';

const LISTS = { photo: galleryEndpoints.list, video: messageEndpoints.list };

interface Contents {
    /** Newest first. */
    uploads: StoredUpload[];
    /** From 0 to 1, by id, for those that are being sent or wait their turn. All others have failed. */
    progress: Record<string, number>;
}

function failureOf(error: unknown): StoredUpload['failure'] {
    if (error instanceof UnreadableError) return { message: i18n.t('gallery:upload.unreadable'), final: true };
    return { message: describeUploadError(error), final: isRefusal(error) && isBadFile(error.code) };
}

/** A member's photos and video messages, from Send until the server has confirmed them. Only the member retries one. */
export class UploadQueue {
    readonly contents = createStore<Contents>(() => ({ uploads: [], progress: {} }));
    readonly store: UploadStore;
    private readonly running = new Map<string, AbortController>();

    constructor(private readonly account: Account) {
        this.store = new UploadStore(account, (uploads) => this.contents.setState({ uploads }));
    }

    get underWay(): number {
        return this.running.size;
    }

    /** Returns once the file is safe on the device, and rejects if it could not be stored. */
    async add(details: Pick<StoredUpload, 'purpose' | 'residentId' | 'caption'>, file: UploadSource): Promise<void> {
        const upload: StoredUpload = {
            version: 1,
            id: randomUUID(),
            ...details,
            ...measure(file),
            contentType: file.contentType,
            createdAt: this.account.serverNow(),
            attempt: null,
            failure: null,
        };
        this.setProgress(upload.id, 0);
        try {
            await this.store.add(upload, file);
        } catch (error) {
            await this.discard(upload.id);
            this.setProgress(upload.id, null);
            throw error;
        }
        inBackground(this.send(upload));
    }

    /** Every try asks for a fresh address, and has the same `client_id`, so that none can double the item. */
    async send(upload: StoredUpload): Promise<void> {
        const { id } = upload;
        if (this.running.has(id)) return;
        const stopper = new AbortController();
        this.running.set(id, stopper);
        this.setProgress(id, 0);
        try {
            await withMutex('upload', () => this.transfer(id, stopper.signal));
            await this.account.invalidate(LISTS[upload.purpose], { id: upload.residentId });
            await this.store.remove(id);
        } catch (error) {
            await this.store.update(id, { failure: failureOf(error) });
        } finally {
            this.running.delete(id);
            this.setProgress(id, null);
            inBackground(accounts.settle());
        }
    }

    async discard(id: string): Promise<void> {
        await this.store.remove(id);
        this.running.get(id)?.abort();
    }

    private async transfer(id: string, signal: AbortSignal): Promise<void> {
        const upload = await this.store.read(id);
        // It may have been discarded, or sent by another tab, while it waited.
        if (!upload) return;
        const details = {
            client_id: id,
            purpose: upload.purpose,
            resident_id: upload.residentId,
            caption: upload.caption,
        };
        const onProgress = (share: number) => this.setProgress(id, share);
        const beforeConfirming = () => this.store.update(id, { attempt: {} });
        try {
            await this.store.withFile(upload, (file) =>
                uploadMedia(this.account.api, details, file, { signal, onProgress, beforeConfirming }),
            );
        } catch (error) {
            if (isTurnedDown(error)) await this.store.update(id, { attempt: upload.attempt });
            throw error;
        }
    }

    private setProgress(id: string, share: number | null): void {
        const progress = { ...this.contents.getState().progress };
        if (share === null) delete progress[id];
        else progress[id] = share;
        this.contents.setState({ progress });
    }
}

const queues = new WeakMap<Account, UploadQueue>();

export function uploadsOf(account: Account): UploadQueue {
    const queue = queues.get(account) ?? new UploadQueue(account);
    queues.set(account, queue);
    return queue;
}

// Signing out lets an upload finish. A failed one waits, sealed, for its member, and keeps no session open.
accounts.countUnsentWith(async (account) => queues.get(account)?.underWay ?? 0);
