import type { Core } from '../service/Core';
import { countHit } from '../repository/system/ThrottleRepository';
import { Refusal } from './Refusal';

export interface Rate {
    name: string;
    hits: number;
    seconds: number;
}

export const throttleKey = ({ signer }: Core, rate: Rate, subject: string) =>
    signer.sign('throttle', rate.name, subject);

/** Counts by address or session, never by IP address: a whole home shares one. All servers share the count. */
export async function throttle(core: Core, rate: Rate, subject: string): Promise<void> {
    const hits = await countHit(core.database.system, throttleKey(core, rate, subject), rate.seconds);
    if (hits > rate.hits) throw new Refusal('too_many_tries');
}
