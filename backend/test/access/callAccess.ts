import { addCall, inMinutes } from '../support/TestCalls';
import { CONTRIBUTORS, MEMBERS, READERS, STAFF } from './callers';

// The resident is left out of the sample, to show that a link alone does not reveal a call.
export const ATTENDEES = [...STAFF, 'relative'];
export const aCall = async ({ employee, resident, relative }) => ({
    id: (await addCall(employee, resident, [relative])).id,
});

const onResident = ({ resident }) => ({ id: resident.id });

/** The socket's messages are walked in CallSignalling.test.ts. */
export const routes = {
    'GET /calls': { allowed: MEMBERS },
    'GET /residents/:id/calls': { allowed: READERS, request: onResident },
    'GET /residents/:id/call-invitees': { allowed: READERS, request: onResident },
    'POST /residents/:id/calls': {
        allowed: CONTRIBUTORS,
        forbidden: READERS,
        request: ({ resident }) => ({ id: resident.id, body: { duration_min: 15, invitee_ids: [] } }),
    },
    'GET /calls/:id': { allowed: ATTENDEES, request: aCall },
    'POST /calls/:id/cancel': { allowed: ['employee'], forbidden: ATTENDEES, request: aCall },
};

export const tables = {
    calls: {
        readers: ATTENDEES,
        row: aCall,
        changes: {
            [`update calls set state = 'cancelled'`]: ['employee'],
            [`update calls set state = 'live'`]: [],
            'update calls set invitee_ids = invitee_ids || app.member_id()': [],
            'update calls set starts_at = now()': [],
            'update calls set created_by = app.member_id()': [],
            'delete from calls': [],
        },
        inserts: ({ resident }) => ({
            values: { resident_id: resident.id, starts_at: inMinutes(60), duration_min: 15 },
            by: CONTRIBUTORS,
        }),
    },
    call_seats: 'owner only',
};

export const functions = { take_seat: 'walked in CallSignalling.test.ts' };
