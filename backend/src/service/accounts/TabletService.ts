import type { Tokens } from '@carehome/contract/auth';
import { typedCode } from '@carehome/contract/fields';
import { TABLET_CODE_LENGTH, type TabletCode, type TabletSignIn } from '@carehome/contract/tablets';
import { randomBytes } from 'node:crypto';
import type { Queryable } from '../../config/database/Database';
import { openSession } from '../../repository/system/SignInRepository';
import { redeemTabletCode } from '../../repository/system/TabletSignInRepository';
import { saveTabletCode } from '../../repository/TabletRepository';
import { spellCode } from '../../security/Codes';
import { Refusal } from '../../security/Refusal';
import type { Core } from '../Core';

const hashTabletCode = ({ signer }: Core, code: string) => signer.sign('tablet code', typedCode.parse(code));

export async function createTabletCode(core: Core, db: Queryable, residentId: string): Promise<TabletCode> {
    const code = spellCode(randomBytes(TABLET_CODE_LENGTH));
    return { code, ...(await saveTabletCode(db, residentId, hashTabletCode(core, code))) };
}

export async function signTabletIn(core: Core, { code, device_name: deviceName }: TabletSignIn): Promise<Tokens> {
    const actor = await core.database.system.transaction(async (transaction) => {
        const redeemed = await redeemTabletCode(transaction, hashTabletCode(core, code));
        return redeemed && openSession(transaction, redeemed.memberId, deviceName, redeemed.carerId);
    });
    if (!actor) throw new Refusal('tablet_code_refused');
    return core.tokens.issue(actor, 0);
}
