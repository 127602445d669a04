import { typedCode } from '@carehome/contract/fields';
import type { Invite, NewInvite, SentInvite } from '@carehome/contract/invites';
import { randomUUID } from 'node:crypto';
import type { Actor, Queryable } from '../../config/database/Database';
import { renewInvite, saveInvite } from '../../repository/InviteRepository';
import { readMe } from '../../repository/ProfileRepository';
import { spellCode } from '../../security/Codes';
import type { Core } from '../Core';

const CODE_LENGTH = 12;

export const hashInviteCode = ({ signer }: Core, code: string) => signer.sign('invite hash', typedCode.parse(code));

/** The same seed gives the same code. */
export function newInviteCode(core: Core, seed: string = randomUUID()) {
    const code = spellCode(core.signer.bytes('invite code', seed).subarray(0, CODE_LENGTH));
    return { code, hash: hashInviteCode(core, code) };
}

/** Answers with how the mail stands. A code that is sent or waiting already is not mailed again. */
export function mailInvite(core: Core, facilityName: string, invite: SentInvite): Promise<Invite['mail']> {
    const { mail, settings } = core;
    // Browsers send nothing after the # to a server, so the code stays out of requests.
    const link = `${settings.publicUrl}/sign-in#${new URLSearchParams({ email: invite.email, invite: invite.code })}`;
    const lasting = invite.expires_at === invite.access_ends_at ? 'until your access ends' : 'for 14 days';
    return mail.sendInvite(
        { id: invite.id, codeHash: hashInviteCode(core, invite.code) },
        {
            to: invite.email,
            subject: `${facilityName} invites you to Care Home`,
            text:
                `${facilityName} invites you to its Care Home app.\n\n` +
                `Open this link and sign in with this e-mail address:\n${link}\n\n` +
                `Your invite code is ${invite.code}\nIt works once, ${lasting}.\n`,
            expiresAt: new Date(invite.expires_at),
        },
    );
}

async function deliver(core: Core, db: Queryable, invite: Invite, code: string): Promise<SentInvite> {
    const sent = { ...invite, code };
    return { ...sent, mail: await mailInvite(core, (await readMe(db)).facility.name, sent) };
}

export async function inviteMember(core: Core, db: Queryable, actor: Actor, invite: NewInvite): Promise<SentInvite> {
    // A retry must not cancel the code that the first try mailed.
    const { code, hash } = newInviteCode(
        core,
        invite.client_id ? `${actor.subject} ${invite.email} ${invite.client_id}` : undefined,
    );
    return deliver(core, db, await saveInvite(db, invite, hash), code);
}

export async function resendInvite(core: Core, db: Queryable, id: string): Promise<SentInvite> {
    const { code, hash } = newInviteCode(core);
    return deliver(core, db, await renewInvite(db, id, hash), code);
}
