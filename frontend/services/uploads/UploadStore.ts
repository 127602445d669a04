import { discardFile } from '../media/LocalFile';
import type { UploadSource } from '../media/MediaUpload';
import { UnreadableError, type SealedStorage } from '../storage/SealedStorage';
import { storedUpload, type StoredUpload } from './UploadFormat';
import { joinParts, readPart } from './UploadParts';

export const UPLOAD_PREFIX = 'upload/';
const PART_BYTES = 4 * 1024 * 1024;

const keyOf = (id: string) => UPLOAD_PREFIX + id;
const partKey = (id: string, index: number) => `${keyOf(id)}/${index}`;

export const measure = (file: UploadSource) =>
    'bytes' in file
        ? { size: file.bytes.length, parts: 1 }
        : { size: file.size, parts: Math.ceil(file.size / PART_BYTES) };

/** One member's unsent files. A video is sealed in parts, so that it is never in memory as a whole. */
export class UploadStore {
    constructor(private readonly storage: SealedStorage) {}

    async list(): Promise<StoredUpload[]> {
        const keys = await this.storage.keys(UPLOAD_PREFIX);
        const uploads = await Promise.all(keys.map((key) => this.storage.readOrNull(key, storedUpload)));
        return uploads.filter((upload) => upload !== null);
    }

    async has(id: string): Promise<boolean> {
        return (await this.storage.keys(keyOf(id))).length > 0;
    }

    save(upload: StoredUpload): Promise<void> {
        return this.storage.write(keyOf(upload.id), upload);
    }

    /** The record goes first and leaves last, so that a crash leaves no parts that nothing lists. */
    async add(upload: StoredUpload, file: UploadSource): Promise<void> {
        await this.save(upload);
        for (let index = 0; index < upload.parts; index++) {
            const start = index * PART_BYTES;
            const length = Math.min(PART_BYTES, upload.size - start);
            const part = 'bytes' in file ? file.bytes : await readPart(file.uri, start, length);
            await this.storage.writeBlob(partKey(upload.id, index), part);
        }
    }

    async remove(id: string): Promise<void> {
        for (const key of await this.storage.blobKeys(keyOf(id))) await this.storage.removeBlob(key);
        await this.storage.remove(keyOf(id));
    }

    async readPart(id: string, index = 0): Promise<Uint8Array> {
        const part = await this.storage.readBlob(partKey(id, index));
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
}
