import type * as z from 'zod';
import type { SealedStorage } from './SealedStorage';

export interface RecordPorts {
    storage: Pick<SealedStorage, 'read' | 'write' | 'remove' | 'keys'>;
    reportError(error: unknown): void;
}

/**
 * One kind of a member's unsent work, by id. Storage is the truth, and `held` is a copy for the screens. A record that
 * cannot be opened is reported and kept, and holds up no other.
 */
export class SealedRecords<Value extends object> {
    readonly held = new Map<string, Value>();
    readonly unreadable = new Set<string>();

    constructor(
        private readonly ports: RecordPorts,
        readonly prefix: string,
        private readonly format: z.ZodType<Value>,
    ) {}

    /** Also those that another tab has removed, until they are refreshed. */
    async ids(): Promise<Set<string>> {
        const stored = (await this.ports.storage.keys(this.prefix)).map((key) => key.slice(this.prefix.length));
        return new Set([...stored, ...this.held.keys(), ...this.unreadable]);
    }

    read(id: string): Promise<Value | null> {
        return this.ports.storage.read(this.prefix + id, this.format);
    }

    /** Null removes it. */
    async put(id: string, value: Value | null): Promise<void> {
        const { storage } = this.ports;
        await (value ? storage.write(this.prefix + id, value) : storage.remove(this.prefix + id));
        this.hold(id, value);
    }

    /** Brings the copy of one record in line with storage, and answers with it. */
    async refresh(id: string): Promise<Value | null> {
        try {
            this.hold(id, await this.read(id));
        } catch (error) {
            if (!this.unreadable.has(id)) this.ports.reportError(error);
            this.held.delete(id);
            this.unreadable.add(id);
        }
        return this.held.get(id) ?? null;
    }

    async refreshAll(): Promise<void> {
        for (const id of await this.ids()) await this.refresh(id);
    }

    private hold(id: string, value: Value | null): void {
        if (value) this.held.set(id, value);
        else this.held.delete(id);
        this.unreadable.delete(id);
    }
}
