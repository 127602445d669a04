import type { Tokens, Verification } from '@carehome/contract/auth';
import type { Actor, Queryable } from '../../config/database/Database';
import { isShutOut } from '../../repository/system/ClosureRepository';
import {
    acceptInvite,
    advanceSession,
    codeMatches,
    findMemberId,
    openSession,
    saveCode,
    useUpCode,
} from '../../repository/system/SignInRepository';
import { countHit, forgetHits } from '../../repository/system/ThrottleRepository';
import { newSignInCode } from '../../security/Codes';
import { Refusal } from '../../security/Refusal';
import { throttle, throttleKey, type Rate } from '../../security/Throttle';
import type { Core } from '../Core';
import { hashInviteCode } from './InviteService';

const CODE_MINUTES = 10;

const CODES_PER_HOUR: Rate = { name: 'codes per hour', hits: 10, seconds: 3600 };
const CODES_PER_DAY: Rate = { name: 'codes per day', hits: 30, seconds: 24 * 3600 };
// Counted for unknown addresses too, so that a lock gives nobody away, and for longer than any code lasts.
const TRIES: Rate = { name: 'tries at a code', hits: 5, seconds: 3600 };
const REFRESHES: Rate = { name: 'refreshes', hits: 30, seconds: 60 };

const hashCode = ({ signer }: Core, email: string, code: string) => signer.sign('sign-in code', email, code);

export async function requestCode(core: Core, email: string): Promise<void> {
    await throttle(core, CODES_PER_HOUR, email);
    await throttle(core, CODES_PER_DAY, email);

    const code = newSignInCode();
    const expiresAt = new Date(Date.now() + CODE_MINUTES * 60_000);
    const saved = await core.database.system.transaction(async (transaction) => {
        await forgetHits(transaction, throttleKey(core, TRIES, email));
        if (await isShutOut(transaction, email)) return false;
        return saveCode(transaction, email, hashCode(core, email, code), expiresAt);
    });
    if (!saved) return;
    await core.mail.send({
        to: email,
        subject: 'Your Care Home sign-in code',
        text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this mail.\n`,
        code,
        expiresAt,
    });
}

/** A refusal that is returned commits its try. One that is thrown rolls it back. */
async function admit(core: Core, transaction: Queryable, attempt: Verification): Promise<Actor | Refusal> {
    const { email, code, invite_code: inviteCode } = attempt;
    // The count stays locked until the transaction ends, so tries at one address take turns.
    const tries = throttleKey(core, TRIES, email);
    if ((await countHit(transaction, tries, TRIES.seconds)) > TRIES.hits) throw new Refusal('code_locked');
    if (!(await codeMatches(transaction, email, hashCode(core, email, code)))) return new Refusal('code_refused');

    let memberId = await findMemberId(transaction, email);
    if (!memberId) {
        if (!inviteCode) throw new Refusal('invite_required');
        memberId = await acceptInvite(transaction, email, hashInviteCode(core, inviteCode));
        if (!memberId) return new Refusal('invite_refused');
    }
    await useUpCode(transaction, email);
    await forgetHits(transaction, tries);
    return openSession(transaction, memberId, attempt.device_name);
}

export async function verifyCode(core: Core, attempt: Verification): Promise<Tokens> {
    const outcome = await core.database.system.transaction((transaction) => admit(core, transaction, attempt));
    if (outcome instanceof Refusal) throw outcome;
    return core.tokens.issue(outcome, 0);
}

export async function refreshSession(core: Core, refreshToken: string): Promise<Tokens> {
    const { sessionId, generation } = core.tokens.readRefresh(refreshToken);
    const actor = await advanceSession(core.database.system, sessionId, generation);
    if (!actor) throw new Refusal('signed_out');
    await throttle(core, REFRESHES, sessionId);
    return core.tokens.issue(actor, generation + 1);
}
