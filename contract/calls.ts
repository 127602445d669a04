import * as z from 'zod';
import type { Endpoints } from './endpoint';
import type { Refusals } from './errors';
import { aboutOne, clientId, id, instant, listOf, pageQuery, typedChoice, typedInstant } from './fields';
import { role } from './roles';

const MINUTE = 60_000;

/** The database enforces the same figures. */
export const callLimits = {
    participants: 8,
    invitees: 7,
    shortestMinutes: 15,
    longestMinutes: 60,
    opensMinutesBefore: 10,
    closesMinutesAfter: 15,
} as const;

export const callRefusals = {
    call_in_past: [400, 'This time has passed. Choose a later one.'],
    call_too_far_ahead: [400, 'Choose a day within the next year.'],
    call_invitee_unknown: [400, 'Only staff and those linked to this resident can be invited.'],
    call_not_open: [409, `You can join from ${callLimits.opensMinutesBefore} minutes before the start.`],
    call_full: [409, `This call is full. It has room for ${callLimits.participants} people.`],
    call_ended: [409, 'This call has ended.'],
    call_cancelled: [409, 'This call was cancelled.'],
    call_joined_elsewhere: [409, 'You have joined this call on another device.'],
} as const satisfies Refusals;

export const callState = z.enum(['scheduled', 'live', 'ended', 'cancelled']);
export type CallState = z.infer<typeof callState>;

export const call = z.object({
    id,
    resident_id: id,
    resident_name: z.string(),
    created_by: id,
    /** Null for a relative who no longer shares a resident with the asker. */
    creator_name: z.string().nullable(),
    starts_at: instant,
    duration_min: z.number(),
    invitee_ids: z.array(id),
    invitee_names: z.array(z.string()),
    /** Started at once instead of scheduled, so it rings. */
    at_once: z.boolean(),
    /** Set when the first participant joins. */
    session_id: z.string().nullable(),
    state: callState,
});
export type Call = z.infer<typeof call>;

export const joinOpensAt = ({ starts_at }: Call): number =>
    Date.parse(starts_at) - callLimits.opensMinutesBefore * MINUTE;

export const joinClosesAt = ({ starts_at, duration_min }: Call): number =>
    Date.parse(starts_at) + (duration_min + callLimits.closesMinutesAfter) * MINUTE;

export const isOver = (item: Call, now: number): boolean =>
    item.state === 'ended' || item.state === 'cancelled' || now >= joinClosesAt(item);

export const isJoinable = (item: Call, now: number): boolean => now >= joinOpensAt(item) && !isOver(item, now);

const LENGTH = `A call lasts ${callLimits.shortestMinutes} to ${callLimits.longestMinutes} whole minutes.`;

export const newCall = z.object({
    client_id: clientId,
    /** Without it, the call starts at once. */
    starts_at: typedInstant.nullish(),
    duration_min: z
        .int(LENGTH)
        .min(callLimits.shortestMinutes, LENGTH)
        .max(callLimits.longestMinutes, LENGTH)
        .default(callLimits.longestMinutes),
    invitee_ids: z
        .array(id, 'List the members to invite.')
        .overwrite((ids) => [...new Set(ids)])
        .max(
            callLimits.invitees,
            `Invite at most ${callLimits.invitees} people: a call has room for ${callLimits.participants}, with you.`,
        ),
});
export type NewCall = z.output<typeof newCall>;

export const callInvitee = z.object({ id, display_name: z.string(), role });
export type CallInvitee = z.infer<typeof callInvitee>;

export const callQuery = pageQuery.extend({ when: typedChoice(z.enum(['upcoming', 'past'])).optional() });
export type CallQuery = z.output<typeof callQuery>;

export const callEndpoints = {
    list: {
        method: 'GET',
        path: '/residents/:id/calls',
        summary: 'List a resident’s calls, latest first; upcoming ones come soonest first',
        ...aboutOne,
        query: callQuery,
        response: listOf(call),
    },
    mine: {
        method: 'GET',
        path: '/calls',
        summary: 'List the scheduled and live calls that you created or are invited to, soonest first',
        access: 'member',
        query: pageQuery,
        response: listOf(call),
    },
    invitees: {
        method: 'GET',
        path: '/residents/:id/call-invitees',
        summary: 'List whom you can invite to a resident’s call, by name',
        ...aboutOne,
        query: pageQuery,
        response: listOf(callInvitee),
    },
    create: {
        method: 'POST',
        path: '/residents/:id/calls',
        summary: 'Schedule a call, or start one at once',
        ...aboutOne,
        body: newCall,
        response: call,
        status: 201,
    },
    read: { method: 'GET', path: '/calls/:id', summary: 'One call', ...aboutOne, response: call },
    cancel: {
        method: 'POST',
        path: '/calls/:id/cancel',
        summary: 'Cancel a call that you created',
        ...aboutOne,
        response: call,
    },
} as const satisfies Endpoints;
