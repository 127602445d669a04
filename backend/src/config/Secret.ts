import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { readOrCreatePrivateFile } from './DataFolder';
import type { Settings } from './Settings';
import { StartError } from './StartError';

export const WEAK_SECRET = 'is too weak: use 32 or more random characters, such as `openssl rand -hex 32` prints';

const REPETITION = /(.+?)\1+/gs;
const PLACEHOLDER = /change.?(me|this)|example|password|secret/i;

export const isStrongSecret = (secret: string) =>
    secret.length >= 32 &&
    new Set(secret).size >= 8 &&
    secret.replace(REPETITION, '$1').length >= 20 &&
    !PLACEHOLDER.test(secret);

export const secretFile = (dataDir: string) => join(dataDir, 'keys', 'secret');

/** The root of every token, code hash and signed link. */
export async function loadSecret(settings: Settings): Promise<Buffer> {
    if (settings.secret) return Buffer.from(settings.secret);

    const file = secretFile(settings.dataDir);
    const secret = (await readOrCreatePrivateFile(file, () => `${randomBytes(32).toString('hex')}\n`)).trim();
    if (!isStrongSecret(secret)) throw new StartError(`The secret in ${file} ${WEAK_SECRET}.`);
    return Buffer.from(secret);
}
