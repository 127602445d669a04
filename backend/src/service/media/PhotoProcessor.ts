import { limits } from '@carehome/contract/limits';
import type { BadFileCode, Rendition } from '@carehome/contract/media';
import { photoFormatOf } from '@carehome/contract/photoFormat';
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { codeOf } from '../../config/DataFolder';
import { workerQueue } from '../WorkerQueue';
import type { HeicPixels, HeicTask } from './HeicWorker';

type ProcessedPhoto = Record<Rendition, Buffer>;

const THUMBNAIL_EDGE = 640;
const TIME_LIMIT_S = 60;

// One photo at a time on one thread leaves a core, and most of Node's thread pool, to the diary.
sharp.concurrency(1);
sharp.cache(false);

const within = (edge: number) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

export class PhotoProcessor {
    private readonly inTurn = pLimit(1);
    private readonly heicDecoder = workerQueue<HeicTask, HeicPixels>('HeicWorker');

    /** Gives two upright JPEGs with no metadata, or what is wrong with the file. */
    process(path: string): Promise<ProcessedPhoto | BadFileCode> {
        return this.inTurn(async () => {
            const bytes = await readFile(path);
            if (!photoFormatOf(bytes)) return 'not_a_photo';
            return this.convert(bytes).catch((error: unknown) => {
                // The decoders report a broken file with plain errors. One with a code is the server's own fault.
                if (codeOf(error)) throw error;
                return 'photo_damaged' as const;
            });
        });
    }

    close(): Promise<void> {
        return this.heicDecoder.destroy();
    }

    private async convert(bytes: Buffer): Promise<ProcessedPhoto | BadFileCode> {
        const header = await sharp(bytes, { limitInputPixels: false, failOn: 'none' }).metadata();
        if (header.width * header.height > limits.photoPixels) return 'photo_too_many_pixels';
        if (header.format === 'heif' && header.compression !== 'hevc') return 'not_a_photo';

        // Some phones write JPEGs that decode with a harmless warning, which sharp refuses by default.
        const picture =
            header.format === 'heif'
                ? await this.decodeHeic({ bytes, index: header.pagePrimary ?? 0 })
                : sharp(bytes, { failOn: 'error', autoOrient: true });
        const full = await picture
            .timeout({ seconds: TIME_LIMIT_S })
            .resize(within(limits.photoEdge))
            .flatten({ background: 'white' })
            .jpeg({ quality: 85 })
            .toBuffer();
        const thumbnail = await sharp(full).resize(within(THUMBNAIL_EDGE)).jpeg({ quality: 75 }).toBuffer();
        return { full, thumbnail };
    }

    private async decodeHeic(task: HeicTask): Promise<Sharp> {
        const signal = AbortSignal.timeout(TIME_LIMIT_S * 1000);
        const { data, width, height } = await this.heicDecoder.run(task, { signal });
        return sharp(data, { raw: { width, height, channels: 4 } });
    }
}
