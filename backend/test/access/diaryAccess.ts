import { writeEntry } from '../support/TestHome';
import { ADMIN, byRole, CONTRIBUTORS, onlyInHome, READERS, STAFF } from './callers';

const EDITORS = [...ADMIN, 'employee'];

const onResident =
    (body) =>
    ({ resident }) => ({ id: resident.id, body });
const onEntry = (body, fields) => async (home) => ({
    id: (await writeEntry(home.employee, home.resident, fields)).id,
    body,
});

/**
 * A route's entry says who gets a success (`allowed`) and who else a 403 (`forbidden`); all other members get a 404.
 * `request` gives the path's parameters, the `query` and the `body` for each caller's try.
 */
export const routes = {
    'GET /residents/:id/diary': { allowed: READERS, request: onResident() },
    'POST /residents/:id/diary': {
        allowed: STAFF,
        forbidden: READERS,
        request: onResident({ category: 'mood', text: 'Calm.' }),
    },
    'PUT /residents/:id/diary/read': {
        allowed: READERS,
        request: onResident({ read_until: new Date().toISOString() }),
    },
    'GET /diary/:id': { allowed: READERS, request: onEntry() },
    'PATCH /diary/:id': {
        allowed: EDITORS,
        forbidden: READERS,
        request: onEntry({ version: 1, text: 'Changed', reason: 'Typo' }),
    },
    'PUT /diary/:id/photo': { allowed: STAFF, forbidden: READERS, request: onEntry({ photo_key: null }) },
    'POST /diary/:id/withdraw': { allowed: EDITORS, forbidden: READERS, request: onEntry({ reason: 'Mistake' }) },
    'POST /diary/:id/refile': {
        allowed: EDITORS,
        forbidden: READERS,
        request: (home) => onEntry({ reason: 'Wrong resident', resident_id: home.otherResident.id })(home),
    },
    'GET /diary/:id/versions': { allowed: STAFF, forbidden: READERS, request: onEntry() },
    'GET /diary/:id/readers': { ...onlyInHome(ADMIN), request: onEntry() },
    'GET /diary/:id/readers/pdf': { ...onlyInHome(ADMIN), request: onEntry() },
    'GET /diary/:id/comments': { allowed: READERS, request: onEntry() },
    'POST /diary/:id/comments': { allowed: CONTRIBUTORS, forbidden: READERS, request: onEntry({ text: 'Thank you' }) },
    'GET /handover': byRole(STAFF),
};

async function anEditedEntry({ employee, resident }) {
    const { id } = await writeEntry(employee, resident);
    await employee.must.patch(`/diary/${id}`, { version: 1, text: 'Changed' });
    return { entry_id: id };
}

/**
 * A table's entry says who can select the sample that `row` makes, who can run each of `changes` on it, and who can
 * insert, all in plain SQL as the restricted role.
 */
export const tables = {
    diary_entries: {
        readers: READERS,
        row: async ({ employee, resident }) => ({ id: (await writeEntry(employee, resident)).id }),
        changes: {
            [`update diary_entries set text = 'Changed'`]: [],
            'update diary_entries set withdrawn_at = now()': [],
            'update diary_entries set created_at = now()': [],
            'update diary_entries set first_received_at = now()': [],
            'update diary_entries set author_id = app.member_id()': [],
            'update diary_entries set resident_id = resident_id': [],
            'update diary_entries set version = 9': [],
            'delete from diary_entries': [],
        },
        inserts: ({ resident }) => ({
            values: { resident_id: resident.id, category: 'meal', text: 'Soup' },
            by: STAFF,
        }),
    },
    'app.diary': {
        readers: READERS,
        row: async ({ employee, resident }) => ({ id: (await writeEntry(employee, resident)).id }),
    },
    diary_versions: {
        readers: STAFF,
        row: anEditedEntry,
        changes: { [`update diary_versions set text = 'Rewritten'`]: [], 'delete from diary_versions': [] },
    },
    'app.diary_history': { readers: STAFF, row: anEditedEntry },
    diary_reads: {
        readers: ['relative'],
        async row({ relative, resident }) {
            await relative.must.put(`/residents/${resident.id}/diary/read`, { read_until: new Date().toISOString() });
            return { member_id: relative.id };
        },
    },
    comments: {
        readers: READERS,
        async row({ employee, relative, resident }) {
            const entry = await writeEntry(employee, resident);
            return { id: (await relative.must.post(`/diary/${entry.id}/comments`, { text: 'Thank you' })).id };
        },
        changes: {
            [`update comments set text = 'Rewritten'`]: [],
            'update comments set text = null': ['relative'],
            'update comments set staff_only = false': [],
            'delete from comments': [],
        },
        inserts: async ({ employee, resident }) => ({
            values: { target_type: 'diary', target_id: (await writeEntry(employee, resident)).id, text: 'Hello' },
            by: CONTRIBUTORS,
        }),
    },
};

const anEntry = async ({ employee, resident }, fields?) => (await writeEntry(employee, resident, fields)).id;

/** For each function that members may call and that runs as the owner: a call, and for whom it succeeds. */
export const functions = {
    edit_entry: { by: EDITORS, args: async (home) => [await anEntry(home), 1, '{"text": "Changed"}', 'Typo'] },
    withdraw_entry: { by: EDITORS, args: async (home) => [await anEntry(home), 'Mistake'] },
    refile_entry: { by: EDITORS, args: async (home) => [await anEntry(home), home.otherResident.id, 'Mistake'] },
    deliver_photo: { by: ['employee'], args: async (home) => [await anEntry(home, { photo_pending: true }), null] },
    readers_of: { by: ADMIN, args: async (home) => [await anEntry(home)] },
    read_as: { by: ADMIN, args: ({ relative, resident }) => [relative.id, resident.id] },
    log_export: { by: READERS, args: ({ resident }) => [resident.id, '{}'] },
};
