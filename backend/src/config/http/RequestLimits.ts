import { limits } from '@carehome/contract/limits';
import type { FastifyInstance } from 'fastify';

export const SLOW_CLIENT_MS = { handshake: 10_000, headers: 20_000, body: 30_000, silence: 120_000, stop: 30_000 };

/** Runs before parsing, so that no validator or serialiser ever recurses through a hostile value. */
export function isNestedTooDeeply(json: string): boolean {
    let depth = 0;
    let inString = false;
    for (let index = 0; index < json.length; index++) {
        const character = json[index];
        if (inString) {
            if (character === '\\') index++;
            else if (character === '"') inString = false;
        } else if (character === '"') inString = true;
        else if (character === '}' || character === ']') depth--;
        else if ((character === '{' || character === '[') && ++depth > limits.jsonDepth) return true;
    }
    return false;
}

export function limitJsonBodies(app: FastifyInstance): void {
    const parse = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
        if (body.trim() === '') return done(null, undefined);
        if (!isNestedTooDeeply(body)) return parse(request, body, done);
        const message = `The JSON is nested more than ${limits.jsonDepth} levels deep.`;
        done(Object.assign(new Error(message), { statusCode: 400 }));
    });
}

/** Node's own request timeout cannot tell a trickled JSON body from a long video on a slow line. */
export function limitBodyTime(app: FastifyInstance, milliseconds: number): void {
    app.addHook('onRequest', ({ raw, headers, method }, reply, done) => {
        if (!headers['content-length'] && !headers['transfer-encoding']) return done();

        const isUpload = method === 'PUT' && !/^\s*(application\/json|text\/)/i.test(headers['content-type'] ?? '');
        const timer = setTimeout(() => {
            if (raw.complete || raw.socket.destroyed) return;
            if (reply.raw.headersSent) return raw.socket.destroy();
            if (isUpload) return timer.refresh();
            const message = `The request did not arrive within ${milliseconds / 1000} seconds.`;
            reply.code(408).header('connection', 'close').send({ code: 'too_slow', message });
        }, milliseconds).unref();
        raw.once('end', () => clearTimeout(timer));
        done();
    });
}
