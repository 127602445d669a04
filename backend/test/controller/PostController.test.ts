import { POST_BODY_LIMIT } from '@carehome/contract/posts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFacility, createHome, writeEntry } from '../support/TestHome';
import { hostileHtml, writeComment, writePost } from '../support/TestPosts';
import { startServer } from '../support/TestServer';

let server, home;
beforeAll(async () => {
    server = await startServer();
    home = await createHome(server);
});
afterAll(() => server.stop());

test('the feed has pinned posts first and then the newest, across pages', async () => {
    const { admin } = await createFacility(server);
    for (const [day, title] of ['First', 'Second', 'Third', 'Fourth', 'Fifth'].entries()) {
        const { id } = await writePost(admin, { title, pinned: title === 'Third' });
        await server.sql(`update posts set created_at = '2026-03-0${day + 1}' where id = $1`, [id]);
        if (title === 'First') await admin.must.patch(`/posts/${id}`, { pinned: true });
    }

    const titles = [];
    let cursor = '';
    do {
        const page = await admin.must.get(`/posts?limit=1&cursor=${cursor}`);
        titles.push(...page.items.map(({ title }) => title));
        cursor = page.next_cursor;
    } while (cursor);
    expect(titles).toEqual(['Third', 'First', 'Fifth', 'Fourth', 'Second']);
});

test('HTML is cleaned before it is stored, and a title stays text', async () => {
    const post = await writePost(home.employee, { title: ' <b>Tea</b> & cake ', body_html: hostileHtml(server.url) });
    expect(post).toMatchObject({ title: '<b>Tea</b> & cake', excerpt: 'Plain words\nTempting link\nLast words' });
    const [stored] = await server.sql('select body_html from posts where id = $1', [post.id]);
    expect(stored.body_html).not.toMatch(/script|onclick|onerror|tracker|style/);
});

test('a post that is blank or too long is refused by its field, and one at the limits is taken', async () => {
    const refused = async (fields) =>
        (await home.employee.post('/posts', { title: 'Rota', body_html: 'Text', ...fields })).body.fields;
    expect(await refused({ title: 'x'.repeat(121) })).toEqual({ title: 'Use at most 120 characters.' });
    expect(await refused({ body_html: '<p> </p>' })).toHaveProperty('body_html');
    expect(await refused({ body_html: 'x'.repeat(POST_BODY_LIMIT + 1) })).toHaveProperty('body_html');

    const longest = { title: '🎂'.repeat(120), body_html: '🎂'.repeat(POST_BODY_LIMIT) };
    expect(await writePost(home.employee, longest)).toMatchObject(longest);
    expect((await home.admin.patch(`/posts/${(await writePost(home.admin)).id}`, {})).status).toBe(400);
});

test('a retry gives the same post, and an employee cannot publish a pinned one', async () => {
    const [first, again] = await Promise.all([1, 2].map(() => writePost(home.employee, { client_id: 'once' })));
    expect(again.id).toBe(first.id);
    expect((await home.employee.post('/posts', { title: 'Me', body_html: 'First', pinned: true })).status).toBe(403);
});

test('a hidden post and its comments are for admins until it is shown again, and a deleted one takes them along', async () => {
    const { admin, employee } = home;
    const post = await writePost(employee);
    const path = `/posts/${post.id}`;
    const comment = await writeComment(employee, post);

    await admin.must.patch(path, { hidden: true });
    expect((await employee.must.get('/posts')).items.map(({ id }) => id)).not.toContain(post.id);
    expect((await employee.get(`${path}/comments`)).status).toBe(404);
    expect((await employee.post(`${path}/comments`, { text: 'Hello?' })).status).toBe(404);
    expect(await server.sqlAs(employee, 'select id from comments where id = $1', [comment.id])).toEqual([]);
    expect(await admin.must.get(path)).toMatchObject({ hidden: true, comment_count: 1 });

    await admin.must.patch(path, { hidden: false });
    expect((await employee.must.get(`${path}/comments`)).items).toMatchObject([{ id: comment.id }]);

    await admin.must.delete(path);
    expect(await server.sql('select id from comments where id = $1', [comment.id])).toEqual([]);
});

test('the comment calls of a post do not reach a diary entry, nor the reverse', async () => {
    const [entry, post] = [await writeEntry(home.employee, home.resident), await writePost(home.employee)];
    expect((await home.employee.post(`/posts/${entry.id}/comments`, { text: 'Hello' })).status).toBe(404);
    expect((await home.employee.post(`/diary/${post.id}/comments`, { text: 'Hello' })).status).toBe(404);
});

test('staff hear of each change, a pinning once, and family hear nothing', async () => {
    const { admin, employee } = home;
    const [staff, family] = await Promise.all([home.colleague.openSocket(), home.relative.openSocket()]);
    const post = await writePost(employee);
    const path = `/posts/${post.id}`;
    await admin.must.patch(path, { pinned: true });
    await admin.must.patch(path, { pinned: true });
    await staff.heard({ id: (await writeComment(employee, post)).id });
    await admin.must.patch(path, { hidden: true });
    await admin.must.delete(path);

    // Events come in order, so this one marks the end.
    const { id } = await writeEntry(employee, home.resident);
    await Promise.all([staff.heard({ id }), family.heard({ id })]);
    const before = ({ messages }) => messages.filter((event) => event.id && event.id !== id).map(({ type }) => type);
    expect(before(staff)).toEqual([
        'post.created',
        'post.pinned',
        'comment.created',
        'intranet.changed',
        'intranet.changed',
    ]);
    expect(staff.ofType('post.pinned')).toMatchObject([{ id: post.id, actor_id: admin.id }]);
    expect(before(family)).toEqual([]);
});
