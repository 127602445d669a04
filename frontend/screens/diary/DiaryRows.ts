import type { Entry } from '@carehome/contract/diary';
import { dayKey } from '../../services/TimeFormat';

export type DiaryRow = { id: string; day: string; entry?: Entry };

// Working out a day in a time zone is slow, and thousands of unchanged entries come by at each live update.
const knownDays = new WeakMap<Entry, string>();

/** The entries, with a row that has no entry as the heading before each day of the home's calendar. */
export function withDayHeadings(entries: Entry[], zone: string): DiaryRow[] {
    const rows: DiaryRow[] = [];
    for (const entry of entries) {
        const day = knownDays.get(entry) ?? dayKey(entry.occurred_at, zone);
        knownDays.set(entry, day);
        if (rows.at(-1)?.day !== day) rows.push({ id: day, day });
        rows.push({ id: entry.id, day, entry });
    }
    return rows;
}
