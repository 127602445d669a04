import type { BadFileCode } from '@carehome/contract/media';
import { UnsupportedInputFormatError } from 'mediabunny';
import { isOutOfRoom } from '../../../config/DiskRoom';
import { checkVideo, type VideoFacts } from './VideoCheck';
import { cleanVideo } from './VideoCleaner';

export interface VideoTask {
    path: string;
    /** Where a copy without tags may be written. */
    copy: string;
    /** It was accepted once, so it is not judged again. */
    stored?: boolean;
}

/** With the facts of one that was judged. */
export type CleanVideo = { path: string } & Partial<VideoFacts>;

export type VideoOutcome = CleanVideo | BadFileCode | 'storage_full';

export default async function processVideo({ path, copy, stored }: VideoTask): Promise<VideoOutcome> {
    try {
        const facts = stored ? undefined : await checkVideo(path);
        return typeof facts === 'string' ? facts : { ...facts, path: await cleanVideo(path, copy) };
    } catch (error) {
        if (error instanceof UnsupportedInputFormatError) return 'not_a_video';
        // An error's code does not survive the way to the main thread.
        if (isOutOfRoom(error)) return 'storage_full';
        if (error instanceof Error && 'syscall' in error) throw error;
        return 'video_damaged';
    }
}
