import type { Entry } from '@carehome/contract/diary';
import type { PendingNote } from '../../hooks/useOutbox';
import { dayKey } from '../../services/text/TimeFormat';

type DatedRow = { id: string; day: string; entry?: Entry };
export type DiaryRow = DatedRow | { id: string; note: PendingNote };

// Working out a day in a time zone is slow, and thousands of unchanged entries come by at each live update.
const knownDays = new WeakMap<Entry, string>();

/** The entries, with a row that has no entry as the heading before each day of the home's calendar. */
export function withDayHeadings(entries: Entry[], zone: string): DatedRow[] {
    const rows: DatedRow[] = [];
    for (const entry of entries) {
        const day = knownDays.get(entry) ?? dayKey(entry.occurred_at, zone);
        knownDays.set(entry, day);
        if (rows.at(-1)?.day !== day) rows.push({ id: day, day });
        rows.push({ id: entry.id, day, entry });
    }
    return rows;
}
