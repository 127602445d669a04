import pLimit from 'p-limit';
import { codeOf } from '../../../config/DataFolder';
import { Refusal } from '../../../security/Refusal';
import { workerQueue } from '../../WorkerQueue';
import type { CleanVideo, VideoOutcome, VideoTask } from './VideoWorker';

const HEAP_MEGABYTES = 128;
const TIME_LIMIT_MS = 60_000;

/** Checks and cleans videos, one at a time, on a thread of its own. */
export class VideoProcessor {
    private readonly inTurn = pLimit(1);
    private readonly worker = workerQueue<VideoTask, VideoOutcome>('VideoWorker', HEAP_MEGABYTES);

    /** For an upload. The answer's `path` is that of the video without tags: `copy`, or `path` if it had none. */
    check(path: string, copy: string): Promise<Required<CleanVideo>> {
        return this.process({ path, copy }) as Promise<Required<CleanVideo>>;
    }

    /** The same for a stored video, which no limit can refuse any more. */
    async clean(path: string, copy: string): Promise<string> {
        return (await this.process({ path, copy, stored: true })).path;
    }

    close(): Promise<void> {
        return this.worker.destroy();
    }

    private async process(task: VideoTask): Promise<CleanVideo> {
        const video = await this.inTurn(() =>
            this.worker.run(task, { signal: AbortSignal.timeout(TIME_LIMIT_MS) }),
        ).catch((error: unknown) => {
            // A file can claim billions of frames in a few bytes.
            if (codeOf(error) === 'ERR_WORKER_OUT_OF_MEMORY') return 'video_damaged' as const;
            throw error;
        });
        if (typeof video === 'string') throw new Refusal(video);
        return video;
    }
}
