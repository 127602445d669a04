import { isStaff } from '@carehome/contract/roles';
import { useSession } from '../../store/sessionStore';
import { accounts } from '../account/AccountService';
import { socket } from '../api/SocketService';
import { noteActivity, untouchedFor } from './Activity';
import { inBackground } from './Background';
import type * as Phone from './BrowserPage';

const UPDATE_CHECK_MS = 30 * 60_000;
const QUIET_MS = 60_000;

/** Whether a reload would cost the user nothing: no typed text, open dialog, recording or call. */
function isAtRest(): boolean {
    const fields = [...document.querySelectorAll<HTMLInputElement>('textarea, input:not([type=checkbox])')];
    return (
        untouchedFor() > QUIET_MS &&
        fields.every((field) => !field.value) &&
        !document.querySelector('video, audio, [aria-modal=true], [contenteditable=true]')
    );
}

function followReleases(signal: AbortSignal): void {
    const { serviceWorker } = navigator;
    let controlled = Boolean(serviceWorker.controller);
    const onTakeOver = () => {
        if (controlled) setInterval(() => isAtRest() && location.reload(), 1000);
        controlled = true;
    };
    serviceWorker.addEventListener('controllerchange', onTakeOver, { signal });

    // Out of reach, or on a certificate that the browser only tolerates, this fails and the app runs on without it.
    const check = () => Promise.allSettled([serviceWorker.register('/sw.js').then((worker) => worker.update())]);
    const timer = setInterval(check, UPDATE_CHECK_MS);
    // A new release restarts the server, and so reconnects the socket.
    const unsubscribe = socket.subscribe(({ type }) => type === 'ready' && check());
    signal.addEventListener('abort', () => {
        clearInterval(timer);
        unsubscribe();
    });
    void check();
}

/** Asks the browser not to clear a carer's drafts when the disk runs low. */
function protectDrafts(): void {
    const { me } = useSession.getState();
    if (me && isStaff(me.role)) inBackground(navigator.storage.persist());
}

export const startBrowserPage: typeof Phone.startBrowserPage = () => {
    const running = new AbortController();
    const { signal } = running;
    for (const type of ['pointerdown', 'keydown', 'input', 'wheel']) {
        document.addEventListener(type, noteActivity, { capture: true, passive: true, signal });
    }
    signal.addEventListener('abort', accounts.onChange(protectDrafts));
    // Some private windows have no service workers.
    if (!__DEV__ && 'serviceWorker' in navigator) followReleases(signal);
    return () => running.abort();
};
