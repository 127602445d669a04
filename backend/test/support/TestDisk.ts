import { randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A disk whose troubles a test chooses. Give its `env` to a server or a command. */
export function faultyDisk() {
    const file = join(tmpdir(), `carehome-disk-${randomUUID()}.json`);
    return {
        env: { NODE_OPTIONS: `--import ${new URL('faultyDisk.mjs', import.meta.url)}`, TEST_DISK_FAULTS: file },
        /** `freeMegabytes`; or `writesTo`, a pattern for the paths whose writes fail, with `onlyGrowth` and the error's `code`. */
        set(faults) {
            writeFileSync(`${file}.new`, JSON.stringify(faults));
            renameSync(`${file}.new`, file);
        },
        mend: () => rmSync(file, { force: true }),
    };
}
