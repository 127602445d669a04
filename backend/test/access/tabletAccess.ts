import { ADMIN, byRole, STAFF } from './callers';

export const routes = {
    'POST /residents/:id/tablet-code': {
        allowed: STAFF,
        forbidden: ['otherRelative'],
        request: ({ otherResident }) => ({ id: otherResident.id }),
    },
    'POST /auth/tablet': 'public',
    'GET /tablets': byRole(ADMIN),
};

export const tables = { tablet_codes: 'owner only' };

export const functions = { create_tablet_code: { by: STAFF, args: ({ otherResident }) => [otherResident.id, 'hash'] } };
