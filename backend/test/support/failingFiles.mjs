// Preloaded into a test's process.
// KILL_AT is a pattern for "operation path": the process dies as in a power cut just before the first that matches.
// DISK_FILE names a JSON file with the `free` and `total` bytes that every disk seems to have.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { KILL_AT, DISK_FILE } = process.env;

for (const operation of KILL_AT ? ['mkdtemp', 'cp', 'rename', 'rm'] : []) {
    const real = fs.promises[operation];
    fs.promises[operation] = (path, ...rest) => {
        if (new RegExp(`^${KILL_AT}`).test(`${operation} ${path}`)) process.kill(process.pid, 'SIGKILL');
        return real(path, ...rest);
    };
}

if (DISK_FILE) {
    fs.statfsSync = () => {
        const { free, total } = JSON.parse(fs.readFileSync(DISK_FILE, 'utf8'));
        return { bsize: 1, bavail: free, blocks: total };
    };
}
syncBuiltinESMExports();
