import type { Entry } from '@carehome/contract/diary';
import { Signal } from '../Signal';
import type { Draft } from './DraftFormat';
import { Outbox } from './Outbox';
import type { OutboxPorts } from './OutboxPorts';

/** Keeps an outbox for each member on this device, whoever is in front of the screen. */
export class OutboxService<Author extends object> {
    private readonly outboxes = new WeakMap<Author, Outbox>();
    readonly changed = new Signal<[author: Author]>();
    readonly delivered = new Signal<[entry: Entry, author: Author, draft: Draft]>();
    private senders: Author[] = [];

    constructor(private readonly portsFor: (author: Author) => OutboxPorts) {}

    of(author: Author): Outbox {
        const known = this.outboxes.get(author);
        if (known) return known;
        const outbox = new Outbox(this.portsFor(author), {
            onChange: () => this.changed.emit(author),
            onDelivered: (entry, draft) => this.delivered.emit(entry, author, draft),
        });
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
}
