import * as z from 'zod';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import { clientId, id, instant, nothing, optionalText, typedChoice } from './fields';
import { limits } from './limits';

/** Faults of the file itself: sending it again cannot help. */
const badFileRefusals = {
    photo_too_large: [413, 'This photo is over 15 MB. Choose a smaller one.'],
    photo_too_many_pixels: [400, 'This photo has over 100 megapixels. Choose a smaller one.'],
    not_a_photo: [400, 'This is not a JPEG, PNG or HEIC photo.'],
    photo_damaged: [400, 'This photo is damaged or cut short, so it cannot be opened.'],
    video_too_large: [413, 'This video is over 200 MB.'],
    video_too_long: [400, 'This video is longer than 3 minutes.'],
    not_a_video: [400, 'This is not an MP4, MOV or WebM video.'],
    video_damaged: [400, 'This video is damaged or cut short.'],
    video_without_picture: [400, 'This file has no picture, so it cannot be sent as a video message.'],
} as const satisfies Refusals;
export type BadFileCode = keyof typeof badFileRefusals;

export const isBadFile = (code: string | undefined): code is BadFileCode =>
    code !== undefined && Object.hasOwn(badFileRefusals, code);

export const mediaRefusals = {
    ...badFileRefusals,
    link_expired: [403, 'This link is no longer valid. Ask for a new one.'],
    upload_incomplete: [400, 'The file was cut short or has not arrived. Send it again.'],
    upload_too_large: [413, 'The file is larger than the size given when its upload started.'],
    already_confirmed: [409, 'This file is confirmed, so it cannot be replaced.'],
    photo_not_ready: [409, 'This photo is not one that you uploaded for this purpose and confirmed.'],
    range_not_satisfiable: [416, 'The file has no such range of bytes.'],
    upload_limit: [
        429,
        'You have reached the limit of 2 GB, or 1,000 photos and videos, in 24 hours. This one can be sent later.',
    ],
} as const satisfies Refusals;

export const LINK_SECONDS = 15 * 60;

export const purpose = z.enum(['photo', 'video', 'diary', 'avatar']);
export type Purpose = z.infer<typeof purpose>;

export const uploadStatus = z.enum(['uploading', 'ready', 'failed']);
export type UploadStatus = z.infer<typeof uploadStatus>;

/** What a photo and a video message have in common. */
export const mediaItem = z.object({
    id,
    resident_id: id,
    media_key: id,
    /** Only whoever sent it sees one that is not ready. */
    status: uploadStatus,
    /** Only admins see a hidden one. */
    hidden: z.boolean(),
    /** When it became ready; until then, when its upload started. */
    created_at: instant,
    /** A signed link, null until it is ready. */
    url: z.url().nullable(),
});

export const rendition = z.enum(['full', 'thumbnail']);
export type Rendition = z.infer<typeof rendition>;
export type LinkUse = Rendition | 'upload';

const byKey = z.object({ key: id });
const signed = z.object({ token: z.string().max(500) });

/** `content_type` is only a hint: a file is judged by its content. */
export const newUpload = z
    .object({
        client_id: clientId,
        purpose: typedChoice(purpose),
        resident_id: id.nullish(),
        content_type: z.string().max(200),
        size: z.int().min(1, 'This file is empty.'),
        caption: optionalText(limits.caption),
    })
    .refine((upload) => upload.resident_id || upload.purpose === 'diary' || upload.purpose === 'avatar', {
        path: ['resident_id'],
        error: 'Choose a resident.',
    });
export type NewUpload = z.output<typeof newUpload>;

export const mediaLinks = z.object({ url: z.url(), thumbnail_url: z.url().nullable(), expires_at: instant });

export const MAX_CHECKED_KEYS = 2000;
const mediaKeys = z.object({ keys: z.array(id).max(MAX_CHECKED_KEYS) });

export const mediaEndpoints = {
    startUpload: {
        method: 'POST',
        path: '/media/uploads',
        summary: 'Get a signed address to PUT a file to',
        access: 'member',
        body: newUpload,
        response: z.object({ upload_url: z.url(), media_key: id, status: uploadStatus }),
        status: 201,
    },
    sendFile: {
        method: 'PUT',
        path: '/media/:key/upload',
        summary: 'Send a file’s bytes to its signed upload address',
        access: 'public',
        params: byKey,
        query: signed,
        response: nothing,
    },
    confirm: {
        method: 'POST',
        path: '/media/:key/confirm',
        summary: 'Have an uploaded file checked and made ready',
        access: 'member',
        params: byKey,
        response: z.object({ media_key: id, status: z.literal('ready') }),
    },
    links: {
        method: 'GET',
        path: '/media/:key/links',
        summary: 'Get links to a file that last 15 minutes',
        access: 'member',
        params: byKey,
        response: mediaLinks,
    },
    fetchFile: {
        method: 'GET',
        path: '/media/:key/file/:rendition',
        summary: 'Fetch a file, or a range of it, through a signed link',
        access: 'public',
        params: byKey.extend({ rendition }),
        query: signed,
    },
    readable: {
        method: 'POST',
        path: '/media/readable',
        summary: 'Tell which of the files in a device’s cache the asker may still read',
        access: 'member',
        body: mediaKeys,
        response: mediaKeys,
    },
} as const satisfies Endpoints;
