import {
    MAX_EXPORTED_ENTRIES,
    type DiaryExport,
    type ExportedEntry,
    type ExportQuery,
} from '@carehome/contract/diaryExport';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Queryable } from '../../config/database/Database';
import { listExportedEntries, logExport, readExportHeading } from '../../repository/DiaryExportRepository';
import { Refusal } from '../../security/Refusal';
import { workerQueue } from '../WorkerQueue';
import type { DiaryPdfTask } from './DiaryPdfWorker';

/** The embedded database blocks the event loop while it answers, so entries are read a few at a time. */
const ENTRIES_PER_QUERY = 200;

async function collect(db: Queryable, residentId: string, query: ExportQuery): Promise<DiaryExport> {
    const { entry_count, ...heading } = await readExportHeading(db, residentId, query);
    if (entry_count > MAX_EXPORTED_ENTRIES) throw new Refusal('export_too_large');

    const entries: ExportedEntry[] = [];
    let cursor: string | undefined;
    do {
        const page = (await listExportedEntries(db, residentId, query, { cursor, limit: ENTRIES_PER_QUERY })).parse();
        entries.push(...page.items);
        cursor = page.next_cursor ?? undefined;
        await yieldToOthers();
    } while (cursor);
    return { format_version: 1, ...heading, from: query.from, to: query.to, entries };
}

export class DiaryExportService {
    private readonly printer = workerQueue<DiaryPdfTask, Uint8Array>('DiaryPdfWorker');

    constructor(private readonly mediaRoot: string) {}

    /** The file's content. It is handed out only after the export is in the log. */
    async export(db: Queryable, residentId: string, query: ExportQuery): Promise<string | Uint8Array> {
        const json = JSON.stringify(await collect(db, residentId, query));
        const file = query.format === 'json' ? json : await this.printer.run({ json, mediaRoot: this.mediaRoot });
        await logExport(db, residentId, query);
        return file;
    }

    close(): Promise<void> {
        return this.printer.destroy();
    }
}
