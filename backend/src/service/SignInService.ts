import type { Tokens, Verification } from '@carehome/contract/auth';
import type { Actor, Queryable } from '../config/Database';
import {
    acceptInvite,
    advanceSession,
    codeMatches,
    countWrongTry,
    findMemberId,
    openSession,
    saveCode,
    useUpCode,
} from '../repository/system/SignInRepository';
import { newSignInCode } from '../security/Codes';
import { Refusal } from '../security/Refusal';
import { throttle, type Rate } from '../security/Throttle';
import type { Core } from './Core';
import { hashInviteCode } from './InviteService';

const CODE_MINUTES = 10;

const CODES_PER_HOUR: Rate = { name: 'codes per hour', hits: 10, seconds: 3600 };
const CODES_PER_DAY: Rate = { name: 'codes per day', hits: 30, seconds: 24 * 3600 };
const REFRESHES: Rate = { name: 'refreshes', hits: 30, seconds: 60 };

const hashCode = ({ signer }: Core, email: string, code: string) => signer.sign('sign-in code', email, code);

export async function requestCode(core: Core, email: string): Promise<void> {
    await throttle(core, CODES_PER_HOUR, email);
    await throttle(core, CODES_PER_DAY, email);

    const code = newSignInCode();
    const expiresAt = new Date(Date.now() + CODE_MINUTES * 60_000);
    if (!(await saveCode(core.database.system, email, hashCode(core, email, code), expiresAt))) return;
    await core.mail.send({
        to: email,
        subject: 'Your Care Home sign-in code',
        text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this mail.\n`,
        code,
        expiresAt,
    });
}

/** Returns its refusal instead of throwing it, so that the wrong try is committed. */
async function admit(core: Core, transaction: Queryable, attempt: Verification): Promise<Actor | Refusal> {
    const { email, code, invite_code: inviteCode } = attempt;
    if (!(await codeMatches(transaction, email, hashCode(core, email, code)))) {
        await countWrongTry(transaction, email);
        return new Refusal('code_refused');
    }

    let memberId = await findMemberId(transaction, email);
    if (!memberId && !inviteCode) return new Refusal('invite_required');
    if (!memberId && inviteCode) memberId = await acceptInvite(transaction, email, hashInviteCode(core, inviteCode));
    if (!memberId) {
        await countWrongTry(transaction, email);
        return new Refusal('invite_refused');
    }

    await useUpCode(transaction, email);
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
