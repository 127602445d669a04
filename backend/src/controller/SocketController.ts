import { authMessage, closeCodes, envelope, SILENCE_MS, SOCKET_PATH, type Envelope } from '@carehome/contract/events';
import { limits } from '@carehome/contract/limits';
import websocket from '@fastify/websocket';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { isNestedTooDeeply } from '../config/http/RequestLimits';
import { identify } from '../repository/SessionRepository';
import { refusalOf } from '../security/DatabaseRefusals';
import type { Connection } from '../service/events/Connections';
import { API_PREFIX, bearerToken, type Wiring } from './Route';

const FIRST_TOKEN_WITHIN_MS = 10_000;
const RATE_WINDOW_MS = 10_000;
const MAX_UNSENT_BYTES = 1024 * 1024;

/** One socket, from its first token until it closes. */
class SocketSession {
    private connection?: Connection;
    private tokenExpiry = this.closeIn(FIRST_TOKEN_WITHIN_MS);
    private readonly silence = setTimeout(() => this.socket.terminate(), SILENCE_MS);
    private rate = { since: 0, messages: 0 };
    private queue = Promise.resolve();

    constructor(
        private readonly wiring: Wiring,
        private readonly socket: WebSocket,
        headerToken: string | undefined,
    ) {
        if (headerToken) this.enqueue(() => this.authenticate(headerToken));
        socket.on('message', (data) => this.receive(data.toString()));
        socket.on('close', () => this.release());
    }

    private receive(data: string): void {
        this.silence.refresh();
        if (performance.now() - this.rate.since > RATE_WINDOW_MS) this.rate = { since: performance.now(), messages: 0 };
        if (++this.rate.messages > limits.socketMessagesPer10s)
            return this.close(closeCodes.overLimit, 'Too many messages');
        if (isNestedTooDeeply(data)) return this.close(closeCodes.badMessage, 'Nested too deeply');
        this.enqueue(() => this.handle(envelope.parse(JSON.parse(data))));
    }

    private enqueue(work: () => Promise<void>): void {
        this.queue = this.queue.then(() => (this.isOpen() ? work() : undefined)).catch((error) => this.fail(error));
    }

    private async handle(message: Envelope): Promise<void> {
        if (message.type === 'auth') return this.authenticate(authMessage.parse(message).token);
        if (!this.connection) return this.close(closeCodes.tokenNeeded);
        if (message.type === 'ping') return this.send({ type: 'pong' });
        const handler = this.wiring.connections.handlers.get(message.type);
        if (!handler) return this.close(closeCodes.badMessage, 'Unknown type of message');
        await handler(this.connection, message);
    }

    private async authenticate(token: string): Promise<void> {
        const { core, connections } = this.wiring;
        const actor = await core.tokens.readAccess(token).catch(() => undefined);
        if (!actor || (this.connection && this.connection.actor.sessionId !== actor.sessionId)) {
            return this.close(closeCodes.tokenNeeded);
        }
        const { member_id: memberId, facility_id: facilityId } = await identify(core.database.as(actor, 'member'));
        if (!this.isOpen()) return;

        clearTimeout(this.tokenExpiry);
        this.tokenExpiry = this.closeIn(actor.expiresAt - Date.now());
        if (this.connection) return;
        if (connections.of(memberId).length >= limits.socketsPerMember)
            return this.close(closeCodes.overLimit, 'Too many sockets');

        this.connection = {
            actor,
            memberId,
            facilityId,
            send: (message) => this.send(message),
            close: (code) => this.close(code),
        };
        this.send({ type: 'ready' });
        connections.add(this.connection);
    }

    private fail(error: unknown): void {
        if (error instanceof SyntaxError || error instanceof z.ZodError)
            return this.close(closeCodes.badMessage, 'Malformed message');
        const code = refusalOf(error)?.code;
        if (code === 'signed_out') return this.close(closeCodes.sessionEnded);
        if (!code) this.wiring.core.log.error({ err: error }, 'A socket message failed');
        this.close(closeCodes.tryAgain, code);
    }

    private send(message: Envelope): void {
        // A reader this far behind is better served by connecting again and refetching.
        if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
        this.socket.send(JSON.stringify(message));
    }

    private isOpen(): boolean {
        return this.socket.readyState === this.socket.OPEN;
    }

    private closeIn(milliseconds: number): NodeJS.Timeout {
        return setTimeout(() => this.close(closeCodes.tokenNeeded), milliseconds);
    }

    private close(code: number, reason?: string): void {
        this.socket.close(code, reason);
        this.release();
    }

    private release(): void {
        clearTimeout(this.tokenExpiry);
        clearTimeout(this.silence);
        if (this.connection) this.wiring.connections.remove(this.connection);
    }
}

export async function wireSocket(wiring: Wiring): Promise<void> {
    await wiring.app.register(websocket, {
        options: { maxPayload: limits.socketMessageBytes },
        // ws has already begun to close with the code that names the cause, such as 1009 for too long a message.
        errorHandler: (err, socket) => {
            wiring.core.log.debug({ err }, 'A socket broke the protocol');
            socket.close();
        },
    });
    wiring.app.get(API_PREFIX + SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket, request) => {
        new SocketSession(wiring, socket, bearerToken(request));
    });
}
