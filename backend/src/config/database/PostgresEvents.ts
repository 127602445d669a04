import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../Logger';
import { NOTICE_CHANNEL, type Listener } from './Database';

const RECONNECT_MS = 1000;
const STRANDED_CHECK_MS = 5000;

/** Listens on a connection of its own, and connects again for as long as it takes. */
export async function keepListening(
    options: pg.ClientConfig,
    listener: Listener,
    log: Logger,
): Promise<() => Promise<void>> {
    let client: pg.Client;
    let stopped = false;

    async function connect() {
        client = new pg.Client({ ...options, keepAlive: true, keepAliveInitialDelayMillis: 30_000 });
        client.on('error', (err) => log.warn({ err }, 'Lost the database’s event feed'));
        client.on('notification', ({ payload }) => payload && listener.onNotice(payload));
        await client.connect();
        await client.query(`listen ${NOTICE_CHANNEL}`);
        client.once('end', reconnect);
    }

    async function reconnect() {
        while (!stopped) {
            try {
                await connect();
                return listener.onGap();
            } catch (err) {
                log.warn({ err }, 'The database is still out of reach');
                await sleep(RECONNECT_MS);
            }
        }
    }

    await connect();
    return () => {
        stopped = true;
        return client.end();
    };
}

/** Publishes the events that committed transactions left in `pending_events`, many in one statement when it is busy. */
export class EventPublisher {
    private running: Promise<void> = Promise.resolve();
    private next?: Promise<void>;
    private timer?: NodeJS.Timeout;

    constructor(
        private readonly pool: pg.Pool,
        private readonly log: Logger,
    ) {}

    /** Resolves once everything committed before this call is out. A failure leaves the events for the next time. */
    publish(): Promise<void> {
        this.next ??= this.running.then(async () => {
            this.running = this.next ?? this.running;
            this.next = undefined;
            await this.pool
                .query('select internal.publish_events()')
                .catch((err) => this.log.warn({ err }, 'Events are waiting to be published'));
        });
        return this.next;
    }

    /** A server may die between a commit and its publishing. */
    watchForStranded(): void {
        this.timer = setInterval(() => this.publish(), STRANDED_CHECK_MS);
    }

    async stop(): Promise<void> {
        clearInterval(this.timer);
        await (this.next ?? this.running);
    }
}
