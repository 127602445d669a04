import type { Db } from '../../config/database/Database';
import type { Settings } from '../../config/Settings';
import { beginReading, listTables } from '../../repository/system/BackupRepository';
import { countRows, readClocks } from '../../repository/system/IntegrityRepository';
import { firstHomeAt, listAdmins } from '../../repository/system/WarningRepository';
import { asDamage, NOTHING_LOST, proveDatabase } from '../backup/BackupProof';
import { readBackupRecord } from '../backup/BackupRecord';
import { noHome } from '../backup/BackupSnapshot';

/** Makes a backup's checks, and gathers what the doctor's other checks need from the database. */
export async function examineDatabase(system: Db, settings: Settings) {
    const { last_good = NOTHING_LOST } = await readBackupRecord(settings);
    return system
        .transaction(async (db) => {
            await beginReading(db);
            const tables = await listTables(db);
            if (tables.length === 0) throw noHome(settings);
            const before = Date.now();
            const clocks = await readClocks(db);
            const read = Date.parse(clocks.now);
            return {
                /** How far the database's clock is from this computer's, at the least. */
                clockGapMs: Math.max(before - read, read - Date.now(), 0),
                lastWriteAt: clocks.last_write,
                firstHomeAt: await firstHomeAt(db),
                firstAdmin: (await listAdmins(db))[0]?.email,
                ...(await proveDatabase(db, await countRows(db, tables), last_good)),
            };
        })
        .catch((error: unknown) => Promise.reject(asDamage(error)));
}
export type DatabaseFacts = Awaited<ReturnType<typeof examineDatabase>>;
