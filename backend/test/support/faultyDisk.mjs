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
    const { freeMegabytes } = faults();
    return freeMegabytes === undefined ? statfsSync(path) : { bsize: 2 ** 20, blocks: 100_000, bavail: freeMegabytes };
};
syncBuiltinESMExports();
