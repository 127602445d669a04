// The part of expo-notifications that the app uses, over a tray that tests can look into. It has no push tokens.
export const PermissionStatus = { GRANTED: 'granted' };
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const system = { status: 'denied', answer: 'denied', channels: [], presented: new Map(), scheduled: new Map() };
const listeners = new Set();
let lastResponse = null;

export function tap(request) {
    lastResponse = { notification: { request } };
    system.presented.delete(request.identifier);
    for (const listener of listeners) listener(lastResponse);
}

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id) => void system.channels.push(id);
export const getPermissionsAsync = async () => ({
    status: system.status,
    canAskAgain: system.status === 'undetermined',
});

export function requestPermissionsAsync() {
    system.status = system.answer;
    return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
    (request.trigger?.type ? system.scheduled : system.presented).set(request.identifier, request);
}

export const cancelScheduledNotificationAsync = async (identifier) => void system.scheduled.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const dismissAllNotificationsAsync = async () => system.presented.clear();
export const getPresentedNotificationsAsync = async () =>
    [...system.presented.values()].map((request) => ({ request }));
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}
