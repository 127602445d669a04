import { execFile, fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, runStatements } from './Postgres';
import { freePort, waitFor } from './waiting';

export const ROOT = join(import.meta.dirname, '../../..');
export const COMMAND = join(ROOT, 'dist/server/carehome.js');
const TEMPLATES = join(ROOT, 'dist/test-databases');

// Optimising the embedded engine's WebAssembly costs a short-lived process more than it ever gains.
const QUICK_START = ['--liftoff-only'];

/** Runs the built `carehome` command to its end. */
export const carehome = (args, env, program = COMMAND) =>
    new Promise((resolve) =>
        execFile(
            process.execPath,
            [...QUICK_START, program, ...args],
            { env: { PATH: process.env.PATH, ...env } },
            (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
        ),
    );

/** Making an embedded database takes two thirds of a first start, so it is done once for each set of migrations and rules. */
export async function emptyDatabase() {
    const sqlFiles = ['backend/migrations', 'backend/rules'].flatMap((folder) =>
        readdirSync(join(ROOT, folder)).map((name) => `${folder}/${name}`),
    );
    const hash = createHash('sha256');
    for (const file of [...sqlFiles, 'contract/notifications.ts', 'node_modules/@electric-sql/pglite/package.json'])
        hash.update(file).update(readFileSync(join(ROOT, file)));
    const template = join(TEMPLATES, hash.digest('hex').slice(0, 16));
    if (existsSync(template)) return template;

    mkdirSync(TEMPLATES, { recursive: true });
    const draft = mkdtempSync(`${template}-`);
    // This command migrates, finds no home and changes nothing else.
    const { stderr } = await carehome(['invite-admin', '--email', 'nobody@example.org'], { DATA_DIR: draft });
    if (!stderr.includes('none yet')) throw new Error(`The database was not made:\n${stderr}`);
    try {
        renameSync(join(draft, 'database'), template);
    } catch (error) {
        // Another test file may have been quicker.
        if (!existsSync(template)) throw error;
    }
    rmSync(draft, { recursive: true });
    return template;
}

export async function withEmptyDatabase(dataDir) {
    cpSync(await emptyDatabase(), join(dataDir, 'database'), { recursive: true });
    return dataDir;
}

/**
 * Runs the built server as a process of its own, on a free port and a new data folder.
 * Give a second server the first one's `dataDir` and `env.DATABASE_URL` to have two on one database.
 */
export async function startServer({
    env: extra = {},
    dataDir: givenDir,
    command = 'serve',
    nodeOptions = QUICK_START,
    program = COMMAND,
} = {}) {
    const scratch = mkdtempSync(join(tmpdir(), 'carehome-test-'));
    const dataDir = givenDir ?? join(scratch, 'data');
    const env = { PATH: process.env.PATH, PORT: String(await freePort()), DATA_DIR: dataDir, ...extra };
    if (process.env.TEST_POSTGRES_URL && !('DATABASE_URL' in env))
        env.DATABASE_URL = await createDatabase(process.env.TEST_POSTGRES_URL);
    if (!env.DATABASE_URL && !givenDir && command === 'serve') await withEmptyDatabase(dataDir);

    let child;
    let output = '';
    const listeners = [(text) => (output += text)];
    let lastQuestion = 0;
    const hasExited = () => child.exitCode !== null || child.signalCode !== null;

    async function launch() {
        const before = output.length;
        child = fork(program, [command], {
            env,
            cwd: ROOT,
            execArgv: [
                '--enable-source-maps',
                '--import',
                join(import.meta.dirname, 'embeddedProbe.mjs'),
                ...nodeOptions,
            ],
            silent: true,
            serialization: 'advanced',
        }).setMaxListeners(0);
        for (const stream of [child.stdout, child.stderr])
            stream.setEncoding('utf8').on('data', (text) => listeners.forEach((hear) => hear(text)));
        await waitFor(
            () => output.includes('is ready at', before) || (hasExited() && child.stderr.closed),
            'the server to start',
            120_000,
        );
        if (hasExited()) throw new Error(`The server did not start:\n${output.slice(before)}`);
    }

    async function end(signal) {
        if (hasExited()) return;
        child.kill(signal);
        await once(child, 'exit');
    }

    const askEmbedded = (statements) =>
        new Promise((resolve, reject) => {
            const question = ++lastQuestion;
            child.on('message', function hear({ id, rows, error }) {
                if (id !== question) return;
                child.off('message', hear);
                return error ? reject(Object.assign(new Error(error.message), error)) : resolve(rows);
            });
            child.send({ id: question, statements });
        });

    /** Runs `[text, values]` pairs in one transaction, as the owner, and answers with the last one's rows. */
    const transaction = (statements) =>
        env.DATABASE_URL ? runStatements(env.DATABASE_URL, statements, { transaction: true }) : askEmbedded(statements);

    await launch();
    const caFile = /^(\/.*ca\.pem)$/m.exec(output)?.[1];
    return {
        url: env.PUBLIC_URL ?? `https://localhost:${env.PORT}`,
        port: Number(env.PORT),
        env,
        dataDir,
        caFile,
        ca: caFile && readFileSync(caFile, 'utf8'),
        pid: () => child.pid,
        output: () => output,
        onOutput: (listener) => void listeners.push(listener),
        exitCode: () => child.exitCode,
        transaction,
        sql: (text, values) => transaction([[text, values]]),
        /** Plain SQL as the restricted role, in this member's session. */
        sqlAs: (member, text, values) => transaction([actingAs(member), [text, values]]),
        kill: (signal = 'SIGKILL') => end(signal),
        /** Starts again on the same port and folder, as another release if one is given. */
        async restart(withProgram = program) {
            await end('SIGTERM');
            program = withProgram;
            await launch();
        },
        async stop() {
            await end('SIGKILL');
            rmSync(scratch, { recursive: true, force: true });
        },
    };
}

/** The statement after which a `transaction` runs as this member. */
export const actingAs = (member) => [`select internal.become(m) from members m where id = $1`, [member.id]];
