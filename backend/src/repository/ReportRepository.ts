import type { PageQuery } from '@carehome/contract/fields';
import type { NewReport, QueuedReport, Report, ReportOutcome } from '@carehome/contract/reports';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { createOnce, findOne, readOne, readPage } from './Queries';

const reportColumns = sql`
    id, target_type, target_id, reporter_id,
    (select display_name from members where id = reports.reporter_id) as reporter_name,
    reason, state, outcome, created_at`;

const reportedItem = sql`
    select
        (select display_name from members where id = author_id) as author_name,
        (select name from residents where id = resident_id) as resident_name,
        created_at, title, text, media_key, hidden, page_type, page_id
    from (
        select author_id, resident_id, created_at, null as title, text, photo_key as media_key, staff_only as hidden,
            'diary'::comment_target as page_type, id as page_id
        from diary_entries where reports.target_type = 'diary' and id = reports.target_id and withdrawn_at is null
        union all
        select author_id, (select resident_id from diary_entries where id = comments.target_id), created_at, null, text,
            null, hidden, target_type, target_id
        from comments where reports.target_type = 'comment' and id = reports.target_id
        union all
        select uploader_id, resident_id, created_at, null, caption, media_key, hidden, null, null
        from photos where reports.target_type = 'photo' and id = reports.target_id
        union all
        select sender_id, resident_id, created_at, null, null, media_key, hidden, null, null
        from video_messages where reports.target_type = 'video' and id = reports.target_id
        union all
        select author_id, null, created_at, title, excerpt, null, hidden, 'post', id
        from posts where reports.target_type = 'post' and id = reports.target_id
    ) found`;

export const createReport = (db: Queryable, { client_id: clientId, reason, ...place }: NewReport) =>
    createOnce<Report>(db, {
        table: 'reports',
        owner: 'reporter_id',
        clientId,
        place,
        values: { reason },
        returning: reportColumns,
    });

export const listOpenReports = (db: Queryable, page: PageQuery) =>
    readPage<QueuedReport>(db, page, {
        select: sql`
            select ${reportColumns}, (select row_to_json(item) from (${reportedItem}) item) as item
            from reports where state = 'open'`,
        order: ['created_at', 'id'],
        direction: 'asc',
    });

export const readReport = (db: Queryable, id: string) =>
    readOne<Report>(db, sql`select ${reportColumns} from reports where id = ${id}`);

/** Resolves every open report on the same item. Answers with nothing if another admin resolved this one first. */
export async function closeReports(db: Queryable, report: Report, outcome: ReportOutcome): Promise<Report | undefined> {
    const closed = await db.query<{ id: string }>(sql`
        update reports set outcome = ${outcome} where target_id = ${report.target_id} and state = 'open' returning id`);
    return closed.some(({ id }) => id === report.id) ? readReport(db, report.id) : undefined;
}

export const isItemGone = async (db: Queryable, reportId: string) =>
    !(await findOne(db, sql`select id from reports where id = ${reportId} and exists (${reportedItem})`));
