import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { connect } from 'node:tls';

export function findChromium() {
    const folders = process.env.PATH?.split(delimiter) ?? [];
    const found = ['chromium', 'chromium-browser', 'google-chrome']
        .flatMap((name) => folders.map((folder) => join(folder, name)))
        .find((path) => existsSync(path));
    if (!found) throw new Error('The browser tests need chromium on PATH.');
    return found;
}

/** The key hashes of the server's certificate and its CA. A service worker needs these: ignoring errors is not enough. */
export async function trustedKeys(url: string, ca: string | Buffer) {
    const { hostname, port } = new URL(url);
    const socket = connect({ host: hostname, port: Number(port), ca });
    await once(socket, 'secureConnect');
    const certificates = [socket.getPeerX509Certificate()!, new X509Certificate(ca)];
    socket.destroy();
    return certificates
        .map(({ publicKey }) => publicKey.export({ type: 'spki', format: 'der' }))
        .map((key) => createHash('sha256').update(key).digest('base64'))
        .join(',');
}

export const chromiumArgs = (keys: string) => [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--disable-gpu',
    '--no-first-run',
    '--use-fake-device-for-media-stream',
    `--ignore-certificate-errors-spki-list=${keys}`,
];
