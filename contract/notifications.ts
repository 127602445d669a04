import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { id } from './fields';

/** Ids only. For a burst, `id` is its last item, and `resident_id` is null if it is about several residents. */
export const notificationPayload = z.object({ id, resident_id: id.nullable(), count: z.int().min(1) });
export type NotificationPayload = z.infer<typeof notificationPayload>;

export interface NotificationRule {
    /** The database's event that raises it. */
    event: string;
    /** An audience in rules/notifications.sql. Whoever caused the event, or cannot see its item, is never told. */
    to: 'readers' | 'readers_but_author' | 'call_party';
    /** Family can never see its item, so they get no switch for it. */
    staffOnly?: true;
    /** Several in a row arrive as one, which is about their resident and not about an item. */
    gathered?: true;
    /** The page of the app that it, or the link in its mail, opens. */
    path(payload: NotificationPayload): string;
    /** `label` and `detail` are its switch's. No text names anyone, since a lock screen or an inbox shows it. */
    text: { label: string; detail: string; raised: string; raised_other?: string };
    /** For those with no app open. `table` holds the item, and a mail that cannot go out within `hours` is dropped. */
    mail?: { table: string; subject: string; opening: string; hours: number };
}

const rules = {
    diary_entry: {
        event: 'diary.created',
        to: 'readers',
        gathered: true,
        path: ({ resident_id }) => (resident_id ? '/diary' : '/residents'),
        text: {
            label: 'Diary entries',
            detail: 'When staff add one',
            raised: 'New diary entry',
            raised_other: '{{count}} new diary entries',
        },
    },
    video_message: {
        event: 'message.created',
        to: 'readers',
        path: ({ id }) => `/message/${id}`,
        text: { label: 'Video messages', detail: 'By e-mail when the app is closed', raised: 'New video message' },
        mail: {
            table: 'video_messages',
            subject: 'A new video message in Care Home',
            opening: 'There is a new video message. Watch it in the app:',
            hours: 24,
        },
    },
    call_reminder: {
        event: 'call.reminder',
        to: 'call_party',
        path: ({ id }) => `/call/${id}`,
        text: {
            label: 'Calls',
            detail: '10 minutes before. By e-mail when the app is closed',
            raised: 'Time for your video call',
        },
        mail: {
            table: 'calls',
            subject: 'Your video call in Care Home',
            opening: 'You have a video call that starts within 10 minutes, or has just begun. Join it in the app:',
            hours: 1,
        },
    },
    pinned_post: {
        event: 'post.pinned',
        to: 'readers_but_author',
        staffOnly: true,
        path: ({ id }) => `/post/${id}`,
        text: { label: 'Pinned posts', detail: 'When an admin pins one on the intranet', raised: 'New pinned post' },
    },
} satisfies Record<string, NotificationRule>;

export type NotificationType = keyof typeof rules;
export const notificationRules: Record<NotificationType, NotificationRule> = rules;
export const notificationType = z.enum(Object.keys(rules) as NotificationType[]);

export const typesRaisedBy = (event: string) => notificationType.options.filter((type) => rules[type].event === event);

export const notification = z.object({ type: notificationType, payload: notificationPayload });
export type AppNotification = z.infer<typeof notification>;

/** The socket message that raises a notification in the app. */
export const notificationMessage = z.object({ type: z.literal('notification'), notification });

export const notificationPath = ({ type, payload }: AppNotification): string => rules[type].path(payload);

/** By type. A newer server may have types that this app does not know, and an older one may lack some. */
export const notificationSettings = z.record(z.string(), z.boolean());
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
