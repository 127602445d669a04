import * as z from 'zod';
import { session } from './auth';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import { byId, email, id, instant, listOf, newer, optionalText, pageQuery, typedChoice, typedInstant } from './fields';
import { limits } from './limits';
import { role } from './roles';

export const memberRefusals = {
    last_admin: [409, 'A home needs an admin whose access does not end. Make someone else an admin first.'],
    address_taken: [409, 'This address already belongs to a member.'],
    address_invited: [
        409,
        'This address has an open invite, and the invitee would sign in as this member. Revoke that invite first.',
    ],
    access_has_ended: [400, 'The time at which access ends has already passed.'],
    name_taken: [
        409,
        'Another member of staff has this name. It needs an initial or a second name to tell the two apart.',
    ],
    name_reserved: [400, '“Deleted user” stands for erased members. Choose another name.'],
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
    /** At this time the member is removed. */
    access_ends_at: newer(instant),
    links: z.array(link),
    /** The residents whose health notes are withheld from this member, linked or not. */
    health_notes_withheld: z.array(id).default([]),
});
export type Member = z.infer<typeof member>;

/** A field that is left out stays as it was. A new link shares health notes unless they were withheld on an earlier one. */
const linkChange = link.partial({ health_notes: true });
export type LinkChange = z.output<typeof linkChange>;

/** `links` names every resident whom the member is to be linked to. */
export const memberChange = z.object({
    role: typedChoice(role).optional(),
    links: z.array(linkChange).max(200).optional(),
    /** Null lifts the end. */
    access_ends_at: typedInstant.nullish(),
});
export type MemberChange = z.output<typeof memberChange>;

export const memberQuery = pageQuery.extend({
    limit: pageQuery.shape.limit.default(limits.maxPageSize),
    email: email.optional(),
});
export type MemberQuery = z.output<typeof memberQuery>;

export const memberEndpoints = {
    list: {
        method: 'GET',
        path: '/members',
        summary: 'List the home’s members by name',
        access: 'admin',
        query: memberQuery,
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
        summary: 'Change a member’s role, links or end of access, with effect at once',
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
    listSessions: {
        method: 'GET',
        path: '/members/:id/sessions',
        summary: 'List the devices that a member is signed in on',
        access: 'admin',
        params: byId,
        query: pageQuery,
        response: listOf(session),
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
