import fc from 'fast-check';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import processVideo from '../../src/service/media/video/VideoWorker';
import { heicFile, jpegFile, PLACE, u32, videoFile } from '../support/MediaFiles';
import { filmIn, iphoneMov, tagsIn } from '../support/TaggedVideos';

const folder = mkdtempSync(join(tmpdir(), 'carehome-video-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Answers with a refusal, or with the facts and the `bytes` that would be stored. */
async function check(bytes) {
    const path = join(folder, crypto.randomUUID());
    writeFileSync(path, bytes);
    const video = await processVideo({ path, copy: `${path}.copy` });
    expect(readFileSync(path).equals(bytes)).toBe(true);
    return typeof video === 'string'
        ? video
        : { ...video, bytes: readFileSync(video.path), copied: video.path !== path };
}

async function expectCleaned(tagged) {
    const { bytes } = await check(tagged);
    expect(tagsIn(tagged)).toContain(PLACE);
    expect(tagsIn(bytes)).toEqual([]);
    expect(bytes.length).toBe(tagged.length);
    expect(await filmIn(bytes)).toEqual(await filmIn(tagged));
    expect(await check(bytes)).toMatchObject({ copied: false });
    return bytes;
}

describe.each(['mp4', 'mp4 with its index last', 'fragmented mp4', 'webm', 'live webm'])('%s', (format) => {
    test('gives its length', async () => {
        expect(await check(await videoFile({ format, seconds: 12 }))).toMatchObject({ durationSeconds: 12 });
    });

    test('is accepted when the timer stopped it a little late, and refused when it is longer', async () => {
        expect(await check(await videoFile({ format, seconds: 182 }))).toMatchObject({ durationSeconds: 180 });
        expect(await check(await videoFile({ format, seconds: 185 }))).toBe('video_too_long');
    });

    test('loses its tags and captions, and keeps every frame', async () => {
        await expectCleaned(await videoFile({ format, tagged: true }));
    });

    test('is refused without a picture', async () => {
        expect(await check(await videoFile({ format, picture: false }))).toBe('video_without_picture');
    });

    test('is refused when cut short', async () => {
        const whole = await videoFile({ format, seconds: 20, frameBytes: 5000 });
        expect(await check(whole.subarray(0, whole.length * 0.61))).toBe('video_damaged');
    });
});

test.each(['mp4', 'fragmented mp4', 'live webm'])('a %s without tags is stored as it is', async (format) => {
    expect((await check(await videoFile({ format }))).copied).toBe(false);
});

test('a photo or a text is no video', async () => {
    for (const bytes of [await jpegFile(), heicFile(), Buffer.from('Dear Edith')]) {
        expect(await check(bytes)).toBe('not_a_video');
    }
});

test('an iPhone’s MOV loses its keyed tags and its timed positions, and keeps its turn and its sound', async () => {
    const [picture, sound] = await filmIn(await expectCleaned(iphoneMov()));
    expect(picture).toMatchObject({ codec: 'hevc', rotation: 90, packets: { length: 3 } });
    expect(sound.codec).toBe('pcm-s16');
});

test('a video whose frames lie inside its tags is refused, not spoilt', async () => {
    const mov = iphoneMov();
    u32(mov.indexOf('udta')).copy(mov, mov.indexOf('stco') + 12);
    expect(await check(mov)).toBe('video_damaged');
});

test('a video with any byte changed is refused, or keeps its length and its film', async () => {
    const files = await Promise.all(
        ['mp4', 'fragmented mp4', 'webm'].map((format) => videoFile({ format, tagged: true, frames: 5 })),
    );
    const damage = [fc.constantFrom(...files), fc.nat(), fc.constantFrom(0, 1, 8, 0x7f, 0x80, 0xff)];
    const property = fc.asyncProperty(...damage, async (file, place, value) => {
        const damaged = Buffer.from(file).fill(value, place % file.length, (place % file.length) + 1);
        const video = await check(damaged);
        if (!video.copied) return;
        expect(video.bytes.length).toBe(file.length);
        expect(await filmIn(video.bytes)).toEqual(await filmIn(damaged));
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
});
