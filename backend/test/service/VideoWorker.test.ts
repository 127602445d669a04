import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import checkVideo from '../../src/service/media/VideoWorker';
import { heicFile, jpegFile, videoFile } from '../support/MediaFiles';

const folder = mkdtempSync(join(tmpdir(), 'carehome-video-'));
afterAll(() => rmSync(folder, { recursive: true }));

function check(bytes) {
    const path = join(folder, crypto.randomUUID());
    writeFileSync(path, bytes);
    return checkVideo(path);
}

describe.each(['mp4', 'mp4 with its index last', 'fragmented mp4', 'webm', 'live webm'])('%s', (format) => {
    test('gives its length', async () => {
        expect(await check(await videoFile({ format, seconds: 12 }))).toMatchObject({ durationSeconds: 12 });
    });

    test('is accepted when the timer stopped it a little late, and refused when it is longer', async () => {
        expect(await check(await videoFile({ format, seconds: 182 }))).toMatchObject({ durationSeconds: 180 });
        expect(await check(await videoFile({ format, seconds: 185 }))).toBe('video_too_long');
    });

    test('is refused without a picture', async () => {
        expect(await check(await videoFile({ format, picture: false }))).toBe('video_without_picture');
    });

    test('is refused when cut short', async () => {
        const whole = await videoFile({ format, seconds: 20, frameBytes: 5000 });
        expect(await check(whole.subarray(0, whole.length * 0.61))).toBe('video_damaged');
    });
});

test('a photo or a text is no video', async () => {
    for (const bytes of [await jpegFile(), heicFile(), Buffer.from('Dear Edith')]) {
        expect(await check(bytes)).toBe('not_a_video');
    }
});
