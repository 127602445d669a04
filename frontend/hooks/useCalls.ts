import { callEndpoints } from '@carehome/contract/calls';
import { itemEvent } from '@carehome/contract/events';
import { useAccount } from './useAccount';
import { useList } from './useList';
import { useSocketEvent } from './useSocketEvent';

export type CallSpan = 'upcoming' | 'past';

export const useCalls = (residentId: string, when: CallSpan) =>
    useList(callEndpoints.list, { params: { id: residentId }, query: { when } }, { persist: true });

export function useCallsLive(): void {
    const account = useAccount();
    useSocketEvent(itemEvent, async ({ type, id, resident_id }) => {
        if (type !== 'call.state' || !resident_id) return;
        await Promise.all([
            account.invalidate(callEndpoints.mine),
            account.invalidate(callEndpoints.list, { id: resident_id }),
            account.invalidate(callEndpoints.read, { id }),
        ]);
    });
}
