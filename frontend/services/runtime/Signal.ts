import { inBackground } from './Background';

/** A typed list of listeners. `subscribe` answers with the function that unsubscribes. */
export class Signal<Args extends unknown[] = []> {
    private readonly listeners = new Set<(...args: Args) => unknown>();

    readonly subscribe = (listener: (...args: Args) => unknown): (() => void) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    /** One listener's failure does not keep the news from the rest. */
    emit(...args: Args): void {
        for (const listener of [...this.listeners]) inBackground((async () => listener(...args))());
    }
}
