import { limits } from '@carehome/contract/limits';
import Fastify, {
    LogController,
    type FastifyBaseLogger,
    type FastifyInstance,
    type FastifyReply,
    type FastifyRequest,
} from 'fastify';
import { constants, randomBytes } from 'node:crypto';
import type { SecureContextOptions } from 'node:tls';
import type { Logger } from '../Logger';
import type { Settings } from '../Settings';
import { finishRequestsOnClose } from '../Shutdown';
import type { Certificates } from '../tls/Certificates';
import { limitBodyTime, limitJsonBodies, SLOW_CLIENT_MS } from './RequestLimits';
import { securityHeadersFor } from './SecurityHeaders';

const HOUR = 60 * 60 * 1000;

/** TLS 1.3, and for older Android 1.2 with forward secrecy and authenticated encryption only. */
export const TLS_RULES = {
    minVersion: 'TLSv1.2',
    ciphers: [
        'TLS_AES_128_GCM_SHA256',
        'TLS_AES_256_GCM_SHA384',
        'TLS_CHACHA20_POLY1305_SHA256',
        'ECDHE-ECDSA-AES128-GCM-SHA256',
        'ECDHE-RSA-AES128-GCM-SHA256',
        'ECDHE-ECDSA-AES256-GCM-SHA384',
        'ECDHE-RSA-AES256-GCM-SHA384',
        'ECDHE-ECDSA-CHACHA20-POLY1305',
        'ECDHE-RSA-CHACHA20-POLY1305',
    ].join(':'),
    honorCipherOrder: true,
    secureOptions: constants.SSL_OP_NO_RENEGOTIATION,
} satisfies SecureContextOptions;

/** The router refuses these before any hook runs, and Fastify's own answer would repeat the address. */
function refuseBadAddress(_error: Error, request: FastifyRequest, reply: FastifyReply) {
    reply
        .code(400)
        .headers(securityHeadersFor(request))
        .send({ code: 'bad_input', message: 'This address is not valid.' });
}

export async function createHttpsApp(
    settings: Settings,
    certificates: Certificates,
    log: Logger,
    slowClientMs = SLOW_CLIENT_MS,
): Promise<FastifyInstance> {
    const app = Fastify({
        https: {
            ...TLS_RULES,
            ...certificates.pair(),
            handshakeTimeout: slowClientMs.handshake,
            headersTimeout: slowClientMs.headers,
            connectionsCheckingInterval: slowClientMs.headers / 10,
        },
        connectionTimeout: slowClientMs.silence,
        bodyLimit: limits.bodyBytes,
        trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
        loggerInstance: log as FastifyBaseLogger,
        logController: new LogController({ disableRequestLogging: true }),
        childLoggerFactory: (logger) => logger,
        frameworkErrors: refuseBadAddress,
    });

    // A new context starts from Node's defaults, so the rules go in again. Open connections keep the old one.
    certificates.onRenewal((pair) => app.server.setSecureContext({ ...TLS_RULES, ...pair }));
    // A ticket key that lived as long as the process would undo forward secrecy for resumed sessions.
    const ticketRotation = setInterval(() => app.server.setTicketKeys(randomBytes(48)), HOUR).unref();
    app.addHook('onClose', async () => clearInterval(ticketRotation));

    app.addHook('onRequest', (request, reply, done) => {
        reply.headers(securityHeadersFor(request));
        done();
    });
    finishRequestsOnClose(app, slowClientMs.stop);
    limitJsonBodies(app);
    limitBodyTime(app, slowClientMs.body);
    return app;
}
