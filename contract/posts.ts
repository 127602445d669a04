import * as z from 'zod';
import { commentEndpointsAt } from './comments';
import type { Endpoints } from './endpoint';
import { aboutOne, clientId, id, instant, listOf, nothing, pageQuery, text } from './fields';
import { limits } from './limits';

/** Characters of HTML, markup included. At four bytes each they still fit in one request. */
export const POST_BODY_LIMIT = 40_000;

export const post = z.object({
    id,
    facility_id: id,
    author_id: id,
    author_name: z.string(),
    title: z.string(),
    /** Cleaned by the server: paragraphs, bold, italic, lists and links. */
    body_html: z.string(),
    /** The start of the body, as plain text. */
    excerpt: z.string(),
    pinned: z.boolean(),
    /** Only admins see a hidden post. */
    hidden: z.boolean(),
    created_at: instant,
    comment_count: z.number(),
});
export type Post = z.infer<typeof post>;

export const newPost = z.object({
    client_id: clientId,
    title: text(limits.postTitle),
    body_html: text(POST_BODY_LIMIT),
    /** For admins only. */
    pinned: z.boolean().default(false),
});
export type NewPost = z.output<typeof newPost>;

export const postChange = z
    .object({ pinned: z.boolean().optional(), hidden: z.boolean().optional() })
    .refine(({ pinned, hidden }) => pinned !== undefined || hidden !== undefined, 'Give pinned or hidden.');
export type PostChange = z.output<typeof postChange>;

export const postEndpoints = {
    list: {
        method: 'GET',
        path: '/posts',
        summary: 'List the intranet’s posts: pinned ones first, then the newest',
        access: 'staff',
        query: pageQuery,
        response: listOf(post),
    },
    create: {
        method: 'POST',
        path: '/posts',
        summary: 'Publish a post; its HTML is cleaned',
        access: 'staff',
        body: newPost,
        response: post,
        status: 201,
    },
    read: { method: 'GET', path: '/posts/:id', summary: 'One post', ...aboutOne, response: post },
    change: {
        method: 'PATCH',
        path: '/posts/:id',
        summary: 'Pin or unpin a post; hide it from everyone but admins, or show it again',
        ...aboutOne,
        body: postChange,
        response: post,
    },
    remove: {
        method: 'DELETE',
        path: '/posts/:id',
        summary: 'Delete a post and its comments',
        ...aboutOne,
        response: nothing,
    },
} as const satisfies Endpoints;

export const postCommentEndpoints = commentEndpointsAt('/posts/:id');
