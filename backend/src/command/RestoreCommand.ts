import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Transaction } from '../config/database/Database';
import { openDatabase } from '../config/database/DatabaseEngine';
import { embeddedFolder } from '../config/database/EmbeddedDatabase';
import { prepareDataFolder, restoringFolder, syncToDisk, syncTree } from '../config/DataFolder';
import { markDataFolder } from '../config/HomeTraces';
import { createLogger } from '../config/Logger';
import { replaceSecret, retiredSecretProblem, secretFile } from '../config/Secret';
import type { Settings } from '../config/Settings';
import { StartError } from '../config/StartError';
import { listTables } from '../repository/system/BackupRepository';
import { closeHomes } from '../repository/system/ClosureRepository';
import { listAdmins } from '../repository/system/WarningRepository';
import { KEY_FOLDERS, readManifest, type Manifest } from '../service/backup/BackupFormat';
import { recipientFile } from '../service/backup/BackupKey';
import { loadDatabase } from '../service/backup/BackupLoader';
import { recordGoodBackup } from '../service/backup/BackupRecord';
import { unpackBackup } from '../service/backup/BackupUnpacker';
import { lockFile, makeWorkFolder, takeTurn } from '../service/backup/WorkFolder';

interface RestoreOptions {
    key?: string;
    moving?: boolean;
}

const remove = (path: string) => rm(path, { recursive: true, force: true });

const notEmpty = (what: string, advice: string) =>
    new StartError(`${what} is not empty. Restore into ${advice}. Nothing was changed.`);

function needEmptyFolders({ dataDir, mediaDir }: Settings): void {
    const ofHome = [embeddedFolder(dataDir), ...KEY_FOLDERS.map((name) => join(dataDir, name))];
    if (ofHome.some(existsSync)) throw notEmpty(dataDir, 'a new DATA_DIR');
    if (existsSync(join(mediaDir, 'files'))) throw notEmpty(mediaDir, 'a new MEDIA_DIR');
}

/** The outermost folder that making this one would create. */
function firstMissing(folder: string): string[] {
    if (existsSync(folder)) return [];
    return existsSync(dirname(folder)) ? [folder] : firstMissing(dirname(folder));
}

async function inEmptyDatabase<Result>(settings: Settings, work: (db: Transaction) => Promise<Result>) {
    const database = await openDatabase(settings, createLogger());
    try {
        if ((await listTables(database.system)).length > 0)
            throw notEmpty('The database in DATABASE_URL', 'a new database');
        return await database.system.transaction(work);
    } finally {
        await database.close();
    }
}

async function placeFiles(unpacked: string, { dataDir, mediaDir }: Settings): Promise<void> {
    // Keys are copied, since the media may be on another disk.
    for (const name of KEY_FOLDERS.filter((name) => existsSync(join(unpacked, name)))) {
        await cp(join(unpacked, name), join(dataDir, name), { recursive: true });
        syncTree(join(dataDir, name));
    }
    // A backup key that was made here already is the newer one.
    if (existsSync(recipientFile(unpacked))) {
        await cp(recipientFile(unpacked), recipientFile(dataDir), { force: false });
        syncToDisk(recipientFile(dataDir));
    }
    await mkdir(join(unpacked, 'files'), { recursive: true });
    await rename(join(unpacked, 'files'), join(mediaDir, 'files'));
    syncTree(join(mediaDir, 'files'));
}

/** Builds the home where no server looks, or in one transaction. If that fails, all that it made is removed. */
async function stage(settings: Settings, file: string, { key, moving }: RestoreOptions) {
    const { dataDir, mediaDir } = settings;
    const draft = restoringFolder(dataDir);
    const made = [draft, dataDir, join(mediaDir, 'incoming'), lockFile(settings)].flatMap(firstMissing);
    await prepareDataFolder(settings);
    takeTurn(settings);
    try {
        await mkdir(draft, { recursive: true });
        [dataDir, dirname(dataDir)].forEach(syncToDisk);
        for (const name of readdirSync(draft)) await remove(join(draft, name));

        const unpacked = await makeWorkFolder(settings);
        made.unshift(unpacked);
        await unpackBackup(file, key, unpacked);
        const manifest = await readManifest(unpacked);
        if (!moving) await replaceSecret(unpacked);
        const admins = await inEmptyDatabase({ ...settings, dataDir: draft }, async (db) => {
            await loadDatabase(db, unpacked, manifest);
            if (!moving) await closeHomes(db, manifest.created_at);
            return listAdmins(db);
        });
        return { unpacked, manifest, admins: admins.map(({ email }) => email) };
    } catch (error) {
        for (const path of made) await remove(path);
        throw error;
    }
}

async function secretProblem(settings: Settings, { moving }: RestoreOptions): Promise<string | undefined> {
    const { secret, dataDir } = settings;
    if (moving && secret && secret !== (await readFile(secretFile(dataDir), 'utf8')).trim())
        return 'SERVER_SECRET is not the backup’s. Unset it, or everyone will have to sign in again.';
    return retiredSecretProblem(settings);
}

const closedAdvice = (admins: string[]) => `
The home is closed and everyone is signed out. Start the server. An admin then signs in, repeats the removals, unlinks,
withdrawals and erasures made since that time, and reopens the home in the app.
Until then these admins can sign in, even one who was removed after the backup: ${admins.join(', ') || 'none; run "carehome invite-admin"'}`;

const describe = ({ created_at }: Manifest) => `Restored the backup of ${created_at}.`;

export async function restore(settings: Settings, file: string, options: RestoreOptions): Promise<void> {
    const { dataDir, databaseUrl } = settings;
    needEmptyFolders(settings);
    const { unpacked, manifest, admins } = await stage(settings, file, options);

    await placeFiles(unpacked, settings);
    if (!databaseUrl) await rename(embeddedFolder(restoringFolder(dataDir)), embeddedFolder(dataDir));
    await recordGoodBackup(settings, manifest);
    await markDataFolder(settings);
    await remove(unpacked);
    syncToDisk(dataDir);
    await remove(restoringFolder(dataDir));
    syncToDisk(dataDir);

    const problem = await secretProblem(settings, options);
    if (problem) console.error(problem);
    console.log(describe(manifest) + (options.moving ? '' : closedAdvice(admins)));
}
