import { stat } from 'node:fs/promises';
import { codeOf } from '../../../config/DataFolder';
import { finishTagged, isTagged, taggedVideos } from '../../../repository/system/TaggedVideoRepository';
import { Refusal } from '../../../security/Refusal';
import type { Core } from '../../Core';
import type { MediaStore } from '../MediaStore';
import { VideoProcessor } from './VideoProcessor';

/** Removes the tags from videos that a release stored as they were sent. Until then, such a video is given to nobody. */
export class StoredVideos {
    private readonly videos = new VideoProcessor();
    private readonly underWay = new Map<string, Promise<void>>();
    private closed = false;

    constructor(
        private readonly core: Core,
        private readonly store: MediaStore,
    ) {}

    /** A player asks for several ranges at once, which all wait for one cleaning. */
    ensureClean(key: string): Promise<void> {
        const cleaning = this.underWay.get(key) ?? this.clean(key).finally(() => this.underWay.delete(key));
        this.underWay.set(key, cleaning);
        return cleaning;
    }

    async cleanAll(): Promise<void> {
        for (const key of await taggedVideos(this.core.database.system)) {
            if (this.closed) return;
            await this.ensureClean(key).catch((err) =>
                this.core.log.error({ err, key }, 'A stored video still has its tags, and will be tried again'),
            );
        }
    }

    async close(): Promise<void> {
        this.closed = true;
        await Promise.allSettled(this.underWay.values());
        await this.videos.close();
    }

    private async clean(key: string): Promise<void> {
        const { system } = this.core.database;
        if (!(await isTagged(system, key))) return;
        const path = this.store.pathOf(key, 'full');
        const { size } = await stat(path).catch((error: unknown) => {
            throw codeOf(error) === 'ENOENT' ? new Refusal('not_found') : error;
        });
        if (!this.store.hasRoomFor(size)) throw new Refusal('storage_full');

        await this.store.withScratch(key, async (copy) => {
            const clean = await this.videos.clean(path, copy);
            await finishTagged(system, key, async () => {
                if (clean === copy) await this.store.replace(key, 'full', copy);
            });
        });
    }
}
