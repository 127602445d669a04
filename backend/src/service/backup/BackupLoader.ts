import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import type { Transaction } from '../../config/Database';
import { MIGRATIONS_DIR } from '../../config/Installation';
import { StartError } from '../../config/StartError';
import { listTables, refillTables, setSequence, writeBatch } from '../../repository/system/BackupRepository';
import { applyMigrations, knownMigrations } from '../../repository/system/MigrationRepository';
import { batchFile, newerRelease, type Manifest } from './BackupFormat';

/** Builds the schema as it was when the backup was made, fills it, and then brings it up to this release. */
export async function loadDatabase(db: Transaction, folder: string, manifest: Manifest): Promise<void> {
    const known = await knownMigrations(MIGRATIONS_DIR);
    if (manifest.migrations.some((name) => !known.includes(name))) throw newerRelease();
    await applyMigrations(db, MIGRATIONS_DIR, manifest.migrations);

    const tables = await listTables(db);
    await refillTables(db, tables, async () => {
        for (const [place, { name, columns, batches }] of manifest.tables.entries()) {
            const table = tables.find((found) => found.name === name && found.columns.join() === columns.join());
            if (!table) throw new StartError(`The backup’s table ${name} is not as its migrations make it.`);
            for (let batch = 0; batch < batches; batch++)
                await writeBatch(db, table, gunzipSync(await readFile(batchFile(folder, place, batch))).toString());
        }
    });
    for (const sequence of manifest.sequences) await setSequence(db, sequence);

    await applyMigrations(db, MIGRATIONS_DIR, known);
}
