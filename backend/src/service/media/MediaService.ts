import { limits } from '@carehome/contract/limits';
import type { NewUpload } from '@carehome/contract/media';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { Queryable } from '../../config/database/Database';
import { codeOf } from '../../config/DataFolder';
import {
    findReadyFile,
    markFailed,
    markReady,
    openUpload,
    readMedia,
    type FileFacts,
    type Media,
} from '../../repository/MediaRepository';
import { queueIfOrphaned } from '../../repository/system/MediaSweepRepository';
import { Refusal } from '../../security/Refusal';
import type { Core } from '../Core';
import type { MediaStore } from './MediaStore';
import { PhotoProcessor } from './PhotoProcessor';
import { VideoProcessor } from './video/VideoProcessor';

/** A retry may overtake a few tries whose connections have died unnoticed. */
const PUTS_AT_ONCE = 4;

/** Leaves the request open when it stops early, so that the refusal can still be sent. */
async function* exactly(size: number, request: Readable): AsyncGenerator<Buffer> {
    let received = 0;
    for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
        received += chunk.length;
        if (received > size) throw new Refusal('upload_too_large');
        yield chunk;
    }
    if (received < size) throw new Refusal('upload_incomplete');
}

/** The three steps of an upload. Each can be repeated, and a file is on disk for good before its row says ready. */
export class MediaService {
    private readonly photos = new PhotoProcessor();
    private readonly videos = new VideoProcessor();
    private readonly putsUnderWay = new Map<string, number>();

    constructor(
        private readonly core: Core,
        private readonly store: MediaStore,
    ) {}

    async start(db: Queryable, upload: NewUpload): Promise<Media> {
        const isVideo = upload.purpose === 'video';
        if (upload.size > (isVideo ? limits.videoBytes : limits.photoBytes)) {
            throw new Refusal(isVideo ? 'video_too_large' : 'photo_too_large');
        }
        if (!this.store.hasRoomFor(upload.size)) throw new Refusal('storage_full');
        const { resized, ...media } = await openUpload(db, upload);
        // The daily limit now counts the new size, so bytes that came under the old one may not stay.
        if (resized) await this.store.discardIncoming(media.key);
        return media;
    }

    async receive(db: Queryable, key: string, request: Readable): Promise<void> {
        const { size, status } = await readMedia(db, key);
        if (status === 'ready') throw new Refusal('already_confirmed');
        if (!this.store.hasRoomFor(size)) throw new Refusal('storage_full');
        if (this.countPuts(key, 0) >= PUTS_AT_ONCE) throw new Refusal('too_many_tries');
        this.countPuts(key, +1);
        try {
            await this.store.receive(key, exactly(size, request));
        } catch (error) {
            if (await findReadyFile(db, key)) throw new Refusal('already_confirmed');
            await markFailed(db, key);
            throw ['ECONNRESET', 'ENOENT'].includes(codeOf(error) ?? '') ? new Refusal('upload_incomplete') : error;
        } finally {
            this.countPuts(key, -1);
            await queueIfOrphaned(this.core.database.system, key);
        }
    }

    async confirm(db: Queryable, key: string): Promise<void> {
        const media = await readMedia(db, key);
        if (!media.own) throw new Refusal('not_allowed');
        if (media.status !== 'ready') await this.makeReady(db, media);
        await this.store.discardIncoming(key);
    }

    async close(): Promise<void> {
        await Promise.all([this.photos.close(), this.videos.close()]);
    }

    private countPuts(key: string, change: number): number {
        const count = (this.putsUnderWay.get(key) ?? 0) + change;
        if (count > 0) this.putsUnderWay.set(key, count);
        else this.putsUnderWay.delete(key);
        return count;
    }

    private async makeReady(db: Queryable, media: Media): Promise<void> {
        const { key } = media;
        let claimed: string | null = null;
        try {
            claimed = await this.store.claim(key);
            if (!claimed || (await stat(claimed)).size !== media.size) throw new Refusal('upload_incomplete');
            const facts = await (media.purpose === 'video'
                ? this.keepVideo(key, claimed)
                : this.keepPhoto(key, claimed));
            await markReady(db, key, facts);
        } catch (error) {
            // A twin of this request got there first, and cleared the upload away.
            if (await findReadyFile(db, key)) return;
            // With nothing claimed, the PUT may still be under way.
            if (claimed) await Promise.all([markFailed(db, key), this.store.discardIncoming(key)]);
            throw error;
        } finally {
            await queueIfOrphaned(this.core.database.system, key);
        }
        // Refuses if the item was deleted while its file was being checked.
        await readMedia(db, key);
    }

    private async keepPhoto(key: string, path: string): Promise<FileFacts> {
        const photo = await this.photos.process(path);
        if (typeof photo === 'string') throw new Refusal(photo);
        await this.store.keep(key, 'thumbnail', photo.thumbnail);
        await this.store.keep(key, 'full', photo.full);
        return { contentType: 'image/jpeg' };
    }

    private keepVideo(key: string, path: string): Promise<FileFacts> {
        return this.store.withScratch(key, async (copy) => {
            const video = await this.videos.check(path, copy);
            await this.store.keep(key, 'full', video.path);
            return video;
        });
    }
}
