import { useSession } from '../store/sessionStore';
import { accounts, isIdle } from './AccountService';
import { inBackground } from './Background';

const CHECK_MS = 5000;

let touchedAt = 0;

/** Compares clock readings and counts no ticks, since timers stand still while a device sleeps. */
export function checkIdle(): void {
    const { shared, account, needsPin } = useSession.getState();
    if (shared && (account || needsPin)) inBackground(accounts.lockIfIdle(touchedAt));
}

/** Someone touched the screen or typed. The first touch after a long sleep must not excuse the time before it. */
export function noteActivity(): void {
    if (isIdle(touchedAt)) checkIdle();
    touchedAt = Date.now();
}

export const untouchedFor = (): number => Date.now() - touchedAt;

export function startIdleLock(): () => void {
    const timer = setInterval(checkIdle, CHECK_MS);
    return () => clearInterval(timer);
}
