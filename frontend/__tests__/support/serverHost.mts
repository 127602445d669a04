// Runs one real server for the whole Jest run, and lends the server's test support to the test files (see server.ts).
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { videoFile } from '../../../backend/test/support/MediaFiles';
import { createHome, mailedCode, openSession } from '../../../backend/test/support/TestHome';
import { startServer } from '../../../backend/test/support/TestServer';

const server = await startServer();
const clients = new Map();

const calls = {
    async createHome(options) {
        const home = await createHome(server, options);
        for (const member of Object.values(home)) if (member?.tokens) clients.set(member.id, member);
        return Object.fromEntries(
            Object.entries(home).map(([name, part]) => [
                name,
                part?.tokens ? { id: part.id, email: part.email, name: part.name, tokens: part.tokens } : part,
            ]),
        );
    },
    request: (memberId, method, ...args) => clients.get(memberId)[method](...args),
    must: (memberId, method, ...args) => clients.get(memberId).must[method](...args),
    newSession: (email) => openSession(server, { email }),
    sql: (text, values) => server.sql(text, values),
    videoFile: async (options) => (await videoFile(options)).toString('base64'),
    mailedCode: (email) => mailedCode(server, email),
};

const bridge = createServer(async (request, response) => {
    try {
        const [name, ...args] = await json(request);
        response.end(JSON.stringify({ result: await calls[name](...args) }));
    } catch (error) {
        response.end(JSON.stringify({ error: error.message }));
    }
});
await once(bridge.listen(0, '127.0.0.1'), 'listening');

process.send({
    EXPO_PUBLIC_API_URL: `${server.url}/api`,
    TEST_SERVER_CA: String(server.ca),
    TEST_SERVER_BRIDGE: `http://127.0.0.1:${bridge.address().port}`,
});
await once(process, 'disconnect');
await server.stop();
process.exit();
