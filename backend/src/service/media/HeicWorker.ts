import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

export interface HeicTask {
    bytes: Uint8Array;
    /** Which of the file's pictures is its main one. */
    index: number;
}

export type HeicPixels = Awaited<ReturnType<typeof decode>>;

type Pictures = Awaited<ReturnType<typeof decode.all>> & { dispose(): void };

/** Decodes to RGBA, already turned upright. The pixels are handed over to the main thread without a copy. */
export default async function decodeHeic({ bytes, index }: HeicTask) {
    const pictures = (await decode.all({ buffer: bytes })) as Pictures;
    try {
        const pixels = await pictures[index]?.decode();
        if (!pixels) throw new Error('The file lacks its main picture.');
        return move({ [transferableSymbol]: [pixels.data.buffer], [valueSymbol]: pixels });
    } finally {
        pictures.dispose();
    }
}
