import type { ServerWarning } from '@carehome/contract/status';
import { once } from 'node:events';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { codeOf } from '../../config/DataFolder';
import { hostOf, isLoopback } from '../../config/Hosts';
import type { Logger } from '../../config/Logger';
import type { Settings } from '../../config/Settings';
import { explainTlsFailure, verifiedTls } from '../../config/tls/OutgoingTls';
import type { Mail } from './Mail';

const RETRY_AFTER_MS = [2_000, 15_000, 60_000, 300_000];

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

const replyCodeOf = (error: unknown) => Number(Reflect.get(Object(error), 'responseCode')) || undefined;

/** Never the mail server's own words, which tend to quote the recipient. */
function explain(error: unknown) {
    const tlsProblem = explainTlsFailure(error, 'SMTP_CA_FILE');
    if (tlsProblem) return tlsProblem;
    if (codeOf(error) === 'EAUTH') return 'it refused the user name or password in SMTP_URL';
    if (codeOf(error) === 'EENVELOPE') return `it refused the recipient or MAIL_FROM (${replyCodeOf(error)})`;
    return replyCodeOf(error) ? `it answered ${replyCodeOf(error)}` : `it cannot be reached (${codeOf(error)})`;
}

export function createMailRelay(smtpUrl: string, settings: Settings, log: Logger) {
    const transport = createTransport(smtpOptions(smtpUrl, settings.smtpCaFile));
    const underWay = new Set<Promise<void>>();
    const closing = new AbortController();
    const closed = once(closing.signal, 'abort');
    let isFailing = false;

    function report(error: unknown) {
        isFailing = true;
        log.error(`Mail is not going out through ${hostOf(smtpUrl)}: ${explain(error)}.`);
    }

    async function deliver({ to, subject, text, expiresAt }: Mail) {
        // Lets the answer to the request leave first, so that its timing does not show that the address is known.
        await setImmediate();
        for (const wait of [...RETRY_AFTER_MS, Infinity]) {
            try {
                await transport.sendMail({ from: settings.mailFrom, to: { name: '', address: to }, subject, text });
                isFailing = false;
                return;
            } catch (error) {
                report(error);
                const isFinal = (replyCodeOf(error) ?? 0) >= 500;
                if (isFinal || Date.now() + wait >= expiresAt.getTime()) return;
            }
            await Promise.race([setTimeout(wait, undefined, { ref: false }), closed]);
            if (closing.signal.aborted) return;
        }
    }

    function inBackground(work: Promise<void>) {
        underWay.add(work);
        void work.then(() => underWay.delete(work));
    }

    // The operator hears of a wrong setting at the start, not when a relative first fails to sign in.
    inBackground(transport.verify().then(() => undefined, report));

    return {
        send: async (mail: Mail) => inBackground(deliver(mail)),
        warnings: (): ServerWarning[] => (isFailing ? ['mail_failing'] : []),
        async close() {
            closing.abort();
            await Promise.all(underWay);
        },
    };
}
