import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import type { Db, Transaction } from '../../config/Database';
import { StartError } from '../../config/StartError';

export const knownMigrations = async (folder: string) =>
    (await readdir(folder)).filter((name) => name.endsWith('.sql')).sort();

/** Applies those of `known` that are missing. A second server that starts at the same moment waits for it. */
export async function applyMigrations(db: Transaction, folder: string, known: string[]): Promise<void> {
    await db.script(`
        select pg_advisory_xact_lock(hashtext('carehome migrations'));
        do $$ begin
            if to_regclass('migrations') is null then
                create table migrations (name text primary key, applied_at timestamptz not null default now());
                alter table migrations enable row level security;
            end if;
        end $$`);
    const applied = (await db.query<{ name: string }>(sql`select name from migrations`)).map(({ name }) => name);
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown) throw new StartError(`This database comes from a newer release (${unknown}). Upgrade the server.`);

    for (const name of known.filter((name) => !applied.includes(name))) {
        await db.script(await readFile(join(folder, name), 'utf8'));
        await db.query(sql`insert into migrations (name) values (${name})`);
    }
}

export async function migrate(system: Db, folder: string): Promise<void> {
    const known = await knownMigrations(folder);
    await system.transaction((db) => applyMigrations(db, folder, known));
}
