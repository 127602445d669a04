import * as z from 'zod';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import { byId, email, id, instant, listOf, optionalText, pageQuery, typedChoice } from './fields';
import { limits } from './limits';
import { role } from './roles';

export const memberRefusals = {
    last_admin: [409, 'A home needs an admin. Make someone else an admin first.'],
    address_taken: [409, 'This address already belongs to a member.'],
    address_was_member: [409, 'This address belonged to a removed member. Say whether this is the same person.'],
    cannot_restore: [409, 'This member was erased, or their address now belongs to someone else.'],
    resident_has_login: [409, 'This resident already has a sign-in.'],
    one_resident_needed: [400, 'A resident’s sign-in belongs to exactly one resident.'],
} as const satisfies Refusals;

/** A relative's link to a resident, or a resident's to their own record. */
export const link = z.object({
    resident_id: id,
    relation: optionalText(limits.relation),
    /** False withholds health notes from this member. */
    health_notes: z.boolean(),
});
export type Link = z.output<typeof link>;

export const member = z.object({
    id,
    facility_id: id,
    role,
    display_name: z.string(),
    email: z.string().nullable(),
    avatar_key: z.string().nullable(),
    /** `invited` lasts from the first sign-in until consent. */
    status: z.enum(['invited', 'active', 'removed']),
    consent_at: instant.nullable(),
    erased_at: instant.nullable(),
    links: z.array(link),
});
export type Member = z.infer<typeof member>;

/** A field that is left out stays as it was. A new link shares health notes unless it says otherwise. */
const linkChange = link.partial({ health_notes: true });
export type LinkChange = z.output<typeof linkChange>;

/** `links` names every resident whom the member is to be linked to. */
export const memberChange = z.object({
    role: typedChoice(role).optional(),
    links: z.array(linkChange).max(200).optional(),
});
export type MemberChange = z.output<typeof memberChange>;

export const memberEndpoints = {
    list: {
        method: 'GET',
        path: '/members',
        summary: 'List the home’s members by name',
        access: 'admin',
        query: pageQuery.extend({ limit: pageQuery.shape.limit.default(limits.maxPageSize) }),
        response: listOf(member),
    },
    read: {
        method: 'GET',
        path: '/members/:id',
        summary: 'One member',
        access: 'admin',
        params: byId,
        response: member,
    },
    change: {
        method: 'PATCH',
        path: '/members/:id',
        summary: 'Change a member’s role or links, with effect at once',
        access: 'admin',
        params: byId,
        body: memberChange,
        response: member,
    },
    changeAddress: {
        method: 'PUT',
        path: '/members/:id/email',
        summary: 'Change a member’s address; the old one is told',
        access: 'admin',
        params: byId,
        body: z.object({ email }),
        response: member,
    },
    remove: {
        method: 'DELETE',
        path: '/members/:id',
        summary: 'Remove a member and end their sessions',
        access: 'admin',
        params: byId,
        response: member,
    },
    restore: {
        method: 'POST',
        path: '/members/:id/restore',
        summary: 'Let a removed member sign in again',
        access: 'admin',
        params: byId,
        response: member,
    },
} as const satisfies Endpoints;
