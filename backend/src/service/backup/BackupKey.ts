import { Encrypter, identityToRecipient } from 'age-encryption';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { codeOf } from '../../config/DataFolder';
import { StartError } from '../../config/StartError';

export const RECIPIENT_NAME = 'backup-key.pub';
/** The public half, which is all that the server keeps. */
export const recipientFile = (dataDir: string) => join(dataDir, RECIPIENT_NAME);

export function readRecipient(dataDir: string): string {
    const file = recipientFile(dataDir);
    if (!existsSync(file))
        throw new StartError('Backups are encrypted, and there is no key yet. Run "carehome backup-key" first.');
    const recipient = readFileSync(file, 'utf8').trim();
    try {
        new Encrypter().addRecipient(recipient);
    } catch {
        throw new StartError(`${file} is damaged. Run "carehome backup-key --replace".`);
    }
    return recipient;
}

function readKeyFile(keyFile: string): string {
    // The message must not repeat a secret.
    if (/AGE-SECRET-KEY/i.test(keyFile) && !existsSync(keyFile))
        throw new StartError('--key takes the name of a file that holds the secret, not the secret itself.');
    try {
        return readFileSync(keyFile, 'utf8');
    } catch (error) {
        throw new StartError(`--key cannot be read: ${keyFile} gives ${codeOf(error)}.`);
    }
}

/** The secret halves in a file, also when typed from paper in groups and small letters, or saved as UTF-16. */
export async function readIdentities(keyFile: string): Promise<string[]> {
    const letters = readKeyFile(keyFile)
        .toUpperCase()
        .replace(/[^0-9A-Z]/g, '');
    const identities = [...letters.matchAll(/AGESECRETKEY(1.{0,58})/g)].map(([, key]) => `AGE-SECRET-KEY-${key}`);
    if (identities.length === 0) throw new StartError(`${keyFile} holds no key. One starts with AGE-SECRET-KEY-1.`);
    for (const identity of identities) {
        await identityToRecipient(identity).catch(() => {
            throw new StartError(`The key in ${keyFile} is mistyped or cut short. Check it letter by letter.`);
        });
    }
    return identities;
}
