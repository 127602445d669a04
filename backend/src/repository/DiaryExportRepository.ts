import { entryVersion } from '@carehome/contract/diary';
import { exportedEntry, type DiaryExport, type ExportedEntry, type ExportQuery } from '@carehome/contract/diaryExport';
import type { PageQuery } from '@carehome/contract/fields';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Db, Queryable } from '../config/database/Database';
import { commentColumns } from './CommentRepository';
import { DIARY, endOfDay, entryColumns } from './DiaryRepository';
import { isVisible, readOne, readPage } from './Queries';

type ExportHeading = Pick<DiaryExport, 'facility' | 'resident' | 'exported_at' | 'exported_by'>;

const exportedColumns = raw(exportedEntry.omit({ versions: true, comments: true }).keyof().options.join());
const versionColumns = raw(entryVersion.keyof().options.join());

const within = (column: string) => sql`${raw(column)} >= start and ${raw(column)} < "end"`;

/** What an export of some days holds. */
interface ExportScope {
    period: { start: string; end: string };
    count: number;
    /** Entries from before the period that arrived, changed or got a comment within it. */
    earlier: string[];
}

export type ExportPart = ExportScope['period'] | ExportScope['earlier'];

export const readExportHeading = (db: Queryable, residentId: string) =>
    readOne<ExportHeading>(
        db,
        sql`
            select
                (select json_build_object('id', id, 'name', name, 'time_zone', time_zone) from facilities) as facility,
                json_build_object('id', id, 'name', name, 'room', room) as resident,
                now()::timestamptz(3) as exported_at,
                (
                    select json_build_object('id', id, 'name', display_name, 'role', role)
                    from members where id = app.member_id()
                ) as exported_by
            from residents where id = ${residentId}`,
    );

/** Family read no versions, and know of a change only what the entry itself tells. */
export const readExportScope = (db: Queryable, residentId: string, { from, to }: ExportQuery) =>
    readOne<ExportScope>(
        db,
        sql`
            with period as materialized (
                select ${from}::text::timestamp at time zone time_zone as start, ${endOfDay(to)} as "end" from facilities
            )
            select row_to_json(period) as period,
                (select count(*) from ${DIARY} where resident_id = ${residentId} and ${within('occurred_at')}) as count,
                array(
                    select id from ${DIARY} where resident_id = ${residentId} and occurred_at < start and (
                        ${join(['created_at', 'edited_at', 'withdrawn_at'].map(within), ' or ')}
                        or version > 1 and exists (select from diary_versions where entry_id = diary_entries.id and ${within('ended_at')} offset 0)
                        or id in (select target_id from comments, period where facility_id = (select app.facility_id()) and not hidden and ${within('created_at')}))
                ) as earlier
            from period`,
    );

/** Each statement on the answer is checked as the admin's, and then reads under this member's policies. */
export const readingAs = (admin: Db, memberId: string, residentId: string): Queryable => ({
    query: <Row>(statement: Sql) =>
        admin.transaction(async (transaction) => {
            await transaction.query(sql`select app.read_as(${memberId}, ${residentId})`);
            return transaction.query<Row>(statement);
        }),
});

/**
 * Nothing here looks at the asker's role: the policies empty the versions, and hide entries and comments. A comment that
 * moderation hid is left out even for an admin, whose printout may be handed on.
 */
export const listExportedEntries = (db: Queryable, residentId: string, part: ExportPart, page: PageQuery) =>
    readPage<ExportedEntry>(db, page, {
        select: sql`
            select ${exportedColumns},
                (
                    select coalesce(json_agg(kept order by step), '[]')
                    from (select ${versionColumns} from app.diary_history where entry_id = entry.id) kept
                ) as versions,
                (
                    select coalesce(json_agg(made order by created_at, id), '[]')
                    from (select ${commentColumns} from comments where target_id = entry.id and not hidden) made
                ) as comments
            from (
                select ${entryColumns} from ${DIARY} where resident_id = ${residentId} and ${Array.isArray(part) ? sql`id = any (${part}::uuid[])` : sql`occurred_at >= ${part.start} and occurred_at < ${part.end}`}
            ) entry`,
        order: ['occurred_at', 'id'],
        direction: 'asc',
        parent: isVisible('residents', residentId),
    });

export async function logExport(
    db: Queryable,
    residentId: string,
    { as_member, ...query }: ExportQuery,
    beganAt: string,
): Promise<void> {
    const details = JSON.stringify({ ...query, began_at: beganAt });
    await db.query(sql`select app.log_export(${residentId}, ${details}::text::jsonb, ${as_member ?? null})`);
}
