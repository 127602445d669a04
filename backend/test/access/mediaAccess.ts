import { jpegFile } from '../support/MediaFiles';
import { writeEntry } from '../support/TestHome';
import { addPhoto, addVideo, startUpload, upload } from '../support/TestUploads';
import { ADMIN, CONTRIBUTORS, MEMBERS, READERS } from './callers';

const SENDER_OR_ADMIN = [...ADMIN, 'employee'];
const THROUGH_A_LINK = 'No token: decided as the session that was given the link. See MediaController.test.ts.';

async function aDiaryPhoto({ employee, resident }) {
    const key = await upload(employee);
    await writeEntry(employee, resident, { photo_key: key });
    return { key };
}

const onResident =
    (query?) =>
    ({ resident }) => ({ id: resident.id, query });
const onItem = (add, body?) => async (home) => ({ id: (await add(home.employee, home.resident)).id, body });

const itemRoutes = (list, add) => ({
    [`GET /residents/:id/${list}`]: { allowed: READERS, request: onResident() },
    [`GET /${list}/:id`]: { allowed: READERS, request: onItem(add) },
    [`PATCH /${list}/:id`]: { allowed: ADMIN, forbidden: READERS, request: onItem(add, { hidden: true }) },
    [`DELETE /${list}/:id`]: { allowed: SENDER_OR_ADMIN, forbidden: READERS, request: onItem(add) },
});

export const routes = {
    'POST /media/uploads': {
        allowed: CONTRIBUTORS,
        forbidden: READERS,
        request: ({ resident }) => ({
            body: { purpose: 'photo', resident_id: resident.id, content_type: 'image/jpeg', size: 10 },
        }),
    },
    'PUT /media/:key/upload': THROUGH_A_LINK,
    'POST /media/:key/confirm': {
        allowed: ['employee'],
        async request({ employee }) {
            const jpeg = await jpegFile();
            const { media_key, upload_url } = await startUpload(employee, jpeg);
            await employee.must.put(upload_url, jpeg);
            return { key: media_key };
        },
    },
    'GET /media/:key/links': { allowed: READERS, request: aDiaryPhoto },
    'GET /media/:key/file/:rendition': THROUGH_A_LINK,
    'POST /media/readable': { allowed: MEMBERS, request: () => ({ body: { keys: [] } }) },
    'GET /residents/:id/diary/export': {
        allowed: READERS,
        request: onResident({ from: '2020-01-01', to: '2020-01-31', format: 'json' }),
    },
    ...itemRoutes('photos', addPhoto),
    ...itemRoutes('messages', addVideo),
    'POST /messages/:id/seen': { allowed: READERS, request: onItem(addVideo) },
};

const itemTable = (table, add, changes) => ({
    readers: READERS,
    row: async ({ employee, resident }) => ({ id: (await add(employee, resident)).id }),
    changes: {
        [`update ${table} set hidden = true`]: ADMIN,
        [`update ${table} set status = 'failed'`]: [],
        [`update ${table} set resident_id = resident_id`]: [],
        [`update ${table} set media_key = media_key`]: [],
        [`delete from ${table}`]: SENDER_OR_ADMIN,
        ...changes,
    },
});

export const tables = {
    media: {
        readers: READERS,
        row: aDiaryPhoto,
        changes: {
            [`update media set status = 'uploading'`]: [],
            'update media set attached = false': [],
            'delete from media': [],
        },
        inserts: ({ resident }) => ({
            values: { purpose: 'photo', resident_id: resident.id, size: 10 },
            by: CONTRIBUTORS,
        }),
    },
    media_removals: 'owner only',
    tagged_videos: 'owner only',
    photos: itemTable('photos', addPhoto, { [`update photos set caption = 'Rewritten'`]: [] }),
    video_messages: itemTable('video_messages', addVideo, {
        'update video_messages set seen_by = seen_by || app.member_id()': READERS.filter((name) => name !== 'employee'),
        'update video_messages set seen_by = seen_by || gen_random_uuid()': [],
    }),
};
