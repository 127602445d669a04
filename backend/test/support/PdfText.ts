import { inflateSync } from 'node:zlib';

/** The runs of text that a PDFKit file draws, in drawing order, read back through its fonts' Unicode maps. */
export function pdfTextRuns(pdf) {
    const objects = new Map(
        Array.from(pdf.toString('latin1').matchAll(/^(\d+) 0 obj\n(.*?)\nendobj$/gms), ([, id, body]) => [id, body]),
    );
    const referred = (body, name) => objects.get(new RegExp(`/${name} (\\d+) 0 R`).exec(body)[1]);
    const streamOf = (body) => inflateSync(Buffer.from(/stream\n(.*)\nendstream/s.exec(body)[1], 'latin1')).toString();
    const hexStrings = (text) => Array.from(text.matchAll(/<([\da-f ]*)>/g), ([, hex]) => hex.replaceAll(' ', ''));

    const charactersOf = (font) =>
        (streamOf(referred(font, 'ToUnicode')).match(/\[.*?\]/gs) ?? [])
            .flatMap(hexStrings)
            .map((hex) => Buffer.from(hex, 'hex').swap16().toString('utf16le'));

    const fonts = new Map(
        [...objects.values()].filter((body) => body.includes('/ToUnicode')).map((font) => [font, charactersOf(font)]),
    );

    const pages = [...objects.values()].filter((body) => body.includes('/Type /Page\n'));
    return pages.flatMap((page) =>
        Array.from(streamOf(referred(page, 'Contents')).matchAll(/^BT$.*?\/(F\d+) (.*?)^ET$/gms), ([, font, run]) => {
            const characters = fonts.get(referred(referred(page, 'Resources'), font));
            const glyphs = hexStrings(run).join('').match(/.{4}/g) ?? [];
            return glyphs.map((glyph) => characters[parseInt(glyph, 16)]).join('');
        }),
    );
}

export const pdfText = (pdf) => pdfTextRuns(pdf).join('\n');
