import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { hostOf, isLoopback } from './Hosts';
import { isStrongSecret, WEAK_SECRET } from './SecretStrength';
import { StartError } from './StartError';

export interface Settings {
    host: string;
    port: number;
    /** An origin, with no slash at the end. */
    publicUrl: string;
    /** Whether `publicUrl` can be reached from this computer only. */
    isLocalhost: boolean;
    dataDir: string;
    mediaDir: string;
    databaseUrl?: string;
    databaseCaFile?: string;
    smtpUrl?: string;
    smtpCaFile?: string;
    mailFrom: string;
    /** How many mails the mail server takes in a minute. */
    mailPerMinute: number;
    tls?: { certFile: string; keyFile: string };
    trustedProxies: string[];
    secret?: string;
    turn?: { urls: string[]; secret: string };
}

const PORT_RANGE = 'must be a whole number from 1 to 65535';
const PACE_RANGE = 'must be a whole number from 2 to 1000';

const path = z.string().transform((value) => resolve(value));
const secret = z.string().refine(isStrongSecret, WEAK_SECRET);
const listOf = (item: z.ZodType<string, string>) =>
    z
        .string()
        .transform((value) => value.split(/[\s,]+/).filter(Boolean))
        .pipe(z.array(item).min(1, 'lists nothing'));
const urlWhere = (holds: (url: URL) => boolean) => (value: string) => URL.canParse(value) && holds(new URL(value));

function hasSoundEscapes(value: string) {
    try {
        return Boolean(decodeURIComponent(value));
    } catch {
        return false;
    }
}

const variables = z.object({
    HOST: z
        .string()
        .refine((value) => isIP(value) > 0 || z.regexes.hostname.test(value), 'must be an address such as 0.0.0.0')
        // Given "localhost", Fastify opens a second listener, which a renewed certificate would not reach.
        .transform((value) => (value.toLowerCase() === 'localhost' ? '127.0.0.1' : value))
        .default('127.0.0.1'),
    PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(1, PORT_RANGE).max(65535, PORT_RANGE).default(8443),
    PUBLIC_URL: z
        .string()
        .refine(
            urlWhere((url) => url.protocol === 'https:'),
            'must be an address that starts with https://, because nothing is served without encryption',
        )
        .refine(
            urlWhere((url) => url.href === `${url.origin}/`),
            'must have no path, query or password, as in https://care.example.org',
        )
        .transform((value) => new URL(value).origin)
        .optional(),
    DATA_DIR: path.prefault('data'),
    MEDIA_DIR: path.optional(),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//i, 'must look like postgres://user:password@host/database')
        .optional(),
    DATABASE_CA_FILE: path.optional(),
    SMTP_URL: z
        .string()
        .refine(
            urlWhere((url) => /^smtps?:$/.test(url.protocol) && url.hostname !== '' && hasSoundEscapes(url.href)),
            'must look like smtp://user:password@host:587 or smtps://…, with special characters percent-encoded',
        )
        .refine(
            urlWhere((url) => url.search === ''),
            'takes no parameters: TLS is always verified, and SMTP_CA_FILE names a private CA',
        )
        .optional(),
    SMTP_CA_FILE: path.optional(),
    MAIL_FROM: z
        .string()
        .regex(
            /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
            'must look like Rose House <care@example.org>',
        )
        .optional(),
    MAIL_PER_MINUTE: z.coerce.number(PACE_RANGE).int(PACE_RANGE).min(2, PACE_RANGE).max(1000, PACE_RANGE).default(10),
    TLS_CERT_FILE: path.optional(),
    TLS_KEY_FILE: path.optional(),
    TRUSTED_PROXIES: listOf(
        z
            .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges such as 10.0.0.0/24')
            .refine((value) => !value.endsWith('/0'), 'must not cover every address'),
    ).default([]),
    SERVER_SECRET: secret.optional(),
    TURN_URLS: listOf(
        z.string().regex(/^(turns?|stuns?):[^/\s]+$/, 'must list addresses such as turns:relay.example.org:5349'),
    ).optional(),
    TURN_SECRET: secret.optional(),
});

const PAIRS = [
    ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
    ['TURN_URLS', 'TURN_SECRET'],
] as const;

function readVariables(env: NodeJS.ProcessEnv) {
    // Service files and container tools write an unset variable as an empty one.
    const given = Object.keys(variables.shape).map((name) => [name, env[name]?.trim() || undefined]);
    const result = variables.safeParse(Object.fromEntries(given));
    if (!result.success) {
        // The value stays out of the message, since it may hold a password.
        const [issue] = result.error.issues;
        throw new StartError(`${String(issue?.path[0])} ${issue?.message}.`);
    }
    for (const [first, second] of PAIRS) {
        if (!result.data[first] !== !result.data[second]) {
            throw new StartError(`Set both ${first} and ${second}, or neither.`);
        }
    }
    return result.data;
}

export function loadSettings(env: NodeJS.ProcessEnv): Settings {
    const given = readVariables(env);
    const publicUrl = given.PUBLIC_URL ?? new URL(`https://localhost:${given.PORT}`).origin;
    const publicHost = hostOf(publicUrl);
    const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile, TURN_URLS: turnUrls, TURN_SECRET: turnSecret } = given;

    return {
        host: given.HOST,
        port: given.PORT,
        publicUrl,
        isLocalhost: isLoopback(publicHost),
        dataDir: given.DATA_DIR,
        mediaDir: given.MEDIA_DIR ?? join(given.DATA_DIR, 'media'),
        databaseUrl: given.DATABASE_URL,
        databaseCaFile: given.DATABASE_CA_FILE,
        smtpUrl: given.SMTP_URL,
        smtpCaFile: given.SMTP_CA_FILE,
        mailFrom: given.MAIL_FROM ?? `Care Home <no-reply@${isIP(publicHost) ? 'localhost' : publicHost}>`,
        mailPerMinute: given.MAIL_PER_MINUTE,
        tls: certFile && keyFile ? { certFile, keyFile } : undefined,
        trustedProxies: given.TRUSTED_PROXIES,
        secret: given.SERVER_SECRET,
        turn: turnUrls && turnSecret ? { urls: turnUrls, secret: turnSecret } : undefined,
    };
}
