import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { aboutOne, clientId, id, instant, listOf, newer, pageQuery, text } from './fields';
import { limits } from './limits';
import { role } from './roles';

export const commentTarget = z.enum(['diary', 'post']);
export type CommentTarget = z.infer<typeof commentTarget>;

export const comment = z.object({
    id,
    target_type: commentTarget,
    target_id: id,
    author_id: id,
    /** Both as they were when it was written. Null for a relative who no longer shares a resident with the asker. */
    author_name: z.string().nullable(),
    author_role: role.nullable(),
    /** For staff, the author's name today, if that is another. */
    author_name_now: newer(z.string()),
    /** Null once a relative has taken it back, or its author's data is erased. */
    text: z.string().nullable(),
    /** Only admins see a hidden comment. */
    hidden: z.boolean(),
    /** Its entry was staff-only, or a health note, when it was written. The comment stays as narrow for good. */
    staff_only: z.boolean().default(false),
    health_note: z.boolean().default(false),
    created_at: instant,
});
export type Comment = z.infer<typeof comment>;

/** The two switches say what the writer was shown of the entry. They can only narrow who reads the comment. */
export const newComment = z.object({
    client_id: clientId,
    text: text(limits.commentText),
    staff_only: z.boolean().optional(),
    health_note: z.boolean().optional(),
});
export type NewComment = z.output<typeof newComment>;

/** The comment calls on the item at `path`. */
export const commentEndpointsAt = (path: string) =>
    ({
        list: {
            method: 'GET',
            path: `${path}/comments`,
            summary: 'List comments, oldest first',
            ...aboutOne,
            query: pageQuery,
            response: listOf(comment),
        },
        create: {
            method: 'POST',
            path: `${path}/comments`,
            summary: 'Add a comment',
            ...aboutOne,
            body: newComment,
            response: comment,
            status: 201,
        },
    }) as const satisfies Endpoints;
export type CommentEndpoints = ReturnType<typeof commentEndpointsAt>;

export const diaryCommentEndpoints = commentEndpointsAt('/diary/:id');
