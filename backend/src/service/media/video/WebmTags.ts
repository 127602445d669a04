import type { Blank, Part, VideoFile } from './VideoFile';
import { BLOCKS, elementsIn, ID, numberIn, PARENTS, variableInteger, type Element } from './WebmElements';

const TAGS = [ID.tags, ID.attachments, ID.chapters, ID.title, ID.fileName, ID.trackName];
const PICTURE_AND_SOUND = [1, 2];

/** Its length takes one byte where that is enough, and otherwise eight. */
function voided({ start, end }: Element): Blank {
    const length = end - start;
    if (length <= 128) return { start, end, head: Buffer.of(ID.void, 0x80 | (length - 2)) };
    const head = Buffer.of(ID.void, 1, 0, 0, 0, 0, 0, 0, 0);
    head.writeUInt32BE(length - head.length, 5);
    return { start, end, head };
}

/** A WebM's tags, titles and attachments, its tracks that are neither picture nor sound, and what points at those. */
export function tagsOfWebm(file: VideoFile): Blank[] {
    // Tracks are declared before anything refers to them.
    const dropped = new Set<number | null>();
    const childrenOf = (parent: Element, id: number) =>
        [...elementsIn(file, parent)].filter((child) => child.id === id);
    const numberOf = (parent: Element, id: number) => childrenOf(parent, id).map(numberIn)[0] ?? NaN;

    function mustGo(element: Element): boolean {
        if (BLOCKS.includes(element.id)) return dropped.has(variableInteger(element.opening).value);
        switch (element.id) {
            case ID.track:
                return !PICTURE_AND_SOUND.includes(numberOf(element, ID.trackType));
            case ID.seek:
                return TAGS.includes(numberOf(element, ID.seekId));
            case ID.blockGroup:
                return childrenOf(element, ID.block).some(mustGo);
            case ID.cuePoint:
                return childrenOf(element, ID.cuePosition).every(mustGo);
            case ID.cuePosition:
                return dropped.has(numberOf(element, ID.cueTrack));
            default:
                return TAGS.includes(element.id);
        }
    }

    function tagsOf(element: Element): Blank[] {
        // An editor leaves the old tags in one of these.
        if (element.id === ID.void) return [{ start: element.body, end: element.end }];
        if (!mustGo(element)) return PARENTS.includes(element.id) ? tagsIn(element) : [];
        if (element.id === ID.track) dropped.add(numberOf(element, ID.trackNumber));
        return [voided(element)];
    }

    function tagsIn(parent: Part): Blank[] {
        const children = [...elementsIn(file, parent)];
        const tags = children.flatMap(tagsOf);
        const outdated = tags.length > 0 ? children.filter(({ id }) => id === ID.checksum) : [];
        return [...tags, ...outdated.map(voided)];
    }

    return tagsIn(file.whole);
}
