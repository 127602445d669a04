import type { Me } from '@carehome/contract/me';
import type { Account } from '../services/account/Account';
import { useSession } from '../store/sessionStore';

function required<Value>(value: Value | null): Value {
    if (!value) throw new Error('This screen must sit below the signed-in guard.');
    return value;
}

export const useAccount = (): Account => required(useSession((session) => session.account));

export const useMe = (): Me => required(useSession((session) => session.me));
