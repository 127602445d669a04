import * as z from 'zod';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import {
    aboutOne,
    email,
    id,
    instant,
    listOf,
    nothing,
    optionalText,
    pageQuery,
    text,
    timeZone,
    typedCode,
} from './fields';
import { limits } from './limits';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

export const authRefusals = {
    code_refused: [401, 'That code is wrong, used or too old. Check it, or ask for a new one.'],
    code_locked: [429, 'Too many wrong tries. Ask for a new code.'],
    invite_required: [401, 'This is your first sign-in. Enter the invite code too.'],
    invite_refused: [401, 'That invite code is wrong, used or too old. Ask the home for a new invite.'],
    home_closed: [403, 'The home is closed after a restore. Only admins have access until one of them reopens it.'],
    setup_refused: [403, 'This set-up link is used or too old. Start the server again for a new one.'],
} as const satisfies Refusals;

export const tokens = z.object({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.infer<typeof tokens>;

/** Names the session in its owner's list, such as "Android phone". */
export const deviceName = optionalText(limits.name);

export const codeRequest = z.object({ email });

export const verification = z.object({
    email,
    code: typedCode.regex(/^\d{6}$/, 'The code has 6 digits.'),
    invite_code: typedCode.nullish(),
    device_name: deviceName,
});
export type Verification = z.output<typeof verification>;

export const newFacility = z.object({ name: text(limits.name), time_zone: timeZone, admin_email: email });
export type NewFacility = z.output<typeof newFacility>;

/** `token` is the part after `#` in the link that the first start prints. */
export const setup = newFacility.extend({
    token: z.string().max(1000),
    admin_name: text(limits.name),
    device_name: deviceName,
});
export type Setup = z.output<typeof setup>;

export const session = z.object({
    id,
    device_name: z.string().nullable(),
    created_at: instant,
    last_used_at: instant,
    current: z.boolean(),
});
export type Session = z.infer<typeof session>;

export const authEndpoints = {
    setUp: {
        method: 'POST',
        path: '/setup',
        summary: 'Create the first home and sign its admin in',
        access: 'public',
        body: setup,
        response: tokens,
    },
    requestCode: {
        method: 'POST',
        path: '/auth/request-code',
        summary: 'Mail a sign-in code; the answer is the same for an unknown address',
        access: 'public',
        body: codeRequest,
        response: nothing,
    },
    verify: {
        method: 'POST',
        path: '/auth/verify',
        summary: 'Sign in with a code, and with the invite code the first time',
        access: 'public',
        body: verification,
        response: tokens,
    },
    refresh: {
        method: 'POST',
        path: '/auth/refresh',
        summary: 'Get new tokens; repeating a refresh whose answer was lost is safe',
        access: 'public',
        body: z.object({ refresh_token: z.string().max(1000) }),
        response: tokens,
    },
    signOut: {
        method: 'POST',
        path: '/auth/sign-out',
        summary: 'End this session',
        access: 'signed_in',
        response: nothing,
    },
    listSessions: {
        method: 'GET',
        path: '/me/sessions',
        summary: 'List your own sessions',
        access: 'member',
        query: pageQuery,
        response: listOf(session),
    },
    endSession: {
        method: 'DELETE',
        path: '/sessions/:id',
        summary: 'End one of your own sessions, or as an admin any member’s',
        ...aboutOne,
        response: nothing,
    },
} as const satisfies Endpoints;
