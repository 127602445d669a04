import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { growingChoice, id, instant, listOf, pageQuery } from './fields';

const auditAction = growingChoice([
    'diary_exported',
    'role_changed',
    'link_added',
    'link_changed',
    'link_removed',
    'member_removed',
    'member_restored',
    'member_erased',
    'address_changed',
    'resident_archived',
    'resident_restored',
    'tablet_signed_in',
    'entry_withdrawn',
    'entry_refiled',
    'name_changed',
    'session_ended',
    'invite_sent',
    'access_end_changed',
    'home_restored',
    'home_reopened',
]);

/** The log stores ids; names are looked up when it is read, as they were at the time. No actor means the server, its operator or an invite. */
export const auditRecord = z.object({
    id,
    action: auditAction,
    created_at: instant,
    actor_id: id.nullable(),
    actor_name: z.string().nullable(),
    member_id: id.nullable(),
    member_name: z.string().nullable(),
    resident_id: id.nullable(),
    resident_name: z.string().nullable(),
    /** docs/technical/accounts.md lists them for each action. */
    details: z.record(z.string(), z.unknown()),
});
export type AuditRecord = z.infer<typeof auditRecord>;

export const auditQuery = pageQuery.extend({
    /** What this member did, or what was done about them. */
    member_id: id.optional(),
    resident_id: id.optional(),
});
export type AuditQuery = z.output<typeof auditQuery>;

export const auditEndpoints = {
    list: {
        method: 'GET',
        path: '/audit-log',
        summary: 'List exports, refiles and changes of name and access, newest first',
        access: 'admin',
        query: auditQuery,
        response: listOf(auditRecord),
    },
} as const satisfies Endpoints;
