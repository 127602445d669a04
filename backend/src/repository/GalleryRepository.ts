import type { PageQuery } from '@carehome/contract/fields';
import type { GalleryPhoto } from '@carehome/contract/gallery';
import type { VideoMessage } from '@carehome/contract/messages';
import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { deleteOne, isVisible, readOne, readPage } from './Queries';

/** Photos and video messages are kept alike. `by` is the table's word for the member who sent one. */
function mediaItems<Row>(table: string, by: string, ownColumns: string) {
    const columns = raw(`
        id, resident_id, ${by}_id, (select display_name from members where id = ${table}.${by}_id) as ${by}_name,
        media_key, ${ownColumns}, status, hidden, created_at`);
    return {
        list: (db: Queryable, residentId: string, page: PageQuery) =>
            readPage<Row>(db, page, {
                select: sql`select ${columns} from ${raw(table)} where resident_id = ${residentId}`,
                order: ['created_at', 'id'],
                direction: 'desc',
                parent: isVisible('residents', residentId),
            }),
        read: (db: Queryable, id: string) =>
            readOne<Row>(db, sql`select ${columns} from ${raw(table)} where id = ${id}`),
        setHidden: (db: Queryable, id: string, hidden: boolean) =>
            readOne<Row>(db, sql`update ${raw(table)} set hidden = ${hidden} where id = ${id} returning ${columns}`),
        /** Also deletes its media row, which queues its files for removal. */
        remove: (db: Queryable, id: string) => deleteOne(db, table, id),
    };
}

export type PhotoRow = Omit<GalleryPhoto, 'url' | 'thumbnail_url'>;
export const photos = mediaItems<PhotoRow>('photos', 'uploader', 'caption');

export type MessageRow = Omit<VideoMessage, 'url'>;
export const messages = mediaItems<MessageRow>('video_messages', 'sender', 'duration_s, content_type, seen_by');

export async function markSeen(db: Queryable, id: string): Promise<MessageRow> {
    await db.query(sql`
        update video_messages set seen_by = seen_by || app.member_id()
        where id = ${id} and app.member_id() <> all (seen_by || sender_id)`);
    return messages.read(db, id);
}
