import { limits } from '@carehome/contract/limits';
import type { BadFileCode } from '@carehome/contract/media';
import { photoFormatOf } from '@carehome/contract/photoFormat';
import { endsInsideBox } from './Mp4Boxes';
import { withVideoFile } from './VideoFile';
import { isInBoxes, withInput } from './VideoInput';
import { endOfWebm } from './WebmTimeline';

export interface VideoFacts {
    durationSeconds: number;
    contentType: string;
}

/** A recorder takes a moment to stop after its timer, and finishes its last frame and its sound. */
const STOPPING_SECONDS = 3;

/** Reads a video's structure from disk, without decoding it or holding it in memory. */
export const checkVideo = (path: string) =>
    withInput(path, async (input): Promise<VideoFacts | BadFileCode> => {
        // A HEIC photo is made of the same boxes as an MP4, and would pass for a damaged one.
        if (photoFormatOf(withVideoFile(path, (file) => file.read(0, 12)))) return 'not_a_video';

        const inBoxes = await isInBoxes(input);
        if (inBoxes && withVideoFile(path, endsInsideBox)) return 'video_damaged';
        if ((await input.getTracks()).length === 0) return 'video_damaged';

        const picture = await input.getPrimaryVideoTrack();
        if (!picture || (await picture.computePacketStats(1)).packetCount === 0) return 'video_without_picture';

        const end = inBoxes ? await input.computeDuration() : withVideoFile(path, endOfWebm);
        const seconds = end - Math.max(0, await input.getFirstTimestamp());
        if (seconds > limits.videoSeconds + STOPPING_SECONDS) return 'video_too_long';

        return {
            durationSeconds: Math.min(limits.videoSeconds, Math.max(1, Math.round(seconds))),
            contentType: await input.getMimeType(),
        };
    });
