import * as z from 'zod';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import { clientId, id, instant, optionalText } from './fields';
import { limits } from './limits';

export const mediaRefusals = {
    link_expired: [403, 'This link is too old. Ask for a new one.'],
} as const satisfies Refusals;

export const purpose = z.enum(['photo', 'video', 'diary', 'avatar']);
export type Purpose = z.infer<typeof purpose>;

const byKey = z.object({ key: id });

export const newUpload = z.object({
    client_id: clientId,
    purpose,
    resident_id: id.optional(),
    content_type: z.string().max(200),
    size: z.int().min(1),
    caption: optionalText(limits.caption),
});
export type NewUpload = z.output<typeof newUpload>;

export const mediaLinks = z.object({ url: z.url(), thumbnail_url: z.url().nullable(), expires_at: instant });
export type MediaLinks = z.infer<typeof mediaLinks>;

export const mediaEndpoints = {
    startUpload: {
        method: 'POST',
        path: '/media/uploads',
        summary: 'Get a signed address to PUT a file to',
        access: 'member',
        body: newUpload,
        response: z.object({ upload_url: z.url(), media_key: id }),
        status: 201,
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
} as const satisfies Endpoints;
