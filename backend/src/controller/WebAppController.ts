import { commonRefusals } from '@carehome/contract/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { stat } from 'node:fs/promises';
import { join, posix, resolve } from 'node:path';
import { WEB_APP_HEADERS } from '../config/SecurityHeaders';

const API_PATH = /^\/api(\/|$)/;
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const isFile = (path: string) =>
    stat(path).then(
        (entry) => entry.isFile(),
        () => false,
    );

/** A hashed file of an earlier release is missing, not a screen: HTML in its place would be cached as a script. */
async function fileFor(root: string, path: string) {
    if (await isFile(join(root, path))) return path;
    if (!HASHED_FILE.test(path) && (await isFile(join(root, 'index.html')))) return '/index.html';
    return undefined;
}

export async function serveWebApp(app: FastifyInstance, directory: string): Promise<void> {
    const root = resolve(directory);
    await app.register(fastifyStatic, {
        root,
        serve: false,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
    });

    app.setNotFoundHandler(async (request, reply) => {
        const path = posix.normalize(`/${request.url.split('?')[0]}`);
        const isForWebApp = ['GET', 'HEAD'].includes(request.method) && !API_PATH.test(path);
        const file = isForWebApp ? await fileFor(root, path) : undefined;
        if (!file) return reply.code(404).send({ code: 'not_found', message: commonRefusals.not_found[1] });

        return reply
            .headers(WEB_APP_HEADERS)
            .header('cache-control', HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
            .sendFile(file);
    });
}
