import type { Query } from '@tanstack/react-query';
import * as z from 'zod';
import { keyOf, requestKey, type Pages } from './QueryKeys';

const STORED_PAGES = 5;
const STORED_QUERIES = 80;
/** Even at three bytes a character, this stays within the cache's budget and near Android's limit for one entry. */
const STORED_CHARACTERS = 450_000;

export const querySnapshot = z.object({
    version: z.literal(1),
    queries: z.array(z.object({ key: requestKey, data: z.unknown(), updatedAt: z.number() })),
});
type QuerySnapshot = z.infer<typeof querySnapshot>;

function storedPart(query: Query): unknown {
    if (keyOf(query)[3] === 'item') return query.state.data;
    const { pages, pageParams } = query.state.data as Pages;
    return { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) };
}

/** As much as fits: first what is on screen, then what was read most recently. */
export function snapshotOf(queries: Query[]): QuerySnapshot {
    const ranked = queries
        .filter((query) => query.state.data !== undefined)
        .sort((a, b) => Number(b.isActive()) - Number(a.isActive()) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(0, STORED_QUERIES);
    const snapshot: QuerySnapshot = { version: 1, queries: [] };
    let room = STORED_CHARACTERS;
    for (const query of ranked) {
        const stored = { key: keyOf(query), data: storedPart(query), updatedAt: query.state.dataUpdatedAt };
        const size = JSON.stringify(stored).length;
        if (size > room) continue;
        room -= size;
        snapshot.queries.push(stored);
    }
    return snapshot;
}
