import type { Account } from '../account/Account';
import { discardFile } from '../media/LocalFile';
import type { UploadSource } from '../media/MediaUpload';
import { inBackground, reportInBackground } from '../runtime/Background';
import { withMutex } from '../storage/Mutex';
import { SealedRecords } from '../storage/SealedRecords';
import { UnreadableError } from '../storage/SealedStorage';
import { storedUpload, type StoredUpload } from './UploadFormat';
import { joinParts, readPart } from './UploadParts';

const PREFIX = 'upload/';
const PART_BYTES = 4 * 1024 * 1024;

const partKey = (id: string, index: number) => `${PREFIX}${id}/${index}`;

export const measure = (file: UploadSource) =>
    'bytes' in file
        ? { size: file.bytes.length, parts: 1 }
        : { size: file.size, parts: Math.ceil(file.size / PART_BYTES) };

/** One member's unsent files. A video is sealed in parts, so that it is never in memory as a whole. */
export class UploadStore {
    private readonly records: SealedRecords<StoredUpload>;

    /** `onChange` gets all of them, newest first, after a change here or in another tab. */
    constructor(
        private readonly account: Pick<Account, 'id' | 'storage'>,
        private readonly onChange: (uploads: StoredUpload[]) => void,
    ) {
        this.records = new SealedRecords(
            { storage: account.storage, reportError: reportInBackground },
            PREFIX,
            storedUpload,
        );
        const load = () => inBackground(this.exclusively(() => this.records.refreshAll()));
        account.storage.onChange((key) => key.startsWith(PREFIX) && load());
        load();
    }

    read(id: string): Promise<StoredUpload | null> {
        return this.records.read(id);
    }

    /** Does nothing to one that was discarded meanwhile. */
    update(id: string, change: Partial<StoredUpload>): Promise<void> {
        return this.exclusively(async () => {
            const upload = await this.read(id);
            if (upload) await this.records.put(id, { ...upload, ...change });
        });
    }

    /** The record goes first and leaves last, so that a crash leaves no parts that nothing lists. */
    async add(upload: StoredUpload, file: UploadSource): Promise<void> {
        await this.records.put(upload.id, upload);
        for (let index = 0; index < upload.parts; index++) {
            const start = index * PART_BYTES;
            const length = Math.min(PART_BYTES, upload.size - start);
            const part = 'bytes' in file ? file.bytes : await readPart(file.uri, start, length);
            await this.account.storage.writeBlob(partKey(upload.id, index), part);
        }
        await this.exclusively(() => this.records.refresh(upload.id));
    }

    async remove(id: string): Promise<void> {
        for (const key of await this.account.storage.blobKeys(PREFIX + id)) await this.account.storage.removeBlob(key);
        await this.exclusively(() => this.records.put(id, null));
    }

    async readPart(id: string, index = 0): Promise<Uint8Array> {
        const part = await this.account.storage.readBlob(partKey(id, index));
        if (!part) throw new UnreadableError(`${partKey(id, index)} is missing.`);
        return part;
    }

    /** Unseals the file for as long as `send` runs. */
    async withFile({ id, parts, size, contentType }: StoredUpload, send: (file: UploadSource) => Promise<unknown>) {
        const uri = await joinParts(parts, (index) => this.readPart(id, index));
        try {
            await send({ uri, size, contentType });
        } finally {
            discardFile(uri);
        }
    }

    private exclusively(work: () => Promise<unknown>): Promise<void> {
        return withMutex(`upload-list-${this.account.id}`, async () => {
            await work();
            this.onChange([...this.records.held.values()].sort((one, other) => other.createdAt - one.createdAt));
        });
    }
}
