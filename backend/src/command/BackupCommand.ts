import { randomUUID } from 'node:crypto';
import { existsSync, lstatSync } from 'node:fs';
import { access, constants, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { openDatabase } from '../config/database/DatabaseEngine';
import { embeddedFolder } from '../config/database/EmbeddedDatabase';
import { syncToDisk } from '../config/DataFolder';
import { createLogger } from '../config/Logger';
import { secretFile } from '../config/Secret';
import type { Settings } from '../config/Settings';
import { StartError } from '../config/StartError';
import { packBackup, readManifest } from '../service/backup/BackupFormat';
import { nothingToBackUp, takeSnapshot } from '../service/backup/BackupSnapshot';
import { trackLeftovers } from './Leftovers';
import { orThroughServer } from './OperatorChannel';

/** Under the wrong settings, opening the database would make an empty home, and back that up. */
const hasRun = ({ dataDir, mediaDir, databaseUrl, secret }: Settings) =>
    existsSync(mediaDir) &&
    (secret || existsSync(secretFile(dataDir))) &&
    (databaseUrl || existsSync(embeddedFolder(dataDir)));

/** Does not migrate, so that a backup taken for an upgrade still suits the release before. */
async function snapshotDirectly(settings: Settings): Promise<string> {
    const database = await openDatabase(settings, createLogger());
    return takeSnapshot(database.system, settings).finally(() => database.close());
}

export async function backup(settings: Settings, file: string): Promise<void> {
    const existing = lstatSync(file, { throwIfNoEntry: false });
    if (existing && !(existing.isFile() && existing.size === 0))
        throw new StartError(`${file} exists already. Give the backup a new name.`);
    await access(dirname(file), constants.W_OK);
    if (!hasRun(settings)) throw nothingToBackUp(settings);

    const leftovers = trackLeftovers();
    const folder = await orThroughServer(settings, { task: 'snapshot' }, () => snapshotDirectly(settings));
    const draft = `${file}.${randomUUID()}.tmp`;
    leftovers.add(folder).add(draft);
    await packBackup(folder, draft);
    await rename(draft, file);
    syncToDisk(dirname(file));

    const { lost_media: lost } = await readManifest(folder);
    if (lost.length > 0) {
        throw new StartError(
            `${file} was written, but ${settings.mediaDir} has no file for ${lost.length} of the photos and videos, such as ${lost[0]}. Check MEDIA_DIR and its disk.`,
        );
    }
    console.log(`Backed up to ${file}. It holds health records and keys, so keep it private.`);
}
