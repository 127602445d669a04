import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { aboutOne, id, instant, text } from './fields';
import { limits } from './limits';
import { member } from './members';

export const me = member.omit({ links: true, health_notes_withheld: true }).extend({
    facility: z.object({
        id,
        name: z.string(),
        time_zone: z.string(),
        /** Set from a restore until an admin reopens the home. */
        closed_at: instant.nullish(),
    }),
    server_time: instant,
});
export type Me = z.infer<typeof me>;

export const consent = z.object({ display_name: text(limits.name).optional() });

/** `avatar_key` is a confirmed upload with the purpose `avatar`, or null to remove the photo. */
export const profileChange = z.object({ display_name: text(limits.name).optional(), avatar_key: id.nullish() });
export type ProfileChange = z.output<typeof profileChange>;

export const meEndpoints = {
    read: { method: 'GET', path: '/me', summary: 'Your own profile and home', access: 'signed_in', response: me },
    consent: {
        method: 'POST',
        path: '/me/consent',
        summary: 'Consent to what is collected and who sees it',
        access: 'signed_in',
        body: consent,
        response: me,
    },
    change: {
        method: 'PATCH',
        path: '/me',
        summary: 'Change your display name or photo',
        access: 'member',
        body: profileChange,
        response: me,
    },
    photoOf: {
        method: 'GET',
        path: '/members/:id/photo',
        summary: 'The media key of the photo of a member whose name you may see',
        ...aboutOne,
        response: member.pick({ avatar_key: true }),
    },
} as const satisfies Endpoints;
