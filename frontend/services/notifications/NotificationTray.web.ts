import { Signal } from '../runtime/Signal';
import type { NotificationTray } from './NotificationTray';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

const opened = new Signal<[data: unknown]>();
const showing = new Map<string, Notification>();

export const tray: NotificationTray = {
    mayAskUnprompted: false,

    // Safari on an iPhone has no Notification outside an installed app.
    permission: async () => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'denied'),

    ask: async () => PERMISSIONS[await Notification.requestPermission()],

    async show({ key, title, body, data }) {
        // A replacement under the same tag would arrive silently.
        showing.get(key)?.close();
        try {
            const shown = new Notification(title, { body, tag: key });
            shown.onclick = () => {
                window.focus();
                shown.close();
                opened.emit(data);
            };
            showing.set(key, shown);
            return true;
        } catch (error) {
            // Phones' browsers grant the permission, but refuse this constructor.
            if (error instanceof TypeError) return false;
            throw error;
        }
    },

    isShowing: async (key) => showing.has(key),

    // A closed tab can raise nothing, and an open one gets the server's reminder.
    schedule: async () => undefined,

    async clear() {
        for (const shown of showing.values()) shown.close();
        showing.clear();
    },

    onOpen: opened.subscribe,
};
