import type { PageQuery } from '@carehome/contract/fields';
import type { GalleryPhoto } from '@carehome/contract/gallery';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { deleteOne, isVisible, readOne, readPage } from './Queries';

export type PhotoRow = Omit<GalleryPhoto, 'url' | 'thumbnail_url'>;

const photoColumns = sql`
    id, resident_id, uploader_id, (select display_name from members where id = photos.uploader_id) as uploader_name,
    media_key, caption, status, hidden, created_at`;

export const listPhotos = (db: Queryable, residentId: string, page: PageQuery) =>
    readPage<PhotoRow>(
        db,
        {
            select: sql`select ${photoColumns} from photos where resident_id = ${residentId}`,
            order: ['created_at', 'id'],
            direction: 'desc',
            parent: isVisible('residents', residentId),
        },
        page,
    );

export const readPhoto = (db: Queryable, id: string) =>
    readOne<PhotoRow>(db, sql`select ${photoColumns} from photos where id = ${id}`);

export const setPhotoHidden = (db: Queryable, id: string, hidden: boolean) =>
    readOne<PhotoRow>(db, sql`update photos set hidden = ${hidden} where id = ${id} returning ${photoColumns}`);

/** Also deletes its media row, which queues its files for removal. */
export const deletePhoto = (db: Queryable, id: string) => deleteOne(db, 'photos', id);
