import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect, createServer } from 'node:tls';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { loadSettings } from '../../src/config/Settings';
import { StartError } from '../../src/config/StartError';
import { issueLeaf } from '../../src/config/tls/CertificateIssuer';
import { openCertificates } from '../../src/config/tls/Certificates';
import { createAuthority, inDays, recordLog, scratchFile, scratchFolder, writePair } from '../support/TestCertificates';

const authority = await createAuthority(['care.test']);

async function open(env) {
    const { log, lines, logged } = recordLog();
    const settings = loadSettings({ PUBLIC_URL: 'https://care.test', DATA_DIR: scratchFolder(), ...env });
    const certificates = await openCertificates(settings, log, 20);
    onTestFinished(() => certificates.close());
    return { certificates, lines, logged, tlsFolder: join(settings.dataDir, 'tls') };
}

/** Shakes hands over loopback as a client that trusts `caFile` and expects `servername`. */
async function handshake(pair, caFile, servername) {
    const server = createServer(pair).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const socket = connect({ host: '127.0.0.1', port: server.address().port, ca: readFileSync(caFile), servername });
    await once(socket, 'secureConnect').finally(() => {
        socket.destroy();
        server.close();
    });
    return 'trusted';
}

afterEach(() => void vi.useRealTimers());

describe('the local CA', () => {
    test('vouches for the public name and for this computer', async () => {
        const { certificates } = await open({});
        for (const name of ['care.test', 'localhost', undefined]) {
            expect(await handshake(certificates.pair(), certificates.caFile, name)).toBe('trusted');
        }
    });

    test.each(['192.0.2.7', '[2001:db8::7]'])('covers the address %s', async (host) => {
        const { certificates } = await open({ PUBLIC_URL: `https://${host}:8443` });
        expect(new X509Certificate(certificates.pair().cert).checkIP(host.replace(/[[\]]/g, ''))).toBeTruthy();
        expect(await handshake(certificates.pair(), certificates.caFile, 'localhost')).toBe('trusted');
    });

    test.each(['bank.test', '192.0.2.9'])('cannot vouch for %s, even with its key in hand', async (name) => {
        const { certificates, tlsFolder } = await open({});
        const file = readdirSync(tlsFolder).find((entry) => entry.startsWith('authority'));
        const key = readFileSync(join(tlsFolder, file), 'utf8');
        const request = {
            commonName: 'localhost',
            names: ['localhost', name],
            notBefore: inDays(-1),
            notAfter: inDays(1),
        };
        const forged = await issueLeaf({ cert: readFileSync(certificates.caFile, 'utf8'), key }, request);
        await expect(handshake(forged, certificates.caFile, 'localhost')).rejects.toThrow(/subtree violation/);
    });

    test('is the same for servers that start together or later, and for its owner’s eyes only', async () => {
        const env = { DATA_DIR: scratchFolder() };
        const servers = [...(await Promise.all([open(env), open(env), open(env)])), await open(env)];
        expect(new Set(servers.map(({ certificates }) => certificates.pair().cert)).size).toBe(1);
        const [{ tlsFolder, certificates }] = servers;
        expect(await handshake(certificates.pair(), certificates.caFile, 'care.test')).toBe('trusted');
        expect(readdirSync(tlsFolder).map((name) => statSync(join(tlsFolder, name)).mode & 0o77)).toEqual([0, 0, 0]);
    });

    test('is replaced, with a warning, when the public name changes', async () => {
        const DATA_DIR = scratchFolder();
        await open({ DATA_DIR });
        const { certificates, logged } = await open({ DATA_DIR, PUBLIC_URL: 'https://new.test' });
        expect(await handshake(certificates.pair(), certificates.caFile, 'new.test')).toBe('trusted');
        expect(logged()).toContain('Devices must trust');
    });

    test('renews its leaf while running, long before any warning', async () => {
        const { certificates } = await open({});
        const ca = readFileSync(certificates.caFile, 'utf8');
        vi.setSystemTime(inDays(125));
        await expect.poll(() => certificates.expiresAt() > inDays(170)).toBe(true);
        expect(new X509Certificate(certificates.pair().cert).verify(new X509Certificate(ca).publicKey)).toBe(true);
        expect(certificates.expiresSoon()).toBe(false);
    });

    test('renews a leaf that expired while the server was off', async () => {
        const DATA_DIR = scratchFolder();
        (await open({ DATA_DIR })).certificates.close();
        vi.setSystemTime(inDays(400));
        expect((await open({ DATA_DIR })).certificates.expiresAt() > inDays(170)).toBe(true);
    });

    test.each(['still running', 'started again'])(
        'made a year ahead is replaced by a server that is %s',
        async (how) => {
            const DATA_DIR = scratchFolder();
            vi.setSystemTime(inDays(365));
            let { certificates, logged } = await open({ DATA_DIR });
            if (how === 'started again') certificates.close();
            vi.useRealTimers();
            if (how === 'started again') ({ certificates, logged } = await open({ DATA_DIR }));
            await expect.poll(() => handshake(certificates.pair(), certificates.caFile, 'care.test')).toBe('trusted');
            expect(logged()).toContain('did not fit the clock');
        },
    );

    test.each([365, -365, -20_000])('stays trusted by devices after a start %i days off', async (days) => {
        const DATA_DIR = scratchFolder();
        const first = (await open({ DATA_DIR })).certificates;
        const onDevices = scratchFile(readFileSync(first.caFile, 'utf8'));
        first.close();
        vi.setSystemTime(inDays(days));
        (await open({ DATA_DIR })).certificates.close();
        vi.useRealTimers();
        const { certificates } = await open({ DATA_DIR });
        expect(await handshake(certificates.pair(), onDevices, 'care.test')).toBe('trusted');
        expect(await handshake(certificates.pair(), certificates.caFile, 'care.test')).toBe('trusted');
    });

    test('names a damaged file', async () => {
        const DATA_DIR = scratchFolder();
        const { tlsFolder } = await open({ DATA_DIR });
        for (const name of readdirSync(tlsFolder)) writeFileSync(join(tlsFolder, name), 'junk');
        await expect(open({ DATA_DIR })).rejects.toThrow(/authority-\w+\.key is damaged/);
    });
});

