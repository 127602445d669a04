import { callEndpoints } from '@carehome/contract/calls';
import {
    notificationEndpoints,
    notificationMessage,
    notificationPath,
    notificationRules,
} from '@carehome/contract/notifications';
import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import {
    askPermission,
    checkPermission,
    followTaps,
    raiseNotification,
    scheduleCallReminders,
} from '../services/notifications/NotificationService';
import { tray } from '../services/notifications/NotificationTray';
import { inBackground } from '../services/runtime/Background';
import { useNotificationStore } from '../store/notificationStore';
import { useResidentStore } from '../store/residentStore';
import { useAccount } from './useAccount';
import { useItem } from './useItem';
import { useList } from './useList';
import { useSocketEvent } from './useSocketEvent';

export const useNotificationSettings = () => useItem(notificationEndpoints.readSettings, undefined, { persist: true });

async function askIfFitting(): Promise<void> {
    if ((await checkPermission()) === 'askable' && tray.mayAskUnprompted) await askPermission();
}

function usePermission(): void {
    useEffect(() => {
        inBackground(askIfFitting());
        // It may have been changed in the system's settings.
        const returning = AppState.addEventListener('change', (state) => {
            if (state === 'active') inBackground(checkPermission());
        });
        return () => returning.remove();
    }, []);
}

function useCallReminders(): void {
    const account = useAccount();
    const granted = useNotificationStore(({ permission }) => permission === 'granted');
    const wanted = useNotificationSettings().item?.call_reminder;
    const { items, loading, error } = useList(callEndpoints.mine);
    // An app that starts offline keeps the reminders that it has.
    const known = wanted !== undefined && !loading && !error;
    useEffect(() => {
        if (granted && known) inBackground(scheduleCallReminders(account, wanted ? items : []));
    }, [account, granted, known, wanted, items]);
}

/** Holds notices back while this screen is in front. */
export function useQuiet(): void {
    useFocusEffect(
        useCallback(() => {
            useNotificationStore.setState({ quiet: true });
            return () => useNotificationStore.setState({ quiet: false });
        }, []),
    );
}

/** Raises the signed-in member's notifications, except for what they are looking at. */
export function useNotificationsLive(): void {
    const account = useAccount();
    const pathname = usePathname();
    usePermission();
    useCallReminders();
    useEffect(() => followTaps(account), [account]);
    useEffect(() => () => useNotificationStore.setState({ notices: [] }), []);

    useSocketEvent(notificationMessage, ({ notification }) => {
        const { type, payload } = notification;
        const rightResident =
            !notificationRules[type].gathered || payload.resident_id === useResidentStore.getState().residentId;
        const inView =
            AppState.currentState === 'active' && pathname === notificationPath(notification) && rightResident;
        if (!inView) inBackground(raiseNotification(account, notification));
    });
}
