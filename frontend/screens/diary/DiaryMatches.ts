import { foldForSearch } from '@carehome/contract/text';

export interface TextPiece {
    text: string;
    marked: boolean;
}

/** Cuts `text` into pieces, marking those that the search found. Compares as the server does, without case or accents. */
export function markMatches(text: string, search: string): TextPiece[] {
    const characters = Array.from(text);
    const folded = characters.map((character) => (/\s/.test(character) ? ' ' : foldForSearch(character)));
    const sourceIndex = folded.flatMap((form, index) => Array<number>(form.length).fill(index));
    const haystack = folded.join('');

    const found = new Set<number | undefined>();
    for (const word of foldForSearch(search).split(' ').filter(Boolean)) {
        for (let at = haystack.indexOf(word); at >= 0; at = haystack.indexOf(word, at + word.length)) {
            for (const index of sourceIndex.slice(at, at + word.length)) found.add(index);
        }
    }

    const pieces: TextPiece[] = [];
    characters.forEach((character, index) => {
        const last = pieces.at(-1);
        // A combining accent folds to nothing and stays with its letter.
        if (last && (last.marked === found.has(index) || !folded[index])) last.text += character;
        else pieces.push({ text: character, marked: found.has(index) });
    });
    return pieces;
}
