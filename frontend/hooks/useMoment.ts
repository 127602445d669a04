import { formatMoment } from '../services/text/TimeFormat';
import { useAccount, useMe } from './useAccount';

/** Formats an instant on the home's clock, such as "Today, 14:05". */
export function useMoment(): (instant: string) => string {
    const account = useAccount();
    const zone = useMe().facility.time_zone;
    return (instant) => formatMoment(instant, zone, account.serverNow());
}
