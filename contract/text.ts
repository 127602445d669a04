/** Counts as PostgreSQL's `char_length` does. */
export const countCharacters = (text: string): number => Array.from(text.trim()).length;

// Letters whose stroke or ligature is no combining mark, so that decomposing leaves them as they are.
const PLAIN_LETTERS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
};

/** The form in which search compares text: no case, accents, curly quotes or runs of spaces. */
export const foldForSearch = (text: string): string =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
        .replace(/[ßæœøłđıς‘’“”]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim();
