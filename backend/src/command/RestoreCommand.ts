import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Transaction } from '../config/database/Database';
import { openDatabase } from '../config/database/DatabaseEngine';
import { embeddedFolder } from '../config/database/EmbeddedDatabase';
import { prepareDataFolder, syncToDisk } from '../config/DataFolder';
import { createLogger } from '../config/Logger';
import { secretFile } from '../config/Secret';
import type { Settings } from '../config/Settings';
import { StartError } from '../config/StartError';
import { listTables } from '../repository/system/BackupRepository';
import { KEY_FOLDERS, readManifest, unpackBackup, verifyBackup } from '../service/backup/BackupFormat';
import { loadDatabase } from '../service/backup/BackupLoader';
import { makeWorkFolder } from '../service/backup/BackupSnapshot';
import { trackLeftovers } from './Leftovers';

const notEmpty = (what: string, advice: string) =>
    new StartError(`${what} is not empty. Restore into ${advice}. Nothing was changed.`);

/** The outermost folder that making this one would create. */
function firstMissing(folder: string): string[] {
    if (existsSync(folder)) return [];
    return existsSync(dirname(folder)) ? [folder] : firstMissing(dirname(folder));
}

function syncTree(folder: string): void {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) syncToDisk(join(folder, name));
    [folder, dirname(folder)].forEach(syncToDisk);
}

async function placeFiles(unpacked: string, { dataDir, mediaDir }: Settings): Promise<void> {
    // Keys are copied, since the media may be on another disk.
    for (const name of KEY_FOLDERS.filter((name) => existsSync(join(unpacked, name)))) {
        await cp(join(unpacked, name), join(dataDir, name), { recursive: true });
        syncTree(join(dataDir, name));
    }
    await mkdir(join(unpacked, 'files'), { recursive: true });
    await rename(join(unpacked, 'files'), join(mediaDir, 'files'));
    syncTree(join(mediaDir, 'files'));
}

async function inEmptyDatabase(settings: Settings, work: (db: Transaction) => Promise<void>): Promise<void> {
    const database = await openDatabase(settings, createLogger());
    try {
        if ((await listTables(database.system)).length > 0)
            throw notEmpty('The database in DATABASE_URL', 'a new database');
        await database.system.transaction(work);
    } finally {
        await database.close();
    }
}

export async function restore(settings: Settings, file: string): Promise<void> {
    const { dataDir, mediaDir, databaseUrl } = settings;
    const keyFolders = KEY_FOLDERS.map((name) => join(dataDir, name));
    const mediaFiles = join(mediaDir, 'files');
    if ([embeddedFolder(dataDir), ...keyFolders].some(existsSync)) throw notEmpty(dataDir, 'a new DATA_DIR');
    if (existsSync(mediaFiles)) throw notEmpty(mediaDir, 'a new MEDIA_DIR');
    await verifyBackup(file);

    const leftovers = trackLeftovers();
    const created = [dataDir, join(mediaDir, 'incoming')].flatMap(firstMissing);
    // An embedded database is built aside, so that no server can open it half done.
    const draft = join(dataDir, 'restoring');
    for (const path of [...created, draft]) leftovers.add(path);
    await prepareDataFolder(settings);
    await rm(draft, { recursive: true, force: true });
    await mkdir(draft);
    const unpacked = await makeWorkFolder(settings);
    leftovers.add(unpacked);

    await unpackBackup(file, unpacked);
    const manifest = await readManifest(unpacked);
    const placed = [...keyFolders, mediaFiles];
    await inEmptyDatabase({ ...settings, dataDir: draft }, async (db) => {
        await loadDatabase(db, unpacked, manifest);
        for (const path of placed) leftovers.add(path);
        await placeFiles(unpacked, settings);
    });
    if (!databaseUrl) await rename(embeddedFolder(draft), embeddedFolder(dataDir));
    for (const path of [...created, ...placed]) leftovers.delete(path);
    syncToDisk(dataDir);

    if (settings.secret && settings.secret !== (await readFile(secretFile(dataDir), 'utf8')).trim())
        console.error('SERVER_SECRET is not the backup’s. Unset it, or everyone will have to sign in again.');
    console.log(`Restored the backup of ${manifest.created_at}. Repeat any removal or erasure done since then.`);
}
