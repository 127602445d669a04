import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, instant, listOf, nothing, pageQuery } from './fields';
import { uploadStatus } from './media';

export const galleryPhoto = z.object({
    id,
    resident_id: id,
    uploader_id: id,
    /** Null for a relative who no longer shares a resident with the asker. */
    uploader_name: z.string().nullable(),
    media_key: id,
    caption: z.string().nullable(),
    /** Only its uploader sees a photo that is not ready. */
    status: uploadStatus,
    /** Only admins see a hidden photo. */
    hidden: z.boolean(),
    /** When it became ready; until then, when its upload started. */
    created_at: instant,
    /** Signed links, null until the photo is ready. */
    url: z.url().nullable(),
    thumbnail_url: z.url().nullable(),
});
export type GalleryPhoto = z.infer<typeof galleryPhoto>;

/** A photo is added through the media calls, with the purpose `photo`. */
export const galleryEndpoints = {
    list: {
        method: 'GET',
        path: '/residents/:id/photos',
        summary: 'List a resident’s photos, newest first',
        access: 'member',
        params: byId,
        query: pageQuery,
        response: listOf(galleryPhoto),
    },
    read: {
        method: 'GET',
        path: '/photos/:id',
        summary: 'One photo',
        access: 'member',
        params: byId,
        response: galleryPhoto,
    },
    setHidden: {
        method: 'PATCH',
        path: '/photos/:id',
        summary: 'Hide a photo from everyone but admins, or show it again',
        access: 'member',
        params: byId,
        body: z.object({ hidden: z.boolean() }),
        response: galleryPhoto,
    },
    remove: {
        method: 'DELETE',
        path: '/photos/:id',
        summary: 'Delete a photo and its files',
        access: 'member',
        params: byId,
        response: nothing,
    },
} as const satisfies Endpoints;
