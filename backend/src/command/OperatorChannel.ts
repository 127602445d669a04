import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { openDatabase } from '../config/database/DatabaseEngine';
import { FolderInUse } from '../config/database/EmbeddedDatabase';
import { createLogger } from '../config/Logger';
import type { Settings } from '../config/Settings';
import { StartError } from '../config/StartError';
import type { AddPart } from '../service/backup/BackupArchive';
import { openCore, type Core } from '../service/Core';
import { explainFailure } from './Failure';
import { operatorTasks, readingTasks, type OperatorTask, type ReadingTask } from './OperatorTasks';

// Only one process may open the embedded database, so while the server runs, commands hand their task to it.
// They do so over a Unix socket in the data folder, which only that folder's owner can reach.
const SOCKET_NAME = 'operator.sock';

interface Request {
    task: OperatorTask | ReadingTask;
    input?: unknown;
}

/** A line of the answer: any number of a backup's parts, then the outcome. */
type Line = { part: string; base64: string } | { result: unknown } | { failure: string };

/** A socket's path holds only about 100 bytes, so it is named from inside its folder. */
function inFolder<Result>(folder: string, open: () => Result): Result {
    const previous = process.cwd();
    process.chdir(folder);
    try {
        return open();
    } finally {
        process.chdir(previous);
    }
}

async function perform(core: Core, request: string, socket: Socket): Promise<void> {
    const say = (line: Line) => socket.write(`${JSON.stringify(line)}\n`);
    // It never waits for the command, since every request waits for the embedded database meanwhile.
    const add: AddPart = async (part, bytes) => {
        if (socket.destroyed) throw new StartError('The command has left.');
        say({ part, base64: bytes.toString('base64') });
    };
    try {
        const { task, input } = JSON.parse(request) as Request;
        say({ result: await { ...operatorTasks, ...readingTasks }[task](core, input, add) });
    } catch (error) {
        say({ failure: explainFailure(error) ?? String(error) });
    }
    socket.end();
}

export async function acceptOperatorTasks(core: Core): Promise<{ close(): Promise<void> }> {
    const { dataDir, databaseUrl } = core.settings;
    if (databaseUrl) return { close: async () => undefined };

    await rm(join(dataDir, SOCKET_NAME), { force: true });
    const server = createServer({ allowHalfOpen: true }, (socket) => {
        let request = '';
        socket.setEncoding('utf8');
        socket.on('data', (chunk) => (request += chunk));
        socket.on('end', () => void perform(core, request, socket));
        socket.on('error', (err) => core.log.warn({ err }, 'A command left before its answer'));
    });
    await once(
        inFolder(dataDir, () => server.listen(SOCKET_NAME)),
        'listening',
    );
    return {
        close: async () =>
            void (await once(
                inFolder(dataDir, () => server.close()),
                'close',
            )),
    };
}

async function handToServer(dataDir: string, request: Request, add: AddPart): Promise<unknown> {
    const socket = inFolder(dataDir, () => connect(SOCKET_NAME));
    await once(socket, 'connect').catch(() => {
        throw new StartError(
            `The data folder ${dataDir} is in use by a server that is starting, or by a command. Try again.`,
        );
    });
    socket.end(JSON.stringify(request));
    for await (const text of createInterface(socket)) {
        const line = JSON.parse(text) as Line;
        if ('part' in line) await add(line.part, Buffer.from(line.base64, 'base64'));
        else if ('result' in line) return line.result;
        else
            throw new StartError(
                'failure' in line ? line.failure : 'The running server is of another release. Restart it.',
            );
    }
    throw new StartError('The server stopped before it had answered. Its log says why.');
}

const noParts: AddPart = async () => undefined;

/** Does the work here, unless a running server holds the embedded database. */
const orThroughServer = <Result>({ dataDir }: Settings, request: Request, add: AddPart, work: () => Promise<Result>) =>
    work().catch((error: unknown) => {
        if (error instanceof FolderInUse) return handToServer(dataDir, request, add) as Promise<Result>;
        throw error;
    });

export const runOperatorTask = (settings: Settings, task: OperatorTask, input: unknown) =>
    orThroughServer(settings, { task, input }, noParts, async () => {
        const core = await openCore(settings);
        return operatorTasks[task](core, input).finally(() => core.close());
    });

export const runReadingTask = <Task extends ReadingTask>(
    settings: Settings,
    task: Task,
    input?: unknown,
    add = noParts,
) =>
    orThroughServer(settings, { task, input }, add, async () => {
        const database = await openDatabase(settings, createLogger());
        return readingTasks[task]({ database, settings }, input, add).finally(() => database.close());
    }) as ReturnType<(typeof readingTasks)[Task]>;
