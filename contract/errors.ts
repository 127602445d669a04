import * as z from 'zod';

/** Each area lists its refusals as `code: [HTTP status, message]`. */
export type Refusals = Record<string, readonly [status: number, message: string]>;

export const commonRefusals = {
    bad_input: [400, 'Some of the input is not valid.'],
    signed_out: [401, 'Sign in again.'],
    not_allowed: [403, 'You are not allowed to do this.'],
    consent_required: [403, 'Give your consent first.'],
    not_found: [404, 'This does not exist, or you may not see it.'],
    resident_archived: [409, 'This resident is archived, so their record is read-only.'],
    client_id_reused: [409, 'This client_id already names an item somewhere else. Choose a new one for each item.'],
    too_large: [413, 'This is too large.'],
    too_many_tries: [429, 'Too many tries. Wait a little and try again.'],
    server_error: [500, 'Something went wrong on the server.'],
    database_damaged: [500, 'Part of the server’s database is damaged. Tell the home’s admin.'],
    unavailable: [503, 'The server cannot reach its database. Try again shortly.'],
    storage_full: [507, 'The server has no room left, so it cannot take this for now. Tell the home’s admin.'],
} as const satisfies Refusals;

/** `fields` maps each refused field's name to what is wrong with it. */
export const errorBody = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
