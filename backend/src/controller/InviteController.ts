import { inviteEndpoints } from '@carehome/contract/invites';
import { listInvites, revokeInvite } from '../repository/InviteRepository';
import { inviteMember, resendInvite } from '../service/accounts/InviteService';
import { done, type Wiring } from './Route';

export function wireInvites({ route, core }: Wiring): void {
    route(inviteEndpoints.create, ({ db, actor, body }) => inviteMember(core, db, actor, body));
    route(inviteEndpoints.list, ({ db, query }) => listInvites(db, query));
    route(inviteEndpoints.resend, ({ db, params }) => resendInvite(core, db, params.id));
    route(inviteEndpoints.revoke, ({ db, params }) => revokeInvite(db, params.id).then(done));
}
