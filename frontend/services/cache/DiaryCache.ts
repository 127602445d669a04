import { diaryEndpoints, entry as entrySchema, type Entry } from '@carehome/contract/diary';
import type { List } from '@carehome/contract/fields';
import { useSession } from '../../store/sessionStore';
import type { Account } from '../account/Account';
import { isDenied } from '../api/ApiError';
import { matchesFilter } from './DiaryFilter';
import { keyOf, type Pages } from './QueryKeys';

type EntryPages = Pages<List<Entry>>;

const SHORTEST_HANDOVER_MS = 12 * 3_600_000;

/** The server's order: newest first, and by id within one instant. */
const newestFirst = (a: Entry, b: Entry) =>
    Date.parse(b.occurred_at) - Date.parse(a.occurred_at) || (a.id < b.id ? 1 : -1);

/** Answers can overtake each other. Neither a comment nor a photo's delivery makes a new version. */
function later(held: Entry, arrived: Entry): Entry {
    if (held.version !== arrived.version) return held.version > arrived.version ? held : arrived;
    const stale = held.comment_count > arrived.comment_count || (arrived.photo_pending && !held.photo_pending);
    return stale ? held : arrived;
}

/** Where the entry belongs on a page that is not loaded yet, that page will bring it. */
function withEntry(list: EntryPages, entry: Entry): EntryPages {
    if (list.pages.some(({ items }) => items.some(({ id }) => id === entry.id))) return list;
    const index = list.pages.findIndex(({ items, next_cursor }) => {
        const last = items.at(-1);
        return next_cursor === null || (last !== undefined && newestFirst(entry, last) < 0);
    });
    const add = (page: List<Entry>) => ({ ...page, items: [...page.items, entry].sort(newestFirst) });
    return { ...list, pages: list.pages.map((page, at) => (at === index ? add(page) : page)) };
}

function withoutEntry(list: EntryPages, entry: Entry): EntryPages {
    const remove = (page: List<Entry>) => ({ ...page, items: page.items.filter(({ id }) => id !== entry.id) });
    return { ...list, pages: list.pages.map(remove) };
}

/** Changes an entry wherever it is held. Null drops it. */
export function changeHeldEntry(
    account: Account,
    id: string,
    residentId: string,
    change: (held: Entry) => Entry | null,
) {
    const apply = (held: Entry) => (held.id === id ? change(held) : held);
    account.updateItems(diaryEndpoints.list, { id: residentId }, apply);
    account.updateItems(diaryEndpoints.read, { id }, apply);
    account.updateItems(diaryEndpoints.handover, undefined, (row) =>
        row.id === residentId
            ? { ...row, entries: row.entries.flatMap((held) => apply(held) ?? []).sort(newestFirst) }
            : row,
    );
}

/** Puts the server's word on one entry into every list that should show it, with no request however long they are. */
export function storeEntry(account: Account, arrived: Entry): void {
    let entry = arrived;
    let retimed = false;
    changeHeldEntry(account, entry.id, entry.resident_id, (held) => {
        entry = later(held, entry);
        retimed ||= Date.parse(held.occurred_at) !== Date.parse(entry.occurred_at);
        return entry;
    });

    const zone = useSession.getState().me?.facility.time_zone ?? 'UTC';
    const queryKey = [diaryEndpoints.list.path, { id: entry.resident_id }];
    for (const query of account.queries.getQueryCache().findAll({ queryKey })) {
        const list = query.state.data as EntryPages | undefined;
        const place = matchesFilter(entry, keyOf(query)[2], zone) ? withEntry : withoutEntry;
        if (list) query.setState({ data: place(retimed ? withoutEntry(list, entry) : list, entry) });
    }

    if (account.serverNow() - Date.parse(entry.created_at) > SHORTEST_HANDOVER_MS) return;
    account.updateItems(diaryEndpoints.handover, undefined, (row) =>
        row.id === entry.resident_id && !row.entries.some(({ id }) => id === entry.id)
            ? { ...row, entries: [...row.entries, entry].sort(newestFirst) }
            : row,
    );
}

export async function reloadEntry(account: Account, id: string, residentId: string): Promise<void> {
    try {
        storeEntry(account, await account.api.call(diaryEndpoints.read, { params: { id } }));
    } catch (error) {
        if (isDenied(error)) changeHeldEntry(account, id, residentId, () => null);
        else await account.invalidate(diaryEndpoints.list, { id: residentId });
    }
}

/** The entry as a diary or the handover holds it, so that it opens at once and offline. */
export function findListedEntry(account: Account, id: string): Entry | undefined {
    const itemsOf = <Item>({ path }: { path: string }) =>
        account.queries
            .getQueriesData<Pages<List<Item>>>({ queryKey: [path] })
            .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
    const handedOver = itemsOf<{ entries: Entry[] }>(diaryEndpoints.handover).flatMap((row) => row.entries);
    const found = [...itemsOf<Entry>(diaryEndpoints.list), ...handedOver].find((entry) => entry.id === id);
    return entrySchema.safeParse(found).data;
}
