import { LATEST_ENTRIES, type RestoreReview } from '@carehome/contract/restore';
import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { entryColumns } from './DiaryRepository';
import { readOne } from './Queries';

const latest = raw(`order by created_at desc limit ${LATEST_ENTRIES}`);

// The index is by resident, so the home's latest are picked from each resident's.
const latestEntries = sql`
    select own.* from residents, lateral (select * from diary_entries where resident_id = residents.id ${latest}) own ${latest}`;

export const readRestoreReview = (db: Queryable) =>
    readOne<RestoreReview>(
        db,
        sql`
            select restored_from, (
                select coalesce(json_agg(entry order by created_at desc, id), '[]')
                from (select ${entryColumns} from (${latestEntries}) diary_entries) entry
            ) as entries
            from facilities`,
    );

export async function reopenHome(db: Queryable): Promise<void> {
    await db.query(sql`select app.reopen()`);
}
