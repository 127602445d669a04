import { createPrivateKey, createPublicKey, KeyObject, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export interface KeyPair {
    cert: string;
    key: string;
}

interface CertificateRequest {
    commonName: string;
    names: string[];
    notBefore: Date;
    notAfter: Date;
}

/** Loaded on demand, since most starts issue nothing. The library needs the Reflect polyfill first. */
async function loadX509() {
    await import('reflect-metadata');
    return import('@peculiar/x509');
}

const newKeys = () => webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
const toPem = (key: webcrypto.CryptoKey) => KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }).toString();

async function keysOf(pem: string): Promise<webcrypto.CryptoKeyPair> {
    const privateKey = createPrivateKey(pem).export({ type: 'pkcs8', format: 'der' });
    const publicKey = createPublicKey(pem).export({ type: 'spki', format: 'der' });
    return {
        privateKey: await webcrypto.subtle.importKey('pkcs8', privateKey, ALGORITHM, true, ['sign']),
        publicKey: await webcrypto.subtle.importKey('spki', publicKey, ALGORITHM, true, ['verify']),
    };
}

async function nameConstraints(names: string[]) {
    const [x509, asn, { AsnConvert }] = await Promise.all([
        loadX509(),
        import('@peculiar/asn1-x509'),
        import('@peculiar/asn1-schema'),
    ]);
    const subtrees = names.map((name) => {
        const base = isIP(name) ? { iPAddress: `${name}/${isIP(name) === 4 ? 32 : 128}` } : { dNSName: name };
        return new asn.GeneralSubtree({ base: new asn.GeneralName(base) });
    });
    const constraints = new asn.NameConstraints({ permittedSubtrees: new asn.GeneralSubtrees(subtrees) });
    return new x509.Extension(asn.id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

/** A CA that can vouch for `names` only, so that a device which trusts it risks no other site. Its key is new unless given. */
export async function issueAuthority(
    { commonName, names, ...validity }: CertificateRequest,
    key?: string,
): Promise<KeyPair> {
    const x509 = await loadX509();
    const keys = await (key ? keysOf(key) : newKeys());
    const certificate = await x509.X509CertificateGenerator.createSelfSigned({
        ...validity,
        name: [{ CN: [commonName] }],
        keys,
        signingAlgorithm: ALGORITHM,
        extensions: [
            new x509.BasicConstraintsExtension(true, 0, true),
            new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign, true),
            new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
            await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
            await nameConstraints(names),
        ],
    });
    return { cert: `${certificate.toString('pem')}\n`, key: toPem(keys.privateKey) };
}

export async function issueLeaf(
    authority: KeyPair,
    { commonName, names, ...validity }: CertificateRequest,
): Promise<KeyPair> {
    const x509 = await loadX509();
    const keys = await newKeys();
    const issuer = new x509.X509Certificate(authority.cert);
    const certificate = await x509.X509CertificateGenerator.create({
        ...validity,
        subject: [{ CN: [commonName] }],
        issuer: issuer.subjectName,
        publicKey: keys.publicKey,
        signingKey: (await keysOf(authority.key)).privateKey,
        signingAlgorithm: ALGORITHM,
        extensions: [
            new x509.BasicConstraintsExtension(false, undefined, true),
            new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
            new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
            new x509.SubjectAlternativeNameExtension(
                names.map((value) => ({ type: isIP(value) ? 'ip' : 'dns', value }) as const),
            ),
            await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
            await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
        ],
    });
    return { cert: `${certificate.toString('pem')}\n`, key: toPem(keys.privateKey) };
}
