import type { PageQuery } from '@carehome/contract/fields';
import type { LinkChange, Member, MemberChange } from '@carehome/contract/members';
import sql, { type Sql } from 'sql-template-tag';
import type { Db, Queryable } from '../config/database/Database';
import { assignments, readOne, readPage } from './Queries';

export const profileColumns = sql`
    id, facility_id, role, display_name, (select email from member_addresses where member_id = members.id) as email,
    avatar_key, status, consent_at, erased_at`;

const memberColumns = sql`${profileColumns}, (
    select coalesce(json_agg(link), '[]')
    from (select resident_id, relation, health_notes from resident_links where member_id = members.id) link
) as links`;

export async function giveConsent(db: Queryable, displayName?: string): Promise<void> {
    await db.query(sql`select app.consent(${displayName ?? null})`);
}

export const listMembers = (db: Queryable, page: PageQuery) =>
    readPage<Member>(db, page, {
        select: sql`select ${memberColumns} from members where facility_id = (select app.facility_id())`,
        order: ['display_name', 'id'],
        direction: 'asc',
    });

export const readMember = (db: Queryable, id: string) =>
    readOne<Member>(db, sql`select ${memberColumns} from members where id = ${id}`);

const updateMember = (db: Queryable, id: string, change: Sql) =>
    readOne<Member>(db, sql`update members set ${change} where id = ${id} returning ${memberColumns}`);

async function replaceLinks(db: Queryable, memberId: string, links: LinkChange[]): Promise<void> {
    // Two lists saved at once would otherwise both stand, as neither sees the other's new links.
    await readOne(db, sql`select id from members where id = ${memberId} for no key update`);
    const residentIds = links.map((link) => link.resident_id);
    await db.query(
        sql`delete from resident_links where member_id = ${memberId} and resident_id <> all (${residentIds}::uuid[])`,
    );
    for (const { resident_id, relation, health_notes } of links) {
        const named = assignments({ relation, health_notes: health_notes ?? sql`resident_links.health_notes` });
        await db.query(sql`
            insert into resident_links (member_id, resident_id, relation, health_notes)
            values (${memberId}, ${resident_id}, ${relation ?? null}, ${health_notes ?? true})
            on conflict (member_id, resident_id) do update set ${named}`);
    }
}

export const changeMember = (db: Db, id: string, { role, links }: MemberChange) =>
    db.transaction(async (transaction) => {
        if (links) await replaceLinks(transaction, id, links);
        return updateMember(transaction, id, sql`role = coalesce(${role ?? null}, role)`);
    });

export const removeMember = (db: Queryable, id: string) => updateMember(db, id, sql`status = 'removed'`);

export const restoreMember = (db: Queryable, id: string) =>
    updateMember(db, id, sql`status = case when consent_at is null then 'invited' else 'active' end::member_status`);

/** Answers with the member as they were. */
export const replaceAddress = (db: Db, id: string, email: string) =>
    db.transaction(async (transaction) => {
        const before = await readOne<Member>(
            transaction,
            sql`select ${memberColumns} from members where id = ${id} and erased_at is null`,
        );
        if (before.email === email) return before;
        await transaction.query(sql`
            insert into member_addresses (member_id, email) values (${id}, ${email})
            on conflict (member_id) do update set email = excluded.email`);
        return before;
    });
