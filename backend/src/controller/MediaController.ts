import type { Received } from '@carehome/contract/endpoint';
import { errorBody } from '@carehome/contract/errors';
import { mediaEndpoints, type LinkUse } from '@carehome/contract/media';
import send from '@fastify/send';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { relative } from 'node:path';
import type { Readable } from 'node:stream';
import type { Queryable } from '../config/database/Database';
import { findReadyFile, readableKeys } from '../repository/MediaRepository';
import { refusalOf } from '../security/DatabaseRefusals';
import { linkExpiry, MediaSigner } from '../security/MediaSigner';
import { Refusal } from '../security/Refusal';
import { MediaService } from '../service/media/MediaService';
import { MediaStore } from '../service/media/MediaStore';
import { removeQueuedFiles, sweepAbandonedUploads } from '../service/media/MediaSweeper';
import { StoredVideos } from '../service/media/video/StoredVideos';
import { API_PREFIX, done, type Wiring } from './Route';

type Upload = Received<typeof mediaEndpoints.sendFile>;

/** In a scope of its own, where no body is parsed, whatever type the sender gives it. */
function routeUpload(scope: FastifyInstance, receive: (upload: Upload & { raw: Readable }) => Promise<void>) {
    const { method, path, summary, params, query, response } = mediaEndpoints.sendFile;
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, next) => next(null));
    scope.route<{ Params: Upload['params']; Querystring: Upload['query'] }>({
        method,
        url: API_PREFIX + path,
        schema: { summary, security: [], params, querystring: query, response: { 200: response, default: errorBody } },
        // MediaRecorder's own type, "video/webm;codecs=vp8,opus", is not a valid header value.
        onRequest: async ({ raw }) => void delete raw.headers['content-type'],
        // A browser reads a refusal only once it has sent the whole body.
        handler: (request) =>
            receive(request)
                .then(done)
                .finally(() => request.raw.resume()),
    });
}

async function streamFile(reply: FastifyReply, root: string, path: string, contentType: string) {
    const options = { root, cacheControl: false, contentType: false, etag: false, lastModified: false };
    const file = await send(reply.request.raw, encodeURI(relative(root, path)), options);
    if (file.statusCode === 416) {
        reply.header('content-range', file.headers['Content-Range']);
        throw new Refusal('range_not_satisfiable');
    }
    if (file.type !== 'file') throw new Refusal('not_found');
    const [withoutCodecs = contentType] = contentType.split(';');
    return reply.code(file.statusCode).headers(file.headers).type(withoutCodecs).send(file.stream);
}

async function requireReadyFile(db: Queryable, key: string) {
    const file = await findReadyFile(db, key);
    if (!file) throw new Refusal('not_found');
    return file;
}

export async function wireMedia({ route, app, core, jobs }: Wiring): Promise<void> {
    const store = new MediaStore(core.settings.mediaDir);
    const signer = new MediaSigner(core.signer, core.settings.publicUrl);
    const media = new MediaService(core, store);
    const storedVideos = new StoredVideos(core, store);

    /** A link whose session has ended is a dead link; the call for a fresh one is what signs the app out. */
    const throughLink = <T>(use: LinkUse, key: string, token: string, work: (db: Queryable) => Promise<T>) =>
        work(core.database.as(signer.actorOf(use, key, token), 'member')).catch((error: unknown) => {
            throw refusalOf(error)?.code === 'signed_out' ? new Refusal('link_expired') : error;
        });

    route(mediaEndpoints.startUpload, async ({ db, actor, body }) => {
        const { key, status } = await media.start(db, body);
        return { media_key: key, status, upload_url: signer.address('upload', key, actor) };
    });
    await app.register(async (scope) =>
        routeUpload(scope, async ({ params: { key }, query, raw }) =>
            throughLink('upload', key, query.token, (db) => media.receive(db, key, raw)),
        ),
    );
    route(mediaEndpoints.confirm, async ({ db, params: { key } }) => {
        await media.confirm(db, key);
        return { media_key: key, status: 'ready' as const };
    });

    route(mediaEndpoints.links, async ({ db, actor, params: { key } }) => {
        const { purpose } = await requireReadyFile(db, key);
        const expiry = linkExpiry();
        return {
            url: signer.address('full', key, actor, expiry),
            thumbnail_url: purpose === 'video' ? null : signer.address('thumbnail', key, actor, expiry),
            expires_at: new Date(expiry * 1000).toISOString(),
        };
    });
    route(mediaEndpoints.fetchFile, async ({ params: { key, rendition }, query, reply }) => {
        const file = await throughLink(rendition, key, query.token, (db) => requireReadyFile(db, key));
        if (file.purpose === 'video') await storedVideos.ensureClean(key);
        return streamFile(reply, store.root, store.pathOf(key, rendition), file.content_type);
    });
    route(mediaEndpoints.readable, async ({ db, body }) => ({ keys: await readableKeys(db, body.keys) }));

    jobs.add({ name: 'remove-files', everySeconds: 10, run: () => removeQueuedFiles(core) });
    jobs.add({ name: 'sweep-uploads', everySeconds: 3600, run: () => sweepAbandonedUploads(core) });
    jobs.add({ name: 'clean-videos', everySeconds: 3600, run: () => storedVideos.cleanAll() });
    app.addHook('onClose', () => Promise.all([media.close(), storedVideos.close()]));
}
