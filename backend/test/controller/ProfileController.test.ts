import { afterAll, beforeAll, expect, test } from 'vitest';
import { createHome, writeEntry } from '../support/TestHome';
import { startServer } from '../support/TestServer';
import { filesOf, upload } from '../support/TestUploads';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

test('a new name shows on what the member writes from then on, and a blank one is refused', async () => {
    const { employee, relative, resident } = home;
    expect((await employee.must.patch('/me', { display_name: '  Zoë 李 ', role: 'admin' })).role).toBe('employee');
    expect((await employee.patch('/me', { display_name: ' ' })).body.fields).toHaveProperty('display_name');
    expect((await employee.must.patch('/me', {})).display_name).toBe('Zoë 李');
    const entry = await writeEntry(employee, resident);
    expect((await relative.must.get(`/diary/${entry.id}`)).author_name).toBe('Zoë 李');
});

test('a photo must be the member’s own upload, and leaves the disk when it is replaced or removed', async () => {
    const { relative, employee, otherRelative } = home;
    const [first, second] = [
        await upload(relative, { purpose: 'avatar' }),
        await upload(relative, { purpose: 'avatar' }),
    ];
    await relative.must.patch('/me', { avatar_key: first });
    expect((await employee.patch('/me', { avatar_key: first })).body.code).toBe('photo_not_ready');
    expect(await employee.must.get(`/members/${relative.id}/photo`)).toEqual({ avatar_key: first });
    expect((await otherRelative.get(`/media/${first}/links`)).status).toBe(404);

    await relative.must.patch('/me', { avatar_key: second });
    expect((await relative.must.patch('/me', { display_name: 'Robin' })).avatar_key).toBe(second);
    expect([first, second].map((key) => filesOf(server, key).length)).toEqual([0, 2]);
    await relative.must.patch('/me', { avatar_key: null });
    expect(filesOf(server, second)).toEqual([]);
});
