import type { Comment, CommentTarget, NewComment } from '@carehome/contract/comments';
import type { PageQuery } from '@carehome/contract/fields';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { createOnce, deleteOne, isVisible, readOne, readPage } from './Queries';

const TARGET_TABLES: Record<CommentTarget, string> = { diary: 'diary_entries', post: 'posts' };

export const commentColumns = sql`
    id, target_type, target_id, author_id,
    (select display_name from members where id = comments.author_id) as author_name,
    (select role from members where id = comments.author_id) as author_role,
    text, hidden, created_at`;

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
        values: { text: comment.text },
        returning: commentColumns,
    });

export const setCommentHidden = (db: Queryable, id: string, hidden: boolean) =>
    readOne<Comment>(db, sql`update comments set hidden = ${hidden} where id = ${id} returning ${commentColumns}`);

export const deleteComment = (db: Queryable, id: string) => deleteOne(db, 'comments', id);
