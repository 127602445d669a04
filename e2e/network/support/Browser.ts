import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from '../../support/Chromium';
import { envWith, type Host, type Network } from './Namespaces';

/** Chromium on `host`. It trusts `caFiles` as a user would install them, and checks every certificate in full. */
export function launchBrowser(network: Network, host: Host, caFiles: string[], args: string[] = []) {
    const home = mkdtempSync(join(network.folder, 'home-'));
    const store = join(home, '.pki', 'nssdb');
    mkdirSync(store, { recursive: true });
    execFileSync('certutil', ['-d', `sql:${store}`, '-N', '--empty-password']);
    for (const file of caFiles)
        execFileSync('certutil', ['-d', `sql:${store}`, '-A', '-t', 'C,,', '-n', file, '-i', file]);

    // Chromium looks up its maker's hosts whatever its flags say. Tests watch what a page asks for instead.
    const names = [...network.hosts.map(({ name, address }) => `MAP ${name} ${address}`), 'MAP * ~NOTFOUND'];
    return chromium.launch({
        executablePath: host.executable(findChromium()),
        env: envWith({ HOME: home }),
        args: ['--disable-gpu', '--disable-quic', `--host-resolver-rules=${names.join()}`, ...args],
    });
}
