import type { Answer, Endpoint } from '@carehome/contract/endpoint';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Input, RequestParts } from '../services/api/ApiClient';
import { isTransient } from '../services/api/ApiError';
import { useAccount } from './useAccount';

export interface ReadOptions {
    /** Keeps the answer on the device, sealed, for reading offline. */
    persist?: boolean;
    enabled?: boolean;
    /** For what changes with no event: asks again each time that it is shown. */
    fresh?: boolean;
}

/** Held data outranks a failure that may pass; the connection banner tells of that. */
export const errorToShow = (error: Error | null, data: unknown): Error | null =>
    data !== undefined && isTransient(error) ? null : error;

export function useItem<E extends Endpoint>(endpoint: E, sent?: Input<E>, options: ReadOptions = {}) {
    const { persist = false, enabled = true, fresh } = options;
    const account = useAccount();
    const { data, error, refetch } = useQuery<Answer<E>>(
        {
            queryKey: account.data.keyFor(endpoint, (sent ?? {}) as RequestParts, 'item', persist),
            queryFn: ({ signal }) => account.api.call(endpoint, sent, { signal }),
            enabled,
            refetchOnMount: fresh ? 'always' : true,
        },
        account.queries,
    );
    return {
        item: data,
        loading: enabled && data === undefined && !error,
        error: errorToShow(error, data),
        refresh: useCallback(async () => void (await refetch()), [refetch]),
    };
}
