import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { freePort } from './waiting';

export const reply = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/**
 * A mail server on loopback, for one test. Without a certificate in `options` it offers no TLS.
 * `smtp.answer(address)` may answer with a `reply` to refuse a recipient, or with a promise to keep the sender waiting.
 */
export async function createSmtp(options = {}) {
    const port = await freePort();
    const smtp = {
        url: `${options.secure ? 'smtps' : 'smtp'}://home:p%40ss@127.0.0.1:${port}`,
        received: [],
        logins: [],
        answer: () => undefined,
        to: (address) => smtp.received.filter(({ to }) => to === address),
        async listen() {
            const server = new SMTPServer({
                disableReverseLookup: true,
                allowInsecureAuth: true,
                closeTimeout: 100,
                disabledCommands: options.cert ? [] : ['STARTTLS'],
                onAuth: ({ username, password }, _session, done) =>
                    done(null, { user: smtp.logins.push(`${username} ${password}`) }),
                onRcptTo: async ({ address }, _session, done) => done(await smtp.answer(address)),
                async onData(stream, { secure, envelope, hostNameAppearsAs: greeting }, done) {
                    // Undoes the line breaks of quoted-printable.
                    const raw = (await text(stream)).replaceAll('=\r\n', '');
                    smtp.received.push({
                        secure,
                        greeting,
                        to: envelope.rcptTo.map(({ address }) => address).join(),
                        raw,
                    });
                    done();
                },
                ...options,
            });
            // A client that refuses the certificate hangs up mid-handshake.
            server.on('error', () => undefined);
            await once(server.listen(port, '127.0.0.1'), 'listening');
            onTestFinished(() => server.close());
            return smtp;
        },
    };
    return smtp;
}

export const startSmtp = async (options?) => (await createSmtp(options)).listen();

/** As far as the pace and the waits between tries go, a minute passes. */
export const nextMinute = (server) =>
    server.sql(`
        with due as (update waiting_mails set due_at = due_at - interval '63 seconds')
        update mail_flow set tried_at = array(select moment - interval '63 seconds' from unnest(tried_at) moment)`);

export const waitingMail = async (server) =>
    (await server.sql('select recipient from waiting_mails')).map((row) => row.recipient).sort();
