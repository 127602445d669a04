import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { jpegFile, videoFile } from './MediaFiles';

export const startUpload = (member, bytes, fields = {}) =>
    member.must.post('/media/uploads', { purpose: 'diary', content_type: 'image/jpeg', size: bytes.length, ...fields });

/** Starts, sends and confirms. Answers with the confirmation, or its refusal, and the `key`. */
export async function tryUpload(member, bytes, fields) {
    const { media_key: key, upload_url } = await startUpload(member, bytes, fields);
    await member.must.put(upload_url, bytes);
    return { key, ...(await member.post(`/media/${key}/confirm`, {})) };
}

/** The key of a ready file. It is a small diary photo unless `fields` and `bytes` say otherwise. */
export async function upload(member, fields = {}, bytes?) {
    bytes ??= await (fields.purpose === 'video' ? videoFile() : jpegFile());
    const { key, status, body } = await tryUpload(member, bytes, fields);
    if (status !== 200) throw new Error(`The upload was refused: ${JSON.stringify(body)}`);
    return key;
}

async function addItem(member, resident, purpose, list, fields) {
    const key = await upload(member, { purpose, resident_id: resident.id, ...fields });
    const { items } = await member.must.get(`/residents/${resident.id}/${list}`);
    return items.find((item) => item.media_key === key);
}

/** Each answers with the item as the member's list shows it. */
export const addPhoto = (member, resident, fields?) => addItem(member, resident, 'photo', 'photos', fields);
export const addVideo = (member, resident, fields?) => addItem(member, resident, 'video', 'messages', fields);

/** Everything in the media folder, finished or not, that belongs to a key. */
export const filesOf = (server, key) =>
    readdirSync(join(server.dataDir, 'media'), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .filter((path) => path.includes(key));
