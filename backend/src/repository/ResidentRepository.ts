import type { PageQuery } from '@carehome/contract/fields';
import { MAX_UNREAD, type NewResident, type Resident, type ResidentChange } from '@carehome/contract/residents';
import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { sharesHealthNotes } from './MemberRepository';
import { assignments, createOnce, readOne, readPage } from './Queries';

// Nothing from before a member joined counts as new. A time from a wrong clock would hide what is.
const readUntil = sql`coalesce(
    (select read_until from diary_reads where resident_id = residents.id and not app.is_ahead(read_until)),
    (select consent_at from members where id = app.member_id() and not app.is_ahead(consent_at)),
    'epoch')`;

const residentColumns = sql`
    id, facility_id, app.login_of(id) as member_id, name, room, archived_at is not null as archived,
    ${readUntil} as read_until,
    (
        select count(*) from (
            select from diary_entries
            where resident_id = residents.id and created_at > (select ${readUntil})
                and author_id <> (select app.member_id()) and withdrawn_at is null
            limit ${raw(String(MAX_UNREAD))}
        ) unread
    ) as unread_count,
    (
        select coalesce(json_agg(reader order by display_name), '[]') from (
            select m.id, m.display_name, m.role, ${sharesHealthNotes} as health_notes
            from resident_links l join members m on m.id = l.member_id
            where l.resident_id = residents.id and m.role in ('relative', 'resident') and m.status <> 'removed'
                and (select app.is_staff())
        ) reader
    ) as readers`;

export const listResidents = (db: Queryable, page: PageQuery) =>
    readPage<Resident>(db, page, {
        select: sql`select ${residentColumns} from residents`,
        order: ['name', 'id'],
        direction: 'asc',
    });

export const createResident = (db: Queryable, resident: NewResident) =>
    createOnce<Resident>(db, {
        table: 'residents',
        owner: 'created_by',
        clientId: resident.client_id,
        values: { name: resident.name, room: resident.room ?? null },
        returning: residentColumns,
    });

export function changeResident(db: Queryable, id: string, { name, room, archived }: ResidentChange) {
    const archivedAt = sql`
        case when coalesce(${archived ?? null}, archived_at is not null) then coalesce(archived_at, now()) end`;
    return readOne<Resident>(
        db,
        sql`update residents set ${assignments({ name, room, archived_at: archivedAt })} where id = ${id} returning ${residentColumns}`,
    );
}
