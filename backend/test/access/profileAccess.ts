import { MEMBERS, READERS } from './callers';

export const routes = {
    'PATCH /me': { allowed: MEMBERS, request: () => ({ body: { avatar_key: null } }) },
    'GET /members/:id/photo': { allowed: READERS, request: ({ relative }) => ({ id: relative.id }) },
    'GET /me/notifications': { allowed: MEMBERS },
    'PATCH /me/notifications': { allowed: MEMBERS, request: () => ({ body: { diary_entry: false } }) },
};

export const tables = {
    notification_mutes: {
        readers: ['relative'],
        row: async ({ relative }) => {
            await relative.must.patch('/me/notifications', { video_message: false });
            return { member_id: relative.id };
        },
        changes: {
            'delete from notification_mutes': ['relative'],
            'update notification_mutes set member_id = app.member_id()': [],
        },
        inserts: () => ({ values: { type: 'pinned_post' }, by: MEMBERS }),
    },
    notification_mails: 'owner only',
    call_reminders: 'owner only',
};
