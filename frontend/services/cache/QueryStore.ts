import type { Endpoint } from '@carehome/contract/endpoint';
import type { List } from '@carehome/contract/fields';
import { hashKey, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import * as z from 'zod';
import type { Api, RequestParts } from '../api/ApiClient';
import { isDenied, isTransient } from '../api/ApiError';
import { inBackground } from '../runtime/Background';
import type { SealedCache } from '../storage/SealedStorage';
import { keyOf, pagesOf, type Pages, type RequestKey } from './QueryKeys';
import { querySnapshot, snapshotOf } from './QuerySnapshot';

const SNAPSHOT = 'queries';
const SAVE_DELAY_MS = 300;
const FRESH_MS = 30_000;

/** One member's server data: in memory for the screens, and sealed on the device for the queries that ask for it. */
export class QueryStore {
    readonly client = new QueryClient({
        queryCache: new QueryCache({ onError: (error, query) => this.dropIfDenied(error, query as Query) }),
        defaultOptions: {
            // Reconnects are handled by `recheck`, which also ends the life of what is off screen.
            queries: { networkMode: 'always', retry: false, staleTime: FRESH_MS, gcTime: Infinity },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });

    private readonly persisted = new Set<string>();
    /** Data that no endpoint's schema has parsed yet. An older release may have stored it. */
    private readonly unparsed = new Set<string>();
    /** Off-screen queries that wait to be checked against the server. */
    private readonly doubted = new Set<Query>();
    private checking = false;
    private saveTimer: ReturnType<typeof setTimeout> | null = null;
    private saving: Promise<unknown> = Promise.resolve();

    constructor(
        private readonly api: Api,
        private readonly cache: SealedCache,
    ) {
        this.client.getQueryCache().subscribe(({ type, query }) => {
            if ((type === 'updated' || type === 'removed') && this.persisted.has(query.queryHash)) this.saveSoon();
        });
    }

    async restore(): Promise<void> {
        const snapshot = await this.cache.readOrNull(SNAPSHOT, querySnapshot);
        for (const { key, data, updatedAt } of snapshot?.queries ?? []) {
            if (this.client.getQueryData(key) !== undefined) continue;
            this.holdUnparsed(key, data, updatedAt);
            this.persisted.add(hashKey(key));
        }
    }

    /** The key for a screen's request, with anything restored under it parsed or dropped. */
    keyFor(endpoint: Endpoint, parts: RequestParts, kind: RequestKey[3], persist: boolean): RequestKey {
        const key: RequestKey = [endpoint.path, parts.params ?? {}, parts.query ?? {}, kind];
        if (persist) this.persisted.add(hashKey(key));
        const query = this.client.getQueryCache().get(hashKey(key));
        if (query) this.parse(query as Query, endpoint);
        return key;
    }

    async invalidate(endpoint: Endpoint, params?: object): Promise<void> {
        await Promise.all(this.find(endpoint, params).map((query) => this.refetch(query)));
    }

    updateItems(endpoint: Endpoint, params: object | undefined, change: (item: unknown) => unknown): void {
        const changePage = (page: List<unknown>) => ({
            ...page,
            items: page.items.map(change).filter((item) => item !== null),
        });
        for (const query of this.find(endpoint, params)) {
            this.parse(query, endpoint);
            const { data, fetchStatus } = query.state;
            // An answer already on its way may be older than this change.
            if (fetchStatus === 'fetching') inBackground(this.refetch(query));
            if (data === undefined) continue;
            if (keyOf(query)[3] === 'list') {
                const list = data as Pages<List<unknown>>;
                query.setState({ data: { ...list, pages: list.pages.map(changePage) } });
            } else {
                const changed = change(data);
                query.setState({ data: changed ?? undefined });
                if (changed === null) inBackground(this.refetch(query));
            }
        }
    }

    /**
     * Brings everything held in line with what the member may see now. What is on screen is fetched again, with all
     * of its pages. What is stored for offline reading gets its first page again and loses the others. The rest goes.
     * Answers with whether the server could be asked about all of it.
     */
    async recheck(residentId: string | null = null): Promise<boolean> {
        const onScreen: Query[] = [];
        for (const query of this.client.getQueryCache().getAll()) {
            const [path, params] = keyOf(query);
            if (residentId && path.startsWith('/residents/:id') && params.id !== residentId) continue;
            if (query.isActive()) onScreen.push(query);
            if (query.isActive() || this.persisted.has(query.queryHash)) this.doubted.add(query);
            else this.drop(query);
        }
        await Promise.all(onScreen.map((query) => this.refetch(query)));
        return (await this.checkDoubted()) && !onScreen.some((query) => isTransient(query.state.error));
    }

    clear(): void {
        this.doubted.clear();
        this.client.clear();
        this.persisted.clear();
        this.unparsed.clear();
        if (this.saveTimer) clearTimeout(this.saveTimer);
        this.saveTimer = null;
    }

    private find(endpoint: Endpoint, params?: object): Query[] {
        return this.client.getQueryCache().findAll({ queryKey: [endpoint.path, params ?? {}] });
    }

    private async refetch(query: Query): Promise<void> {
        // A first or a further page under way may predate the change, but cancelling it would leave its reader waiting.
        const { data, fetchMeta, fetchStatus } = query.state;
        if (fetchStatus === 'fetching' && (data === undefined || fetchMeta)) await Promise.allSettled([query.promise]);
        await this.client.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }

    /** One request at a time, so that the screen's own requests and the outbox are not held up. */
    private async checkDoubted(): Promise<boolean> {
        if (this.checking) return true;
        this.checking = true;
        try {
            for (const query of this.doubted) {
                this.doubted.delete(query);
                if (!query.isActive() && query.state.data !== undefined) await this.replaceOffScreen(query);
            }
            return true;
        } catch (error) {
            if (isTransient(error)) return false;
            throw error;
        } finally {
            this.checking = false;
        }
    }

    private async replaceOffScreen(query: Query): Promise<void> {
        const key = keyOf(query);
        const [path, params, search, kind] = key;
        const { data, dataUpdatedAt } = query.state;
        const endpoint = { method: 'GET', path, summary: '', access: 'member' } as const;
        const anyAnswer = z.looseObject({});
        try {
            const answer = await this.api.call(
                { ...endpoint, params: anyAnswer, query: anyAnswer, response: anyAnswer },
                { params, query: search },
            );
            if (query.isActive() || this.client.getQueryData(key) === undefined) return;
            if (query.state.data !== data) return void this.doubted.add(query);
            this.holdUnparsed(key, kind === 'list' ? { pages: [answer], pageParams: [null] } : answer, dataUpdatedAt);
        } catch (error) {
            if (isTransient(error)) throw error;
            this.drop(query);
        }
    }

    private holdUnparsed(key: RequestKey, data: unknown, updatedAt: number): void {
        this.unparsed.add(hashKey(key));
        this.client.setQueryData(key, data, { updatedAt });
        this.client.getQueryCache().get(hashKey(key))?.invalidate();
    }

    private parse(query: Query, { response = z.never() }: Endpoint): void {
        if (!this.unparsed.delete(query.queryHash)) return;
        const parsed = (keyOf(query)[3] === 'list' ? pagesOf(response) : response).safeParse(query.state.data);
        query.setState({ data: parsed.data, status: parsed.success ? 'success' : 'pending' });
    }

    private drop(query: Query): void {
        if (query.getObserversCount() === 0) this.client.getQueryCache().remove(query);
        else query.setState({ data: undefined, status: 'pending' });
    }

    private dropIfDenied(error: unknown, query: Query): void {
        if (!isDenied(error) || query.state.data === undefined) return;
        query.setState({ data: undefined });
        // Whatever took this away may have taken more.
        inBackground(this.recheck());
    }

    private saveSoon(): void {
        this.saveTimer ??= setTimeout(() => {
            this.saveTimer = null;
            this.saving = Promise.allSettled([this.saving]).then(() => {
                const all = this.client.getQueryCache().getAll();
                return this.cache.write(
                    SNAPSHOT,
                    snapshotOf(all.filter((query) => this.persisted.has(query.queryHash))),
                );
            });
            inBackground(this.saving);
        }, SAVE_DELAY_MS);
    }
}
