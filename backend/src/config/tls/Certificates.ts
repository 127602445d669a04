import { statSync } from 'node:fs';
import { readSettingFile } from '../DataFolder';
import { hostOf } from '../Hosts';
import type { Logger } from '../Logger';
import type { Settings } from '../Settings';
import { checkCertificate } from './CertificateCheck';
import type { KeyPair } from './CertificateIssuer';
import { DAY, openLocalAuthority } from './LocalAuthority';

const WARN_DAYS_BEFORE = 21;
const LOOK_EVERY_MS = 5000;

export interface Certificates {
    /** The local CA that devices must trust. Absent when the operator gave a certificate. */
    caFile?: string;
    pair(): KeyPair;
    onRenewal(listener: (pair: KeyPair) => void): void;
    expiresAt(): Date;
    expiresSoon(): boolean;
    close(): void;
}

interface CertificateSource {
    caFile?: string;
    currentPair(): Promise<KeyPair>;
}

function operatorFiles({ certFile, keyFile }: NonNullable<Settings['tls']>, log: Logger): CertificateSource {
    const mode = statSync(keyFile, { throwIfNoEntry: false })?.mode ?? 0;
    if (mode & 0o004) log.warn(`Every user of this computer can read TLS_KEY_FILE. Run: chmod 600 ${keyFile}`);
    return {
        currentPair: async () => ({
            cert: readSettingFile('TLS_CERT_FILE', certFile),
            key: readSettingFile('TLS_KEY_FILE', keyFile),
        }),
    };
}

export async function openCertificates(
    settings: Settings,
    log: Logger,
    lookEveryMs = LOOK_EVERY_MS,
): Promise<Certificates> {
    const host = hostOf(settings.publicUrl);
    const source = settings.tls
        ? operatorFiles(settings.tls, log)
        : await openLocalAuthority(settings.dataDir, host, log);
    const listeners: ((pair: KeyPair) => void)[] = [];
    let pair = await source.currentPair();
    let expiry = checkCertificate(pair, host);
    let reportedProblem: string | undefined;
    let warnedAt = 0;

    const expiresSoon = () => expiry.getTime() - Date.now() < WARN_DAYS_BEFORE * DAY;

    function warnDaily() {
        if (!expiresSoon() || Math.abs(Date.now() - warnedAt) < DAY) return;
        warnedAt = Date.now();
        log.warn(`The TLS certificate expires at ${expiry.toISOString()}. Renew it; no restart is needed.`);
    }

    async function takeRenewal() {
        const next = await source.currentPair();
        if (next.cert !== pair.cert || next.key !== pair.key) {
            expiry = checkCertificate(next, host);
            pair = next;
            for (const listener of listeners) listener(pair);
            log.info(`Now serving a renewed TLS certificate, valid until ${expiry.toISOString()}.`);
        }
        reportedProblem = undefined;
    }

    function keepOldPair({ message }: Error) {
        if (message !== reportedProblem)
            log.error(`The TLS certificate in use stays, as its renewal failed. ${message}`);
        reportedProblem = message;
    }

    warnDaily();
    // Reading again follows swapped symbolic links and mounted secrets, which a file watcher misses.
    const timer = setInterval(() => void takeRenewal().catch(keepOldPair).then(warnDaily), lookEveryMs).unref();

    return {
        caFile: source.caFile,
        pair: () => pair,
        onRenewal: (listener) => void listeners.push(listener),
        expiresAt: () => expiry,
        expiresSoon,
        close: () => clearInterval(timer),
    };
}
