import type { PageQuery } from '@carehome/contract/fields';
import type { NewPost, Post, PostChange } from '@carehome/contract/posts';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { cleanPostBody } from '../security/PostCleaner';
import { assignments, createOnce, deleteOne, readOne, readPage } from './Queries';

const postColumns = sql`
    id, facility_id, author_id, (select display_name from members where id = posts.author_id) as author_name,
    title, body_html, excerpt, pinned, hidden, created_at,
    (select count(*) from comments where target_id = posts.id) as comment_count`;

export const listPosts = (db: Queryable, page: PageQuery) =>
    readPage<Post>(db, page, {
        select: sql`select ${postColumns} from posts`,
        order: ['pinned', 'created_at', 'id'],
        direction: 'desc',
    });

export const readPost = (db: Queryable, id: string) =>
    readOne<Post>(db, sql`select ${postColumns} from posts where id = ${id}`);

export function createPost(db: Queryable, post: NewPost) {
    const { html, excerpt } = cleanPostBody(post.body_html);
    return createOnce<Post>(db, {
        table: 'posts',
        owner: 'author_id',
        clientId: post.client_id,
        values: { title: post.title, body_html: html, excerpt, pinned: post.pinned },
        returning: postColumns,
    });
}

export const changePost = (db: Queryable, id: string, change: PostChange) =>
    readOne<Post>(db, sql`update posts set ${assignments(change)} where id = ${id} returning ${postColumns}`);

export const deletePost = (db: Queryable, id: string) => deleteOne(db, 'posts', id);
