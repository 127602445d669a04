import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { aboutOne, id, listOf, nothing, pageQuery } from './fields';
import { mediaItem } from './media';

export const galleryPhoto = mediaItem.extend({
    uploader_id: id,
    /** Null for a relative who no longer shares a resident with the asker. */
    uploader_name: z.string().nullable(),
    caption: z.string().nullable(),
    thumbnail_url: z.url().nullable(),
});
export type GalleryPhoto = z.infer<typeof galleryPhoto>;

/** A photo is added through the media calls, with the purpose `photo`. */
export const galleryEndpoints = {
    list: {
        method: 'GET',
        path: '/residents/:id/photos',
        summary: 'List a resident’s photos, newest first',
        ...aboutOne,
        query: pageQuery,
        response: listOf(galleryPhoto),
    },
    read: {
        method: 'GET',
        path: '/photos/:id',
        summary: 'One photo',
        ...aboutOne,
        response: galleryPhoto,
    },
    setHidden: {
        method: 'PATCH',
        path: '/photos/:id',
        summary: 'Hide a photo from everyone but admins, or show it again',
        ...aboutOne,
        body: z.object({ hidden: z.boolean() }),
        response: galleryPhoto,
    },
    remove: {
        method: 'DELETE',
        path: '/photos/:id',
        summary: 'Delete a photo and its files',
        ...aboutOne,
        response: nothing,
    },
} as const satisfies Endpoints;
