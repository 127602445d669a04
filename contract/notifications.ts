import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { id } from './fields';

export const notificationType = z.enum(['diary_entry', 'video_message', 'call_reminder', 'pinned_post']);
export type NotificationType = z.infer<typeof notificationType>;

/** Ids only. For a burst, `id` is its last item, and `resident_id` is null if it is about several residents. */
export const notificationPayload = z.object({ id, resident_id: id.nullable(), count: z.int().min(1) });
export type NotificationPayload = z.infer<typeof notificationPayload>;

export const notification = z.object({ type: notificationType, payload: notificationPayload });
export type AppNotification = z.infer<typeof notification>;

/** The socket message that raises a notification in the app. */
export const notificationMessage = z.object({ type: z.literal('notification'), notification });

/** The page of the app that a notification, or the link in its e-mail, opens. */
export function notificationPath({ type, payload }: AppNotification): string {
    const paths: Record<NotificationType, string> = {
        diary_entry: payload.resident_id ? '/diary' : '/residents',
        video_message: `/message/${payload.id}`,
        call_reminder: `/call/${payload.id}`,
        pinned_post: `/post/${payload.id}`,
    };
    return paths[type];
}

export const notificationSettings = z.record(notificationType, z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const notificationEndpoints = {
    readSettings: {
        method: 'GET',
        path: '/me/notifications',
        summary: 'Which types of notification you get',
        access: 'member',
        response: notificationSettings,
    },
    changeSettings: {
        method: 'PATCH',
        path: '/me/notifications',
        summary: 'Turn types of notification on or off, e-mails included',
        access: 'member',
        body: z.partialRecord(notificationType, z.boolean()),
        response: notificationSettings,
    },
} as const satisfies Endpoints;
