import { addMember, newAddress, signIn } from '../support/TestHome';
import { ADMIN, byRole, HOME, MEMBERS, onlyInHome, READERS, STAFF } from './callers';

const newInvite = () => ({ email: newAddress(), role: 'employee' });
const anInvite = async ({ admin }) => ({ id: (await admin.must.post('/invites', newInvite())).id });
const aMember = async ({ server, admin }) => ({ id: (await addMember(server, admin, 'employee')).id });
const aSession = async ({ server, admin }) => {
    const owner = await addMember(server, admin, 'relative');
    return { id: (await owner.must.get('/me/sessions')).items[0].id };
};

export const routes = {
    'GET /health': 'public',
    'GET /openapi.json': 'public',
    'POST /setup': 'public',
    'POST /auth/request-code': 'public',
    'POST /auth/verify': 'public',
    'POST /auth/refresh': 'public',
    'POST /auth/sign-out': {
        allowed: MEMBERS,
        beforeConsent: true,
        request: async ({ server }, caller) => ({ client: caller.email && (await signIn(server, caller.email)) }),
    },
    'GET /me': { allowed: MEMBERS, beforeConsent: true },
    'POST /me/consent': { allowed: MEMBERS, beforeConsent: 'not tried, since it would end that state' },
    'GET /me/sessions': { allowed: MEMBERS },
    'DELETE /sessions/:id': { allowed: ADMIN, request: aSession },
    'GET /status': byRole(ADMIN),
    'GET /audit-log': byRole(ADMIN),
    'GET /closed': 'public',
    'GET /restore': byRole(ADMIN),
    'POST /reopen': byRole(ADMIN),

    'GET /members': byRole(ADMIN),
    'GET /members/:id': { ...onlyInHome(ADMIN), request: ({ relative }) => ({ id: relative.id }) },
    'PATCH /members/:id': {
        ...onlyInHome(ADMIN),
        request: ({ relative }) => ({ id: relative.id, body: { role: 'relative' } }),
    },
    'PUT /members/:id/email': {
        ...onlyInHome(ADMIN),
        request: async (home) => ({ ...(await aMember(home)), body: { email: newAddress() } }),
    },
    'GET /members/:id/sessions': { ...onlyInHome(ADMIN), request: ({ relative }) => ({ id: relative.id }) },
    'DELETE /members/:id': { ...onlyInHome(ADMIN), request: aMember },
    'POST /members/:id/restore': { ...onlyInHome(ADMIN), request: ({ relative }) => ({ id: relative.id }) },

    'POST /invites': { ...byRole(ADMIN), request: () => ({ body: newInvite() }) },
    'GET /invites': byRole(ADMIN),
    'POST /invites/:id/resend': { ...onlyInHome(ADMIN), request: anInvite },
    'DELETE /invites/:id': { ...onlyInHome(ADMIN), request: anInvite },

    'GET /residents': { allowed: MEMBERS },
    'POST /residents': { ...byRole(ADMIN), request: () => ({ body: { name: 'New Resident' } }) },
    'PATCH /residents/:id': {
        allowed: ADMIN,
        forbidden: READERS,
        request: ({ resident }) => ({ id: resident.id, body: { room: '5' } }),
    },
};

export const tables = {
    migrations: 'owner only',
    sign_in_codes: 'owner only',
    throttles: 'owner only',
    job_runs: 'owner only',
    pending_events: 'owner only',
    row_counts: 'owner only',
    mailed_warnings: 'owner only',
    facilities: {
        readers: [...HOME, 'unconsented'],
        row: ({ id }) => ({ id }),
        changes: { 'update facilities set closed_at = null': [] },
    },
    members: {
        readers: READERS,
        row: ({ relative }) => ({ id: relative.id }),
        changes: {
            [`update members set role = 'admin'`]: ADMIN,
            [`update members set display_name = 'Robin'`]: ['relative'],
            'update members set consent_at = null': [],
            [`update members set access_ends_at = '2100-01-01'`]: ADMIN,
            [`update members set former_names = '{Forged}'`]: [],
        },
    },
    member_addresses: {
        readers: [...ADMIN, 'relative'],
        row: ({ relative }) => ({ member_id: relative.id }),
        changes: { [`update member_addresses set email = 'x@example.org'`]: ADMIN },
    },
    residents: {
        readers: READERS,
        row: ({ resident }) => ({ id: resident.id }),
        changes: { 'update residents set archived_at = now()': ADMIN, 'delete from residents': [] },
    },
    resident_links: {
        readers: READERS,
        row: ({ relative }) => ({ member_id: relative.id }),
        changes: { [`update resident_links set relation = 'Son'`]: ADMIN, 'delete from resident_links': ADMIN },
        inserts: ({ otherRelative, resident }) => ({
            values: { member_id: otherRelative.id, resident_id: resident.id },
            by: ADMIN,
        }),
    },
    withheld_health_notes: {
        readers: STAFF,
        async row({ server, admin, resident }) {
            const { id } = await addMember(server, admin, 'relative');
            await admin.must.patch(`/members/${id}`, { links: [{ resident_id: resident.id, health_notes: false }] });
            return { member_id: id };
        },
        changes: { 'delete from withheld_health_notes': ADMIN },
        inserts: ({ relative, resident }) => ({
            values: { member_id: relative.id, resident_id: resident.id },
            by: ADMIN,
        }),
    },
    invites: { readers: ADMIN, row: anInvite, changes: { 'delete from invites': ADMIN } },
    sessions: {
        readers: [...ADMIN, 'employee'],
        row: ({ employee }) => ({ member_id: employee.id }),
        changes: { 'update sessions set generation = 0': [] },
    },
    audit_log: {
        readers: ADMIN,
        row: ({ id }) => ({ facility_id: id }),
        changes: { 'delete from audit_log': [], [`update audit_log set action = 'x'`]: [] },
    },
};

export const functions = {
    consent: 'names no row, and changes only the caller’s',
    reopen: { by: [...ADMIN, 'foreignAdmin'], args: () => [] },
};
