import { once } from 'node:events';
import { request } from 'node:https';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { jpegFile } from '../support/MediaFiles';
import { createDatabase, startPostgres } from '../support/Postgres';
import { createClient, openSocket } from '../support/TestClient';
import { createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';
import { startUpload } from '../support/TestUploads';
import { waitFor } from '../support/waiting';

let postgres, first, second, home;

beforeAll(async () => {
    postgres = await startPostgres();
    const env = { DATABASE_URL: await createDatabase(postgres.url) };
    first = await startServer({ env });
    second = await startServer({ env, dataDir: first.dataDir });
    home = await createHome(first);
});
afterAll(async () => {
    await second?.stop();
    await first?.stop();
    postgres?.stop();
});

const listens = ({ port }) =>
    new Promise((resolve) => {
        const socket = connect(port, '127.0.0.1', () => resolve(socket.destroy()));
        socket.on('error', () => resolve(false));
    });

test('both servers say so while the database is down, recover by themselves, and tell clients to refetch', async () => {
    const { employee, relative, resident } = home;
    const sockets = await Promise.all(
        [first, second].map((server) => openSocket(server, relative.tokens.access_token)),
    );

    postgres.halt();
    for (const server of [first, second]) {
        const client = createClient(server, employee.tokens);
        expect((await client.get('/health')).status).toBe(503);
        expect(await client.get('/me')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }
    postgres.resume();

    // The app refetches its lists on each `ready`.
    for (const socket of sockets) await waitFor(() => socket.ofType('ready').length === 2, 'a second ready');
    const entry = await writeEntry(createClient(second, employee.tokens), resident);
    for (const socket of sockets) await socket.heard({ type: 'diary.created', id: entry.id });
});

test('SIGTERM takes no new connection, finishes a slow upload, and exits cleanly', async () => {
    const bytes = await jpegFile();
    const { upload_url, media_key } = await startUpload(home.employee, bytes);
    const socket = await home.relative.openSocket();
    const headers = { 'content-type': 'image/jpeg', 'content-length': bytes.length, expect: '100-continue' };
    const upload = request(upload_url, { method: 'PUT', ca: first.ca, headers });
    const answer = once(upload, 'response');
    await once(upload, 'continue');
    upload.write(bytes.subarray(0, 100));

    const stopped = first.kill('SIGTERM');
    await waitFor(async () => !(await listens(first)), 'the port to close');
    await socket.closed();
    // Longer than the server gives a connection that carries no request.
    await sleep(1500);
    upload.end(bytes.subarray(100));
    expect((await answer)[0].statusCode).toBe(200);
    await stopped;
    expect(first.exitCode()).toBe(0);

    const confirmed = await createClient(second, home.employee.tokens).post(`/media/${media_key}/confirm`, {});
    expect(confirmed.status).toBe(200);
});
