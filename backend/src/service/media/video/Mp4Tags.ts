import { boxesAt, boxesIn, contentOf, handlerOf, trackIdOf, type Box } from './Mp4Boxes';
import { sampleRuns } from './Mp4Samples';
import type { Blank, Span, VideoFile } from './VideoFile';

/** What playing needs, by parent. Every maker hides its tags somewhere else, so all other boxes go. */
const NEEDED = new Map(
    Object.entries({
        file: ['ftyp', 'styp', 'moov', 'moof', 'mfra', 'sidx', 'ssix'],
        moov: ['mvhd', 'iods', 'trak', 'mvex'],
        trak: ['tkhd', 'tapt', 'tref', 'edts', 'mdia'],
        mdia: ['mdhd', 'hdlr', 'elng', 'minf'],
        minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
        mvex: ['mehd', 'trex'],
        moof: ['mfhd', 'traf'],
        traf: ['tfhd', 'tfdt', 'trun', 'sdtp', 'sbgp', 'sgpd', 'subs'],
        mfra: ['tfra', 'mfro'],
    }),
);
const PADDING = ['free', 'skip', 'wide'];
const PICTURE_AND_SOUND = ['vide', 'soun'];

function freed({ type, start, body, end, overruns }: Box): Blank {
    if (PADDING.includes(type) && !overruns) return { start: body, end };
    const head = Buffer.from('    free');
    head.writeUInt32BE(end - start);
    return { start, end, head };
}

/** What is left of a span without `taken`, which are in order. */
function* gapsIn({ start, end }: Span, taken: Span[]): Generator<Span> {
    for (const span of taken) {
        if (span.start > start) yield { start, end: span.start };
        start = Math.max(start, span.end);
    }
    if (start < end) yield { start, end };
}

/** All of an MP4 or a MOV that is neither picture, sound nor their index. */
export function tagsOfMp4(file: VideoFile): Blank[] {
    const dropped = new Set(
        boxesAt(file, file.whole, 'moov/trak')
            .filter((trak) => !PICTURE_AND_SOUND.includes(handlerOf(file, trak) ?? ''))
            .map((trak) => trackIdOf(file, trak) ?? NaN),
    );

    function refersToDropped(box: Box): boolean {
        if (box.type !== 'tref') return dropped.has(trackIdOf(file, box) ?? -1);
        return [...boxesIn(file, box)].some((reference) => {
            const ids = contentOf(file, reference);
            return ids.some((_, at) => at % 4 === 0 && dropped.has(ids.readUInt32BE(at)));
        });
    }

    function tagsOf(box: Box, parent: string): Blank[] {
        if (!NEEDED.get(parent)?.includes(box.type) || refersToDropped(box)) return [freed(box)];
        return NEEDED.has(box.type) ? [...boxesIn(file, box)].flatMap((child) => tagsOf(child, box.type)) : [];
    }

    // Between the samples lie those of the dropped tracks, a dashcam's positions, or an earlier copy of the tags.
    const samples = sampleRuns(file).filter(({ track }) => !dropped.has(track ?? NaN));
    return [...boxesIn(file, file.whole)].flatMap((box) => {
        const inside = samples.filter(({ start, end }) => start < box.end && end > box.start);
        const holdsSamples = box.type === 'mdat' || (inside.length > 0 && !NEEDED.has(box.type));
        return holdsSamples ? [...gapsIn({ start: box.body, end: box.end }, inside)] : tagsOf(box, 'file');
    });
}
