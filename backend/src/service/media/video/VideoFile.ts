import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

export interface Span {
    start: number;
    end: number;
}

/** A span that is to hold `head` and then zeros. Nothing moves, so every offset in the file stays true. */
export interface Blank extends Span {
    head?: Buffer;
}

/** A box or an element. Its content starts at `body`. */
export interface Part extends Span {
    body: number;
}

/** Reads a few bytes here and there, so that a video is never held in memory. */
export interface VideoFile {
    whole: Part;
    /** Zeros stand for what lies past the end. */
    read(start: number, length: number): Buffer;
}

export function withVideoFile<Result>(path: string, work: (file: VideoFile) => Result): Result {
    const descriptor = openSync(path, 'r');
    try {
        return work({
            whole: { start: 0, body: 0, end: fstatSync(descriptor).size },
            read(start, length) {
                const bytes = Buffer.alloc(length);
                readSync(descriptor, bytes, 0, length, start);
                return bytes;
            },
        });
    } finally {
        closeSync(descriptor);
    }
}
