import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DiaryPdf } from '../../src/service/export/DiaryPdf';
import { PdfSheets } from '../../src/service/export/PdfSheets';
import { pdfText, pdfTextRuns } from '../support/PdfText';

async function runsOf(text) {
    const sheets = new PdfSheets('Test');
    sheets.write(text, { size: 10 });
    return pdfTextRuns(await sheets.finish(() => ''));
}

test('a character that the font lacks is printed as its code point, and the document says so', async () => {
    const at = '2027-01-06T09:00:00Z';
    const entry = { text: 'Said 你好', category: 'mood', photo_key: 'lost', occurred_at: at, created_at: at };
    const diary = {
        facility: { name: 'Test House', time_zone: 'Europe/London' },
        resident: { name: '明' },
        from: '2027-01-06',
        to: '2027-01-06',
        exported_at: at,
        exported_by: { name: 'Ada', role: 'admin' },
        entries: [{ ...entry, versions: [], comments: [] }],
        earlier_entries: [],
    };
    const printed = pdfText(await new DiaryPdf(diary, () => Buffer.alloc(0)).print());
    expect(printed).toContain('Care diary: [U+660E]');
    expect(printed).toContain('Said [U+4F60][U+597D]');
    expect(printed).toContain('shown by its Unicode number');
    expect(printed).toContain('The photo’s file is missing');
});

test('invisible characters are shown, so that they cannot hide or turn text', async () => {
    expect(await runsOf('5\u202e0 mg\u0007')).toEqual(['5[U+202E]0 mg[U+0007]']);
});

test('Hebrew words run from right to left, with their numbers and brackets the right way round', async () => {
    expect((await runsOf('Said אב גד (12) הו today')).join('')).toBe('Said וה (12) דג בא today');
});

test('no character is lost in wrapping or between pages', async () => {
    const letters = fc.constantFrom(...'aWé ñßЖяΩλ%_<>"()\\.-\n', '語', '🦉');
    const words = fc.array(
        fc.oneof(
            letters,
            letters.map((letter) => letter.repeat(150)),
        ),
        { minLength: 50, maxLength: 200 },
    );
    const visible = (text) => text.replace(/\s/g, '');
    await fc.assert(
        fc.asyncProperty(words, async (pieces) => {
            const text = pieces.join('');
            const runs = await runsOf(text);
            expect(visible(runs.join(''))).toBe(
                visible(text.replaceAll('語', '[U+8A9E]').replaceAll('🦉', '[U+1F989]')),
            );
            expect(Math.max(...runs.map((run) => run.length))).toBeLessThan(160);
        }),
        { seed: 7, numRuns: 10 },
    );
});
