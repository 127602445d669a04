import { residentEndpoints, type Resident } from '@carehome/contract/residents';
import { useEffect } from 'react';
import { useResidentStore } from '../store/residentStore';
import { useList, useWholeList } from './useList';

export const useResidentList = () => useWholeList(useList(residentEndpoints.list, { query: {} }, { persist: true }));

/** Every resident the member may see, archived ones too. */
export function useResidents() {
    const { items, loading, error, refresh } = useResidentList();
    return { residents: items, isPending: loading, error, refetch: refresh };
}

export const useResident = (id: string | null | undefined): Resident | undefined =>
    useResidentList().items.find((resident) => resident.id === id);

export function useCurrentResident() {
    const { items, loading, hasMore, error, refresh } = useResidentList();
    const { residentId, choose } = useResidentStore();
    const chosen = items.find(({ id }) => id === residentId);
    // The chosen resident may be on a page that is still to come.
    const waiting = !chosen && residentId !== null && hasMore;
    const resident = waiting ? undefined : (chosen ?? items.find(({ archived }) => !archived) ?? items[0]);

    // The default is kept, so that a newcomer earlier in the alphabet never takes over an open diary.
    useEffect(() => {
        if (residentId === null && resident) choose(resident.id);
    }, [residentId, resident, choose]);

    return { resident, choose, isPending: loading || (waiting && !error), error, refetch: refresh };
}
