import { boxesAt, boxesIn, contentAt, contentOf, handlerOf, trackIdOf, type Box } from './Mp4Boxes';
import type { Span, VideoFile } from './VideoFile';

// The fields' places are those of ISO/IEC 14496-12, sections 8.7 and 8.8.

/** Samples of one track that lie in a row. */
export interface Run extends Span {
    track: number | undefined;
}

/** The table whose count of rows stands at `at`. */
function tableOf<Row>(content: Buffer | undefined, at: number, width: number, read: (row: Buffer) => Row): Row[] {
    if (!content) return [];
    const rows = content.subarray(at + 4);
    const length = Math.min(content.readUInt32BE(at), Math.floor(rows.length / width));
    return Array.from({ length }, (_, row) => read(rows.subarray(row * width)));
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** A run whose length the tables do not tell has no end yet. */
function chunksOf(file: VideoFile, trak: Box): Run[] {
    const table = (type: string) => contentAt(file, trak, `mdia/minf/stbl/${type}`);
    const starts = [
        ...tableOf(table('stco'), 4, 4, (row) => row.readUInt32BE()),
        ...tableOf(table('co64'), 4, 8, (row) => Number(row.readBigUInt64BE())),
    ];
    const groups = tableOf(table('stsc'), 4, 12, (row) => ({ from: row.readUInt32BE(), count: row.readUInt32BE(4) }));
    const sizeTable = table('stsz');
    const sameSize = sizeTable?.readUInt32BE(4);
    const sizes = tableOf(sizeTable, 8, 4, (row) => row.readUInt32BE());
    // QuickTime gives plain sound a nominal size, and the real one elsewhere.
    const isUntold = !sizeTable || (sameSize && handlerOf(file, trak) === 'soun');

    const track = trackIdOf(file, trak);
    let [group, sample] = [0, 0];
    return starts.map((start, chunk) => {
        while ((groups[group + 1]?.from ?? Infinity) <= chunk + 1) group++;
        const count = groups[group]?.count ?? 0;
        const length = sameSize ? sameSize * count : sum(sizes.slice(sample, (sample += count)));
        return { track, start, end: isUntold ? Infinity : start + length };
    });
}

/** How many bytes those of some optional 4-byte fields take that the flags call present. */
const bytesOf = (flags: number, fields: number[]) => 4 * fields.filter((field) => flags & field).length;

function lengthOfRun(trun: Buffer, defaultSize: number): number {
    const [flags, count] = [trun.readUInt32BE(), trun.readUInt32BE(4)];
    if (!(flags & 0x200)) return count * defaultSize;
    const first = 8 + bytesOf(flags, [0x1, 0x4, 0x100]);
    const width = bytesOf(flags, [0x100, 0x200, 0x400, 0x800]);
    let length = 0;
    for (let sample = 0; sample < count; sample++) length += trun.readUInt32BE(first + sample * width);
    return length;
}

function* runsOfFragment(file: VideoFile, moof: Box, defaultSizes: Map<number, number>): Generator<Run> {
    let end = moof.start;
    for (const traf of boxesAt(file, moof, 'traf')) {
        const header = contentAt(file, traf, 'tfhd');
        if (!header) continue;
        const [flags, track] = [header.readUInt32BE(), header.readUInt32BE(4)];
        const sizeAt = (flags & 0x1 ? 16 : 8) + bytesOf(flags, [0x2, 0x8]);
        const defaultSize = flags & 0x10 ? header.readUInt32BE(sizeAt) : (defaultSizes.get(track) ?? 0);
        if (flags & 0x1) end = Number(header.readBigUInt64BE(8));
        else if (flags & 0x20000) end = moof.start;

        const base = end;
        for (const box of boxesAt(file, traf, 'trun')) {
            const trun = contentOf(file, box);
            const start = trun.readUInt32BE() & 0x1 ? base + trun.readInt32BE(8) : end;
            end = start + lengthOfRun(trun, defaultSize);
            yield { track, start, end };
        }
    }
}

/** Where the samples of all tracks lie, in the order of the file. */
export function sampleRuns(file: VideoFile): Run[] {
    const defaults = boxesAt(file, file.whole, 'moov/mvex/trex').map((trex) => contentOf(file, trex));
    const defaultSizes = new Map(defaults.map((trex) => [trex.readUInt32BE(4), trex.readUInt32BE(16)]));
    const runs = [
        ...boxesAt(file, file.whole, 'moov/trak').flatMap((trak) => chunksOf(file, trak)),
        ...boxesAt(file, file.whole, 'moof').flatMap((moof) => [...runsOfFragment(file, moof, defaultSizes)]),
    ];

    // One of untold length reaches to whatever comes next.
    const starts = new Set([...runs, ...boxesIn(file, file.whole)].map(({ start }) => start));
    const edges = [...starts].sort((one, other) => one - other);
    const nextEdge = new Map(edges.map((edge, place) => [edge, edges[place + 1]]));
    return runs
        .map((run) => (run.end === Infinity ? { ...run, end: nextEdge.get(run.start) ?? file.whole.end } : run))
        .filter(({ start, end }) => start < end)
        .sort((one, other) => one.start - other.start);
}
