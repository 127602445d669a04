import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { loadSettings } from '../../src/config/Settings';
import { createMailFolder } from '../../src/service/mail/MailFolder';
import { createMailRelay, smtpOptions } from '../../src/service/mail/MailRelay';
import { BAD_CERTIFICATES, createAuthority, inDays, scratchFile, scratchFolder } from '../support/TestCertificates';
import { reply, startSmtp } from '../support/TestSmtp';

const authority = await createAuthority(['127.0.0.1', 'localhost']);
const LINK = `https://care.test/sign-in#email=ann%40care.test&invite=${'A'.repeat(60)}`;
const MAIL = { to: 'ann@care.test', subject: 'Your code', text: `Grüße\n481516\n${LINK}`, expiresAt: inDays(1) };

afterEach(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
});

describe('the mail folder', () => {
    function open(env = {}) {
        const folder = createMailFolder(loadSettings({ DATA_DIR: scratchFolder(), ...env }));
        const paths = () => readdirSync(folder.path).map((name) => join(folder.path, name));
        return {
            folder,
            write: folder.carrier.carry,
            paths,
            files: () => paths().map((path) => readFileSync(path, 'utf8')),
        };
    }

    test('holds a private file whose code and link can be copied', async () => {
        const { write, files, paths } = open();
        await write({ ...MAIL, subject: 'Hello\r\nBcc: eve@care.test' });
        expect(files()[0]).toContain(`\r\n\r\nGrüße\r\n481516\r\n${LINK}\r\n`);
        expect(files()[0]).toMatch(/^To: ann@care.test\r$/m);
        expect(files()[0]).not.toMatch(/^Bcc/m);
        expect(statSync(paths()[0]).mode & 0o777).toBe(0o600);
    });

    test.each([
        ['https://localhost', [['Code for ann@care.test: 481516']]],
        ['https://care.test', []],
    ])('at %s, prints %j', async (PUBLIC_URL, printed) => {
        const terminal = vi.spyOn(console, 'log').mockReturnValue();
        await open({ PUBLIC_URL }).write({ ...MAIL, code: '481516' });
        expect(terminal.mock.calls).toEqual(printed);
    });

    test('drops what has expired, and one address’s mail on request', async () => {
        const { folder, write, files } = open();
        await folder.purgeExpired();
        await write({ ...MAIL, expiresAt: inDays(-1) });
        await write(MAIL);
        await write({ ...MAIL, to: 'bob@care.test' });
        await folder.purgeExpired();
        expect(files()).toHaveLength(2);
        await folder.forget(' Ann@Care.test');
        expect(files()).toEqual([expect.stringContaining('To: bob@care.test')]);
    });
});

describe('SMTP', () => {
    const send = (url, env = {}) => createMailRelay(url, loadSettings(env)).carry(MAIL, 'mail-1');
    const sendOverTls = (smtp) => send(smtp.url, { SMTP_CA_FILE: scratchFile(authority.ca) });

    test.each([false, true])('delivers encrypted (TLS from the start: %s)', async (secure) => {
        const smtp = await startSmtp({ ...(await authority.issue()), secure });
        expect(await sendOverTls(smtp)).toBeUndefined();
        expect(smtp.received).toMatchObject([{ secure: true, to: MAIL.to, raw: expect.stringContaining('481516') }]);
        expect(smtp.logins).toEqual(['home p@ss']);
    });

    test('needs no TLS on this computer, and only there', async () => {
        const smtp = await startSmtp({ disabledCommands: ['STARTTLS'] });
        await send(smtp.url.replace('127.0.0.1', 'localhost'));
        expect(smtp.received).toHaveLength(1);
        expect(smtpOptions('smtp://localhost.mail.test:25', undefined)).toMatchObject({
            requireTLS: true,
            ignoreTLS: false,
        });
    });

    test.each([
        ['https://Care.Example.org:8443', 'care.example.org'],
        ['https://192.0.2.7', '[192.0.2.7]'],
        ['https://[2001:db8::7]', '[ipv6:2001:db8::7]'],
    ])('for %s, greets as %s', async (PUBLIC_URL, greeting) => {
        const smtp = await startSmtp();
        await send(smtp.url, { PUBLIC_URL });
        expect(smtp.received).toMatchObject([{ greeting }]);
        expect(smtp.received[0].raw.toLowerCase()).toContain(`message-id: <mail-1@${greeting}>`);
    });

    const noStartTls = {
        fault: 'no STARTTLS',
        reason: /offers no STARTTLS/,
        issue: () => ({ disabledCommands: ['STARTTLS'] }),
    };

    test.each([...BAD_CERTIFICATES, noStartTls])('a server with $fault gets nothing', async ({ issue, reason }) => {
        vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
        const smtp = await startSmtp(await issue(authority, '127.0.0.1'));
        expect(await sendOverTls(smtp)).toEqual({ message: expect.stringMatching(reason), isFinal: false });
        expect([smtp.logins, smtp.received]).toEqual([[], []]);
    });

    test.each([
        ['onRcptTo', 550, `5.1.1 No such user as ${MAIL.to} or limit@care.test`, true, /refused the recipient/],
        ['onRcptTo', 451, `4.3.0 No room for ${MAIL.to}`, false, /refused the recipient/],
        ['onRcptTo', 550, '5.4.5 Daily sending quota exceeded', false, /550/],
        ['onMailFrom', 553, '5.7.1 Sender not owned by user', false, /MAIL_FROM/],
        ['onAuth', 535, '5.7.8 Wrong password', false, /refused the user name or password/],
        ['onAuth', 550, '5.7.30 Basic authentication is not supported for Client Submission.', false, /Microsoft 365/],
    ])('%s answering %i %s is final: %s', async (step, code, words, isFinal, reason) => {
        const smtp = await startSmtp({ [step]: (_what, _session, done) => done(reply(code, words)) });
        const failure = await send(smtp.url);
        expect(failure).toEqual({ message: expect.stringMatching(reason), isFinal });
        expect(failure.message).not.toContain('ann');
    });
});
