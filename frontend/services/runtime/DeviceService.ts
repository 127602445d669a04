import { accessEvent, itemEvent, type Envelope } from '@carehome/contract/events';
import { AppState } from 'react-native';
import { useConnectionStore } from '../../store/connectionStore';
import { checkAccess, startAccessWatch } from '../account/AccessWatch';
import { accounts } from '../account/AccountService';
import { checkIdle, startIdleLock } from '../account/IdleLock';
import { connection } from '../api/ConnectionService';
import { socket } from '../api/SocketService';
import { inBackground } from './Background';
import { startBrowserPage } from './BrowserPage';

const RECHECK_AGAIN_MS = 5000;

let recheckTimer: ReturnType<typeof setTimeout> | undefined;

/** One failed request must not leave withdrawn text behind. While offline, the reconnect is the next try. */
async function recheck(residentId: string | null = null): Promise<void> {
    if ((await accounts.active()?.data.recheck(residentId)) !== false) return;
    clearTimeout(recheckTimer);
    recheckTimer = setTimeout(() => {
        if (useConnectionStore.getState().state === 'online') inBackground(recheck());
    }, RECHECK_AGAIN_MS);
}

function catchUp(): void {
    inBackground(accounts.refreshMembers());
    inBackground(recheck());
}

function followEvent(message: Envelope): void {
    const account = accounts.active();
    if (!account) return;
    if (message.type === 'access.changed') inBackground(accounts.dropCachedFiles(account));
    if (message.type === 'ready' || message.type === 'access.changed') catchUp();
    if (message.type === 'resident.changed') inBackground(recheck(accessEvent.parse(message).resident_id));
    if (message.type === 'diary.withdrawn') inBackground(recheck(itemEvent.parse(message).resident_id));
    if (message.type === 'intranet.changed') inBackground(recheck());
}

/** Starts everything that runs as long as the app does, and answers with the function that stops it. */
export function startDevice(): () => void {
    const foreground = AppState.addEventListener('change', (state) => {
        checkIdle();
        if (state !== 'active') return;
        connection.check();
        socket.wake();
        checkAccess();
    });
    const followAccount = () => socket.use(accounts.active()?.tokens ?? null);
    const stops = [
        () => foreground.remove(),
        () => socket.use(null),
        () => clearTimeout(recheckTimer),
        accounts.onChange(followAccount),
        socket.subscribe(followEvent),
        socket.onLoss(() => connection.check()),
        useConnectionStore.subscribe(({ state }) => {
            if (state !== 'online') return;
            socket.wake();
            catchUp();
            inBackground(accounts.settle());
        }),
        connection.start(),
        accounts.start(),
        startIdleLock(),
        startAccessWatch(),
        startBrowserPage(),
    ];
    followAccount();
    return () => stops.forEach((stop) => stop());
}
