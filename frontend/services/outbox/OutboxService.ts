import type { Entry } from '@carehome/contract/diary';
import { Signal } from '../runtime/Signal';
import type { Draft } from './DraftFormat';
import { Outbox } from './Outbox';
import type { OutboxPorts } from './OutboxPorts';

const LONG_QUEUE = 10;
const BATCH_MS = 400;

/** Keeps an outbox for each member on this device, whoever is in front of the screen. */
export class OutboxService<Author extends object> {
    private readonly outboxes = new WeakMap<Author, Outbox>();
    readonly changed = new Signal<[author: Author]>();
    readonly delivered = new Signal<[entry: Entry, author: Author, draft: Draft]>();
    private senders: Author[] = [];

    constructor(private readonly portsFor: (author: Author) => OutboxPorts) {}

    of(author: Author): Outbox {
        const outbox = this.outboxes.get(author) ?? this.open(author);
        this.outboxes.set(author, outbox);
        return outbox;
    }

    /** Sends for these members, each under their own session, and for nobody else. */
    sendFor(senders: Author[]): void {
        const before = this.senders;
        this.senders = senders;
        for (const author of before) if (!senders.includes(author)) this.of(author).setSending(false);
        for (const author of senders) if (!before.includes(author)) this.of(author).setSending(true);
    }

    wake(): void {
        for (const author of this.senders) this.of(author).wake();
    }

    /** While a long queue drains, its news goes out in batches: redrawing for each note takes longer than sending it. */
    private open(author: Author): Outbox {
        const ports = this.portsFor(author);
        const deliveries: [Entry, Draft][] = [];
        let lastLength = 0;
        let cancelBatch: (() => void) | undefined;

        const announce = () => {
            cancelBatch?.();
            cancelBatch = undefined;
            for (const [entry, draft] of deliveries.splice(0)) this.delivered.emit(entry, author, draft);
            this.changed.emit(author);
        };
        const onChange = () => {
            const { length } = outbox.contents.drafts;
            const canWait = length >= LONG_QUEUE && length <= lastLength;
            lastLength = length;
            if (canWait) cancelBatch ??= ports.clock.after(BATCH_MS, announce);
            else announce();
        };
        const outbox = new Outbox(ports, {
            onChange,
            onDelivered(entry, draft) {
                deliveries.push([entry, draft]);
                onChange();
            },
        });
        return outbox;
    }
}
