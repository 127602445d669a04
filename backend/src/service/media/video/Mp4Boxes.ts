import type { Part, VideoFile } from './VideoFile';

/** The unit of an MP4 or a MOV. One that claims more room than its parent has is taken to end with the parent. */
export interface Box extends Part {
    type: string;
    overruns: boolean;
}

export function* boxesIn(file: VideoFile, parent: Part): Generator<Box> {
    for (let start = parent.body; start + 8 <= parent.end;) {
        const head = file.read(start, 16);
        const short = head.readUInt32BE(0);
        const length = short === 1 ? Number(head.readBigUInt64BE(8)) : short;
        const body = Math.min(start + (short === 1 ? 16 : 8), parent.end);
        // A length of 0 stands for all the rest.
        const end = start + length < body ? parent.end : Math.min(start + length, parent.end);
        yield { type: head.toString('latin1', 4, 8), start, body, end, overruns: start + length > parent.end };
        start = end;
    }
}

/** Every box at the end of a path such as "mdia/minf". */
export const boxesAt = (file: VideoFile, parent: Part, path: string): Box[] =>
    path
        .split('/')
        .reduce<Part[]>(
            (found, type) => found.flatMap((part) => [...boxesIn(file, part)].filter((box) => box.type === type)),
            [parent],
        ) as Box[];

export function contentAt(file: VideoFile, parent: Part, path: string): Buffer | undefined {
    const [box] = boxesAt(file, parent, path);
    return box && contentOf(file, box);
}

export const contentOf = (file: VideoFile, { body, end }: Part) => file.read(body, end - body);

export const handlerOf = (file: VideoFile, trak: Box) => contentAt(file, trak, 'mdia/hdlr')?.toString('latin1', 8, 12);

/** The track that a box belongs to, if it is of a kind that belongs to one. */
export function trackIdOf(file: VideoFile, box: Box): number | undefined {
    if (box.type === 'trak') {
        const header = contentAt(file, box, 'tkhd');
        return header?.readUInt32BE(header[0] === 1 ? 20 : 12);
    }
    if (box.type === 'traf') return contentAt(file, box, 'tfhd')?.readUInt32BE(4);
    return ['trex', 'tfra', 'sidx'].includes(box.type) ? file.read(box.body, 8).readUInt32BE(4) : undefined;
}

/**
 * A cut-off MP4 reads as a shorter film, or as one without tracks. Only its last box, which overruns, gives it away.
 * Some cameras append notes of their own, which are no boxes.
 */
export const endsInsideBox = (file: VideoFile): boolean =>
    [...boxesIn(file, file.whole)].some(({ type, overruns }) => overruns && ['mdat', 'moov', 'moof'].includes(type));
