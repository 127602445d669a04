import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, instant, listOf, nothing, pageQuery } from './fields';
import { uploadStatus } from './media';

export const videoMessage = z.object({
    id,
    resident_id: id,
    sender_id: id,
    /** Null for a relative who no longer shares a resident with the asker. */
    sender_name: z.string().nullable(),
    media_key: id,
    /** Only its sender sees a message that is not ready. */
    status: uploadStatus,
    /** Measured by the server, so null until the message is ready. */
    duration_s: z.number().nullable(),
    /** Such as `video/mp4; codecs="avc1.64001f, mp4a.40.2"`, so that a device can tell whether it can play it. */
    content_type: z.string().nullable(),
    /** The members who have played it, its sender aside. */
    seen_by: z.array(id),
    /** Only admins see a hidden message. */
    hidden: z.boolean(),
    /** When it became ready; until then, when its upload started. */
    created_at: instant,
    /** A signed link, null until the message is ready. */
    url: z.url().nullable(),
});
export type VideoMessage = z.infer<typeof videoMessage>;

/** A message is sent through the media calls, with the purpose `video`. */
export const messageEndpoints = {
    list: {
        method: 'GET',
        path: '/residents/:id/messages',
        summary: 'List a resident’s video messages, newest first',
        access: 'member',
        params: byId,
        query: pageQuery,
        response: listOf(videoMessage),
    },
    read: {
        method: 'GET',
        path: '/messages/:id',
        summary: 'One video message',
        access: 'member',
        params: byId,
        response: videoMessage,
    },
    markSeen: {
        method: 'POST',
        path: '/messages/:id/seen',
        summary: 'Mark a video message as seen by you',
        access: 'member',
        params: byId,
        response: videoMessage,
    },
    setHidden: {
        method: 'PATCH',
        path: '/messages/:id',
        summary: 'Hide a video message from everyone but admins, or show it again',
        access: 'member',
        params: byId,
        body: z.object({ hidden: z.boolean() }),
        response: videoMessage,
    },
    remove: {
        method: 'DELETE',
        path: '/messages/:id',
        summary: 'Delete a video message and its file',
        access: 'member',
        params: byId,
        response: nothing,
    },
} as const satisfies Endpoints;
