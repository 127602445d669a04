import { useEffect, useState } from 'react';
import { formatMoment, type Instant } from '../services/text/TimeFormat';
import { useAccount, useMe } from './useAccount';

/** The server's clock in milliseconds, renewed often enough for deadlines and for "Today" to turn into "Yesterday". */
export function useServerNow(everyMs = 15_000): number {
    const account = useAccount();
    const [now, setNow] = useState(() => account.serverNow());
    useEffect(() => {
        const timer = setInterval(() => setNow(account.serverNow()), everyMs);
        return () => clearInterval(timer);
    }, [account, everyMs]);
    return now;
}

/** Formats an instant on the home's clock, such as "Today, 14:05". */
export function useMoment(): (instant: Instant) => string {
    const account = useAccount();
    const zone = useMe().facility.time_zone;
    return (instant) => formatMoment(instant, zone, account.serverNow());
}
