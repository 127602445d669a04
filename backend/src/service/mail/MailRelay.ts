import { isIP } from 'node:net';
import { createTransport } from 'nodemailer';
import { codeOf } from '../../config/DataFolder';
import { hostOf, isLoopback } from '../../config/Hosts';
import type { Settings } from '../../config/Settings';
import { explainTlsFailure, verifiedTls } from '../../config/tls/OutgoingTls';
import { LONGEST_SEND_SECONDS, type MailCarrier, type MailFailure } from './Mail';

export function smtpOptions(smtpUrl: string, caFile: string | undefined) {
    const { protocol, port, username, password } = new URL(smtpUrl);
    const host = hostOf(smtpUrl);
    const secure = protocol === 'smtps:' || port === '465';
    const staysOnThisComputer = isLoopback(host) && !secure && !caFile;
    return {
        // nodemailer would ask the network's name server where "localhost" is.
        host: host === 'localhost' ? '127.0.0.1' : host,
        servername: host === 'localhost' ? host : undefined,
        port: Number(port) || (secure ? 465 : 587),
        secure,
        requireTLS: !staysOnThisComputer,
        ignoreTLS: staysOnThisComputer,
        tls: verifiedTls('SMTP_CA_FILE', caFile),
        auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 30_000,
    };
}

/** An address is written as RFC 5321 wants it. */
export function greetingName(publicUrl: string) {
    const host = hostOf(publicUrl);
    return isIP(host) ? `[${isIP(host) === 6 ? 'IPv6:' : ''}${host}]` : host;
}

const fieldOf = (error: unknown, name: string) => String(Reflect.get(Object(error), name));
const replyCodeOf = (error: unknown) => Number(fieldOf(error, 'responseCode')) || undefined;

/** Servers announce a sending limit with a final code too. */
const SENDING_LIMIT = /\brate\b|limit|quota|too many|throttl|try again/i;

/** A refused password, greeting or sender is a setting to mend, and says nothing about this mail. */
const isFinal = (error: unknown) =>
    (replyCodeOf(error) ?? 0) >= 500 &&
    ['RCPT TO', 'DATA'].includes(fieldOf(error, 'command')) &&
    !SENDING_LIMIT.test(fieldOf(error, 'response').replace(/\S+@\S+/g, ''));

/** Never the mail server's own words, which tend to quote the recipient. */
function explain(error: unknown) {
    const tlsProblem = explainTlsFailure(error, 'SMTP_CA_FILE');
    if (tlsProblem) return tlsProblem;
    if (/^5\d\d[ -]5\.7\.30 /.test(fieldOf(error, 'response')))
        return 'it takes no passwords (see “Microsoft 365” in docs/technical/mail.md)';
    if (codeOf(error) === 'EAUTH') return 'it refused the user name or password in SMTP_URL';
    if (codeOf(error) === 'EENVELOPE') return `it refused the recipient or MAIL_FROM (${replyCodeOf(error)})`;
    return replyCodeOf(error) ? `it answered ${replyCodeOf(error)}` : `it cannot be reached (${codeOf(error)})`;
}

export function createMailRelay(smtpUrl: string, settings: Settings): MailCarrier {
    const name = greetingName(settings.publicUrl);
    const transport = createTransport({ ...smtpOptions(smtpUrl, settings.smtpCaFile), name });
    const outcomeOf = (work: Promise<unknown>): Promise<MailFailure | undefined> =>
        work.then(
            () => undefined,
            (error) => ({
                message: `Mail is not going out through ${hostOf(smtpUrl)}: ${explain(error)}.`,
                isFinal: isFinal(error),
            }),
        );

    return {
        // A fifth of the limit stays free for sign-in codes.
        perMinute: Math.floor(settings.mailPerMinute * 0.8),
        reachesPeople: true,
        check: () => outcomeOf(transport.verify()),
        carry: ({ to, subject, text }, id) =>
            outcomeOf(
                transport.sendMail({
                    from: settings.mailFrom,
                    to: { name: '', address: to },
                    subject,
                    text,
                    // The same on each try, so that a mailbox can tell a second copy.
                    messageId: `<${id}@${name}>`,
                    signal: AbortSignal.timeout(LONGEST_SEND_SECONDS * 1000),
                }),
            ),
    };
}
