import { FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

const CACHE_BYTES = 2 * 1024 * 1024;

export async function withInput<Result>(path: string, work: (input: Input) => Promise<Result>): Promise<Result> {
    const source = new FilePathSource(path, { maxCacheSize: CACHE_BYTES });
    const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
    try {
        return await work(input);
    } finally {
        input.dispose();
    }
}

/** An MP4 or a MOV, as against a WebM. */
export async function isInBoxes(input: Input): Promise<boolean> {
    const format = await input.getFormat();
    return format === MP4 || format === QTFF;
}
