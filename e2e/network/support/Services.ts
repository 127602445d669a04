import { execFileSync } from 'node:child_process';
import { chownSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { vi } from 'vitest';
import type { KeyPair } from '../../../backend/src/config/tls/CertificateIssuer';
import { postgresProgram } from '../../../backend/test/support/Postgres';
import type { Host } from './Namespaces';

export const DATABASE_PASSWORD = 'marzipan-lighthouse';
export const MAIL_PASSWORD = 'gooseberry-anvil';

export const codeIn = (mail: string) => /(?<=\s)\d{6}(?=[\s.,])/.exec(mail)?.[0];

export const startScript = (host: Host, name: string, ...args: string[]) =>
    host.start(process.execPath, [join(import.meta.dirname, name), host.address, ...args]).waitFor(/listening/);

/** Makes a PostgreSQL cluster that takes connections with or without TLS, so any encryption is the client's choice. */
export async function createDatabase(host: Host, folder: string) {
    const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
    const asPostgres = (program: string) => [
        `--reuid=${uid}`,
        `--regid=${gid}`,
        '--clear-groups',
        postgresProgram(program),
    ];
    const cluster = join(folder, 'cluster');

    function write(name: string, content: string) {
        writeFileSync(join(folder, name), content, { mode: 0o600 });
        chownSync(join(folder, name), uid, gid);
        return join(folder, name);
    }

    mkdirSync(folder);
    chownSync(folder, uid, gid);
    const passwordFile = write('password', DATABASE_PASSWORD);
    await host.run('setpriv', [
        ...asPostgres('initdb'),
        '-D',
        cluster,
        '--no-sync',
        '-E',
        'UTF8',
        '--pwfile',
        passwordFile,
    ]);
    write('cluster/pg_hba.conf', 'host all all samenet scram-sha-256\n');

    return {
        url: `postgres://postgres:${DATABASE_PASSWORD}@${host.name}/postgres`,
        /** With no pair, it offers no TLS. */
        start(pair?: KeyPair) {
            if (pair) write('cluster/server.crt', pair.cert);
            if (pair) write('cluster/server.key', pair.key);
            const options = ['-D', cluster, '-h', host.address, '-k', '', '-F', '-c', `ssl=${pair ? 'on' : 'off'}`];
            return host.start('setpriv', [...asPostgres('postgres'), ...options]).waitFor(/ready to accept/);
        },
    };
}

export async function startMailServer(host: Host, options: object) {
    const program = await startScript(host, 'mailSink.mjs', JSON.stringify(options));
    const mails = (): { to: string; raw: string }[] =>
        (program.output.match(/^\{.*\}$/gm) ?? []).map((line) => JSON.parse(line));
    const usedCodes = new Set<string>();

    /** Waits for a sign-in code that was not handed out before. */
    async function nextCode(email: string) {
        const unused = () =>
            mails()
                .filter(({ to }) => to === email)
                .map(({ raw }) => codeIn(raw))
                .find((code) => code && !usedCodes.has(code));
        const code = await vi.waitUntil(unused, { timeout: 30_000 });
        usedCodes.add(code);
        return code;
    }

    return { url: `smtp://home:${MAIL_PASSWORD}@${host.address}:587`, program, mails, nextCode, usedCodes };
}
