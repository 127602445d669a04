import * as z from 'zod';
import { id } from './fields';

export const SOCKET_PATH = '/socket';

/** The client pings this often. Either side gives up on a socket that has been silent for `SILENCE_MS`. */
export const PING_MS = 20_000;
export const SILENCE_MS = 50_000;

export const closeCodes = {
    /** The token expired or was never sent: refresh it and reconnect. */
    tokenNeeded: 4001,
    /** Sign-out or removal. */
    sessionEnded: 4003,
    badMessage: 4400,
    overLimit: 4429,
    /** The server could not check the session just now. */
    tryAgain: 1013,
} as const;

/** An item that changed. Events carry ids only, and go only to members who may read the item. */
export const itemEvent = z.object({
    type: z.enum([
        'diary.created',
        'diary.updated',
        'diary.withdrawn',
        'comment.created',
        'photo.created',
        'message.created',
        'call.state',
        'post.created',
        'post.pinned',
        // Its id is the facility's, since a hidden or deleted post can be named to nobody.
        'intranet.changed',
        'report.changed',
        'deletion.changed',
    ]),
    id,
    resident_id: id.nullable(),
    /** For a comment, its entry or post. */
    target_id: id.optional(),
    /** Who caused it. Null for a withdrawal, and for the server's own doing. */
    actor_id: id.nullable(),
});
export type ItemEvent = z.infer<typeof itemEvent>;

/**
 * `access.changed`: what this member may see has changed, so anything cached may have to go.
 * `resident.changed`: the same for one resident's record, after an edit, a deletion or an entry made staff-only.
 */
export const accessEvent = z.object({
    type: z.enum(['access.changed', 'resident.changed']),
    resident_id: id.nullable(),
});

/**
 * The first message is `auth`. Send it again with a newer token to keep the socket past the old one's expiry.
 * `ready` answers the first, and comes again, unasked, if the server may have missed events: refetch on each one.
 */
export const authMessage = z.object({ type: z.literal('auth'), token: z.string().max(2000) });

/** Every socket message has a `type`; each area parses its own kinds. */
export const envelope = z.looseObject({ type: z.string() });
export type Envelope = z.infer<typeof envelope>;
