import * as z from 'zod';
import { deviceName, session, tokens } from './auth';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import { aboutOne, id, instant, listOf, pageQuery, typedCode } from './fields';

/** 80 random bits. Nobody can guess that in ten minutes, so tries need no limit that a stranger could use up. */
export const TABLET_CODE_LENGTH = 16;

export const tabletRefusals = {
    tablet_code_refused: [401, 'That code is wrong, used or too old. Check it, or make a new one.'],
    resident_has_address: [409, 'This resident has an e-mail address or an invite, and signs in with that.'],
} as const satisfies Refusals;

export const tabletCode = z.object({ code: z.string(), expires_at: instant });
export type TabletCode = z.infer<typeof tabletCode>;

export const tabletSignIn = z.object({
    code: typedCode.length(TABLET_CODE_LENGTH, `The code has ${TABLET_CODE_LENGTH} letters and digits.`),
    device_name: deviceName,
});
export type TabletSignIn = z.output<typeof tabletSignIn>;

/** A resident's session that a carer opened. */
export const tablet = session.omit({ current: true }).extend({
    resident_name: z.string(),
    created_by: id,
    created_by_name: z.string(),
});
export type Tablet = z.infer<typeof tablet>;

export const tabletQuery = pageQuery.extend({ created_by: id.optional() });
export type TabletQuery = z.output<typeof tabletQuery>;

/** An admin ends a tablet's session with `DELETE /sessions/:id`. */
export const tabletEndpoints = {
    createCode: {
        method: 'POST',
        path: '/residents/:id/tablet-code',
        summary: 'Make a one-time code that signs a tablet in as this resident, in place of any earlier code',
        ...aboutOne,
        response: tabletCode,
        status: 201,
    },
    signIn: {
        method: 'POST',
        path: '/auth/tablet',
        summary: 'Sign a resident’s tablet in with a code that staff made',
        access: 'public',
        body: tabletSignIn,
        response: tokens,
    },
    list: {
        method: 'GET',
        path: '/tablets',
        summary: 'List the signed-in resident tablets, newest first',
        access: 'admin',
        query: tabletQuery,
        response: listOf(tablet),
    },
} as const satisfies Endpoints;
