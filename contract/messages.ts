import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { aboutOne, id, listOf, nothing, pageQuery } from './fields';
import { mediaItem } from './media';

export const videoMessage = mediaItem.extend({
    sender_id: id,
    /** Null for a relative who no longer shares a resident with the asker. */
    sender_name: z.string().nullable(),
    /** Measured by the server, so null until the message is ready. */
    duration_s: z.number().nullable(),
    /** Such as `video/mp4; codecs="avc1.64001f, mp4a.40.2"`, so that a device can tell whether it can play it. */
    content_type: z.string().nullable(),
    /** The members who have played it, its sender aside. */
    seen_by: z.array(id),
});
export type VideoMessage = z.infer<typeof videoMessage>;

/** A message is sent through the media calls, with the purpose `video`. */
export const messageEndpoints = {
    list: {
        method: 'GET',
        path: '/residents/:id/messages',
        summary: 'List a resident’s video messages, newest first',
        ...aboutOne,
        query: pageQuery,
        response: listOf(videoMessage),
    },
    read: {
        method: 'GET',
        path: '/messages/:id',
        summary: 'One video message',
        ...aboutOne,
        response: videoMessage,
    },
    markSeen: {
        method: 'POST',
        path: '/messages/:id/seen',
        summary: 'Mark a video message as seen by you',
        ...aboutOne,
        response: videoMessage,
    },
    setHidden: {
        method: 'PATCH',
        path: '/messages/:id',
        summary: 'Hide a video message from everyone but admins, or show it again',
        ...aboutOne,
        body: z.object({ hidden: z.boolean() }),
        response: videoMessage,
    },
    remove: {
        method: 'DELETE',
        path: '/messages/:id',
        summary: 'Delete a video message and its file',
        ...aboutOne,
        response: nothing,
    },
} as const satisfies Endpoints;
