import type { AppNotification } from '@carehome/contract/notifications';
import { create } from 'zustand';

export type NotificationPermission = 'granted' | 'askable' | 'denied';

interface Notifications {
    /** Null until the system has been asked. */
    permission: NotificationPermission | null;
    /** Those that the system would not show, newest last. */
    notices: AppNotification[];
    /** A note is being written, so notices wait: one about another resident could pass for the note's subject. */
    quiet: boolean;
}

export const useNotificationStore = create<Notifications>(() => ({ permission: null, notices: [], quiet: false }));
