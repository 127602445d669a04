import { limits } from '@carehome/contract/limits';
import type { BadFileCode } from '@carehome/contract/media';
import { photoFormatOf } from '@carehome/contract/photoFormat';
import { FilePathSource, Input, MATROSKA, MP4, QTFF, UnsupportedInputFormatError, WEBM } from 'mediabunny';
import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { endOfWebm } from './WebmTimeline';

export interface VideoFacts {
    durationSeconds: number;
    contentType: string;
}

/** A recorder takes a moment to stop after its timer, and finishes its last frame and its sound. */
const STOPPING_SECONDS = 3;
const CACHE_BYTES = 2 * 1024 * 1024;

/** A cut-off MP4 reads as a shorter film, or as one without tracks. Only its last box, which overruns, gives it away. */
async function endsInsideBox(path: string): Promise<boolean> {
    const file = await open(path);
    try {
        const { size } = await file.stat();
        const header = Buffer.alloc(16);
        for (let offset = 0; offset + 8 <= size;) {
            await file.read(header, 0, header.length, offset);
            const short = header.readUInt32BE(0);
            const length = short === 1 ? Number(header.readBigUInt64BE(8)) : short;
            if (length < 8) return false;
            offset += length;
            // Some cameras append notes of their own, which are no boxes.
            if (offset > size) return ['mdat', 'moov', 'moof'].includes(header.toString('latin1', 4, 8));
        }
        return false;
    } finally {
        await file.close();
    }
}

async function inspect(input: Input, path: string): Promise<VideoFacts | BadFileCode> {
    // A HEIC photo is made of the same boxes as an MP4, and would pass for a damaged one.
    if (photoFormatOf(await buffer(createReadStream(path, { end: 11 })))) return 'not_a_video';

    const format = await input.getFormat();
    const inBoxes = format === MP4 || format === QTFF;
    if (inBoxes && (await endsInsideBox(path))) return 'video_damaged';
    if ((await input.getTracks()).length === 0) return 'video_damaged';

    const picture = await input.getPrimaryVideoTrack();
    if (!picture || (await picture.computePacketStats(1)).packetCount === 0) return 'video_without_picture';

    const end = inBoxes ? await input.computeDuration() : endOfWebm(path);
    if (end === null) return 'video_damaged';
    const seconds = end - Math.max(0, await input.getFirstTimestamp());
    if (seconds > limits.videoSeconds + STOPPING_SECONDS) return 'video_too_long';

    return {
        durationSeconds: Math.min(limits.videoSeconds, Math.max(1, Math.round(seconds))),
        contentType: await input.getMimeType(),
    };
}

/** Reads a video's structure from disk, without decoding it or holding it in memory. */
export default async function checkVideo(path: string): Promise<VideoFacts | BadFileCode> {
    const source = new FilePathSource(path, { maxCacheSize: CACHE_BYTES });
    const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
    try {
        return await inspect(input, path);
    } catch (error) {
        if (error instanceof UnsupportedInputFormatError) return 'not_a_video';
        if (error instanceof Error && 'syscall' in error) throw error;
        return 'video_damaged';
    } finally {
        input.dispose();
    }
}
