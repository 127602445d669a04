import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createHome, writeEntry } from '../support/TestHome';
import { actingAs, startServer } from '../support/TestServer';
import { addPhoto, filesOf } from '../support/TestUploads';

let server, home, other;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
    other = new pg.Client(server.env.DATABASE_URL);
    await other.connect();
});
afterAll(async () => {
    await other.end();
    await server.stop();
});

const blocked = () =>
    server.sql(`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);

test('a comment that is sent during its author’s erasure does not outlive it', async () => {
    const { admin, employee, relative, resident } = home;
    const entry = await writeEntry(employee, resident);
    const request = await relative.must.post('/deletion-requests', {});
    await other.query('begin');
    await other.query(...actingAs(admin));
    await other.query(`update deletion_requests set state = 'done' where id = $1`, [request.id]);

    const comment = relative.post(`/diary/${entry.id}/comments`, { text: 'Love, Robin' });
    await expect.poll(blocked).not.toEqual([]);
    await other.query('commit');
    expect((await comment).status).toBe(401);
    expect(await server.sql('select text from comments')).toEqual([]);
});

test('a server killed inside the erasure leaves the member whole, and the request can be done again', async () => {
    const { admin, otherRelative: member, otherResident } = home;
    const photo = await addPhoto(member, otherResident);
    const { id } = await member.must.post('/deletion-requests', {});
    await other.query('begin');
    await other.query('select from photos where id = $1 for update', [photo.id]);

    const erasing = admin.patch(`/deletion-requests/${id}`, { state: 'done' }).catch(() => 'cut off');
    await expect.poll(blocked).not.toEqual([]);
    await server.kill();
    await other.query('rollback');
    expect(await erasing).toBe('cut off');
    await server.restart();

    expect(await member.must.get('/me')).toMatchObject({ display_name: member.name, email: member.email });
    expect(filesOf(server, photo.media_key)).toHaveLength(2);
    await admin.must.patch(`/deletion-requests/${id}`, { state: 'done' });
    expect(filesOf(server, photo.media_key)).toEqual([]);
});
