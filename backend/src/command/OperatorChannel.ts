import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { FolderInUse } from '../config/database/EmbeddedDatabase';
import type { Settings } from '../config/Settings';
import { StartError } from '../config/StartError';
import { openCore, type Core } from '../service/Core';
import { explainFailure } from './Failure';
import { operatorTasks, type OperatorTask } from './OperatorTasks';

// Only one process may open the embedded database, so while the server runs, commands hand their task to it.
// They do so over a Unix socket in the data folder, which only that folder's owner can reach.
const SOCKET_NAME = 'operator.sock';

interface Request {
    task: OperatorTask;
    input?: unknown;
}

type Outcome = { text: string } | { failure: string };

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

async function perform(core: Core, request: string): Promise<Outcome> {
    try {
        const { task, input } = JSON.parse(request) as Request;
        return { text: await operatorTasks[task](core, input) };
    } catch (error) {
        return { failure: explainFailure(error) ?? String(error) };
    }
}

export async function acceptOperatorTasks(core: Core): Promise<{ close(): Promise<void> }> {
    const { dataDir, databaseUrl } = core.settings;
    if (databaseUrl) return { close: async () => undefined };

    await rm(join(dataDir, SOCKET_NAME), { force: true });
    const server = createServer({ allowHalfOpen: true }, (socket) => {
        let request = '';
        socket.setEncoding('utf8');
        socket.on('data', (chunk) => (request += chunk));
        socket.on('end', async () => socket.end(JSON.stringify(await perform(core, request))));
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

async function handToServer(dataDir: string, request: Request): Promise<string> {
    const socket = inFolder(dataDir, () => connect(SOCKET_NAME));
    socket.end(JSON.stringify(request));
    const outcome = (await json(socket)) as Outcome;
    if ('failure' in outcome) throw new StartError(outcome.failure);
    return outcome.text;
}

/** Does the work here, unless a running server holds the embedded database. */
export const orThroughServer = ({ dataDir }: Settings, request: Request, work: () => Promise<string>) =>
    work().catch((error: unknown) => {
        if (error instanceof FolderInUse) return handToServer(dataDir, request);
        throw error;
    });

export const runOperatorTask = (settings: Settings, task: OperatorTask, input: unknown) =>
    orThroughServer(settings, { task, input }, async () => {
        const core = await openCore(settings);
        return operatorTasks[task](core, input).finally(() => core.close());
    });
