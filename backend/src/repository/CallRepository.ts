import type { Call, CallInvitee, CallQuery, NewCall } from '@carehome/contract/calls';
import type { CallJoin } from '@carehome/contract/callSignals';
import type { PageQuery } from '@carehome/contract/fields';
import sql from 'sql-template-tag';
import type { Queryable } from '../config/database/Database';
import { createOnce, isVisible, readOne, readPage } from './Queries';

const callColumns = sql`
    id, resident_id, (select name from residents where id = calls.resident_id) as resident_name,
    created_by, (select display_name from members where id = calls.created_by) as creator_name,
    starts_at, duration_min, invitee_ids,
    array(select display_name from members where id = any (calls.invitee_ids) order by display_name) as invitee_names,
    at_once, session_id, state`;

const spans = {
    upcoming: sql`state in ('scheduled', 'live')`,
    past: sql`state in ('ended', 'cancelled')`,
    all: sql`true`,
};

export const listCalls = (db: Queryable, residentId: string, query: CallQuery) =>
    readPage<Call>(db, query, {
        select: sql`select ${callColumns} from calls where resident_id = ${residentId} and ${spans[query.when ?? 'all']}`,
        order: ['starts_at', 'id'],
        direction: query.when === 'upcoming' ? 'asc' : 'desc',
        parent: isVisible('residents', residentId),
    });

export const listOwnCalls = (db: Queryable, page: PageQuery) =>
    readPage<Call>(db, page, {
        select: sql`
            select ${callColumns} from calls
            where ${spans.upcoming} and (select app.member_id()) = any (invitee_ids || created_by)`,
        order: ['starts_at', 'id'],
        direction: 'asc',
    });

export const listInvitees = (db: Queryable, residentId: string, page: PageQuery) =>
    readPage<CallInvitee>(db, page, {
        select: sql`
            select id, display_name, role from members
            where app.member_sees_resident(members, ${residentId}) and id <> (select app.member_id())`,
        order: ['display_name', 'id'],
        direction: 'asc',
        parent: isVisible('residents', residentId),
    });

export const createCall = (db: Queryable, residentId: string, call: NewCall) =>
    createOnce<Call>(db, {
        table: 'calls',
        owner: 'created_by',
        clientId: call.client_id,
        place: { resident_id: residentId },
        values: {
            starts_at: call.starts_at ?? null,
            duration_min: call.duration_min,
            invitee_ids: sql`${call.invitee_ids}::uuid[]`,
        },
        returning: callColumns,
    });

export const readCall = (db: Queryable, id: string) =>
    readOne<Call>(db, sql`select ${callColumns} from calls where id = ${id}`);

export const cancelCall = (db: Queryable, id: string) =>
    readOne<Call>(db, sql`update calls set state = 'cancelled' where id = ${id} returning ${callColumns}`);

export const takeSeat = (db: Queryable, join: CallJoin, connectionId: string) =>
    readOne<{ seat_id: string; closes_at: string }>(
        db,
        sql`select * from app.take_seat(
            ${join.call_id}, ${join.seat_id ?? null}, ${connectionId}, ${join.camera}, ${join.microphone})`,
    );
