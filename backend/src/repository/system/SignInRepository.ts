import sql from 'sql-template-tag';
import type { Actor, Queryable } from '../../config/database/Database';
import { findOne, readOne } from '../Queries';

const SESSION_IS_STALE = sql`last_used_at < internal.settled_now() - interval '1440 hours'`;

const currentMember = (email: string) => sql`
    select m.id from member_addresses a join members m on m.id = a.member_id
    where a.email = ${email} and app.has_access(m)`;

const openInvites = (email: string) => sql`
    select id from invites where email = ${email} and used_at is null and expires_at > now()`;

/** Stores the code, in place of any earlier one, if the address is a member's or invited. */
export async function saveCode(system: Queryable, email: string, codeHash: string, expiresAt: Date): Promise<boolean> {
    const saved = await system.query(sql`
        insert into sign_in_codes (email, code_hash, expires_at)
        select ${email}, ${codeHash}, ${expiresAt} where exists (${currentMember(email)}) or exists (${openInvites(email)})
        on conflict (email) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at
        returning true`);
    return saved.length > 0;
}

export async function codeMatches(system: Queryable, email: string, codeHash: string): Promise<boolean> {
    const matching = await system.query(sql`
        select true from sign_in_codes where email = ${email} and code_hash = ${codeHash} and expires_at > now()`);
    return matching.length > 0;
}

export async function useUpCode(system: Queryable, email: string): Promise<void> {
    await system.query(sql`delete from sign_in_codes where email = ${email}`);
}

export const findMemberId = async (system: Queryable, email: string) =>
    (await findOne<{ id: string }>(system, currentMember(email)))?.id;

/** Answers with the member's id, or with nothing if no open invite to this address has that code. */
export async function acceptInvite(system: Queryable, email: string, codeHash: string): Promise<string | undefined> {
    const [accepted] = await system.query<{ id: string }>(sql`
        select internal.accept_invite(id) as id from (${openInvites(email)} and code_hash = ${codeHash} for update) invite`);
    return accepted?.id;
}

const actorColumns = sql`id as "sessionId", (select auth_subject from members where id = member_id) as subject`;

/** `createdBy` is the carer who signs a resident's tablet in. */
export const openSession = (system: Queryable, memberId: string, deviceName?: string | null, createdBy?: string) =>
    readOne<Actor>(
        system,
        sql`
            insert into sessions (member_id, device_name, created_by)
            values (${memberId}, ${deviceName ?? null}, ${createdBy ?? null}) returning ${actorColumns}`,
    );

/** A token older than the newest one used is a stolen copy, or its thief came first: either way the session ends. */
export async function advanceSession(
    system: Queryable,
    sessionId: string,
    generation: number,
): Promise<Actor | undefined> {
    const actor = await findOne<Actor>(
        system,
        sql`
            update sessions set generation = ${generation}, last_used_at = greatest(last_used_at, now())
            where id = ${sessionId} and generation <= ${generation} and not ${SESSION_IS_STALE}
                and (select app.has_access(m, internal.settled_now()) from members m where id = member_id)
            returning ${actorColumns}`,
    );
    if (!actor) await system.query(sql`delete from sessions where id = ${sessionId}`);
    return actor;
}

export async function purgeSignInData(system: Queryable): Promise<void> {
    await system.query(sql`
        with codes as (delete from sign_in_codes where expires_at < now()),
            hits as (delete from throttles where resets_at < now()),
            invited as (delete from invites where coalesce(used_at, expires_at) < now() - interval '30 days')
        delete from sessions where ${SESSION_IS_STALE}`);
}
