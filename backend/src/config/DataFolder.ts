import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, openSync, readdirSync, readFileSync } from 'node:fs';
import { access, chmod, constants, link, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from './Settings';
import { StartError } from './StartError';

const OWNER_FOLDER = 0o700;
const OWNER_FILE = 0o600;

export const codeOf = (error: unknown) => (error instanceof Error && 'code' in error ? String(error.code) : undefined);

export function syncToDisk(path: string): void {
    const descriptor = openSync(path, 'r');
    fsyncSync(descriptor);
    closeSync(descriptor);
}

export function syncTree(folder: string): void {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) syncToDisk(join(folder, name));
    [folder, dirname(folder)].forEach(syncToDisk);
}

/** It is there from a restore's first step to its last. */
export const restoringFolder = (dataDir: string) => join(dataDir, 'restoring');

async function prepareFolder(setting: string, folder: string) {
    try {
        await mkdir(folder, { recursive: true, mode: OWNER_FOLDER });
        await chmod(folder, OWNER_FOLDER);
        await access(folder, constants.W_OK);
    } catch (error) {
        if (codeOf(error) === 'ENOSPC') throw error;
        throw new StartError(`${setting} must be a folder that this user owns, but ${folder} gives ${codeOf(error)}.`);
    }
}

export async function prepareDataFolder(settings: Settings): Promise<void> {
    await prepareFolder('DATA_DIR', settings.dataDir);
    await prepareFolder('MEDIA_DIR', settings.mediaDir);
}

/** Writes beside `file` first, so that neither a reader nor a crash ever meets half a file. */
async function publish(file: string, content: string, putInPlace: (from: string, to: string) => Promise<void>) {
    const draft = `${file}.${randomUUID()}.tmp`;
    await mkdir(dirname(file), { recursive: true, mode: OWNER_FOLDER });
    try {
        await writeFile(draft, content, { mode: OWNER_FILE, flush: true });
        await putInPlace(draft, file);
    } finally {
        await rm(draft, { force: true });
    }
}

export const replacePrivateFile = (file: string, content: string) => publish(file, content, rename);

/** Of two servers that start at once, one makes the file and both read that one: a hard link never overwrites. */
export async function readOrCreatePrivateFile(file: string, create: () => string | Promise<string>): Promise<string> {
    if (!existsSync(file)) {
        await publish(file, await create(), link).catch((error: unknown) => {
            if (codeOf(error) !== 'EEXIST') throw error;
        });
    }
    return readFile(file, 'utf8');
}

export function readSettingFile(setting: string, file: string): string {
    try {
        return readFileSync(file, 'utf8');
    } catch (error) {
        throw new StartError(`${setting} cannot be read: ${file} gives ${codeOf(error)}.`);
    }
}
