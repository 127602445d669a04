import type { CallState } from '@carehome/contract/calls';
import type { CallSeat } from '@carehome/contract/callSignals';
import sql from 'sql-template-tag';
import { NOTICE_CHANNEL, type Queryable } from '../../config/database/Database';
import { readOne } from '../Queries';

/** How long a seat waits for its socket to come back. */
const SEAT_KEPT = sql`interval '20 seconds'`;

export type HeldSeat = CallSeat & { connection_id: string };

// A join locks the call and then a seat. Every other change keeps to that order, so that none can deadlock.
const inLockedCall = (callId: string) => sql`call_id = (select id from calls where id = ${callId} for no key update)`;

export const readSeats = (system: Queryable, callId: string) =>
    readOne<{ state: CallState; seats: HeldSeat[] }>(
        system,
        sql`
            select state, array(
                select json_build_object(
                    'id', s.id, 'member_id', m.id, 'name', m.display_name, 'camera', camera, 'microphone', microphone,
                    'connection_id', connection_id)
                from call_seats s join members m on m.id = s.member_id where call_id = calls.id order by joined_at
            ) as seats
            from calls where id = ${callId}`,
    );

export async function renewSeats(system: Queryable, callId: string, connectionIds: string[]): Promise<void> {
    await system.query(sql`
        update call_seats set seen_at = now()
        where ${inLockedCall(callId)} and connection_id = any (${connectionIds}::uuid[])`);
}

export async function freeSeats(system: Queryable, callId: string, connectionIds: string[]): Promise<void> {
    await system.query(sql`
        delete from call_seats where ${inLockedCall(callId)} and connection_id = any (${connectionIds}::uuid[])`);
}

/** Sound and picture carry on while a server is down, so its participants get the full time to come back. */
export async function renewAllSeats(system: Queryable): Promise<void> {
    await system.query(sql`
        update call_seats set seen_at = now() where id in (select id from call_seats for no key update skip locked)`);
}

export async function freeAbandonedSeats(system: Queryable): Promise<void> {
    const abandoned = sql`seen_at < now() - ${SEAT_KEPT}`;
    await system.query(sql`
        delete from call_seats where ${abandoned} and call_id = any (array(
            select id from calls where id in (select call_id from call_seats where ${abandoned})
            for no key update skip locked))`);
}

export async function endOverdueCalls(system: Queryable): Promise<void> {
    await system.query(sql`
        update calls set state = 'ended'
        where state in ('scheduled', 'live') and internal.call_closes_at(calls) <= internal.settled_now()`);
}

/** Every server hears these together and in this order, since they commit as one. */
export async function notifyServers(system: Queryable, payloads: string[]): Promise<void> {
    await system.query(sql`select pg_notify(${NOTICE_CHANNEL}, payload) from unnest(${payloads}::text[]) payload`);
}
