import { Encrypter } from 'age-encryption';
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Header } from 'tar';
import { StartError } from '../../config/StartError';
import { describeBytes, roomForBackups } from '../health/DiskSpace';

const BLOCK = 512;

export type AddPart = (name: string, bytes: Buffer) => Promise<void>;

export interface Archive {
    add: AddPart;
    addFile(name: string, path: string): Promise<void>;
}

/** On any disk, since neither a PostgreSQL server's folder nor a shared pool of space can be told from here. */
export function needRoom(file: string, bytes: number): void {
    const lacking = bytes - roomForBackups(dirname(file));
    if (lacking <= 0) return;
    throw new StartError(
        `The backup would fill the disk of ${dirname(file)}, so none was made. Free at least ${describeBytes(lacking)} there, or back up to another disk.`,
    );
}

/** Writes a tar file inside an age file. Parts go from memory into the cipher, so that none touches a disk readable. */
export async function writeArchive<Result>(
    file: string,
    recipient: string,
    fill: (archive: Archive) => Promise<Result>,
): Promise<Result> {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    const plain = writable.getWriter();
    const encrypter = new Encrypter();
    encrypter.addRecipient(recipient);
    const encrypted = await encrypter.encrypt(readable);

    async function addEntry(path: string, size: number, content: Iterable<Buffer> | AsyncIterable<Buffer>) {
        needRoom(file, size);
        const header = Buffer.alloc(BLOCK);
        new Header({ path, size, type: 'File', mode: 0o600, mtime: new Date() }).encode(header);
        await plain.write(header);
        let written = 0;
        for await (const chunk of content) {
            await plain.write(chunk);
            written += chunk.length;
        }
        if (written !== size) throw new StartError(`${path} changed while it was being backed up. Try again.`);
        await plain.write(Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK));
    }

    const output = await open(file, 'wx', 0o600);
    const saving = encrypted.pipeTo(new WritableStream({ write: (chunk) => output.writeFile(chunk) }));
    // A failure to save also fails the next write, which is where it is thrown.
    saving.catch(() => undefined);
    try {
        const result = await fill({
            add: (name, bytes) => addEntry(name, bytes.length, [bytes]),
            addFile: async (name, path) => addEntry(name, (await stat(path)).size, createReadStream(path)),
        });
        await plain.write(Buffer.alloc(2 * BLOCK));
        await Promise.all([plain.close(), saving]);
        await output.sync();
        return result;
    } finally {
        await output.close();
    }
}
