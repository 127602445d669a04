import type { NewFacility, Setup, Tokens } from '@carehome/contract/auth';
import type { SentInvite } from '@carehome/contract/invites';
import type { Actor, Queryable } from '../../config/database/Database';
import {
    createFacility,
    listFacilities,
    lockFacilities,
    saveAdminInvite,
    type Facility,
} from '../../repository/system/FacilityRepository';
import { acceptInvite, openSession } from '../../repository/system/SignInRepository';
import { Refusal } from '../../security/Refusal';
import type { Core } from '../Core';
import { hashInviteCode, mailInvite, newInviteCode } from './InviteService';

async function saveInviteFor(
    core: Core,
    system: Queryable,
    facility: Facility,
    email: string,
    name?: string,
): Promise<SentInvite> {
    const { code, hash } = newInviteCode(core);
    return { ...(await saveAdminInvite(system, facility.id, email, hash, name)), code };
}

/** Signs an invitee in without the e-mail code, for callers who know by other means that it is them. */
export async function admitInvitee(
    core: Core,
    system: Queryable,
    invite: SentInvite,
    device?: string | null,
): Promise<Actor> {
    const memberId = await acceptInvite(system, invite.email, hashInviteCode(core, invite.code));
    if (!memberId) throw new Refusal('invite_refused');
    return openSession(system, memberId, device);
}

export async function addFacility(core: Core, facility: NewFacility, adminName?: string): Promise<SentInvite> {
    const invite = await core.database.system.transaction(async (transaction) =>
        saveInviteFor(core, transaction, await createFacility(transaction, facility), facility.admin_email, adminName),
    );
    return { ...invite, mail: await mailInvite(core, facility.name, invite) };
}

export async function inviteAdmin(core: Core, facility: Facility, email: string): Promise<SentInvite> {
    const invite = await saveInviteFor(core, core.database.system, facility, email);
    return { ...invite, mail: await mailInvite(core, facility.name, invite) };
}

export const needsSetup = async (system: Queryable) => (await listFacilities(system)).length === 0;

export async function setUpFirstFacility(core: Core, setup: Setup): Promise<Tokens> {
    if (!core.tokens.isValidSetup(setup.token)) throw new Refusal('setup_refused');
    const admin = await core.database.system.transaction(async (transaction) => {
        await lockFacilities(transaction);
        if (!(await needsSetup(transaction))) throw new Refusal('setup_refused');
        const facility = await createFacility(transaction, setup);
        const invite = await saveInviteFor(core, transaction, facility, setup.admin_email, setup.admin_name);
        return admitInvitee(core, transaction, invite, setup.device_name);
    });
    return core.tokens.issue(admin, 0);
}
