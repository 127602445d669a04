import { editRight } from '@carehome/contract/diaryRules';
import { limits } from '@carehome/contract/limits';
import type { Resident } from '@carehome/contract/residents';
import { isStaff } from '@carehome/contract/roles';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { PagedList } from '../../components/kit/PagedList';
import { EmptyState } from '../../components/kit/ScreenState';
import { useMe } from '../../hooks/useAccount';
import { useServerNow } from '../../hooks/useClock';
import { useDiary } from '../../hooks/useDiary';
import { usePendingNotes } from '../../hooks/useOutbox';
import { isFiltering, type DiaryFilter } from '../../services/cache/DiaryFilter';
import { dayHeading, dayKey, formatMoment } from '../../services/text/TimeFormat';
import { space } from '../../styles/scales';
import { DiaryEntryCard } from './DiaryEntryCard';
import { DiaryFilterBar } from './DiaryFilterBar';
import { withDayHeadings, type DiaryRow } from './DiaryRows';
import { PendingNoteCard } from './unsent/PendingNoteCard';
import { useDiaryUnread } from './useDiaryUnread';

interface Props {
    resident: Resident;
    filter: DiaryFilter;
    onFilter(filter: DiaryFilter): void;
}

export function DiaryList({ resident, filter, onFilter }: Props) {
    const { t } = useTranslation('diary');
    const me = useMe();
    const zone = me.facility.time_zone;
    const now = useServerNow();
    const today = dayKey(now, zone);
    const filtering = isFiltering(filter);
    const { whole, shown, savedOnly, searchTooLong } = useDiary(resident.id, filter);
    const pending = usePendingNotes(resident.id, whole.items);
    const { isNew, buried, dismissBuried } = useDiaryUnread(resident, whole, !filtering);
    const entryRows = useMemo(() => withDayHeadings(shown.items, zone), [shown.items, zone]);
    const rows = useMemo(
        () => [...pending.map((note) => ({ id: note.draft.id, note })), ...entryRows],
        [pending, entryRows],
    );

    const list = useRef<FlatList<DiaryRow>>(null);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

    function renderRow(row: DiaryRow) {
        if ('note' in row) return <PendingNoteCard {...row.note} />;
        const { entry, day } = row;
        return entry ? (
            <DiaryEntryCard
                entry={entry}
                today={today}
                isNew={isNew(entry)}
                editable={editRight(entry, me, now) === 'free'}
                search={filter.q}
            />
        ) : (
            <AppText testID="diary-day" variant="heading" style={styles.sectionHeading}>
                {dayHeading(day, zone, now)}
            </AppText>
        );
    }

    function showBuried(occurredAt: string) {
        dismissBuried();
        onFilter({ until: dayKey(occurredAt, zone) });
    }

    const header = (
        <>
            {(filtering || whole.items.length > 0) && <DiaryFilterBar filter={filter} onChange={onFilter} />}
            {resident.archived && <Banner icon={Archive} message={t('archived', { name: resident.name })} />}
            {savedOnly && <Banner message={t('filter.savedOnly')} />}
            {searchTooLong && <Banner tone="alert" message={t('filter.tooLong', { count: limits.searchText })} />}
            {buried && !filtering && (
                <Banner
                    message={t('late.message', { when: formatMoment(buried.occurred_at, zone, now) })}
                    action={{ label: t('late.show'), onPress: () => showBuried(buried.occurred_at) }}
                />
            )}
        </>
    );

    const empty = filtering ? (
        <EmptyState
            icon={SearchX}
            title={t('filter.none')}
            message={t('filter.noneHint')}
            action={{ label: t('filter.clear'), onPress: () => onFilter({}) }}
        />
    ) : (
        <EmptyState
            icon={BookOpen}
            title={t('empty.title')}
            message={t(isStaff(me.role) ? 'empty.staff' : 'empty.family', { name: resident.name })}
        />
    );

    return (
        <PagedList<DiaryRow>
            ref={list}
            testID="diary-list"
            list={shown}
            items={rows}
            renderItem={({ item }) => renderRow(item)}
            header={header}
            empty={empty}
            windowSize={7}
        />
    );
}

const styles = StyleSheet.create({
    sectionHeading: { marginTop: space.sm },
});
