import type { ErrorBody } from '@carehome/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalOf } from '../security/DatabaseRefusals';
import { Refusal } from '../security/Refusal';

/** A request that Fastify itself turned away, such as one whose JSON is broken. */
function refusalOfRequest({ statusCode = 500, message }: FastifyError): Refusal | undefined {
    if (statusCode >= 500) return undefined;
    if (statusCode === 403 || statusCode === 404) return new Refusal('not_found');
    return new Refusal(statusCode === 413 ? 'too_large' : 'bad_input', message);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): ErrorBody {
    const { status, code, message, fields } =
        refusalOf(error) ?? refusalOfRequest(error) ?? new Refusal('server_error');
    if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    reply.code(status).type('application/json; charset=utf-8');
    return { code, message, fields };
}
