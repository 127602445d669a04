import type { Tablet, TabletQuery } from '@carehome/contract/tablets';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { readOne, readPage } from './Queries';

export const saveTabletCode = (db: Queryable, residentId: string, codeHash: string) =>
    readOne<{ expires_at: string }>(db, sql`select app.create_tablet_code(${residentId}, ${codeHash}) as expires_at`);

export const listTablets = (db: Queryable, query: TabletQuery) =>
    readPage<Tablet>(db, query, {
        select: sql`
            select s.id, s.device_name, s.created_at, s.last_used_at, s.created_by,
                carer.display_name as created_by_name, coalesce(r.name, login.display_name) as resident_name
            from sessions s
            join members carer on carer.id = s.created_by
            join members login on login.id = s.member_id
            left join resident_links l on l.member_id = s.member_id
            left join residents r on r.id = l.resident_id
            ${query.created_by ? sql`where s.created_by = ${query.created_by}` : empty}`,
        order: ['created_at', 'id'],
        direction: 'desc',
    });
