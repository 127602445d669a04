import type { Answer, Endpoint, Received } from '@carehome/contract/endpoint';
import { errorBody } from '@carehome/contract/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Sql } from 'sql-template-tag';
import type { Actor, Db } from '../config/database/Database';
import type { Certificates } from '../config/tls/Certificates';
import { JsonText } from '../repository/Queries';
import { identify } from '../repository/SessionRepository';
import { Refusal } from '../security/Refusal';
import type { Core } from '../service/Core';
import type { Connections } from '../service/events/Connections';
import type { EventService } from '../service/events/EventService';
import type { JobRunner } from '../service/JobRunner';

export const API_PREFIX = '/api';

/** A handler answers by returning, so that nothing leaves before the caller has been checked. */
type Call<E extends Endpoint> = Received<E> & {
    request: FastifyRequest;
} & (E['access'] extends 'public'
        ? { reply: FastifyReply }
        : { actor: Actor; db: Db; reply: Pick<FastifyReply, 'header' | 'type'> });

export type Route = <E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<Answer<E> | JsonText<Answer<E>>>,
    /** `statementsOnly` spares a busy write its check beforehand, since its handler has no effect but through `db`. */
    options?: { statementsOnly: true },
) => void;

/** What a controller is given to wire its area in. */
export interface Wiring {
    route: Route;
    /** For the few routes that are not JSON calls. */
    app: FastifyInstance;
    core: Core;
    certificates: Certificates;
    connections: Connections;
    events: EventService;
    jobs: JobRunner;
}

declare module 'fastify' {
    interface FastifyRequest {
        caller: ({ actor: Actor } & ReturnType<typeof withCheck>) | null;
    }
}

export const bearerToken = (request: FastifyRequest) =>
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

function schemaOf({ summary, access, params, query, body, response, status }: Endpoint) {
    return {
        summary,
        security: access === 'public' ? [] : [{ bearer: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { ...(response && { [status ?? 200]: response }), default: errorBody },
    };
}

const withoutBlanks = (query: object) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Every statement on `db` first checks the session and the access level, so once one has run, `check` costs nothing. */
function withCheck(inner: Db) {
    let passed = false;
    const pass = <Result>(result: Result) => ((passed = true), result);
    const db: Db = {
        query: <Row>(statement: Sql) => inner.query<Row>(statement).then(pass),
        transaction: (work) => inner.transaction(work).then(pass),
    };
    return { db, check: async () => void (passed || (await identify(db))) };
}

export function createRoute(app: FastifyInstance, { database, disk, tokens }: Core): Route {
    app.decorateRequest('caller', null);
    app.setValidatorCompiler<NonNullable<Endpoint['body']>>(({ schema, httpPart }) => (input) => {
        const result = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {}));
        if (result.success) return { value: result.data };
        const fields = result.error.issues.toReversed().map(({ path, message }) => [path[0] ?? 'body', message]);
        return { error: Refusal.ofFields(Object.fromEntries(fields)) };
    });
    // The app checks answers against the contract; here the schemas only describe them.
    app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

    return (endpoint, handler, options) => {
        const { method, path, access, status } = endpoint;
        const creates = status === 201;
        app.route({
            method,
            url: API_PREFIX + path,
            schema: schemaOf(endpoint),
            async onRequest(request) {
                if (access === 'public') return;
                const actor = await tokens.readAccess(bearerToken(request) ?? '');
                request.caller = { actor, ...withCheck(database.as(actor, access)) };
            },
            // Whatever else is wrong with a request, an ended session or a lesser role is the refusal to give.
            async errorHandler(error, request) {
                disk.noteFailure(error);
                if (error instanceof Refusal || error.statusCode) await request.caller?.check();
                throw error;
            },
            async handler(request, reply) {
                const { params, query, body, caller } = request;
                const call = { params, query, body, request, reply, actor: caller?.actor, db: caller?.db };
                // A write is checked before it can have any effect. A read has none but its answer.
                if (method !== 'GET' && !options?.statementsOnly) await caller?.check();
                if (creates && disk.isDownToReserve()) throw new Refusal('storage_full');
                const answer = await handler(call as unknown as Parameters<typeof handler>[0]);
                await caller?.check();
                if (creates) disk.noteSuccess();
                if (status) reply.code(status);
                if (!(answer instanceof JsonText)) return answer;
                reply.type('application/json; charset=utf-8');
                return answer.text;
            },
        });
    };
}

/** The answer of a call that has nothing to tell. */
export const done = () => ({});
