import type { ConnectionOptions } from 'node:tls';
import { codeOf, readSettingFile } from '../DataFolder';
import { StartError } from '../StartError';

/** Spelling out `rejectUnauthorized` also overrules NODE_TLS_REJECT_UNAUTHORIZED=0. */
export function verifiedTls(caSetting: string, caFile: string | undefined): ConnectionOptions {
    const rules = { rejectUnauthorized: true, minVersion: 'TLSv1.2' } as const;
    if (!caFile) return rules;

    const ca = readSettingFile(caSetting, caFile);
    if (!ca.includes('-----BEGIN CERTIFICATE-----')) throw new StartError(`${caSetting} holds no PEM certificate.`);
    return { ...rules, ca };
}

/** Says what was wrong with another server's TLS, or nothing if the error has another cause. */
export function explainTlsFailure(error: unknown, caSetting: string): string | undefined {
    // nodemailer overwrites the code, which leaves OpenSSL's message.
    const clue = error instanceof Error ? `${codeOf(error)} ${error.message}` : '';
    if (/certificate has expired|certificate is not yet valid/.test(clue)) return 'its certificate is out of date';
    if (/does not match certificate|subtree violation/.test(clue)) return 'its certificate is for another name';
    if (/self.signed certificate|unable to (verify|get)|certificate signature failure/.test(clue)) {
        return `its certificate comes from an unknown CA (name a private one in ${caSetting})`;
    }
    if (/does not support SSL/.test(clue)) return 'it offers no TLS';
    if (/ETLS.*STARTTLS/.test(clue)) return 'it offers no STARTTLS, and nothing is sent unencrypted';
    return undefined;
}
