import * as z from 'zod';
import { comment, commentTarget } from './comments';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import {
    aboutOne,
    byId,
    clientId,
    id,
    instant,
    listOf,
    nothing,
    optionalText,
    pageQuery,
    text,
    typedChoice,
} from './fields';
import { limits } from './limits';

export const reportRefusals = {
    report_resolved: [409, 'An admin has already dealt with this report.'],
} as const satisfies Refusals;

export const reportTarget = z.enum(['diary', 'comment', 'photo', 'video', 'post'], 'Choose what to report.');
export type ReportTarget = z.infer<typeof reportTarget>;

export const reportOutcome = z.enum(['dismissed', 'hidden', 'deleted'], 'Choose dismissed, hidden or deleted.');
export type ReportOutcome = z.infer<typeof reportOutcome>;

export const report = z.object({
    id,
    target_type: reportTarget,
    target_id: id,
    reporter_id: id,
    reporter_name: z.string(),
    /** Null once its reporter's data is erased. */
    reason: z.string().nullable(),
    state: z.enum(['open', 'resolved']),
    outcome: reportOutcome.nullable(),
    created_at: instant,
});
export type Report = z.infer<typeof report>;

/** The reported item as it is now. */
export const reportedItem = z.object({
    author_name: z.string(),
    created_at: instant,
    resident_name: z.string().nullable(),
    title: z.string().nullable(),
    /** An entry's or a comment's text, a photo's caption, or the start of a post. */
    text: z.string().nullable(),
    media_key: id.nullable(),
    /** For an entry, staff-only. */
    hidden: z.boolean(),
    /** The entry or post that it is, or that it comments on. */
    page_type: commentTarget.nullable(),
    page_id: id.nullable(),
});
export type ReportedItem = z.infer<typeof reportedItem>;

/** `item` is null once the item is deleted or withdrawn. */
export const queuedReport = report.extend({ item: reportedItem.nullable() });
export type QueuedReport = z.infer<typeof queuedReport>;

export const newReport = z.object({
    client_id: clientId,
    target_type: typedChoice(reportTarget),
    target_id: id,
    reason: text(limits.reason),
});
export type NewReport = z.output<typeof newReport>;

/** Repeating a decision succeeds and changes nothing, so a retry is safe. */
export const reportDecision = z.object({
    outcome: typedChoice(reportOutcome),
    /** Needed to hide or delete a diary entry, whose history keeps it. */
    reason: optionalText(limits.reason),
});
export type ReportDecision = z.output<typeof reportDecision>;

export const reportEndpoints = {
    create: {
        method: 'POST',
        path: '/reports',
        summary: 'Report an item to the admins; it stays visible until one of them acts',
        access: 'member',
        body: newReport,
        response: report,
        status: 201,
    },
    list: {
        method: 'GET',
        path: '/reports',
        summary: 'The moderation queue: open reports with their items, oldest first',
        access: 'admin',
        query: pageQuery,
        response: listOf(queuedReport),
    },
    resolve: {
        method: 'PATCH',
        path: '/reports/:id',
        summary: 'Dismiss a report, or hide or delete its item; this resolves every open report on that item',
        access: 'admin',
        params: byId,
        body: reportDecision,
        response: report,
    },
} as const satisfies Endpoints;

export const commentModerationEndpoints = {
    setHidden: {
        method: 'PATCH',
        path: '/comments/:id',
        summary: 'Hide a comment from everyone but admins, or show it again',
        ...aboutOne,
        body: z.object({ hidden: z.boolean() }),
        response: comment,
    },
    remove: {
        method: 'DELETE',
        path: '/comments/:id',
        summary:
            'Take back your own comment as a relative; as an admin, delete a comment on a post or hide one on an entry',
        ...aboutOne,
        response: nothing,
    },
} as const satisfies Endpoints;
