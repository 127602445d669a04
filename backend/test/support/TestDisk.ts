import { randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** A disk whose troubles a test chooses. Give its `env` to a server or a command. */
export function faultyDisk() {
    const file = join(tmpdir(), `carehome-disk-${randomUUID()}.json`);
    return {
        env: { NODE_OPTIONS: `--import ${new URL('faultyDisk.mjs', import.meta.url)}`, TEST_DISK_FAULTS: file },
        /**
         * - `freeMegabytes`, with `totalMegabytes`
         * - `writesTo`, a pattern for the paths whose writes fail, with `onlyGrowth` and the error's `code`
         * - `killAt`, a pattern for "operation path": the process dies just before it, as in a power cut
         */
        set(faults) {
            writeFileSync(`${file}.new`, JSON.stringify(faults));
            renameSync(`${file}.new`, file);
        },
        mend: () => rmSync(file, { force: true }),
    };
}

/** Settings under which one test's command meets these faults. */
export function withFaults(faults) {
    const disk = faultyDisk();
    disk.set(faults);
    onTestFinished(disk.mend);
    return disk.env;
}
