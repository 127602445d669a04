import { addMember } from '../support/TestHome';
import { ADMIN, byRole, MEMBERS, onlyInHome } from './callers';

const requestOf = async (member) => ({ id: (await member.must.post('/deletion-requests', {})).id });

export const routes = {
    'POST /deletion-requests': { allowed: MEMBERS, beforeConsent: true, request: () => ({ body: {} }) },
    'GET /me/deletion-requests': { allowed: MEMBERS, beforeConsent: true },
    'GET /deletion-requests': byRole(ADMIN),
    'GET /deletion-requests/:id/preview': { ...onlyInHome(ADMIN), request: ({ relative }) => requestOf(relative) },
    'PATCH /deletion-requests/:id': {
        ...onlyInHome(ADMIN),
        request: async ({ server, admin }) => ({
            ...(await requestOf(await addMember(server, admin, 'relative'))),
            body: { state: 'done' },
        }),
    },
};

export const tables = {
    deletion_requests: {
        readers: [...ADMIN, 'relative'],
        row: ({ relative }) => requestOf(relative),
        changes: {
            [`update deletion_requests set state = 'done'`]: ADMIN,
            [`update deletion_requests set state = 'rejected'`]: [],
            'update deletion_requests set member_id = app.member_id()': [],
            'update deletion_requests set requested_at = now()': [],
            'delete from deletion_requests': [],
        },
        inserts: async ({ server, otherRelative }) => {
            await server.sql('delete from deletion_requests where member_id = $1', [otherRelative.id]);
            return { values: { member_id: otherRelative.id }, by: ['otherRelative'] };
        },
    },
    mail_removals: 'owner only',
};
