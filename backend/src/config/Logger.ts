import type { FastifyRequest } from 'fastify';
import { destination, pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { codeOf } from './DataFolder';

export type { Logger };

/** What an error may say about itself. `detail`, `where`, `query`, `response` and the like quote users' data. */
const SAFE_FIELDS = ['code', 'syscall', 'statusCode', 'responseCode', 'routine', 'table', 'column', 'constraint'];

/** SQLSTATE classes whose messages are about the connection, the schema or the server, never about a row. */
const SAFE_SQL_STATE = /^(08|28|3D|40|42|53|57|58|XX001)/;

const withoutPrivateParts = (text: string) =>
    text
        .slice(0, 1000)
        .replace(/[^\s<>"'(]+@[^\s<>"')]+/g, '[address]')
        .replace(/(\/[^\s"?#]*)[?#][^\s"]+/g, '$1')
        .replace(/[\w-]{40,}/g, '[token]');

function mayQuoteData(error: Error) {
    if ('severity' in error) return !SAFE_SQL_STATE.test(codeOf(error) ?? '');
    const quotesItsInput = error instanceof SyntaxError || /^ERR_(INVALID|OUT_OF|ASSERT)/.test(codeOf(error) ?? '');
    return quotesItsInput || 'issues' in error || 'response' in error;
}

function framesOf({ stack = '', message }: Error) {
    // The stack begins with the message, which may have lines that look like frames.
    const lines = stack.replace(message, '').split('\n');
    return lines.filter((line) => line.startsWith('    at ')).map((line) => line.trim());
}

function describeError(error: unknown, depth = 0): Record<string, unknown> {
    if (!(error instanceof Error)) return { type: typeof error };
    return {
        type: error.constructor.name,
        message: mayQuoteData(error) ? undefined : withoutPrivateParts(error.message),
        ...Object.fromEntries(Object.entries(error).filter(([field]) => SAFE_FIELDS.includes(field))),
        stack: framesOf(error),
        cause: error.cause && depth < 3 ? describeError(error.cause, depth + 1) : undefined,
    };
}

/** The log may be a file on a disk that is full, which must not end the server. Its lines wait for room. */
const standardError = () => destination({ fd: 2, sync: true }).on('error', () => undefined);

/** Writes to standard error, which leaves standard output to what a command prints for people and scripts. */
export function createLogger(stream: DestinationStream = standardError()): Logger {
    return pino(
        {
            base: undefined,
            timestamp: stdTimeFunctions.isoTime,
            formatters: { level: (level) => ({ level }) },
            serializers: {
                err: describeError,
                error: describeError,
                req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
                res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
            },
            hooks: {
                // Fastify and pino both copy an error's message into the line's own.
                logMethod([first, second], write) {
                    if (typeof first === 'string') return write.call(this, withoutPrivateParts(first));
                    const error: unknown = first instanceof Error ? first : Reflect.get(Object(first), 'err');
                    const isCopied = !second || (error instanceof Error && second === error.message);
                    return write.call(this, first, isCopied ? 'Failure' : withoutPrivateParts(second));
                },
            },
        },
        stream,
    );
}
