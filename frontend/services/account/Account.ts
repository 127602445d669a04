import type { Endpoint } from '@carehome/contract/endpoint';
import type { QueryClient } from '@tanstack/react-query';
import { createApi, type Api, type RequestParts } from '../api/ApiClient';
import type { ItemOf } from '../cache/QueryKeys';
import { QueryStore } from '../cache/QueryStore';
import { SealedCache, SealedStorage } from '../storage/SealedStorage';
import { TokenKeeper } from './TokenKeeper';

/** Everything that belongs to one member on this device. Nothing in it is shared with another member. */
export class Account {
    readonly tokens: TokenKeeper;
    readonly api: Api;
    /** Outlives sign-out and removal: drafts and their files. */
    readonly storage: SealedStorage;
    readonly cache: SealedCache;
    readonly data: QueryStore;
    readonly queries: QueryClient;
    clockOffset = 0;

    constructor(
        readonly id: string,
        onEnded: () => Promise<void>,
    ) {
        this.tokens = new TokenKeeper(id, onEnded);
        this.api = createApi(this.tokens);
        this.storage = new SealedStorage(`member/${id}`);
        this.cache = new SealedCache(id);
        this.data = new QueryStore(this.api, this.cache);
        this.queries = this.data.client;
    }

    serverNow(): number {
        return Date.now() + this.clockOffset;
    }

    /** Fetches this endpoint's lists and items again: at once if on screen, otherwise when next shown. */
    invalidate(endpoint: Endpoint, params?: RequestParts['params']): Promise<void> {
        return this.data.invalidate(endpoint, params);
    }

    /** Changes the items held for this endpoint. Null drops one. */
    updateItems<E extends Endpoint>(
        endpoint: E,
        params: RequestParts['params'],
        change: (item: ItemOf<E>) => ItemOf<E> | null,
    ): void {
        this.data.updateItems(endpoint, params, (item) => change(item as ItemOf<E>));
    }
}
