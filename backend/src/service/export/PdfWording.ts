import type { TextStyle } from './PdfSheets';

const SOFT = '#414b5a';
export const INDENT = 18;

export const styles = {
    title: { size: 18, bold: true },
    note: { size: 9, colour: SOFT },
    part: { size: 14, bold: true, spaceAbove: 28, roomNeeded: 120 },
    day: { size: 12, bold: true, spaceAbove: 16, roomNeeded: 80 },
    entry: { size: 10, bold: true, spaceAbove: 9, roomNeeded: 44 },
    text: { size: 10.5 },
    aside: { size: 9, colour: SOFT, indent: INDENT, spaceAbove: 4, roomNeeded: 28 },
    asideText: { size: 9.5, indent: INDENT },
} satisfies Record<string, TextStyle>;

export const joined = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const bothNames = (then: string, now: string | null) => (now ? `${then} (now ${now})` : then);

/** Every time names its zone, so that the hour that repeats each autumn can be told apart. */
export function timeFormats(timeZone: string) {
    const clock = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' } as const;
    function formatter(options: Intl.DateTimeFormatOptions): (instant: string) => string {
        const format = new Intl.DateTimeFormat('en-GB', { timeZone, ...options });
        return (instant) => format.format(new Date(instant));
    }
    return {
        date: formatter({ dateStyle: 'long' }),
        day: formatter({ dateStyle: 'full' }),
        clock: formatter(clock),
        moment: formatter({ day: 'numeric', month: 'short', year: 'numeric', ...clock }),
    };
}
