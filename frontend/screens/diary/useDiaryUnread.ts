import { diaryEndpoints, type Entry } from '@carehome/contract/diary';
import { residentEndpoints, type Resident } from '@carehome/contract/residents';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useMe } from '../../hooks/useAccount';
import { useConnection } from '../../hooks/useConnection';
import type { ListResult } from '../../hooks/useList';
import { useWrite } from '../../hooks/useWrite';
import { inBackground } from '../../services/runtime/Background';

const FIRST_SCREENFUL = 3;
const DEEPEST_SEARCH = 300;

function onAppStateChange(listener: () => void) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/**
 * Says which entries are new, by time of receipt, and marks them as read while the whole diary is in view.
 * `buried` is a new entry that sorts below read ones, where a reader would not look for it.
 */
export function useDiaryUnread(resident: Resident, list: ListResult<Entry>, inView: boolean) {
    const me = useMe();
    const { online } = useConnection();
    const focused = useIsFocused();
    const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
    const { send: markRead } = useWrite(diaryEndpoints.markRead, { invalidates: [residentEndpoints.list] });

    const readUntil = Date.parse(resident.read_until);
    const receivedAfter = (time: number) => (entry: Entry) =>
        entry.author_id !== me.id && !entry.withdrawn_at && Date.parse(entry.created_at) > time;

    // The markers outlast the marking, so that the reader can still tell what is new during this visit.
    const [newAfter, setNewAfter] = useState(readUntil);
    const [dismissed, setDismissed] = useState<string[]>([]);
    const visiting = focused && inFront;
    const [wasVisiting, setWasVisiting] = useState(visiting);
    if (visiting !== wasVisiting) {
        setWasVisiting(visiting);
        if (visiting) setNewAfter(readUntil);
    }

    const unread = list.items.filter(receivedAfter(readUntil));
    const newest = Math.max(0, ...unread.map((entry) => Date.parse(entry.created_at)));
    const someNotLoaded = unread.length < resident.unread_count && list.hasMore && list.items.length < DEEPEST_SEARCH;
    const reading = visiting && inView && online && !list.error;
    const { loadMore, loadingMore } = list;

    useEffect(() => {
        if (reading && someNotLoaded && !loadingMore) inBackground(loadMore());
    }, [reading, someNotLoaded, loadingMore, loadMore]);

    useEffect(() => {
        if (!reading || someNotLoaded || !newest) return;
        const sent = { params: { id: resident.id }, body: { read_until: new Date(newest).toISOString() } };
        inBackground(markRead(sent));
    }, [reading, someNotLoaded, newest, resident.id, markRead]);

    const isNew = receivedAfter(newAfter);
    const firstRead = list.items.findIndex((entry) => Date.parse(entry.created_at) <= newAfter);
    const belowRead = firstRead < 0 ? [] : list.items.slice(Math.max(firstRead, FIRST_SCREENFUL));
    const buried = belowRead.find((entry) => isNew(entry) && !dismissed.includes(entry.id));

    return { isNew, buried, dismissBuried: () => buried && setDismissed([...dismissed, buried.id]) };
}
