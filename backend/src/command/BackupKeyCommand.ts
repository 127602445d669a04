import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { existsSync, writeFileSync } from 'node:fs';
import { prepareDataFolder, replacePrivateFile, syncToDisk } from '../config/DataFolder';
import type { Settings } from '../config/Settings';
import { StartError } from '../config/StartError';
import { recipientFile } from '../service/backup/BackupKey';

const STANDARD_OUTPUT = 1;

export async function makeBackupKey(settings: Settings, { replace }: { replace?: boolean }): Promise<void> {
    const file = recipientFile(settings.dataDir);
    if (existsSync(file) && !replace) {
        throw new StartError(
            'There is a backup key already. If its secret half is lost or known to others, pass --replace; earlier backups open only with the old one.',
        );
    }
    await prepareDataFolder(settings);
    const identity = await generateX25519Identity();
    // As comments, so that the whole output is a key file for age. Unlike console.log this throws if it cannot write,
    // and so no backup is ever made for a key that nobody has.
    writeFileSync(
        STANDARD_OUTPUT,
        `# The key to the backups of ${settings.publicUrl}. It is shown once, and without it no backup can be restored.
# Keep it in two places away from this server and its backups, such as a password manager and on paper.
${identity}\n`,
    );
    await replacePrivateFile(file, `${await identityToRecipient(identity)}\n`);
    syncToDisk(settings.dataDir);
}
