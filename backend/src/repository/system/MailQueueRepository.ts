import type { Invite } from '@carehome/contract/invites';
import sql, { type Sql } from 'sql-template-tag';
import type { Db, Queryable } from '../../config/database/Database';
import { findOne, readOne } from '../Queries';

export interface InviteCode {
    id: string;
    codeHash: string;
}

interface NewMail {
    recipient: string;
    sealed: string;
    isCode: boolean;
    expiresAt: Date;
}

export interface WaitingMail {
    id: string;
    sealed: string;
    failures: number;
}

/** One mail that its sender tries at once, or whichever is next of the codes or of the rest. */
export type MailChoice = { id: string } | { isCode: boolean };

/** Every mail passes this on its way out, to a mail server or to the folder. One that fails it stays waiting. */
const MAY_GO = sql`expires_at > now() and not exists (
    -- A closed home mails only its admins. It makes no other invites.
    select from (
        select facility_id, role from members where id = any (array(
            select member_id from member_addresses where email = recipient
            union all select member_id from mail_removals where email = recipient)) offset 0
    ) holders where invite_id is null and internal.is_shut_out(facility_id, role))`;

/** A minute, and a little for the difference between our count and the mail server's. */
const RECENT_TRIES = sql`
    array(select moment from unnest(tried_at) moment where moment > now() - interval '62 seconds' and not app.is_ahead(moment))`;

/** Answers with nothing if the invite has another code by now, or this one is sent or waiting already. */
export async function queueMail(system: Queryable, mail: NewMail, invite?: InviteCode): Promise<string | undefined> {
    const { recipient, sealed, isCode, expiresAt } = mail;
    const inviteId = invite?.id ?? null;
    // The first seconds are its sender's, so that a command has done its own mail when it ends.
    const [queued] = await system.query<{ id: string }>(sql`
        with replaced as (delete from waiting_mails where ${isCode} and is_code and recipient = ${recipient}),
        invited as (
            update invites set mail = 'waiting'
            where id = ${inviteId} and code_hash = ${invite?.codeHash ?? null} and mail = 'failed' and used_at is null
            returning id
        )
        insert into waiting_mails (recipient, sealed, is_code, invite_id, expires_at, due_at)
        select ${recipient}, ${sealed}, ${isCode}, (table invited), ${expiresAt}, now() + interval '2 seconds'
        where ${inviteId}::uuid is null or exists (table invited)
        returning id`);
    return queued?.id;
}

/**
 * Gives a mail to this server alone for `keptSeconds`, if the pace allows. What expires soonest goes first.
 * A mail that is due in over an hour, or was taken in the future, got that time from a wrong clock.
 */
export async function takeMail(system: Queryable, choice: MailChoice, keptSeconds: number, perMinute?: number) {
    const chosen =
        'id' in choice
            ? sql`id = ${choice.id} and failures = 0`
            : sql`is_code = ${choice.isCode} and (due_at <= now() or due_at > now() + interval '1 hour')`;
    const [taken] = await system.query<WaitingMail>(sql`
        with next as (
            select id, is_code from waiting_mails
            where ${chosen} and ${MAY_GO}
                and (taken_at is null or taken_at < now() - make_interval(secs => ${keptSeconds}) or app.is_ahead(taken_at))
            order by expires_at, queued_at limit 1 for update skip locked
        ),
        -- The row lock lines the servers up, so that the count holds for all of them together.
        turn as (
            update mail_flow set tried_at = ${RECENT_TRIES} || now() from next
            where is_code or (cardinality(${RECENT_TRIES}) >= ${perMinute ?? null}) is not true
            returning next.id
        )
        update waiting_mails set taken_at = now() where id = (table turn) returning id, sealed, failures`);
    return taken;
}

export async function postponeMail(system: Queryable, id: string, seconds: number): Promise<void> {
    await system.query(sql`
        update waiting_mails set failures = failures + 1, taken_at = null, due_at = now() + make_interval(secs => ${seconds})
        where id = ${id}`);
}

/** Takes mails out of the queue, and tells their invites. */
const finish = (system: Db, which: Sql, outcome: 'sent' | 'failed') =>
    system.transaction(async (transaction) => {
        // A resend locks the invite and then its mail. The same order here cannot deadlock with it.
        await transaction.query(sql`
            select from invites where id in (select invite_id from waiting_mails where ${which}) order by id for no key update`);
        return transaction.query<{ failures: number }>(sql`
            with finished as (delete from waiting_mails where ${which} returning invite_id, failures),
            told as (update invites set mail = ${outcome} where id in (select invite_id from finished))
            select failures from finished`);
    });

export async function finishMail(system: Db, id: string, outcome: 'sent' | 'failed'): Promise<void> {
    await finish(system, sql`id = ${id}`, outcome);
}

/** Answers with how many of them had been tried in vain. */
export async function dropExpiredMail(system: Db): Promise<number> {
    const dropped = await finish(system, sql`expires_at <= internal.settled_now()`, 'failed');
    return dropped.filter(({ failures }) => failures > 0).length;
}

/** Makes every mail due, and answers with them all. */
export const resumeMail = (system: Queryable) =>
    system.query<WaitingMail>(
        sql`update waiting_mails set due_at = least(due_at, now()) returning id, sealed, failures`,
    );

export const mailOfInvite = async (system: Queryable, id: string) =>
    (await findOne<Pick<Invite, 'mail'>>(system, sql`select mail from invites where id = ${id}`))?.mail ?? 'failed';

export async function recordTry(system: Queryable, failed: boolean): Promise<void> {
    await system.query(sql`update mail_flow set last_try_failed = ${failed} where last_try_failed <> ${failed}`);
}

export async function recordLoss(system: Queryable): Promise<void> {
    await system.query(sql`update mail_flow set lost_at = now()`);
}

/** One mail that gets through does not clear this while another is stuck, or was given up within a day. */
export async function isMailFailing(system: Queryable): Promise<boolean> {
    const { failing } = await readOne<{ failing: boolean }>(
        system,
        sql`
            select last_try_failed or (lost_at > now() - interval '24 hours') is true
                or exists (select from waiting_mails where failures > 0) as failing
            from mail_flow`,
    );
    return failing;
}
