import { createHash } from 'node:crypto';
import { existsSync, lstatSync, readdirSync, statSync } from 'node:fs';
import { access, constants, rename, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { syncToDisk } from '../config/DataFolder';
import { loadSecret, retiredFile, secretFile } from '../config/Secret';
import type { Settings } from '../config/Settings';
import { StartError } from '../config/StartError';
import { needRoom, writeArchive, type Archive } from '../service/backup/BackupArchive';
import { MANIFEST, type Manifest } from '../service/backup/BackupFormat';
import { readRecipient, recipientFile } from '../service/backup/BackupKey';
import { readBackupRecord, recordDamage, recordGoodBackup } from '../service/backup/BackupRecord';
import { needHome } from '../service/backup/BackupSnapshot';
import { makeWorkFolder, takeTurn } from '../service/backup/WorkFolder';
import { trackLeftovers } from './Leftovers';
import { runReadingTask } from './OperatorChannel';

/** The same for each of a home's backups, so that the next one removes what a power cut has left. */
function draftBeside(file: string, { mediaDir }: Settings): string {
    const home = createHash('sha256').update(`${hostname()} ${mediaDir}`).digest('hex').slice(0, 12);
    return join(dirname(file), `.carehome-${home}.partial`);
}

async function addKeys(archive: Archive, settings: Settings): Promise<void> {
    const { dataDir } = settings;
    await archive.add(secretFile(''), Buffer.from(`${await loadSecret(settings)}\n`));
    const tls = join(dataDir, 'tls');
    const certificates = existsSync(tls) ? readdirSync(tls).map((name) => join(tls, name)) : [];
    const files = [recipientFile(dataDir), retiredFile(dataDir), ...certificates];
    for (const path of files.filter((path) => statSync(path, { throwIfNoEntry: false })?.isFile()))
        await archive.addFile(relative(dataDir, path), path);
}

async function mediaProblem(settings: Settings, { lost_media }: Manifest): Promise<string | undefined> {
    const accepted = new Set((await readBackupRecord(settings)).last_good?.lost_media);
    const lost = lost_media.filter((key) => !accepted.has(key));
    if (lost.length === 0) return undefined;
    return `${settings.mediaDir} has no file for ${lost.length} of the photos and videos, such as ${lost[0]}. Check MEDIA_DIR and its disk, or go on without them with --accept-loss.`;
}

export async function backup(settings: Settings, file: string, { acceptLoss = false }): Promise<void> {
    const existing = lstatSync(file, { throwIfNoEntry: false });
    if (existing && !(existing.isFile() && existing.size === 0))
        throw new StartError(`${file} exists already. Give the backup a new name.`);
    await access(dirname(file), constants.W_OK);
    needHome(settings);
    const recipient = readRecipient(settings.dataDir);

    takeTurn(settings);
    const leftovers = trackLeftovers();
    const [folder, draft] = [await makeWorkFolder(settings), draftBeside(file, settings)];
    leftovers.add(folder).add(draft);
    await rm(draft, { force: true });

    const { manifest, indexProblem } = await writeArchive(draft, recipient, async (archive) => {
        const snapshot = await runReadingTask(settings, 'readOut', { folder, acceptLoss }, archive.add);
        await archive.add(MANIFEST, Buffer.from(JSON.stringify(snapshot.manifest)));
        await addKeys(archive, settings);
        const mediaBytes = snapshot.links.reduce((bytes, path) => bytes + statSync(path).size, 0);
        needRoom(draft, mediaBytes);
        for (const path of snapshot.links) await archive.addFile(relative(folder, path), path);
        return snapshot;
    });
    await rename(draft, file);
    syncToDisk(dirname(file));

    const problem = indexProblem ?? (await mediaProblem(settings, manifest));
    if (problem && !acceptLoss) {
        await recordDamage(settings);
        throw new StartError(`${file} was written, but keep the earlier backups. ${problem}`);
    }
    await recordGoodBackup(settings, manifest);
    console.log(`Backed up ${manifest.entries} diary entries to ${file}, encrypted.`);
    if (indexProblem) console.log(indexProblem);
}
