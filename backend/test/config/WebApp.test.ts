import Fastify from 'fastify';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { serveWebApp } from '../../src/controller/WebAppController';
import { scratchFolder } from '../support/TestCertificates';

const SCRIPT = `/entry-${'0a'.repeat(16)}.js`;

async function serve() {
    const folder = scratchFolder();
    const web = join(folder, 'web');
    mkdirSync(web);
    writeFileSync(join(folder, 'outside.txt'), 'outside');
    writeFileSync(join(web, 'index.html'), 'the page');
    writeFileSync(join(web, 'worker.js'), 'the worker');
    writeFileSync(join(web, SCRIPT), 'the script');
    writeFileSync(join(web, `${SCRIPT}.br`), brotliCompressSync('the script'));
    const app = Fastify();
    await serveWebApp(app, web);
    return app;
}

test.each(['/', '/entry/12?x=1', '/apiary', '/../outside.txt', '/%2e%2e/outside.txt', '/a%00b'])(
    '%s is the app’s page',
    async (url) => {
        const { statusCode, body, headers } = await (await serve()).inject(url);
        expect([statusCode, body, headers['cache-control']]).toEqual([200, 'the page', 'no-cache']);
    },
);

test('the page’s policy names no host and runs no inline script', async () => {
    const policy = (await (await serve()).inject('/')).headers['content-security-policy'];
    expect(policy).toContain("default-src 'none'; script-src 'self';");
    expect(policy).not.toMatch(/\*|\.|https?:|wss?:|unsafe-eval/);
});

test('a hashed file is compressed and kept for good, and another is checked each time', async () => {
    const app = await serve();
    const script = await app.inject({ url: SCRIPT, headers: { 'accept-encoding': 'gzip, br' } });
    expect(String(brotliDecompressSync(script.rawPayload))).toBe('the script');
    expect(script.headers).toMatchObject({
        'content-encoding': 'br',
        'content-type': expect.stringMatching(/javascript/),
    });
    expect(script.headers['cache-control']).toContain('immutable');
    expect((await app.inject(SCRIPT)).body).toBe('the script');

    const { etag, 'cache-control': caching } = (await app.inject('/worker.js')).headers;
    expect(caching).toBe('no-cache');
    expect((await app.inject({ url: '/worker.js', headers: { 'if-none-match': etag } })).statusCode).toBe(304);
});

test.each([
    ['GET', '/api'],
    ['GET', '/api/none'],
    ['POST', '/diary'],
    ['GET', `/entry-${'ff'.repeat(16)}.js`],
])('%s %s is not found', async (method, url) => {
    const answer = await (await serve()).inject({ method, url });
    expect([answer.statusCode, answer.json().code]).toEqual([404, 'not_found']);
});
