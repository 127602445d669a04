import { useSession } from '../../store/sessionStore';
import { lastTouchedAt, touched } from '../runtime/Activity';
import { inBackground } from '../runtime/Background';
import { accounts, isIdle } from './AccountService';

const CHECK_MS = 5000;

/** Compares clock readings and counts no ticks, since timers stand still while a device sleeps. */
export function checkIdle(): void {
    const { shared, account, needsPin } = useSession.getState();
    if (shared && (account || needsPin)) inBackground(accounts.lockIfIdle(lastTouchedAt()));
}

export function startIdleLock(): () => void {
    const timer = setInterval(checkIdle, CHECK_MS);
    // The first touch after a long sleep must not excuse the time before it.
    const unsubscribe = touched.subscribe(() => isIdle(lastTouchedAt()) && checkIdle());
    return () => {
        clearInterval(timer);
        unsubscribe();
    };
}
