import * as z from 'zod';
import { id } from './fields';

/** Send it again, with the seat, after a lost socket or to report a change of camera or microphone. */
export const callJoin = z.object({
    type: z.literal('call.join'),
    call_id: id,
    seat_id: id.optional(),
    camera: z.boolean().default(true),
    microphone: z.boolean().default(true),
});
export type CallJoin = z.output<typeof callJoin>;

export const callLeave = z.object({ type: z.literal('call.leave'), call_id: id });

const addressed = z.object({
    call_id: id,
    /** A seat. */
    to: id,
    /** Counts the offerer's tries at this pair's connection, so that a late message cannot spoil a newer one. */
    attempt: z.int().nonnegative(),
});

export const callSignal = z.discriminatedUnion('type', [
    addressed.extend({ type: z.enum(['call.offer', 'call.answer']), sdp: z.string() }),
    addressed.extend({
        type: z.literal('call.candidate'),
        candidate: z.object({
            candidate: z.string(),
            sdpMid: z.string().nullish(),
            sdpMLineIndex: z.int().nullish(),
        }),
    }),
]);
export type CallSignal = z.infer<typeof callSignal>;

/** The server adds the sender's seat. */
export const relayedSignal = callSignal.and(z.object({ from: id }));
export type RelayedSignal = z.infer<typeof relayedSignal>;

/** One participant's place in a call. A new id for the same member means that their connections start afresh. */
export const callSeat = z.object({ id, member_id: id, name: z.string(), camera: z.boolean(), microphone: z.boolean() });
export type CallSeat = z.infer<typeof callSeat>;

export const iceServer = z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() });
export type IceServer = z.infer<typeof iceServer>;

export const callNews = z.discriminatedUnion('type', [
    z.object({ type: z.literal('call.joined'), call_id: id, seat_id: id, ice_servers: z.array(iceServer) }),
    z.object({ type: z.literal('call.seats'), call_id: id, seats: z.array(callSeat) }),
    /** Answers a join, or comes unasked when the seat is lost for good. */
    z.object({ type: z.literal('call.refused'), call_id: id, code: z.string(), message: z.string() }),
]);
export type CallNews = z.infer<typeof callNews>;
