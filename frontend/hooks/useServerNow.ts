import { useEffect, useState } from 'react';
import { useAccount } from './useAccount';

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
