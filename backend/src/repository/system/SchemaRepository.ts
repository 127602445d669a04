import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../../config/database/Database';

export interface SqlFile {
    name: string;
    text: string;
    checksum: string;
}

/** Opens an upgrade. A second server that starts at the same moment waits here. */
export const beginUpgrade = (db: Transaction) =>
    db.script(`
        select pg_advisory_xact_lock(hashtext('carehome migrations'));
        set local client_min_messages = warning;
        create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())`);

/** A database has no checksums until the migration that adds their column. */
export const appliedMigrations = (db: Queryable) =>
    db.query<{ name: string; checksum: string | null }>(
        sql`select name, to_jsonb(m) ->> 'checksum' as checksum from migrations m order by name collate "C"`,
    );

export async function applyMigrations(db: Transaction, migrations: SqlFile[]): Promise<void> {
    for (const { name, text } of migrations) {
        await db.script(text);
        await db.query(sql`insert into migrations (name) values (${name})`);
    }
}

export async function recordChecksums(db: Queryable, migrations: SqlFile[]): Promise<void> {
    for (const { name, checksum } of migrations)
        await db.query(sql`update migrations set checksum = ${checksum} where name = ${name}`);
}

/** It is kept in the catalog with the rules, since a row would travel in a backup, which holds no rules. */
export async function checksumOfRules(db: Queryable): Promise<string | undefined> {
    const [row] = await db.query<{ checksum: string }>(
        sql`select obj_description(oid, 'pg_namespace') as checksum from pg_namespace where nspname = 'internal'`,
    );
    return row?.checksum;
}

/** Leaves tables and their rows only. Triggers, views and defaults go with the functions that they use. */
export const dropRules = (db: Transaction) =>
    db.script(`
        drop schema if exists app, internal cascade;
        do $$ declare own record; policy name; begin
            if to_regrole('carehome_member') is null then
                create role carehome_member nologin;
            end if;
            for own in select tablename from pg_tables where schemaname = 'public' and pg_has_role(tableowner, 'usage') loop
                execute format('revoke all on %I from carehome_member', own.tablename);
                for policy in select policyname from pg_policies where schemaname = 'public' and tablename = own.tablename loop
                    execute format('drop policy %I on %I', policy, own.tablename);
                end loop;
            end loop;
        end $$`);

/** Also pins the search path of each function that runs as the owner, which no rule can then forget. */
export async function applyRules(db: Transaction, rules: string[], checksum: string): Promise<void> {
    for (const text of rules) await db.script(text);
    await db.script(`
        do $$ declare lending regprocedure; begin
            for lending in select oid from pg_proc where prosecdef and pronamespace::regnamespace::text in ('app', 'internal') loop
                execute format('alter function %s set search_path = public, pg_temp', lending);
            end loop;
        end $$;
        comment on schema internal is '${checksum}'`);
}
