import type { LinkChange, Member, MemberChange, MemberQuery } from '@carehome/contract/members';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Db, Queryable } from '../config/database/Database';
import { assignments, readOne, readPage } from './Queries';

export const profileColumns = sql`
    id, facility_id, role, display_name, (select email from member_addresses where member_id = members.id) as email,
    avatar_key, status, consent_at, erased_at, access_ends_at`;

/**
 * For a row with an `author_id`: the name as it was at `moment`, and for staff today's if that is another.
 * In `app.diary` that id is an expression, which row security keeps from the index unless it is worked out first.
 */
export const authorNames = (moment: Sql) => sql`
    (select app.name_at(m, ${moment}) from members m where m.id = (select author_id)) as author_name,
    case when (select app.is_staff()) then (
        select app.name_since(m, ${moment}) from members m where m.id = (select author_id)
    ) end as author_name_now`;

/** For staff, of the link `l`. */
export const sharesHealthNotes = sql`
    not exists (select from withheld_health_notes where member_id = l.member_id and resident_id = l.resident_id)`;

const memberColumns = sql`${profileColumns}, (
    select coalesce(json_agg(link), '[]')
    from (select resident_id, relation, ${sharesHealthNotes} as health_notes from resident_links l where member_id = members.id) link
) as links, array(select resident_id from withheld_health_notes where member_id = members.id) as health_notes_withheld`;

export async function giveConsent(db: Queryable, displayName?: string): Promise<void> {
    await db.query(sql`select app.consent(${displayName ?? null})`);
}

export const listMembers = (db: Queryable, { email, ...page }: MemberQuery) =>
    readPage<Member>(db, page, {
        select: sql`
            select ${memberColumns} from members where facility_id = (select app.facility_id())
            ${email ? sql`and id = (select member_id from member_addresses where email = ${email})` : empty}`,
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
        // The switch comes first, so that the log has a new link with it.
        if (health_notes)
            await db.query(
                sql`delete from withheld_health_notes where member_id = ${memberId} and resident_id = ${resident_id}`,
            );
        if (health_notes === false)
            await db.query(sql`
                insert into withheld_health_notes (member_id, resident_id) values (${memberId}, ${resident_id})
                on conflict do nothing`);
        await db.query(sql`
            insert into resident_links (member_id, resident_id, relation) values (${memberId}, ${resident_id}, ${relation ?? null})
            on conflict (member_id, resident_id) do ${relation === undefined ? sql`nothing` : sql`update set relation = excluded.relation`}`);
    }
}

export const changeMember = (db: Db, id: string, { role, links, access_ends_at }: MemberChange) =>
    db.transaction(async (transaction) => {
        if (links) await replaceLinks(transaction, id, links);
        return updateMember(transaction, id, assignments({ role: role ?? sql`role`, access_ends_at }));
    });

export const removeMember = (db: Queryable, id: string) => updateMember(db, id, sql`status = 'removed'`);

export const restoreMember = (db: Queryable, id: string) =>
    updateMember(
        db,
        id,
        sql`
            status = case when consent_at is null then 'invited' else 'active' end::member_status,
            access_ends_at = case when access_ends_at > now() then access_ends_at end`,
    );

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
