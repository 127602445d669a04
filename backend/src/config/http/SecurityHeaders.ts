import type { FastifyRequest } from 'fastify';

const LOCALHOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const TWO_YEARS = 2 * 365 * 24 * 60 * 60;

const ON_EVERY_ANSWER = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
};

const WITH_HSTS = { ...ON_EVERY_ANSWER, 'strict-transport-security': `max-age=${TWO_YEARS}` };

/** What the web app's own files add or replace. No source names another host. */
export const WEB_APP_HEADERS = {
    'content-security-policy': [
        "default-src 'none'",
        "script-src 'self'",
        // react-native-web writes its style sheet at run time.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob: data:",
        "media-src 'self' blob:",
        "font-src 'self'",
        // 'self' covers wss: on the same host and port.
        "connect-src 'self' blob: data:",
        "worker-src 'self'",
        "manifest-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ].join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
    'x-dns-prefetch-control': 'off',
    'x-frame-options': 'DENY',
};

/** HSTS on localhost would force HTTPS on every other program that the computer serves. */
export const securityHeadersFor = (request: FastifyRequest) =>
    LOCALHOST.test(request.host) ? ON_EVERY_ANSWER : WITH_HSTS;
