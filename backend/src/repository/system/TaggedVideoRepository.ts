import sql from 'sql-template-tag';
import type { Db, Queryable } from '../../config/database/Database';

export async function taggedVideos(system: Queryable): Promise<string[]> {
    const rows = await system.query<{ key: string }>(sql`select key from tagged_videos`);
    return rows.map((row) => row.key);
}

export const isTagged = async (system: Queryable, key: string) =>
    (await system.query(sql`select from tagged_videos where key = ${key}`)).length > 0;

/**
 * Takes a video off the list once `replaceFile` is done. The row's lock keeps a deleted video from coming back, and the
 * table's lock is the one that a backup holds off while it takes hold of the files.
 */
export const finishTagged = (system: Db, key: string, replaceFile: () => Promise<void>) =>
    system.transaction(async (db) => {
        await db.script('lock table media_removals in row exclusive mode');
        const listed = await db.query(sql`delete from tagged_videos where key = ${key} returning key`);
        if (listed.length > 0) await replaceFile();
    });
