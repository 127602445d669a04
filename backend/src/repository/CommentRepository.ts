import type { Comment, CommentTarget, NewComment } from '@carehome/contract/comments';
import type { PageQuery } from '@carehome/contract/fields';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { authorNames } from './MemberRepository';
import { createOnce, deleteOne, findOne, isVisible, readOne, readPage } from './Queries';

const TARGET_TABLES: Record<CommentTarget, string> = { diary: 'app.diary', post: 'posts' };

export const commentColumns = sql`
    id, target_type, target_id, author_id,
    ${authorNames(sql`created_at`)}, (select author_role from members where id = author_id) as author_role,
    text, hidden, staff_only, health_note, created_at`;

export const listComments = (db: Queryable, target: CommentTarget, targetId: string, page: PageQuery) =>
    readPage<Comment>(db, page, {
        select: sql`select ${commentColumns} from comments where target_id = ${targetId}`,
        order: ['created_at', 'id'],
        direction: 'asc',
        parent: isVisible(TARGET_TABLES[target], targetId),
    });

export const createComment = (db: Queryable, target: CommentTarget, targetId: string, comment: NewComment) =>
    createOnce<Comment>(db, {
        table: 'comments',
        owner: 'author_id',
        clientId: comment.client_id,
        place: { target_type: target, target_id: targetId },
        values: { text: comment.text, staff_only: comment.staff_only, health_note: comment.health_note },
        returning: commentColumns,
    });

export const setCommentHidden = (db: Queryable, id: string, hidden: boolean) =>
    readOne<Comment>(db, sql`update comments set hidden = ${hidden} where id = ${id} returning ${commentColumns}`);

export const isOnEntry = async (db: Queryable, id: string) =>
    Boolean(await findOne(db, sql`select id from comments where id = ${id} and target_type = 'diary'`));

/** A relative's own comment loses its text. Any other comment on an entry is only ever hidden. */
export async function removeComment(db: Queryable, id: string): Promise<void> {
    const own = sql`update comments set text = null where id = ${id} and app.may_take_back(comments) returning id`;
    if (await findOne(db, own)) return;
    await ((await isOnEntry(db, id)) ? setCommentHidden(db, id, true) : deleteOne(db, 'comments', id));
}
