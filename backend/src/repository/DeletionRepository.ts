import type { DeletionDecision, DeletionPreview, DeletionQuery, DeletionRequest } from '@carehome/contract/deletion';
import type { PageQuery } from '@carehome/contract/fields';
import sql, { type Sql } from 'sql-template-tag';
import type { Db, Queryable } from '../config/database/Database';
import { readOne, readPage } from './Queries';

const ORDER = ['requested_at', 'id'];

const requestsWhere = (condition: Sql) => sql`
    select id, member_id, requested_at, requested_at + interval '1 month' as due_at, state, handled_by, handled_at, reason,
        (select display_name from members where id = r.member_id) as member_name,
        (select role from members where id = r.member_id) as member_role,
        (select email from member_addresses where member_id = r.member_id) as member_email
    from deletion_requests r where ${condition}`;

export const requestDeletion = (db: Db, memberId?: string) =>
    db.transaction(async (transaction) => {
        const member = sql`coalesce(${memberId ?? null}, app.member_id())`;
        await transaction.query(
            sql`insert into deletion_requests (member_id) values (${member}) on conflict do nothing`,
        );
        return readOne<DeletionRequest>(transaction, requestsWhere(sql`member_id = ${member} and state = 'pending'`));
    });

export const listOwnDeletionRequests = (db: Queryable, page: PageQuery) =>
    readPage<DeletionRequest>(db, page, {
        select: requestsWhere(sql`member_id = (select app.member_id())`),
        order: ORDER,
        direction: 'desc',
    });

export const listDeletionRequests = (db: Queryable, { state, ...page }: DeletionQuery) =>
    readPage<DeletionRequest>(db, page, {
        select: requestsWhere(sql`facility_id = (select app.facility_id()) and state = ${state}`),
        order: ORDER,
        direction: state === 'pending' ? 'asc' : 'desc',
    });

export const previewErasure = (db: Queryable, id: string) =>
    readOne<DeletionPreview>(
        db,
        sql`
            select
                (select count(*) from media where uploader_id = m.id and purpose = 'photo' and attached) as photos,
                (select count(*) from media where uploader_id = m.id and purpose = 'video' and attached) as videos,
                (select count(text) from comments c where author_id = m.id and not app.is_on_record(c)) as comments,
                (select count(*) from posts where author_id = m.id) as posts,
                (select count(*) from calls where created_by = m.id and state = 'scheduled') as calls,
                (select count(*) from diary_entries where author_id = m.id) as diary_entries,
                (select count(text) from comments c where author_id = m.id and app.is_on_record(c)) as diary_comments,
                (select count(*) from sessions where created_by = m.id) as tablets,
                not exists (select from members other where app.is_lasting_admin(other) and id <> m.id) as last_admin
            from deletion_requests r join members m on m.id = r.member_id where r.id = ${id}`,
    );

/** Marking a request done is what erases its member: a trigger does all of it within this statement. */
export const decideDeletion = (db: Db, id: string, { state, reason = null }: DeletionDecision) =>
    db.transaction(async (transaction) => {
        await transaction.query(
            sql`update deletion_requests set state = ${state}, reason = ${reason} where id = ${id}`,
        );
        return readOne<DeletionRequest>(transaction, requestsWhere(sql`id = ${id}`));
    });
