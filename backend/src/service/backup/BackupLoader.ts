import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Transaction } from '../../config/database/Database';
import { StartError } from '../../config/StartError';
import { listTables, refillTables, setSequence, writeBatch } from '../../repository/system/BackupRepository';
import { applyMigrations, beginUpgrade } from '../../repository/system/SchemaRepository';
import { knownMigrations, upgradeDatabase } from '../Upgrade';
import { batchName, newerRelease, type Manifest } from './BackupFormat';

/** Builds the tables as they were when the backup was made, fills them, and then brings them up to this release. */
export async function loadDatabase(db: Transaction, folder: string, manifest: Manifest): Promise<void> {
    const migrations = knownMigrations().filter(({ name }) => manifest.migrations.includes(name));
    if (migrations.length < manifest.migrations.length) throw newerRelease();
    await beginUpgrade(db);
    await applyMigrations(db, migrations);

    const tables = await listTables(db);
    await refillTables(db, tables, async () => {
        for (const [place, { name, columns, batches }] of manifest.tables.entries()) {
            const table = tables.find((found) => found.name === name && found.columns.join() === columns.join());
            if (!table) throw new StartError(`The backup’s table ${name} is not as its migrations make it.`);
            for (let batch = 0; batch < batches; batch++)
                await writeBatch(
                    db,
                    table,
                    gunzipSync(await readFile(join(folder, batchName(place, batch)))).toString(),
                );
        }
    });
    for (const sequence of manifest.sequences) await setSequence(db, sequence);

    await upgradeDatabase(db);
}
