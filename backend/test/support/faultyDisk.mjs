// Preloaded into a test's server. Filling a real disk takes a mount of its own, so the system's answers are stood in for.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { existsSync, fstatSync, openSync, readFileSync, statfsSync, writeSync } = fs;
const FAULTS = process.env.TEST_DISK_FAULTS;
const faults = () => (existsSync(FAULTS) ? JSON.parse(readFileSync(FAULTS, 'utf8')) : {});
const paths = new Map([[2, 'standard error']]);

fs.openSync = (path, ...rest) => {
    const descriptor = openSync(path, ...rest);
    paths.set(descriptor, String(path));
    return descriptor;
};
fs.writeSync = (descriptor, ...rest) => {
    const { writesTo, onlyGrowth, code = 'ENOSPC' } = faults();
    const fails = writesTo && paths.get(descriptor)?.match(writesTo);
    if (fails && !(onlyGrowth && rest[3] < fstatSync(descriptor).size))
        throw Object.assign(new Error(`${code}: cannot write`), { code, syscall: 'write' });
    return writeSync(descriptor, ...rest);
};
fs.statfsSync = (path) => {
    const { freeMegabytes: bavail, totalMegabytes: blocks = 100_000 } = faults();
    return bavail === undefined ? statfsSync(path) : { bsize: 2 ** 20, blocks, bavail };
};
for (const operation of ['mkdtemp', 'cp', 'rename', 'rm']) {
    const real = fs.promises[operation];
    fs.promises[operation] = (path, ...rest) => {
        const { killAt } = faults();
        if (killAt && new RegExp(`^${killAt}`).test(`${operation} ${path}`)) process.kill(process.pid, 'SIGKILL');
        return real(path, ...rest);
    };
}
syncBuiltinESMExports();
