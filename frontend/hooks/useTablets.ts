import { tabletEndpoints } from '@carehome/contract/tablets';
import { useEffect } from 'react';
import { inBackground } from '../services/runtime/Background';
import { useAccount } from './useAccount';
import { useList } from './useList';

/** No event tells of a new session, so the list is fetched again whenever it is shown. */
export function useTablets(createdBy?: string) {
    const account = useAccount();
    useEffect(() => () => inBackground(account.invalidate(tabletEndpoints.list)), [account]);
    return useList(tabletEndpoints.list, { query: { created_by: createdBy } });
}
