import type { Answer, Endpoint } from '@carehome/contract/endpoint';
import type { Query } from '@tanstack/react-query';
import * as z from 'zod';

const values = z.record(z.string(), z.unknown());

/** A key holds the whole request, so that data restored from the device can be checked before any screen asks for it. */
export const requestKey = z.tuple([z.string(), values, values, z.enum(['list', 'item'])]);
export type RequestKey = z.infer<typeof requestKey>;

export const keyOf = (query: Query): RequestKey => query.queryKey as RequestKey;

/** What a query of `endpoint` holds one or many of. */
export type ItemOf<E extends Endpoint> = Answer<E> extends { items: (infer Item)[] } ? Item : Answer<E>;

/** How a list is held in the query cache. */
export const pagesOf = <Page extends z.ZodType>(page: Page) =>
    z.object({ pages: z.array(page), pageParams: z.array(z.string().nullable()) });

export interface Pages<Page = unknown> {
    pages: Page[];
    pageParams: (string | null)[];
}
