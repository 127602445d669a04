import * as z from 'zod';
import type { Endpoints } from './endpoint';
import {
    byId,
    clientId,
    email,
    id,
    instant,
    listOf,
    newer,
    nothing,
    optionalText,
    pageQuery,
    typedChoice,
    typedInstant,
} from './fields';
import { limits } from './limits';
import { role } from './roles';

export const newInvite = z
    .object({
        client_id: clientId,
        email,
        role: typedChoice(role),
        resident_ids: z.array(id).max(200).default([]),
        display_name: optionalText(limits.name),
        /** False withholds these residents' health notes. Left out, this and the next stay as on the invite that it replaces. */
        health_notes: z.boolean().optional(),
        access_ends_at: typedInstant.nullish(),
        /** The answer to an `address_was_member` refusal. */
        same_person: z.boolean().optional(),
    })
    .refine((invite) => invite.role !== 'resident' || invite.resident_ids.length === 1, {
        path: ['resident_ids'],
        error: 'Choose the one resident who will sign in.',
    });
export type NewInvite = z.output<typeof newInvite>;

export const invite = z.object({
    id,
    facility_id: id,
    email: z.string(),
    role,
    display_name: z.string().nullable(),
    resident_ids: z.array(id),
    health_notes: z.boolean().default(true),
    access_ends_at: newer(instant),
    created_at: instant,
    expires_at: instant,
    used_at: instant.nullable(),
    /** Whether the mail server has taken the mail with its newest code. Null if that was never recorded. */
    mail: z.enum(['sent', 'waiting', 'failed']).nullable().default(null),
});
export type Invite = z.infer<typeof invite>;

/** The code is shown only here and in the mail; the server keeps its hash. */
export const sentInvite = invite.extend({ code: z.string() });
export type SentInvite = z.infer<typeof sentInvite>;

export const inviteQuery = pageQuery.extend({ email: email.optional() });
export type InviteQuery = z.output<typeof inviteQuery>;

export const inviteEndpoints = {
    create: {
        method: 'POST',
        path: '/invites',
        summary: 'Invite an address; this replaces its earlier invite',
        access: 'admin',
        body: newInvite,
        response: sentInvite,
        status: 201,
    },
    list: {
        method: 'GET',
        path: '/invites',
        summary: 'List unused invites, expired ones included',
        access: 'admin',
        query: inviteQuery,
        response: listOf(invite),
    },
    resend: {
        method: 'POST',
        path: '/invites/:id/resend',
        summary: 'Send a new code that lasts 14 days',
        access: 'admin',
        params: byId,
        response: sentInvite,
    },
    revoke: {
        method: 'DELETE',
        path: '/invites/:id',
        summary: 'Revoke an unused invite',
        access: 'admin',
        params: byId,
        response: nothing,
    },
} as const satisfies Endpoints;
