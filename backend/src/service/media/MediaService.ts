import { limits } from '@carehome/contract/limits';
import type { BadFileCode, NewUpload } from '@carehome/contract/media';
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
import { workerQueue } from '../WorkerQueue';
import type { MediaStore } from './MediaStore';
import { PhotoProcessor } from './PhotoProcessor';
import type { VideoFacts } from './VideoWorker';

const NO_ROOM = ['ENOSPC', 'EDQUOT', 'EFBIG'];
const VIDEO_CHECK = { heapMegabytes: 128, milliseconds: 60_000 };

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

const explained = (error: unknown) => (NO_ROOM.includes(codeOf(error) ?? '') ? new Refusal('storage_full') : error);

/** The three steps of an upload. Each can be repeated, and a file is on disk for good before its row says ready. */
export class MediaService {
    private readonly photos = new PhotoProcessor();
    private readonly videos = workerQueue<string, VideoFacts | BadFileCode>('VideoWorker', VIDEO_CHECK.heapMegabytes);

    constructor(
        private readonly core: Core,
        private readonly store: MediaStore,
    ) {}

    async start(db: Queryable, upload: NewUpload): Promise<Media> {
        const isVideo = upload.purpose === 'video';
        if (upload.size > (isVideo ? limits.videoBytes : limits.photoBytes)) {
            throw new Refusal(isVideo ? 'video_too_large' : 'photo_too_large');
        }
        if (!(await this.store.hasRoomFor(upload.size))) throw new Refusal('storage_full');
        return openUpload(db, upload);
    }

    async receive(db: Queryable, key: string, request: Readable): Promise<void> {
        const { size, status } = await readMedia(db, key);
        if (status === 'ready') throw new Refusal('already_confirmed');
        try {
            await this.store.receive(key, exactly(size, request));
        } catch (error) {
            if (await findReadyFile(db, key)) throw new Refusal('already_confirmed');
            await markFailed(db, key);
            throw codeOf(error) === 'ECONNRESET' ? new Refusal('upload_incomplete') : explained(error);
        } finally {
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
        await Promise.all([this.photos.close(), this.videos.destroy()]);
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
            throw explained(error);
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

    private async keepVideo(key: string, path: string): Promise<FileFacts> {
        const signal = AbortSignal.timeout(VIDEO_CHECK.milliseconds);
        const video = await this.videos.run(path, { signal }).catch((error: unknown) => {
            // A file can claim billions of frames in a few bytes.
            if (codeOf(error) === 'ERR_WORKER_OUT_OF_MEMORY') return 'video_damaged' as const;
            throw error;
        });
        if (typeof video === 'string') throw new Refusal(video);
        await this.store.keep(key, 'full', path);
        return video;
    }
}
