import { relayedSignal, type RelayedSignal } from '@carehome/contract/callSignals';
import * as z from 'zod';
import type { Queryable } from '../../config/database/Database';
import { notifyServers } from '../../repository/system/CallSeatRepository';

// A notice must stay under 8,000 bytes. Base64 keeps a part's size the same inside JSON.
const PART_LENGTH = 7000;

const signalPart = z.object({ type: z.literal('call.signal'), index: z.number(), count: z.number(), text: z.string() });

/** Carries a signal to the other servers as notices, so that no offer, with its addresses, is ever stored. */
export class CallCourier {
    private parts: string[] = [];

    constructor(private readonly system: Queryable) {}

    send(signal: RelayedSignal): Promise<void> {
        const whole = Buffer.from(JSON.stringify(signal)).toString('base64');
        const count = Math.ceil(whole.length / PART_LENGTH);
        const payloads = Array.from({ length: count }, (_, index) => {
            const text = whole.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
            return JSON.stringify({ type: 'call.signal', index, count, text } satisfies z.infer<typeof signalPart>);
        });
        return notifyServers(this.system, payloads);
    }

    /** Answers with the signal that this notice completes, if any. */
    receive(notice: unknown): RelayedSignal | undefined {
        const part = signalPart.safeParse(notice).data;
        if (!part) return undefined;
        if (part.index === 0) this.parts = [];
        if (this.parts.push(part.text) < part.count) return undefined;
        return relayedSignal.parse(JSON.parse(Buffer.from(this.parts.splice(0).join(''), 'base64').toString()));
    }
}
