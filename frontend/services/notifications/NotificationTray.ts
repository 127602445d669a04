import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import type { NotificationPermission } from '../../store/notificationStore';

export interface TrayItem {
    /** An item replaces an earlier one with the same key. */
    key: string;
    title: string;
    body: string;
    /** Handed back when the item is tapped. The system stores it, so it holds ids only. */
    data: Record<string, unknown>;
}

/** The system's own notifications. All are local: no push token is ever asked for. */
export interface NotificationTray {
    /** A browser lets a page ask only after a tap. */
    mayAskUnprompted: boolean;
    permission(): Promise<NotificationPermission>;
    ask(): Promise<NotificationPermission>;
    openSettings?(): Promise<void>;
    /** Answers with whether the system took it. */
    show(item: TrayItem): Promise<boolean>;
    isShowing(key: string): Promise<boolean>;
    /** Replaces all that is scheduled. */
    schedule(items: (TrayItem & { at: number })[]): Promise<void>;
    clear(): Promise<void>;
    onOpen(listener: (data: unknown) => void): () => void;
}

const CHANNEL = 'care-home';

// On Android, `granted` stays true after the user turns notifications off.
const permissionOf = ({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission =>
    status === Notifications.PermissionStatus.GRANTED ? 'granted' : canAskAgain ? 'askable' : 'denied';

const request = ({ key, ...content }: TrayItem, trigger: Notifications.NotificationTriggerInput) =>
    Notifications.scheduleNotificationAsync({ identifier: key, content: { ...content, sound: true }, trigger });

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

export const tray: NotificationTray = {
    mayAskUnprompted: true,

    async permission() {
        // Android shows neither its question nor a notification before there is a channel.
        if (Platform.OS === 'android') {
            await Notifications.setNotificationChannelAsync(CHANNEL, {
                name: i18n.t('notifications:title'),
                importance: Notifications.AndroidImportance.HIGH,
            });
        }
        return permissionOf(await Notifications.getPermissionsAsync());
    },

    ask: async () => permissionOf(await Notifications.requestPermissionsAsync()),

    openSettings: () => Linking.openSettings(),

    async show(item) {
        await Notifications.cancelScheduledNotificationAsync(item.key);
        await request(item, Platform.OS === 'android' ? { channelId: CHANNEL } : null);
        return true;
    },

    isShowing: async (key) =>
        (await Notifications.getPresentedNotificationsAsync()).some((shown) => shown.request.identifier === key),

    async schedule(items) {
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const { at, ...item } of items) {
            await request(item, {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: at,
                channelId: CHANNEL,
            });
        }
    },

    async clear() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },

    onOpen(listener) {
        function open(response: Notifications.NotificationResponse | null) {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            listener(response.notification.request.content.data);
        }
        // The tap may be what started the app.
        open(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    },
};