describe('the operator’s files', async () => {
    const [good, other] = [await authority.issue(), await authority.issue()];
    const broken = [
        ['another key', { ...good, key: other.key }, /is not the key/],
        ['another name', await authority.issue(['elsewhere.test']), /does not cover care.test.*elsewhere.test/],
        ['an expired certificate', await authority.issue(undefined, { from: -9, until: -1 }), /expired at/],
        ['a future certificate', await authority.issue(undefined, { from: 2 }), /not valid until/],
        ['swapped files', { cert: good.key, key: good.cert }, /TLS_CERT_FILE holds no PEM/],
        ['an empty key', { ...good, key: '' }, /TLS_KEY_FILE holds no PEM/],
        ['half a chain', { ...good, cert: good.cert + authority.ca.slice(0, 200) }, /cut short/],
    ];

    test.each(broken)('%s stops the start', async (_name, pair, message) => {
        const opening = open(writePair(scratchFolder(), pair));
        await expect(opening).rejects.toThrow(StartError);
        await expect(opening).rejects.toThrow(message);
    });

    test('a missing file stops the start', async () => {
        const env = { ...writePair(scratchFolder(), good), TLS_KEY_FILE: join(scratchFolder(), 'none') };
        await expect(open(env)).rejects.toThrow(/^TLS_KEY_FILE cannot be read/);
    });

    test.each(broken)('%s as a renewal keeps the old one, until it is mended', async (_name, pair, message) => {
        const folder = scratchFolder();
        const { certificates, lines, logged } = await open(writePair(folder, good));
        writePair(folder, pair);
        await expect.poll(logged).toMatch(message);
        expect(certificates.pair()).toEqual(good);
        writePair(folder, other);
        await expect.poll(() => certificates.pair()).toEqual(other);
        expect(lines).toHaveLength(2);
    });

    test('warn from 21 days before expiry, once a day', async () => {
        const pair = await authority.issue(undefined, { until: 21.5 });
        const { certificates, lines } = await open(writePair(scratchFolder(), pair));
        expect([certificates.expiresSoon(), certificates.caFile, lines]).toEqual([false, undefined, []]);
        for (const count of [1, 2]) {
            vi.setSystemTime(inDays(1.01));
            await expect.poll(() => lines.filter((line) => line.includes('expires at')).length).toBe(count);
        }
        expect(certificates.expiresSoon()).toBe(true);
    });
});
