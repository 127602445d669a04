import { diaryExportEndpoints } from '@carehome/contract/diaryExport';
import { entryReaderEndpoints } from '@carehome/contract/entryReaders';
import { listReaders } from '../repository/DiaryRepository';
import { DiaryExportService } from '../service/export/DiaryExportService';
import type { Wiring } from './Route';

const CONTENT_TYPES = { pdf: 'application/pdf', json: 'application/json; charset=utf-8' };

export function wireDiaryExport({ route, app, core }: Wiring): void {
    const exporter = new DiaryExportService(core.settings.mediaDir);

    route(diaryExportEndpoints.download, async ({ db, params, query, reply }) => {
        const file = await exporter.export(db, params.id, query);
        // No resident's name in the file's, which stays behind in a browser's list of downloads.
        reply.header('content-disposition', `attachment; filename="diary-${query.from}-${query.to}.${query.format}"`);
        reply.type(CONTENT_TYPES[query.format]);
        return file;
    });

    route(entryReaderEndpoints.list, ({ db, params }) => listReaders(db, params.id));
    route(entryReaderEndpoints.print, async ({ db, params, reply }) => {
        const file = await exporter.printReaders(db, params.id);
        reply.header('content-disposition', 'attachment; filename="entry-readers.pdf"');
        reply.type(CONTENT_TYPES.pdf);
        return file;
    });

    app.addHook('onClose', () => exporter.close());
}
