import type { Me, ProfileChange } from '@carehome/contract/me';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { profileColumns } from './MemberRepository';
import { assignments, readOne } from './Queries';

export const readMe = (db: Queryable) =>
    readOne<Me>(
        db,
        sql`
            select ${profileColumns}, now() as server_time,
                (select row_to_json(facility) from (select id, name, time_zone, closed_at from facilities) facility) as facility
            from members where id = app.member_id()`,
    );

export async function changeProfile(db: Queryable, { display_name, avatar_key }: ProfileChange): Promise<void> {
    if (display_name === undefined && avatar_key === undefined) return;
    await db.query(sql`update members set ${assignments({ display_name, avatar_key })} where id = app.member_id()`);
}

export const readAvatarKey = (db: Queryable, memberId: string) =>
    readOne<{ avatar_key: string | null }>(db, sql`select avatar_key from members where id = ${memberId}`);
