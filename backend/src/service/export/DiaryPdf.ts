import type { EntryVersion } from '@carehome/contract/diary';
import type { DiaryExport, ExportedEntry } from '@carehome/contract/diaryExport';
import { arrivedLate } from '@carehome/contract/diaryRules';
import type { Category, ContentField } from '@carehome/contract/entryContent';
import { isStaff } from '@carehome/contract/roles';
import { PdfSheets, type TextStyle } from './PdfSheets';

/** Gives a photo's thumbnail as a JPEG, or null if its file is gone. */
type ThumbnailReader = (mediaKey: string) => Buffer | null;

const SOFT = '#414b5a';
const INDENT = 18;

const styles = {
    title: { size: 18, bold: true },
    note: { size: 9, colour: SOFT },
    day: { size: 12, bold: true, spaceAbove: 16, roomNeeded: 80 },
    entry: { size: 10, bold: true, spaceAbove: 9, roomNeeded: 44 },
    text: { size: 10.5 },
    aside: { size: 9, colour: SOFT, indent: INDENT, spaceAbove: 4, roomNeeded: 28 },
    asideText: { size: 9.5, indent: INDENT },
} satisfies Record<string, TextStyle>;

const CATEGORIES: Record<Category, string> = {
    mood: 'Mood',
    meal: 'Meal',
    activity: 'Activity',
    health_note: 'Health note',
    other: 'Other',
};

type Content = Pick<ExportedEntry, ContentField>;

/** How the line above an entry or a version names each field. The text and the photo are printed below that line. */
const labelsOf = ({ category, staff_only }: Content) =>
    ({
        category: category && CATEGORIES[category],
        staff_only: staff_only && 'Staff only',
        text: null,
        photo_key: null,
    }) satisfies Record<ContentField, string | false | null>;

const CHANGES: Record<EntryVersion['change'], string> = {
    written: 'written',
    edited: 'edited',
    withdrawn: 'withdrawn',
    refiled: 'moved from or to another resident',
};

const joined = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

function formatter(timeZone: string, options: Intl.DateTimeFormatOptions): (instant: string) => string {
    const format = new Intl.DateTimeFormat('en-GB', { timeZone, ...options });
    return (instant) => format.format(new Date(instant));
}

const formatDay = formatter('UTC', { dateStyle: 'long' });

/** The printed diary. Every time names its zone, so that the hour that repeats each autumn can be told apart. */
export class DiaryPdf {
    private readonly sheets: PdfSheets;
    private readonly dayOf;
    private readonly clockOf;
    private readonly momentOf;

    constructor(
        private readonly diary: DiaryExport,
        private readonly readThumbnail: ThumbnailReader,
    ) {
        const zone = diary.facility.time_zone;
        const clock = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' } as const;
        this.dayOf = formatter(zone, { dateStyle: 'full' });
        this.clockOf = formatter(zone, clock);
        this.momentOf = formatter(zone, { day: 'numeric', month: 'short', year: 'numeric', ...clock });
        this.sheets = new PdfSheets(`Care diary: ${diary.resident.name}`);
    }

    print(): Promise<Buffer> {
        const { diary, sheets } = this;
        const period = `${formatDay(diary.from)} to ${formatDay(diary.to)}`;
        this.writeHeading(period);

        let currentDay = '';
        for (const entry of diary.entries) {
            const day = this.dayOf(entry.occurred_at);
            if (day !== currentDay) {
                sheets.write(day, styles.day);
                sheets.rule();
                currentDay = day;
            }
            this.writeEntry(entry);
        }

        const count = `${diary.entries.length} ${diary.entries.length === 1 ? 'entry' : 'entries'}`;
        sheets.write(`End of the export: ${count} in these days.`, { ...styles.note, spaceAbove: 18 });
        if (sheets.lackedCharacters) {
            sheets.write(
                'A character that this document’s font cannot print is shown by its Unicode number, in the form ' +
                    '[U+…]. The JSON export holds the character itself.',
                styles.note,
            );
        }
        return sheets.finish((page, pages) => joined(`Page ${page} of ${pages}`, diary.resident.name, period));
    }

    private writeHeading(period: string): void {
        const { facility, resident, exported_at, exported_by } = this.diary;
        const scope = isStaff(exported_by.role)
            ? 'Staff copy, with staff-only entries, earlier versions and withdrawn text.'
            : 'This copy holds the entries that are shared with its reader.';
        this.sheets.write(`Care diary: ${resident.name}`, styles.title);
        this.sheets.write(joined(facility.name, resident.room && `Room ${resident.room}`, period), styles.text);
        this.sheets.write(
            `Exported by ${exported_by.name} on ${this.momentOf(exported_at)}. ` +
                `Times are in ${facility.time_zone}.\n${scope}`,
            { ...styles.note, spaceAbove: 4 },
        );
    }

    private writeEntry(entry: ExportedEntry): void {
        const { sheets } = this;
        const { category, ...labels } = labelsOf(entry);
        sheets.write(
            joined(
                this.clockOf(entry.occurred_at),
                category,
                entry.author_name,
                ...Object.values(labels),
                entry.withdrawn_at && 'WITHDRAWN',
            ),
            styles.entry,
        );
        const remarks = joined(
            entry.time_uncertain && 'Time uncertain: this is when the entry was received',
            arrivedLate(entry) && `Received ${this.momentOf(entry.created_at)}`,
            entry.edited_at && `Edited ${this.momentOf(entry.edited_at)}`,
            entry.withdrawn_at && `This entry was withdrawn on ${this.momentOf(entry.withdrawn_at)}`,
            entry.photo_pending && 'Its photo has not arrived',
        );
        if (remarks) sheets.write(remarks, styles.note);
        if (entry.text !== null) sheets.write(entry.text, styles.text);
        if (entry.photo_key) this.writePhoto(entry.photo_key, 0);

        if (entry.versions.some((version) => version.change !== 'written')) this.writeVersions(entry);
        for (const comment of entry.comments) {
            const author = comment.author_name ?? 'a former contact';
            sheets.write(`Comment by ${author}, ${this.momentOf(comment.created_at)}`, styles.aside);
            sheets.write(comment.text ?? 'This comment was deleted.', styles.asideText);
        }
    }

    private writeVersions({ versions, photo_key }: ExportedEntry): void {
        const printedPhotos = new Set([photo_key]);
        versions.forEach((version, index) => {
            this.sheets.write(
                joined(
                    `Version ${version.version}, ${CHANGES[version.change]} by ${version.changed_by_name}`,
                    this.momentOf(version.changed_at),
                    ...Object.values(labelsOf(version)),
                    version.photo_key && 'With photo',
                ),
                styles.aside,
            );
            if (version.reason) this.sheets.write(`Reason: ${version.reason}`, { ...styles.aside, spaceAbove: 0 });
            if (version.text !== versions[index - 1]?.text) this.sheets.write(version.text, styles.asideText);
            if (version.photo_key && !printedPhotos.has(version.photo_key)) this.writePhoto(version.photo_key, INDENT);
            printedPhotos.add(version.photo_key);
        });
    }

    private writePhoto(mediaKey: string, indent: number): void {
        const jpeg = this.readThumbnail(mediaKey);
        if (jpeg) this.sheets.picture(jpeg, indent);
        else this.sheets.write('The photo’s file is missing from the server.', { ...styles.note, indent });
    }
}
