import type { EntryVersion } from '@carehome/contract/diary';
import type { DiaryExport, ExportedEntry } from '@carehome/contract/diaryExport';
import { arrivedLate } from '@carehome/contract/diaryRules';
import type { Category, ContentField } from '@carehome/contract/entryContent';
import { isStaff } from '@carehome/contract/roles';
import { PdfSheets } from './PdfSheets';
import { bothNames, INDENT, joined, styles, timeFormats } from './PdfWording';

/** Gives a photo's thumbnail as a JPEG. */
type ThumbnailReader = (mediaKey: string) => Buffer;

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

function changeOf({ change, moved }: EntryVersion): string {
    if (!moved) return change;
    return `moved ${moved.direction} the diary of ${moved.resident_name}${moved.room ? ` (room ${moved.room})` : ''}`;
}

const counted = ({ length }: unknown[]) => `${length} ${length === 1 ? 'entry' : 'entries'}`;

const formatDay = timeFormats('UTC').date;

export class DiaryPdf {
    private readonly sheets: PdfSheets;
    private readonly time;

    constructor(
        private readonly diary: DiaryExport,
        private readonly readThumbnail: ThumbnailReader,
    ) {
        this.time = timeFormats(diary.facility.time_zone);
        this.sheets = new PdfSheets(`Care diary: ${diary.resident.name}`);
    }

    print(): Promise<Buffer> {
        const { diary, sheets } = this;
        const period = `${formatDay(diary.from)} to ${formatDay(diary.to)}`;
        this.writeHeading(period);
        this.writeDays(diary.entries);

        const earlier = diary.earlier_entries;
        if (earlier.length > 0) {
            sheets.write('Earlier entries that arrived, changed or got a comment in these days', styles.part);
            this.writeDays(earlier);
        }

        const besides = earlier.length > 0 ? `, and ${counted(earlier)} from before them` : '';
        sheets.write(`End of the export: ${counted(diary.entries)} in these days${besides}.`, {
            ...styles.note,
            spaceAbove: 18,
        });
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
        const { facility, resident, exported_at, exported_by, exported_for } = this.diary;
        const scope =
            isStaff(exported_by.role) && !exported_for
                ? 'Staff copy, with staff-only entries, earlier versions and withdrawn text.'
                : `This copy holds the entries that are shared with ${exported_for?.name ?? 'its reader'}.`;
        this.sheets.write(`Care diary: ${resident.name}`, styles.title);
        this.sheets.write(joined(facility.name, resident.room && `Room ${resident.room}`, period), styles.text);
        this.sheets.write(
            `Exported by ${exported_by.name} on ${this.time.moment(exported_at)}. ` +
                `Times are in ${facility.time_zone}.\n${scope}`,
            { ...styles.note, spaceAbove: 4 },
        );
    }

    private writeDays(entries: ExportedEntry[]): void {
        let currentDay = '';
        for (const entry of entries) {
            const day = this.time.day(entry.occurred_at);
            if (day !== currentDay) {
                this.sheets.write(day, styles.day);
                this.sheets.rule();
                currentDay = day;
            }
            this.writeEntry(entry);
        }
    }

    private writeEntry(entry: ExportedEntry): void {
        const { sheets } = this;
        const { category, ...labels } = labelsOf(entry);
        sheets.write(
            joined(
                this.time.clock(entry.occurred_at),
                category,
                entry.author_name && bothNames(entry.author_name, entry.author_name_now),
                ...Object.values(labels),
                entry.withdrawn_at && 'WITHDRAWN',
            ),
            styles.entry,
        );
        const remarks = joined(
            entry.time_uncertain && 'Time uncertain: this is when the entry was received',
            arrivedLate(entry) && `Received ${this.time.moment(entry.created_at)}`,
            entry.edited_at && `Edited ${this.time.moment(entry.edited_at)}`,
            entry.withdrawn_at && `This entry was withdrawn on ${this.time.moment(entry.withdrawn_at)}`,
            entry.photo_pending && 'Its photo has not arrived',
        );
        if (remarks) sheets.write(remarks, styles.note);
        if (entry.text !== null) sheets.write(entry.text, styles.text);
        if (entry.photo_key) this.writePhoto(entry.photo_key, 0);

        if (entry.versions.some((version) => version.change !== 'written')) this.writeVersions(entry);
        for (const comment of entry.comments) {
            const author = bothNames(comment.author_name ?? 'a former contact', comment.author_name_now);
            const byline = `Comment by ${author}, ${this.time.moment(comment.created_at)}`;
            sheets.write(joined(byline, comment.staff_only && 'Staff only'), styles.aside);
            sheets.write(comment.text ?? 'This comment was deleted.', styles.asideText);
        }
    }

    private writeVersions({ versions, photo_key, occurred_at }: ExportedEntry): void {
        const timeChanged = versions.some((version) => Date.parse(version.occurred_at) !== Date.parse(occurred_at));
        const printedPhotos = new Set([photo_key]);
        versions.forEach((version, index) => {
            this.sheets.write(
                joined(
                    `Version ${version.step}, ${changeOf(version)} by ${bothNames(version.changed_by_name, version.changed_by_name_now)}`,
                    this.time.moment(version.changed_at),
                    ...Object.values(labelsOf(version)),
                    version.photo_key && 'With photo',
                    timeChanged && `Happened ${this.time.moment(version.occurred_at)}`,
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
        try {
            this.sheets.picture(this.readThumbnail(mediaKey), indent);
        } catch {
            this.sheets.write('The photo’s file is missing from the server, or damaged.', { ...styles.note, indent });
        }
    }
}
