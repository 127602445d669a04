export default {
    title: 'Notifications',
    detail: 'Choose what you are told about',
    tellMe: 'Tell me about',
    types: {
        diary_entry: { label: 'Diary entries', detail: 'When staff add one' },
        video_message: { label: 'Video messages', detail: 'By e-mail when the app is closed' },
        call_reminder: { label: 'Calls', detail: '10 minutes before. By e-mail when the app is closed' },
        pinned_post: { label: 'Pinned posts', detail: 'When an admin pins one on the intranet' },
    },
    reach: 'Diary entries and posts are announced only while the app is open. No notification says what was written.',
    permission: {
        askable: 'Notifications appear only inside the app until you allow them on this device.',
        denied: 'This device blocks notifications from Care Home, so they appear only inside the app.',
        allow: 'Allow notifications',
        settings: 'Open settings',
    },
    raised: {
        diary_entry_one: 'New diary entry',
        diary_entry_other: '{{count}} new diary entries',
        video_message: 'New video message',
        call_reminder: 'Time for your video call',
        pinned_post: 'New pinned post',
    },
    tapToOpen: 'Tap to open',
    about: 'About {{name}}',
    dismiss: 'Dismiss notification',
} as const;
