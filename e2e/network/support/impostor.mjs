// Stands at the server's address with another certificate, and prints each request that it is trusted with.
import { createServer } from 'node:https';

const [address, port, pair] = process.argv.slice(2);

function note(request) {
    console.log(`got ${request.method} ${request.url}`);
    request.socket.destroy();
}

createServer(JSON.parse(pair), note)
    .on('upgrade', note)
    .listen(Number(port), address, () => console.log('listening'));
