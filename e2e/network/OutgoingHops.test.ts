import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { BAD_CERTIFICATES, createAuthority } from '../../backend/test/support/TestCertificates';
import { careServerOn } from './support/CareServer';
import { Network } from './support/Namespaces';
import { createDatabase, startMailServer } from './support/Services';

const network = new Network();
const [careHost, databaseHost, mailHost] = ['care', 'database', 'mail'].map((name) => network.addHost(name));
const caFile = join(network.folder, 'private-ca.pem');
let authority, database;

beforeAll(async () => {
    authority = await createAuthority([databaseHost.name, mailHost.address]);
    writeFileSync(caFile, authority.ca);
    database = await createDatabase(databaseHost, join(network.folder, 'postgres'));
});
afterAll(() => network.close());

const careWith = (env) =>
    careServerOn(careHost, join(network.folder, 'data'), {
        DATABASE_URL: `${database.url}?sslmode=prefer`,
        DATABASE_CA_FILE: caFile,
        SMTP_CA_FILE: caFile,
        // Neither of these may weaken anything.
        PGSSLMODE: 'no-verify',
        NODE_TLS_REJECT_UNAUTHORIZED: '0',
        NODE_NO_WARNINGS: '1',
        ...env,
    });

describe('PostgreSQL', () => {
    const noTls = { fault: 'no TLS', reason: /offers no TLS/, issue: () => undefined };

    test.each([...BAD_CERTIFICATES, noTls])('with $fault stops the start and says why', async ({ issue, reason }) => {
        const postgres = await database.start(await issue(authority, databaseHost.name));
        onTestFinished(() => postgres.stop());
        const server = careWith({}).start('serve');
        onTestFinished(() => server.stop());

        await expect.poll(() => server.child.exitCode, { timeout: 60_000 }).toBe(1);
        await server.exited;
        expect(server.output.trim().split('\n').at(-1)).toMatch(reason);
    });
});

describe('a mail server', () => {
    beforeAll(async () => {
        const postgres = await database.start(await authority.issue());
        return () => postgres.stop();
    });

    const noStartTls = {
        fault: 'no STARTTLS',
        reason: /offers no STARTTLS/,
        issue: () => ({ disabledCommands: ['STARTTLS'] }),
    };

    async function inviteThrough(options) {
        const mail = await startMailServer(mailHost, options);
        onTestFinished(() => mail.program.stop());
        const care = careWith({ SMTP_URL: mail.url });
        const email = `${crypto.randomUUID()}@care.test`;
        const command = care.start(
            'add-facility',
            '--name',
            'Rose House',
            '--time-zone',
            'UTC',
            '--admin-email',
            email,
        );
        await command.exited;
        return { mail, email, output: command.output };
    }

    test('with a sound certificate gets the invite', async () => {
        const { mail, email } = await inviteThrough(await authority.issue());
        await expect.poll(mail.mails).toMatchObject([{ to: email }]);
    });

    test.each([...BAD_CERTIFICATES, noStartTls])(
        'with $fault gets nothing, and the operator is told',
        async ({ issue, reason }) => {
            const { mail, output } = await inviteThrough(await issue(authority, mailHost.address));
            expect(output).toMatch(reason);
            expect(mail.mails()).toEqual([]);
        },
    );
});
