import { i18n } from '../../locales/i18n';
import { dayKey, deviceZone, formatClock, formatDay, wallClock, type Instant } from '../../services/text/TimeFormat';

const reading = (instant: Instant, zone: string) => dayKey(instant, zone) + wallClock(instant, zone);

/** The same moment on the home's clock, unless the device's reads the same. "Today" would not say whose today. */
export function atHome(instant: Instant, homeZone: string): string | null {
    if (reading(instant, homeZone) === reading(instant, deviceZone())) return null;
    const day = formatDay(dayKey(instant, homeZone), 'short');
    return i18n.t('calls:atHome', { time: i18n.t('dayAndTime', { day, time: formatClock(instant, homeZone) }) });
}
