import { entryVersion } from '@carehome/contract/diary';
import { exportedEntry, type DiaryExport, type ExportedEntry, type ExportQuery } from '@carehome/contract/diaryExport';
import type { PageQuery } from '@carehome/contract/fields';
import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { commentColumns } from './CommentRepository';
import { endOfDay, entryColumns } from './DiaryRepository';
import { isVisible, readOne, readPage } from './Queries';

type ExportHeading = Pick<DiaryExport, 'facility' | 'resident' | 'exported_at' | 'exported_by'>;

const exportedColumns = raw(exportedEntry.omit({ versions: true, comments: true }).keyof().options.join());
const versionColumns = raw(entryVersion.keyof().options.join());

const withinDays = ({ from, to }: ExportQuery) => sql`
    occurred_at >= (select ${from}::text::timestamp at time zone time_zone from facilities)
    and occurred_at < ${endOfDay(to)}`;

export const readExportHeading = (db: Queryable, residentId: string, query: ExportQuery) =>
    readOne<ExportHeading & { entry_count: number }>(
        db,
        sql`
            select
                (select json_build_object('id', id, 'name', name, 'time_zone', time_zone) from facilities) as facility,
                json_build_object('id', id, 'name', name, 'room', room) as resident,
                now()::timestamptz(3) as exported_at,
                (
                    select json_build_object('id', id, 'name', display_name, 'role', role)
                    from members where id = app.member_id()
                ) as exported_by,
                (select count(*) from diary_entries where resident_id = residents.id and ${withinDays(query)}) as entry_count
            from residents where id = ${residentId}`,
    );

/**
 * Nothing here looks at the asker's role: the policies empty the versions, and hide entries and comments. A comment that
 * moderation hid is left out even for an admin, whose printout may be handed on.
 */
export const listExportedEntries = (db: Queryable, residentId: string, query: ExportQuery, page: PageQuery) =>
    readPage<ExportedEntry>(db, page, {
        select: sql`
            select ${exportedColumns},
                (
                    select coalesce(json_agg(kept order by version), '[]')
                    from (select ${versionColumns} from app.diary_history where entry_id = entry.id) kept
                ) as versions,
                (
                    select coalesce(json_agg(made order by created_at, id), '[]')
                    from (select ${commentColumns} from comments where target_id = entry.id and not hidden) made
                ) as comments
            from (
                select ${entryColumns} from diary_entries where resident_id = ${residentId} and ${withinDays(query)}
            ) entry`,
        order: ['occurred_at', 'id'],
        direction: 'asc',
        parent: isVisible('residents', residentId),
    });

export async function logExport(db: Queryable, residentId: string, query: ExportQuery): Promise<void> {
    await db.query(sql`select app.log_export(${residentId}, ${JSON.stringify(query)}::text::jsonb)`);
}
