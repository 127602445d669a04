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
    'home_restored',
    'home_reopened',
]);

/** The log stores ids; names are looked up when it is read. No actor means the server's operator or an invite. */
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
    /** `from` and `to` for a role or an export's days, `format` for an export, `health_notes` for a link, `restored_from` for a restore. */
    details: z.record(z.string(), z.unknown()),
});
export type AuditRecord = z.infer<typeof auditRecord>;

export const auditEndpoints = {
    list: {
        method: 'GET',
        path: '/audit-log',
        summary: 'List exports and changes of access, newest first',
        access: 'admin',
        query: pageQuery,
        response: listOf(auditRecord),
    },
} as const satisfies Endpoints;
