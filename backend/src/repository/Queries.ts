import type { List, PageQuery } from '@carehome/contract/fields';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import * as z from 'zod';
import type { Queryable } from '../config/database/Database';
import { Refusal } from '../security/Refusal';

/** JSON that the database built, passed to the client without being parsed on the way. */
export class JsonText<Value> {
    constructor(readonly text: string) {}

    parse(): Value {
        return JSON.parse(this.text) as Value;
    }
}

/** The row of a select, or of a change with `returning`, in the form it has in JSON. */
export async function findOne<Item>(db: Queryable, statement: Sql): Promise<Item | undefined> {
    const [row] = await db.query<{ item: Item }>(
        sql`with found as (${statement}) select row_to_json(found) as item from found`,
    );
    return row?.item;
}

/** Like `findOne`, but no row is a 404: to the asker, a hidden row and a missing one are the same. */
export async function readOne<Item>(db: Queryable, statement: Sql): Promise<Item> {
    const item = await findOne<Item>(db, statement);
    if (!item) throw new Refusal('not_found');
    return item;
}

export async function deleteOne(db: Queryable, table: string, id: string): Promise<void> {
    await readOne(db, sql`delete from ${raw(table)} where id = ${id} returning id`);
}

const given = (values: Record<string, unknown>) => Object.entries(values).filter(([, value]) => value !== undefined);

/** The `set` list of an update, without the columns whose value is undefined. */
export const assignments = (values: Record<string, unknown>): Sql =>
    join(given(values).map(([column, value]) => sql`${raw(column)} = ${value}`));

export const isVisible = (table: string, id: string): Sql => sql`exists (select from ${raw(table)} where id = ${id})`;

interface Creation {
    table: string;
    /** The column that defaults to the acting member, unique together with `client_id`. */
    owner: string;
    clientId: string | null | undefined;
    /** The columns that say where the item goes. They are among those returned, and a retry must repeat them. */
    place?: Record<string, string>;
    /** A column whose value is undefined gets its default. */
    values: Record<string, unknown>;
    /** The answer's columns, which refer to the row by the table's name. */
    returning: Sql;
}

/** Inserts a row, unless this member has already sent its `client_id`: then the answer is that first row. */
export async function createOnce<Item extends object>(db: Queryable, creation: Creation): Promise<Item> {
    const { clientId = null, place = {}, returning } = creation;
    const values = given({ ...place, ...creation.values });
    const table = raw(creation.table);
    const owner = raw(creation.owner);
    // Looking first keeps the insert triggers from refusing a retry of something that was accepted.
    const statement = sql`
        with earlier as (select * from ${table} where ${owner} = app.member_id() and client_id = ${clientId}),
        added as (
            insert into ${table} (client_id, ${raw(values.map(([column]) => column).join())})
            select ${clientId}, ${join(values.map(([, value]) => value))} where not exists (select from earlier)
            on conflict (${owner}, client_id) do nothing
            returning *
        )
        select row_to_json(created) as item
        from (select ${returning} from (table earlier union all table added) ${table}) created`;
    const attempt = async () => (await db.query<{ item: Item }>(statement))[0]?.item;

    // A twin request that commits meanwhile is seen by neither half, only by the next statement.
    const item = (await attempt()) ?? (await attempt());
    if (!item) throw new Refusal('not_found');
    const elsewhere = Object.entries(place).some(([column, value]) => Reflect.get(item, column) !== value);
    if (elsewhere) throw new Refusal('client_id_reused');
    return item;
}

interface Listing {
    /** A select with no order and no limit. */
    select: Sql;
    /** Columns of the select that are never null and together unique, backed by an index. */
    order: string[];
    direction: 'asc' | 'desc';
    /** The list is a 404 unless this holds. */
    parent?: Sql;
}

const cursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]).transform(String));

function decodeCursor(cursor: string, length: number) {
    try {
        return cursorValues.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw Refusal.ofFields({ cursor: 'Pass a next_cursor from this list, unchanged.' });
    }
}

function encodeCursor(item: string, order: string[]): string {
    const row = JSON.parse(item) as Record<string, unknown>;
    return Buffer.from(JSON.stringify(order.map((column) => row[column]))).toString('base64url');
}

/** One page by keyset: the last page costs what the first does, and rows added meanwhile shift nothing. */
export async function readPage<Item>(db: Queryable, page: PageQuery, listing: Listing): Promise<JsonText<List<Item>>> {
    const { select, order, direction, parent = sql`true` } = listing;
    const limit = raw(String(page.limit));
    const afterCursor = page.cursor
        ? sql`where (${raw(order.join())}) ${raw(direction === 'asc' ? '>' : '<')} (${join(decodeCursor(page.cursor, order.length))})`
        : empty;

    const [row] = await db.query<{ found: boolean; items: string | null; last: string | null }>(sql`
        select ${parent} as found, array_to_string(items[1:${limit}], ',') as items,
            case when cardinality(items) > ${limit} then items[${limit}] end as last
        from (
            select array_agg(row_to_json(page)::text) as items
            from (
                select * from (${select}) listed ${afterCursor}
                order by ${raw(order.map((column) => `${column} ${direction}`).join())} limit ${limit} + 1
            ) page
        ) collected`);
    if (!row?.found) throw new Refusal('not_found');

    const cursor = row.last && encodeCursor(row.last, order);
    return new JsonText(`{"items":[${row.items ?? ''}],"next_cursor":${JSON.stringify(cursor)}}`);
}
