import { entryVersion } from '@carehome/contract/diary';
import { exportedEntry, type DiaryExport, type ExportedEntry, type ExportQuery } from '@carehome/contract/diaryExport';
import type { PageQuery } from '@carehome/contract/fields';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Db, Queryable } from '../config/database/Database';
import { commentColumns } from './CommentRepository';
import { DIARY, endOfDay, entryColumns } from './DiaryRepository';
import { isVisible, readOne, readPage } from './Queries';

type ExportHeading = Pick<DiaryExport, 'facility' | 'resident' | 'exported_at' | 'exported_by'>;
export type ExportPart = 'entries' | 'earlier_entries';

const exportedColumns = raw(exportedEntry.omit({ versions: true, comments: true }).keyof().options.join());
const versionColumns = raw(entryVersion.keyof().options.join());

function belongsTo(part: ExportPart, { from, to }: ExportQuery) {
    const start = sql`(select ${from}::text::timestamp at time zone time_zone from facilities)`;
    const within = (column: string) => sql`${raw(column)} >= ${start} and ${raw(column)} < ${endOfDay(to)}`;
    if (part === 'entries') return within('occurred_at');
    // Family read no versions, and know of a change only what the entry itself tells.
    return sql`occurred_at < ${start} and (
        ${join(['created_at', 'edited_at', 'withdrawn_at'].map(within), ' or ')}
        or version > 1 and exists (select from diary_versions where entry_id = diary_entries.id and ${within('ended_at')} offset 0)
        or id = any (array(select target_id from comments where not hidden and ${within('created_at')})))`;
}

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

export async function countExportedEntries(db: Queryable, residentId: string, query: ExportQuery): Promise<number> {
    const select = sql`
        select count(*) from ${DIARY}
        where resident_id = ${residentId} and (${belongsTo('entries', query)} or ${belongsTo('earlier_entries', query)})`;
    return (await readOne<{ count: number }>(db, select)).count;
}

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
export const listExportedEntries = (
    db: Queryable,
    residentId: string,
    part: ExportPart,
    query: ExportQuery,
    page: PageQuery,
) =>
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
                select ${entryColumns} from ${DIARY} where resident_id = ${residentId} and ${belongsTo(part, query)}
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
