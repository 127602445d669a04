import { commentModerationEndpoints, reportEndpoints } from '@carehome/contract/reports';
import { removeComment, setCommentHidden } from '../repository/CommentRepository';
import { createReport, listOpenReports } from '../repository/ReportRepository';
import { removeQueuedFiles } from '../service/media/MediaSweeper';
import { resolveReport } from '../service/ModerationService';
import { done, type Wiring } from './Route';

export function wireReports({ route, core }: Wiring): void {
    route(reportEndpoints.create, ({ db, body }) => createReport(db, body));
    route(reportEndpoints.list, ({ db, query }) => listOpenReports(db, query));
    route(reportEndpoints.resolve, async ({ db, params, body }) => {
        const report = await resolveReport(db, params.id, body);
        if (report.outcome === 'deleted') await removeQueuedFiles(core);
        return report;
    });
    route(commentModerationEndpoints.setHidden, ({ db, params, body }) => setCommentHidden(db, params.id, body.hidden));
    route(commentModerationEndpoints.remove, ({ db, params }) => removeComment(db, params.id).then(done));
}
