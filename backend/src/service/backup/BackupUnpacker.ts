import { Decrypter } from 'age-encryption';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { ReadableStream } from 'node:stream/web';
import { UnpackSync } from 'tar';
import { StartError } from '../../config/StartError';
import { MANIFEST } from './BackupFormat';
import { readIdentities } from './BackupKey';

const AGE_START = 'age-encryption.org/v1\n';

// Format 1 is a plain tar file, followed by one line with the SHA-256 of all that comes before it.
const lastLine = (sha256: string) => `carehome backup sha256 ${sha256}\n`;
const LAST_LINE_BYTES = lastLine('0'.repeat(64)).length;

const damaged = (file: string) => new StartError(`${file} is damaged, cut short or not a backup. Nothing was changed.`);

async function* readFormat1(file: string): AsyncGenerator<Uint8Array> {
    const archiveBytes = (await stat(file)).size - LAST_LINE_BYTES;
    if (archiveBytes <= 0) throw damaged(file);
    const archive = () => createReadStream(file, { end: archiveBytes - 1 });
    const hash = createHash('sha256');
    for await (const chunk of archive()) hash.update(chunk);
    if ((await text(createReadStream(file, { start: archiveBytes }))) !== lastLine(hash.digest('hex')))
        throw damaged(file);
    yield* archive();
}

/** Each piece is authenticated before it is given out, and a missing end is an error. */
async function* decrypt(file: string, keyFile: string | undefined): AsyncGenerator<Uint8Array> {
    if (!keyFile) {
        throw new StartError(
            `${file} is encrypted. Pass --key with a file that holds the secret from "carehome backup-key".`,
        );
    }
    const decrypter = new Decrypter();
    for (const identity of await readIdentities(keyFile)) decrypter.addIdentity(identity);
    try {
        yield* await decrypter.decrypt(
            ReadableStream.from(createReadStream(file)) as globalThis.ReadableStream<Uint8Array>,
        );
    } catch (error) {
        if (error instanceof Error && 'syscall' in error) throw error;
        if (!String(error).includes('no identity matched')) throw damaged(file);
        throw new StartError(`The key in ${keyFile} is not the one that ${file} was made for. Nothing was changed.`);
    }
}

/** Unless this succeeds, what it has put in `folder` is not to be used. */
export async function unpackBackup(file: string, keyFile: string | undefined, folder: string): Promise<void> {
    const isEncrypted = (await text(createReadStream(file, { end: AGE_START.length - 1 }))) === AGE_START;
    // The synchronous kind has no write under way when a failure makes the caller remove the folder.
    const unpack = new UnpackSync({
        cwd: folder,
        strict: true,
        preserveOwner: false,
        brotli: false,
        zstd: false,
        filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
    let failure: Error | undefined;
    unpack.on('error', (error: Error) => (failure ??= error));
    for await (const chunk of isEncrypted ? decrypt(file, keyFile) : readFormat1(file)) {
        unpack.write(Buffer.from(chunk));
        if (failure) break;
    }
    unpack.end();
    if (failure && 'syscall' in failure) throw failure;
    if (failure || !existsSync(join(folder, MANIFEST))) throw damaged(file);
}
