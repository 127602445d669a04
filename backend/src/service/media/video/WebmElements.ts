import type { Part, VideoFile } from './VideoFile';

/** Element ids from the Matroska specification, RFC 9559. */
export const ID = {
    void: 0xec,
    checksum: 0xbf,
    segment: 0x18538067,
    seekHead: 0x114d9b74,
    seek: 0x4dbb,
    seekId: 0x53ab,
    info: 0x1549a966,
    timestampScale: 0x2ad7b1,
    title: 0x7ba9,
    fileName: 0x7384,
    tracks: 0x1654ae6b,
    track: 0xae,
    trackNumber: 0xd7,
    trackType: 0x83,
    trackName: 0x536e,
    cluster: 0x1f43b675,
    clusterTimestamp: 0xe7,
    blockGroup: 0xa0,
    block: 0xa1,
    simpleBlock: 0xa3,
    cues: 0x1c53bb6b,
    cuePoint: 0xbb,
    cuePosition: 0xb7,
    cueTrack: 0xf7,
    attachments: 0x1941a469,
    chapters: 0x1043a770,
    tags: 0x1254c367,
};

export const BLOCKS = [ID.block, ID.simpleBlock];
export const PARENTS = [
    ID.segment,
    ID.seekHead,
    ID.info,
    ID.tracks,
    ID.track,
    ID.cluster,
    ID.blockGroup,
    ID.cues,
    ID.cuePoint,
];

export interface Element extends Part {
    id: number;
    /** The first bytes of its content. */
    opening: Buffer;
}

const unsigned = (bytes: Buffer, at: number, width: number) => BigInt(`0x0${bytes.toString('hex', at, at + width)}`);

/** A number whose first byte's leading zeros give its width. All ones stands for "unknown". */
export function variableInteger(bytes: Buffer, at = 0) {
    const width = Math.clz32(bytes.readUInt8(at)) - 23;
    const marked = unsigned(bytes, at, width);
    const marker = 1n << BigInt(7 * width);
    return { width, marked: Number(marked), value: marked === 2n * marker - 1n ? null : Number(marked - marker) };
}

export const numberIn = ({ opening, body, end }: Element) => Number(unsigned(opening, 0, end - body));

/** A recorder leaves a parent's length unknown. Such a one is given as empty, and its children follow as its siblings. */
export function* elementsIn(file: VideoFile, parent: Part): Generator<Element> {
    for (let start = parent.body; start < parent.end;) {
        const head = file.read(start, 32);
        const id = variableInteger(head);
        const length = variableInteger(head, id.width);
        const body = start + id.width + length.width;
        const end = body + (length.value ?? 0);
        if (id.width > 4 || (length.value === null && !PARENTS.includes(id.marked)) || end > file.whole.end)
            throw new Error('The WebM is damaged or cut short.');
        yield { id: id.marked, start, body, end, opening: head.subarray(body - start) };
        start = end;
    }
}

export function* allElements(file: VideoFile, parent: Part = file.whole): Generator<Element> {
    for (const element of elementsIn(file, parent)) {
        yield element;
        if (PARENTS.includes(element.id)) yield* allElements(file, element);
    }
}
