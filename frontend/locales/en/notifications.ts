import {
    notificationRules,
    notificationType,
    type NotificationRule,
    type NotificationType,
} from '@carehome/contract/notifications';

type Texts = Record<NotificationType, Required<NotificationRule['text']>>;

export default {
    title: 'Notifications',
    detail: 'Choose what you are told about',
    tellMe: 'Tell me about',
    types: Object.fromEntries(notificationType.options.map((type) => [type, notificationRules[type].text])) as Texts,
    reach: 'Diary entries and posts are announced only while the app is open. No notification says what was written.',
    permission: {
        askable: 'Notifications appear only inside the app until you allow them on this device.',
        denied: 'This device blocks notifications from Care Home, so they appear only inside the app.',
        allow: 'Allow notifications',
        settings: 'Open settings',
    },
    tapToOpen: 'Tap to open',
    about: 'About {{name}}',
    dismiss: 'Dismiss notification',
} as const;
