import { limits } from '@carehome/contract/limits';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { connect as connectPlain } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { connect } from 'node:tls';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createHttpsApp } from '../../src/config/http/HttpsServer';
import { isNestedTooDeeply, SLOW_CLIENT_MS } from '../../src/config/http/RequestLimits';
import { loadSettings } from '../../src/config/Settings';
import { openCertificates } from '../../src/config/tls/Certificates';
import { createAuthority, recordLog, scratchFolder, writePair } from '../support/TestCertificates';

const authority = await createAuthority(['localhost', 'care.test']);

async function serve(env = {}, slowClientMs = {}) {
    const folder = scratchFolder();
    const { log, logged } = recordLog();
    const settings = loadSettings({ ...writePair(folder, await authority.issue()), ...env });
    const certificates = await openCertificates(settings, log, 20);
    const app = await createHttpsApp(settings, certificates, log, { ...SLOW_CLIENT_MS, ...slowClientMs });
    app.addContentTypeParser('video/mp4', (_request, _stream, done) => done(null));
    app.all('/api/echo', async (request) => ({ ip: request.ip, body: request.body ?? 'none' }));
    app.put('/api/upload', async (request) => ({ received: await text(request.raw) }));
    app.get('/api/fail/:key', async () => Promise.reject(new Error('Broken')));
    await app.listen({ host: '127.0.0.1', port: 0 });
    onTestFinished(async () => {
        certificates.close();
        app.server.closeAllConnections();
        await app.close();
    });

    const address = { host: '127.0.0.1', port: app.server.address().port };
    async function dial(options = {}) {
        const socket = connect({ ...address, ca: authority.ca, servername: 'localhost', ...options });
        onTestFinished(() => void socket.destroy());
        await once(socket, 'secureConnect');
        return socket;
    }
    return { app, address, dial, folder, logged };
}

const head = (line, ...headers) => [`${line} HTTP/1.1`, 'Host: localhost', ...headers, '', ''].join('\r\n');

/** All that the server says until it hangs up, which it may do with a reset. */
function lastWords(socket) {
    let words = '';
    socket.on('data', (chunk) => (words += chunk)).on('error', () => socket.destroy());
    return new Promise((resolve) => socket.on('close', () => resolve(words)));
}

function trickle(socket) {
    const timer = setInterval(() => socket.write('x'), 50);
    return lastWords(socket).finally(() => clearInterval(timer));
}

