import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

type State = 'up' | 'cut' | 'silent' | 'dropping_replies';

interface Tunnel {
    close(): void;
    /** Once a byte is lost, the TLS stream is beyond repair. */
    stalled: boolean;
}

/**
 * One device's network: a loopback proxy that tunnels to the test's own server and nowhere else. The browser uses it
 * as its proxy, so the origin stays the server's and signed links, sockets and service workers all pass through.
 */
export class Link {
    private state: State = 'up';
    private opened = 0;
    private readonly tunnels = new Set<Tunnel>();
    private readonly proxy = createServer((_request, response) => response.writeHead(403).end());

    /** Connections asked of `host` go to each of `ports` in turn. */
    private constructor(
        host: string,
        private readonly ports: number[],
    ) {
        this.proxy.on('connect', (request, device) => {
            device.on('error', () => device.destroy());
            if (request.url === host && this.state !== 'cut') this.tunnel(device);
            else device.end('HTTP/1.1 502 Bad Gateway\r\n\r\n');
        });
    }

    static async open(serverUrl: string, ports = [Number(new URL(serverUrl).port)]) {
        const link = new Link(new URL(serverUrl).host, ports);
        await once(link.proxy.listen(0, '127.0.0.1'), 'listening');
        return link;
    }

    get proxySettings() {
        return { server: `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`, bypass: '<-loopback>' };
    }

    /** Closes every connection and refuses new ones. */
    cut() {
        this.state = 'cut';
        for (const tunnel of this.tunnels) tunnel.close();
    }

    /** Connections stay open and carry nothing, as in a Wi-Fi dead spot. */
    goSilent() {
        this.state = 'silent';
        for (const tunnel of this.tunnels) tunnel.stalled = true;
    }

    /** Requests reach the server, and its answers are lost. */
    dropReplies() {
        this.state = 'dropping_replies';
    }

    /** With `leaveSilent`, stalled connections stay open and dead, as behind a router that forgot them. */
    restore({ leaveSilent = false } = {}) {
        this.state = 'up';
        if (leaveSilent) return;
        for (const tunnel of this.tunnels) if (tunnel.stalled) tunnel.close();
    }

    close() {
        this.cut();
        this.proxy.close();
        this.proxy.closeAllConnections();
    }

    private tunnel(device: Duplex) {
        const server = connect({
            host: '127.0.0.1',
            port: this.ports[this.opened++ % this.ports.length]!,
            noDelay: true,
        });
        const tunnel: Tunnel = {
            stalled: this.state === 'silent',
            close: () => {
                this.tunnels.delete(tunnel);
                device.destroy();
                server.destroy();
            },
        };
        this.tunnels.add(tunnel);

        let flightsSent = 0;
        device.on('data', (bytes) => {
            flightsSent++;
            if (!tunnel.stalled || this.state === 'dropping_replies') server.write(bytes);
        });
        server.on('data', (bytes) => {
            // The answer to the first flight is the TLS handshake, without which no request would be sent.
            if (this.state === 'dropping_replies' && flightsSent > 1) tunnel.stalled = true;
            if (!tunnel.stalled) device.write(bytes);
        });
        server.on('error', () => server.destroy());
        server.on('close', () => tunnel.stalled || device.end());
        device.on('end', tunnel.close).on('close', tunnel.close);
        device.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    }
}
