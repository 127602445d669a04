import type { Tokens } from '@carehome/contract/auth';
import { useRef } from 'react';
import { accounts } from '../../services/account/AccountService';

/** Codes and set-up links work once, so their tokens are kept for a retry in case the link drops just after. */
export function useAuthSession() {
    const tokens = useRef<Tokens | null>(null);
    return async function open(getTokens: () => Promise<Tokens>) {
        tokens.current ??= await getTokens();
        await accounts.signIn(tokens.current);
    };
}
