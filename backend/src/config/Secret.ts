import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readOrCreatePrivateFile, replacePrivateFile } from './DataFolder';
import { isStrongSecret, WEAK_SECRET } from './SecretStrength';
import type { Settings } from './Settings';
import { StartError } from './StartError';

export const secretFile = (dataDir: string) => join(dataDir, 'keys', 'secret');
/** A hash of each secret that a restore has replaced, one to a line. */
export const retiredFile = (dataDir: string) => join(dataDir, 'keys', 'retired');

const newSecret = () => `${randomBytes(32).toString('hex')}\n`;
const hashLine = (secret: string) => `${createHash('sha256').update(secret.trim()).digest('hex')}\n`;
const readRetired = (dataDir: string) =>
    existsSync(retiredFile(dataDir)) ? readFileSync(retiredFile(dataDir), 'utf8') : '';

/** What is wrong with SERVER_SECRET, if it would undo a restore's change of secret. */
export function retiredSecretProblem({ secret, dataDir }: Settings): string | undefined {
    if (!secret || !readRetired(dataDir).includes(hashLine(secret))) return undefined;
    return `SERVER_SECRET is the one from before the restore. Unset it, or give every server the one in ${secretFile(dataDir)}.`;
}

/** The root of every token, code hash and signed link. */
export async function loadSecret(settings: Settings): Promise<Buffer> {
    const problem = retiredSecretProblem(settings);
    if (problem) throw new StartError(problem);
    if (settings.secret) return Buffer.from(settings.secret);

    const file = secretFile(settings.dataDir);
    const secret = (await readOrCreatePrivateFile(file, newSecret)).trim();
    if (!isStrongSecret(secret)) throw new StartError(`The secret in ${file} ${WEAK_SECRET}.`);
    return Buffer.from(secret);
}

export async function replaceSecret(dataDir: string): Promise<void> {
    const old = readFileSync(secretFile(dataDir), 'utf8');
    await replacePrivateFile(retiredFile(dataDir), readRetired(dataDir) + hashLine(old));
    await replacePrivateFile(secretFile(dataDir), newSecret());
}