describe('TLS', () => {
    const older = { maxVersion: 'TLSv1.2' };
    const weak = [
        { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' },
        { ...older, ciphers: 'ECDHE-ECDSA-AES128-SHA256:ECDHE-ECDSA-AES128-SHA' },
    ];

    test('is 1.3, or 1.2 with ECDHE and AEAD, and nothing weaker', async () => {
        const { dial } = await serve();
        expect((await dial()).getProtocol()).toBe('TLSv1.3');
        expect((await dial(older)).getCipher().name).toBe('ECDHE-ECDSA-AES128-GCM-SHA256');
        for (const options of weak) await expect(dial(options)).rejects.toThrow(/alert/);
    });

    test('leaves plain HTTP without an answer', async () => {
        const socket = connectPlain((await serve()).address);
        socket.write(head('GET /api/echo'));
        expect(await lastWords(socket)).not.toContain('HTTP');
    });

    test('takes a renewal with the same rules and without dropping a connection', async () => {
        const { dial, folder } = await serve();
        const before = await dial();
        const renewed = await authority.issue();
        writePair(folder, renewed);

        await expect
            .poll(async () => (await dial()).getPeerCertificate().fingerprint256)
            .toBe(new X509Certificate(renewed.cert).fingerprint256);
        for (const options of weak) await expect(dial(options)).rejects.toThrow(/alert/);
        before.write(head('GET /api/echo', 'Connection: close'));
        expect(await lastWords(before)).toContain('200 OK');
    });
});

describe('headers', () => {
    test.each(['/api/echo', '/api/fail/1', '/api/none', '/api/fail/%zz'])('keep %s private', async (url) => {
        const { app } = await serve({ PUBLIC_URL: 'https://care.test' });
        expect((await app.inject({ url, headers: { host: 'care.test' } })).headers).toMatchObject({
            'cache-control': 'no-store',
            'referrer-policy': 'no-referrer',
            'x-content-type-options': 'nosniff',
            'strict-transport-security': 'max-age=63072000',
            'content-security-policy': expect.stringContaining("default-src 'none'"),
        });
    });

    test.each([
        ['https://localhost:8443', 'localhost:8443', false],
        ['https://localhost:8443', 'localhost.care.test', true],
        ['https://care.test', 'localhost:8443', false],
    ])('at %s, asked as %s, hold HSTS: %s', async (PUBLIC_URL, host, expected) => {
        const { headers } = await (await serve({ PUBLIC_URL })).app.inject({ url: '/api/echo', headers: { host } });
        expect('strict-transport-security' in headers).toBe(expected);
    });

    test.each([
        [undefined, '10.0.0.1'],
        ['10.0.0.2', '10.0.0.1'],
        ['10.0.0.0/24', '192.0.2.8'],
    ])('with TRUSTED_PROXIES=%s, a forwarded request comes from %s', async (TRUSTED_PROXIES, ip) => {
        const { app } = await serve({ TRUSTED_PROXIES });
        const headers = { 'x-forwarded-for': '192.0.2.66, 192.0.2.8' };
        expect((await app.inject({ url: '/api/echo', remoteAddress: '10.0.0.1', headers })).json().ip).toBe(ip);
    });
});

test('a success is not logged, and a failure names only its route', async () => {
    const { app, logged } = await serve();
    const atStart = logged();
    await app.inject('/api/echo');
    expect(logged()).toBe(atStart);

    app.log.error({ req: { method: 'GET', url: '/api/fail/planted', ip: 'planted', headers: { a: 'planted' } } }, 'No');
    await app.inject({ url: '/api/fail/planted?sig=planted', remoteAddress: '192.0.2.8' });
    expect(logged()).toContain('"method":"GET"');
    expect(logged()).not.toMatch(/planted|192\.0\.2\.8/);
});

describe('JSON bodies', () => {
    const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

    test.each([
        ['an empty one', '', 200],
        ['the deepest', nested(limits.jsonDepth), 200],
        ['one level more', nested(limits.jsonDepth + 1), 400],
        ['brackets inside text', JSON.stringify({ text: `\\"${'['.repeat(50)}` }), 200],
        ['the largest', JSON.stringify('x'.repeat(limits.bodyBytes - 2)), 200],
        ['one byte more', JSON.stringify('x'.repeat(limits.bodyBytes - 1)), 413],
        ['a broken one', '{"text":', 400],
        ['a prototype', '{"__proto__":{"role":"admin"}}', 400],
    ])('%s', async (_name, payload, status) => {
        const { app } = await serve();
        const headers = { 'content-type': 'application/json; charset=utf-8' };
        expect((await app.inject({ method: 'POST', url: '/api/echo', headers, payload })).statusCode).toBe(status);
    });

    test('have the depth of their parsed value', () => {
        const depthOf = (value) =>
            value && typeof value === 'object' ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0;
        const property = fc.property(fc.json(), fc.nat(limits.jsonDepth), (inner, extra) => {
            const json = '['.repeat(extra) + inner + ']'.repeat(extra);
            return isNestedTooDeeply(json) === depthOf(JSON.parse(json)) > limits.jsonDepth;
        });
        fc.assert(property, { seed: 5, numRuns: 1000 });
    });
});

describe('slow clients', () => {
    test('one that never shakes hands is dropped', async () => {
        const { address } = await serve({}, { handshake: 200 });
        expect(await lastWords(connectPlain(address))).toBe('');
    });

    test('trickled headers get a 408', async () => {
        const socket = await (await serve({}, { headers: 500 })).dial();
        socket.write('GET /api/echo HTTP/1.1\r\nX-Slow: ');
        expect(await trickle(socket)).toContain('408');
    });

    test.each(['POST', 'PUT'])('a trickled JSON %s gets a 408', async (method) => {
        const socket = await (await serve({}, { body: 300 })).dial();
        socket.write(head(`${method} /api/echo`, 'Content-Type: application/json', 'Content-Length: 9999'));
        expect(await trickle(socket)).toMatch(/408.*too_slow/s);
    });

    test('a refused upload cannot hold the line', async () => {
        const socket = await (await serve({}, { body: 300 })).dial();
        socket.write(head('PUT /api/none', 'Content-Type: video/mp4', 'Content-Length: 9999'));
        expect(await trickle(socket)).toContain('404');
    });

    test('an upload outlasts the deadline for bodies while it makes progress', async () => {
        const socket = await (await serve({}, { body: 100 })).dial();
        const answer = lastWords(socket);
        socket.write(head('PUT /api/upload', 'Content-Type: video/mp4', 'Content-Length: 8', 'Connection: close'));
        for (const byte of 'a video!') socket.write(await setTimeout(80, byte));
        expect(await answer).toContain('{"received":"a video!"}');
    });

    test('neither an unused connection nor a stalled upload holds up a stop', async () => {
        const { app, dial } = await serve({}, { stop: 200 });
        const [unused, stalled] = [await dial(), await dial()];
        stalled.write(head('PUT /api/upload', 'Content-Type: video/mp4', 'Content-Length: 8'));
        await once(app.server, 'request');
        expect(await Promise.all([lastWords(unused), lastWords(stalled), app.close()])).toEqual(['', '', undefined]);
    });

    test('an upload that has stopped is dropped', async () => {
        const socket = await (await serve({}, { silence: 1000 })).dial();
        socket.write(head('PUT /api/upload', 'Content-Type: video/mp4', 'Content-Length: 8'));
        expect(await lastWords(socket)).toBe('');
    });
});
