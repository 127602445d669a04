import type { DiaryExport } from '@carehome/contract/diaryExport';
import { existsSync, readFileSync } from 'node:fs';
import { MediaStore } from '../media/MediaStore';
import { DiaryPdf } from './DiaryPdf';

export interface DiaryPdfTask {
    /** The JSON export as text, which reaches this thread much faster than its objects would. */
    json: string;
    mediaRoot: string;
}

export default function printDiary({ json, mediaRoot }: DiaryPdfTask): Promise<Uint8Array> {
    const store = new MediaStore(mediaRoot);
    return new DiaryPdf(JSON.parse(json) as DiaryExport, (key) => {
        const path = store.pathOf(key, 'thumbnail');
        return existsSync(path) ? readFileSync(path) : null;
    }).print();
}
