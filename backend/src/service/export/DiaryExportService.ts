import {
    MAX_EXPORTED_ENTRIES,
    type DiaryExport,
    type ExportedEntry,
    type ExportQuery,
} from '@carehome/contract/diaryExport';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Db, Queryable } from '../../config/database/Database';
import {
    listExportedEntries,
    logExport,
    readExportHeading,
    readExportScope,
    readingAs,
    type ExportPart,
} from '../../repository/DiaryExportRepository';
import { listReaders, readEntry } from '../../repository/DiaryRepository';
import { Refusal } from '../../security/Refusal';
import { workerQueue } from '../WorkerQueue';
import type { DiaryPdfTask } from './DiaryPdfWorker';

/** The embedded database blocks the event loop while it answers, so entries are read a few at a time. */
const ENTRIES_PER_QUERY = 200;

async function readEntries(db: Queryable, residentId: string, part: ExportPart) {
    // An entry whose time is corrected meanwhile may come on two pages.
    const entries = new Map<string, ExportedEntry>();
    let cursor: string | undefined;
    do {
        const page = (await listExportedEntries(db, residentId, part, { cursor, limit: ENTRIES_PER_QUERY })).parse();
        for (const entry of page.items) {
            entries.delete(entry.id);
            entries.set(entry.id, entry);
        }
        cursor = page.next_cursor ?? undefined;
        await yieldToOthers();
    } while (cursor);
    return [...entries.values()];
}

async function collect(db: Db, residentId: string, query: ExportQuery): Promise<DiaryExport> {
    const heading = await readExportHeading(db, residentId);
    const reader = query.as_member ? readingAs(db, query.as_member, residentId) : db;
    const { period, count, earlier } = await readExportScope(reader, residentId, query);
    if (count + earlier.length > MAX_EXPORTED_ENTRIES) throw new Refusal('export_too_large');
    return {
        format_version: 1,
        ...heading,
        exported_for: query.as_member ? (await readExportHeading(reader, residentId)).exported_by : null,
        from: query.from,
        to: query.to,
        entries: await readEntries(reader, residentId, period),
        earlier_entries: earlier.length > 0 ? await readEntries(reader, residentId, earlier) : [],
    };
}

export class DiaryExportService {
    private readonly printer = workerQueue<DiaryPdfTask, Uint8Array>('DiaryPdfWorker');

    constructor(private readonly mediaRoot: string) {}

    /** The file's content. It is handed out only after the export is in the log. */
    async export(db: Db, residentId: string, query: ExportQuery): Promise<string | Uint8Array> {
        const diary = await collect(db, residentId, query);
        const json = JSON.stringify(diary);
        const file = query.format === 'json' ? json : await this.printer.run({ json, mediaRoot: this.mediaRoot });
        await logExport(db, residentId, query, diary.exported_at);
        return file;
    }

    async printReaders(db: Db, entryId: string): Promise<Uint8Array> {
        const readers = await listReaders(db, entryId);
        const entry = await readEntry(db, entryId);
        return this.printer.run({
            readers: { ...readers, entry, ...(await readExportHeading(db, entry.resident_id)) },
        });
    }

    close(): Promise<void> {
        return this.printer.destroy();
    }
}
