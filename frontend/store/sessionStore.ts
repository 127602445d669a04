import type { Me } from '@carehome/contract/me';
import { create } from 'zustand';
import type { Account } from '../services/account/Account';

export interface Person {
    id: string;
    name: string;
}

export interface Session {
    status: 'starting' | 'signed_out' | 'locked' | 'signed_in';
    /** Set only while `signed_in`, like `me`. */
    account: Account | null;
    me: Me | null;
    shared: boolean;
    /** Who can switch in with a PIN. */
    people: Person[];
    /** Someone has just signed in on a shared device, which stays `locked` until they choose a PIN. */
    needsPin: boolean;
    /** Notes whose authors must sign in again before they can be sent. */
    sealedDrafts: number;
    /** The server ended the session that was in use. */
    ended: boolean;
}

/** Written by the account service alone. */
export const useSession = create<Session>(() => ({
    status: 'starting',
    account: null,
    me: null,
    shared: false,
    people: [],
    needsPin: false,
    sealedDrafts: 0,
    ended: false,
}));
