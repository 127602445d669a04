import { useEffect } from 'react';
import { useConnection } from './useConnection';
import type { ListResult } from './useList';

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
