import type { Invite, InviteQuery, NewInvite } from '@carehome/contract/invites';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { readOne, readPage } from './Queries';

export const inviteColumns = sql`
    id, facility_id, email, role, display_name, resident_ids, health_notes, access_ends_at, created_at, expires_at, used_at, mail`;

export const listInvites = (db: Queryable, { email, ...page }: InviteQuery) =>
    readPage<Invite>(db, page, {
        select: sql`select ${inviteColumns} from invites ${email ? sql`where email = ${email}` : empty}`,
        order: ['created_at', 'id'],
        direction: 'desc',
    });

export const saveInvite = (db: Queryable, invite: NewInvite, codeHash: string) =>
    readOne<Invite>(
        db,
        sql`
            insert into invites (email, role, display_name, resident_ids, health_notes, access_ends_at, same_person, code_hash)
            values (${invite.email}, ${invite.role}, ${invite.display_name ?? null}, ${invite.resident_ids}::uuid[],
                ${invite.health_notes ?? true}, ${invite.access_ends_at ?? null}, ${invite.same_person ?? null}, ${codeHash})
            on conflict (email, facility_id) where used_at is null do update
            set role = excluded.role, display_name = excluded.display_name, resident_ids = excluded.resident_ids,
                health_notes = coalesce(${invite.health_notes ?? null}, invites.health_notes),
                access_ends_at = case when ${invite.access_ends_at === undefined} and invites.access_ends_at > now()
                    then invites.access_ends_at else excluded.access_ends_at end,
                same_person = excluded.same_person, code_hash = excluded.code_hash, expires_at = default
            returning ${inviteColumns}`,
    );

export const renewInvite = (db: Queryable, id: string, codeHash: string) =>
    readOne<Invite>(
        db,
        sql`update invites set code_hash = ${codeHash}, expires_at = default where id = ${id} returning ${inviteColumns}`,
    );

export const revokeInvite = (db: Queryable, id: string) =>
    readOne<Invite>(db, sql`delete from invites where id = ${id} returning ${inviteColumns}`);
