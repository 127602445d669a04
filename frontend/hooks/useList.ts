import type { Endpoint } from '@carehome/contract/endpoint';
import type { List } from '@carehome/contract/fields';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Input, RequestParts } from '../services/api/ApiClient';
import type { ItemOf } from '../services/cache/QueryKeys';
import { useAccount } from './useAccount';
import { useConnection } from './useConnection';
import { errorToShow, type ReadOptions } from './useItem';

export interface ListResult<Item> {
    items: Item[];
    /** There is nothing to show yet. */
    loading: boolean;
    error: Error | null;
    hasMore: boolean;
    loadingMore: boolean;
    loadMore(): Promise<void>;
    /** True only during a `refresh`, not during the refetches that events cause. */
    refreshing: boolean;
    refresh(): Promise<void>;
}

export function useList<E extends Endpoint>(
    endpoint: E,
    sent?: Input<E>,
    { persist = false, enabled = true, fresh }: ReadOptions = {},
): ListResult<ItemOf<E>> {
    const account = useAccount();
    const parts = (sent ?? {}) as RequestParts;
    const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useInfiniteQuery(
        {
            queryKey: account.data.keyFor(endpoint, parts, 'list', persist),
            queryFn: async ({ pageParam, signal }) => {
                const page: RequestParts = { ...parts, query: { ...parts.query, cursor: pageParam ?? undefined } };
                return (await account.api.call(endpoint, page as Input<E>, { signal })) as List<ItemOf<E>>;
            },
            initialPageParam: null as string | null,
            getNextPageParam: (page) => page.next_cursor,
            enabled,
            refetchOnMount: fresh ? 'always' : true,
        },
        account.queries,
    );
    const [refreshing, setRefreshing] = useState(false);

    const pageCount = data?.pages.length;
    const loadMore = useCallback(async () => {
        if (!hasNextPage) return;
        // Cancelling a refetch could leave withdrawn text on screen, so this joins it and asks again afterwards.
        const joined = await fetchNextPage({ cancelRefetch: false });
        if (joined.data?.pages.length === pageCount && !joined.error) await fetchNextPage({ cancelRefetch: false });
    }, [fetchNextPage, hasNextPage, pageCount]);

    const refresh = useCallback(async () => {
        setRefreshing(true);
        await refetch();
        setRefreshing(false);
    }, [refetch]);

    return {
        items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
        loading: enabled && data === undefined && !error,
        error: errorToShow(error, data),
        hasMore: hasNextPage,
        loadingMore: isFetchingNextPage,
        loadMore,
        refreshing,
        refresh,
    };
}

const RETRY_MS = 2000;

/** Follows a list to its last page, for lists that are searched on the device. */
export function useWholeList<Item>(list: ListResult<Item>): ListResult<Item> {
    const { hasMore, error, loadMore } = list;
    const { online } = useConnection();
    useEffect(() => {
        if (!hasMore || error || !online) return;
        void loadMore();
        // A refetch cancels the page on its way, and nothing in the list's state shows that it did.
        const timer = setInterval(loadMore, RETRY_MS);
        return () => clearInterval(timer);
    }, [hasMore, error, online, loadMore]);
    return list;
}
