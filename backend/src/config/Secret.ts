import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { readOrCreatePrivateFile } from './DataFolder';
import { isStrongSecret, WEAK_SECRET } from './SecretStrength';
import type { Settings } from './Settings';
import { StartError } from './StartError';

export const secretFile = (dataDir: string) => join(dataDir, 'keys', 'secret');

/** The root of every token, code hash and signed link. */
export async function loadSecret(settings: Settings): Promise<Buffer> {
    if (settings.secret) return Buffer.from(settings.secret);

    const file = secretFile(settings.dataDir);
    const secret = (await readOrCreatePrivateFile(file, () => `${randomBytes(32).toString('hex')}\n`)).trim();
    if (!isStrongSecret(secret)) throw new StartError(`The secret in ${file} ${WEAK_SECRET}.`);
    return Buffer.from(secret);
}
