import { createHash, createPrivateKey, randomBytes, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readOrCreatePrivateFile, replacePrivateFile } from '../DataFolder';
import type { Logger } from '../Logger';
import { StartError } from '../StartError';
import { issueAuthority, issueLeaf, type KeyPair } from './CertificateIssuer';

export const DAY = 24 * 60 * 60 * 1000;
const AUTHORITY_DAYS = 20 * 365;
const LEAF_DAYS = 180;
const RENEW_DAYS_BEFORE = 60;

/** Starts a day early, for devices whose clock is behind. */
const validFor = (days: number) => ({
    notBefore: new Date(Date.now() - DAY),
    notAfter: new Date(Date.now() + days * DAY),
});

/** A certificate and its key share one file, so that they are replaced together or not at all. */
const joined = ({ cert, key }: KeyPair) => cert + key;

async function readOrIssue(file: string, issue: () => Promise<KeyPair>): Promise<KeyPair> {
    const pem = await readOrCreatePrivateFile(file, async () => joined(await issue()));
    try {
        const key = createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
        return { cert: new X509Certificate(pem).toString(), key };
    } catch {
        throw new StartError(`${file} is damaged. Restore it from a backup, or delete it to have a new one made.`);
    }
}

function isDue(leaf: KeyPair, authority: KeyPair) {
    const certificate = new X509Certificate(leaf.cert);
    return (
        Date.parse(certificate.validTo) - Date.now() < RENEW_DAYS_BEFORE * DAY ||
        Date.parse(certificate.validFrom) > Date.now() ||
        !certificate.verify(new X509Certificate(authority.cert).publicKey)
    );
}

export async function openLocalAuthority(dataDir: string, host: string, log: Logger) {
    const names = [...new Set([host, 'localhost', '127.0.0.1', '::1'])].sort();
    // A CA's names are fixed when it is made, so each set of names has its own files.
    const namesId = createHash('sha256').update(names.join()).digest('hex').slice(0, 12);
    const folder = join(dataDir, 'tls');
    const leafFile = join(folder, `server-${namesId}.key`);
    const caFile = join(folder, 'ca.pem');

    const authority = await readOrIssue(join(folder, `authority-${namesId}.key`), () =>
        issueAuthority({
            commonName: `Care Home local CA ${randomBytes(4).toString('hex')}`,
            names,
            ...validFor(AUTHORITY_DAYS),
        }),
    );

    const published = existsSync(caFile) ? await readFile(caFile, 'utf8') : undefined;
    if (published !== authority.cert) {
        await replacePrivateFile(caFile, authority.cert);
        if (published) log.warn(`The local CA has changed, to cover ${host}. Devices must trust ${caFile} again.`);
    }

    const newLeaf = () => issueLeaf(authority, { commonName: 'Care Home server', names, ...validFor(LEAF_DAYS) });

    async function currentPair(): Promise<KeyPair> {
        let leaf = await readOrIssue(leafFile, newLeaf);
        if (isDue(leaf, authority)) {
            leaf = await newLeaf();
            await replacePrivateFile(leafFile, joined(leaf));
        }
        return { cert: leaf.cert + authority.cert, key: leaf.key };
    }

    return { caFile, currentPair };
}
