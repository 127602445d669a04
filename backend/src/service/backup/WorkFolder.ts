import { tryLock } from 'fs-native-extensions';
import { openSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../../config/Settings';
import { StartError } from '../../config/StartError';

const PREFIX = 'backup-';

export const lockFile = ({ mediaDir }: Settings) => join(mediaDir, 'backup.lock');

/** One backup or restore at a time, until this process ends. Whatever an earlier one left behind is then safe to remove. */
export function takeTurn(settings: Settings): void {
    if (!tryLock(openSync(lockFile(settings), 'a', 0o600)))
        throw new StartError('Another backup or restore is running. Wait until it has ended.');
}

/** On the media's file system, so that files are linked or moved and never copied. */
export async function makeWorkFolder({ mediaDir }: Settings): Promise<string> {
    const incoming = join(mediaDir, 'incoming');
    await mkdir(incoming, { recursive: true });
    for (const name of await readdir(incoming)) {
        if (name.startsWith(PREFIX)) await rm(join(incoming, name), { recursive: true, force: true });
    }
    return mkdtemp(join(incoming, PREFIX));
}
