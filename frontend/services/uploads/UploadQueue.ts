import { galleryEndpoints } from '@carehome/contract/gallery';
import { isBadFile } from '@carehome/contract/media';
import { messageEndpoints } from '@carehome/contract/messages';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { i18n } from '../../locales/i18n';
import type { Account } from '../account/Account';
import { accounts } from '../account/AccountService';
import { isRefusal } from '../api/ApiError';
import { uploadMedia, type UploadSource } from '../media/MediaUpload';
import { inBackground } from '../runtime/Background';
import { withMutex } from '../storage/Mutex';
import { UnreadableError } from '../storage/SealedStorage';
import type { StoredUpload } from './UploadFormat';
import { measure, UPLOAD_PREFIX, UploadStore } from './UploadStore';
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
        this.store = new UploadStore(account.storage);
        account.storage.onChange((key) => key.startsWith(UPLOAD_PREFIX) && inBackground(this.reload()));
        inBackground(this.reload());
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
        await this.reload();
    }

    /** Every try asks for a fresh address, and has the same `client_id`, so that none can double the item. */
    async send(upload: StoredUpload): Promise<void> {
        const { id } = upload;
        if (this.running.has(id)) return;
        const stopper = new AbortController();
        this.running.set(id, stopper);
        this.setProgress(id, 0);
        try {
            await withMutex('upload', () => this.transfer(upload, stopper.signal));
            await this.account.invalidate(LISTS[upload.purpose], { id: upload.residentId });
            await this.store.remove(id);
        } catch (error) {
            if (await this.store.has(id)) await this.store.save({ ...upload, failure: failureOf(error) });
        } finally {
            await this.reload();
            this.running.delete(id);
            this.setProgress(id, null);
            inBackground(accounts.settle());
        }
    }

    async discard(id: string): Promise<void> {
        await this.store.remove(id);
        this.running.get(id)?.abort();
        await this.reload();
    }

    private async transfer(upload: StoredUpload, signal: AbortSignal): Promise<void> {
        const { id, purpose, residentId, caption } = upload;
        // It may have been discarded, or sent by another tab, while it waited.
        if (!(await this.store.has(id))) return;
        const details = { client_id: id, purpose, resident_id: residentId, caption };
        const onProgress = (share: number) => this.setProgress(id, share);
        await this.store.withFile(upload, (file) =>
            uploadMedia(this.account.api, details, file, { signal, onProgress }),
        );
    }

    private reload(): Promise<void> {
        return withMutex(`upload-list-${this.account.id}`, async () => {
            const uploads = await this.store.list();
            this.contents.setState({ uploads: uploads.sort((one, other) => other.createdAt - one.createdAt) });
        });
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
