import { useEffect } from 'react';

interface Paging {
    hasMore: boolean;
    loadingMore: boolean;
    error: Error | null;
    loadMore: () => void;
}

/** Follows a list to its last page, for lists that are searched on the device. */
export function useWholeList<List extends Paging>(list: List): List {
    const { hasMore, loadingMore, error, loadMore } = list;
    useEffect(() => {
        if (hasMore && !loadingMore && !error) loadMore();
    }, [hasMore, loadingMore, error, loadMore]);
    return list;
}
