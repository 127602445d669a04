import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { loadSettings } from '../../src/config/Settings';
import { smtpOptions } from '../../src/service/mail/MailRelay';
import { createMailService } from '../../src/service/mail/MailService';
import {
    BAD_CERTIFICATES,
    createAuthority,
    inDays,
    recordLog,
    scratchFile,
    scratchFolder,
} from '../support/TestCertificates';

const authority = await createAuthority(['127.0.0.1', 'localhost']);
const LINK = `https://care.test/sign-in#email=ann%40care.test&invite=${'A'.repeat(60)}`;
const MAIL = { to: 'ann@care.test', subject: 'Your code', text: `Grüße\n481516\n${LINK}`, expiresAt: inDays(1) };

function open(env = {}) {
    const { log, logged } = recordLog();
    const settings = loadSettings({ DATA_DIR: scratchFolder(), ...env });
    const mail = createMailService(settings, log);
    onTestFinished(() => mail.close());
    const folder = join(settings.dataDir, 'mail');
    const paths = () => readdirSync(folder).map((name) => join(folder, name));
    return { mail, logged, paths, files: () => paths().map((path) => readFileSync(path, 'utf8')) };
}

async function startSmtp(options) {
    const [received, logins] = [[], []];
    const server = new SMTPServer({
        disableReverseLookup: true,
        allowInsecureAuth: true,
        closeTimeout: 100,
        onAuth: ({ username, password }, _session, done) =>
            done(null, { user: logins.push(`${username} ${password}`) }),
        async onData(stream, { secure, envelope }, done) {
            received.push({ secure, to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
            done();
        },
        ...options,
    });
    // A client that refuses the certificate hangs up mid-handshake.
    server.on('error', () => undefined);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close());
    const SMTP_URL = `${options.secure ? 'smtps' : 'smtp'}://home:p%40ss@127.0.0.1:${server.server.address().port}`;
    return { received, logins, env: { SMTP_URL, SMTP_CA_FILE: scratchFile(authority.ca) } };
}

afterEach(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
});

describe('the mail folder', () => {
    test('holds a private file whose code and link can be copied', async () => {
        const { mail, files, paths } = open();
        await mail.send({ ...MAIL, subject: 'Hello\r\nBcc: eve@care.test' });
        expect(files()[0]).toContain(`\r\n\r\nGrüße\r\n481516\r\n${LINK}\r\n`);
        expect(files()[0]).toMatch(/^To: ann@care.test\r$/m);
        expect(files()[0]).not.toMatch(/^Bcc/m);
        expect(statSync(paths()[0]).mode & 0o777).toBe(0o600);
    });

    test.each([
        ['https://localhost', [['Code for ann@care.test: 481516']], []],
        ['https://care.test', [], ['mail_not_sent']],
    ])('at %s, prints %j and warns %j', async (PUBLIC_URL, printed, warnings) => {
        const terminal = vi.spyOn(console, 'log').mockReturnValue();
        const { mail, logged } = open({ PUBLIC_URL });
        await mail.send({ ...MAIL, code: '481516' });
        expect([terminal.mock.calls, mail.warnings()]).toEqual([printed, warnings]);
        expect(logged().includes('No mail is going out')).toBe(warnings.length > 0);
        expect(logged()).not.toMatch(/ann@|481516/);
    });

    test('drops what has expired, and one address’s mail on request', async () => {
        const { mail, files } = open();
        await mail.purgeExpired();
        await mail.send({ ...MAIL, expiresAt: inDays(-1) });
        await mail.send(MAIL);
        await mail.send({ ...MAIL, to: 'bob@care.test' });
        await mail.purgeExpired();
        expect(files()).toHaveLength(2);
        await mail.forget(' Ann@Care.test');
        expect(files()).toEqual([expect.stringContaining('To: bob@care.test')]);
    });
});

describe('SMTP', () => {
    test.each([false, true])('delivers encrypted, after answering (TLS from the start: %s)', async (secure) => {
        const smtp = await startSmtp({ ...(await authority.issue()), secure });
        const { mail } = open(smtp.env);
        await mail.send(MAIL);
        expect(smtp.received).toEqual([]);
        await mail.close();
        expect(smtp.received).toEqual([{ secure: true, to: [MAIL.to], raw: expect.stringContaining('481516') }]);
        expect([smtp.logins[0], mail.warnings()]).toEqual(['home p@ss', []]);
    });

    test('needs no TLS on this computer, and only there', async () => {
        const smtp = await startSmtp({ disabledCommands: ['STARTTLS'] });
        await open({ SMTP_URL: smtp.env.SMTP_URL.replace('127.0.0.1', 'localhost') }).mail.send(MAIL);
        await expect.poll(() => smtp.received).toHaveLength(1);
        expect(smtpOptions('smtp://localhost.mail.test:25', undefined)).toMatchObject({
            requireTLS: true,
            ignoreTLS: false,
        });
    });

    const noStartTls = {
        fault: 'no STARTTLS',
        reason: /offers no STARTTLS/,
        issue: () => ({ disabledCommands: ['STARTTLS'] }),
    };

    test.each([...BAD_CERTIFICATES, noStartTls])('a server with $fault gets nothing', async ({ issue, reason }) => {
        vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
        const smtp = await startSmtp(await issue(authority, '127.0.0.1'));
        const { mail, logged } = open(smtp.env);
        await mail.send(MAIL);
        await mail.close();
        expect([smtp.logins, smtp.received, mail.warnings()]).toEqual([[], [], ['mail_failing']]);
        expect(logged()).toMatch(reason);
    });

    async function refusingOnce(responseCode) {
        const refusals = [Object.assign(new Error(`No room for ${MAIL.to}`), { responseCode })];
        const onRcptTo = (_address, _session, done) => done(refusals.pop());
        const smtp = await startSmtp({ ...(await authority.issue()), onRcptTo });
        return { ...open(smtp.env), smtp };
    }

    test('tries again after a passing refusal, and then stops warning', async () => {
        const { mail, smtp } = await refusingOnce(451);
        await mail.send(MAIL);
        await expect.poll(() => smtp.received).toHaveLength(1);
        await expect.poll(mail.warnings).toEqual([]);
    });

    test('logs a refused recipient without the address', async () => {
        const { mail, logged } = await refusingOnce(550);
        await mail.send(MAIL);
        await expect.poll(logged).toContain('refused the recipient');
        expect(logged()).not.toContain('ann');
    });
});
