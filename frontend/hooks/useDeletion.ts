import { deletionEndpoints, type DeletionState } from '@carehome/contract/deletion';
import { itemEvent } from '@carehome/contract/events';
import { inBackground } from '../services/runtime/Background';
import { dayKey, formatDay } from '../services/text/TimeFormat';
import { useAccount, useMe } from './useAccount';
import { useList } from './useList';
import { useSocketEvent } from './useSocketEvent';
import { useWrite } from './useWrite';

const LISTS = [deletionEndpoints.mine, deletionEndpoints.list];

export function useDeletionsLive(): void {
    const account = useAccount();
    useSocketEvent(itemEvent, ({ type }) => {
        if (type === 'deletion.changed') for (const list of LISTS) inBackground(account.invalidate(list));
    });
}

/** The member's own latest request is the first item. */
export const useOwnDeletion = () => useList(deletionEndpoints.mine, { query: { limit: 1 } }, { persist: true });

export const useDeletionQueue = (state: DeletionState) => useList(deletionEndpoints.list, { query: { state } });

export function useDeletionRequest() {
    const account = useAccount();
    // Waits for the lists, so that the dialog closes on the new state.
    return useWrite(deletionEndpoints.create, {
        onDone: () => Promise.all(LISTS.map((list) => account.invalidate(list))),
    });
}

export const useDeletionDecision = () => useWrite(deletionEndpoints.decide, { invalidates: LISTS });

/** Writes an instant as its day in the home. */
export function useHomeDay(): (instant: string) => string {
    const zone = useMe().facility.time_zone;
    return (instant) => formatDay(dayKey(instant, zone));
}
