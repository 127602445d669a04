import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { inDrawingOrder } from './PdfBidi';

export interface TextStyle {
    size: number;
    bold?: boolean;
    colour?: string;
    indent?: number;
    spaceAbove?: number;
    /** Starts a new page unless this much room is left, so that a heading stays with what follows it. */
    roomNeeded?: number;
}

const MARGIN = 56;
const LINE_HEIGHT = 1.4;
const PICTURE_BOX: [number, number] = [200, 130];
const FOOTER_STYLE: TextStyle = { size: 8, colour: '#414b5a' };

function loadFont(file: string) {
    const path = createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${file}.ttf`);
    return { path, glyphs: create(readFileSync(path)) as Font };
}

const fonts = { regular: loadFont('DejaVuSans'), bold: loadFont('DejaVuSans-Bold') };
const fontOf = (style: TextStyle) => (style.bold ? fonts.bold : fonts.regular);

const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// These only choose between the plain and the coloured drawing of the character before them.
const PRESENTATION_SELECTORS = /[\ufe0e\ufe0f]/g;
// The font has empty glyphs for these, so they would vanish without trace. The joiners shape Persian words.
const INVISIBLE = /(?![\u200c\u200d])[\p{Cc}\p{Cf}\p{Co}]/u;

const codePointLabel = (codePoint: number) => `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;

/** A4 pages that are filled from top to bottom with wrapped text and pictures. */
export class PdfSheets {
    /** Whether some character had to be printed as its code point. */
    lackedCharacters = false;

    private readonly document: PDFKit.PDFDocument;
    private y = MARGIN;

    constructor(title: string) {
        this.document = new PDFDocument({
            size: 'A4',
            margin: MARGIN,
            bufferPages: true,
            font: fonts.regular.path,
            lang: 'en',
            info: { Title: title },
        });
    }

    write(text: string, style: TextStyle): void {
        const height = style.size * LINE_HEIGHT;
        this.y += style.spaceAbove ?? 0;
        this.makeRoom(style.roomNeeded ?? 0);
        for (const paragraph of text.split(LINE_BREAKS)) {
            for (const pieces of this.layOut(paragraph, style)) {
                this.makeRoom(height);
                this.draw(pieces, style, this.y);
                this.y += height;
            }
        }
    }

    picture(jpeg: Buffer, indent: number): void {
        const [, height] = PICTURE_BOX;
        this.y += 4;
        this.makeRoom(height);
        this.document.image(jpeg, MARGIN + indent, this.y, { fit: PICTURE_BOX });
        this.y += height + 4;
    }

    rule(): void {
        const { document } = this;
        this.y += 2;
        document.moveTo(MARGIN, this.y).lineTo(document.page.width - MARGIN, this.y);
        document.lineWidth(0.5).stroke('#6b7280');
    }

    finish(footerOf: (page: number, pages: number) => string): Promise<Buffer> {
        const { document } = this;
        const pages = document.bufferedPageRange().count;
        for (let index = 0; index < pages; index++) {
            document.switchToPage(index);
            this.layOut(footerOf(index + 1, pages), FOOTER_STYLE).forEach((pieces, line) => {
                const y = document.page.height - MARGIN + (line + 1) * FOOTER_STYLE.size * LINE_HEIGHT;
                this.draw(pieces, FOOTER_STYLE, y);
            });
        }
        document.end();
        return buffer(document);
    }

    private makeRoom(height: number): void {
        if (this.y + height <= this.document.page.height - MARGIN) return;
        this.document.addPage();
        this.y = MARGIN;
    }

    private layOut(paragraph: string, style: TextStyle): string[][] {
        this.document.font(fontOf(style).path).fontSize(style.size);
        const width = this.document.page.width - 2 * MARGIN - (style.indent ?? 0);
        return inDrawingOrder(this.wrap(this.printable(paragraph, fontOf(style).glyphs), width));
    }

    private printable(text: string, font: Font): string {
        return text
            .normalize('NFC')
            .replace(PRESENTATION_SELECTORS, '')
            .replaceAll('\t', '    ')
            .replace(/[^ -~]/gu, (character) => {
                const codePoint = character.codePointAt(0) ?? 0;
                if (font.hasGlyphForCodePoint(codePoint) && !INVISIBLE.test(character)) return character;
                this.lackedCharacters = true;
                return codePointLabel(codePoint);
            });
    }

    /** Breaks after spaces and code point labels, and inside a word only when it is wider than a whole line. */
    private wrap(text: string, width: number): string[] {
        const measure = (piece: string) => this.document.widthOfString(piece);
        const pieces = text
            .split(/(?<= )|(?<=\])(?=\[)/)
            .flatMap((word) => (measure(word) > width ? (word.match(/\P{M}\p{M}{0,8}|\p{M}/gu) ?? []) : word));

        const lines = [''];
        let used = 0;
        for (const piece of pieces) {
            const needed = measure(piece);
            if (used + needed > width) {
                lines.push('');
                used = 0;
            }
            lines[lines.length - 1] += piece;
            used += needed;
        }
        return lines;
    }

    private draw(pieces: string[], style: TextStyle, y: number): void {
        const { document } = this;
        document.fillColor(style.colour ?? '#111827');
        document.x = MARGIN + (style.indent ?? 0);
        for (const piece of pieces) document.text(piece, document.x, y, { lineBreak: false });
    }
}
