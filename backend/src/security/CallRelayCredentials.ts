import type { IceServer } from '@carehome/contract/callSignals';
import { createHmac } from 'node:crypto';
import type { Settings } from '../config/Settings';

/** A STUN address alone finds a direct path, but carries no call where there is none. */
export const hasRelay = ({ turn }: Settings): boolean => Boolean(turn?.urls.some((url) => url.startsWith('turn')));

/** In the form of coturn's `use-auth-secret`. The user name travels unencrypted, so it names the seat and no member. */
export function iceServersFor({ turn }: Settings, seatId: string, expiresAt: string): IceServer[] {
    if (!turn) return [];
    const username = `${Math.ceil(Date.parse(expiresAt) / 1000)}:${seatId}`;
    return [
        { urls: turn.urls, username, credential: createHmac('sha1', turn.secret).update(username).digest('base64') },
    ];
}
