import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const LOOK_EVERY_MS = 500;

/**
 * Closing waits for the requests in flight, up to `patienceMs`, and for nothing else. Left alone, Node would also wait
 * for connections that a browser opened ahead of need, and for sockets to phones that have gone out of range.
 */
export function finishRequestsOnClose(app: FastifyInstance, patienceMs: number): void {
    const connections = new Set<Socket>();
    app.server.on('connection', (socket: Socket) => {
        connections.add(socket);
        socket.on('close', () => connections.delete(socket));
    });

    let inFlight = 0;
    const finished = () => inFlight--;
    app.server.prependListener('request', (_request, response) => {
        inFlight++;
        response.on('close', finished);
    });

    app.addHook('preClose', async () => {
        const deadline = performance.now() + patienceMs;
        const timer = setInterval(() => {
            if (inFlight > 0 && performance.now() < deadline) return;
            for (const socket of connections) socket.destroy();
        }, LOOK_EVERY_MS).unref();
        app.server.once('close', () => clearInterval(timer));
    });
}
