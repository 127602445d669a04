import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { DatabaseDisk } from '../../src/config/DiskRoom';
import { answerError } from '../../src/controller/ErrorHandler';
import { createRoute } from '../../src/controller/Route';
import { Refusal } from '../../src/security/Refusal';

/** Calls an endpoint for admins, as someone whom the database lets in or refuses at every statement. */
async function call(method, handler, { admin = false } = {}) {
    const query = vi.fn(async () => (admin ? [{ item: {} }] : Promise.reject(new Refusal('not_allowed'))));
    const app = Fastify().setErrorHandler(answerError);
    const route = createRoute(app, {
        disk: new DatabaseDisk({}),
        tokens: { readAccess: async () => ({}) },
        database: { as: () => ({ query }) },
    });
    route({ method, path: '/secret', summary: '', access: 'admin' }, handler);
    const { statusCode } = await app.inject({ method, url: '/api/secret' });
    return { status: statusCode, statements: query.mock.calls.length };
}

test.each([
    ['runs no statement', async () => ({ secret: true })],
    ['swallows its statement’s refusal', ({ db }) => db.query().catch(() => ({ secret: true }))],
    ['refuses before any statement', () => Promise.reject(new Refusal('not_found'))],
])('a read that %s is still refused to a lesser role', async (_, handler) => {
    expect(await call('GET', handler)).toMatchObject({ status: 403 });
});

test('a write does not start for a lesser role', async () => {
    const handler = vi.fn(async () => ({}));
    expect(await call('POST', handler)).toMatchObject({ status: 403 });
    expect(handler).not.toHaveBeenCalled();
});

test('a read that runs a statement needs no second one', async () => {
    expect(await call('GET', ({ db }) => db.query(), { admin: true })).toEqual({ status: 200, statements: 1 });
});
