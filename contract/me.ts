import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { id, instant, text } from './fields';
import { limits } from './limits';
import { member } from './members';

export const me = member.omit({ links: true }).extend({
    facility: z.object({ id, name: z.string(), time_zone: z.string() }),
    server_time: instant,
});
export type Me = z.infer<typeof me>;

export const consent = z.object({ display_name: text(limits.name).optional() });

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
} as const satisfies Endpoints;
