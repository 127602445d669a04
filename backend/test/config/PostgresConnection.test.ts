import pg from 'pg';
import { afterEach, expect, test, vi } from 'vitest';
import { postgresOptions } from '../../src/config/database/PostgresConnection';
import { loadSettings } from '../../src/config/Settings';
import { createAuthority, scratchFile } from '../support/TestCertificates';

const VERIFIED = { rejectUnauthorized: true, minVersion: 'TLSv1.2' };

/** What the driver makes of the options and of its own variables. Nothing connects. */
const clientFor = (DATABASE_URL, env = {}) => new pg.Client(postgresOptions(loadSettings({ DATABASE_URL, ...env })));

afterEach(() => void vi.unstubAllEnvs());

test.each([
    'postgres://db.test/care',
    'postgres://127.0.0.1.db.test/care',
    'postgres://localhost/care?host=db.test',
    'postgres://localhost/care?sslmode=require',
    'postgres://db.test/care?sslmode=prefer',
    'postgres://db.test/care?sslmode=require&uselibpqcompat=true',
    'postgres://db.test/care?sslmode=verify-ca&uselibpqcompat=true',
    'postgres://db.test/care?sslmode=require&sslmode=no-verify&ssl=0',
    'postgres://db.test/care?connectionString=postgres://db.test/care%3Fsslmode=disable',
])('%s is verified, whatever PGSSLMODE says', (url) => {
    vi.stubEnv('PGSSLMODE', 'no-verify');
    expect(clientFor(url).ssl).toEqual(VERIFIED);
});

test('a host from PGHOST follows the same rule', () => {
    vi.stubEnv('PGHOST', 'db.test');
    expect(clientFor('postgres:///care')).toMatchObject({ host: 'db.test', ssl: VERIFIED });
});

test.each(['sslmode=disable', 'sslmode=no-verify', 'ssl=false', 'ssl=0', 'ssl=no-verify'])('%s is refused', (query) => {
    expect(() => clientFor(`postgres://db.test/care?${query}`)).toThrow(/may not turn off TLS/);
});

test.each([
    'postgres://localhost/care',
    'postgres://127.0.0.1:5433/care?sslmode=disable',
    'postgres://[::1]/care',
    'postgres://me@/care?host=/run/postgresql',
    'postgres://%2Frun%2Fpostgresql/care',
])('%s stays on this computer and needs no TLS', (url) => {
    expect(clientFor(url).ssl).toBe(false);
});

test('the address’s other parts arrive', () => {
    const client = clientFor('postgresql://me:p%40ss%3F@db.test:6432/care?application_name=care%20home');
    expect([client.user, client.password, client.port, client.database]).toEqual(['me', 'p@ss?', 6432, 'care']);
    expect(client.connectionParameters.application_name).toBe('care home');
});

test('a private CA comes from its setting or from the address', async () => {
    const { ca } = await createAuthority(['db.test']);
    const file = scratchFile(ca);
    expect(clientFor('postgres://db.test/care', { DATABASE_CA_FILE: file }).ssl).toEqual({ ...VERIFIED, ca });
    expect(clientFor(`postgres://db.test/care?sslrootcert=${file}`).ssl).toEqual({ ...VERIFIED, ca });
    expect(() => clientFor('postgres://db.test/care', { DATABASE_CA_FILE: scratchFile('junk') })).toThrow(/no PEM/);
});
