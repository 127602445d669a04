import { existsSync } from 'node:fs';
import { cp, link, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Db, Transaction } from '../../config/database/Database';
import { codeOf, replacePrivateFile } from '../../config/DataFolder';
import { loadSecret, secretFile } from '../../config/Secret';
import type { Settings } from '../../config/Settings';
import { StartError } from '../../config/StartError';
import { beginSnapshot, listSequences, listTables, readBatches } from '../../repository/system/BackupRepository';
import { appliedMigrations } from '../../repository/system/SchemaRepository';
import { MediaStore } from '../media/MediaStore';
import { batchFile, FORMAT, MANIFEST, type Manifest } from './BackupFormat';

export const nothingToBackUp = ({ dataDir }: Settings) =>
    new StartError(`There is no home to back up in ${dataDir}. Run this with the same settings as the server.`);

/** On the media's file system, so that files are linked or moved and never copied. Leftovers there are swept. */
export async function makeWorkFolder({ mediaDir }: Settings): Promise<string> {
    await mkdir(join(mediaDir, 'incoming'), { recursive: true });
    return mkdtemp(join(mediaDir, 'incoming', 'backup-'));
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

/** Answers with the keys that have no file. */
async function linkMedia(keys: string[], from: MediaStore, to: MediaStore): Promise<string[]> {
    const lost: string[] = [];
    for (const key of keys) {
        await linkFile(from.pathOf(key, 'thumbnail'), to.pathOf(key, 'thumbnail'));
        if (!(await linkFile(from.pathOf(key, 'full'), to.pathOf(key, 'full')))) lost.push(key);
    }
    return lost;
}

async function saveDatabase(db: Transaction, settings: Settings, folder: string): Promise<Manifest> {
    const created_at = new Date().toISOString();
    let lost_media: string[] = [];
    await beginSnapshot(db, async (keys) => {
        lost_media = await linkMedia(keys, new MediaStore(settings.mediaDir), new MediaStore(folder));
    });

    await mkdir(join(folder, 'rows'));
    const tables: Manifest['tables'] = [];
    for (const table of await listTables(db)) {
        let batches = 0;
        for await (const batch of readBatches(db, table))
            await writeFile(batchFile(folder, tables.length, batches++), await promisify(gzip)(batch, { level: 1 }));
        tables.push({ name: table.name, columns: table.columns, batches });
    }
    const migrations = (await appliedMigrations(db)).map(({ name }) => name);
    return { format: FORMAT, created_at, migrations, tables, sequences: await listSequences(db), lost_media };
}

async function saveKeys(settings: Settings, folder: string): Promise<void> {
    await replacePrivateFile(secretFile(folder), `${await loadSecret(settings)}\n`);
    const tls = join(settings.dataDir, 'tls');
    if (existsSync(tls)) await cp(tls, join(folder, 'tls'), { recursive: true });
}

/** Gathers the contents of a backup, all of one moment, and answers with their folder. The caller removes it. */
export async function takeSnapshot(system: Db, settings: Settings): Promise<string> {
    if ((await listTables(system)).length === 0) throw nothingToBackUp(settings);
    const folder = await makeWorkFolder(settings);
    try {
        const manifest = await system.transaction((db) => saveDatabase(db, settings, folder));
        await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));
        await saveKeys(settings, folder);
        return folder;
    } catch (error) {
        await rm(folder, { recursive: true, force: true });
        throw error;
    }
}
