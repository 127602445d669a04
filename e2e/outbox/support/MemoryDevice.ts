import type { OutboxPorts, OutboxStorage } from '../../../frontend/services/outbox/OutboxPorts';

export const never = new Promise<never>(() => {});

/** One run of the app. Once it is dead, nothing that it waits for ever comes. */
export interface Run {
    alive: boolean;
    /** Called before and after each write, which is where a test crashes, delays or fails it. */
    atWrite?(moment: 'before' | 'after'): void | Promise<void>;
}

/** Storage and locks as the tabs of one browser share them. */
export class MemoryDevice {
    readonly entries = new Map<string, string | Uint8Array>();
    private readonly watchers: { run: Run; member: string; listener: (key: string) => void }[] = [];
    private readonly queues = new Map<string, { run: Run; start: () => void }[]>();

    storage(run: Run, member: string): OutboxStorage {
        const get = (key: string) => (run.alive ? Promise.resolve(this.entries.get(`${member}:${key}`)) : never);
        const keys = async (prefix: string) =>
            [...this.entries.keys()]
                .filter((key) => key.startsWith(`${member}:${prefix}`))
                .map((key) => key.slice(member.length + 1));
        const set = async (key: string, value?: string | Uint8Array) => {
            await run.atWrite?.('before');
            if (!run.alive) return never;
            if (value) this.entries.set(`${member}:${key}`, value);
            else this.entries.delete(`${member}:${key}`);
            for (const watcher of this.watchers) {
                if (watcher.run !== run && watcher.run.alive && watcher.member === member) watcher.listener(key);
            }
            await run.atWrite?.('after');
            if (!run.alive) return never;
        };
        return {
            read: (key, schema) => get(key).then((json) => (json ? schema.parse(JSON.parse(json as string)) : null)),
            write: (key, value) => set(key, JSON.stringify(value)),
            remove: (key) => set(key),
            keys,
            readBlob: async (key) => ((await get(key)) as Uint8Array) ?? null,
            writeBlob: set,
            removeBlob: (key) => set(key),
            blobKeys: keys,
            onChange: (listener) => {
                const watcher = { run, member, listener };
                this.watchers.push(watcher);
                return () => this.watchers.splice(this.watchers.indexOf(watcher), 1);
            },
        };
    }

    mutexes(run: Run): OutboxPorts['withMutex'] {
        return async (name, work) => {
            if (!run.alive) return never;
            const queue = this.queues.get(name) ?? [];
            this.queues.set(name, queue);
            await new Promise<void>((start) => queue.push({ run, start }) === 1 && start());
            try {
                return await work();
            } finally {
                if (run.alive) {
                    queue.shift();
                    queue[0]?.start();
                }
            }
        };
    }

    kill(run: Run): void {
        run.alive = false;
        for (const queue of this.queues.values()) {
            const holder = queue[0];
            queue.splice(0, queue.length, ...queue.filter((waiter) => waiter.run.alive));
            if (queue[0] !== holder) queue[0]?.start();
        }
    }
}
