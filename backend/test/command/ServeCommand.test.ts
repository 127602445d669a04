import { join } from 'node:path';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { signIn } from '../support/TestHome';
import { carehome, startServer, withEmptyDatabase } from '../support/TestServer';
import { freePort } from '../support/waiting';

let server;
beforeAll(async () => {
    server = await startServer();
});
afterAll(() => server.stop());

const stopsWith = (words) => ({ status: 1, stderr: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)) });

test('the first start prints a set-up link and how to trust the CA', () => {
    expect(server.output()).toContain(`${server.url}/setup#`);
    expect(server.output()).toContain(join(server.dataDir, 'tls', 'ca.pem'));
});

test.each([
    ['a data folder in use', async () => ({ PORT: await freePort() }), 'in use by another server'],
    [
        'a taken port',
        async () => ({ DATA_DIR: await withEmptyDatabase(`${server.dataDir}-second`) }),
        'Port \\d+ is in use',
    ],
    ['a bad setting', () => ({ PORT: 'eighty' }), 'PORT must'],
    [
        'a database out of reach',
        async () => ({ DATABASE_URL: `postgres://nobody@127.0.0.1:${await freePort()}/none` }),
        'DATABASE_URL',
    ],
])('%s stops the start with one line', async (_, settings, words) => {
    expect(await carehome(['serve'], { ...server.env, ...(await settings()) })).toMatchObject(stopsWith(words));
});

test('add-facility names the option that is wrong', async () => {
    const options = ['--name', 'A House', '--time-zone', 'Nowhere', '--admin-email', 'a@example.org'];
    expect(await carehome(['add-facility', ...options], server.env)).toMatchObject(stopsWith('--time-zone'));
});

test('a database from a newer release is refused', async () => {
    await server.sql(`insert into migrations (name) values ('999_future.sql')`);
    await server.kill('SIGTERM');
    expect(await carehome(['serve'], server.env)).toMatchObject(stopsWith('newer release'));
});

test.runIf(inject('long'))('the demo is a separate home with weeks of diary and a way in for each role', async () => {
    const demo = await startServer({ command: 'demo' });
    onTestFinished(() => demo.stop());
    expect(demo.caFile).toContain(`${demo.dataDir}-demo`);

    const roles = new Set();
    for (const [, role, email] of demo.output().matchAll(/^ {2}(\w+) +(\S+@demo\.example)$/gm)) {
        const member = await signIn(demo, email);
        const [resident] = (await member.must.get('/residents')).items;
        expect((await member.must.get('/me')).role).toBe(role);
        expect((await member.must.get(`/residents/${resident.id}/diary?limit=200`)).items.length).toBeGreaterThan(60);
        roles.add(role);
    }
    expect(roles.size).toBe(4);
});
