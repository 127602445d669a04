import type { Entry } from '@carehome/contract/diary';
import type { DiaryExport } from '@carehome/contract/diaryExport';
import { lengthOf, type EntryReaders, type Span } from '@carehome/contract/entryReaders';
import { PdfSheets } from './PdfSheets';
import { bothNames, joined, styles, timeFormats } from './PdfWording';

export type ReadersPage = EntryReaders &
    Pick<DiaryExport, 'facility' | 'resident' | 'exported_at' | 'exported_by'> & { entry: Entry };

/** Leaves out what the entry says, since this page may be shown to whoever complained. */
export function printReaders(page: ReadersPage): Promise<Buffer> {
    const { facility, resident, entry, shared, items, exported_at, exported_by } = page;
    const { moment } = timeFormats(facility.time_zone);
    const title = 'Who could read a diary entry';
    const sheets = new PdfSheets(title);

    function during(span: Span): string {
        if (!span.until) return `From ${moment(span.from)}, and still now`;
        const length = lengthOf(span.from, span.until).map(
            ({ unit, count }) => `${count} ${unit}${count === 1 ? '' : 's'}`,
        );
        return `From ${moment(span.from)} until ${moment(span.until)} (${length.join(' ')})`;
    }

    function heading(text: string) {
        sheets.write(text, styles.day);
        sheets.rule();
    }

    sheets.write(title, styles.title);
    sheets.write(
        joined(facility.name, `Diary of ${resident.name}`, resident.room && `Room ${resident.room}`),
        styles.text,
    );
    const author = entry.author_name && `by ${bothNames(entry.author_name, entry.author_name_now)}`;
    const withdrawal =
        entry.withdrawn_at && `${entry.refiled_to ? 'moved' : 'withdrawn'} ${moment(entry.withdrawn_at)}`;
    sheets.write(joined(`Entry received ${moment(entry.created_at)}`, author, withdrawal), styles.text);
    sheets.write(`Printed by ${exported_by.name} on ${moment(exported_at)}. Entry ${entry.id}.`, {
        ...styles.note,
        spaceAbove: 4,
    });

    heading('Shared with family');
    sheets.write(shared.map(during).join('\n') || 'Never. It was staff-only throughout.', {
        ...styles.text,
        spaceAbove: 6,
    });

    heading('Who may have received or opened it');
    if (items.length === 0) sheets.write('Nobody but staff.', { ...styles.text, spaceAbove: 6 });
    for (const reader of items) {
        sheets.write(joined(bothNames(reader.name, reader.name_now), reader.role), styles.entry);
        sheets.write(during(reader), styles.text);
        const signs = [
            reader.opened_diary && 'Has opened this diary since the entry arrived.',
            reader.commented && 'Commented on the entry.',
            ...reader.exported_at.map((time) => `An export of ${moment(time)} may hold it.`),
        ];
        for (const sign of signs) if (sign) sheets.write(sign, styles.asideText);
    }
    sheets.write(
        'Reading leaves no trace, so everyone listed may have seen the entry, and a device that has been offline since may ' +
            'still hold it. All staff can read it.',
        { ...styles.note, spaceAbove: 18 },
    );
    return sheets.finish((number, pages) => joined(`Page ${number} of ${pages}`, title, resident.name));
}
