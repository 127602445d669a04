import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createLogger } from '../../src/config/Logger';
import { issueAuthority, issueLeaf, type KeyPair } from '../../src/config/tls/CertificateIssuer';

export const inDays = (days: number) => new Date(Date.now() + days * 86_400_000);

/** A CA for `names`, and for the name that its wrong-name certificates carry. */
export async function createAuthority(names: string[]) {
    const authority = await issueAuthority({
        commonName: 'Test CA',
        names: [...names, 'elsewhere.test'],
        notBefore: inDays(-400),
        notAfter: inDays(4000),
    });
    const issue = (forNames = names, { from = -1, until = 90 } = {}) =>
        issueLeaf(authority, {
            commonName: 'Test server',
            names: forNames,
            notBefore: inDays(from),
            notAfter: inDays(until),
        });
    return { ca: authority.cert, issue };
}
export type TestAuthority = Awaited<ReturnType<typeof createAuthority>>;

/** The certificates that every hop must refuse from `host`, and what the operator is then told. */
export const BAD_CERTIFICATES = [
    {
        fault: 'an unknown CA',
        reason: /unknown CA/,
        issue: async (_trusted: TestAuthority, host: string) => (await createAuthority([host])).issue(),
    },
    {
        fault: 'an expired certificate',
        reason: /out of date/,
        issue: (trusted: TestAuthority, host: string) => trusted.issue([host], { from: -30, until: -1 }),
    },
    {
        fault: 'a wrong name',
        reason: /another name/,
        issue: (trusted: TestAuthority) => trusted.issue(['elsewhere.test']),
    },
];

export function writePair(folder: string, { cert, key }: KeyPair) {
    const files = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
    writeFileSync(files.TLS_CERT_FILE, cert);
    writeFileSync(files.TLS_KEY_FILE, key, { mode: 0o600 });
    return files;
}

/** A folder that goes when the calling test ends. */
export function scratchFolder() {
    const folder = mkdtempSync(join(tmpdir(), 'carehome-'));
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

export function scratchFile(content: string) {
    const file = join(scratchFolder(), 'file');
    writeFileSync(file, content);
    return file;
}

export function recordLog() {
    const lines: string[] = [];
    return { log: createLogger({ write: (line) => void lines.push(line) }), lines, logged: () => lines.join('') };
}
