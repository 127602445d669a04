import pg from 'pg';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { recordLog } from '../support/TestCertificates';

const thrownBy = (work) => {
    try {
        return work();
    } catch (error) {
        return error;
    }
};
const databaseError = (message, fields) =>
    Object.assign(new pg.DatabaseError(message, 0, 'error'), { severity: 'ERROR', ...fields });

const TOKEN = 'PlantedAbCdEfGhIjKlMnOpQrStUvWxYz0123456789_-';

test.each([
    ['a refused row', databaseError('violates check', { code: '23514', detail: 'Failing row contains (planted)' })],
    ['a quoted value', databaseError('invalid input syntax: "x\n    at planted"', { code: '22P02' })],
    ['an embedded query', databaseError('failed', { code: '42501', query: 'planted', params: ['planted'] })],
    ['a mail server’s reply', Object.assign(new Error('550 planted unknown'), { response: '550 planted unknown' })],
    ['broken JSON', thrownBy(() => JSON.parse('{"text": planted}'))],
    ['a failed schema', thrownBy(() => z.strictObject({}).parse({ planted: 1 }))],
    ['an address', new Error('No member for <planted@care.test>')],
    ['a signed link', new Error('Cannot serve /api/media/1?signature=planted')],
    ['a token', new Error(`Bad token ${TOKEN}`)],
    ['a cause', new Error('Saving failed', { cause: databaseError('planted', { code: 'P0001' }) })],
])('%s stays out of the log, however the error is logged', (_name, error) => {
    const { log, lines, logged } = recordLog();
    log.error(error);
    log.error({ err: error });
    log.error({ err: error }, error.message);
    log.child({}).error({ error }, 'Saving failed');
    expect(lines).toHaveLength(4);
    expect(logged()).not.toMatch(/planted/i);
});

test('what finds a fault stays in the log', () => {
    const { log, lines } = recordLog();
    log.error({ err: databaseError('permission denied for table members', { code: '42501' }) }, 'Saving failed');
    expect(JSON.parse(lines[0])).toMatchObject({
        level: 'error',
        msg: 'Saving failed',
        err: {
            code: '42501',
            message: 'permission denied for table members',
            stack: expect.arrayContaining([expect.stringContaining('Logger.test.ts')]),
        },
    });
});
