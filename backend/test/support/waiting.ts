import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `look` answers with something truthy, and answers with that. */
export async function waitFor(look, what, milliseconds = 60_000) {
    const deadline = performance.now() + milliseconds;
    for (;;) {
        const found = await look();
        if (found) return found;
        if (performance.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
        await sleep(20);
    }
}

/** A port below the range that the system lends to outgoing connections, so that it stays free across a restart. */
export async function freePort() {
    for (;;) {
        const port = 10_000 + Math.floor(Math.random() * 22_000);
        const probe = createServer().listen(port, '127.0.0.1');
        const free = await once(probe, 'listening').then(
            () => true,
            () => false,
        );
        if (!free) continue;
        await once(probe.close(), 'close');
        return port;
    }
}
