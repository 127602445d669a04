import type * as z from 'zod';

/**
 * Who gets past the door. The database's rules decide the rest.
 *
 * - `public`: no token.
 * - `signed_in`: a live session, even before consent.
 * - `member`, `staff`, `admin`: a live session, consent, and that role.
 */
export type Access = 'public' | 'signed_in' | 'member' | 'staff' | 'admin';

/** One API call. The server's routes, the app's client and the OpenAPI document are all made from these. */
export interface Endpoint {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    /** Below `/api`, with `:name` for each of `params`. */
    path: string;
    summary: string;
    access: Access;
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    /** Absent where the answer is a file. */
    response?: z.ZodType;
    /** The status of success, when it is not 200. */
    status?: 201;
}

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type Sent<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives, after validation. */
export type Received<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type Answer<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : unknown;
