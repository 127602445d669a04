import { existsSync } from 'node:fs';
import { link, mkdir, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Db, Transaction } from '../../config/database/Database';
import { embeddedFolder } from '../../config/database/EmbeddedDatabase';
import { codeOf } from '../../config/DataFolder';
import { checkDataFolder } from '../../config/HomeTraces';
import { secretFile } from '../../config/Secret';
import type { Settings } from '../../config/Settings';
import { StartError } from '../../config/StartError';
import { beginSnapshot, listSequences, listTables, readBatches } from '../../repository/system/BackupRepository';
import type { RowCounts } from '../../repository/system/IntegrityRepository';
import { appliedMigrations } from '../../repository/system/SchemaRepository';
import { MediaStore } from '../media/MediaStore';
import type { AddPart } from './BackupArchive';
import { batchName, FORMAT, type Manifest } from './BackupFormat';
import { asDamage, DatabaseDamaged, NOTHING_LOST, proveDatabase } from './BackupProof';
import { readBackupRecord, recordDamage } from './BackupRecord';

export interface SnapshotOrder {
    /** Gets a link to each photo and video. */
    folder: string;
    acceptLoss: boolean;
}

interface Snapshot {
    manifest: Manifest;
    links: string[];
    indexProblem?: string;
}

export const noHome = ({ dataDir }: Settings) =>
    new StartError(`There is no home in ${dataDir}. Run this with the same settings as the server.`);

/** Under the wrong settings, opening the database would make an empty one. */
export function needHome(settings: Settings): void {
    checkDataFolder(settings);
    const { dataDir, mediaDir, databaseUrl, secret } = settings;
    const hasRun =
        existsSync(mediaDir) &&
        (secret || existsSync(secretFile(dataDir))) &&
        (databaseUrl || existsSync(embeddedFolder(dataDir)));
    if (!hasRun) throw noHome(settings);
}

/** Answers with whether the file was there. A hard link keeps it even if its photo is deleted a moment later. */
async function linkFile(from: string, to: string): Promise<boolean> {
    await mkdir(dirname(to), { recursive: true });
    try {
        await link(from, to);
        return true;
    } catch (error) {
        if (codeOf(error) === 'ENOENT') return false;
        throw error;
    }
}

/** Answers with the links, and with the keys that have no file. */
async function linkMedia(keys: string[], from: MediaStore, to: MediaStore) {
    const [links, lost]: [string[], string[]] = [[], []];
    for (const key of keys) {
        for (const rendition of ['thumbnail', 'full'] as const) {
            const path = to.pathOf(key, rendition);
            if (await linkFile(from.pathOf(key, rendition), path)) links.push(path);
            else if (rendition === 'full') lost.push(key);
        }
    }
    return { links, lost };
}

async function saveRows(db: Transaction, add: AddPart) {
    const tables: Manifest['tables'] = [];
    const rows: RowCounts = {};
    for (const table of await listTables(db)) {
        let [batches, saved] = [0, 0];
        for await (const batch of readBatches(db, table)) {
            await add(batchName(tables.length, batches++), await promisify(gzip)(JSON.stringify(batch), { level: 1 }));
            saved += batch.length;
        }
        tables.push({ name: table.name, columns: table.columns, batches });
        rows[table.name] = saved;
    }
    return { tables, rows };
}

async function saveDatabase(
    db: Transaction,
    settings: Settings,
    order: SnapshotOrder,
    add: AddPart,
): Promise<Snapshot> {
    const { last_good = NOTHING_LOST } = await readBackupRecord(settings);
    const created_at = new Date().toISOString();
    const { links, lost: lost_media } = await beginSnapshot(db, (keys) =>
        linkMedia(keys, new MediaStore(settings.mediaDir), new MediaStore(order.folder)),
    );

    const { tables, rows } = await saveRows(db, add);
    const migrations = (await appliedMigrations(db)).map(({ name }) => name);
    const sequences = await listSequences(db);
    const { indexProblem, ...counts } = await proveDatabase(db, rows, order.acceptLoss ? undefined : last_good);
    return {
        manifest: { format: FORMAT, created_at, migrations, tables, sequences, lost_media, ...counts },
        links,
        indexProblem,
    };
}

/** Gives `add` the rows and links the media, all of one moment. It fails unless the database is whole. */
export async function takeSnapshot(
    system: Db,
    settings: Settings,
    order: SnapshotOrder,
    add: AddPart,
): Promise<Snapshot> {
    try {
        if ((await listTables(system)).length === 0) throw noHome(settings);
        return await system.transaction((db) => saveDatabase(db, settings, order, add));
    } catch (error) {
        // The command that would remove the links may be gone.
        await rm(order.folder, { recursive: true, force: true });
        const failure = asDamage(error);
        if (failure instanceof DatabaseDamaged) await recordDamage(settings);
        throw failure;
    }
}
