import { writeComment, writePost } from '../support/TestPosts';
import { ADMIN, byRole, onlyInHome, READERS, STAFF } from './callers';
import { writeEntry } from '../support/TestHome';

const onPost =
    (body) =>
    async ({ employee }) => ({ id: (await writePost(employee)).id, body });

const onComment =
    (body) =>
    async ({ employee, relative, resident }) => ({
        id: (await writeComment(relative, await writeEntry(employee, resident))).id,
        body,
    });

async function aReport({ employee, resident }) {
    const entry = await writeEntry(employee, resident);
    return { target_type: 'diary', target_id: entry.id, reason: 'Unkind' };
}

const reportByRelative = async (home) => ({ id: (await home.relative.must.post('/reports', await aReport(home))).id });

export const routes = {
    'GET /posts': byRole(STAFF),
    'POST /posts': { ...byRole(STAFF), request: () => ({ body: { title: 'Rota', body_html: '<p>Changed</p>' } }) },
    'GET /posts/:id': { allowed: STAFF, request: onPost() },
    'PATCH /posts/:id': { allowed: ADMIN, forbidden: STAFF, request: onPost({ pinned: true }) },
    'DELETE /posts/:id': { allowed: ADMIN, forbidden: STAFF, request: onPost() },
    'GET /posts/:id/comments': { allowed: STAFF, request: onPost() },
    'POST /posts/:id/comments': { allowed: STAFF, request: onPost({ text: 'Noted' }) },

    'PATCH /comments/:id': { allowed: ADMIN, forbidden: READERS, request: onComment({ hidden: true }) },
    'DELETE /comments/:id': { allowed: [...ADMIN, 'relative'], forbidden: READERS, request: onComment() },
    'POST /reports': { allowed: READERS, request: async (home) => ({ body: await aReport(home) }) },
    'GET /reports': byRole(ADMIN),
    'PATCH /reports/:id': {
        ...onlyInHome(ADMIN),
        request: async (home) => ({ ...(await reportByRelative(home)), body: { outcome: 'dismissed' } }),
    },
};

export const tables = {
    posts: {
        readers: STAFF,
        row: async ({ employee }) => ({ id: (await writePost(employee)).id }),
        changes: {
            'update posts set pinned = true': ADMIN,
            'update posts set hidden = true': ADMIN,
            [`update posts set body_html = 'Rewritten'`]: [],
            'update posts set author_id = app.member_id()': [],
            'delete from posts': ADMIN,
        },
        inserts: () => ({
            values: { title: 'Rota', body_html: 'Changed', excerpt: 'Changed' },
            by: [...STAFF, 'foreignAdmin'],
        }),
    },
    'app.intranets': { readers: STAFF, row: ({ id }) => ({ id }) },
    reports: {
        readers: [...ADMIN, 'relative'],
        row: reportByRelative,
        changes: {
            [`update reports set outcome = 'dismissed'`]: ADMIN,
            [`update reports set reason = 'Rewritten'`]: [],
            [`update reports set state = 'resolved'`]: [],
            'delete from reports': [],
        },
        inserts: async (home) => ({ values: await aReport(home), by: READERS }),
    },
};
