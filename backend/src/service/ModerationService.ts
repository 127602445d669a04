import type { Report, ReportDecision, ReportTarget } from '@carehome/contract/reports';
import type { Db, Queryable } from '../config/database/Database';
import { isOnEntry, removeComment, setCommentHidden } from '../repository/CommentRepository';
import { changeEntry, readEntry, withdrawEntry } from '../repository/DiaryRepository';
import { messages, photos } from '../repository/GalleryRepository';
import { changePost, deletePost } from '../repository/PostRepository';
import { closeReports, isItemGone, readReport } from '../repository/ReportRepository';
import { Refusal } from '../security/Refusal';

type Measure = (db: Queryable, id: string, reason: string) => Promise<unknown>;

async function makeStaffOnly(db: Queryable, id: string, reason: string) {
    const { version } = await readEntry(db, id);
    return changeEntry(db, id, { version, staff_only: true, reason });
}

const MEASURES: Record<ReportTarget, Record<'hidden' | 'deleted', Measure>> = {
    diary: { hidden: makeStaffOnly, deleted: withdrawEntry },
    comment: { hidden: (db, id) => setCommentHidden(db, id, true), deleted: removeComment },
    photo: { hidden: (db, id) => photos.setHidden(db, id, true), deleted: photos.remove },
    video: { hidden: (db, id) => messages.setHidden(db, id, true), deleted: messages.remove },
    post: { hidden: (db, id) => changePost(db, id, { hidden: true }), deleted: deletePost },
};

/** The item and its reports change together or not at all. */
export const resolveReport = (db: Db, id: string, { outcome: wanted, reason }: ReportDecision): Promise<Report> =>
    db.transaction(async (transaction) => {
        const report = await readReport(transaction, id);
        const onlyHidden =
            wanted === 'deleted' &&
            report.target_type === 'comment' &&
            (await isOnEntry(transaction, report.target_id));
        const outcome = onlyHidden ? 'hidden' : wanted;
        if (report.outcome === outcome) return report;

        const resolved = report.state === 'open' && (await closeReports(transaction, report, outcome));
        if (!resolved) throw new Refusal('report_resolved');
        if (outcome === 'dismissed' || (await isItemGone(transaction, id))) return resolved;

        if (report.target_type === 'diary' && !reason) throw new Refusal('reason_required');
        await MEASURES[report.target_type][outcome](transaction, report.target_id, reason ?? '');
        return resolved;
    });
