import { auditEndpoints } from '@carehome/contract/audit';
import { memberEndpoints } from '@carehome/contract/members';
import { listAuditLog } from '../repository/AuditRepository';
import { changeMember, listMembers, readMember, removeMember, restoreMember } from '../repository/MemberRepository';
import { listSessions } from '../repository/SessionRepository';
import { removeMembersWhoseAccessEnded } from '../repository/system/AccessEndRepository';
import { changeAddress } from '../service/accounts/AddressService';
import type { Wiring } from './Route';

export function wireMembers({ route, core, jobs }: Wiring): void {
    route(memberEndpoints.list, ({ db, query }) => listMembers(db, query));
    route(memberEndpoints.read, ({ db, params }) => readMember(db, params.id));
    route(memberEndpoints.change, ({ db, params, body }) => changeMember(db, params.id, body));
    route(memberEndpoints.changeAddress, ({ db, params, body }) => changeAddress(core, db, params.id, body.email));
    route(memberEndpoints.listSessions, ({ db, params, query }) => listSessions(db, query, params.id));
    route(memberEndpoints.remove, ({ db, params }) => removeMember(db, params.id));
    route(memberEndpoints.restore, ({ db, params }) => restoreMember(db, params.id));

    route(auditEndpoints.list, ({ db, query }) => listAuditLog(db, query));

    jobs.add({ name: 'end-access', everySeconds: 5, run: () => removeMembersWhoseAccessEnded(core.database.system) });
}
