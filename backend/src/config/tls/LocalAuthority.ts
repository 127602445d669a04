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

/** A certificate that is not valid yet was made while the clock was ahead. */
function isDue({ cert }: KeyPair) {
    const { validFrom, validTo } = new X509Certificate(cert);
    return Date.parse(validTo) - Date.now() < RENEW_DAYS_BEFORE * DAY || Date.parse(validFrom) > Date.now();
}

const isIssuedBy = (leaf: KeyPair, authority: KeyPair) =>
    new X509Certificate(leaf.cert).verify(new X509Certificate(authority.cert).publicKey);

export async function openLocalAuthority(dataDir: string, host: string, log: Logger) {
    const names = [...new Set([host, 'localhost', '127.0.0.1', '::1'])].sort();
    // A CA's names are fixed when it is made, so each set of names has its own files.
    const namesId = createHash('sha256').update(names.join()).digest('hex').slice(0, 12);
    const folder = join(dataDir, 'tls');
    const authorityFile = join(folder, `authority-${namesId}.key`);
    const leafFile = join(folder, `server-${namesId}.key`);
    const caFile = join(folder, 'ca.pem');

    const newAuthority = (commonName = `Care Home local CA ${randomBytes(4).toString('hex')}`, key?: string) =>
        issueAuthority({ commonName, names, ...validFor(AUTHORITY_DAYS) }, key);
    const newLeaf = () => issueLeaf(authority, { commonName: 'Care Home server', names, ...validFor(LEAF_DAYS) });

    let authority = await readOrIssue(authorityFile, newAuthority);
    const published = existsSync(caFile) ? await readFile(caFile, 'utf8') : undefined;
    if (published !== authority.cert) {
        await replacePrivateFile(caFile, authority.cert);
        if (published) log.warn(`The local CA has changed, to cover ${host}. Devices must trust ${caFile} again.`);
    }

    /** It keeps its name and key. So if it is the clock of now that is wrong, devices that trust the CA go on doing so. */
    async function replaceAuthority() {
        authority = await newAuthority(new X509Certificate(authority.cert).subject.replace('CN=', ''), authority.key);
        await replacePrivateFile(authorityFile, joined(authority));
        await replacePrivateFile(caFile, authority.cert);
        log.warn(
            `The local CA's dates did not fit the clock, so it was replaced. A device that warns must trust ${caFile} again.`,
        );
    }

    async function currentPair(): Promise<KeyPair> {
        if (isDue(authority)) await replaceAuthority();
        let leaf = await readOrIssue(leafFile, newLeaf);
        if (isDue(leaf) || !isIssuedBy(leaf, authority)) {
            leaf = await newLeaf();
            await replacePrivateFile(leafFile, joined(leaf));
        }
        return { cert: leaf.cert + authority.cert, key: leaf.key };
    }

    return { caFile, currentPair };
}
