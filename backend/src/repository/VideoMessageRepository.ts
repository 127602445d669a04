import type { PageQuery } from '@carehome/contract/fields';
import type { VideoMessage } from '@carehome/contract/messages';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { deleteOne, isVisible, readOne, readPage } from './Queries';

export type MessageRow = Omit<VideoMessage, 'url'>;

const messageColumns = sql`
    id, resident_id, sender_id, (select display_name from members where id = video_messages.sender_id) as sender_name,
    media_key, status, duration_s, content_type, seen_by, hidden, created_at`;

export const listMessages = (db: Queryable, residentId: string, page: PageQuery) =>
    readPage<MessageRow>(
        db,
        {
            select: sql`select ${messageColumns} from video_messages where resident_id = ${residentId}`,
            order: ['created_at', 'id'],
            direction: 'desc',
            parent: isVisible('residents', residentId),
        },
        page,
    );

export const readMessage = (db: Queryable, id: string) =>
    readOne<MessageRow>(db, sql`select ${messageColumns} from video_messages where id = ${id}`);

export async function markSeen(db: Queryable, id: string): Promise<MessageRow> {
    await db.query(sql`
        update video_messages set seen_by = seen_by || app.member_id()
        where id = ${id} and app.member_id() <> all (seen_by || sender_id)`);
    return readMessage(db, id);
}

export const setMessageHidden = (db: Queryable, id: string, hidden: boolean) =>
    readOne<MessageRow>(
        db,
        sql`update video_messages set hidden = ${hidden} where id = ${id} returning ${messageColumns}`,
    );

/** Also deletes its media row, which queues its file for removal. */
export const deleteMessage = (db: Queryable, id: string) => deleteOne(db, 'video_messages', id);
