import type { Session } from '@carehome/contract/auth';
import type { PageQuery } from '@carehome/contract/fields';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { deleteOne, isVisible, readOne, readPage } from './Queries';

/** The asker's own, unless an admin names a member. */
export const listSessions = (db: Queryable, page: PageQuery, memberId?: string) =>
    readPage<Session>(db, page, {
        select: sql`
            select id, device_name, created_at, last_used_at, id = app.session_id() as current
            from sessions where member_id = (select coalesce(${memberId ?? null}, app.member_id()))`,
        order: ['created_at', 'id'],
        direction: 'desc',
        parent: memberId ? isVisible('members', memberId) : undefined,
    });

export const endSession = (db: Queryable, id: string) => deleteOne(db, 'sessions', id);

/** Refuses an ended session or a lesser role, as every statement does. */
export const identify = (db: Queryable) =>
    readOne<{ member_id: string; facility_id: string }>(db, sql`select app.member_id(), app.facility_id()`);
