import { createPrivateKey, X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { StartError } from '../StartError';
import type { KeyPair } from './CertificateIssuer';

function parsed<T>(parse: () => T, problem: string): T {
    try {
        return parse();
    } catch (cause) {
        throw new StartError(problem, { cause });
    }
}

/** Refuses a pair that clients of `host` would refuse, and returns when it expires. */
export function checkCertificate(pair: KeyPair, host: string): Date {
    const leaf = parsed(() => new X509Certificate(pair.cert), 'TLS_CERT_FILE holds no PEM certificate.');
    const key = parsed(() => createPrivateKey(pair.key), 'TLS_KEY_FILE holds no PEM key, or one with a passphrase.');
    if (!leaf.checkPrivateKey(key)) {
        throw new StartError('TLS_KEY_FILE is not the key of the first certificate in TLS_CERT_FILE.');
    }
    if ((key.asymmetricKeyDetails?.modulusLength ?? Infinity) < 2048) {
        throw new StartError('TLS_KEY_FILE is too weak: an RSA key needs 2048 bits or more.');
    }

    // Browsers and phones ignore the subject's common name.
    const covered = isIP(host)
        ? leaf.checkIP(host)
        : leaf.checkHost(host, { subject: 'never', partialWildcards: false });
    if (!covered) {
        const names = leaf.subjectAltName ?? 'no alternative name';
        throw new StartError(`The certificate does not cover ${host}, the name in PUBLIC_URL. It has ${names}.`);
    }

    const [from, until] = [new Date(leaf.validFrom), new Date(leaf.validTo)];
    if (from > new Date()) throw new StartError(`The certificate is not valid until ${from.toISOString()}.`);
    if (until < new Date()) throw new StartError(`The certificate expired at ${until.toISOString()}.`);

    parsed(() => createSecureContext(pair), 'TLS_CERT_FILE holds a chain that is cut short or damaged.');
    return until;
}
