import type { DiaryExport } from '@carehome/contract/diaryExport';
import { readFileSync } from 'node:fs';
import { MediaStore } from '../media/MediaStore';
import { DiaryPdf } from './DiaryPdf';
import { printReaders, type ReadersPage } from './ReadersPdf';

/** `json` is the JSON export as text, which reaches this thread much faster than its objects would. */
export type DiaryPdfTask = { json: string; mediaRoot: string } | { readers: ReadersPage };

export default function print(task: DiaryPdfTask): Promise<Uint8Array> {
    if ('readers' in task) return printReaders(task.readers);
    const store = new MediaStore(task.mediaRoot);
    return new DiaryPdf(JSON.parse(task.json) as DiaryExport, (key) =>
        readFileSync(store.pathOf(key, 'thumbnail')),
    ).print();
}
