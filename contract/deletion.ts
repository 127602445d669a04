import * as z from 'zod';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import { byId, id, instant, listOf, optionalText, pageQuery, typedChoice } from './fields';
import { limits } from './limits';
import { role } from './roles';

export const deletionRefusals = {
    deletion_handled: [409, 'An admin has already dealt with this request.'],
} as const satisfies Refusals;

export const deletionState = z.enum(['pending', 'done', 'rejected']);
export type DeletionState = z.infer<typeof deletionState>;

export const deletionRequest = z.object({
    id,
    member_id: id,
    member_name: z.string(),
    member_role: role,
    member_email: z.string().nullable(),
    requested_at: instant,
    /** One month after the request. */
    due_at: instant,
    state: deletionState,
    handled_by: id.nullable(),
    handled_at: instant.nullable(),
    /** Why it was rejected. Null again once the member is erased. */
    reason: z.string().nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

/** `member_id` lets an admin record the request of a removed member, who cannot sign in to make it. */
export const newDeletionRequest = z.object({ member_id: id.optional() });

export const deletionQuery = pageQuery.extend({ state: typedChoice(deletionState).default('pending') });
export type DeletionQuery = z.output<typeof deletionQuery>;

/** Repeating a decision succeeds and changes nothing, so a retry is safe. */
export const deletionDecision = z
    .object({
        state: typedChoice(z.enum(['done', 'rejected'], 'Choose done or rejected.')),
        reason: optionalText(limits.reason),
    })
    .refine(({ state, reason }) => state === 'done' || reason, {
        path: ['reason'],
        error: 'Give a reason. The member will see it.',
    });
export type DeletionDecision = z.output<typeof deletionDecision>;

export const deletionPreview = z.object({
    photos: z.number(),
    videos: z.number(),
    comments: z.number(),
    posts: z.number(),
    /** Scheduled by the member, and so cancelled. */
    calls: z.number(),
    /** These stay, and lose their author's name. */
    diary_entries: z.number(),
    /** Written as staff under entries. These stay too. */
    diary_comments: z.number(),
    /** Residents' tablets that the member signed in. They stay signed in. */
    tablets: z.number(),
    last_admin: z.boolean(),
});
export type DeletionPreview = z.infer<typeof deletionPreview>;

export const deletionEndpoints = {
    create: {
        method: 'POST',
        path: '/deletion-requests',
        summary: 'Ask for your data to be deleted; while a request is pending, the answer is that one',
        access: 'signed_in',
        body: newDeletionRequest,
        response: deletionRequest,
        status: 201,
    },
    mine: {
        method: 'GET',
        path: '/me/deletion-requests',
        summary: 'List your own deletion requests, newest first',
        access: 'signed_in',
        query: pageQuery,
        response: listOf(deletionRequest),
    },
    list: {
        method: 'GET',
        path: '/deletion-requests',
        summary: 'List the requests in one state: pending ones by due date, others newest first',
        access: 'admin',
        query: deletionQuery,
        response: listOf(deletionRequest),
    },
    preview: {
        method: 'GET',
        path: '/deletion-requests/:id/preview',
        summary: 'Count what the erasure would remove and what it would keep',
        access: 'admin',
        params: byId,
        response: deletionPreview,
    },
    decide: {
        method: 'PATCH',
        path: '/deletion-requests/:id',
        summary: 'Erase the member for good, or reject the request with a reason',
        access: 'admin',
        params: byId,
        body: deletionDecision,
        response: deletionRequest,
    },
} as const satisfies Endpoints;
