import { intlZoneName } from '@carehome/contract/timeZones';
import { i18n } from '../../locales/i18n';

export type Instant = string | number | Date;

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const formats = {
    wall: { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric', hour12: false },
    zoneName: { year: 'numeric', timeZoneName: 'short' },
    heading: { weekday: 'long', day: 'numeric', month: 'long' },
    headingWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
    short: { day: 'numeric', month: 'short' },
    shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
    month: { month: 'long', year: 'numeric' },
    weekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Format = keyof typeof formats;

const formatters = new Map<string, Intl.DateTimeFormat>();

function format(name: Format, time: number, timeZone: string): string {
    const key = `${name} ${timeZone}`;
    let formatter = formatters.get(key);
    if (!formatter) {
        const locale = name === 'wall' ? 'en-US' : i18n.t('dateLocale');
        formatter = new Intl.DateTimeFormat(locale, { ...formats[name], timeZone: intlZoneName(timeZone) });
        formatters.set(key, formatter);
    }
    return formatter.format(time);
}

const toTime = (instant: Instant) => new Date(instant).getTime();

/** How far the zone's clocks are ahead of UTC. Read from formatted text, as `formatToParts` is unsound on iOS. */
function offsetAt(time: number, zone: string): number {
    const numbers = format('wall', time, zone).match(/\d+/g) ?? [];
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = numbers.map(Number);
    // Some engines write the hour after midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(time / MINUTE) * MINUTE;
}

function wallIso(instant: Instant, zone: string): string {
    const time = toTime(instant);
    return new Date(time + offsetAt(time, zone)).toISOString();
}

/** Every instant at which the zone's clocks read `wall`, earliest first: none or two around a clock change. */
function instantsAt(wall: number, zone: string): number[] {
    const offsets = new Set([offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)]);
    return [...offsets].map((offset) => wall - offset).filter((time) => time + offsetAt(time, zone) === wall);
}

export const deviceZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The zone's calendar day, as YYYY-MM-DD. */
export const dayKey = (instant: Instant, zone: string): string => wallIso(instant, zone).slice(0, 10);

/** The zone's time of day, as HH:MM. */
export const wallClock = (instant: Instant, zone: string): string => wallIso(instant, zone).slice(11, 16);

export const addDays = (day: string, days: number): string =>
    new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

export const formatDay = (day: string, style: Exclude<Format, 'wall' | 'zoneName'> = 'shortWithYear'): string =>
    format(style, Date.parse(day), 'UTC');

function nameDay(day: string, today: string, style: 'heading' | 'short'): string {
    if (day === today) return i18n.t('today');
    if (day === addDays(today, -1)) return i18n.t('yesterday');
    return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? style : `${style}WithYear`);
}

export const dayHeading = (day: string, zone: string, now: Instant = Date.now()): string =>
    nameDay(day, dayKey(now, zone), 'heading');

/** Names the zone when the device's clock reads differently, or when that hour happened twice. */
export function formatClock(instant: Instant, zone: string): string {
    const time = toTime(instant);
    const offset = offsetAt(time, zone);
    const clock = wallClock(time, zone);
    const sameAsDevice = offset === -new Date(time).getTimezoneOffset() * MINUTE;
    if (sameAsDevice && instantsAt(time + offset, zone).length === 1) return clock;
    return `${clock} ${format('zoneName', time, zone).split(/\s/).pop()}`;
}

export const formatMoment = (instant: Instant, zone: string, now: Instant = Date.now()): string =>
    i18n.t('dayAndTime', {
        day: nameDay(dayKey(instant, zone), dayKey(now, zone), 'short'),
        time: formatClock(instant, zone),
    });

/** A time that happened twice means the first; one that the clocks skipped moves forward with them. */
export function wallTimeToInstant(day: string, clock: string, zone: string): Date {
    const wall = Date.parse(`${day}T${clock}:00Z`);
    return new Date(instantsAt(wall, zone)[0] ?? wall - offsetAt(wall - DAY, zone));
}

/** Reads a time as people type it (9, 930, 9.30, 14h30, 2:30 pm) into HH:MM. */
export function parseClock(text: string): string | null {
    const typed = text.normalize('NFKC').toLowerCase().trim();
    const match = /^(\d{1,2})\s*[:.,h]?\s*([0-5]\d)?\s*(?:([ap])\.?m?\.?)?$/.exec(typed);
    if (!match) return null;
    const [, hourText, minute = '00', half] = match;
    const hour = Number(hourText);
    if (half ? hour < 1 || hour > 12 : hour > 23) return null;
    const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
    return `${String(hour24).padStart(2, '0')}:${minute}`;
}
