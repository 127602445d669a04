import { once } from 'node:events';
import { createServer } from 'node:http';
import https from 'node:https';
import { connect } from 'node:net';

const realAgent = https.globalAgent;

/** Sends the app's requests, without TLS, to `handler` in place of the server. Answers with the requests seen. */
export async function divertTo(handler) {
    const seen = [];
    const server = createServer((request, response) => {
        seen.push(request);
        handler(request, response);
    });
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    https.globalAgent = Object.assign(new https.Agent(), {
        createConnection: () => connect(server.address().port, '127.0.0.1'),
    });
    return seen;
}

export const cutWire = () => divertTo((request) => request.socket.destroy());

export function restoreWire() {
    https.globalAgent = realAgent;
}

/** The paths of the requests that the app makes from now on. */
export function watchRequests() {
    const request = jest.spyOn(https, 'request');
    return () => request.mock.calls.map(([options]) => options.path);
}

/** Repeats `check` until it stops throwing. */
export async function eventually(check) {
    const deadline = performance.now() + 20_000;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (performance.now() > deadline) throw error;
            await new Promise((resolve) => setTimeout(resolve, 20));
        }
    }
}
