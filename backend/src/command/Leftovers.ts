import { rmSync } from 'node:fs';

/** Files and folders that go when the command ends, also by a failure or Ctrl-C. */
export function trackLeftovers(): Set<string> {
    const paths = new Set<string>();
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));
    process.once('exit', () => {
        for (const path of paths) rmSync(path, { recursive: true, force: true, maxRetries: 3 });
    });
    return paths;
}
