import type { Entry } from '@carehome/contract/diary';
import type { Category } from '@carehome/contract/entryContent';
import { foldForSearch } from '@carehome/contract/text';
import { dayKey } from '../text/TimeFormat';

export interface DiaryFilter {
    q?: string;
    category?: Category;
    until?: string;
}

export const isFiltering = ({ q, category, until }: DiaryFilter): boolean => Boolean(q?.trim() || category || until);

/** Whether the server would list `entry` under this filter. */
export function matchesFilter(entry: Entry, { q, category, until }: DiaryFilter, zone: string): boolean {
    if (category && entry.category !== category) return false;
    if (until && dayKey(entry.occurred_at, zone) > until) return false;
    if (!q?.trim()) return true;
    const text = foldForSearch(entry.text ?? '');
    return foldForSearch(q)
        .split(' ')
        .every((word) => text.includes(word));
}
