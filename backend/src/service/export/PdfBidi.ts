import createBidi from 'bidi-js';

const bidi = createBidi();

const RIGHT_TO_LEFT = /[\p{Script=Hebrew}\p{Script=Arabic}\p{Script=Nko}]/u;
const PIECES = /[\p{L}\p{M}]+|./gsu;

/**
 * Cuts the lines of one paragraph into pieces to be drawn from left to right. PDFKit turns each Hebrew or Arabic word
 * round by itself, but leaves the words in the order typed, which would print a sentence backwards.
 */
export function inDrawingOrder(lines: string[]): string[][] {
    const paragraph = lines.join('');
    if (!RIGHT_TO_LEFT.test(paragraph)) return lines.map((line) => [line]);

    const direction = bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level ? 'rtl' : 'ltr';
    return lines.map((untrimmed) => {
        const line = untrimmed.trimEnd();
        const embedding = bidi.getEmbeddingLevels(line, direction);
        const mirrored = bidi.getMirroredCharactersMap(line, embedding.levels);
        const pieceAt = new Map(
            Array.from(line.matchAll(PIECES), (match) => [match.index, mirrored.get(match.index) ?? match[0]]),
        );
        return bidi.getReorderedIndices(line, embedding).flatMap((index) => pieceAt.get(index) ?? []);
    });
}
