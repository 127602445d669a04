import { joinOpensAt, type Call } from '@carehome/contract/calls';
import {
    notification,
    notificationPath,
    notificationRules,
    type AppNotification,
} from '@carehome/contract/notifications';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import * as z from 'zod';
import { i18n } from '../../locales/i18n';
import { useNotificationStore } from '../../store/notificationStore';
import { useResidentStore } from '../../store/residentStore';
import type { Account } from '../account/Account';
import { accounts } from '../account/AccountService';
import { inBackground } from '../runtime/Background';
import { HOME } from '../runtime/Navigation';
import { withMutex } from '../storage/Mutex';
import { tray, type TrayItem } from './NotificationTray';

/** A reminder that an earlier release scheduled may be tapped in this one. */
const trayData = z.object({ version: z.literal(1), member_id: z.string(), notification });

export const titleOf = ({ type, payload }: AppNotification): string =>
    i18n.t(`notifications:types.${type}.raised`, { count: payload.count });

/** Gathered ones about one resident share a key, so that they never pile up. */
export const keyOf = ({ type, payload }: AppNotification): string =>
    `${type}/${notificationRules[type].gathered ? payload.resident_id : payload.id}`;

/** Names nobody, since a lock screen shows it. */
const trayItem = (account: Account, raised: AppNotification): TrayItem => ({
    key: keyOf(raised),
    title: titleOf(raised),
    body: i18n.t('notifications:tapToOpen'),
    data: { version: 1, member_id: account.id, notification: raised } satisfies z.infer<typeof trayData>,
});

const noticesWithout = (raised: AppNotification) =>
    useNotificationStore.getState().notices.filter((notice) => keyOf(notice) !== keyOf(raised));

export const dismissNotice = (raised: AppNotification) =>
    useNotificationStore.setState({ notices: noticesWithout(raised) });

export async function checkPermission() {
    const permission = await tray.permission();
    useNotificationStore.setState({ permission });
    return permission;
}

export async function askPermission(): Promise<void> {
    useNotificationStore.setState({ permission: await tray.ask() });
}

/** Through the system where it allows that, and otherwise as a notice inside the app. */
export async function raiseNotification(account: Account, raised: AppNotification): Promise<void> {
    // The system would put its banner over the editor's title.
    const waits = useNotificationStore.getState().quiet && AppState.currentState === 'active';
    if ((await checkPermission()) === 'granted' && !waits) {
        // The device's own reminder of this call may have come first.
        if (raised.type === 'call_reminder' && (await tray.isShowing(keyOf(raised)))) return;
        if (await tray.show(trayItem(account, raised))) return;
    }
    useNotificationStore.setState({ notices: [...noticesWithout(raised), raised] });
}

export function openNotification(raised: AppNotification): void {
    const { resident_id } = raised.payload;
    dismissNotice(raised);
    if (resident_id) useResidentStore.getState().choose(resident_id);
    // One about several residents opens the picker, which goes back to what lies under it.
    else if (notificationRules[raised.type].gathered) router.navigate(HOME);
    router.navigate(notificationPath(raised));
}

/** On a shared device, one carer's notification opens nothing for another. */
export const followTaps = (account: Account): (() => void) =>
    tray.onOpen((data) => {
        const tapped = trayData.safeParse(data).data;
        if (tapped?.member_id === account.id) openNotification(tapped.notification);
    });

/** These reach a closed app. They replace those scheduled before. */
export function scheduleCallReminders(account: Account, calls: Call[]): Promise<void> {
    return withMutex('call-reminders', () => {
        const reminders = calls.map((call) => ({
            ...trayItem(account, {
                type: 'call_reminder',
                payload: { id: call.id, resident_id: call.resident_id, count: 1 },
            }),
            at: joinOpensAt(call) - account.clockOffset,
        }));
        return tray.schedule(reminders.filter(({ at }) => at > Date.now()));
    });
}

accounts.onWipe((_account, reason) => {
    if (reason === 'signed_out' && !accounts.active()) inBackground(withMutex('call-reminders', tray.clear));
});
