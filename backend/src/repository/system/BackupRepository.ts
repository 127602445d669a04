import sql, { raw } from 'sql-template-tag';
import type { Queryable, Transaction } from '../../config/database/Database';

// Names come from the catalog, already quoted, and never from a backup file.
export interface Table {
    name: string;
    columns: string[];
    /** Without the generated ones. */
    written: string[];
}

export interface Sequence {
    name: string;
    value: string;
}

const ROWS_PER_BATCH = 5000;

/** Rows travel as PostgreSQL's own text for a row, which is exact for every type once these are fixed. */
const EXACT_TEXT = `
    set local datestyle = 'ISO'; set local intervalstyle = 'postgres'; set local extra_float_digits = 3;
    set local row_security = off; set local statement_timeout = 0`;

export const OWN_RELATIONS = sql`
    select c.*, format('%I.%I', nspname, relname) as name
    from pg_class c join pg_namespace n on n.oid = relnamespace
    where nspname !~ '^(pg_|information_schema$)'
        and not exists (select from pg_depend where objid = c.oid and classid = 'pg_class'::regclass and deptype = 'e')`;

/** Unlogged tables are left out: they hold what a crash may lose too. */
export const listTables = (db: Queryable) =>
    db.query<Table>(sql`
        select name, json_agg(quote_ident(attname) order by attnum) as columns,
            json_agg(quote_ident(attname) order by attnum) filter (where attgenerated = '') as written
        from (${OWN_RELATIONS}) own join pg_attribute on attrelid = own.oid and attnum > 0 and not attisdropped
        where relkind = 'r' and relpersistence = 'p'
        group by name order by name`);

export const listSequences = (db: Queryable) =>
    db.query<Sequence>(sql`
        select name, pg_sequence_last_value(oid)::text as value from (${OWN_RELATIONS}) own
        where relpersistence = 'p' and case relkind when 'S' then pg_sequence_last_value(oid) is not null end`);

/** The rest of the transaction sees one moment. */
export const beginReading = (db: Transaction) =>
    db.script(`set transaction isolation level repeatable read, read only; ${EXACT_TEXT}`);

/** The same. No media row can be deleted until `keepFiles` is done, so each key that it is given still has its files. */
export async function beginSnapshot<Kept>(
    db: Transaction,
    keepFiles: (keys: string[]) => Promise<Kept>,
): Promise<Kept> {
    await beginReading(db);
    await db.script('savepoint unlocked; lock table media_removals in share mode');
    const ready = await db.query<{ key: string }>(sql`select key from media where status = 'ready'`);
    const kept = await keepFiles(ready.map((row) => row.key));
    await db.script('rollback to savepoint unlocked');
    return kept;
}

export async function* readBatches(db: Transaction, table: Table): AsyncGenerator<string[]> {
    await db.script(`declare backup no scroll cursor for select row(t.*)::text as line from only ${table.name} t`);
    for (;;) {
        const rows = await db.query<{ line: string }>(raw(`fetch ${ROWS_PER_BATCH} from backup`));
        if (rows.length === 0) break;
        yield rows.map((row) => row.line);
    }
    await db.script('close backup');
}

/** `batch` is a JSON array of rows. */
export async function writeBatch(db: Queryable, table: Table, batch: string): Promise<void> {
    const [name, columns] = [raw(table.name), raw(table.written.join())];
    await db.query(sql`
        insert into ${name} (${columns}) overriding system value
        select ${columns} from unnest(array(select json_array_elements_text(${batch}::text::json)::${name}))`);
}

export async function setSequence(db: Queryable, { name, value }: Sequence): Promise<void> {
    await db.query(sql`select setval(${name}::text::regclass, ${value}::text::bigint)`);
}

/**
 * Empties the tables and lets `load` fill them in any order, before there are any rules. Only a superuser may suspend a
 * foreign key, so each is dropped and made again, which also checks it.
 */
export async function refillTables(db: Transaction, tables: Table[], load: () => Promise<void>): Promise<void> {
    const keys = await db.query<{ drop: string; add: string }>(sql`
        select format('alter table %s drop constraint %I', name, conname) as drop,
            format('alter table %s add constraint %I %s', name, conname, pg_get_constraintdef(k.oid)) as add
        from pg_constraint k join (${OWN_RELATIONS}) own on own.oid = conrelid
        where contype = 'f' order by k.oid`);
    const names = tables.map((table) => table.name);

    await db.script([EXACT_TEXT, ...keys.map((key) => key.drop), `truncate ${names.join()}`].join(';'));
    await load();
    await db.script([`analyze ${names.join()}`, ...keys.map((key) => key.add)].join(';'));
}
