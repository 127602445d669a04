import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort, waitFor } from './waiting';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
export const postgresProgram = (name) =>
    existsSync(DEBIAN_VERSIONS) ? join(DEBIAN_VERSIONS, readdirSync(DEBIAN_VERSIONS).sort().at(-1), 'bin', name) : name;

function run(name, ...args) {
    // PostgreSQL refuses to run as root.
    const [command, ...prefix] =
        process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--', postgresProgram(name)] : [postgresProgram(name)];
    execFileSync(command, [...prefix, ...args], { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'pipe'] });
}

/** A throwaway PostgreSQL on loopback. `url` is its superuser's. */
export async function startPostgres(settings = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'carehome-postgres-'));
    chmodSync(folder, 0o777);
    const data = join(folder, 'data');
    const port = await freePort();
    const options = Object.entries({
        port,
        listen_addresses: '127.0.0.1',
        unix_socket_directories: folder,
        max_connections: 300,
        ...settings,
    })
        .map(([name, value]) => `-c ${name}=${value}`)
        .join(' ');
    const control = (...args) => run('pg_ctl', '-D', data, '-l', join(folder, 'log'), '-o', options, '-w', ...args);

    run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
    control('start');
    const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
    // Servers that start side by side on different databases would race to create it.
    await runStatements(url, [['create role carehome_member nologin']]);
    return {
        url,
        halt: () => control('-m', 'fast', 'stop'),
        resume: () => control('start'),
        stop() {
            control('-m', 'immediate', 'stop');
            rmSync(folder, { recursive: true, force: true });
        },
    };
}

/** Runs `[text, values]` pairs on one connection and answers with the last one's rows. */
export async function runStatements(url, statements, { transaction = false } = {}) {
    const client = new pg.Client(url);
    await client.connect();
    try {
        let rows;
        if (transaction) await client.query('begin');
        for (const [text, values] of statements) ({ rows } = await client.query(text, values));
        if (transaction) await client.query('commit');
        return rows;
    } finally {
        await client.end();
    }
}

/** An empty database whose owner is no superuser, as an operator would make it. Answers with its address. */
export async function createDatabase(superuserUrl) {
    const name = `home_${randomBytes(6).toString('hex')}`;
    await runStatements(superuserUrl, [
        [`create role ${name} login createrole`],
        [`grant carehome_member to ${name}`],
        [`create database ${name} owner ${name}`],
    ]);
    return Object.assign(new URL(superuserUrl), { username: name, pathname: name }).href;
}

/** A PgBouncer in session mode, with its default settings, in front of a database. `url` leads through it. */
export async function startPgBouncer(databaseUrl) {
    const { hostname, port: databasePort, username } = new URL(databaseUrl);
    const folder = mkdtempSync(join(tmpdir(), 'carehome-pgbouncer-'));
    chmodSync(folder, 0o755);
    const port = await freePort();
    writeFileSync(join(folder, 'users'), `"${username}" ""`);
    writeFileSync(
        join(folder, 'pgbouncer.ini'),
        `[databases]\n* = host=${hostname} port=${databasePort}\n[pgbouncer]\npool_mode = session\nunix_socket_dir =\n` +
            `listen_addr = 127.0.0.1\nlisten_port = ${port}\nauth_type = trust\nauth_file = ${folder}/users\n`,
    );
    // It too refuses to run as root.
    const pooler = spawn('pgbouncer', [...(process.getuid() === 0 ? ['-u', 'postgres'] : []), 'pgbouncer.ini'], {
        cwd: folder,
        env: { PATH: `${process.env.PATH}:/usr/sbin` },
        stdio: 'ignore',
    });
    await once(pooler, 'spawn');
    const url = Object.assign(new URL(databaseUrl), { port }).href;
    await waitFor(() => runStatements(url, [['select']]).catch(() => false), 'PgBouncer to start');
    return {
        url,
        stop() {
            pooler.kill('SIGKILL');
            rmSync(folder, { recursive: true });
        },
    };
}
