import type { Answer, Endpoint, Received } from '@carehome/contract/endpoint';
import { errorBody } from '@carehome/contract/errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Certificates } from '../config/Certificates';
import type { Actor, Db } from '../config/Database';
import { JsonText } from '../repository/Queries';
import { identify } from '../repository/SessionRepository';
import { Refusal } from '../security/Refusal';
import type { Connections } from '../service/Connections';
import type { Core } from '../service/Core';
import type { EventService } from '../service/EventService';
import type { JobRunner } from '../service/JobRunner';

export const API_PREFIX = '/api';

/** Every statement on `db` first checks the session and the endpoint's `access`, so a handler must run one. */
type Call<E extends Endpoint> = Received<E> & {
    request: FastifyRequest;
    reply: FastifyReply;
} & (E['access'] extends 'public' ? unknown : { actor: Actor; db: Db });

export type Route = <E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<Answer<E> | JsonText<Answer<E>>>,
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
        actor: Actor | null;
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

const blamesInput = (error: FastifyError) => {
    const status = error instanceof Refusal ? error.status : error.statusCode;
    return status === 400 || status === 413;
};

export function createRoute(app: FastifyInstance, { database, tokens }: Core): Route {
    app.decorateRequest('actor', null);
    app.setValidatorCompiler<NonNullable<Endpoint['body']>>(({ schema, httpPart }) => (input) => {
        const result = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {}));
        if (result.success) return { value: result.data };
        const fields = result.error.issues.toReversed().map(({ path, message }) => [path[0] ?? 'body', message]);
        return { error: Refusal.ofFields(Object.fromEntries(fields)) };
    });
    // The app checks answers against the contract; here the schemas only describe them.
    app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

    async function authenticate(request: FastifyRequest) {
        request.actor = await tokens.readAccess(bearerToken(request) ?? '');
    }

    return (endpoint, handler) => {
        const { method, path, access, status } = endpoint;
        const dbOf = ({ actor }: FastifyRequest) =>
            actor && access !== 'public' ? database.as(actor, access) : undefined;
        app.route({
            method,
            url: API_PREFIX + path,
            schema: schemaOf(endpoint),
            onRequest: access === 'public' ? [] : [authenticate],
            // Input is checked before any statement runs, but an ended session or a lesser role is the refusal to give.
            async errorHandler(error, request) {
                const db = dbOf(request);
                if (db && blamesInput(error)) await identify(db);
                throw error;
            },
            async handler(request, reply) {
                const { params, query, body, actor } = request;
                const call = { params, query, body, request, reply, actor, db: dbOf(request) };
                const answer = await handler(call as unknown as Parameters<typeof handler>[0]);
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
