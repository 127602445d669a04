import type { Comment } from '@carehome/contract/comments';
import type { Entry } from '@carehome/contract/diary';
import type { Resident } from '@carehome/contract/residents';
import { i18n } from '../../locales/i18n';

export type Narrowing = Pick<Comment, 'staff_only' | 'health_note'>;

export const narrowingOf = ({ staff_only, category }: Pick<Entry, 'staff_only' | 'category'>): Narrowing => ({
    staff_only,
    health_note: category === 'health_note',
});

/** Tells a member of staff who will read their words in this resident's diary. More than `mostNames` are counted instead. */
export function whoReads(
    resident: Resident | undefined,
    { staff_only, health_note }: Narrowing,
    mostNames = Infinity,
): string {
    if (staff_only) return i18n.t('diary:readers.staff');
    if (!resident) return i18n.t('diary:readers.unnamed');
    const names = resident.readers
        .filter((reader) => reader.health_notes || !health_note)
        .map((reader) => reader.display_name);
    if (names.length === 0) return i18n.t('diary:readers.later');
    if (names.length > mostNames) return i18n.t('diary:readers.counted', { count: names.length });
    return i18n.t('diary:readers.named', {
        count: names.length,
        others: names.slice(0, -1).join(', '),
        last: names.at(-1) ?? '',
    });
}

/** A name as it was at the time. The server adds today's for staff, if it is another. */
export const bothNames = (then: string, now: string | null): string =>
    now ? i18n.t('bothNames', { then, now }) : then;
