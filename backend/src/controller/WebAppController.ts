import { commonRefusals } from '@carehome/contract/errors';
import send from '@fastify/send';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { stat } from 'node:fs/promises';
import { join, posix, resolve } from 'node:path';
import { WEB_APP_HEADERS } from '../config/http/SecurityHeaders';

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

const typeOf = (file: string) => `${send.mime.getType(file)}; charset=utf-8`;

/** The build leaves compressed copies beside each script and style sheet. */
async function compressedCopy(root: string, file: string, { headers }: FastifyRequest) {
    const accepted = headers['accept-encoding']?.split(/\s*,\s*/) ?? [];
    for (const [encoding, extension] of Object.entries({ br: '.br', gzip: '.gz' })) {
        if (accepted.includes(encoding) && (await isFile(join(root, file + extension))))
            return { path: file + extension, headers: { 'content-encoding': encoding, 'content-type': typeOf(file) } };
    }
    return undefined;
}

export async function serveWebApp(app: FastifyInstance, directory: string): Promise<void> {
    const root = resolve(directory);

    app.setNotFoundHandler(async (request, reply) => {
        const path = posix.normalize(`/${request.url.split('?')[0]}`);
        const isForWebApp = ['GET', 'HEAD'].includes(request.method) && !API_PATH.test(path);
        const file = isForWebApp ? await fileFor(root, path) : undefined;
        if (!file) return reply.code(404).send({ code: 'not_found', message: commonRefusals.not_found[1] });

        const copy = await compressedCopy(root, file, request);
        const sent = await send(request.raw, encodeURI(copy?.path ?? file), { root, cacheControl: false });
        return reply
            .code(sent.statusCode)
            .headers({ ...sent.headers, ...WEB_APP_HEADERS, ...(sent.type === 'file' && copy?.headers) })
            .header('vary', 'accept-encoding')
            .header('cache-control', HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
            .send(sent.stream);
    });
}
