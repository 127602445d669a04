import { itemEvent, type ItemEvent } from '@carehome/contract/events';
import { galleryEndpoints } from '@carehome/contract/gallery';
import { messageEndpoints } from '@carehome/contract/messages';
import { useMemo } from 'react';
import { useAccount } from './useAccount';
import { useList } from './useList';
import { useSocketEvent } from './useSocketEvent';

type MediaList = typeof galleryEndpoints.list | typeof messageEndpoints.list;

function useLive(endpoint: MediaList, news: ItemEvent['type']) {
    const account = useAccount();
    useSocketEvent(itemEvent, ({ type, resident_id: id }) => type === news && account.invalidate(endpoint, { id }));
}

/** The server also lists the member's unfinished uploads, of which the device's own queue knows more. */
function useReadyOnly<List extends { items: { status: string }[] }>(list: List): List {
    const items = useMemo(() => list.items.filter(({ status }) => status === 'ready'), [list.items]);
    return { ...list, items };
}

export function useGallery(residentId: string) {
    useLive(galleryEndpoints.list, 'photo.created');
    const options = { persist: true, enabled: residentId !== '' };
    return useReadyOnly(useList(galleryEndpoints.list, { params: { id: residentId }, query: {} }, options));
}

export function useMessages(residentId: string) {
    useLive(messageEndpoints.list, 'message.created');
    return useReadyOnly(useList(messageEndpoints.list, { params: { id: residentId }, query: {} }, { persist: true }));
}
