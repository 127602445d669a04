import { once } from 'node:events';
import { Agent, request } from 'node:https';
import { buffer } from 'node:stream/consumers';
import WebSocket from 'ws';
import { waitFor } from './waiting';

const agents = new WeakMap();

/** One HTTPS request. `body` is sent as JSON unless it is a Buffer; the answer's `body` is parsed if it is JSON. */
export async function send(server, method, address, { body, headers = {} } = {}) {
    if (!agents.has(server)) agents.set(server, new Agent({ ca: server.ca, keepAlive: true, timeout: 2000 }));
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const outgoing = request(address.startsWith('https:') ? address : `${server.url}/api${address}`, {
        method,
        agent: agents.get(server),
        headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    });
    outgoing.end(isJson ? JSON.stringify(body) : body);
    const [response] = await once(outgoing, 'response');
    // A refusal may come, and the connection close, before the whole body has gone out.
    outgoing.on('error', () => undefined);
    const bytes = await buffer(response);
    const parsed = response.headers['content-type']?.includes('json') && bytes.length > 0;
    return { status: response.statusCode, headers: response.headers, body: parsed ? JSON.parse(bytes) : bytes };
}

/** What a refused call's answer matches. */
export const refusal = (status, code) => ({ status, body: { code } });

/** An API client. Each verb answers `{status, headers, body}`; under `must` it answers the body, or throws. */
export function createClient(server, tokens) {
    const client = { tokens, must: {}, openSocket: () => openSocket(server, client.tokens.access_token) };
    for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
        client[verb] = (path, body, headers) =>
            send(server, verb.toUpperCase(), path, {
                body,
                headers: {
                    ...(client.tokens && { authorization: `Bearer ${client.tokens.access_token}` }),
                    ...headers,
                },
            });
        client.must[verb] = async (...args) => {
            const { status, body } = await client[verb](...args);
            if (status >= 300) throw new Error(`${verb} ${args[0]} answered ${status} ${JSON.stringify(body)}`);
            return body;
        };
    }
    return client;
}

/** Without a token it only connects. With one it also waits until the server has accepted or refused it. */
export async function openSocket(server, token, options) {
    const socket = new WebSocket(`${server.url.replace('https:', 'wss:')}/api/socket`, { ca: server.ca, ...options });
    const messages = [];
    const result = {
        messages,
        closeCode: undefined,
        socket,
        send: (message) => socket.send(JSON.stringify(message)),
        close: () => socket.close(),
        ofType: (type) => messages.filter((message) => message.type === type),
        /** The first message, earlier or still to come, that has these values. */
        heard: (wanted) =>
            waitFor(
                () =>
                    messages.find((message) => Object.entries(wanted).every(([key, value]) => message[key] === value)),
                JSON.stringify(wanted),
                20_000,
            ),
        closed: () => waitFor(() => result.closeCode, 'the socket to close', 20_000),
    };
    const heartbeat = setInterval(() => result.send({ type: 'ping' }), 20_000).unref();
    socket.on('message', (data) => messages.push(JSON.parse(data)));
    socket.on('close', (code) => {
        clearInterval(heartbeat);
        result.closeCode = code;
    });
    await once(socket, 'open');
    socket.on('error', () => undefined);
    if (token) {
        result.send({ type: 'auth', token });
        await waitFor(() => messages.length > 0 || result.closeCode, 'the socket’s first answer');
    }
    return result;
}
