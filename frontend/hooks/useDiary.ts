import { diaryEndpoints, type Entry } from '@carehome/contract/diary';
import { itemEvent } from '@carehome/contract/events';
import { limits } from '@carehome/contract/limits';
import { countCharacters } from '@carehome/contract/text';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { isDenied, isRefusal } from '../services/api/ApiError';
import { findListedEntry } from '../services/cache/DiaryCache';
import { followDiaryEvent } from '../services/cache/DiaryEvents';
import { isFiltering, matchesFilter, type DiaryFilter } from '../services/cache/DiaryFilter';
import { inBackground } from '../services/runtime/Background';
import { useAccount, useMe } from './useAccount';
import { useConnection } from './useConnection';
import { useItem } from './useItem';
import { useList, type ListResult } from './useList';
import { useSocketEvent } from './useSocketEvent';

const TYPING_PAUSE_MS = 200;

function useAfterTyping(text: string): string {
    const [settled, setSettled] = useState(text);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text]);
    return settled;
}

/**
 * A resident's `whole` diary, and what is `shown` of it under the filter. Until the server answers, and offline, the
 * filter runs over the entries already on the device.
 */
export function useDiary(residentId: string, filter: DiaryFilter) {
    const zone = useMe().facility.time_zone;
    const { online } = useConnection();
    const params = { id: residentId };
    const filtering = isFiltering(filter);
    const typed = filter.q?.trim() ?? '';
    const q = useAfterTyping(typed);
    const searchTooLong = countCharacters(typed) > limits.searchText;
    const asking = filtering && online && q === typed && !searchTooLong;

    const whole = useList(diaryEndpoints.list, { params }, { persist: true });
    const found = useList(
        diaryEndpoints.list,
        { params, query: { ...filter, q: q || undefined } },
        { enabled: asking },
    );
    const answered = asking && !found.loading;
    const held = useMemo(
        () => (filtering && !answered ? whole.items.filter((entry) => matchesFilter(entry, filter, zone)) : []),
        [filtering, answered, whole.items, filter, zone],
    );

    const meanwhile: ListResult<Entry> = {
        ...whole,
        items: held,
        loading: online && !searchTooLong && held.length === 0,
        hasMore: false,
        loadMore: async () => undefined,
    };
    const filtered = answered ? found : meanwhile;
    return { whole, shown: filtering ? filtered : whole, savedOnly: filtering && !online, searchTooLong };
}

export function useEntry(id: string) {
    const account = useAccount();
    const { item, error, refresh } = useItem(diaryEndpoints.read, { params: { id } });

    useLayoutEffect(() => {
        const key = account.data.keyFor(diaryEndpoints.read, { params: { id } }, 'item', false);
        const listed = findListedEntry(account, id);
        if (listed) account.queries.setQueryData(key, listed, { updatedAt: 0 });
    }, [account, id]);

    return { entry: item, gone: isDenied(error) || isRefusal(error, 'bad_input'), error, refresh };
}

/** Mounted once while a member is signed in. */
export function useDiaryLive(): void {
    const account = useAccount();
    useSocketEvent(itemEvent, (event) => inBackground(followDiaryEvent(account, event)));
}
