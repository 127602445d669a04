import { closeCodes, envelope, PING_MS, SILENCE_MS, SOCKET_PATH, type Envelope } from '@carehome/contract/events';
import { inBackground } from '../runtime/Background';
import { Signal } from '../runtime/Signal';
import type { Credentials } from './ApiClient';
import { backoff } from './Backoff';
import { serverOrigin } from './ServerAddress';

/** How long a new or doubted socket has to say something. */
const ANSWER_MS = 10_000;
const LONGEST_WAIT_MS = 30_000;

type Timer = ReturnType<typeof setTimeout>;

function parse(data: unknown): Envelope | undefined {
    try {
        return envelope.parse(JSON.parse(String(data)));
    } catch {
        return undefined;
    }
}

/** The one socket of the member who is using the device. */
export class SocketService {
    private readonly messages = new Signal<[message: Envelope]>();
    private readonly losses = new Signal();
    readonly subscribe = this.messages.subscribe;
    readonly onLoss = this.losses.subscribe;

    private credentials: Credentials | null = null;
    private line: WebSocket | null = null;
    private ready = false;
    private presented: string | null = null;
    private failures = 0;
    private pingTimer?: Timer;
    private silenceTimer?: Timer;
    private retryTimer?: Timer;

    /** Connects as this member from now on, or with null not at all. */
    use(credentials: Credentials | null): void {
        if (credentials === this.credentials) return;
        this.hangUp();
        this.credentials = credentials;
        this.failures = 0;
        this.connect();
    }

    /** False while there is no connection. Nothing is queued. */
    send(message: Envelope): boolean {
        if (this.ready) this.line?.send(JSON.stringify(message));
        return this.ready;
    }

    /** After a sleep or a change of network, there is no point in waiting out a timer. */
    wake(): void {
        if (this.send({ type: 'ping' })) this.expectWordWithin(ANSWER_MS);
        else if (!this.line) this.connect();
    }

    private connect(): void {
        clearTimeout(this.retryTimer);
        if (!this.credentials) return;
        const line = new WebSocket(`${serverOrigin().replace('https', 'wss')}/api${SOCKET_PATH}`);
        this.line = line;
        this.expectWordWithin(ANSWER_MS);
        line.onopen = () => inBackground(this.presentToken(line));
        line.onmessage = ({ data }) => this.receive(line, parse(data));
        line.onerror = () => this.lose();
        line.onclose = ({ code }) => this.lose(code);
    }

    private async presentToken(line: WebSocket): Promise<void> {
        const token = await this.credentials?.accessToken();
        if (!token || line !== this.line || token === this.presented) return;
        this.presented = token;
        line.send(JSON.stringify({ type: 'auth', token }));
    }

    private receive(line: WebSocket, message: Envelope | undefined): void {
        if (!message) return;
        if (message.type === 'ready') this.ready = true;
        // Only a socket that lasts resets the backoff.
        if (message.type === 'pong') this.failures = 0;
        if (message.type === 'ready' || message.type === 'pong') this.pingLater(line);
        this.expectWordWithin(SILENCE_MS);
        this.messages.emit(message);
    }

    /** Not an interval, which a hidden browser tab runs only once a minute. */
    private pingLater(line: WebSocket): void {
        clearTimeout(this.pingTimer);
        this.pingTimer = setTimeout(() => {
            this.send({ type: 'ping' });
            inBackground(this.presentToken(line));
        }, PING_MS);
    }

    private expectWordWithin(milliseconds: number): void {
        clearTimeout(this.silenceTimer);
        this.silenceTimer = setTimeout(() => this.lose(), milliseconds);
    }

    private lose(code?: number): void {
        const { credentials, presented } = this;
        this.hangUp();
        this.retryTimer = setTimeout(() => this.connect(), backoff(this.failures++, LONGEST_WAIT_MS));
        const refused = code === closeCodes.tokenNeeded || code === closeCodes.sessionEnded;
        // If the session is over, this is what signs the member out.
        if (refused && credentials && presented) inBackground(credentials.renew(presented));
        else this.losses.emit();
    }

    private hangUp(): void {
        clearTimeout(this.pingTimer);
        clearTimeout(this.silenceTimer);
        clearTimeout(this.retryTimer);
        if (this.line) {
            const ignore = () => undefined;
            Object.assign(this.line, { onopen: ignore, onmessage: ignore, onerror: ignore, onclose: ignore });
            this.line.close();
        }
        this.line = null;
        this.ready = false;
        this.presented = null;
    }
}

export const socket = new SocketService();
