import type { NewUpload, Purpose, UploadStatus } from '@carehome/contract/media';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { Refusal } from '../security/Refusal';
import { createOnce, findOne, readOne } from './Queries';

export interface Media {
    key: string;
    purpose: Purpose;
    resident_id: string | null;
    size: number;
    status: UploadStatus;
    /** Whether the acting member uploaded it. */
    own: boolean;
}

export interface FileFacts {
    contentType: string;
    durationSeconds?: number;
}

const mediaColumns = sql`key, purpose, resident_id, size, status, uploader_id = app.member_id() as own`;

/** The same `client_id` again gives the same row, set back to uploading unless it is ready. */
export async function openUpload(db: Queryable, upload: NewUpload): Promise<Media & { resized?: boolean }> {
    const { purpose, size, resident_id = null, caption } = upload;
    const media = await createOnce<Media>(db, {
        table: 'media',
        owner: 'uploader_id',
        clientId: upload.client_id,
        values: { purpose, resident_id, size },
        returning: mediaColumns,
    });
    const samePlace = media.resident_id === resident_id || purpose === 'diary';
    if (media.purpose !== purpose || !samePlace) throw new Refusal('client_id_reused');
    if (media.status === 'ready') return media;

    if (purpose === 'photo') {
        await db.query(sql`
            update photos set caption = ${caption ?? null} where media_key = ${media.key} and status <> 'ready'`);
    }
    await db.query(sql`
        update media set status = 'uploading', size = ${size}, started_at = now()
        where key = ${media.key} and status <> 'ready'`);
    return { ...media, size, status: 'uploading', resized: size !== media.size };
}

export const readMedia = (db: Queryable, key: string) =>
    readOne<Media>(db, sql`select ${mediaColumns} from media where key = ${key}`);

export const findReadyFile = (db: Queryable, key: string) =>
    findOne<{ purpose: Purpose; content_type: string }>(
        db,
        sql`select purpose, content_type from media where key = ${key} and status = 'ready'`,
    );

export async function readableKeys(db: Queryable, keys: string[]): Promise<string[]> {
    const rows = await db.query<{ key: string }>(
        sql`select key from media where key = any (${keys}::uuid[]) and status = 'ready'`,
    );
    return rows.map((row) => row.key);
}

export async function markReady(db: Queryable, key: string, facts: FileFacts): Promise<void> {
    await db.query(sql`
        update media set status = 'ready', content_type = ${facts.contentType}, duration_s = ${facts.durationSeconds ?? null}
        where key = ${key} and status <> 'ready'`);
}

export async function markFailed(db: Queryable, key: string): Promise<void> {
    await db.query(sql`update media set status = 'failed' where key = ${key} and status = 'uploading'`);
}
